"""Finds the prices that are next to one name but apply to its whole list."""

from collections.abc import Callable

from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    is_same_list,
    is_same_row,
)

MIN_UNPRICED_NEIGHBOR_COUNT = 3
MAX_ROW_DISTANCE = 2.5
MIN_LIST_PRICE_FONT_RATIO = 1.25


def find_names_with_list_price(
    names: list[Segment], price_by_name: dict[Segment, Segment], is_sparse: bool
) -> list[Segment]:
    """Return the `names` whose price is not their own. A sparse page has few prices."""
    index = SegmentIndex(names)
    is_list_price = _is_beside_list if is_sparse else _is_at_end_of_list
    return [
        name
        for name in price_by_name
        if not name.is_vertical and is_list_price(name, index, price_by_name)
    ]


def _is_at_end_of_list(
    name: Segment, names: SegmentIndex, price_by_name: dict[Segment, Segment]
) -> bool:
    """Return whether the price is over or under several unpriced names, as a banquet's is."""
    price = price_by_name[name]
    if is_same_row(name, price) or compute_horizontal_gap(name, price) > name.font_size:
        return False
    find_neighbor = names.find_above if price.center_y > name.center_y else names.find_below
    return _has_unpriced_neighbors(name, find_neighbor, price_by_name, MIN_UNPRICED_NEIGHBOR_COUNT)


def _is_beside_list(
    name: Segment, names: SegmentIndex, price_by_name: dict[Segment, Segment]
) -> bool:
    """Return whether the name has an unpriced neighbor, and the price is not plainly its own."""
    price = price_by_name[name]
    is_large = price.font_size > MIN_LIST_PRICE_FONT_RATIO * name.font_size
    if is_same_row(name, price) and price.left > name.left and not is_large:
        return False
    following = names.find_next_in_row(name)
    return (following is not None and following not in price_by_name) or any(
        _has_unpriced_neighbors(name, find_neighbor, price_by_name, 1)
        for find_neighbor in (names.find_above, names.find_below)
    )


def _has_unpriced_neighbors(
    name: Segment,
    find_neighbor: Callable[[Segment, float], Segment | None],
    price_by_name: dict[Segment, Segment],
    neighbor_count: int,
) -> bool:
    for _ in range(neighbor_count):
        neighbor = find_neighbor(name, MAX_ROW_DISTANCE)
        if neighbor is None or neighbor in price_by_name or not is_same_list(neighbor, name):
            return False
        name = neighbor
    return True
