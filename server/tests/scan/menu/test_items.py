from tests.scan.menu.builders import (
    NAMES,
    build_column,
    build_line,
    read_prices,
    scan_lines,
    scan_texts,
)


def get_variants(dish):
    return [(variant.en, variant.price_cny) for variant in dish.variants]


def test_menu_without_prices_lists_its_dishes():
    assert read_prices(build_column(NAMES, 50)) == [(name, None) for name in NAMES]


def test_title_slogan_and_telephone_are_not_dishes():
    lines = build_column([f"{name} 20元" for name in NAMES], 50, top=200)
    lines += [
        build_line("老张麻辣烫", 50, 20, font_size=80),
        build_line("好吃不贵", 500, 300),
        build_line("订餐电话 13800000000", 50, 650),
    ]
    assert [name for name, _ in read_prices(lines)] == NAMES


def test_size_columns_name_their_variants():
    lines = build_column(["", "珍珠奶茶", "柠檬红茶"], 50)
    lines += build_column(["中杯", "12", ""], 300) + build_column(["大杯", "15", "11"], 500)
    assert [get_variants(dish) for dish in scan_lines(lines).dishes] == [
        [("Medium cup", 12), ("Large cup", 15)],
        [("Large cup", 11)],
    ]


def test_sizes_stacked_under_a_name_are_variants():
    (dish,) = scan_texts("牛肉面", "¥10/小份", "¥12/大份").dishes
    assert get_variants(dish) == [("Small", 10), ("Large", 12)]


def test_piece_count_in_a_name_is_not_its_price():
    lines = [build_line("炸鸡2块", 50, 100), build_line("¥20", 500, 100)]
    assert [price for _, price in read_prices(lines)] == [20]


def test_sold_out_badge_marks_the_dish_in_its_row():
    lines = build_column(["宫保鸡丁 28", "麻婆豆腐 16"], 50) + build_column(["", "售罄"], 300)
    assert [dish.is_sold_out for dish in scan_lines(lines).dishes] == [False, True]


def test_unit_column_gives_the_unit():
    lines = build_column(["清蒸鲈鱼", "宫保鸡丁"], 50) + build_column(["斤", "份"], 300)
    dishes = scan_lines(lines + build_column(["68", "28"], 400)).dishes
    assert [(dish.price_cny, dish.price_unit) for dish in dishes] == [(68, "jin"), (28, "portion")]


def test_menu_of_poetic_names_lists_its_dishes():
    names = ["花开富贵", "步步高升", "一帆风顺", "锦上添花", "竹报平安", "落日余晖"]
    lines = build_column([f"{name} 38元" for name in names], 50)
    assert read_prices(lines) == [(name, 38) for name in names]


def test_sizes_of_an_unread_name_do_not_join_the_dish_over_them():
    lines = build_column(["珍珠奶茶"], 50)
    lines += build_column(["中杯12 大杯15", "中杯8 大杯11"], 300)
    (dish,) = scan_lines(lines).dishes
    assert get_variants(dish) == [("Medium cup", 12), ("Large cup", 15)]


def test_distant_price_columns_under_unknown_headers_are_variants():
    lines = build_column(["", *NAMES[:4]], 50)
    lines += build_column(["面", "12", "14", "16", "11"], 300)
    lines += build_column(["米粉", "13", "15", "17", "12"], 550)
    amounts = [[amount for _, amount in get_variants(dish)] for dish in scan_lines(lines).dishes]
    assert amounts == [[12, 13], [14, 15], [16, 17], [11, 12]]
