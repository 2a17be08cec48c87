"""Joining of wrapped lines and widely spaced characters into paragraphs."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from statistics import median

from mingbai.chinese import has_han
from mingbai.scan.page import TextLine
from mingbai.scan.rows import chain_lines

# Distances are in multiples of the font size.
MAX_LINE_GAP = 1.0
MAX_CHARACTER_GAP = 2.5
MAX_INDENT = 2.6
MAX_FONT_SIZE_RATIO = 1.3
# A shorter line is a heading or a list item, unless its last word needs a continuation.
MIN_WRAPPED_LINE_LENGTH = 9

_SENTENCE_END_PATTERN = re.compile(r"[。!?;]$")
_OPEN_END_PATTERN = re.compile(
    r"(?:[,、请勿不的和及或至]|禁止|严禁|不得|不要|不准|谢绝|暂停|停止)$"
    # A prohibition whose verb or object is still to come: 请勿在下方, 严禁携带.
    r"|(?:勿|禁止|严禁|不得|不要)(?:[在向].{0,6}[此上下内外里中方处前旁]|[将把].{1,4}|携带|随意|擅自)$"
)
_ITEM_START_PATTERN = re.compile(
    r"\d{1,2}[.、)](?!\d)|[一二三四五六七八九十]+、|[(【•·*]|[\u3400-\u9fff]{2,6}:"
)


@dataclass(frozen=True)
class Paragraph:
    """Lines that are read as one text, in reading order."""

    lines: tuple[TextLine, ...]

    @property
    def text(self) -> str:
        return "".join(line.text for line in self.lines)

    @property
    def normalized_text(self) -> str:
        return "".join(line.normalized_text for line in self.lines)

    @property
    def font_size(self) -> float:
        return median(line.font_size for line in self.lines)


def join_paragraphs(lines: Iterable[TextLine]) -> list[Paragraph]:
    """Return the paragraphs of `lines`, from top to bottom. Each line is in exactly one."""
    lines = list(lines)
    characters = [line for line in lines if len(line.text) == 1 and has_han(line.text)]
    words = _join_characters(characters)
    joined_ids = {id(line) for word in words for line in word}
    blocks: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: _get_cross_extent(line)[0]):
        if id(line) in joined_ids:
            continue
        candidates = reversed(blocks) if has_han(line.text) else ()
        block = next((block for block in candidates if _is_wrapped(block[-1], line)), None)
        if block is None:
            blocks.append([line])
        else:
            block.append(line)
    order = {id(line): index for index, line in enumerate(lines)}
    groups = sorted(words + blocks, key=lambda group: min(order[id(line)] for line in group))
    return [Paragraph(tuple(group)) for group in groups]


def _join_characters(characters: list[TextLine]) -> list[list[TextLine]]:
    """Return the rows of two or more `characters`, then the columns among the remainder."""
    rows = chain_lines(characters, _is_next_character, is_vertical=False)
    remainder = [row[0] for row in rows if len(row) == 1]
    columns = chain_lines(remainder, _is_next_character, is_vertical=True)
    return [word for word in rows + columns if len(word) > 1]


def _is_next_character(previous: TextLine, line: TextLine, is_vertical: bool) -> bool:
    if is_vertical:
        gap, offset = line.top - previous.bottom, line.center_x - previous.center_x
    else:
        gap, offset = line.left - previous.right, line.center_y - previous.center_y
    size = previous.font_size
    is_aligned = abs(offset) < size / 2
    return is_aligned and gap < MAX_CHARACTER_GAP * size and _has_same_size(previous, line)


def _is_wrapped(previous: TextLine, line: TextLine) -> bool:
    """Return whether `line` continues the text of `previous`."""
    size = previous.font_size
    gap = _get_cross_extent(line)[0] - _get_cross_extent(previous)[1]
    if not -size / 2 < gap < MAX_LINE_GAP * size or previous.is_vertical != line.is_vertical:
        return False
    previous_text, text = previous.normalized_text.strip(), line.normalized_text.strip()
    if not (has_han(previous_text) and _has_same_size(previous, line)):
        return False
    if _SENTENCE_END_PATTERN.search(previous_text) or _ITEM_START_PATTERN.match(text):
        return False
    (previous_start, previous_end), (start, end) = map(_get_reading_extent, (previous, line))
    is_start_aligned = -MAX_INDENT * size < start - previous_start < 2 * size
    is_centered = abs(start + end - previous_start - previous_end) < 2 * size
    is_full = len(previous_text) >= MIN_WRAPPED_LINE_LENGTH and previous_end > end - 1.5 * size
    is_open = _OPEN_END_PATTERN.search(previous_text) is not None
    return (is_start_aligned or is_centered) and (is_full or is_open)


def _has_same_size(first: TextLine, second: TextLine) -> bool:
    smaller, larger = sorted((first.font_size, second.font_size))
    return larger <= smaller * MAX_FONT_SIZE_RATIO


def _get_reading_extent(line: TextLine) -> tuple[float, float]:
    return (line.top, line.bottom) if line.is_vertical else (line.left, line.right)


def _get_cross_extent(line: TextLine) -> tuple[float, float]:
    """Return the extent in the direction of line order. Columns run from right to left."""
    return (-line.right, -line.left) if line.is_vertical else (line.top, line.bottom)
