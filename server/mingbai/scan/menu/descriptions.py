"""Finds the lines that describe or translate a dish's name."""

from collections import Counter
from dataclasses import dataclass
from typing import Literal

from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    compute_misalignment,
)

MAX_LINE_DISTANCE = 3.2
MAX_MISALIGNMENT = 1.5
MAX_INLINE_GAP = 2.0
MAX_SMALL_PRINT_RATIO = 0.84
MAX_DESCRIPTION_LINE_COUNT = 3
# Small print under fewer than this share of the names is taken for noise in the font sizes.
MIN_DESCRIBED_SHARE = 0.3
MIN_FULLY_DESCRIBED_SHARE = 0.4
MAX_DESCRIPTION_FONT_RATIO = 1.1
# A translation belongs to the name under it only if that name is this much nearer.
MAX_LEADING_TRANSLATION_RATIO = 0.8

# Which texts with the role of a name can be descriptions. A minor one is small or not a food.
_Scope = Literal["no_names", "minor_names", "all_names"]


@dataclass(frozen=True)
class _Neighborhood:
    texts: dict[Segment, TextInfo]
    text_index: SegmentIndex
    # Texts and prices.
    full_index: SegmentIndex

    def has_price_in_row(self, text: Segment) -> bool:
        following = self.full_index.find_next_in_row(text)
        return following is not None and bool(following.prices)

    def has_price_below(self, text: Segment) -> bool:
        below = self.full_index.find_below(text, MAX_LINE_DISTANCE)
        return below is not None and bool(below.prices)


def find_descriptions(
    texts: dict[Segment, TextInfo], prices: list[Segment]
) -> dict[Segment, Segment]:
    """Return the name that each description or translation belongs to.

    A text that could be a name counts only where many names of the page have a description.
    """
    texts = {segment: info for segment, info in texts.items() if not segment.is_vertical}
    page = _Neighborhood(texts, SegmentIndex(texts), SegmentIndex([*texts, *prices]))
    owners = _drop_lists(_find_owners(page, "minor_names"), page)
    described = {owner for text, owner in owners.items() if texts[text].role != "translation"}
    name_count = sum(info.role == "name" and text not in owners for text, info in texts.items())
    if len(described) < max(2, MIN_DESCRIBED_SHARE * name_count):
        return _find_owners(page, "no_names")
    if len(described) < MIN_FULLY_DESCRIBED_SHARE * name_count:
        return owners
    return _drop_lists(_find_owners(page, "all_names"), page)


def _find_owners(page: _Neighborhood, scope: _Scope) -> dict[Segment, Segment]:
    neighbors: dict[Segment, Segment | None] = {}
    for segment, info in page.texts.items():
        if info.role == "translation":
            neighbors[segment] = _find_translated_text(segment, page.text_index)
        elif info.role in ("description", "notice") or (
            scope != "no_names" and info.role == "name"
        ):
            neighbors[segment] = _find_described_text(segment, page)
    owners: dict[Segment, Segment] = {}
    for segment in _sort_after_neighbors(neighbors):
        neighbor = neighbors[segment]
        owner = owners.get(neighbor, neighbor) if neighbor else None
        if owner and page.texts.get(owner) and _can_describe(segment, owner, page, scope):
            owners[segment] = owner
    return {text: owner for text, owner in owners.items() if owner not in owners}


def _sort_after_neighbors(neighbors: dict[Segment, Segment | None]) -> list[Segment]:
    """Return the keys of `neighbors`, each after the neighbor that it continues."""
    ordered: dict[Segment, None] = {}
    for start in neighbors:
        chain: list[Segment] = []
        segment: Segment | None = start
        while segment and segment in neighbors and segment not in ordered and segment not in chain:
            chain.append(segment)
            segment = neighbors[segment]
        ordered.update(dict.fromkeys(reversed(chain)))
    return list(ordered)


def _can_describe(text: Segment, owner: Segment, page: _Neighborhood, scope: _Scope) -> bool:
    info, owner_info = page.texts[text], page.texts[owner]
    if owner_info.role != "name" or info.role != "name":
        return owner_info.role == "name"
    is_small = text.font_size < MAX_SMALL_PRINT_RATIO * owner.font_size
    is_prose = owner_info.is_food and not info.is_food
    is_before_price = page.has_price_in_row(text) or page.has_price_below(text)
    is_no_larger = text.font_size < MAX_DESCRIPTION_FONT_RATIO * owner.font_size
    is_in_pattern = scope == "all_names" and is_before_price and is_no_larger
    return (is_small or is_prose or (is_in_pattern and not page.has_price_in_row(owner))) and not (
        page.has_price_in_row(text) and page.has_price_in_row(owner)
    )


def _drop_lists(owners: dict[Segment, Segment], page: _Neighborhood) -> dict[Segment, Segment]:
    """Return `owners` without the headings: those over many names, or over several prices."""
    names = [text for text in owners if page.texts[text].role == "name"]
    rows = {(owners[text], round(text.center_y / text.font_size)) for text in names}
    line_counts = Counter(owner for owner, _ in rows)
    price_counts = Counter(owners[text] for text in names if page.has_price_in_row(text))
    return {
        text: owner
        for text, owner in owners.items()
        if line_counts[owner] <= MAX_DESCRIPTION_LINE_COUNT and price_counts[owner] <= 1
    }


def _keep_if_aligned(segment: Segment, other: Segment | None) -> Segment | None:
    if other and compute_misalignment(segment, other) < MAX_MISALIGNMENT * other.font_size:
        return other
    return None


def _is_inline(previous: Segment, segment: Segment) -> bool:
    return compute_horizontal_gap(previous, segment) < MAX_INLINE_GAP * previous.font_size


def _find_described_text(segment: Segment, page: _Neighborhood) -> Segment | None:
    """Return the text that `segment` continues: the one before it in its row, or over it."""
    # A price ends a dish, unless the text after it is certain to be a description.
    index = page.full_index if page.texts[segment].role == "name" else page.text_index
    above = _keep_if_aligned(segment, index.find_above(segment, MAX_LINE_DISTANCE))
    previous = page.full_index.find_previous_in_row(segment)
    if previous is None or previous.prices:
        return above
    is_before_price = page.has_price_in_row(segment) or page.has_price_in_row(above or segment)
    has_own_name = (
        above is not None and above.font_size > previous.font_size * MAX_DESCRIPTION_FONT_RATIO
    )
    if _is_inline(previous, segment) or (is_before_price and not has_own_name):
        return previous
    return above


def _find_translated_text(segment: Segment, index: SegmentIndex) -> Segment | None:
    """Return the text before `segment` in its row, or else the nearer one over or under it."""
    previous = index.find_previous_in_row(segment)
    if previous and _is_inline(previous, segment):
        return previous
    above = _keep_if_aligned(segment, index.find_above(segment, MAX_LINE_DISTANCE))
    below = _keep_if_aligned(segment, index.find_below(segment, MAX_LINE_DISTANCE))
    if above is None or below is None:
        return above or below
    ratio = (below.center_y - segment.center_y) / (segment.center_y - above.center_y)
    return below if ratio < MAX_LEADING_TRANSLATION_RATIO else above
