"""Separation of a printed name from its bracketed notes, item number and quantity."""

import re

_BRACKETED_PATTERN = re.compile(r"[(\[【〔<《]([^)\]】〕>》]*)(?:[)\]】〕>》]|$)")
_ITEM_NUMBER_PATTERN = re.compile(r"^\s*[a-z]?\d{1,3}\s*[.、:)]\s*(?!\d)")
_SET_LABEL_PATTERN = re.compile(r"^\s*(?:([a-z])\s*套?餐|套餐\s*([a-z\d]))\s*:?(?=\s*\S)")
_NUMERALS = {"半": "half", "两": "2"} | {
    numeral: str(value) for value, numeral in enumerate("一二三四五六七八九十", 1)
}
_UNITS = {
    "人份": "servings",
    "人餐": "servings",
    "人": "servings",
    "位": "servings",
    "份": "portions",
    "串": "skewers",
    "碗": "bowls",
    "杯": "cups",
    "瓶": "bottles",
    "罐": "cans",
    "听": "cans",
    "笼": "baskets",
    "打": "dozen",
    "寸": "in",
    "英寸": "in",
    "毫升": "ml",
    "ml": "ml",
    "升": "L",
    "克": "g",
    "g": "g",
    "公斤": "kg",
    "kg": "kg",
    "斤": "jin",
    "两": "liang",
} | dict.fromkeys(["个", "只", "件", "块", "片", "粒", "颗", "枚", "条", "根", "支", "pcs"], "pcs")
_UNIT_ALTERNATIVES = "|".join(sorted(_UNITS, key=len, reverse=True))
# A Chinese numeral is a quantity only at the end of a name: 三杯鸡 is not three cups.
_QUANTITY_PATTERN = re.compile(
    rf"(\d+(?:[.~-]\d+)?)\s*({_UNIT_ALTERNATIVES})(?![a-z])装?"
    rf"|(?<![十百])([{''.join(_NUMERALS)}])({_UNIT_ALTERNATIVES})装?$"
)


def split_notes(text: str) -> tuple[str, list[str]]:
    """Return the name in the normalized `text` and its bracketed notes."""
    text = _ITEM_NUMBER_PATTERN.sub("", text)
    text = _SET_LABEL_PATTERN.sub(r"(set \1\2)", text)
    notes = [note for note in _BRACKETED_PATTERN.findall(text) if note.strip()]
    name = _BRACKETED_PATTERN.sub("", text).strip()
    return (name, notes) if name or not notes else (notes[0], notes[1:])


def extract_quantities(text: str) -> tuple[str, list[str]]:
    """Return `text` without quantities such as 6只, and those quantities in English."""
    quantities = [_translate_quantity(match) for match in _QUANTITY_PATTERN.finditer(text)]
    return _QUANTITY_PATTERN.sub("", text), quantities


def _translate_quantity(match: re.Match[str]) -> str:
    amount = match[1] or _NUMERALS[match[3]]
    unit = _UNITS[match[2] or match[4]]
    if amount == "half" and unit == "pcs":
        return amount
    return f"{amount} {unit.removesuffix('s') if amount in ('1', 'half') else unit}"
