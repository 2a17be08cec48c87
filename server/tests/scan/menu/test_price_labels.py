from tests.scan.menu.builders import NAMES, build_column, build_line, scan_lines


def test_member_column_is_a_note_even_if_it_comes_first():
    lines = build_column(["", *NAMES[:2]], 50)
    lines += build_column(["会员价", "25", "13"], 300) + build_column(["原价", "28", "16"], 420)
    dishes = scan_lines(lines).dishes
    assert [(dish.price_cny, dish.price_notes[0].text) for dish in dishes] == [
        (28, "Member price: ¥25"),
        (16, "Member price: ¥13"),
    ]


def test_higher_price_in_small_print_is_the_old_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("¥28", 360, 100)]
    (dish,) = scan_lines([*lines, build_line("¥38", 300, 108, font_size=18)]).dishes
    assert (dish.price_cny, dish.variants) == (28, [])
