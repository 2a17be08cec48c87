import pytest

from tests.scan.menu.builders import NAMES, build_column, build_line, read_prices, scan_texts

EXPECTED = [(name, 10) for name in NAMES[:4]] + [(name, 15) for name in NAMES[4:]]


def test_price_in_a_heading_applies_to_its_dishes():
    dishes = scan_texts("素菜类 2元/串", "烤韭菜", "烤香菇", "烤茄子 8元", "主食", "蛋炒饭").dishes
    assert [(dish.zh, dish.price_cny, dish.price_unit) for dish in dishes] == [
        ("烤韭菜", 2, "piece"),
        ("烤香菇", 2, "piece"),
        ("烤茄子", 8, "portion"),
        ("蛋炒饭", None, "portion"),
    ]


def test_price_in_brackets_after_a_heading_applies_to_its_dishes():
    dishes = scan_texts("凉菜(一律8元)", "拍黄瓜", "凉拌木耳").dishes
    assert [(dish.zh, dish.price_cny) for dish in dishes] == [("拍黄瓜", 8), ("凉拌木耳", 8)]


def test_price_of_a_set_meal_does_not_apply_to_its_courses():
    dishes = scan_texts("四人套餐 198元", *NAMES[:3]).dishes
    assert [dish.price_cny for dish in dishes] == [198, None, None, None]


@pytest.mark.parametrize("template", ["小炒类 {}元", "{}元区", "以下均为{}元/份"])
def test_centered_price_applies_to_both_columns_under_it(template):
    lines = [build_line(template.format(10), 250, 50), build_line(template.format(15), 250, 200)]
    lines += build_column([*NAMES[:2], "", *NAMES[4:6]], 50)
    lines += build_column([*NAMES[2:4], "", *NAMES[6:]], 500)
    assert read_prices(lines) == EXPECTED


def test_large_price_beside_a_block_applies_to_the_block():
    lines = build_column([*NAMES[:4], "", "", *NAMES[4:]], 50)
    lines += [
        build_line("10元", 400, 160, font_size=50),
        build_line("15元", 400, 460, font_size=50),
    ]
    assert read_prices(lines) == EXPECTED


@pytest.mark.parametrize("text", ["可乐、雪碧、芬达 5元", "可乐 雪碧 芬达 各5元"])
def test_names_on_one_line_share_its_price(text):
    assert read_prices(build_column([text], 50)) == [("可乐", 5), ("雪碧", 5), ("芬达", 5)]


@pytest.mark.parametrize("template", ["{} {}元", "{} {}"])
def test_price_of_an_unknown_heading_applies_to_its_dishes(template):
    texts = [
        template.format("妈妈的味道", 10),
        *NAMES[:4],
        template.format("人间烟火", 15),
        *NAMES[4:],
    ]
    assert read_prices(build_column(texts, 50)) == EXPECTED


def test_prices_centered_in_merged_table_cells_apply_to_their_rows():
    lines = build_column(NAMES, 50)
    lines += [
        build_line("10元", 400, 175, font_size=40),
        build_line("15元", 400, 375, font_size=40),
    ]
    assert read_prices(lines) == EXPECTED
