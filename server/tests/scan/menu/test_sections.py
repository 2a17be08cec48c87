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


def test_heading_beside_a_block_covers_the_rows_above_it_too():
    lines = build_column([*ROWS[:4], "", "", *ROWS[4:]], 200)
    lines += [build_line("凉菜", 50, 175, font_size=40), build_line("热菜", 50, 475, font_size=40)]
    assert_sections(lines, ["凉菜"] * 4 + ["热菜"] * 4)


def test_filling_gets_the_cues_of_its_heading():
    (dish,) = scan_texts("水饺类", "韭菜鸡蛋 16元").dishes
    assert "gluten" in {cue.tag for cue in dish.cues}


def test_dish_that_is_printed_twice_in_a_section_is_listed_once():
    dishes = scan_texts("米饭 2元", "啤酒 8元", "米饭 2元", "啤酒 12元").dishes
    assert [(dish.zh, dish.price_cny) for dish in dishes] == [
        ("米饭", 2),
        ("啤酒", 8),
        ("啤酒", 12),
    ]


def test_unknown_heading_is_named_by_the_known_heading_that_ends_it():
    lines = [build_line("阿婆家的主食", 50, 40, font_size=45), *build_column(ROWS, 50)]
    assert_sections(lines, ["主食"] * len(ROWS))
