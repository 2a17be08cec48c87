"""Finds the names that continue on a second line."""

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.neighborhood import (
    MAX_STEP_RATIO,
    Neighborhood,
    Owners,
    compute_line_step,
    is_aligned,
)
from mingbai.scan.menu.segments import Segment, is_larger, merge_segments

MAX_LINE_STEP = 1.4
# A shorter first line had room for more, so it is a whole name.
MIN_FULL_LINE_LENGTH = 4


def find_continuations(neighborhood: Neighborhood, owners: Owners, lexicon: DishLexicon) -> Owners:
    """Return the first line of each wrapped name, keyed by its second line."""
    names = {t for t, info in neighborhood.texts.items() if info.role == "name" and t not in owners}
    first_lines = {}
    for first in neighborhood.index.segments:
        second = neighborhood.find_line_below(first) if first in names else None
        if second is None or second not in names or first in first_lines:
            continue
        if _is_one_block(first, second, neighborhood) and _is_one_name(first, second, lexicon):
            first_lines[second] = first
    return first_lines


def _is_one_name(first: Segment, second: Segment, lexicon: DishLexicon) -> bool:
    if lexicon.is_known_dish(first.text + second.text):
        return True
    is_whole = lexicon.is_known_dish(first.text) and lexicon.is_known_dish(second.text)
    return len(first.text) >= MIN_FULL_LINE_LENGTH and not is_whole


def _is_one_block(first: Segment, second: Segment, neighborhood: Neighborhood) -> bool:
    """Return whether the two lines are close, apart from other texts, and have one price."""
    step = compute_line_step(first, second)
    if step > MAX_LINE_STEP * first.font_size or not is_aligned(first, second):
        return False
    prices = {neighborhood.find_row_price(line) for line in (first, second)} - {None}
    if not prices:
        prices = {neighborhood.find_row_price(merge_segments([first, second]))} - {None}
    has_one_price = len(prices) == 1 if prices else neighborhood.has_price_below(second)
    if not has_one_price or is_larger(first, second):
        return False
    neighbors = (
        (neighborhood.find_line_above(first), first),
        (second, neighborhood.find_line_below(second)),
    )
    return all(
        step < MAX_STEP_RATIO * compute_line_step(upper, lower)
        for upper, lower in neighbors
        if not (lower and lower.prices)
    )
