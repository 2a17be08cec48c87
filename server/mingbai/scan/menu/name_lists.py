"""Splits a line that lists several dishes, such as 可乐、雪碧、芬达 5元."""

import re
from dataclasses import replace

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.roles import TextInfo, classify_text
from mingbai.scan.menu.segments import Segment

MIN_FOOD_SHARE = 0.6

_PART_PATTERN = re.compile(r"[^、,]+")


def split_name_list(segment: Segment, lexicon: DishLexicon) -> dict[Segment, TextInfo]:
    """Return the names that `segment` lists, or nothing if it is not a list of foods."""
    matches = list(_PART_PATTERN.finditer(segment.text))
    if len(matches) < 2 or segment.is_vertical or "(" in segment.text or ":" in segment.text:
        return {}
    pitch = (segment.right - segment.left) / len(segment.text)
    parts = [
        replace(
            segment,
            printed=segment.printed[match.start() : match.end()],
            text=match[0],
            left=segment.left + pitch * match.start(),
            right=segment.left + pitch * match.end(),
        )
        for match in matches
    ]
    names = {part: classify_text(part.text, lexicon) for part in parts}
    is_list = all(info.role == "name" for info in names.values())
    food_count = sum(info.is_food for info in names.values())
    return names if is_list and food_count > MIN_FOOD_SHARE * len(names) else {}
