"""Aligns each column of prices with the names to its left.

Perspective and careless typesetting move a price off its name's row, often by more than half a
row. The offset changes slowly down a column, so a column is aligned as a whole: the result is the
top-to-bottom sequence of pairs with the highest total score.
"""

from dataclasses import dataclass, replace
from itertools import pairwise

from mingbai.scan.menu.neighborhood import Owners
from mingbai.scan.menu.segments import (
    MIN_ROW_DISTANCE,
    Segment,
    SegmentIndex,
    compute_misalignment,
    compute_row_offset,
    group_into_columns,
)

MAX_PRICE_ROW_DISTANCE = 4.5
SEARCH_DISTANCE = 2.6
MAX_OFFSET = 2.2
# The offset that costs OFFSET_COST grows with the distance from the name to the price.
BASE_TOLERANCE = 0.7
TOLERANCE_PER_GAP = 0.05
OFFSET_COST = 0.25
GAP_COST = 0.004
# A text that touches a price is what it is for, however little it reads as a dish.
ADJACENT_COST_FACTOR = 0.4
MAX_ADJACENT_DISTANCE = 1.5
INTERVENING_NAME_COST = 0.3
MAX_INTERVENING_OFFSET = 0.65
OFFSET_CHANGE_COST = 0.4
MISALIGNMENT_COST = 0.1
MAX_TRANSITION_COST = 0.5
# Pairs this many prices apart, or fewer, are compared for offset and alignment.
LOOKBACK_COUNT = 2
MAX_CERTAIN_OFFSET = 0.45
# In a shorter column no other rows confirm an offset.
MIN_DRIFTING_COLUMN_LENGTH = 3
MAX_OFFSET_CHANGE = 0.5
LONE_OFFSET_COST = 0.3
LONE_GAP_COST = 0.02
MAX_LONE_GAP_COST = 0.25
# The most that the offset of a drifting column changes from one row to the next.
MAX_DRIFT = 0.4
COMPLETENESS_BONUS = 2.0
MIN_ALIGNMENT_MARGIN = 0.2
MIN_CANDIDATE_SCORE = 0.15


@dataclass(frozen=True, eq=False)
class Pair:
    name: Segment
    price: Segment
    # 1 for a plausible name directly beside its price; lower with each doubt.
    score: float
    # The pair keeps its name and price from other pairs, but the dish gets no price.
    is_doubtful: bool = False

    @property
    def offset(self) -> float:
        """The font sizes by which the price is off the name's row."""
        return abs(compute_row_offset(self.name, self.price)) / max(
            self.name.font_size, self.price.font_size
        )


@dataclass(frozen=True)
class _Path:
    total: float
    pair: Pair
    previous: "_Path | None"


def align_rows(
    name_costs: dict[Segment, float], owners: Owners, prices: list[Segment]
) -> list[Pair]:
    """Return at most one pair for each price. Two columns may claim the same name."""
    index = SegmentIndex([*name_costs, *prices])
    return [
        pair
        for column in group_into_columns(prices, MAX_PRICE_ROW_DISTANCE)
        for pair in _align_column(
            [_find_candidates(price, index, name_costs) for price in column], owners
        )
    ]


def discount_adjacent_cost(name_cost: float, distance: float) -> float:
    return name_cost * ADJACENT_COST_FACTOR if distance < MAX_ADJACENT_DISTANCE else name_cost


def _align_column(candidates_by_price: list[list[Pair]], owners: Owners) -> list[Pair]:
    """Return the best alignment, without the pairs that an almost equal alignment contradicts."""
    total, pairs = _find_best_path(candidates_by_price)
    if len(candidates_by_price) < MIN_DRIFTING_COLUMN_LENGTH:
        return [_penalize_lone_pair(pair) for pair in pairs]
    off_row = {pair for pair in pairs if pair.offset > MAX_CERTAIN_OFFSET}
    if not off_row:
        return pairs
    _, longest = _find_best_path(candidates_by_price, COMPLETENESS_BONUS)
    if len(longest) == len(candidates_by_price) and _is_steady_drift(longest):
        return longest
    others = [[pair for pair in row if pair not in off_row] for row in candidates_by_price]
    other_total, other_pairs = _find_best_path(others)
    pairs = [
        _penalize_lone_pair(pair) if pair in off_row and _is_lone_offset(pairs, index) else pair
        for index, pair in enumerate(pairs)
    ]
    if other_total < total - MIN_ALIGNMENT_MARGIN:
        return pairs
    other_prices = {owners.get(pair.name, pair.name): pair.price.prices for pair in other_pairs}
    return [
        pair
        if other_prices.get(owners.get(pair.name, pair.name)) == pair.price.prices
        else replace(pair, is_doubtful=True)
        for pair in pairs
    ]


def _is_steady_drift(pairs: list[Pair]) -> bool:
    """Return whether the prices leave the rows of their names gradually, and never by a jump."""
    return any(pair.offset < MAX_CERTAIN_OFFSET for pair in pairs) and all(
        _compute_offset_change(upper, lower) < MAX_DRIFT * lower.name.font_size
        for upper, lower in pairwise(pairs)
    )


def _compute_offset_change(upper: Pair, lower: Pair) -> float:
    return abs(
        compute_row_offset(upper.name, upper.price) - compute_row_offset(lower.name, lower.price)
    )


def _penalize_lone_pair(pair: Pair) -> Pair:
    """Return `pair` with the cost of an offset and a gap that no other row confirms."""
    gap = max(pair.price.left - pair.name.right, 0) / pair.name.font_size
    offset = pair.offset if pair.offset > MAX_CERTAIN_OFFSET else 0
    cost = LONE_OFFSET_COST * offset + min(LONE_GAP_COST * gap, MAX_LONE_GAP_COST)
    return replace(pair, score=pair.score - cost)


def _is_lone_offset(pairs: list[Pair], index: int) -> bool:
    """Return whether neither neighbor of the pair at `index` has a similar offset."""
    neighbors = pairs[max(index - 1, 0) : index] + pairs[index + 1 : index + 2]
    return all(abs(other.offset - pairs[index].offset) > MAX_OFFSET_CHANGE for other in neighbors)


def _is_on_line(other: Segment, name: Segment, price: Segment) -> bool:
    """Return whether `other`, whose x range is between them, is on the line joining the pair."""
    fraction = (other.center_x - name.center_x) / (price.center_x - name.center_x)
    row_y = name.center_y + fraction * (price.center_y - name.center_y)
    return abs(other.center_y - row_y) < MAX_INTERVENING_OFFSET * max(
        name.font_size, other.font_size
    )


def _find_candidates(
    price: Segment, index: SegmentIndex, name_costs: dict[Segment, float]
) -> list[Pair]:
    band = index.find_near_row(price, SEARCH_DISTANCE)
    neighbors = [other for other in band if other.right < price.center_x + price.font_size / 4]
    obstacles = [other for other in neighbors if other.right < price.left + price.font_size / 2]
    candidates = []
    for name in neighbors:
        if name.prices:
            continue
        font_size = max(name.font_size, price.font_size)
        gap = max(price.left - name.right, 0) / font_size
        offset = abs(compute_row_offset(name, price)) / font_size
        tolerance = BASE_TOLERANCE + TOLERANCE_PER_GAP * gap
        name_cost = discount_adjacent_cost(name_costs[name], gap + offset)
        score = 1 - name_cost - GAP_COST * gap - OFFSET_COST * (offset / tolerance) ** 2
        if offset > MAX_OFFSET or score < MIN_CANDIDATE_SCORE:
            continue
        between = [o for o in obstacles if o.center_x > name.right and _is_on_line(o, name, price)]
        score -= INTERVENING_NAME_COST * len(between)
        if score >= MIN_CANDIDATE_SCORE and not any(other.prices for other in between):
            candidates.append(Pair(name, price, score))
    return candidates


def _compute_transition_cost(upper: Pair, lower: Pair) -> float:
    change = _compute_offset_change(upper, lower)
    misalignment = compute_misalignment(upper.name, lower.name)
    cost = (OFFSET_CHANGE_COST * change + MISALIGNMENT_COST * misalignment) / lower.name.font_size
    return min(cost, MAX_TRANSITION_COST)


def _extend_path(pair: Pair, predecessors: list[_Path], pair_bonus: float) -> _Path:
    score = pair.score + pair_bonus
    best = _Path(score, pair, None)
    max_center_y = pair.name.center_y - MIN_ROW_DISTANCE * pair.name.font_size
    for path in predecessors:
        if path.total + score > best.total and path.pair.name.center_y < max_center_y:
            total = path.total + score - _compute_transition_cost(path.pair, pair)
            if total > best.total:
                best = _Path(total, pair, path)
    return best


def _find_best_path(
    candidates_by_price: list[list[Pair]], pair_bonus: float = 0
) -> tuple[float, list[Pair]]:
    paths_by_price: list[list[_Path]] = []
    best: list[_Path] = []
    for candidates in candidates_by_price:
        recent = [path for paths in paths_by_price[-LOOKBACK_COUNT:] for path in paths]
        paths = [_extend_path(pair, best + recent, pair_bonus) for pair in candidates]
        paths_by_price.append(paths)
        best = sorted(best + paths, key=lambda path: path.total)[-1:]
    pairs = []
    path = best[0] if best else None
    while path:
        pairs.append(path.pair)
        path = path.previous
    return (best[0].total if best else 0), pairs[::-1]
