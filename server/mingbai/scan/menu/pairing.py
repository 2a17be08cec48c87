"""Step 5: gives each price to one name, by the arrangement that explains most of the page."""

import statistics
from collections.abc import Iterable
from dataclasses import replace

from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.row_alignment import Pair, align_rows
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    compute_misalignment,
)

# A pair with a lower score is doubtful, and its dish gets no price.
MIN_PAIR_SCORE = 0.25
HEADING_COST = 0.4
SINGLE_CHARACTER_COST = 0.35
UNFAMILIAR_NAME_COST = 0.15
TITLE_COST = 0.3
MIN_TITLE_FONT_RATIO = 1.9
DESCRIPTION_ROW_COST = 0.25
PRICE_BELOW_SCORE = 0.88
PRICE_FIRST_SCORE = 0.78
MAX_STACK_DISTANCE = 7.0
STACK_GAP_COST = 0.1
STACK_SHIFT_COST = 0.15
STACK_MISALIGNMENT_COST = 0.02
PRICE_FIRST_GAP_COST = 0.03
MINORITY_ARRANGEMENT_COST = 0.25
OPPOSITE_ARRANGEMENT_COST = 0.3


def pair_prices(
    texts: dict[Segment, TextInfo], owners: dict[Segment, Segment], prices: list[Segment]
) -> dict[Segment, Segment]:
    """Return the price of each name. `owners` maps a description line to its name."""
    costs = _compute_name_costs(texts, owners)
    horizontal = {name: cost for name, cost in costs.items() if not name.is_vertical}
    vertical = {name: cost for name, cost in costs.items() if name.is_vertical}
    index = SegmentIndex([*horizontal, *prices])
    # A price on the row of a description belongs to the name above that description.
    row_costs = {t: cost + DESCRIPTION_ROW_COST * (t in owners) for t, cost in horizontal.items()}
    right, left, below, above = (
        [replace(pair, name=owners.get(pair.name, pair.name)) for pair in pairs]
        for pairs in (
            align_rows(row_costs, prices),
            _find_prices_before(row_costs, prices, index),
            _find_stacked_prices(horizontal, prices, index, is_price_below=True),
            _find_stacked_prices(row_costs, prices, index, is_price_below=False),
        )
    )
    arrangements = [
        _prefer_majority(right, left, OPPOSITE_ARRANGEMENT_COST),
        _prefer_majority(below, above, OPPOSITE_ARRANGEMENT_COST),
    ]
    pairs = _prefer_majority(*arrangements, cost=MINORITY_ARRANGEMENT_COST)
    pairs += _align_vertical_names(vertical, prices)
    return {pair.name: pair.price for pair in _select_pairs(pairs)}


def _compute_name_costs(
    texts: dict[Segment, TextInfo], owners: dict[Segment, Segment]
) -> dict[Segment, float]:
    """Return how unlikely each text is to be what a price is for. Other texts are left out."""
    names = [
        text
        for text, info in texts.items()
        if info.role in ("name", "heading", "fee") and text not in owners
    ]
    if not names:
        return {}
    title_font_size = MIN_TITLE_FONT_RATIO * statistics.median(name.font_size for name in names)
    costs = {
        name: UNFAMILIAR_NAME_COST * (1 - texts[name].dish_score)
        + HEADING_COST * (texts[name].role == "heading")
        + SINGLE_CHARACTER_COST * (len(name.text) == 1)
        + TITLE_COST * (name.font_size > title_font_size)
        for name in names
    }
    return costs | {description: costs[owner] for description, owner in owners.items()}


def _align_vertical_names(costs: dict[Segment, float], prices: list[Segment]) -> list[Pair]:
    if not costs:
        return []
    originals = {segment.transpose(): segment for segment in [*costs, *prices]}
    pairs = align_rows(
        {name: costs[original] for name, original in originals.items() if not name.prices},
        [price for price in originals if price.prices],
    )
    return [
        Pair(originals[pair.name], originals[pair.price], pair.score * PRICE_BELOW_SCORE)
        for pair in pairs
    ]


def _find_prices_before(
    costs: dict[Segment, float], prices: list[Segment], index: SegmentIndex
) -> list[Pair]:
    pairs = []
    for price in prices:
        name = index.find_next_in_row(price)
        if name and not name.prices:
            gap = max(compute_horizontal_gap(name, price), 0) / name.font_size
            score = PRICE_FIRST_SCORE - costs[name] - PRICE_FIRST_GAP_COST * gap
            pairs.append(Pair(name, price, score))
    return pairs


def _find_stacked_prices(
    costs: dict[Segment, float], prices: list[Segment], index: SegmentIndex, is_price_below: bool
) -> list[Pair]:
    """Return the pairs of each price with the names over it, or under it, up to the next line."""
    base_score = PRICE_BELOW_SCORE if is_price_below else PRICE_FIRST_SCORE
    pairs = []
    for price in prices:
        if is_price_below:
            others = index.find_in_band(price, MAX_STACK_DISTANCE, -0.5)[::-1]
        else:
            others = index.find_in_band(price, -0.5, MAX_STACK_DISTANCE)
        for other in others:
            horizontal_gap = compute_horizontal_gap(other, price)
            if not other.prices:
                score = base_score - costs[other] - _compute_stack_cost(other, price)
                if score > MIN_PAIR_SCORE:
                    pairs.append(Pair(other, price, score))
            if horizontal_gap < 0 and (other.prices or costs[other] < SINGLE_CHARACTER_COST):
                break
    return pairs


def _compute_stack_cost(name: Segment, price: Segment) -> float:
    vertical_gap = max(name.top - price.bottom, price.top - name.bottom, 0)
    return (
        STACK_GAP_COST * vertical_gap
        + STACK_SHIFT_COST * max(compute_horizontal_gap(name, price), 0)
        + STACK_MISALIGNMENT_COST * compute_misalignment(name, price)
    ) / max(name.font_size, price.font_size)


def _select_pairs(pairs: Iterable[Pair]) -> list[Pair]:
    """Return the best pairs that share no name and no price."""
    used: set[Segment] = set()
    selected = []
    for pair in sorted(pairs, key=lambda pair: -pair.score):
        if pair.score >= MIN_PAIR_SCORE and pair.name not in used and pair.price not in used:
            used.update((pair.name, pair.price))
            selected.append(pair)
    return selected


def _prefer_majority(first: list[Pair], second: list[Pair], cost: float) -> list[Pair]:
    """Return both lists, with `cost` taken from the one that explains less of the page."""
    minority, majority = sorted(
        (second, first), key=lambda pairs: sum(pair.score for pair in _select_pairs(pairs))
    )
    return majority + [replace(pair, score=pair.score - cost) for pair in minority]
