"""Step 3: decides from its words what each segment can be, and drops numbers that are no price."""

import re
import statistics
from dataclasses import dataclass
from itertools import pairwise
from typing import Literal

from mingbai.chinese import HAN_PATTERN
from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.conditions import BADGE_PATTERN, find_fee_type
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    group_into_columns,
)
from mingbai.scan.menu.vocabulary import SIZE_REGEX, UNIT_REGEX, WORDS, build_alternation

Role = Literal["name", "heading", "description", "fee", "size", "badge", "notice", "filler"]

MAX_NAME_LENGTH = 16
MIN_ITEM_NUMBER_COUNT = 3
# A bare number this many times the page's median price is a code.
MAX_BARE_PRICE_RATIO = 40

BRACKET_PATTERN = re.compile(r"\([^)]*\)?")
_NOTICE_PATTERN = re.compile(
    rf"{build_alternation(WORDS['notice'])}|[路街道]\d+号|\d折|满\d+元?[减送]|[!?]"
)
_VENUE_PATTERN = re.compile(rf"{build_alternation(WORDS['venue_suffix'])}$")
_HEADING_PATTERN = re.compile(rf"{build_alternation(WORDS['heading_suffix'])}$")
_DESCRIPTION_PATTERN = re.compile(
    rf"^{build_alternation(WORDS['description_prefix'])}|[,。]|[、+.].*[、+.]"
)
_SIZE_LIST_PATTERN = re.compile(rf"(?:{SIZE_REGEX}[\s/]*)+")
_UNIT_PATTERN = re.compile(rf"元?[/每一]?{UNIT_REGEX}?")


@dataclass(frozen=True)
class TextInfo:
    role: Role
    # From 0 to 1: how much the text reads as a food or drink name.
    dish_score: float = 0.0


def get_bare_name(text: str) -> str:
    """Return `text` without its remarks in brackets, spaces and decorative slashes."""
    name = BRACKET_PATTERN.sub("", text).replace(" ", "")
    return name[::2] if re.fullmatch(r"(?:./){2,}.", name) else name


def classify_text(text: str, lexicon: DishLexicon) -> TextInfo:
    name = get_bare_name(text)
    role = _find_non_dish_role(text, name, lexicon)
    if role:
        return TextInfo(role)
    is_heading = _HEADING_PATTERN.search(name) or lexicon.translate_section(name)
    return TextInfo("heading" if is_heading else "name", lexicon.score_dish_name(name))


def _find_non_dish_role(text: str, name: str, lexicon: DishLexicon) -> Role | None:
    if _SIZE_LIST_PATTERN.fullmatch(text.strip("()")):
        return "size"
    if BADGE_PATTERN.fullmatch(text):
        return "badge"
    if find_fee_type(name):
        return "fee"
    if _NOTICE_PATTERN.search(name):
        return "notice"
    han_count = len(HAN_PATTERN.findall(name))
    if han_count == 0:
        return "description"
    if name in WORDS["filler"] or _UNIT_PATTERN.fullmatch(name) or _VENUE_PATTERN.search(name):
        return "filler"
    if han_count > MAX_NAME_LENGTH or _DESCRIPTION_PATTERN.search(name):
        return None if lexicon.is_known_dish(name) else "description"
    return None


def select_prices(segments: list[Segment], texts: dict[Segment, TextInfo]) -> list[Segment]:
    """Return the price segments without item numbers, codes and the amounts of notices."""
    index = SegmentIndex(segments)
    prices = [segment for segment in segments if segment.prices]
    bare_prices = [price for price in prices if is_bare_number(price)]
    excluded = _find_item_numbers(bare_prices, index) | _find_codes(bare_prices, prices)
    for segment, info in texts.items():
        following = index.find_next_in_row(segment) if info.role == "notice" else None
        if following and compute_horizontal_gap(segment, following) < segment.font_size:
            excluded.add(following)
    return [price for price in prices if price not in excluded]


def is_bare_number(segment: Segment) -> bool:
    return len(segment.prices) == 1 and not segment.prices[0].is_marked


def _get_amount(segment: Segment) -> float:
    return segment.prices[0].amount or 0


def _find_codes(bare_prices: list[Segment], prices: list[Segment]) -> set[Segment]:
    if not bare_prices:
        return set()
    max_amount = MAX_BARE_PRICE_RATIO * statistics.median_low(map(_get_amount, prices))
    return {price for price in bare_prices if _get_amount(price) > max(max_amount, 200)}


def _find_item_numbers(bare_prices: list[Segment], index: SegmentIndex) -> set[Segment]:
    """Return the numbers in columns that count up by one and stand before their names."""
    item_numbers: set[Segment] = set()
    for column in group_into_columns(bare_prices, 5):
        steps = [_get_amount(lower) - _get_amount(upper) for upper, lower in pairwise(column)]
        is_counting = len(column) >= MIN_ITEM_NUMBER_COUNT and steps.count(1) > 0.6 * len(steps)
        if is_counting and sum(_precedes_name(n, index) for n in column) > len(column) / 2:
            item_numbers.update(column)
    return item_numbers


def _precedes_name(number: Segment, index: SegmentIndex) -> bool:
    previous, following = index.find_previous_in_row(number), index.find_next_in_row(number)
    if following is None or following.prices:
        return False
    return previous is None or bool(previous.prices)
