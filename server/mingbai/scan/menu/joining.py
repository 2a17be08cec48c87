"""Joins the pieces of one name or one price that were recognized separately."""

import re
from dataclasses import replace

from mingbai.chinese import has_han
from mingbai.scan.menu.prices import find_prices
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    is_similar_size,
    merge_segments,
)
from mingbai.scan.menu.vocabulary import PRICE_TIERS, SIZE_REGEX, SIZES, UNIT_REGEX, UNITS

MAX_WORD_GAP = 0.5
MAX_DIGIT_GAP = 1.3
MAX_DECIMALS_FONT_RATIO = 0.72
MIN_CELL_GAP = 1.0
MAX_SUFFIX_GAP = 1.5
MAX_LETTER_SPACING = 2.5
MAX_JUSTIFIED_GAP = 6.0
MAX_LABEL_GAP = 20.0
MAX_FRAGMENT_LENGTH = 2
MAX_COMPACT_PITCH = 1.1
NEIGHBOR_ROW_DISTANCE = 4.0

_PRICE_SUFFIX_PATTERN = re.compile(rf"元|起|元?\s*/?\s*(?:{UNIT_REGEX}|{SIZE_REGEX})起?")
_SPLIT_DIGITS_PATTERN = re.compile(r"¥?\d \d(?:元.*)?")
_SPLIT_DECIMALS_PATTERN = re.compile(r"[¥$]?\d+ (?:[05689]0?|88|9[89])(?:[元/起].*)?")
_PRICE_LABELS = {*SIZES, *PRICE_TIERS}


def join_segments(segments: list[Segment]) -> list[Segment]:
    """Return `segments` with each run of neighbors that belong together as one segment."""
    words = [segment for segment in segments if len(segment.text) > 1 and not segment.prices]
    is_vertical_page = sum(word.is_vertical for word in words) > len(words) / 2
    if is_vertical_page:
        segments = _join_columns(segments)
    vertical = [segment for segment in segments if segment.is_vertical]
    return vertical + _join_rows([segment for segment in segments if not segment.is_vertical])


def _join_columns(segments: list[Segment]) -> list[Segment]:
    """Return `segments` with the stacked characters and digits of each column joined."""
    pieces = [s.transpose() for s in segments if s.is_vertical or len(s.text) == 1]
    columns = [replace(s.transpose(), is_vertical=len(s.text) > 1) for s in _join_rows(pieces)]
    return columns + [s for s in segments if not s.is_vertical and len(s.text) > 1]


def _join_rows(segments: list[Segment]) -> list[Segment]:
    index = SegmentIndex(segments)
    result = []
    consumed: set[Segment] = set()
    for segment in sorted(index.segments, key=lambda segment: segment.left):
        if segment in consumed:
            continue
        current = last = segment
        while (following := index.find_next_in_row(last)) and following not in consumed:
            joined = _join_neighbors(current, following, index)
            if joined is None:
                break
            consumed.add(following)
            current, last = joined, following
        result.append(current)
    return result


def _join_neighbors(first: Segment, second: Segment, index: SegmentIndex) -> Segment | None:
    gap = compute_horizontal_gap(first, second) / max(first.font_size, second.font_size)
    if first.prices or second.prices:
        text = _combine_price_text(first, second, gap, index)
        if not text or not (prices := tuple(match.price for match in find_prices(text))):
            return None
        font_size = max(first.font_size, second.font_size)
        merged = merge_segments([first, second])
        return replace(merged, printed=text, text=text, prices=prices, font_size=font_size)
    is_remark = second.text.startswith("(") and gap < MAX_LETTER_SPACING
    if is_remark or _is_spaced_name(first, second, gap, index):
        return merge_segments([first, second])
    return None


def _combine_price_text(
    first: Segment, second: Segment, gap: float, index: SegmentIndex
) -> str | None:
    """Return the price that two neighbors spell (大份 + 18元, 18 + 元/份, 4 + 8), or None."""
    if second.prices or second.text == "0":
        is_label = first.text.strip("()") in _PRICE_LABELS and gap < MAX_LABEL_GAP
        return first.text + second.text if is_label else _combine_digits(first, second, gap)
    if gap > MAX_SUFFIX_GAP or second.text in SIZES:
        return None
    if not _PRICE_SUFFIX_PATTERN.fullmatch(second.text):
        return None
    if second.text[0] in "元起":
        return first.text + second.text
    # A unit directly before a text is the first character of a spaced name, as in 包 子.
    following = index.find_next_in_row(second)
    if following and not following.prices and len(following.text) <= MAX_FRAGMENT_LENGTH:
        return None
    return f"{first.text}/{second.text}"


def _combine_digits(first: Segment, second: Segment, gap: float) -> str | None:
    """Return the amount of two spaced digits, or of a number and its decimals in small print."""
    text = f"{first.text} {second.text}"
    if second.font_size < MAX_DECIMALS_FONT_RATIO * first.font_size:
        is_decimal = gap < MAX_WORD_GAP and _SPLIT_DECIMALS_PATTERN.fullmatch(text)
        return f"{first.text}.{second.text}" if is_decimal else None
    is_spaced = gap < MAX_DIGIT_GAP and _SPLIT_DIGITS_PATTERN.fullmatch(text)
    return first.text + second.text if is_spaced else None


def _is_spaced_name(first: Segment, second: Segment, gap: float, index: SegmentIndex) -> bool:
    """Return whether both are pieces of a name that is letter-spaced or justified."""
    shorter_length = min(len(first.text), len(second.text))
    if shorter_length > MAX_FRAGMENT_LENGTH or gap > MAX_JUSTIFIED_GAP:
        return False
    if not (has_han(first.text) and has_han(second.text)):
        return False
    if not is_similar_size(first.font_size, second.font_size):
        return False
    if _is_table_cell(first, second, gap):
        return False
    if shorter_length > 1:
        # Two words are two dishes, unless they fill the width of one name before its price.
        following = index.find_next_in_row(second)
        return bool(following and following.prices) and _is_gap_spanned(first, second, index)
    is_close = gap < MAX_LETTER_SPACING and not _starts_column(second, index)
    return is_close or _is_gap_spanned(first, second, index)


def _is_table_cell(first: Segment, second: Segment, gap: float) -> bool:
    """Return whether `second` is a size beside a size, or a unit apart from a complete name."""
    pitch = (first.right - first.left) / len(first.text) / first.font_size
    is_compact = len(first.text) > 1 and pitch < MAX_COMPACT_PITCH
    if second.text in SIZES:
        return first.text in SIZES or (is_compact and gap > MAX_WORD_GAP)
    return second.text in UNITS and is_compact and gap > MIN_CELL_GAP


def _is_gap_spanned(first: Segment, second: Segment, index: SegmentIndex) -> bool:
    """Return whether a name in a nearby row covers the gap, so that it is not a column gutter."""
    margin = first.font_size
    return any(
        not other.prices and other.left < first.right and other.right > second.left + margin / 2
        for other in index.find_in_band(first, NEIGHBOR_ROW_DISTANCE, NEIGHBOR_ROW_DISTANCE)
        if abs(other.left - first.left) < margin
    )


def _starts_column(segment: Segment, index: SegmentIndex) -> bool:
    return any(
        len(other.text) > MAX_FRAGMENT_LENGTH
        and abs(other.left - segment.left) < segment.font_size / 2
        for other in index.find_in_band(segment, NEIGHBOR_ROW_DISTANCE, NEIGHBOR_ROW_DISTANCE)
    )
