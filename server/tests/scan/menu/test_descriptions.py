import pytest

from tests.scan.menu.builders import build_column, read_prices, scan_lines

NAMES = ["清炒时蔬", "招牌沙拉", "扬州炒饭"]
EXPECTED = list(zip(NAMES, [18, 26, 22], strict=True))


def build_cards(descriptions, price_left, price_top):
    return [
        *build_column(NAMES, 200, row_height=160),
        *build_column(descriptions, 200, top=138, row_height=160, font_size=20),
        *build_column(["¥18", "¥26", "¥22"], price_left, top=price_top, row_height=160),
    ]


@pytest.mark.parametrize(("price_left", "price_top"), [(600, 100), (600, 135), (200, 175)])
def test_small_print_is_not_a_dish(price_left, price_top):
    lines = build_cards(["蒜蓉菜心", "鸡胸肉牛油果", "虾仁火腿"], price_left, price_top)
    assert read_prices(lines) == EXPECTED


def test_sales_counts_of_an_ordering_app_are_not_dishes():
    assert read_prices(build_cards(["月售300 好评率99%"] * 3, 200, 175)) == EXPECTED


def test_description_adds_cues_to_its_own_dish():
    dishes = scan_lines(build_cards(["", "配料：生菜、腰果", ""], 600, 100)).dishes
    named_tags = [{cue.tag for cue in dish.cues if cue.likelihood == "named"} for dish in dishes]
    assert ["tree_nut" in tags for tags in named_tags] == [False, True, False]


@pytest.mark.parametrize(("english_top", "price_top"), [(138, 138), (138, 100), (72, 72)])
def test_price_on_the_row_of_a_translation_belongs_to_the_chinese_name(english_top, price_top):
    lines = build_column(NAMES, 50, row_height=100)
    lines += build_column(["Greens, fried", "House salad", "Fried rice"], 50, english_top, 100, 20)
    lines += build_column(["18", "26", "22"], 600, price_top, 100)
    assert read_prices(lines) == EXPECTED


def test_description_between_the_name_and_the_price_is_not_a_dish():
    lines = build_column(NAMES, 50) + build_column(["当日采摘，清爽可口"] * 3, 250)
    assert read_prices(lines + build_column(["18", "26", "22"], 700)) == EXPECTED


def test_allergen_warning_under_a_name_adds_its_cue():
    (dish,) = scan_lines(build_column(["清炒时蔬 18元", "注意：含有花生"], 50)).dishes
    assert "peanut" in {cue.tag for cue in dish.cues}


def test_food_under_each_priced_name_is_a_description_even_in_the_same_font():
    names = ["花开富贵", "步步高升", "一帆风顺"]
    lines = build_column(names, 50, row_height=120)
    lines += build_column(["松仁玉米", "清蒸鲈鱼", "莲藕木耳"], 50, top=138, row_height=120)
    lines += build_column(["18", "26", "22"], 600, row_height=120)
    assert read_prices(lines) == list(zip(names, [18, 26, 22], strict=True))


def test_spaced_ingredients_are_one_description():
    assert read_prices(build_cards(["鸡肉 花生 辣椒"] * 3, 200, 175)) == EXPECTED


def test_large_price_beside_a_name_and_its_description_belongs_to_the_name():
    lines = build_cards(["蒜蓉菜心", "鸡胸肉牛油果", "虾仁火腿"], 600, 100)[:-3]
    lines += build_column(["18", "26", "22"], 600, top=105, row_height=160, font_size=50)
    assert read_prices(lines) == EXPECTED


@pytest.mark.parametrize("remark", ["麻辣", "约500克", "2人份", "招牌", "(鸡肉 花生 辣椒)"])
def test_column_of_remarks_does_not_take_the_prices(remark):
    lines = build_column(NAMES, 50) + build_column([remark] * 3, 300)
    assert read_prices(lines + build_column(["18", "26", "22"], 560)) == EXPECTED


def test_description_apart_from_its_name_does_not_take_the_price():
    lines = build_column(NAMES, 50, row_height=340)
    lines += build_column(["香辣可口，回味无穷"] * 3, 50, top=330, row_height=340, font_size=18)
    lines += build_column(["¥18", "¥26", "¥22"], 50, top=360, row_height=340)
    assert read_prices(lines) == EXPECTED


def test_first_dish_under_an_unknown_heading_is_not_its_description():
    lines = build_column(["妈妈的味道", "人间烟火"], 50, top=50, row_height=200, font_size=42)
    lines += build_column(
        ["清炒时蔬 18", "招牌沙拉 26", "", "", "扬州炒饭 22", "回锅肉 30"], 50, 105
    )
    assert read_prices(lines) == [*EXPECTED, ("回锅肉", 30)]
