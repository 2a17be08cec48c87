"""Drops the numbers that are no price: item numbers, codes, quantities and notices."""

import statistics
from itertools import pairwise

from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
)

MIN_COLUMN_LENGTH = 3
MAX_COLUMN_ROW_DISTANCE = 8.0
MIN_REGULAR_SHARE = 0.6
MAX_BARE_TO_MEDIAN_RATIO = 40
MAX_BARE_TO_MARKED_RATIO = 4
# A smaller bare number is a misread dot leader or ornament.
MIN_PRICE_FONT_RATIO = 0.3
MIN_PRICE_TO_QUANTITY_RATIO = 2.5
MIN_CODE = 100


def select_prices(segments: list[Segment], texts: dict[Segment, TextInfo]) -> list[Segment]:
    """Return the price segments without item numbers, codes and the amounts of notices."""
    index = SegmentIndex(segments)
    prices = [segment for segment in segments if segment.prices]
    bare_prices = [price for price in prices if price.is_bare_number]
    excluded = _find_item_numbers(bare_prices, index) | _find_codes(bare_prices, prices)
    excluded.update(price for price in bare_prices if _is_quantity(price, index))
    if texts:
        min_font_size = MIN_PRICE_FONT_RATIO * statistics.median(text.font_size for text in texts)
        excluded.update(price for price in bare_prices if price.font_size < min_font_size)
    for segment, info in texts.items():
        following = index.find_next_in_row(segment) if info.role == "notice" else None
        if following and compute_horizontal_gap(segment, following) < segment.font_size:
            excluded.add(following)
    return [price for price in prices if price not in excluded]


def _find_codes(bare_prices: list[Segment], prices: list[Segment]) -> set[Segment]:
    """Return the bare numbers that are far larger than the prices of the page."""
    if not bare_prices:
        return set()
    max_amount = MAX_BARE_TO_MEDIAN_RATIO * statistics.median_low(price.amount for price in prices)
    marked_amounts = [price.amount for price in prices if not price.is_bare_number]
    if len(marked_amounts) > len(bare_prices):
        max_amount = MAX_BARE_TO_MARKED_RATIO * max(marked_amounts)
    return {price for price in bare_prices if price.amount > max(max_amount, MIN_CODE)}


def _find_item_numbers(bare_prices: list[Segment], index: SegmentIndex) -> set[Segment]:
    """Return the columns that count up before the names, or as codes before the prices."""
    numbers: set[Segment] = set()
    for column in group_into_columns(bare_prices, MAX_COLUMN_ROW_DISTANCE):
        steps = [lower.amount - upper.amount for upper, lower in pairwise(column)]
        if len(column) < MIN_COLUMN_LENGTH or steps.count(1) <= MIN_REGULAR_SHARE * len(steps):
            continue
        match_count = sum(
            _precedes_name(number, index)
            or (number.amount > MIN_CODE and _find_next_amount(number, index) > 0)
            for number in column
        )
        if match_count > len(column) / 2:
            numbers.update(column)
    return numbers


def _is_quantity(number: Segment, index: SegmentIndex) -> bool:
    """Return whether `number` is a quantity or a stray digit between a name and its price."""
    if (
        len(number.text) > 1
        or _find_next_amount(number, index) < MIN_PRICE_TO_QUANTITY_RATIO * number.amount
    ):
        return False
    previous = index.find_previous_in_row(number)
    return previous is not None and not previous.prices


def _find_next_amount(number: Segment, index: SegmentIndex) -> float:
    following = index.find_next_in_row(number)
    return following.amount if following else 0


def _precedes_name(number: Segment, index: SegmentIndex) -> bool:
    previous, following = index.find_previous_in_row(number), index.find_next_in_row(number)
    if following is None or following.prices:
        return False
    return previous is None or bool(previous.prices)
