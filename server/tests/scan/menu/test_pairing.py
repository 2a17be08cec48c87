import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.scan.menu.builders import (
    NAMES,
    build_column,
    build_line,
    build_vertical_line,
    read_prices,
)

AMOUNTS = [28, 16, 32, 48, 12, 36, 58, 22]
PRICES = [f"{amount}元" for amount in AMOUNTS]
EXPECTED = list(zip(NAMES, AMOUNTS, strict=True))


def build_grid(price_x, price_y):
    """Return two rows of four cells, with each price at an offset from its name."""
    lines = []
    for index, (name, price) in enumerate(zip(NAMES, PRICES, strict=True)):
        left, top = 100 + 220 * (index // 2), 300 + 300 * (index % 2)
        lines += [build_line(name, left, top), build_line(price, left + price_x, top + price_y)]
    return lines


def test_price_belongs_to_the_name_on_its_left_even_if_the_next_name_is_nearer():
    lines = build_column(NAMES[:4], 50) + build_column(PRICES[:4], 400)
    lines += build_column(NAMES[4:], 470) + build_column(PRICES[4:], 820)
    assert read_prices(lines) == EXPECTED


def test_prices_before_their_names():
    lines = build_column(PRICES[:4], 50) + build_column(NAMES[:4], 120)
    lines += build_column(PRICES[4:], 400) + build_column(NAMES[4:], 470)
    assert read_prices(lines) == EXPECTED


@pytest.mark.parametrize(("price_x", "price_y"), [(0, 40), (25, 45), (110, 40), (0, -40)])
def test_picture_grid(price_x, price_y):
    assert read_prices(build_grid(price_x, price_y)) == EXPECTED


def test_prices_under_their_names_in_one_column():
    texts = [text for pair in zip(NAMES, PRICES, strict=True) for text in pair]
    assert read_prices(build_column(texts, 50)) == EXPECTED


@pytest.mark.parametrize("shift", [-28, 28])
def test_price_column_shifted_by_more_than_half_a_row(shift):
    lines = build_column(NAMES, 50) + build_column(PRICES, 600, top=100 + shift)
    assert read_prices(lines) == EXPECTED


def test_price_column_that_drifts_with_perspective():
    lines = build_column(NAMES, 50) + build_column(PRICES, 600, row_height=55)
    assert read_prices(lines) == EXPECTED


def test_vertical_names_read_from_right_to_left():
    lines = [build_vertical_line(name, 800 - 80 * index, 50) for index, name in enumerate(NAMES)]
    lines += [build_line(price, 790 - 80 * index, 300) for index, price in enumerate(PRICES)]
    assert read_prices(lines) == EXPECTED


def test_distant_number_is_not_a_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("38", 700, 600)]
    assert read_prices(lines) == [("宫保鸡丁", None)]


@settings(derandomize=True, deadline=None, max_examples=60)
@given(
    missing_name=st.integers(0, 7),
    missing_price=st.integers(0, 7),
    price_left=st.integers(220, 700),
    shift=st.integers(-8, 8),
)
def test_unread_name_or_price_never_moves_another_price(
    missing_name, missing_price, price_left, shift
):
    names = ["" if index == missing_name else name for index, name in enumerate(NAMES)]
    prices = ["" if index == missing_price else price for index, price in enumerate(PRICES)]
    lines = build_column(names, 50) + build_column(prices, price_left, top=100 + shift)
    assert read_prices(lines) == [
        (name, amount if price else None)
        for name, price, amount in zip(names, prices, AMOUNTS, strict=True)
        if name
    ]


@pytest.mark.parametrize(("price_x", "price_y"), [(130, 240), (60, -210)])
def test_cards_with_a_picture_between_the_name_and_the_price(price_x, price_y):
    assert read_prices(build_grid(price_x, price_y)) == EXPECTED


def test_prices_halfway_between_the_rows_are_doubtful():
    lines = build_column(NAMES, 50) + build_column(PRICES[:7], 600, top=125)
    assert read_prices(lines) == [(name, None) for name in NAMES]


def test_price_under_a_banquet_is_not_the_price_of_its_last_course():
    assert read_prices(build_column([*NAMES, "888元"], 50)) == [(name, None) for name in NAMES]


def test_price_column_with_a_wider_pitch_does_not_slip_by_a_row():
    lines = build_column(NAMES, 50, row_height=40) + build_column(PRICES, 400, row_height=45)
    assert read_prices(lines) == EXPECTED


def test_row_of_cards_over_a_list():
    lines = []
    for index, (name, price) in enumerate(zip(NAMES[:3], PRICES, strict=False)):
        lines += [build_line(name, 50 + 250 * index, 100), build_line(price, 70 + 250 * index, 138)]
    lines += build_column(NAMES[3:], 50, top=260) + build_column(PRICES[3:], 320, top=260)
    assert sorted(read_prices(lines)) == sorted(EXPECTED)


def test_cards_of_unequal_height_with_the_price_under_the_picture():
    name_tops, price_tops = [100, 360, 700, 1100], [300, 640, 1040, 1340]
    lines = [build_line(name, 50, top) for name, top in zip(NAMES, name_tops, strict=False)]
    lines += [build_line(price, 50, top) for price, top in zip(PRICES, price_tops, strict=False)]
    assert read_prices(lines) == EXPECTED[:4]
