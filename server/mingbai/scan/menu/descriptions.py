"""Finds the lines that describe or translate a dish's name.

A description that reads as a food looks like a name, so the page decides: such a text is a
description only where many names have one in the same position.
"""

from collections import Counter
from collections.abc import Callable
from operator import attrgetter

from mingbai.scan.menu.neighborhood import (
    Neighborhood,
    compute_line_step,
    is_aligned,
    is_inline,
)
from mingbai.scan.menu.segments import Segment, merge_segments

MAX_SMALL_PRINT_RATIO = 0.84
MAX_DESCRIPTION_FONT_RATIO = 1.15
MAX_INLINE_FONT_RATIO = 1.3
MAX_DESCRIPTION_LINE_COUNT = 3
# The lines of one dish are this much nearer to each other than to the next dish.
MAX_STEP_RATIO = 0.8
MIN_DESCRIBED_COUNT = 2
MIN_DESCRIBED_SHARE = 0.3
# Without this share of small print or prose, the supposed descriptions are a list of dishes.
MIN_MINOR_SHARE = 0.3
# A translation belongs to the name under it only if that name is this much nearer.
MAX_LEADING_TRANSLATION_RATIO = 0.8

# The name that each description or translation belongs to.
Owners = dict[Segment, Segment]
_Finder = Callable[[Neighborhood, Owners, list[Segment]], Owners]


def find_descriptions(page: Neighborhood) -> Owners:
    owners = _find_translations(page)
    for find_owners in (_find_below_names, _find_beside_names):
        owners |= _find_by_pattern(page, owners, find_owners)
    # A translation of a description belongs to the name that is described.
    return {text: owners.get(owner, owner) for text, owner in owners.items()}


def _find_by_pattern(page: Neighborhood, known: Owners, find_owners: _Finder) -> Owners:
    """Return the owners of all texts if they form a pattern, or else of those that are no name."""
    candidates = [
        text
        for text, info in page.texts.items()
        if info.role in ("name", "description", "notice", "translation") and text not in known
    ]
    owners = find_owners(page, known, candidates)
    if _is_pattern(page, known, owners):
        return owners
    return find_owners(page, known, [t for t in candidates if page.texts[t].role != "name"])


def _is_pattern(page: Neighborhood, known: Owners, owners: Owners) -> bool:
    texts = {text: name for text, name in owners.items() if page.texts[text].role != "translation"}
    described = set(texts.values())
    minor = {
        name
        for text, name in texts.items()
        if _is_minor(text, name, page) or not page.texts[name].is_food
    }
    names = [text for text, info in page.texts.items() if info.role == "name"]
    name_count = sum(name not in owners and name not in known for name in names)
    min_count = max(MIN_DESCRIBED_COUNT, MIN_DESCRIBED_SHARE * name_count)
    return len(described) >= min_count and len(minor) >= max(
        MIN_DESCRIBED_COUNT, MIN_MINOR_SHARE * len(described)
    )


def _is_minor(text: Segment, name: Segment, page: Neighborhood) -> bool:
    """Return whether `text` is small print, or names no food although `name` does."""
    is_prose = page.texts[name].is_food and not page.texts[text].is_food
    return _is_small_print(text, name, page) or (is_prose and not _is_larger(text, name))


def _is_small_print(text: Segment, name: Segment, page: Neighborhood) -> bool:
    """Return whether the role of `text`, or its font beside that of `name`, rules out a dish."""
    is_small = text.font_size < MAX_SMALL_PRINT_RATIO * name.font_size
    return is_small or page.texts[text].role != "name"


def _is_larger(text: Segment, other: Segment) -> bool:
    return text.font_size > MAX_DESCRIPTION_FONT_RATIO * other.font_size


def _find_translations(page: Neighborhood) -> Owners:
    owners: Owners = {}
    for text in page.index.segments:
        if not text.prices and page.texts[text].role == "translation":
            neighbor = _find_translated_text(text, page)
            owner = owners.get(neighbor, neighbor) if neighbor else None
            if owner and page.texts[owner].role == "name":
                owners[text] = owner
    return owners


def _find_translated_text(text: Segment, page: Neighborhood) -> Segment | None:
    """Return the text before `text` in its row, or else the nearer one over or under it."""
    previous = page.index.find_previous_in_row(text)
    if previous and not previous.prices and is_inline(previous, text):
        return previous
    above, below = (
        line if line and not line.prices and is_aligned(text, line) else None
        for line in (page.find_line_above(text), page.find_line_below(text))
    )
    if below is None or page.texts[below].role != "name":
        return above
    max_step = MAX_LEADING_TRANSLATION_RATIO * compute_line_step(above, text)
    return below if compute_line_step(text, below) < max_step else above


def _find_below_names(page: Neighborhood, known: Owners, candidates: list[Segment]) -> Owners:
    """Return the owners of the `candidates` that are under a name, or under its price."""
    owners: Owners = {}
    line_counts: Counter[Segment] = Counter()
    block_prices: dict[Segment, Segment | None] = {}
    for text in sorted(candidates, key=attrgetter("center_y")):
        above = None if text in owners else _find_text_above(text, page)
        name = _get_name(above, text, page, owners, known)
        if above is None or name is None:
            continue
        price = page.find_row_price(text)
        block_price = block_prices.get(name) or page.find_row_price(name)
        if (price and block_price and price is not block_price) or not _continues_block(
            text, above, name, page
        ):
            continue
        block_prices[name] = block_price or price
        owners.update(dict.fromkeys(page.list_inline_texts(text), name))
        line_counts[name] += page.texts[text].role == "name" and page.texts[text].is_food
    # A text over more foods is a heading.
    return {
        t: name for t, name in owners.items() if line_counts[name] <= MAX_DESCRIPTION_LINE_COUNT
    }


def _get_name(
    neighbor: Segment | None, text: Segment, page: Neighborhood, owners: Owners, known: Owners
) -> Segment | None:
    """Return the name that `text` would describe: `neighbor`, or the owner of `neighbor`."""
    if neighbor is None or neighbor.prices:
        return None
    name = owners.get(neighbor) or known.get(neighbor, neighbor)
    return (
        name
        if name is not text and page.texts[name].role == "name" and len(name.text) > 1
        else None
    )


def _find_text_above(text: Segment, page: Neighborhood) -> Segment | None:
    above = page.find_line_above(text)
    if above is None or not above.prices:
        return above
    # A price ends a dish if the name after it has a price of its own.
    is_dish = page.texts[text].role == "name" and page.has_price(text)
    return None if is_dish else page.find_line_above(above)


def _continues_block(text: Segment, above: Segment, name: Segment, page: Neighborhood) -> bool:
    """Return whether `text`, directly under `above`, belongs to the dish that `name` starts."""
    line = merge_segments(page.list_inline_texts(text))
    if not (is_aligned(text, above) or is_aligned(line, name)):
        return False
    if _is_small_print(text, name, page):
        return True
    if _is_larger(text, name) or (above is not name and _is_larger(text, above)):
        return False
    step = compute_line_step(page.find_line_above(text), text)
    outer_step = compute_line_step(page.find_line_above(name), name)
    below = page.find_line_below(text)
    if below and not below.prices and not _is_small_print(below, name, page):
        outer_step = min(outer_step, compute_line_step(text, below))
    has_price = any(page.has_price(line) for line in (name, above, text))
    is_close = has_price and step < MAX_STEP_RATIO * outer_step
    is_apart = above is not name and step * MAX_STEP_RATIO > compute_line_step(name, above)
    return not is_apart and (is_close or _is_minor(text, name, page))


def _find_beside_names(page: Neighborhood, known: Owners, candidates: list[Segment]) -> Owners:
    """Return the owners of the `candidates` that follow a name, or its price, in its row."""
    owners: Owners = {}
    for text in sorted(candidates, key=attrgetter("left")):
        previous = page.index.find_previous_in_row(text)
        is_after_price = previous is not None and bool(previous.prices)
        if previous and is_after_price:
            previous = page.index.find_previous_in_row(previous)
        name = _get_name(previous, text, page, owners, known)
        if previous is None or name is None or text in owners:
            continue
        if is_after_price:
            is_description = _is_small_print(text, name, page) and not page.has_price(text)
        elif page.find_row_price(text):
            is_description = (
                page.texts[text].role != "name"
                or text.font_size < MAX_INLINE_FONT_RATIO * name.font_size
            )
        else:
            is_description = is_inline(previous, text) and _is_minor(text, name, page)
        if is_description:
            owners.update(dict.fromkeys(page.list_inline_texts(text), name))
    return owners
