"""Step 4: finds the lines that describe or translate a dish's name."""

from collections import Counter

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
MAX_SMALL_PRINT_LINE_COUNT = 3
# Small print under fewer than this share of the names is taken for noise in the font sizes.
MIN_DESCRIBED_SHARE = 0.3
# A translation belongs to the name under it only if that name is this much nearer.
MAX_LEADING_TRANSLATION_RATIO = 0.8


def find_descriptions(
    texts: dict[Segment, TextInfo], prices: list[Segment]
) -> dict[Segment, Segment]:
    """Return the name that each description or translation belongs to."""
    texts = {segment: info for segment, info in texts.items() if not segment.is_vertical}
    owners = _drop_lists(_find_owners(texts, accepts_small_print=True), texts, prices)
    described = {owner for text, owner in owners.items() if texts[text].role == "name"}
    name_count = sum(info.role == "name" and text not in owners for text, info in texts.items())
    if not described or len(described) >= max(2, MIN_DESCRIBED_SHARE * name_count):
        return owners
    return _find_owners(texts, accepts_small_print=False)


def _find_owners(
    texts: dict[Segment, TextInfo], accepts_small_print: bool
) -> dict[Segment, Segment]:
    index = SegmentIndex(texts)
    owners: dict[Segment, Segment] = {}
    for segment in index.segments:
        role = texts[segment].role
        if role == "translation":
            neighbor = _find_translated_text(segment, index)
        elif role in ("description", "notice") or (accepts_small_print and role == "name"):
            neighbor = _keep_if_aligned(segment, index.find_above(segment, MAX_LINE_DISTANCE))
        else:
            continue
        owner = owners.get(neighbor, neighbor) if neighbor else None
        if owner is None or texts[owner].role != "name":
            continue
        if role != "name" or segment.font_size < MAX_SMALL_PRINT_RATIO * owner.font_size:
            owners[segment] = owner
    return {text: owner for text, owner in owners.items() if owner not in owners}


def _drop_lists(
    owners: dict[Segment, Segment], texts: dict[Segment, TextInfo], prices: list[Segment]
) -> dict[Segment, Segment]:
    """Return `owners` without the headings: those over many names, or over several prices."""
    index = SegmentIndex([*texts, *prices])
    small_print = [text for text in owners if texts[text].role == "name"]
    line_counts = Counter(owners[text] for text in small_print)
    price_counts = Counter(
        owners[text]
        for text in small_print
        if (following := index.find_next_in_row(text)) and following.prices
    )
    return {
        text: owner
        for text, owner in owners.items()
        if line_counts[owner] <= MAX_SMALL_PRINT_LINE_COUNT and price_counts[owner] <= 1
    }


def _keep_if_aligned(segment: Segment, other: Segment | None) -> Segment | None:
    if other and compute_misalignment(segment, other) < MAX_MISALIGNMENT * other.font_size:
        return other
    return None


def _find_translated_text(segment: Segment, index: SegmentIndex) -> Segment | None:
    """Return the text before `segment` in its row, or else the nearer one over or under it."""
    previous = index.find_previous_in_row(segment)
    if previous and compute_horizontal_gap(previous, segment) < MAX_INLINE_GAP * previous.font_size:
        return previous
    above = _keep_if_aligned(segment, index.find_above(segment, MAX_LINE_DISTANCE))
    below = _keep_if_aligned(segment, index.find_below(segment, MAX_LINE_DISTANCE))
    if above is None or below is None:
        return above or below
    ratio = (below.center_y - segment.center_y) / (segment.center_y - above.center_y)
    return below if ratio < MAX_LEADING_TRANSLATION_RATIO else above
