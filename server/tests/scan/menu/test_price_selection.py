from tests.scan.menu.builders import NAMES, build_column, build_line, read_prices


def test_item_numbers_are_not_prices():
    lines = build_column(["1", "2", "3"], 20) + build_column(NAMES[:3], 60)
    assert read_prices(lines) == [(name, None) for name in NAMES[:3]]


def test_consecutive_prices_after_names_are_not_item_numbers():
    lines = build_column(NAMES[:3], 20) + build_column(["11", "12", "13"], 200)
    lines += build_column([f"{name} 20" for name in NAMES[3:6]], 260)
    assert [price for _, price in read_prices(lines)] == [11, 12, 13, 20, 20, 20]


def test_amount_of_a_notice_is_not_a_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("起送¥20", 50, 140)]
    assert read_prices(lines) == [("宫保鸡丁", None)]


def test_quantity_column_is_not_the_price():
    lines = build_column(NAMES[:3], 20) + build_column(["1", "1", "1"], 300)
    lines += build_column(["28", "16", "32"], 500)
    assert [price for _, price in read_prices(lines)] == [28, 16, 32]


def test_code_column_between_the_names_and_the_prices_is_not_the_price():
    lines = build_column(NAMES[:3], 20) + build_column(["101", "102", "103"], 300)
    lines += build_column(["28", "16", "32"], 500)
    assert [price for _, price in read_prices(lines)] == [28, 16, 32]
