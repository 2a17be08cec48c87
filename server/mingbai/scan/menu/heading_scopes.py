"""Decides which names each heading covers: its own column, several, or a block beside it."""

from dataclasses import replace
from itertools import pairwise

from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
    merge_segments,
)

MAX_ROW_DISTANCE = 8.0
MAX_HEADING_DISTANCE = 25.0
MAX_BLOCK_ROW_DISTANCE = 2.2
# A step this many times the one next to it leaves room for a heading in another column.
MIN_BREAK_RATIO = 1.45
HORIZONTAL_DISTANCE_WEIGHT = 0.4
# The dy/dx by which perspective can move a heading against the top of a distant column.
MAX_TILT = 0.08
MAX_TILT_DISTANCE = 2.0
HEADING_MARGIN = 0.4


def group_by_heading(
    names: list[Segment], headings: list[Segment]
) -> list[tuple[Segment | None, list[Segment]]]:
    """Return the runs of consecutive names in each column, with the heading of each run."""
    name_index, heading_index = SegmentIndex(names), SegmentIndex(headings)
    moved: dict[Segment, Segment] = {}
    for original in heading_index.segments:
        previous = heading_index.find_above(original, MAX_HEADING_DISTANCE)
        previous_end = _estimate_block_end(previous, moved[previous]) if previous else None
        moved[original] = _move_over_block(original, name_index, previous, previous_end)
    originals = {copy: original for original, copy in moved.items()}
    index = SegmentIndex(originals)
    runs: list[tuple[Segment | None, list[Segment]]] = []
    for column in group_into_columns(names, MAX_ROW_DISTANCE):
        heading = _find_heading_over(column[0], index)
        runs.append((originals[heading] if heading else None, [column[0]]))
        for (upper, lower), is_break in zip(pairwise(column), _find_breaks(column), strict=True):
            if heading := _find_heading_between(upper, lower, index, is_break):
                runs.append((originals[heading], []))
            runs[-1][1].append(lower)
    return runs


def _find_breaks(column: list[Segment]) -> list[bool]:
    """Return, for each step down `column`, whether it is much longer than a step next to it."""
    steps = [lower.center_y - upper.center_y for upper, lower in pairwise(column)]
    return [
        step > MIN_BREAK_RATIO * min(steps[max(index - 1, 0) : index + 2])
        for index, step in enumerate(steps)
    ]


def _select_nearest(name: Segment, headings: list[Segment]) -> Segment | None:
    def compute_distance(heading: Segment) -> float:
        horizontal_gap = max(compute_horizontal_gap(heading, name), 0)
        return abs(name.center_y - heading.center_y) + HORIZONTAL_DISTANCE_WEIGHT * horizontal_gap

    return min(headings, key=compute_distance, default=None)


def _find_heading_over(name: Segment, index: SegmentIndex) -> Segment | None:
    candidates = [
        heading
        for heading in index.find_in_band(name, MAX_HEADING_DISTANCE, MAX_TILT_DISTANCE)
        if heading.center_y < name.top + MAX_TILT * abs(heading.center_x - name.center_x)
    ]
    return _select_nearest(name, candidates)


def _find_heading_between(
    upper: Segment, lower: Segment, index: SegmentIndex, is_break: bool
) -> Segment | None:
    distance = (lower.center_y - upper.center_y) / lower.font_size
    candidates = index.find_in_band(lower, distance - HEADING_MARGIN, -HEADING_MARGIN)
    return _select_nearest(
        lower, [h for h in candidates if is_break or compute_horizontal_gap(h, lower) < 0]
    )


def _estimate_block_end(heading: Segment, moved: Segment) -> float | None:
    """Return the y at which the block ends if `heading` is centered beside it, or else None."""
    is_centered = heading.center_y > moved.bottom + heading.font_size / 2
    return 2 * heading.center_y - moved.bottom if is_centered else None


def _move_over_block(
    heading: Segment, names: SegmentIndex, previous: Segment | None, previous_end: float | None
) -> Segment:
    """Return `heading`, or a copy that spans the top of the block that it stands beside."""
    reach = (heading.bottom - heading.top) / heading.font_size / 2 + HEADING_MARGIN
    row = names.find_in_band(heading, reach, reach)
    nearby = names.find_in_band(heading, reach + 1, reach + MAX_BLOCK_ROW_DISTANCE)
    is_at_side = all(name.left > heading.right for name in nearby) or (
        bool(heading.prices) and all(name.right < heading.left for name in nearby)
    )
    if not row or not is_at_side:
        return heading
    top = first = min(row, key=lambda name: compute_horizontal_gap(name, heading) + name.top)
    while above := names.find_above(top, MAX_BLOCK_ROW_DISTANCE):
        if previous_end and above.center_y < previous_end:
            break
        top = above
        if previous and top.top < previous.center_y:
            top = first  # No gap separates the blocks, so each starts at its heading.
            break
    box = merge_segments([heading, *row])
    return replace(box, top=top.top - top.font_size / 2, bottom=top.top + top.font_size / 4)
