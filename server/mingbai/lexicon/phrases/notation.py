"""The notation of phrase entries: alternatives, slots and parts of speech."""

import re
from calendar import month_name
from collections.abc import Mapping
from functools import cache
from typing import Literal

from mingbai.lexicon.numerals import parse_chinese_number

PartOfSpeech = Literal["noun", "verb", "statement"]

SLOT_PATTERN = re.compile(r"\{([a-z]+\d?)\}")

_GROUP_PATTERN = re.compile(r"\(([^()]*)\)")
_DEFINITE_PATTERN = re.compile(r"[A-Z][a-z]+ [A-Z0-9]|(?:the|this|your|all|floor) ")
_PREPOSITION_PATTERN = re.compile(r"(?:on|inside|under|near|before|after|from) ")
_DIGITS = r"\d+(?:[.,/]\d+)*"
# One number only: 两三 is "two or three", which must not become 23.
_NUMERALS = (
    "(?<![一二两三四五六七八九十百千])"
    "(?:[二三四五六七八九]?十[一二三四五六七八九]?|[一二两三四五六七八九][百千]?)"
)
_DAY_PERIODS = {"早上": "morning", "上午": "morning", "下午": "afternoon", "晚上": "evening"}
_SPOKEN_CLOCK = rf"(?:{'|'.join(_DAY_PERIODS)})?\d{{1,2}}[点时](?:\d{{1,2}}分?|半|整)?"
_CLOCK = rf"(?:\d{{1,2}}:\d{{2}}(?::\d{{2}})?|{_SPOKEN_CLOCK})"
_DAY = r"(?:\d{4}年)?\d{1,2}月\d{1,2}[日号]"
_TOKEN_START = r"(?<![A-Za-z0-9])(?<!\d[:./])"
# A value slot is matched by its expression alone. Any other slot holds a nested phrase.
VALUE_EXPRESSIONS = {
    "n": rf"{_TOKEN_START}{_DIGITS}(?:[-~至]{_DIGITS})?|{_NUMERALS}",
    "time": rf"{_TOKEN_START}{_CLOCK}",
    "date": rf"(?<!\d)(?:{_DAY}|\d{{4}}[-/.]\d{{1,2}}[-/.]\d{{1,2}})",
    "code": rf"{_TOKEN_START}(?![A-Za-z]{{4}})[A-Za-z0-9*]+(?:[-~/、][A-Za-z0-9]+)*",
}
PHRASE_SLOT_TYPES = ("x", "y", "noun", "verb", "place", "name")


def get_slot_type(slot_name: str) -> str:
    return slot_name.rstrip("0123456789")


def expand_alternatives(notation: str) -> list[str]:
    """Return every string that `notation` stands for: "a(b|)|c" gives "ab", "a" and "c"."""
    group = _GROUP_PATTERN.search(notation)
    if group is None:
        return notation.split("|")
    expansions = (
        expansion
        for option in group[1].split("|")
        for expansion in expand_alternatives(
            notation[: group.start()] + option + notation[group.end() :]
        )
    )
    return list(dict.fromkeys(expansions))


@cache
def compile_pattern(template: str) -> re.Pattern[str]:
    """Return an expression with one named group per slot of the expanded `template`."""
    parts = SLOT_PATTERN.split(template)
    expression = re.escape(parts[0])
    for slot_name, literal in zip(parts[1::2], parts[2::2], strict=True):
        slot_expression = VALUE_EXPRESSIONS.get(get_slot_type(slot_name), ".+?")
        expression += f"(?P<{slot_name}>{slot_expression}){re.escape(literal)}"
    return re.compile(expression)


def parse_english(english: str) -> tuple[str, PartOfSpeech]:
    """Split the part-of-speech marker, a leading "to " or a final period, from `english`."""
    if english.endswith(".") and not english.endswith(".."):
        return english[:-1], "statement"
    if english.startswith("to "):
        return english.removeprefix("to "), "verb"
    return english, "noun"


def fill_slots(template: str, slots: Mapping[str, str]) -> str:
    """Return `template` with its slots filled, and with number and articles in agreement."""
    for slot_name, english in slots.items():
        if english == "1":
            template = re.sub(rf"(\{{{slot_name}\}} [a-z]{{2,}}[^\Wsu])s\b", r"\1", template)
        if _PREPOSITION_PATTERN.match(english):
            template = re.sub(rf"\b(?:at|in|on)(?: the)? (?=\{{{slot_name}\}})", "", template)
        if _DEFINITE_PATTERN.match(english):
            template = re.sub(rf"\b(?:the|your|this|a) (?=\{{{slot_name}\}})", "", template)
    return SLOT_PATTERN.sub(lambda slot: slots[slot[1]], template)


def format_value(slot_type: str, text: str) -> str:
    """Return the English form of a value slot. Printed digits and letters never change."""
    if slot_type == "n" and not text.isascii():
        number = parse_chinese_number(text)
        return text.replace("至", "-") if number is None else f"{number:.10g}"
    if slot_type == "time" and not text.isascii():
        return _format_time(text)
    if slot_type == "date" and not text.isascii():
        return _format_date(text)
    return text.replace("、", ", ")


def _format_time(text: str) -> str:
    hour, minute, *_ = *re.findall(r"\d+", text.replace("半", "30")), "00"
    period = _DAY_PERIODS.get(text[:2])
    return f"{hour}:{minute:0>2}" + (f" in the {period}" if period else "")


def _format_date(text: str) -> str:
    *year, month, day = re.findall(r"\d+", text)
    if not 0 < int(month) < len(month_name):
        return "-".join([*year, month, day])
    return ", ".join([f"{month_name[int(month)]} {int(day)}", *year])
