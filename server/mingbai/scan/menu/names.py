"""Separates a dish's name from the unit, sizes, badges and remarks printed with it."""

import re
from dataclasses import dataclass

from mingbai.scan.menu.conditions import BADGE_PATTERN
from mingbai.scan.menu.segments import Segment
from mingbai.scan.menu.vocabulary import SIZE_REGEX, UNIT_REGEX, UNITS, Unit

# A short remark tells two dishes apart, as in 啤酒(瓶装), so it stays in the name.
MAX_KEPT_REMARK_LENGTH = 5

_UNIT_PATTERN = re.compile(rf"(?:\((?:元?/|每|1|一)?|元?/|每|(?=位上|例牌))({UNIT_REGEX})\)?$")
_SIZE_LIST_PATTERN = re.compile(rf"\(?{SIZE_REGEX}(?:/{SIZE_REGEX})+\)?$")
_REMARK_PATTERN = re.compile(rf"\([^)]{{{MAX_KEPT_REMARK_LENGTH + 1},}}\)?")


@dataclass(frozen=True)
class DishName:
    printed: str
    unit: Unit | None
    size_list: str
    remark: str


def parse_name(segment: Segment) -> DishName:
    badge, unit, size_list, remark = (
        pattern.search(segment.text, 1)
        for pattern in (BADGE_PATTERN, _UNIT_PATTERN, _SIZE_LIST_PATTERN, _REMARK_PATTERN)
    )
    # The unit stays in the name: 鲈鱼(斤) is what staff see on their own menu.
    removed = {i for match in (badge, size_list, remark) if match for i in range(*match.span())}
    kept = "".join(char for index, char in enumerate(segment.printed) if index not in removed)
    return DishName(
        printed=re.sub(r"(?<![a-zA-Z])\s+|\s+(?![a-zA-Z])", "", kept),
        unit=UNITS[unit[1]] if unit else None,
        size_list=size_list[0] if size_list else "",
        remark=remark[0].strip("()") if remark else "",
    )
