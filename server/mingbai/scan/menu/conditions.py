"""The printed conditions of a price: fees, discounts, minimum orders and sold-out marks."""

import re
from collections.abc import Iterable

from mingbai.lexicon.numerals import format_number, parse_chinese_number
from mingbai.scan.menu.prices import COUNT_REGEX, FOREIGN_CURRENCY_REGEX
from mingbai.scan.menu.vocabulary import (
    FEE_TYPES,
    UNIT_REGEX,
    UNITS,
    WORDS,
    FeeType,
    build_alternation,
)
from mingbai.scan.schemas import PriceNote

_DIGIT_VALUES = str.maketrans("一二三四五六七八九", "123456789")

SOLD_OUT_PATTERN = re.compile(rf"\(?{build_alternation(WORDS['sold_out'])}\)?")
MINIMUM_PATTERN = re.compile(rf"\(?({COUNT_REGEX})({UNIT_REGEX})起[点售烤卖订做]?\)?")
DISCOUNT_PATTERN = re.compile(
    r"(?<![\d.])([1-9一二三四五六七八九])[.点]?([1-9一二三四五六七八九])?折(?!耳)"
)
# A remark on one dish that is no part of its name.
BADGE_PATTERN = re.compile(
    rf"{SOLD_OUT_PATTERN.pattern}|{MINIMUM_PATTERN.pattern}|\(?{DISCOUNT_PATTERN.pattern}\)?"
)
_FEE_PATTERN = re.compile(build_alternation(FEE_TYPES))
_FEE_TYPES_BY_NAME = {name: fee for fee in FEE_TYPES.values() for name in fee.names}
_WAIVER_PATTERN = re.compile("免|不收|无需|赠")
_THRESHOLD_PATTERN = re.compile(r"满\s*(\d+)\s*元?\s*立?减\s*(\d+)")
_SERVICE_PATTERN = re.compile(r"(\d+)\s*%的?服务费|服务费\D{0,3}(\d+)\s*%")
_MINIMUM_SPEND_PATTERN = re.compile(r"(?:最低消费|低消)\D{0,4}(\d+)")
_UNIT_FOOTNOTE_PATTERN = re.compile(rf"[按论以]单?({UNIT_REGEX})(?:计价|计费|计算|收费|算|卖|出售)")
_SET_MENU_PATTERN = re.compile(r"(\d{3,})元?\s*/(?:[桌席围]|(\d+)人)")
_FOREIGN_CURRENCY_PATTERN = re.compile(rf"{FOREIGN_CURRENCY_REGEX}\s*\d|\d€", re.IGNORECASE)
_UNIT_NAMES = {"jin": "500 g", "liang": "50 g"}


def find_fee_type(name: str) -> FeeType | None:
    """Return the fee that `name` charges, or None if it names none or waives it."""
    match = _FEE_PATTERN.search(name)
    if match and not _WAIVER_PATTERN.search(name):
        return FEE_TYPES[match[0]]
    return _FEE_TYPES_BY_NAME.get(name)


def find_price_notes(text: str) -> list[PriceNote]:
    """Return the minimum order and the discount that `text` states for one dish."""
    notes = []
    if (match := MINIMUM_PATTERN.search(text)) and (count := parse_chinese_number(match[1])):
        minimum = f"Minimum order: {format_number(count)} {UNITS[match[2]].en}"
        notes.append(PriceNote(kind="minimum", text=minimum))
    if match := DISCOUNT_PATTERN.search(text):
        notes.append(PriceNote(kind="discount", text=_describe_discount(match)))
    return notes


def _describe_discount(match: re.Match[str]) -> str:
    paid_percent = int((match[1] + (match[2] or "0")).translate(_DIGIT_VALUES))
    return f"{100 - paid_percent}% off is advertised, and is not in the estimate"


def find_menu_notes(texts: Iterable[str]) -> list[str]:
    """Return one sentence for each distinct menu-wide condition in `texts`."""
    text = "\n".join(texts)
    notes = [f"{_describe_discount(match)}." for match in DISCOUNT_PATTERN.finditer(text)]
    notes += [
        f"¥{saving} off from ¥{threshold} is advertised, and is not in the estimate."
        for threshold, saving in _THRESHOLD_PATTERN.findall(text)
    ]
    notes += [
        f"A {before or after}% service charge is added to the bill."
        for before, after in _SERVICE_PATTERN.findall(text)
    ]
    notes += [f"The minimum spend is ¥{amount}." for amount in _MINIMUM_SPEND_PATTERN.findall(text)]
    notes += [
        f"A footnote says that some prices are per {_UNIT_NAMES.get(unit, unit)}. "
        "Ask for the total before you order."
        for unit in (UNITS[term].unit for term in _UNIT_FOOTNOTE_PATTERN.findall(text))
    ]
    notes += [
        f"A set menu costs ¥{amount} for {f'{count} people' if count else 'the table'}."
        for amount, count in _SET_MENU_PATTERN.findall(text)
    ]
    if _FOREIGN_CURRENCY_PATTERN.search(text):
        notes.append("Some prices have another currency's sign, so they may not be in yuan.")
    return list(dict.fromkeys(notes))
