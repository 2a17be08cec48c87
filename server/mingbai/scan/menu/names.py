"""Separates a dish's name from the unit, sizes, badges and remarks printed with it."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher

from mingbai.chinese import has_han, normalize_chinese
from mingbai.scan.menu.conditions import BADGE_PATTERN
from mingbai.scan.menu.items import Item
from mingbai.scan.menu.roles import UNIT_LABEL_PATTERN, remove_spacing_slashes
from mingbai.scan.menu.segments import merge_segments
from mingbai.scan.menu.vocabulary import (
    SIZE_REGEX,
    UNIT_REGEX,
    UNITS,
    WORDS,
    Size,
    Unit,
    build_alternation,
    find_sizes,
)

# A short remark tells two dishes apart, as in 啤酒(瓶装), so it stays in the name.
MAX_KEPT_REMARK_LENGTH = 5
# From this OCR confidence on, an unusual character is the restaurant's own spelling.
MIN_VERBATIM_CONFIDENCE = 0.99

_TAG_REGEX = build_alternation(WORDS["tag"])
_UNIT_PATTERN = re.compile(
    rf"(?:\((?:元?/|每|1|一)?|元?/|每|(?=位上|例牌)|\s(?=[份例位斤]))({UNIT_REGEX})\)?$"
)
_SIZE_LIST_PATTERN = re.compile(rf"\(?{SIZE_REGEX}(?:/{SIZE_REGEX})+\)?$")
_REMARK_PATTERN = re.compile(rf"\([^)]{{{MAX_KEPT_REMARK_LENGTH + 1},}}\)?")
_TAG_PATTERN = re.compile(
    rf"^{_TAG_REGEX}(?:[】\]]|\s(?=\S{{3}}))|[【\[]{_TAG_REGEX}$|(?<=\S{{3}})\s{_TAG_REGEX}$"
)
# OCR reads the check box of an order form as 口 or 〇. The exceptions are words: 口水鸡, 爽口.
_CHECK_BOX_PATTERN = re.compile(
    r"^[口〇](?=..)(?!\s*(?:水\s*[鸡鱼鸭虾]|[蘑味袋口福感留]))|(?<=.[^可爽适入脆利\s])口$"
)
_HAN_SPACING_PATTERN = re.compile(r"(?<![a-zA-Z])\s+|\s+(?![a-zA-Z])")


@dataclass(frozen=True)
class DishName:
    printed: str
    unit: Unit | None
    sizes: list[Size]
    remark: str


def parse_name(item: Item) -> DishName:
    """Return the parts of the name of `item`. A unit or sizes can also be among its badges."""
    segment = merge_segments(item.name_lines)
    badge, unit, size_list, remark = (
        pattern.search(segment.text, 1)
        for pattern in (BADGE_PATTERN, _UNIT_PATTERN, _SIZE_LIST_PATTERN, _REMARK_PATTERN)
    )
    marks = [pattern.search(segment.text) for pattern in (_TAG_PATTERN, _CHECK_BOX_PATTERN)]
    # The unit stays in the name: 鲈鱼(斤) is what staff see on their own menu.
    removed = {i for m in (badge, size_list, remark, *marks) if m for i in range(*m.span())}
    kept = "".join(char for index, char in enumerate(segment.printed) if index not in removed)
    units = [unit, *(UNIT_LABEL_PATTERN.fullmatch(label.text) for label in item.badges)]
    size_texts = [size_list[0]] if size_list else [label.text for label in item.badges]
    return DishName(
        printed=_format_name(kept if has_han(kept) else segment.printed),
        unit=next((UNITS[match[1]] for match in units if match), None),
        sizes=find_sizes(" ".join(size_texts)),
        remark=remark[0].strip("()") if remark else "",
    )


def _format_name(name: str) -> str:
    """Return `name` without letter spacing, and with the brackets that splitting cut off."""
    name = remove_spacing_slashes(_HAN_SPACING_PATTERN.sub("", name))
    opening = "【" if name.count("】") > name.count("【") else ""
    closing = "】" if name.count("】") < name.count("【") else ""
    return opening + name + closing


def apply_correction(printed: str, corrected: str | None, confidence: float) -> str:
    """Return `printed` with only the characters that `corrected`, which is simplified, changes."""
    if corrected is None or confidence >= MIN_VERBATIM_CONFIDENCE:
        return printed
    matcher = SequenceMatcher(a=normalize_chinese(printed).lower(), b=corrected)
    return "".join(
        printed[start:end] if operation == "equal" else corrected[new_start:new_end]
        for operation, start, end, new_start, new_end in matcher.get_opcodes()
    )
