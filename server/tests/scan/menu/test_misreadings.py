from tests.scan.menu.builders import NAMES, build_column, scan_lines


def scan_last_dish(prices):
    lines = build_column(NAMES[: len(prices)], 50) + build_column(prices, 400)
    return scan_lines(lines).dishes[-1]


def test_price_whose_currency_sign_was_read_as_a_digit_is_withheld():
    dish = scan_last_dish(["¥28", "¥36", "¥18", "¥42", "¥24", "126"])
    assert (dish.price_cny, [note.text for note in dish.price_notes]) == (
        None,
        ["The price is unclear: ask before you order"],
    )


def test_expensive_dish_with_a_currency_sign_keeps_its_price():
    assert scan_last_dish(["¥28", "¥36", "¥18", "¥42", "¥24", "¥126"]).price_cny == 126


def test_expensive_dish_in_a_column_without_currency_signs_keeps_its_price():
    assert scan_last_dish(["28", "36", "18", "42", "24", "126"]).price_cny == 126
