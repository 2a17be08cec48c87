"""Step 4: finds the lines that describe the dish above them."""

from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import Segment, SegmentIndex, compute_misalignment

MAX_LINE_DISTANCE = 3.2
MAX_MISALIGNMENT = 1.5
MAX_SMALL_PRINT_RATIO = 0.84
# Small print under fewer than this share of the names is taken for noise in the font sizes.
MIN_DESCRIBED_SHARE = 0.3


def find_descriptions(texts: dict[Segment, TextInfo]) -> dict[Segment, Segment]:
    """Return the name that each description line belongs to."""
    horizontal = {segment: info for segment, info in texts.items() if not segment.is_vertical}
    owners = _find_owners(horizontal, accepts_small_print=True)
    described_count = len(set(owners.values()))
    name_count = sum(info.role == "name" and text not in owners for text, info in texts.items())
    if described_count >= max(2, MIN_DESCRIBED_SHARE * name_count):
        return owners
    return _find_owners(horizontal, accepts_small_print=False)


def _find_owners(
    texts: dict[Segment, TextInfo], accepts_small_print: bool
) -> dict[Segment, Segment]:
    index = SegmentIndex(texts)
    owners: dict[Segment, Segment] = {}
    for segment in index.segments:
        role = texts[segment].role
        is_detail = role in ("description", "notice")
        if not is_detail and not (accepts_small_print and role in ("name", "heading")):
            continue
        above = index.find_above(segment, MAX_LINE_DISTANCE)
        if above is None:
            continue
        owner = owners.get(above, above)
        is_small = segment.font_size < MAX_SMALL_PRINT_RATIO * owner.font_size
        is_aligned = compute_misalignment(segment, above) < MAX_MISALIGNMENT * above.font_size
        if texts[owner].role == "name" and is_aligned and (is_detail or is_small):
            owners[segment] = owner
    return owners
