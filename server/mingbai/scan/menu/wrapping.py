"""Finds the names that continue on a second line."""

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.neighborhood import Neighborhood, compute_line_step, is_aligned
from mingbai.scan.menu.segments import Segment, is_similar_size

MAX_LINE_STEP = 1.4
# The two lines of a name are this much nearer to each other than to the dishes around them.
MAX_STEP_RATIO = 0.8
# A shorter first line had room for more, so it is a whole name.
MIN_FULL_LINE_LENGTH = 4


def find_continuations(
    page: Neighborhood, owners: dict[Segment, Segment], lexicon: DishLexicon
) -> dict[Segment, Segment]:
    """Return the first line of each wrapped name, keyed by its second line."""
    names = {t for t, info in page.texts.items() if info.role == "name" and t not in owners}
    first_lines = {}
    for first in names:
        second = page.find_line_below(first)
        if second is None or second not in names or not _is_one_block(first, second, page):
            continue
        if len(first.text) >= MIN_FULL_LINE_LENGTH or lexicon.is_known_dish(
            first.text + second.text
        ):
            first_lines[second] = first
    return first_lines


def _is_one_block(first: Segment, second: Segment, page: Neighborhood) -> bool:
    """Return whether the two lines are close, apart from other texts, and have one price."""
    step = compute_line_step(first, second)
    if step > MAX_LINE_STEP * first.font_size or not is_aligned(first, second):
        return False
    prices = {page.find_row_price(first), page.find_row_price(second)} - {None}
    has_one_price = len(prices) == 1 if prices else page.has_price_below(second)
    if not has_one_price or not is_similar_size(first.font_size, second.font_size):
        return False
    neighbors = ((page.find_line_above(first), first), (second, page.find_line_below(second)))
    return all(
        step < MAX_STEP_RATIO * compute_line_step(upper, lower)
        for upper, lower in neighbors
        if not (lower and lower.prices)
    )
