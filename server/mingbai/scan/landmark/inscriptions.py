"""Regrouping of OCR lines into inscriptions, which are widely spaced and run in any direction."""

import re
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.scan.page import Page, TextLine
from mingbai.scan.rows import chain_lines, compute_gaps

# Grouping is quadratic, and a name is always among the largest lines.
MAX_LINE_COUNT = 30
# In font sizes. The characters of one plaque can be farther apart than two adjacent plaques.
MAX_CHARACTER_GAP = 2.5
MAX_LINE_GAP = 1.2
MIN_FONT_SIZE_RATIO = 0.6


@dataclass(frozen=True)
class Inscription:
    """Lines that form one row, from left to right, or one column, from top to bottom."""

    lines: tuple[TextLine, ...]

    @property
    def font_size(self) -> float:
        return max(line.font_size for line in self.lines)

    @property
    def confidence(self) -> float:
        return min(line.confidence for line in self.lines)

    def list_readings(self) -> list[str]:
        """Return the text in each order in which it may have been written, as printed first."""
        texts = [line.text for line in self.lines]
        if not has_han("".join(texts)):
            return [" ".join(texts)]
        # Columns are read from the right, and so are the characters of a traditional plaque.
        orders = ["".join(texts), "".join(reversed(texts))]
        return list(dict.fromkeys(orders + [order[::-1] for order in orders]))

    def compute_gap(self, other: TextLine) -> float:
        """Return the distance in pixels from the nearest line to `other`."""
        return min(max(compute_gaps(line, other)) for line in self.lines)


def find_inscriptions(page: Page) -> list[Inscription]:
    """Return every complete row and column. Part of one is omitted: 天坛 in 天坛家具 is no name."""
    lines = [line for line in page.lines if re.search(r"\w", line.text)]
    lines = sorted(lines, key=lambda line: -line.font_size)[:MAX_LINE_COUNT]
    return [
        Inscription(tuple(group))
        for is_vertical in (False, True)
        for group in chain_lines(lines, _is_next, is_vertical)
        if len(group) > 1 or group[0].is_vertical == is_vertical
    ]


def _is_next(previous: TextLine, line: TextLine, is_vertical: bool) -> bool:
    """Return whether `line` continues the row or column that ends with `previous`."""
    smaller_size, larger_size = sorted((previous.font_size, line.font_size))
    gap_x, gap_y = compute_gaps(previous, line)
    gap_along, gap_across = (gap_y, gap_x) if is_vertical else (gap_x, gap_y)
    has_single_character = min(len(previous.text), len(line.text)) == 1
    max_gap = MAX_CHARACTER_GAP if has_single_character else MAX_LINE_GAP
    return (
        has_han(previous.text) == has_han(line.text)
        and (has_single_character or previous.is_vertical == line.is_vertical)
        and smaller_size >= MIN_FONT_SIZE_RATIO * larger_size
        and gap_across < -smaller_size / 2
        and -smaller_size / 2 < gap_along <= max_gap * larger_size
    )
