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
