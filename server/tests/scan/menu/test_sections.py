from mingbai.lexicon.dishes import load_dish_lexicon
from tests.scan.menu.builders import NAMES, build_column, build_line, scan_lines, scan_texts

ROWS = [f"{name} 20元" for name in NAMES]


def assert_sections(lines, headings):
    sections = [load_dish_lexicon().translate_section(heading) for heading in headings]
    actual = [(dish.zh, dish.section) for dish in scan_lines(lines).dishes]
    assert actual == list(zip(NAMES, sections, strict=True))


def test_centered_heading_covers_both_columns():
    lines = [build_line("凉菜", 300, 50), build_line("热菜", 300, 200)]
    lines += build_column([*ROWS[:2], "", *ROWS[4:6]], 50)
    lines += build_column([*ROWS[2:4], "", *ROWS[6:]], 400)
    assert_sections(lines, ["凉菜"] * 4 + ["热菜"] * 4)


def test_heading_inside_a_column_covers_only_that_column():
    lines = build_column(["凉菜", *ROWS[:4]], 50)
    lines += build_column(["热菜", *ROWS[4:6], "主食", *ROWS[6:]], 400)
    assert_sections(lines, ["凉菜"] * 4 + ["热菜"] * 2 + ["主食"] * 2)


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
