"""Names a price by the header of its column, or as an old price by its small print."""

from dataclasses import replace

from mingbai.scan.menu.prices import Price
from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import Segment, SegmentIndex
from mingbai.scan.menu.vocabulary import PRICE_TIERS, Size, find_sizes

MAX_HEADER_DISTANCE = 10.0
MAX_OLD_PRICE_FONT_RATIO = 0.75

# The header over each price that has one, such as 大杯 or 会员价.
ColumnHeaders = dict[Segment, Segment]


def find_column_headers(prices: list[Segment], texts: dict[Segment, TextInfo]) -> ColumnHeaders:
    headers = {
        t: t for t, info in texts.items() if info.role == "price_label" and not t.is_vertical
    }
    index = SegmentIndex([*prices, *headers] if headers else [])
    for price in index.segments:
        above = index.find_above(price, MAX_HEADER_DISTANCE) if price.prices else None
        if above in headers:
            headers[price] = headers[above]
    return headers


def label_prices(segments: list[Segment], headers: ColumnHeaders) -> list[Price]:
    """Return the prices of one dish, with the sizes and tiers that their position implies."""
    prices = []
    for segment in segments:
        label = headers[segment].text if segment in headers else ""
        if any(_is_old_price(segment, other) for other in segments):
            label = "原价"
        if label in PRICE_TIERS:
            prices += [replace(p, tier=p.tier or PRICE_TIERS[label]) for p in segment.prices]
        else:
            prices += apply_sizes(list(segment.prices), find_sizes(label))
    return prices


def _is_old_price(segment: Segment, other: Segment) -> bool:
    """Return whether `segment` is higher than `other` but smaller, as a struck-out price is."""
    is_small = segment.font_size < MAX_OLD_PRICE_FONT_RATIO * other.font_size
    return is_small and segment.amount > other.amount > 0 and not segment.is_labeled_price


def apply_sizes(prices: list[Price], sizes: list[Size]) -> list[Price]:
    """Return `prices` named by `sizes` in order, or unchanged if the counts differ."""
    if len(sizes) != len(prices):
        return prices
    return [replace(p, size=p.size or size) for p, size in zip(prices, sizes, strict=True)]
