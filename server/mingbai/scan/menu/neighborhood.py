"""Queries about the lines and prices around a horizontal text."""

import math

from mingbai.scan.menu.roles import Role, TextInfo
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    compute_misalignment,
)

MAX_LINE_DISTANCE = 3.2
MAX_MISALIGNMENT = 1.5
MAX_INLINE_GAP = 2.0
# The lines of one dish are this much nearer to each other than to the next dish.
MAX_STEP_RATIO = 0.8

# The name that each description, translation or second line belongs to.
Owners = dict[Segment, Segment]


def is_inline(previous: Segment, segment: Segment) -> bool:
    return compute_horizontal_gap(previous, segment) < MAX_INLINE_GAP * previous.font_size


def is_aligned(segment: Segment, other: Segment) -> bool:
    return compute_misalignment(segment, other) < MAX_MISALIGNMENT * other.font_size


def compute_line_step(upper: Segment | None, lower: Segment | None) -> float:
    """Return the pixels from one line's center to the next, or infinity if either is None."""
    return lower.center_y - upper.center_y if upper and lower else math.inf


class Neighborhood:
    def __init__(self, texts: dict[Segment, TextInfo], prices: list[Segment]) -> None:
        self.texts = {text: info for text, info in texts.items() if not text.is_vertical}
        self.index = SegmentIndex([*self.texts, *prices])

    def has_role(self, segment: Segment, role: Role) -> bool:
        return not segment.prices and self.texts[segment].role == role

    def find_line_above(self, segment: Segment) -> Segment | None:
        return self.index.find_above(segment, MAX_LINE_DISTANCE)

    def find_line_below(self, segment: Segment) -> Segment | None:
        return self.index.find_below(segment, MAX_LINE_DISTANCE)

    def list_inline_texts(self, text: Segment) -> list[Segment]:
        """Return `text` and the texts that follow it closely in its row."""
        texts = [text]
        while (following := self.index.find_next_in_row(texts[-1])) and not following.prices:
            if not is_inline(texts[-1], following):
                break
            texts.append(following)
        return texts

    def find_row_price(self, text: Segment) -> Segment | None:
        following = self.index.find_next_in_row(self.list_inline_texts(text)[-1])
        return following if following and following.prices else None

    def has_price(self, text: Segment) -> bool:
        return self.find_row_price(text) is not None or self.has_price_below(text)

    def has_price_below(self, text: Segment) -> bool:
        below = self.find_line_below(text)
        return below is not None and bool(below.prices)
