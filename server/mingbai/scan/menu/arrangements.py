"""Candidate pairs for prices that are not to the right of their names."""

import math
from collections import defaultdict

from mingbai.scan.menu.row_alignment import Pair, discount_adjacent_cost
from mingbai.scan.menu.segments import (
    MIN_ROW_DISTANCE,
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    compute_misalignment,
    group_into_columns,
)

PRICE_BELOW_SCORE = 0.88
PRICE_FIRST_SCORE = 0.8
PRICE_FIRST_GAP_COST = 0.006
MAX_STACK_DISTANCE = 7.0
STACK_GAP_COST = 0.1
STACK_SHIFT_COST = 0.15
STACK_MISALIGNMENT_COST = 0.02
# A text with a higher cost, such as a badge, does not hide the name behind it.
MAX_BLOCKING_COST = 0.35

MAX_DISTANT_OFFSET = 14.0
OFFSET_BIN_SIZE = 1.5
MIN_OFFSET_VOTE_COUNT = 3
MAX_ISOLATED_DISTANCE = 6.0
MAX_NEAREST_DISTANCE_RATIO = 0.6


def find_prices_before(
    costs: dict[Segment, float], prices: list[Segment], index: SegmentIndex
) -> list[Pair]:
    pairs = []
    for price in prices:
        name = index.find_next_in_row(price)
        if name and not name.prices:
            gap = max(compute_horizontal_gap(name, price), 0) / name.font_size
            score = (
                PRICE_FIRST_SCORE
                - discount_adjacent_cost(costs[name], gap)
                - PRICE_FIRST_GAP_COST * gap
            )
            pairs.append(Pair(name, price, score))
    return pairs


def find_stacked_prices(
    costs: dict[Segment, float], prices: list[Segment], index: SegmentIndex, is_price_below: bool
) -> list[Pair]:
    """Return the pairs of each price with the names over it, or under it, up to the next line."""
    base_score = PRICE_BELOW_SCORE if is_price_below else PRICE_FIRST_SCORE
    pairs = []
    for price in prices:
        if is_price_below:
            others = index.find_in_band(price, MAX_STACK_DISTANCE, -MIN_ROW_DISTANCE)[::-1]
        else:
            others = index.find_in_band(price, -MIN_ROW_DISTANCE, MAX_STACK_DISTANCE)
        for other in others:
            if not other.prices:
                score = base_score - costs[other] - _compute_stack_cost(other, price)
                pairs.append(Pair(other, price, score))
            is_blocking = other.prices or costs[other] < MAX_BLOCKING_COST
            if is_blocking and compute_horizontal_gap(other, price) < 0:
                break
    return [pair for pair in pairs if pair.score > 0]


def _compute_stack_cost(name: Segment, price: Segment) -> float:
    return (
        STACK_GAP_COST * _compute_vertical_gap(name, price)
        + STACK_SHIFT_COST * max(compute_horizontal_gap(name, price), 0)
        + STACK_MISALIGNMENT_COST * compute_misalignment(name, price)
    ) / max(name.font_size, price.font_size)


def _compute_vertical_gap(first: Segment, second: Segment) -> float:
    return max(first.top - second.bottom, second.top - first.bottom, 0)


def find_repeated_offset(names: list[Segment], prices: list[Segment]) -> dict[Segment, Segment]:
    """Return the pairs at the one name-to-price offset that most of `names` share, if any.

    Cards of one design repeat their offset, even with a picture between the name and the price.
    """
    if min(len(names), len(prices)) < MIN_OFFSET_VOTE_COUNT:
        return {}
    font_size = sum(name.font_size for name in names) / len(names)
    index = SegmentIndex(prices)
    pairs_by_bin: dict[tuple[int, int, int], dict[Segment, Segment]] = defaultdict(dict)
    for name in names:
        for price in index.find_in_band(name, MAX_DISTANT_OFFSET, MAX_DISTANT_OFFSET):
            for key in _list_offset_bins(name, price, OFFSET_BIN_SIZE * font_size):
                pairs_by_bin[key][name] = price
    ranked = sorted(pairs_by_bin.values(), key=lambda pairs: -len(set(pairs.values())))
    best = ranked[0] if ranked else {}
    is_tied = any(len(pairs) == len(best) and pairs != best for pairs in ranked)
    min_count = max(MIN_OFFSET_VOTE_COUNT, len(names) / 2, len(prices) / 2)
    return best if len(set(best.values())) == len(best) >= min_count and not is_tied else {}


def _list_offset_bins(name: Segment, price: Segment, bin_size: float) -> list[tuple[int, int, int]]:
    """Return (alignment, column, row) of the overlapping bins that contain the pair's offset."""
    row = math.floor((price.top - name.top) / bin_size)
    x_offsets = (price.left - name.left, price.center_x - name.center_x, price.right - name.right)
    return [
        (alignment, math.floor(x_offset / bin_size) + column_step, row + row_step)
        for alignment, x_offset in enumerate(x_offsets)
        for column_step in (0, 1)
        for row_step in (0, 1)
    ]


def find_alternating_pairs(names: list[Segment], prices: list[Segment]) -> dict[Segment, Segment]:
    """Return the pairs of the columns that read name, price, name, price from top to bottom."""
    pairs: dict[Segment, Segment] = {}
    for column in group_into_columns([*names, *prices], MAX_DISTANT_OFFSET):
        if [bool(segment.prices) for segment in column] == [False, True] * (len(column) // 2):
            pairs.update(zip(column[::2], column[1::2], strict=True))
    return pairs


def find_isolated_pairs(names: list[Segment], prices: list[Segment]) -> dict[Segment, Segment]:
    """Return each price with the name that is much nearer to it than any other name."""
    index = SegmentIndex(names)
    pairs = {}
    for price in prices:
        nearby = index.find_in_band(price, MAX_DISTANT_OFFSET, MAX_DISTANT_OFFSET)
        distances = {name: _compute_distance(name, price) for name in nearby}
        if not distances:
            continue
        nearest = min(distances, key=distances.__getitem__)
        distance = distances.pop(nearest)
        is_distinct = all(distance < MAX_NEAREST_DISTANCE_RATIO * d for d in distances.values())
        if is_distinct and distance < MAX_ISOLATED_DISTANCE * nearest.font_size:
            pairs[nearest] = price
    return pairs


def _compute_distance(first: Segment, second: Segment) -> float:
    horizontal_gap = max(compute_horizontal_gap(first, second), 0)
    return math.hypot(horizontal_gap, _compute_vertical_gap(first, second)) + first.font_size / 2
