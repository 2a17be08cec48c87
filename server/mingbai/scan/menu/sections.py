"""Step 8: puts the dishes under their headings, and in reading order."""

import statistics
from collections import defaultdict
from dataclasses import replace

from mingbai.scan.menu.items import Item
from mingbai.scan.menu.reading_order import sort_sections
from mingbai.scan.menu.roles import TextInfo, get_bare_name
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
    merge_segments,
)
from mingbai.scan.menu.shared_prices import find_price_headings, is_price_shared

MAX_ROW_DISTANCE = 8.0
# A pause of this many font sizes in a column leaves room for a heading beside it.
MIN_SECTION_DISTANCE = 2.2
MAX_HEADING_DISTANCE = 25.0
HORIZONTAL_DISTANCE_WEIGHT = 0.4
UNLISTED_HEADING_FONT_RATIOS = (1.15, 2.0)
HEADING_MARGIN = 0.4
MAX_HEADING_LENGTH = 6


def assign_sections(
    items: list[Item], unpaired: set[Segment], texts: dict[Segment, TextInfo]
) -> list[Item]:
    """Return the dishes among `items` in reading order, each with its heading and its price."""
    headings = _find_headings(items, texts)
    price_headings = {item.name: item for item in find_price_headings(items, unpaired, texts)}
    if price_headings:
        sections = _build_sections(items, [*headings, *price_headings])
        price_headings = {
            heading: item
            for heading, item in price_headings.items()
            if is_price_shared([dish for run in sections[heading] for dish in run])
        }
    sections = _build_sections(items, [*headings, *price_headings])
    for heading, runs in sections.items():
        for item in (item for run in runs for item in run):
            item.heading = heading
            if heading in price_headings and not item.prices:
                item.prices = price_headings[heading].prices
    return sort_sections(list(sections.values()))


def _build_sections(
    items: list[Item], headings: list[Segment]
) -> dict[Segment | None, list[list[Item]]]:
    """Return the runs of dishes under each heading. A heading among `items` is not a dish."""
    dishes = {item.name: item for item in items}
    for heading in headings:
        dishes.pop(heading, None)
    sections: dict[Segment | None, list[list[Item]]] = defaultdict(list)
    for run_heading, names in _group_by_heading(list(dishes), headings):
        sections[run_heading].append([dishes[name] for name in names])
    return sections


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
            info.is_heading
            or (
                info.role == "name"
                and info.is_food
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
    name_index, heading_index = SegmentIndex(names), SegmentIndex(headings)
    originals = {_move_over_block(h, name_index, heading_index): h for h in headings}
    index = SegmentIndex(originals)
    runs: list[tuple[Segment | None, list[Segment]]] = []
    for column in group_into_columns(names, MAX_ROW_DISTANCE):
        for previous, name in zip([None, *column], column, strict=False):
            heading = _find_heading(name, index, previous)
            if heading or previous is None:
                runs.append((originals[heading] if heading else None, []))
            runs[-1][1].append(name)
    return runs


def _move_over_block(heading: Segment, names: SegmentIndex, headings: SegmentIndex) -> Segment:
    """Return `heading`, or a copy that spans the top of the block that it stands beside."""
    reach = (heading.bottom - heading.top) / heading.font_size / 2 + 0.5
    row = names.find_in_band(heading, reach, reach)
    if not row or names.find_below(heading, reach + MIN_SECTION_DISTANCE):
        return heading
    first = min(row, key=lambda n: compute_horizontal_gap(n, heading) + abs(n.top - heading.top))
    top = _find_block_top(first, names)
    if any(
        other.bottom > top.top for other in headings.find_in_band(heading, MAX_HEADING_DISTANCE, -1)
    ):
        top = first  # No gap separates the blocks, so each starts at its heading.
    box = merge_segments([heading, *row])
    return replace(box, top=top.top - top.font_size / 2, bottom=top.top + top.font_size / 4)


def _find_block_top(name: Segment, names: SegmentIndex) -> Segment:
    while above := names.find_above(name, MIN_SECTION_DISTANCE):
        name = above
    return name


def _find_heading(name: Segment, index: SegmentIndex, previous: Segment | None) -> Segment | None:
    """Return the nearest heading over `name`, and under `previous` if that is given."""
    top = previous.center_y if previous else name.center_y - MAX_HEADING_DISTANCE * name.font_size
    distance = (name.center_y - top) / name.font_size
    distances = {
        heading: name.center_y
        - heading.center_y
        + HORIZONTAL_DISTANCE_WEIGHT * max(compute_horizontal_gap(heading, name), 0)
        for heading in index.find_in_band(name, distance - HEADING_MARGIN, -HEADING_MARGIN)
        if distance > MIN_SECTION_DISTANCE or compute_horizontal_gap(heading, name) < 0
    }
    return min(distances, key=distances.__getitem__, default=None)
