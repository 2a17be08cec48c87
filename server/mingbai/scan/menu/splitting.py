"""Splits each recognized line into text segments and price segments."""

import re
import statistics
from itertools import pairwise

from mingbai.chinese import HAN_PATTERN, has_han
from mingbai.scan.menu.characters import Characters, read_characters
from mingbai.scan.menu.prices import Price, find_prices, is_in_brackets
from mingbai.scan.menu.segments import Segment
from mingbai.scan.menu.vocabulary import SIZES, WORDS, build_alternation
from mingbai.scan.page import TextLine

# A text box is about this much taller than its characters are wide.
BOX_HEIGHT_PER_PITCH = 1.35
SINGLE_STEP_MARGIN = 1.1
# Characters this many times farther apart than the others of a line belong to different names.
MIN_NAME_GAP_IN_PITCHES = 1.9
# In font sizes. Character centers are too coarse for a smaller gap to be real.
MIN_NAME_GAP = 1.35

_ITEM_NUMBER_PATTERN = re.compile(
    r"\W*(?:[a-z]?\d{1,3}[.、)]|(?:[a-z]|no\.?|top) ?\d{1,3}|0\d+)\s*(?=[\u3400-\u9fff])"
)
_HAN_PAIR_PATTERN = re.compile(rf"{HAN_PATTERN.pattern}(?={HAN_PATTERN.pattern})")
_PRICE_LIST_SEPARATOR_PATTERN = re.compile(r"\s*[-/~|]\s*")
# From the first letter, digit or bracket to the last: drops bullets and dot leaders.
_CONTENT_PATTERN = re.compile(r"(?:[^\W_]|\()(?:.*(?:[^\W_]|[)%°]))?")
_SEPARATOR_PATTERN = re.compile(r"[.·]{3,}|[|;•●◆★]")
# A colon ends a heading, but not the label of a description or of a set meal such as A餐.
_HEADING_COLON_PATTERN = re.compile(
    rf"(?!.*(?:{build_alternation(WORDS['description_prefix'])}|餐|[a-z\d]):)[^:]*:"
)
_LATIN_PHRASE_PATTERN = re.compile(r"(?<![a-z(\d])[a-z][a-z'&,. -]{2,}[a-z](?![a-z)\u3400-\u9fff])")


def split_line(line: TextLine) -> list[Segment]:
    """Return the segments of `line` in reading order."""
    characters = read_characters(line)
    item_number = _ITEM_NUMBER_PATTERN.match(characters.text)
    start = item_number.end() if item_number else 0
    segments = []
    for price_start, price_end, prices in _find_price_lists(characters.text, start):
        segments += _split_text(characters, start, price_start)
        segments.append(_build_segment(characters, price_start, price_end, prices))
        start = price_end
    return segments + _split_text(characters, start, len(characters.text))


def _find_price_lists(text: str, offset: int) -> list[tuple[int, int, tuple[Price, ...]]]:
    """Return (start, end, prices) from index `offset` on, with 18/22 as one list."""
    lists: list[tuple[int, int, tuple[Price, ...]]] = []
    for match in find_prices(text[offset:]):
        start, end = match.start + offset, match.end + offset
        if lists and _PRICE_LIST_SEPARATOR_PATTERN.fullmatch(text, lists[-1][1], start):
            lists[-1] = (lists[-1][0], end, (*lists[-1][2], match.price))
        else:
            lists.append((start, end, (match.price,)))
    return lists


def _find_name_gaps(characters: Characters, start: int, end: int) -> list[int]:
    """Return the indexes from `start` to `end` at which a wide gap or a space starts a name."""
    indexes = [match.start() for match in HAN_PATTERN.finditer(characters.text, start, end)]
    steps = [characters.centers[b] - characters.centers[a] for a, b in pairwise(indexes)]
    if not steps:
        return []
    min_gap = max(
        MIN_NAME_GAP_IN_PITCHES * statistics.median_low(steps),
        MIN_NAME_GAP * characters.line.font_size,
    )
    words = characters.text[start:end].split()
    is_word_list = all(len(word) >= (2 if len(words) > 2 else 3) or word in SIZES for word in words)
    return [
        right
        for (left, right), step in zip(pairwise(indexes), steps, strict=True)
        if not (between := characters.text[left + 1 : right]).strip()
        and (step > min_gap or (between and is_word_list))
        and not is_in_brackets(characters.text, right)
    ]


def _split_text(characters: Characters, start: int, end: int) -> list[Segment]:
    if start >= end:
        return []
    text = characters.text
    cuts = {start, end, *_find_name_gaps(characters, start, end)}
    cuts.update(match.end() for match in _SEPARATOR_PATTERN.finditer(text, start, end))
    cuts.update(i for m in _LATIN_PHRASE_PATTERN.finditer(text, start, end) for i in m.span())
    if heading := _HEADING_COLON_PATTERN.match(text, start, end):
        cuts.add(heading.end())
    contents = (_CONTENT_PATTERN.search(text, a, b) for a, b in pairwise(sorted(cuts)))
    return [
        _build_segment(characters, content.start(), content.end(), ())
        for content in contents
        if content and _is_meaningful(content[0])
    ]


def _is_meaningful(text: str) -> bool:
    """Return whether `text` is a word, a size, or a 0 that may end a spaced number."""
    return (
        has_han(text)
        or text in SIZES
        or text == "0"
        or _LATIN_PHRASE_PATTERN.search(text) is not None
    )


def _estimate_font_size(characters: Characters, start: int, end: int) -> float:
    """Return the box height, limited by the character pitch, which tilt does not inflate."""
    font_size = characters.line.font_size
    steps = [
        characters.centers[match.start() + 1] - characters.centers[match.start()]
        for match in _HAN_PAIR_PATTERN.finditer(characters.text, start, end)
    ]
    if steps:
        # Character centers are coarse, so one step alone only caps a box that is far too tall.
        margin = SINGLE_STEP_MARGIN if len(steps) == 1 else 1
        font_size = min(font_size, margin * BOX_HEIGHT_PER_PITCH * sum(steps) / len(steps))
    return max(font_size, 1.0)


def _build_segment(
    characters: Characters, start: int, end: int, prices: tuple[Price, ...]
) -> Segment:
    line = characters.line
    font_size = _estimate_font_size(characters, start, end)
    first, last = characters.centers[start], characters.centers[end - 1]
    low, high = first - 0.4 * font_size, last + 0.4 * font_size
    if line.is_vertical:
        box = (line.left, low, line.right, high)
    else:
        shift = line.slope * ((first + last) / 2 - line.center_x)
        box = (low, line.top + shift, high, line.bottom + shift)
    printed, text = characters.printed[start:end], characters.text[start:end]
    return Segment(
        printed, text, *box, font_size, line.is_vertical, line.slope, prices, line.confidence
    )
