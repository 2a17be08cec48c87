import opencc
import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.chinese import has_han
from mingbai.lexicon.landmarks import load_gazetteer
from mingbai.scan.context import Position
from mingbai.scan.landmark.name_matching import find_name_match
from tests.scan.landmark.builders import build_column, build_page, build_row

NEAR_XIAN_BELL_TOWER = Position(34.263, 108.946)


def find_title(*lines, position=None):
    match = find_name_match(build_page(*lines), position)
    return match and match.site.en


def test_every_name_is_found_and_also_as_a_traditional_plaque():
    convert_to_traditional = opencc.OpenCC("s2t").convert
    for site in load_gazetteer().sites:
        for name in set(site.list_names()) - set(site.shared_names):
            assert find_title(build_row(name)) == site.en, name
            if has_han(name):
                assert find_title(build_row(convert_to_traditional(name)[::-1])) == site.en, name


@pytest.mark.parametrize(
    "text",
    [
        "颐和园景区",
        "北京颐和园欢迎您",
        "世界文化遗产 颐和园",
        "颐和园 Summer Palace",
        "THE SUMMER PALACE",
        "Welcome to the Summer Palace",
        "· 頤 和 園 ·",
    ],
)
def test_name_is_found_with_the_wording_of_an_entrance(text):
    assert find_title(build_row(text)) == "Summer Palace"


def test_vertical_plaque_is_found_beside_misread_manchu_script():
    assert find_title(build_column("乾清門"), build_column("3}b", left=390)) == "Forbidden City"


def test_plaque_is_found_between_its_couplet():
    couplet = [build_column("山色有无中", left=180), build_column("江流天地外", left=580)]

    assert find_title(build_row("樓陽岳"), *couplet) == "Yueyang Tower"


@given(st.sampled_from(["少林寺", "寺林少"]), st.integers(80, 270), st.booleans())
def test_separate_characters_are_joined(text, pitch, is_vertical):
    lines = [
        build_row(character, **{"top" if is_vertical else "left": 300 + index * pitch})
        for index, character in enumerate(text)
    ]

    assert find_title(*lines) == "Shaolin Temple"


@pytest.mark.parametrize(
    "lines",
    [
        [build_row("布达"), build_row("拉宫", top=400)],
        [build_column("布達", left=400), build_column("拉宮", left=300)],
        [build_row("POTALA"), build_row("PALACE", top=400)],
    ],
    ids=["rows", "columns_from_the_right", "english"],
)
def test_name_is_found_over_two_lines(lines):
    assert find_title(*lines) == "Potala Palace"


@pytest.mark.parametrize(
    ("text", "confidence", "expected_title"),
    [
        ("五狱独尊", 0.7, "Mount Tai"),
        ("世界人民团结万岁", 0.7, "Tiananmen Gate"),
        ("世界人民大团结万", 0.99, "Tiananmen Gate"),
        ("樓鵲黃", 0.7, "Yellow Crane Tower"),
        ("析年殿", 0.7, "Temple of Heaven"),
        ("院物搏宫故", 0.8, "Forbidden City"),
        ("析年殿", 0.99, None),
        ("樓鶴松", 0.7, None),
        ("寺雲白", 0.7, None),
        ("中山公园", 0.7, None),
        ("中国共产党第二次全国代表大会会址", 0.7, None),
        ("太和堂", 0.7, None),
        ("天津环球金融中心", 0.7, None),
        ("东方之珠", 0.99, None),
        ("北山公园", 0.7, None),
        ("大报恩寺", 0.7, None),
        ("天下第一泉", 0.7, None),
    ],
)
def test_only_a_likely_misreading_may_differ_from_the_name(text, confidence, expected_title):
    assert find_title(build_row(text, confidence=confidence)) == expected_title


@pytest.mark.parametrize("text", ["大雄宝殿", "殿寶雄大", "天王殿", "钟楼", "西湖", "长城"])
def test_name_that_many_places_share_is_not_evidence(text):
    assert find_title(build_row(text)) is None


def test_shared_name_is_found_with_its_city():
    assert find_title(build_row("杭州西湖")) == "West Lake"


@pytest.mark.parametrize(
    ("caption", "expected_title"), [("西安市人民政府立", "Xi'an Bell Tower"), ("西安风味", None)]
)
def test_shared_name_is_found_with_its_city_on_another_line(caption, expected_title):
    assert (
        find_title(build_row("钟楼"), build_row(caption, top=450, font_size=30)) == expected_title
    )


def test_shared_name_is_found_with_a_nearby_position():
    assert find_title(build_row("樓鐘"), position=NEAR_XIAN_BELL_TOWER) == "Xi'an Bell Tower"


def test_namesake_in_another_city_is_not_the_site():
    assert find_title(build_row("白马寺"), position=NEAR_XIAN_BELL_TOWER) is None


@pytest.mark.parametrize(
    "text",
    [
        "天坛饭店",
        "黄山路",
        "雍和宫站",
        "天安门东",
        "泰山石膏",
        "故宫 500m",
        "← 颐和园",
        "黄山 Hotel",
        "东方明珠KTV",
    ],
)
def test_line_that_only_contains_a_name_is_not_evidence(text):
    assert find_title(build_row(text)) is None


@pytest.mark.parametrize(
    "second_line",
    ["大酒店", "Lama Temple Station", "5号线", "前方300米", "周一闭馆", "门票 25元", "Gift Shop"],
)
def test_name_on_a_business_a_direction_or_a_notice_is_not_evidence(second_line):
    assert find_title(build_row("雍和宫"), build_row(second_line, top=400, font_size=35)) is None


def test_small_distant_sign_does_not_cancel_a_plaque():
    ticket_office = build_row("售票处", left=1200, top=1100, font_size=25)

    assert find_title(build_row("雍和宫"), ticket_office) == "Lama Temple (Yonghe Temple)"


def test_measurement_on_an_information_board_does_not_cancel_its_heading():
    prose = build_row("始建于唐代，塔高64米。", top=400, font_size=30)

    assert find_title(build_row("大雁塔"), prose) == "Giant Wild Goose Pagoda"


def test_first_characters_of_a_spaced_shop_name_are_not_evidence():
    lines = [build_row(text, left=200 * index) for index, text in enumerate("天坛家具")]

    assert find_title(*lines) is None


def test_english_caption_of_a_brand_is_not_evidence():
    caption = build_row("Yellow Mountain", top=400, font_size=40)

    assert find_title(build_row("黄山毛峰"), caption) is None


def test_name_in_small_print_is_not_evidence():
    assert find_title(build_row("春季大促"), build_row("颐和园", top=900, font_size=15)) is None


def test_list_of_several_sites_is_not_evidence():
    assert find_title(build_row("颐和园"), build_row("圆明园", top=420)) is None


def test_part_of_a_site_wins_over_the_whole():
    lines = [build_row("万里长城"), build_row("慕田峪", top=600, font_size=50)]

    assert find_title(*lines) == "Great Wall at Mutianyu"
