"""The menu words that are not dishes: units, sizes, price tiers, fees and role words."""

import re
from collections.abc import Iterable
from typing import Literal, TypeVar

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.scan.schemas import PriceUnit

WordRole = Literal[
    "notice",
    "filler",
    "tag",
    "venue_suffix",
    "heading_suffix",
    "description_prefix",
    "set_meal",
    "uniform_price",
    "market_price",
    "sold_out",
    "measure",
    "counter",
]


class TermsEntry(LexiconEntry):
    terms: tuple[str, ...]


class Unit(TermsEntry):
    unit: PriceUnit
    en: str
    note: str | None = None


class Size(TermsEntry):
    zh: str
    en: str
    ends_names: bool = False


class PriceTier(TermsEntry):
    tier: Literal["regular", "special", "original", "member"]
    en: str


class FeeType(TermsEntry):
    names: tuple[str, ...] = ()
    en: str
    unit: PriceUnit


class WordList(TermsEntry):
    role: WordRole


TermsEntryT = TypeVar("TermsEntryT", bound=TermsEntry)


def _load_by_term(file_name: str, entry_type: type[TermsEntryT]) -> dict[str, TermsEntryT]:
    entries = load_entries(f"menu/{file_name}", entry_type)
    return {term: entry for entry in entries for term in entry.terms}


def build_alternation(terms: Iterable[str]) -> str:
    """Return a non-capturing regular expression that matches the longest of `terms`."""
    longest_first = sorted(terms, key=len, reverse=True)
    return f"(?:{'|'.join(re.escape(term) for term in longest_first)})"


UNITS = _load_by_term("units.yaml", Unit)
SIZES = _load_by_term("sizes.yaml", Size)
PRICE_TIERS = _load_by_term("price_tiers.yaml", PriceTier)
FEE_TYPES = _load_by_term("fees.yaml", FeeType)
WORDS = {entry.role: entry.terms for entry in load_entries("menu/words.yaml", WordList)}

UNIT_REGEX = build_alternation(UNITS)
SIZE_REGEX = build_alternation(SIZES)


def find_sizes(text: str) -> list[Size]:
    return [SIZES[term] for term in re.findall(SIZE_REGEX, text)]
