"""Composition of English from terms and slot patterns, shared by signs and screenshots.

`zh` lists alternatives with "|" and groups with "(a|b|)". It may hold slots, which `en` repeats:

    {n} {time} {date} {code}   a value; printed digits and letters are kept
    {place} {name}             a place name or another proper name, romanized if unlisted
    {x} {y}                    any nested phrase
    {noun} {verb}              a nested phrase of that part of speech

A second slot of one type takes a digit, as in {n2}. `en` is a verb if it begins with "to ", a
complete statement if it ends with a period, and otherwise a noun. Neither marker is output.
Of two entries for the same text and part of speech, the earlier one wins.
"""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Generic, Self, TypeVar

from pydantic import model_validator

from mingbai.chinese import HAN_PATTERN, has_han, normalize_chinese
from mingbai.lexicon.loading import LexiconEntry
from mingbai.lexicon.phrase_parser import ClauseParser, Node, Rule
from mingbai.lexicon.phrase_patterns import (
    PHRASE_SLOT_TYPES,
    SLOT_PATTERN,
    VALUE_EXPRESSIONS,
    compile_pattern,
    expand_alternatives,
    fill_slots,
    get_slot_type,
    parse_english,
)
from mingbai.lexicon.term_index import TermIndex
from mingbai.translation.schemas import Translation

Translator = Callable[[str], Translation]

# More words than this in sequence, with no pattern to order them, are only a gloss.
MAX_COMPOUND_WORD_COUNT = 3

NEGATION_PATTERN = re.compile("[不无未非勿禁莫没]|谢绝|停止|暂停|取消")
_CLAUSE_DELIMITER_PATTERN = re.compile(
    r"((?:[。;!?()|·•]|(?<!\d)[,:]|[,:](?!\d)|(?<=[\u3400-\u9fff])\.)[ ]*)"
)
_IGNORED_PATTERN = re.compile(
    r"[“”\"「」『』《》【】\[\]]|(?<=[\u3400-\u9fff])\s+|\s+(?=[\u3400-\u9fff])"
)
_ENGLISH_DELIMITERS = {"。": ". ", "(": " (", "|": " | ", "·": " · ", "•": " · "}


class PhraseEntry(LexiconEntry):
    """A term or a pattern. Subclasses add what a match means to their interpreter."""

    zh: str
    en: str

    @model_validator(mode="after")
    def validate_slots(self) -> Self:
        english_slots = set(SLOT_PATTERN.findall(self.en))
        for slot_type in map(get_slot_type, english_slots):
            if slot_type not in (*VALUE_EXPRESSIONS, *PHRASE_SLOT_TYPES):
                raise ValueError(f"en={self.en!r} has the unknown slot type {slot_type!r}")
        for template in expand_alternatives(self.zh):
            if not template or set(SLOT_PATTERN.findall(template)) != english_slots:
                raise ValueError(f"zh={template!r} and en={self.en!r} have different slots")
        return self


EntryT = TypeVar("EntryT", bound=PhraseEntry)


@dataclass(frozen=True)
class PhraseMatch(Generic[EntryT]):
    entry: EntryT
    # The matched part of the normalized line.
    text: str
    english: str
    # The English of each slot, by slot name.
    slots: Mapping[str, str]
    # A negation precedes the match in its sentence, so the entry's usual meaning may not apply.
    is_negated: bool


@dataclass(frozen=True)
class Composition(Generic[EntryT]):
    english: str
    # From left to right; a pattern comes before the entries in its slots.
    matches: tuple[PhraseMatch[EntryT], ...]
    # The English names of the places in the line.
    places: tuple[str, ...]
    # The share of Han characters that entries, values and names cover; 1 without Han characters.
    coverage: float
    is_word_by_word: bool


class PhraseComposer(Generic[EntryT]):
    def __init__(self, entries: Iterable[EntryT]) -> None:
        rules_by_term: dict[str, list[Rule[EntryT]]] = defaultdict(list)
        templates_by_anchor: dict[str, list[tuple[int, str, Rule[EntryT]]]] = defaultdict(list)
        for index, entry in enumerate(entries):
            rule = Rule(entry, *parse_english(entry.en))
            for template in expand_alternatives(entry.zh):
                if SLOT_PATTERN.search(template):
                    anchor = max(SLOT_PATTERN.split(template)[::2], key=len)
                    templates_by_anchor[anchor].append((index, template, rule))
                else:
                    rules_by_term[template].append(rule)
        self.terms = TermIndex(dict(rules_by_term))
        # A pattern is only tried on a clause that contains its longest literal.
        self._anchors = TermIndex(dict(templates_by_anchor))

    def compose_english(
        self, text: str, translate_to_english: Translator | None = None
    ) -> Composition[EntryT]:
        """Translate `text`, handing what the entries do not cover to `translate_to_english`.

        Without `translate_to_english`, uncovered words stay in Chinese, which is enough to read
        `matches` and `coverage`.
        """
        normalized_text = _IGNORED_PATTERN.sub("", normalize_chinese(text)).strip()
        writer: _EnglishWriter[EntryT] = _EnglishWriter(translate_to_english)
        parts = _CLAUSE_DELIMITER_PATTERN.split(normalized_text)
        english = ""
        for clause, delimiter in zip(parts[::2], [*parts[1::2], ""], strict=True):
            delimiter = delimiter.strip()
            if has_han(clause):
                english = writer.append_clause(english, clause, self._parse_clause(clause))
            else:
                english += clause
            english += _ENGLISH_DELIMITERS.get(delimiter, f"{delimiter} ")
        english = re.sub(r" +(?=[ ,.)])", "", english).strip(" ,.")
        is_word_by_word = writer.is_word_by_word
        if is_word_by_word and translate_to_english:
            translation = translate_to_english(normalized_text)
            if translation.method != "gloss":
                english, is_word_by_word = translation.target, False
        han_count = len(HAN_PATTERN.findall(normalized_text))
        return Composition(
            english=capitalize_first(english) if has_han(normalized_text[:1]) else english,
            matches=tuple(writer.matches),
            places=tuple(writer.places),
            coverage=1 - writer.unknown_count / han_count if han_count else 1.0,
            is_word_by_word=is_word_by_word,
        )

    def _parse_clause(self, clause: str) -> tuple[Node[EntryT], ...]:
        candidates = {
            (index, template): rule
            for start in range(len(clause))
            for anchor in self._anchors.find_matches_at(clause, start)
            for index, template, rule in anchor.value
        }
        expressions = (
            (compile_pattern(template), candidates[index, template])
            for index, template in sorted(candidates)
        )
        patterns = [pattern for pattern in expressions if pattern[0].search(clause)]
        return ClauseParser(clause, self.terms, patterns).parse_nodes()


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


class _EnglishWriter(Generic[EntryT]):
    """Renders parsed clauses and records what they matched."""

    def __init__(self, translate_to_english: Translator | None) -> None:
        self._translate_to_english = translate_to_english
        self._clause = ""
        self._sentence_start = 0
        self.matches: list[PhraseMatch[EntryT]] = []
        self.places: list[str] = []
        self.unknown_count = 0
        self.is_word_by_word = False

    def append_clause(self, english: str, clause: str, nodes: tuple[Node[EntryT], ...]) -> str:
        self._clause, self._sentence_start = clause, 0
        clause_english = self._render_nodes(nodes)
        if nodes[0].part_of_speech == "statement" and english.endswith(", "):
            english = english.removesuffix(", ") + ". "
        is_sentence_start = english.endswith((". ", "! ", "? "))
        return english + (capitalize_first(clause_english) if is_sentence_start else clause_english)

    def _render_nodes(self, nodes: tuple[Node[EntryT], ...]) -> str:
        english = ""
        word_count = 0
        is_after_statement = False
        for node in _merge_unknown_nodes(nodes):
            node_english = self._render_node(node)
            is_statement = node.part_of_speech == "statement"
            if english and (is_statement or is_after_statement) and node_english != ",":
                english = f"{english.rstrip(' ,')}. {capitalize_first(node_english)}"
            else:
                english = f"{english} {node_english}".strip()
            is_word = has_han(self._clause[node.start : node.end]) and not is_statement
            word_count = word_count + 1 if is_word else 0
            self.is_word_by_word |= word_count > MAX_COMPOUND_WORD_COUNT
            is_after_statement = is_statement
        return english

    def _render_node(self, node: Node[EntryT]) -> str:
        text = self._clause[node.start : node.end]
        if node.english is None:
            self.unknown_count += len(text)
            self.is_word_by_word = True
            translate = self._translate_to_english
            return translate(text).target.rstrip(".") if translate else text
        if node.is_place:
            self.places.append(node.english)
        if node.entry is None:
            return node.english
        match_index = len(self.matches)
        is_negated = bool(NEGATION_PATTERN.search(self._clause, self._sentence_start, node.start))
        slots = {name: self._render_nodes(nodes) for name, nodes in node.slots}
        english = fill_slots(node.english, slots)
        if node.part_of_speech == "statement":
            english = capitalize_first(english) if has_han(text[0]) else english
            self._sentence_start = node.end
        self.matches.insert(match_index, PhraseMatch(node.entry, text, english, slots, is_negated))
        return english


def _merge_unknown_nodes(nodes: tuple[Node[EntryT], ...]) -> list[Node[EntryT]]:
    merged: list[Node[EntryT]] = []
    for node in nodes:
        if merged and node.english is None and merged[-1].english is None:
            merged[-1] = Node(merged[-1].start, node.end, 0, None)
        else:
            merged.append(node)
    return merged
