"""Division of a line into clauses, and their composition as English."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Generic, Self, TypeVar

from pydantic import model_validator

from mingbai.chinese import HAN_PATTERN, has_han, normalize_chinese
from mingbai.lexicon.loading import LexiconEntry
from mingbai.lexicon.phrases.negation import join_prohibited_items
from mingbai.lexicon.phrases.notation import (
    PHRASE_SLOT_TYPES,
    SLOT_PATTERN,
    VALUE_EXPRESSIONS,
    compile_pattern,
    expand_alternatives,
    get_slot_type,
    parse_english,
)
from mingbai.lexicon.phrases.parser import ClauseParser, Node, Rule
from mingbai.lexicon.phrases.writer import EnglishWriter, PhraseMatch, Translator, capitalize_first
from mingbai.lexicon.term_index import TermIndex
from mingbai.translation.phrasebook import match_phrasebook
from mingbai.translation.sentences import split_sentences
from mingbai.translation.tokens import tokenize_text

_CLAUSE_DELIMITER_PATTERN = re.compile(
    r"((?:[。;!?()|·•]|(?<!\d)[,:]|[,:](?!\d)|(?<=[\u3400-\u9fff])\.)[ ]*)"
)
_IGNORED_PATTERN = re.compile(
    r"[“”\"「」『』《》【\[\]]|(?<=[\u3400-\u9fff])\s+|\s+(?=[\u3400-\u9fff])"
)
# The end of a field name, as in 【用法用量】口服.
_FIELD_END_PATTERN = re.compile("】:?")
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
class Composition(Generic[EntryT]):
    english: str
    # From left to right; a pattern comes before the entries in its slots.
    matches: tuple[PhraseMatch[EntryT], ...]
    # The English names of the places in the line.
    places: tuple[str, ...]
    # The share of Han characters that entries, values and names cover; 1 without Han characters.
    coverage: float
    is_word_by_word: bool


@dataclass(frozen=True)
class _Clause(Generic[EntryT]):
    text: str
    # Empty if `text` has no Han characters.
    nodes: tuple[Node[EntryT], ...]
    delimiter: str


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
        self._verbs = {
            term
            for term, rules in rules_by_term.items()
            if any(rule.part_of_speech == "verb" for rule in rules)
        }
        # A pattern is only tried on a clause that contains its longest literal.
        self._anchors = TermIndex(dict(templates_by_anchor))

    def compose_english(
        self, text: str, translate_to_english: Translator | None = None, has_model: bool = True
    ) -> Composition[EntryT]:
        """Translate `text`, handing what the entries do not cover to `translate_to_english`.

        Without `translate_to_english`, uncovered words stay in Chinese, which is enough to read
        `matches` and `coverage`. Unless `has_model`, only the phrasebook can give a
        fluent translation of the whole text, so no other is requested.
        """
        normalized_text = _IGNORED_PATTERN.sub("", normalize_chinese(text)).strip()
        normalized_text = _FIELD_END_PATTERN.sub(":", normalized_text.removesuffix("】"))
        parts = _CLAUSE_DELIMITER_PATTERN.split(
            join_prohibited_items(normalized_text, self.terms.values_by_term, self._verbs)
        )
        clauses = [
            _Clause(text, self._parse_clause(text) if has_han(text) else (), delimiter.strip())
            for text, delimiter in zip(parts[::2], [*parts[1::2], ""], strict=True)
        ]
        composition = _compose_clauses(clauses, None)
        if translate_to_english is None or not composition.is_word_by_word:
            return composition
        # An uncovered part is often the whole text again.
        translate_once = cache(translate_to_english)
        if has_model or _is_in_phrasebook(normalized_text):
            translation = translate_once(normalized_text)
            if translation.method != "gloss":
                return replace(composition, english=translation.target, is_word_by_word=False)
        return _compose_clauses(clauses, translate_once)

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


def _is_in_phrasebook(text: str) -> bool:
    return all(
        match_phrasebook(tokenize_text(sentence.body, "zh"), "zh", sentence.mark)
        for sentence in split_sentences(text)
        if has_han(sentence.body)
    )


def _compose_clauses(
    clauses: Sequence[_Clause[EntryT]], translate_to_english: Translator | None
) -> Composition[EntryT]:
    writer: EnglishWriter[EntryT] = EnglishWriter(translate_to_english)
    english = ""
    for clause in clauses:
        if clause.nodes:
            english = writer.append_clause(english, clause.text, clause.nodes)
        else:
            english += clause.text
        english += _ENGLISH_DELIMITERS.get(clause.delimiter, f"{clause.delimiter} ")
    english = re.sub(r" +(?=[ ,.)])", "", english).strip(" ,.")
    han_count = sum(len(HAN_PATTERN.findall(clause.text)) for clause in clauses)
    return Composition(
        english=capitalize_first(english) if has_han(clauses[0].text[:1]) else english,
        matches=tuple(writer.matches),
        places=tuple(writer.places),
        coverage=1 - sum(map(len, writer.unknown_runs)) / han_count if han_count else 1.0,
        is_word_by_word=writer.is_word_by_word,
    )
