"""Schemas of the component, dish and section data files. docs/lexicon.md gives the formats."""

from typing import Any

from pydantic import model_validator

from mingbai.chinese import normalize_chinese
from mingbai.lexicon.dishes.terms import DishRole, Role
from mingbai.lexicon.loading import LexiconEntry

FIELD_SEPARATOR = "|"

# Variant and Japanese forms that menus print and that OpenCC leaves unchanged.
_STANDARD_CHARACTERS = str.maketrans(
    "蔴韮菓氷鼈羮煑麺鶏焼塩巻黒醤鉄糬肶",
    "麻韭果冰鳖羹煮面鸡烧盐卷黑酱铁薯髀",
)


def normalize_name(text: str) -> str:
    """Return `text` in the form of the lexicon's keys."""
    return normalize_chinese(text).translate(_STANDARD_CHARACTERS).lower()


class Line(LexiconEntry):
    """One line of a data file: `names | English | details`, where the details are optional."""

    names: list[str]
    english: str
    details: str

    @model_validator(mode="before")
    @classmethod
    def split_fields(cls, line: Any) -> dict[str, Any]:
        fields = [field.strip() for field in str(line).split(FIELD_SEPARATOR)]
        if len(fields) not in (2, 3):
            raise ValueError(f"Expected 2 or 3 fields in line={line!r}")
        names, english, details = (*fields, "")[:3]
        return {"names": normalize_name(names).split(), "english": english, "details": details}


class ComponentGroup(LexiconEntry):
    """Components with one role. The details of a line are cues, which add to `cues`."""

    role: Role
    cues: str = ""
    seasoning: str = ""
    denies: str = ""
    omits: str = ""
    has_no_lard: bool = False
    entries: list[Line]


class DishGroup(LexiconEntry):
    """Named dishes with one role. The details of a line are components, which add to `recipe`."""

    role: DishRole
    recipe: str = ""
    entries: list[Line]


class Misreading(LexiconEntry):
    """Characters that OCR confuses, or the halves into which it splits one character."""

    similar: list[str] = []
    split: dict[str, str] = {}
