"""Finds the name that each English or pinyin line translates."""

from mingbai.scan.menu.neighborhood import (
    Neighborhood,
    Owners,
    compute_line_step,
    is_aligned,
    is_inline,
)
from mingbai.scan.menu.segments import Segment

# A translation belongs to the name under it only if that name is this much nearer.
MAX_LEADING_STEP_RATIO = 0.8


def find_translations(neighborhood: Neighborhood) -> Owners:
    owners: Owners = {}
    for text in neighborhood.index.segments:
        if neighborhood.has_role(text, "translation"):
            neighbor = _find_translated_text(text, neighborhood)
            owner = owners.get(neighbor, neighbor) if neighbor else None
            if owner and neighborhood.has_role(owner, "name"):
                owners[text] = owner
    return owners


def _find_translated_text(text: Segment, neighborhood: Neighborhood) -> Segment | None:
    """Return the text before `text` in its row, or else the nearer one over or under it."""
    previous = neighborhood.index.find_previous_in_row(text)
    if previous and not previous.prices and is_inline(previous, text):
        return previous
    above, below = (
        line if line and not line.prices and is_aligned(text, line) else None
        for line in (neighborhood.find_line_above(text), neighborhood.find_line_below(text))
    )
    if below is None or not neighborhood.has_role(below, "name"):
        return above
    max_step = MAX_LEADING_STEP_RATIO * compute_line_step(above, text)
    return below if compute_line_step(text, below) < max_step else above
