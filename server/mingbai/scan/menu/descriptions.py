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
    is_inline,
    keep_if_aligned,
)
from mingbai.scan.menu.segments import Segment

MAX_SMALL_PRINT_RATIO = 0.84
MAX_DESCRIPTION_FONT_RATIO = 1.15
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
    minor = {name for text, name in texts.items() if _is_minor(text, name, page)}
    names = [text for text, info in page.texts.items() if info.role == "name"]
    name_count = sum(name not in owners and name not in known for name in names)
    min_count = max(MIN_DESCRIBED_COUNT, MIN_DESCRIBED_SHARE * name_count)
    return len(described) >= min_count and len(minor) >= max(
        MIN_DESCRIBED_COUNT, MIN_MINOR_SHARE * len(described)
    )


def _is_minor(text: Segment, name: Segment, page: Neighborhood) -> bool:
    """Return whether `text` is smaller than `name`, or is prose."""
    info = page.texts[text]
    return (
        info.role != "name"
        or text.font_size < MAX_SMALL_PRINT_RATIO * name.font_size
        or (page.texts[name].is_food and not info.is_food and not _is_larger(text, name))
    )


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
        line if line and not line.prices else None
        for line in (page.find_line_above(text), page.find_line_below(text))
    )
    above = keep_if_aligned(text, above)
    below = keep_if_aligned(text, below if below and page.texts[below].role == "name" else None)
    max_step = MAX_LEADING_TRANSLATION_RATIO * compute_line_step(above, text)
    return below if compute_line_step(text, below) < max_step else above


def _find_below_names(page: Neighborhood, known: Owners, candidates: list[Segment]) -> Owners:
    """Return the owners of the `candidates` that are under a name, or under its price."""
    owners: Owners = {}
    line_counts: Counter[Segment] = Counter()
    priced_names = set()
    for text in sorted(candidates, key=attrgetter("center_y")):
        above = _find_text_above(text, page)
        if above is None or text in owners:
            continue
        name = owners.get(above) or known.get(above, above)
        if name is text or page.texts[name].role != "name":
            continue
        if page.has_price_in_row(text):
            if name in priced_names or page.has_price_in_row(name):
                continue
            if _continues_block(text, above, name, page):
                priced_names.add(name)
        if _continues_block(text, above, name, page):
            owners.update(dict.fromkeys(page.list_inline_texts(text), name))
            line_counts[name] += page.texts[text].role == "name"
    # A text over more lines is a heading.
    return {
        t: name for t, name in owners.items() if line_counts[name] <= MAX_DESCRIPTION_LINE_COUNT
    }


def _find_text_above(text: Segment, page: Neighborhood) -> Segment | None:
    above = page.find_line_above(text)
    if above and above.prices:
        # A price ends a dish if the text after it has a price of its own.
        has_price = page.has_price_in_row(text) or page.has_price_below(text)
        is_name = page.texts[text].role == "name"
        above = None if has_price and is_name else page.find_line_above(above)
    return None if above is None or above.prices else keep_if_aligned(text, above)


def _continues_block(text: Segment, above: Segment, name: Segment, page: Neighborhood) -> bool:
    """Return whether `text`, directly under `above`, belongs to the dish that `name` starts."""
    if page.texts[text].role != "name" or text.font_size < MAX_SMALL_PRINT_RATIO * name.font_size:
        return True
    if _is_larger(text, name) or (above is not name and _is_larger(text, above)):
        return False
    step = compute_line_step(page.find_line_above(text), text)
    outer_step = compute_line_step(page.find_line_above(name), name)
    if not page.has_price_below(text):
        outer_step = min(outer_step, compute_line_step(text, page.find_line_below(text)))
    is_apart = above is not name and step * MAX_STEP_RATIO > compute_line_step(name, above)
    return not is_apart and (step < MAX_STEP_RATIO * outer_step or _is_minor(text, name, page))


def _find_beside_names(page: Neighborhood, known: Owners, candidates: list[Segment]) -> Owners:
    """Return the owners of the `candidates` that follow a name, or its price, in its row."""
    owners: Owners = {}
    for text in sorted(candidates, key=attrgetter("left")):
        previous = page.index.find_previous_in_row(text)
        is_after_price = previous is not None and bool(previous.prices)
        if previous and is_after_price:
            previous = page.index.find_previous_in_row(previous)
        if previous is None or previous.prices or text in owners:
            continue
        name = owners.get(previous) or known.get(previous, previous)
        if name is text or page.texts[name].role != "name":
            continue
        if is_after_price:
            has_price = page.has_price_in_row(text) or page.has_price_below(text)
            is_description = not has_price and _is_minor(text, name, page)
        elif page.has_price_in_row(text):
            is_description = page.texts[text].role != "name" or not _is_larger(text, name)
        else:
            is_description = is_inline(previous, text) and _is_minor(text, name, page)
        if is_description:
            owners.update(dict.fromkeys(page.list_inline_texts(text), name))
    return owners
