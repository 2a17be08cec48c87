"""Sorts sections, and the columns inside each, as a person reads them."""

from typing import TypeVar

from mingbai.scan.menu.items import Item
from mingbai.scan.menu.segments import Segment, merge_segments

ValueT = TypeVar("ValueT")


def sort_sections(sections: list[list[list[Item]]]) -> list[Item]:
    """Return the items of `sections`, each a list of runs. Vertical text reads right to left."""
    names = [item.name for runs in sections for run in runs for item in run]
    is_vertical = sum(name.is_vertical for name in names) > len(names) / 2
    blocks = []
    for runs in sections:
        run_blocks = [(merge_segments([item.name for item in run]), run) for run in runs]
        section_box = merge_segments([box for box, _ in run_blocks])
        blocks.append((section_box, _sort_blocks(run_blocks, is_vertical)))
    return [item for runs in _sort_blocks(blocks, is_vertical) for run in runs for item in run]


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
