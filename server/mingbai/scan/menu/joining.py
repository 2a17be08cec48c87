"""Step 2: joins the pieces of one name or one price that were recognized separately."""

import re
from collections.abc import Callable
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

MAX_ADJACENT_GAP = 1.0
MAX_SUFFIX_GAP = 1.5
MAX_LETTER_SPACING = 2.5
MAX_JUSTIFIED_GAP = 6.0
NEIGHBOR_ROW_DISTANCE = 4.0

_PRICE_SUFFIX_PATTERN = re.compile(rf"元|起|元?/?(?:{UNIT_REGEX}|{SIZE_REGEX})起?")

_PRICE_LABELS = {*SIZES, *PRICE_TIERS}

JoinRule = Callable[[Segment, Segment, SegmentIndex], Segment | None]


def join_segments(segments: list[Segment]) -> list[Segment]:
    for rule in (_join_price_parts, _join_spaced_characters, _join_bracket):
        segments = _apply_rule(segments, rule)
    return segments


def _apply_rule(segments: list[Segment], rule: JoinRule) -> list[Segment]:
    """Return `segments` with each run of row neighbors that `rule` joins as one segment."""
    index = SegmentIndex(segment for segment in segments if not segment.is_vertical)
    result = [segment for segment in segments if segment.is_vertical]
    consumed: set[Segment] = set()
    for segment in sorted(index.segments, key=lambda segment: segment.left):
        if segment in consumed:
            continue
        current = last = segment
        while (following := index.find_next_in_row(last)) and following not in consumed:
            joined = rule(current, following, index)
            if joined is None:
                break
            consumed.add(following)
            current, last = joined, following
        result.append(current)
    return result


def _compute_gap(first: Segment, second: Segment) -> float:
    return compute_horizontal_gap(first, second) / max(first.font_size, second.font_size)


def _join_price_parts(first: Segment, second: Segment, index: SegmentIndex) -> Segment | None:
    """Join a price with the size before it or the unit after it: 大份 + 18元, 18 + 元/份."""
    if len(first.prices) + len(second.prices) != 1:
        return None
    if first.prices and _compute_gap(first, second) > MAX_SUFFIX_GAP:
        return None
    if first.prices and _PRICE_SUFFIX_PATTERN.fullmatch(second.text) and second.text not in SIZES:
        following = index.find_next_in_row(second)
        if following and not following.prices and second.text != "元":
            return None  # The unit may be the first character of a spaced name.
        separator = "" if second.text[0] in "元起" or "/" in second.text else "/"
    elif second.prices and first.text.strip("()") in _PRICE_LABELS:
        separator = ""
    else:
        return None
    matches = find_prices(first.text + separator + second.text)
    prices = tuple(match.price for match in matches)
    return replace(merge_segments([first, second]), prices=prices) if prices else None


def _join_bracket(first: Segment, second: Segment, _index: SegmentIndex) -> Segment | None:
    """Join a name with the remark in brackets after it."""
    is_remark = second.text.startswith("(") and not first.prices and not second.prices
    if is_remark and _compute_gap(first, second) < MAX_LETTER_SPACING:
        return merge_segments([first, second])
    return None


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
        len(other.text) > 2 and abs(other.left - segment.left) < segment.font_size / 2
        for other in index.find_in_band(segment, NEIGHBOR_ROW_DISTANCE, NEIGHBOR_ROW_DISTANCE)
    )


def _join_spaced_characters(first: Segment, second: Segment, index: SegmentIndex) -> Segment | None:
    """Join the pieces of a name that is letter-spaced or justified to its column's width."""
    if not (has_han(first.text) and has_han(second.text)):
        return None
    if first.prices or second.prices or not is_similar_size(first.font_size, second.font_size):
        return None
    is_compact = len(first.text) > 1 and first.right - first.left < 1.1 * first.font_size * len(
        first.text
    )
    if is_compact and second.text in UNITS and _compute_gap(first, second) > MAX_ADJACENT_GAP:
        return None  # A table's unit column.
    shorter_length = min(len(first.text), len(second.text))
    gap = _compute_gap(first, second)
    if (
        shorter_length > 2
        or gap > MAX_JUSTIFIED_GAP
        or (first.text in SIZES and second.text in SIZES)
    ):
        return None
    max_gap = MAX_LETTER_SPACING if shorter_length == 1 else MAX_ADJACENT_GAP / 2
    is_close = gap < max_gap and not _starts_column(second, index)
    if is_close or _is_gap_spanned(first, second, index):
        return merge_segments([first, second])
    return None
