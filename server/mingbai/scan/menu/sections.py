"""Puts the dishes under their headings, and in reading order."""

import statistics
from collections import defaultdict

from mingbai.scan.menu.heading_scopes import group_by_heading
from mingbai.scan.menu.items import Item
from mingbai.scan.menu.reading_order import sort_sections
from mingbai.scan.menu.roles import MIN_HEADING_FONT_RATIO, TextInfo, get_bare_name
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
)
from mingbai.scan.menu.shared_prices import find_price_headings, is_price_shared

MAX_HEADING_FONT_RATIO = 2.2
MAX_HEADING_LENGTH = 6
MAX_HEADING_GAP = 2.5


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
    for run_heading, names in group_by_heading(list(dishes), headings):
        sections[run_heading].append([dishes[name] for name in names])
    return sections


def _find_headings(items: list[Item], texts: dict[Segment, TextInfo]) -> list[Segment]:
    """Return the known headings, and the short texts in a larger font directly over dishes."""
    if not items:
        return []
    used = {part for item in items for part in (*item.name_lines, *item.descriptions)}
    index = SegmentIndex(item.name for item in items)
    font_size = statistics.median(item.name.font_size for item in items)
    unused = [text for text in texts if text not in used]
    return [
        text
        for text in unused
        if texts[text].is_heading
        or (texts[text].role == "name" and _looks_like_heading(text, font_size, index))
    ]


def _looks_like_heading(text: Segment, dish_font_size: float, names: SegmentIndex) -> bool:
    return (
        not text.is_vertical
        and 1 < len(get_bare_name(text.text)) <= MAX_HEADING_LENGTH
        and MIN_HEADING_FONT_RATIO < text.font_size / dish_font_size < MAX_HEADING_FONT_RATIO
        and any(
            compute_horizontal_gap(text, name) < MAX_HEADING_GAP * text.font_size
            for name in names.find_in_band(text, 0, MAX_HEADING_GAP)
        )
    )
