"""Collects the further prices and the badges of each dish."""

from dataclasses import dataclass, field, replace

from mingbai.scan.menu.prices import Price
from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import Segment, SegmentIndex, compute_horizontal_gap
from mingbai.scan.menu.vocabulary import Size, find_sizes

MAX_VARIANT_GAP = 4.0
MAX_LABELED_VARIANT_GAP = 10.0
MAX_STACKED_VARIANT_DISTANCE = 2.0
MAX_SIZE_HEADER_DISTANCE = 10.0
MAX_BADGE_DISTANCE = 4.0
# Sorts stacked prices downward despite an indent, and a row rightward despite a slope.
ROW_ORDER_WEIGHT = 4

ColumnSizes = dict[Segment, list[Size]]


@dataclass(eq=False)
class Item:
    """A dish, a fee, or a heading that has a price."""

    name: Segment
    # The second line of a wrapped name.
    continuation: Segment | None = None
    price_segments: list[Segment] = field(default_factory=list)
    prices: list[Price] = field(default_factory=list)
    descriptions: list[Segment] = field(default_factory=list)
    badges: list[Segment] = field(default_factory=list)
    heading: Segment | None = None


def collect_prices(
    items: list[Item], unpaired: set[Segment], texts: dict[Segment, TextInfo]
) -> None:
    """Move to each item the `unpaired` prices beside its price, and name them by their column."""
    prices = [*unpaired, *(price for item in items for price in item.price_segments)]
    index = SegmentIndex([*prices, *(text for text in texts if texts[text].role == "name")])
    sizes = _find_column_sizes(
        prices, [text for text in texts if texts[text].role == "size" and not text.is_vertical]
    )
    finders = (_find_adjacent_prices, _find_stacked_prices, _find_distant_prices)
    for find_variants in finders if unpaired else ():
        for item in items:
            # The list grows during the loop, so a chain of prices is followed to its end.
            for price in item.price_segments:
                variants = unpaired.intersection(find_variants(price, index, sizes))
                unpaired -= variants
                item.price_segments += variants
    for item in items:
        segments = _drop_quantities(item.price_segments, sizes)
        item.price_segments = sorted(
            segments, key=lambda price: price.left + ROW_ORDER_WEIGHT * price.center_y
        )
        item.prices = [price for s in item.price_segments for price in _name_sizes(s, sizes)]


def _find_row_neighbors(price: Segment, index: SegmentIndex) -> dict[Segment, float]:
    """Return the gap, in font sizes, to the segments before and after `price`."""
    neighbors = (index.find_previous_in_row(price), index.find_next_in_row(price))
    return {o: compute_horizontal_gap(price, o) / price.font_size for o in neighbors if o}


def _find_adjacent_prices(price: Segment, index: SegmentIndex, sizes: ColumnSizes) -> list[Segment]:
    gaps = _find_row_neighbors(price, index)
    return [other for other, gap in gaps.items() if gap < MAX_VARIANT_GAP or other in sizes]


def _find_distant_prices(price: Segment, index: SegmentIndex, _: ColumnSizes) -> list[Segment]:
    """Return the labeled prices in the row, and the real price if `price` may be a quantity."""
    return [
        other
        for other, gap in _find_row_neighbors(price, index).items()
        if (other.is_labeled_price and gap < MAX_LABELED_VARIANT_GAP)
        or (price.is_bare_number and not other.is_bare_number and other.left > price.left)
    ]


def _find_stacked_prices(price: Segment, index: SegmentIndex, _: ColumnSizes) -> list[Segment]:
    neighbors = (
        index.find_above(price, MAX_STACKED_VARIANT_DISTANCE),
        index.find_below(price, MAX_STACKED_VARIANT_DISTANCE),
    )
    return [o for o in neighbors if o and (o.is_labeled_price or price.is_labeled_price)]


def _drop_quantities(prices: list[Segment], sizes: ColumnSizes) -> list[Segment]:
    """Return `prices` without the bare numbers, if another one is marked as money."""
    if all(price.is_bare_number or price.is_labeled_price for price in prices):
        return prices
    return [price for price in prices if not price.is_bare_number or price in sizes]


def _find_column_sizes(prices: list[Segment], headers: list[Segment]) -> ColumnSizes:
    """Return the sizes that the header over each price's column names."""
    sizes = {header: find_sizes(header.text) for header in headers}
    index = SegmentIndex([*prices, *headers] if headers else [])
    for price in index.segments:
        above = index.find_above(price, MAX_SIZE_HEADER_DISTANCE) if price.prices else None
        if above in sizes:
            sizes[price] = sizes[above]
    return sizes


def _name_sizes(segment: Segment, sizes: ColumnSizes) -> list[Price]:
    return apply_sizes(list(segment.prices), sizes.get(segment, []))


def apply_sizes(prices: list[Price], sizes: list[Size]) -> list[Price]:
    """Return `prices` named by `sizes` in order, or unchanged if the counts differ."""
    if len(sizes) != len(prices):
        return prices
    return [replace(p, size=p.size or size) for p, size in zip(prices, sizes, strict=True)]


def attach_badges(items: list[Item], texts: dict[Segment, TextInfo]) -> None:
    """Give each badge, such as a sold-out mark, to the item in its row or directly over it."""
    owners = {part: item for item in items for part in (item.name, *item.price_segments)}
    index = SegmentIndex(owners)
    for badge, info in texts.items():
        if info.role != "badge" and not (info.role == "size" and "/" in badge.text):
            continue
        part = index.find_previous_in_row(badge)
        if part is None and info.role == "badge":
            part = index.find_above(badge, MAX_BADGE_DISTANCE)
        if part:
            owners[part].badges.append(badge)
