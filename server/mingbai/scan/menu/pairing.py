"""Gives each price to one name, by the arrangement that explains most of the page."""

import statistics
from collections.abc import Iterable
from dataclasses import replace

from mingbai.scan.menu.arrangements import (
    find_alternating_pairs,
    find_isolated_pairs,
    find_prices_before,
    find_repeated_offset,
    find_stacked_prices,
)
from mingbai.scan.menu.list_prices import find_names_with_list_price
from mingbai.scan.menu.neighborhood import Owners
from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.row_alignment import Pair, align_rows
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    is_same_row,
)

# A pair with a lower score is doubtful, and its dish gets no price.
MIN_PAIR_SCORE = 0.25
MIN_CERTAIN_SCORE = 0.8
ROLE_COSTS = {
    "name": 0.0,
    "fee": 0.0,
    "heading": 0.15,
    "description": 0.25,
    "translation": 0.3,
    "price_label": 0.3,
}
POSSIBLE_HEADING_COST = 0.15
SINGLE_CHARACTER_COST = 0.35
UNFAMILIAR_NAME_COST = 0.15
TITLE_COST = 0.3
MIN_TITLE_FONT_RATIO = 1.9
DESCRIPTION_COST = 0.15
MINORITY_ARRANGEMENT_COST = 0.25
OPPOSITE_ARRANGEMENT_COST = 0.3
MIN_HEADED_PRICE_COUNT = 2
MAX_HEADED_ROW_DISTANCE = 3.0
MAX_SPARSE_PRICE_SHARE = 0.35


def pair_prices(
    texts: dict[Segment, TextInfo], owners: Owners, prices: list[Segment]
) -> dict[Segment, Segment]:
    """Return the price of each name. `owners` maps a description line to its name."""
    costs = _compute_name_costs(texts, owners)
    horizontal = {name: cost for name, cost in costs.items() if not name.is_vertical}
    vertical = {name: cost for name, cost in costs.items() if name.is_vertical}
    pairs = _prefer_majority(
        _find_pairs(horizontal, owners, prices),
        _find_vertical_pairs(vertical, prices),
        MINORITY_ARRANGEMENT_COST,
    )
    selected = _drop_column_headers(_select_pairs(pairs), prices)
    price_by_name = {pair.name: pair.price for pair in selected}
    doubtful = {pair.name for pair in selected if pair.is_doubtful}

    names = [name for name in costs if texts[name].role == "name" and name not in owners]
    foods = [name for name in names if texts[name].is_food]
    price_by_name = _pair_distant_prices(foods, prices, price_by_name, texts)
    is_sparse = len(prices) < MAX_SPARSE_PRICE_SHARE * len(foods)
    list_names = find_names_with_list_price(names, price_by_name, is_sparse)
    withheld = doubtful | {name for name in list_names if not texts[name].is_heading}
    return {name: price for name, price in price_by_name.items() if name not in withheld}


def _compute_name_costs(texts: dict[Segment, TextInfo], owners: Owners) -> dict[Segment, float]:
    """Return how unlikely each text is to be what a price is for. Other texts are left out."""
    names = [text for text, info in texts.items() if info.role in ROLE_COSTS and text not in owners]
    # A size in a row is joined to its price. In a vertical list it has a price of its own.
    names = [name for name in names if texts[name].role != "price_label" or name.is_vertical]
    font_sizes = [name.font_size for name in names if texts[name].role != "translation"]
    title_font_size = MIN_TITLE_FONT_RATIO * statistics.median(font_sizes or [0])
    costs = {
        name: ROLE_COSTS[texts[name].role]
        + UNFAMILIAR_NAME_COST * (1 - texts[name].dish_score)
        + POSSIBLE_HEADING_COST * texts[name].is_heading
        + SINGLE_CHARACTER_COST * (len(name.text) == 1)
        + TITLE_COST * (name.font_size > title_font_size)
        for name in names
    }
    return costs | {description: costs[owner] for description, owner in owners.items()}


def _find_pairs(costs: dict[Segment, float], owners: Owners, prices: list[Segment]) -> list[Pair]:
    """Return the candidates of all four arrangements. A description stands in for its owner."""
    index = SegmentIndex([*costs, *prices])
    detail_costs = {
        text: cost + DESCRIPTION_COST * (text in owners) for text, cost in costs.items()
    }
    row_pairs = align_rows(detail_costs, owners, prices)
    if _is_complete(row_pairs, prices, owners):
        return row_pairs
    right, left, below, above = (
        [replace(pair, name=owners[pair.name]) if pair.name in owners else pair for pair in pairs]
        for pairs in (
            row_pairs,
            find_prices_before(detail_costs, prices, index),
            find_stacked_prices(costs, prices, index, is_price_below=True),
            find_stacked_prices(detail_costs, prices, index, is_price_below=False),
        )
    )
    pairs = _prefer_majority(
        _prefer_majority(right, left, OPPOSITE_ARRANGEMENT_COST),
        _prefer_majority(below, above, OPPOSITE_ARRANGEMENT_COST),
        MINORITY_ARRANGEMENT_COST,
    )
    # A supposed description is a dish if its row has a price that its owner does not need.
    return pairs + [
        replace(pair, score=MIN_PAIR_SCORE)
        for pair in row_pairs
        if pair.name in owners
        and not pair.price.is_labeled_price
        and is_same_row(pair.name, pair.price)
    ]


def _is_complete(pairs: list[Pair], prices: list[Segment], owners: Owners) -> bool:
    """Return whether each price has a name of its own, so that no other arrangement can win."""
    names = {p.name for p in pairs if p.score > MIN_CERTAIN_SCORE and p.name not in owners}
    return len(names) == len(prices)


def _find_vertical_pairs(costs: dict[Segment, float], prices: list[Segment]) -> list[Pair]:
    if not costs:
        return []
    originals = {segment.transpose(): segment for segment in [*costs, *prices]}
    transposed_costs = {name: costs[text] for name, text in originals.items() if not name.prices}
    pairs = _find_pairs(transposed_costs, {}, [price for price in originals if price.prices])
    return [replace(pair, name=originals[pair.name], price=originals[pair.price]) for pair in pairs]


def _select_pairs(pairs: Iterable[Pair]) -> list[Pair]:
    """Return the best pairs that share no name and no price."""
    used: set[Segment] = set()
    selected = []
    for pair in sorted(pairs, key=lambda pair: -pair.score):
        if pair.score >= MIN_PAIR_SCORE and pair.name not in used and pair.price not in used:
            used.update((pair.name, pair.price))
            selected.append(pair)
    return selected


def _drop_column_headers(pairs: list[Pair], prices: list[Segment]) -> list[Pair]:
    """Return `pairs` without the texts over a further price column, such as 米粉 beside 面."""
    paired = {pair.price for pair in pairs}
    index = SegmentIndex(prices)
    return [
        pair
        for pair in pairs
        if pair.name.is_vertical
        or pair.name.bottom > pair.price.center_y
        or not _heads_unpaired_column(pair.price, index, paired)
    ]


def _heads_unpaired_column(price: Segment, prices: SegmentIndex, paired: set[Segment]) -> bool:
    for _ in range(MIN_HEADED_PRICE_COUNT):
        below = prices.find_below(price, MAX_HEADED_ROW_DISTANCE)
        if below is None or below in paired or below.is_labeled_price:
            return False
        price = below
    return True


def _prefer_majority(first: list[Pair], second: list[Pair], cost: float) -> list[Pair]:
    """Return both lists, with `cost` taken from the one that explains less of the page."""
    minority, majority = sorted(
        (second, first), key=lambda pairs: sum(pair.score for pair in _select_pairs(pairs))
    )
    return majority + [replace(pair, score=pair.score - cost) for pair in minority]


def _pair_distant_prices(
    names: list[Segment],
    prices: list[Segment],
    price_by_name: dict[Segment, Segment],
    texts: dict[Segment, TextInfo],
) -> dict[Segment, Segment]:
    """Return `price_by_name`, completed or replaced by pairs that are not adjacent."""
    in_row = {name: price for name, price in price_by_name.items() if is_same_row(name, price)}
    stacked = {
        n: p for n, p in price_by_name.items() if n not in in_row and texts[n].role != "description"
    }
    if len(in_row) + len(stacked) == len(prices) or price_by_name.keys() >= set(names):
        return price_by_name
    # A price can be nearer to the next card's name. Only the right arrangement pairs every card.
    card_names = [name for name in names if name not in in_row]
    card_prices = _list_unpaired(prices, in_row)
    cards = max(
        (find(card_names, card_prices) for find in (find_repeated_offset, find_alternating_pairs)),
        key=len,
    )
    is_complete = len(stacked) < len(cards) == len(card_names) == len(card_prices)
    if is_complete or len(cards) > len(stacked) + 1:
        return in_row | cards
    marked_prices = [p for p in _list_unpaired(prices, price_by_name) if not p.is_bare_number]
    dish_names = [name for name in names if not texts[name].is_heading]
    return find_isolated_pairs(dish_names, marked_prices) | price_by_name


def _list_unpaired(prices: list[Segment], price_by_name: dict[Segment, Segment]) -> list[Segment]:
    paired = set(price_by_name.values())
    return [price for price in prices if price not in paired]
