from mingbai.scan.menu.joining import join_segments
from mingbai.scan.menu.splitting import split_line
from tests.scan.menu.builders import build_column, build_line, build_vertical_line, read_prices


def join_texts(*placements):
    lines = [build_line(*placement) for placement in placements]
    segments = join_segments([segment for line in lines for segment in split_line(line)])
    return {segment.text: segment for segment in segments}


def test_joins_letter_spaced_characters():
    assert set(join_texts(("水", 0, 0), ("煮", 60, 0), ("鱼", 120, 0))) == {"水煮鱼"}


def test_joins_a_justified_name_but_not_across_the_gutter():
    texts = join_texts(
        ("金沙焗玉米虾", 0, 0),
        ("番茄土豆牛腩", 190, 0),
        ("烤", 0, 50),
        ("鸭", 120, 50),
        ("米", 190, 50),
        ("饭", 310, 50),
    )
    assert set(texts) == {"金沙焗玉米虾", "番茄土豆牛腩", "烤鸭", "米饭"}


def test_joins_a_unit_to_its_number():
    (segment,) = join_texts(("128", 0, 0), ("元/斤", 45, 0)).values()
    assert [(price.amount, price.unit.unit) for price in segment.prices] == [(128, "jin")]


def test_joins_a_size_to_its_price():
    (segment,) = join_texts(("大份", 0, 0), ("18元", 60, 0)).values()
    assert segment.prices[0].size.en == "Large"


def test_joins_a_remark_to_its_name():
    assert set(join_texts(("啤酒", 0, 0), ("(瓶装)", 60, 0))) == {"啤酒(瓶装)"}


def test_joins_the_digits_of_a_spaced_price():
    (segment,) = join_texts(("4", 0, 0), ("8", 40, 0)).values()
    assert [price.amount for price in segment.prices] == [48]


def test_unit_column_is_not_joined_to_the_name():
    texts = join_texts(("金沙焗玉米虾", 0, 0), ("鲈鱼", 0, 50), ("斤", 110, 50))
    assert set(texts) == {"金沙焗玉米虾", "鲈鱼", "斤"}


def test_decimals_in_small_print_join_their_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("¥28", 300, 100)]
    assert read_prices([*lines, build_line("80", 338, 100, font_size=16)]) == [("宫保鸡丁", 28.8)]


def test_stacked_digits_under_vertical_names_are_one_price():
    lines = [build_vertical_line("宫保鸡丁", 200, 50), build_vertical_line("麻婆豆腐", 100, 50)]
    lines += build_column(["2", "8", "元"], 205, top=250, row_height=34)
    lines += build_column(["2", "0", "元"], 105, top=250, row_height=34)
    assert read_prices(lines) == [("宫保鸡丁", 28), ("麻婆豆腐", 20)]
