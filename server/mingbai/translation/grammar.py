"""The phrasebook and vocabulary files, compiled to one pattern trie for each source language.

docs/translation.md describes the entry syntax.
"""

import itertools
import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from functools import cache

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.translation.tokens import COMMA, Language, tokenize_pattern

SLOT_PATTERN = re.compile(r"<([a-z_]+)[0-9]?>")
# These markers shape the output and match nothing in the input.
OUTPUT_MARKERS = frozenset({"~s", "~pl", "~sg", "~obj", "~bare", "~def"})
CLAUSE_CATEGORIES = frozenset({"statement", "question"})
# These mean something only inside a pattern: the "can" in "two cans", the minutes of a time.
BOUND_CATEGORIES = frozenset(
    {"hour", "minute", "spoken_clock", "unit", "pill", "guest", "stop", "food_form"}
    | {"declarative", "condition_clause", "fee", "plain_noun"}
)

# The cheapest parse wins, so an entry that spells a sentence out beats one with slots.
CATEGORY_INCLUSION_COST = 0.1
ALTERNATIVE_WORDING_COST = 0.01
ENTRY_ORDER_COST = 1e-7

_SEPARATOR_PATTERN = re.compile(r" (=|=>|<=) ")
_CHOICE_PATTERN = re.compile(r"\(([^()]*/[^()]*)\)")
_LEADING_ARTICLE_PATTERN = re.compile(r"^an? (?=\w+$)")
_SOURCE_LANGUAGES: dict[str, tuple[Language, ...]] = {
    "=": ("en", "zh"),
    "=>": ("en",),
    "<=": ("zh",),
}


class EntryGroup(LexiconEntry):
    category: str
    is_exact: bool = True
    cost: float = 1
    entries: list[str]


@dataclass(frozen=True, slots=True)
class Rule:
    category: str
    slots: tuple[str, ...]
    """The slots of the source pattern, such as "<food2>", in its order."""
    template: str
    """The target wording."""
    cost: float
    is_exact: bool


@dataclass(slots=True)
class TrieNode:
    by_symbol: dict[str, "TrieNode"] = field(default_factory=dict)
    by_category: dict[str, "TrieNode"] = field(default_factory=dict)
    rules: list[Rule] = field(default_factory=list)


class Grammar:
    """The rules that translate from `language`."""

    def __init__(self, language: Language, groups: Iterable[EntryGroup]) -> None:
        self.language = language
        self.root = TrieNode()
        self.symbols: set[str] = set()
        entries = [(group, entry) for group in groups for entry in group.entries]
        for index, (group, entry) in enumerate(entries):
            self._add_entry(group, entry, index * ENTRY_ORDER_COST)

    def has_term(self, symbols: Iterable[str]) -> bool:
        """Return whether `symbols` are a vocabulary entry, as opposed to a sentence."""
        node = self.root
        for symbol in symbols:
            if symbol not in node.by_symbol:
                return False
            node = node.by_symbol[symbol]
        return bool({rule.category for rule in node.rules} - CLAUSE_CATEGORIES - BOUND_CATEGORIES)

    def _add_entry(self, group: EntryGroup, entry: str, order_cost: float) -> None:
        english, separator, chinese = split_entry(entry)
        if self.language not in _SOURCE_LANGUAGES[separator]:
            return
        source, target = (english, chinese) if self.language == "en" else (chinese, english)
        template = next(expand_wordings(target))
        category = group.category
        if category == "sentence":
            category = "question" if template.endswith(("?", "？")) else "statement"
        for index, wording in enumerate(expand_wordings(source)):
            cost = order_cost + (ALTERNATIVE_WORDING_COST if index else 0)
            for symbols in self._get_symbol_sequences(wording):
                slots = tuple(symbol for symbol in symbols if symbol.startswith("<"))
                is_inclusion = len(symbols) == len(slots) == 1 and group.cost == 1
                base_cost = CATEGORY_INCLUSION_COST if is_inclusion else group.cost
                rule = Rule(category, slots, template, base_cost + cost, group.is_exact)
                self._insert_rule(symbols, rule)

    def _get_symbol_sequences(self, wording: str) -> list[list[str]]:
        """Return the symbols of `wording`, and the same without commas if it has other words."""
        pattern = unicodedata.normalize("NFKC", _LEADING_ARTICLE_PATTERN.sub("", wording))
        tokens = tokenize_pattern(pattern, self.language)
        symbols = [token.text for token in tokens if token.text not in OUTPUT_MARKERS]
        words = [symbol for symbol in symbols if symbol != COMMA]
        if len(words) < len(symbols) and not all(word.startswith("<") for word in words):
            return [symbols, words]
        return [symbols] if symbols else []

    def _insert_rule(self, symbols: list[str], rule: Rule) -> None:
        node = self.root
        for symbol in symbols:
            slot = SLOT_PATTERN.fullmatch(symbol) if symbol.startswith("<") else None
            children, key = (node.by_category, slot[1]) if slot else (node.by_symbol, symbol)
            if key not in children:
                children[key] = TrieNode()
            node = children[key]
        node.rules.append(rule)
        self.symbols.update(symbols)


def split_entry(entry: str) -> tuple[str, str, str]:
    """Return the English side, the separator and the Chinese side of `entry`."""
    parts = _SEPARATOR_PATTERN.split(entry)
    if len(parts) != 3:
        raise ValueError(f"Expected exactly one of =, => and <= in the entry {entry!r}")
    return parts[0], parts[1], parts[2]


def expand_wordings(side: str) -> Iterator[str]:
    """Yield each wording of "a (b/c) | d": "a b" (the one to output), "a c", then "d"."""
    for wording in side.split("|"):
        parts = _CHOICE_PATTERN.split(wording)
        choices = [part.split("/") if index % 2 else [part] for index, part in enumerate(parts)]
        for combination in itertools.product(*choices):
            yield " ".join("".join(combination).split())


@cache
def load_entry_groups() -> list[EntryGroup]:
    patterns = ("phrasebook/*.yaml", "vocabulary/*.yaml")
    return [group for pattern in patterns for group in load_entries(pattern, EntryGroup)]


@cache
def load_grammar(language: Language) -> Grammar:
    return Grammar(language, load_entry_groups())
