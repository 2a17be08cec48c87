"""Decides from its words what each text can be."""

import re
from dataclasses import dataclass, replace
from operator import attrgetter
from typing import Literal

from mingbai.chinese import HAN_PATTERN, has_han
from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.conditions import BADGE_PATTERN, find_fee_type
from mingbai.scan.menu.segments import (
    Segment,
)
from mingbai.scan.menu.vocabulary import (
    PRICE_TIERS,
    SIZE_REGEX,
    UNIT_REGEX,
    WORDS,
    build_alternation,
)

Role = Literal[
    "name",
    "heading",
    "description",
    "translation",
    "fee",
    "price_label",
    "badge",
    "notice",
    "filler",
]

MIN_FOOD_SCORE = 0.5
MIN_HEADING_FONT_RATIO = 1.12
MAX_SMALL_STYLE_RATIO = 0.75
MIN_STYLE_SAMPLE_COUNT = 3
MIN_PROSE_SHARE = 0.25
MIN_DISHES_PER_PRICE = 0.9
MAX_NAME_LENGTH = 16

_BRACKET_PATTERN = re.compile(r"\([^)]*\)?")
_SPACING_SLASH_PATTERN = re.compile(r"(?:./){2,}.")
_NOTICE_PATTERN = re.compile(
    rf"{build_alternation(WORDS['notice'])}|[路街道]\d+号|\d折|限\d|满\d+元?[减送]|[!?]|\d{{6}}"
)
_RESERVATION_PATTERN = re.compile(r"(?<=...)(?:[需须请]|提前)+预[订定约]$")
_QUANTITY_PATTERN = re.compile(
    rf"(?:约|每{UNIT_REGEX})?(?:[\d.~-]+|[一二两三四五六八十半])(?:{UNIT_REGEX}|克|毫升)[份装]?"
)
_INGREDIENT_WARNING_PATTERN = re.compile("含|过敏")
_VENUE_PATTERN = re.compile(rf"{build_alternation(WORDS['venue_suffix'])}$")
CATEGORY_SUFFIX_PATTERN = re.compile(rf"{build_alternation(WORDS['heading_suffix'])}$")
_DESCRIPTION_PATTERN = re.compile(
    rf"^{build_alternation(WORDS['description_prefix'])}|[,。]|[、+.].*[、+.]"
)
_SIZE_LIST_PATTERN = re.compile(rf"(?:{SIZE_REGEX}[\s/]*)+")
UNIT_LABEL_PATTERN = re.compile(rf"\(?元?\s*[/每一1]?\s*({UNIT_REGEX})\)?")


@dataclass(frozen=True)
class TextInfo:
    role: Role
    # From 0 to 1: how much the text reads as a food or drink name.
    dish_score: float = 0.0
    # Set for a name too, such as 特色炒饭, which is a heading unless it has a price.
    is_heading: bool = False

    @property
    def is_food(self) -> bool:
        return self.dish_score >= MIN_FOOD_SCORE


def get_bare_name(text: str) -> str:
    """Return `text` without its remarks in brackets, spaces and decorative slashes."""
    return remove_spacing_slashes(_BRACKET_PATTERN.sub("", text).replace(" ", ""))


def remove_spacing_slashes(name: str) -> str:
    """Return 店长推荐 for 店/长/推/荐."""
    return name[::2] if _SPACING_SLASH_PATTERN.fullmatch(name) else name


def classify_texts(segments: list[Segment], lexicon: DishLexicon) -> dict[Segment, TextInfo]:
    """Return the role of each text, by its words and then by its font size."""
    texts = {s: classify_text(s.text, lexicon) for s in segments if not s.prices}
    names = sorted((t for t in texts if texts[t].role == "name"), key=attrgetter("font_size"))
    if not names:
        return texts
    # The upper quartile is the size of the names even where half of these texts are small print.
    min_heading_size = MIN_HEADING_FONT_RATIO * names[len(names) * 3 // 4].font_size
    for text, info in texts.items():
        if text.font_size > min_heading_size and info.is_heading:
            texts[text] = replace(info, role="heading")
        elif text.font_size > min_heading_size and text.text in WORDS["tag"]:
            texts[text] = replace(info, is_heading=True)
    for text in _find_small_print(names, texts, price_count=len(segments) - len(texts)):
        texts[text] = TextInfo("description")
    return texts


def _find_small_print(
    names: list[Segment], texts: dict[Segment, TextInfo], price_count: int
) -> list[Segment]:
    """Return the smaller `names`, which are sorted by size, if larger dishes match the prices."""
    if not MIN_STYLE_SAMPLE_COUNT <= price_count < len(names):
        return []
    max_size = MAX_SMALL_STYLE_RATIO * names[-price_count // 2].font_size
    small = [
        text
        for text, info in texts.items()
        if text.font_size < max_size and info.role in ("name", "description")
    ]
    dish_count = sum(
        name.font_size >= max_size and texts[name].role == "name" and texts[name].is_food
        for name in names
    )
    prose_count = sum(
        texts[text].role == "description" or not texts[text].is_food for text in small
    )
    has_prose = prose_count >= max(MIN_STYLE_SAMPLE_COUNT, MIN_PROSE_SHARE * len(small))
    return small if has_prose and dish_count >= MIN_DISHES_PER_PRICE * price_count else []


def classify_text(text: str, lexicon: DishLexicon) -> TextInfo:
    name = get_bare_name(text)
    role = _find_non_dish_role(text, name, lexicon)
    if role:
        # A combination such as 汉堡+薯条+可乐 is a dish if it has a price of its own.
        return TextInfo(role, lexicon.score_dish_name(name) if "+" in name else 0.0)
    score = lexicon.score_dish_name(name)
    is_category = CATEGORY_SUFFIX_PATTERN.search(name) is not None
    is_heading = is_category or lexicon.translate_section(name) is not None
    can_be_dish = not is_category and score >= MIN_FOOD_SCORE
    return TextInfo("heading" if is_heading and not can_be_dish else "name", score, is_heading)


def _is_tier_label(text: str) -> bool:
    """Return whether `text` is a tier such as 会员价, and not also a tag or a filler."""
    return text in PRICE_TIERS and text not in WORDS["tag"] and text not in WORDS["filler"]


def _find_non_dish_role(text: str, name: str, lexicon: DishLexicon) -> Role | None:
    if _SIZE_LIST_PATTERN.fullmatch(name or text.strip("()")) or _is_tier_label(text):
        return "price_label"
    if not has_han(text):
        return "filler" if text.isdigit() else "translation"
    if BADGE_PATTERN.fullmatch(text) or UNIT_LABEL_PATTERN.fullmatch(text):
        return "badge"
    if find_fee_type(name):
        return "fee"
    if _NOTICE_PATTERN.search(_RESERVATION_PATTERN.sub("", name)):
        return "description" if _INGREDIENT_WARNING_PATTERN.search(name) else "notice"
    han_count = len(HAN_PATTERN.findall(name))
    if han_count == 0 or _QUANTITY_PATTERN.fullmatch(name):
        return "description"
    if name in WORDS["filler"] or name in WORDS["tag"] or _VENUE_PATTERN.search(name):
        return "filler"
    if han_count > MAX_NAME_LENGTH or _DESCRIPTION_PATTERN.search(name):
        return None if lexicon.is_known_dish(name) else "description"
    return None
