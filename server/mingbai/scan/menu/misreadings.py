"""Finds the prices that OCR has probably misread, so that they are withheld."""

import re
import statistics

from mingbai.scan.menu.segments import Segment, group_into_columns

MAX_ROW_DISTANCE = 8.0
MIN_SIGNED_COUNT = 4
MIN_SIGNED_SHARE = 0.6
# An amount with a stray digit exceeds the column's upper quartile by this factor.
MIN_OUTLIER_RATIO = 1.5

_SIGNED_PATTERN = re.compile(r"[^\d]\s*\d")
# ¥ resembles these digits.
_STRAY_DIGIT_PATTERN = re.compile(r"[1247]([1-9]\d+)(?![\d元])")


def find_misread_prices(prices: list[Segment]) -> set[Segment]:
    """Return the `prices` that are far out of line with their column, and have a likely cause."""
    columns = group_into_columns((p for p in prices if p.amount), MAX_ROW_DISTANCE)
    return {price for column in columns for price in _find_stray_digits(column)}


def _find_stray_digits(column: list[Segment]) -> list[Segment]:
    """Return the prices such as 132 among ¥28 and ¥46, whose ¥ was read as a digit."""
    signed_amounts = [price.amount for price in column if _SIGNED_PATTERN.match(price.text)]
    if len(signed_amounts) < max(MIN_SIGNED_COUNT, MIN_SIGNED_SHARE * len(column)):
        return []
    max_amount = MIN_OUTLIER_RATIO * statistics.quantiles(signed_amounts)[-1]
    return [
        price
        for price in column
        if (match := _STRAY_DIGIT_PATTERN.match(price.text))
        and int(match[1]) <= max_amount < price.amount
    ]
