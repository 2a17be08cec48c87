"""Collects the further prices and the badges of each dish."""

from dataclasses import dataclass, field

from mingbai.scan.menu.price_labels import ColumnHeaders, find_column_headers, label_prices
from mingbai.scan.menu.prices import UNCLEAR_NOTE, Price
from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
)

MAX_VARIANT_GAP = 4.0
MAX_LABELED_VARIANT_GAP = 10.0
MAX_STACKED_VARIANT_DISTANCE = 2.0
MAX_COLUMN_ROW_DISTANCE = 3.0
MIN_COLUMN_LENGTH = 4
MAX_BADGE_DISTANCE = 4.0
# Sorts stacked prices downward despite an indent, and a row rightward despite a slope.
ROW_ORDER_WEIGHT = 4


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

    @property
    def name_lines(self) -> list[Segment]:
        return [self.name, self.continuation] if self.continuation else [self.name]

    @property
    def parts(self) -> list[Segment]:
        return [*self.name_lines, *self.price_segments]


def collect_prices(
    items: list[Item], unpaired: set[Segment], texts: dict[Segment, TextInfo]
) -> None:
    """Move to each item the `unpaired` prices beside its price, and name them by their column."""
    prices = [*unpaired, *(price for item in items for price in item.price_segments)]
    index = SegmentIndex([*prices, *(text for text in texts if texts[text].role == "name")])
    headers = find_column_headers(prices, texts)
    if unpaired:
        _collect_price_columns(items, unpaired, index)
    finders = (_find_adjacent_prices, _find_stacked_prices, _find_distant_prices)
    for find_variants in finders if unpaired else ():
        for item in items:
            # The list grows during the loop, so a chain of prices is followed to its end.
            for price in item.price_segments:
                variants = [
                    other
                    for other in find_variants(price, index, headers)
                    if other in unpaired and not _repeats_size(other, item)
                ]
                unpaired.difference_update(variants)
                item.price_segments += variants
    for item in items:
        segments = _drop_quantities(item.price_segments, headers)
        item.price_segments = sorted(
            segments, key=lambda price: price.left + ROW_ORDER_WEIGHT * price.center_y
        )
        item.prices = label_prices(item.price_segments, headers)


def _collect_price_columns(items: list[Item], unpaired: set[Segment], index: SegmentIndex) -> None:
    """Move to the items each column of `unpaired` prices that follows their own, however far."""
    items_by_price = {price: item for item in items for price in item.price_segments}
    columns = group_into_columns(unpaired, MAX_COLUMN_ROW_DISTANCE)
    for column in sorted(columns, key=lambda column: column[0].left):
        for price in column if len(column) >= MIN_COLUMN_LENGTH else ():
            previous = index.find_previous_in_row(price)
            if (
                previous
                and previous in items_by_price
                and not _repeats_size(price, items_by_price[previous])
            ):
                items_by_price[price] = items_by_price[previous]
                items_by_price[price].price_segments.append(price)
                unpaired.remove(price)


def _repeats_size(segment: Segment, item: Item) -> bool:
    """Return whether `item` has a price for the size of `segment`, which is thus another dish's."""
    labels = {(p.size, p.unit, p.tier) for other in item.price_segments for p in other.prices}
    return any(p.size and (p.size, p.unit, p.tier) in labels for p in segment.prices)


def withhold_prices(items: list[Item], misread: set[Segment]) -> None:
    """Replace the prices of each item that has a `misread` one by a note."""
    for item in items:
        if not misread.isdisjoint(item.price_segments):
            item.prices = [Price(None, notes=(UNCLEAR_NOTE,))]


def _find_row_neighbors(price: Segment, index: SegmentIndex) -> dict[Segment, float]:
    """Return the gap, in font sizes, to the segments before and after `price`."""
    neighbors = (index.find_previous_in_row(price), index.find_next_in_row(price))
    return {o: compute_horizontal_gap(price, o) / price.font_size for o in neighbors if o}


def _find_adjacent_prices(
    price: Segment, index: SegmentIndex, headers: ColumnHeaders
) -> list[Segment]:
    gaps = _find_row_neighbors(price, index)
    return [other for other, gap in gaps.items() if gap < MAX_VARIANT_GAP or other in headers]


def _find_distant_prices(price: Segment, index: SegmentIndex, _: ColumnHeaders) -> list[Segment]:
    """Return the labeled prices in the row, and the real price if `price` may be a quantity."""
    return [
        other
        for other, gap in _find_row_neighbors(price, index).items()
        if (other.is_labeled_price and gap < MAX_LABELED_VARIANT_GAP)
        or (price.is_bare_number and not other.is_bare_number and other.left > price.left)
    ]


def _find_stacked_prices(price: Segment, index: SegmentIndex, _: ColumnHeaders) -> list[Segment]:
    neighbors = (
        index.find_above(price, MAX_STACKED_VARIANT_DISTANCE),
        index.find_below(price, MAX_STACKED_VARIANT_DISTANCE),
    )
    return [o for o in neighbors if o and (o.is_labeled_price or price.is_labeled_price)]


def _drop_quantities(prices: list[Segment], headers: ColumnHeaders) -> list[Segment]:
    """Return `prices` without the bare numbers, if another one is marked as money."""
    if all(price.is_bare_number or price.is_labeled_price for price in prices):
        return prices
    return [price for price in prices if not price.is_bare_number or price in headers]


def attach_badges(items: list[Item], texts: dict[Segment, TextInfo]) -> None:
    """Give each badge, such as a sold-out mark, to the item in its row or directly over it."""
    owners = {part: item for item in items for part in item.parts}
    index = SegmentIndex(owners)
    for badge, info in texts.items():
        if info.role != "badge" and not (info.role == "price_label" and "/" in badge.text):
            continue
        part = index.find_previous_in_row(badge)
        if part is None and info.role == "badge":
            part = index.find_above(badge, MAX_BADGE_DISTANCE)
        if part:
            owners[part].badges.append(badge)
