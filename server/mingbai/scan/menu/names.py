"""Separates a dish's name from the unit, sizes, badges and remarks printed with it."""

import re
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.scan.menu.conditions import BADGE_PATTERN
from mingbai.scan.menu.items import Item
from mingbai.scan.menu.roles import UNIT_LABEL_PATTERN
from mingbai.scan.menu.vocabulary import SIZE_REGEX, UNIT_REGEX, UNITS, Size, Unit, find_sizes

# A short remark tells two dishes apart, as in 啤酒(瓶装), so it stays in the name.
MAX_KEPT_REMARK_LENGTH = 5

_UNIT_PATTERN = re.compile(rf"(?:\((?:元?/|每|1|一)?|元?/|每|(?=位上|例牌))({UNIT_REGEX})\)?$")
_SIZE_LIST_PATTERN = re.compile(rf"\(?{SIZE_REGEX}(?:/{SIZE_REGEX})+\)?$")
_REMARK_PATTERN = re.compile(rf"\([^)]{{{MAX_KEPT_REMARK_LENGTH + 1},}}\)?")


@dataclass(frozen=True)
class DishName:
    printed: str
    unit: Unit | None
    sizes: list[Size]
    remark: str


def parse_name(item: Item) -> DishName:
    """Return the parts of the name of `item`. A unit or sizes can also be among its badges."""
    segment = item.name
    badge, unit, size_list, remark = (
        pattern.search(segment.text, 1)
        for pattern in (BADGE_PATTERN, _UNIT_PATTERN, _SIZE_LIST_PATTERN, _REMARK_PATTERN)
    )
    # The unit stays in the name: 鲈鱼(斤) is what staff see on their own menu.
    removed = {i for match in (badge, size_list, remark) if match for i in range(*match.span())}
    kept = "".join(char for index, char in enumerate(segment.printed) if index not in removed)
    kept = kept if has_han(kept) else segment.printed
    units = [unit, *(UNIT_LABEL_PATTERN.fullmatch(label.text) for label in item.badges)]
    size_texts = [size_list[0]] if size_list else [label.text for label in item.badges]
    return DishName(
        printed=re.sub(r"(?<![a-zA-Z])\s+|\s+(?![a-zA-Z])", "", kept),
        unit=next((UNITS[match[1]] for match in units if match), None),
        sizes=find_sizes(" ".join(size_texts)),
        remark=remark[0].strip("()") if remark else "",
    )
