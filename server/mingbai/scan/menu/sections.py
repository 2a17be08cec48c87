"""Step 7: puts the dishes under their headings, and in reading order."""

import re
import statistics
from collections import defaultdict
from typing import TypeVar

from mingbai.scan.menu.items import MIN_DISH_SCORE, Item
from mingbai.scan.menu.roles import TextInfo, get_bare_name
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
    merge_segments,
)
from mingbai.scan.menu.vocabulary import WORDS, build_alternation

MAX_ROW_DISTANCE = 8.0
# A pause of this many font sizes in a column leaves room for a heading beside it.
MIN_SECTION_DISTANCE = 2.2
MAX_HEADING_DISTANCE = 25.0
HORIZONTAL_DISTANCE_WEIGHT = 0.4
UNLISTED_HEADING_FONT_RATIOS = (1.15, 2.0)
MAX_HEADING_LENGTH = 6
MIN_SHARED_PRICE_COUNT = 2

_SET_MEAL_PATTERN = re.compile(build_alternation(WORDS["set_meal"]))

ValueT = TypeVar("ValueT")


def assign_sections(items: list[Item], texts: dict[Segment, TextInfo]) -> list[Item]:
    """Return the dishes among `items` in reading order, each with its heading and its price."""
    priced_headings = {item.name: item for item in _find_priced_headings(items, texts)}
    dishes = {item.name: item for item in items if item.name not in priced_headings}
    headings = [*priced_headings, *_find_headings(items, texts)]
    sections: dict[Segment | None, list[tuple[Segment, list[Item]]]] = defaultdict(list)
    for heading, names in _group_by_heading(list(dishes), headings):
        run = [dishes[name] for name in names]
        for item in run:
            item.heading = heading
            if heading in priced_headings and not item.prices:
                item.prices = priced_headings[heading].prices
        sections[heading].append((merge_segments(names), run))
    is_vertical = sum(name.is_vertical for name in dishes) > len(dishes) / 2
    blocks = [(merge_segments([box for box, _ in runs]), runs) for runs in sections.values()]
    return [
        item
        for runs in _sort_blocks(blocks, is_vertical)
        for run in _sort_blocks(runs, is_vertical)
        for item in run
    ]


def _find_priced_headings(items: list[Item], texts: dict[Segment, TextInfo]) -> list[Item]:
    """Return the items that are a heading whose price applies to the dishes under it."""
    by_name = {item.name: item for item in items}
    headings = []
    for column in group_into_columns(by_name, MAX_ROW_DISTANCE):
        for index, name in enumerate(column):
            item = by_name[name]
            following = column[index + 1 : index + 1 + MIN_SHARED_PRICE_COUNT]
            is_heading = texts[name].role == "heading" or any(p.is_uniform for p in item.prices)
            unpriced_count = sum(not by_name[other].prices for other in following)
            is_set_meal = _SET_MEAL_PATTERN.search(name.text)
            if is_heading and unpriced_count == MIN_SHARED_PRICE_COUNT and not is_set_meal:
                headings.append(item)
    return headings


def _find_headings(items: list[Item], texts: dict[Segment, TextInfo]) -> list[Segment]:
    """Return the known headings, and short texts in a larger font directly over a dish."""
    if not items:
        return []
    used = {part for item in items for part in (item.name, *item.descriptions)}
    index = SegmentIndex(item.name for item in items)
    font_size = statistics.median(item.name.font_size for item in items)
    min_ratio, max_ratio = UNLISTED_HEADING_FONT_RATIOS
    return [
        text
        for text, info in texts.items()
        if text not in used
        and (
            info.role == "heading"
            or (
                info.role == "name"
                and info.dish_score >= MIN_DISH_SCORE
                and 1 < len(get_bare_name(text.text)) <= MAX_HEADING_LENGTH
                and min_ratio < text.font_size / font_size < max_ratio
                and index.find_below(text, 3)
            )
        )
    ]


def _group_by_heading(
    names: list[Segment], headings: list[Segment]
) -> list[tuple[Segment | None, list[Segment]]]:
    """Return the runs of consecutive names in each column, with the heading of each run."""
    index = SegmentIndex(headings)
    runs: list[tuple[Segment | None, list[Segment]]] = []
    for column in group_into_columns(names, MAX_ROW_DISTANCE):
        runs.append((_find_heading(column[0], index, None), [column[0]]))
        for name in column[1:]:
            heading = _find_heading(name, index, runs[-1][1][-1])
            if heading:
                runs.append((heading, []))
            runs[-1][1].append(name)
    return runs


def _find_heading(name: Segment, index: SegmentIndex, previous: Segment | None) -> Segment | None:
    """Return the nearest heading over `name`, and under `previous` if that is given."""
    distance = MAX_HEADING_DISTANCE
    if previous:
        distance = (name.center_y - previous.center_y) / name.font_size - 0.8
    candidates = [
        heading
        for heading in index.find_in_band(name, distance, 0.5)
        if heading.center_y < name.top or heading.right < name.center_x
        if distance + 0.8 > MIN_SECTION_DISTANCE or compute_horizontal_gap(heading, name) < 0
    ]
    return min(
        candidates,
        key=lambda heading: (
            name.center_y
            - heading.center_y
            + HORIZONTAL_DISTANCE_WEIGHT * max(compute_horizontal_gap(heading, name), 0)
        ),
        default=None,
    )


def _sort_blocks(blocks: list[tuple[Segment, ValueT]], is_right_to_left: bool) -> list[ValueT]:
    """Return the values in reading order, by cutting at gaps between columns and then rows."""
    groups = _cut_at_gaps(blocks, is_horizontal=True)[:: -1 if is_right_to_left else 1]
    if len(groups) == 1:
        groups = _cut_at_gaps(blocks, is_horizontal=False)
    if len(groups) <= 1:
        return [value for _, value in sorted(blocks, key=lambda b: b[0].left + b[0].top)]
    return [value for group in groups for value in _sort_blocks(group, is_right_to_left)]


def _cut_at_gaps(
    blocks: list[tuple[Segment, ValueT]], is_horizontal: bool
) -> list[list[tuple[Segment, ValueT]]]:
    spans = [
        ((b[0].left, b[0].right) if is_horizontal else (b[0].top, b[0].bottom), b) for b in blocks
    ]
    groups: list[list[tuple[Segment, ValueT]]] = []
    group_end = float("-inf")
    for (start, end), block in sorted(spans, key=lambda span: span[0]):
        if start > group_end - block[0].font_size / 2:
            groups.append([])
        groups[-1].append(block)
        group_end = max(group_end, end)
    return groups
