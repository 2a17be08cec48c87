"""A chart parser that finds the cheapest reading of one clause as terms and patterns."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import accumulate, pairwise
from typing import Generic, TypeVar

import rjieba

from mingbai.chinese import has_han
from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.phrases.negation import LIST_SEPARATORS, NEGATION_PATTERN, PROHIBITION_PATTERN
from mingbai.lexicon.phrases.notation import (
    VALUE_EXPRESSIONS,
    PartOfSpeech,
    format_value,
    get_slot_type,
)
from mingbai.lexicon.places import find_places, romanize_name, romanize_place
from mingbai.lexicon.term_index import TermIndex

EntryT = TypeVar("EntryT")

# A whole term is cheaper than a pattern, and a pattern is cheaper than its parts in sequence.
TERM_COST = 1.0
PATTERN_COST = 0.4
VALUE_SLOT_COST = 0.65
UNTYPED_SLOT_COST = 0.1
# Makes a slot end early where the rest of the clause has a reading of its own.
NESTED_STATEMENT_COST = 0.5
# These favor the pattern that takes in its neighbors. They keep a list inside the scope of its
# negation (禁止吸烟、饮食) or its predicate (G1次、G3次停运).
TRANSITION_COSTS: dict[tuple[PartOfSpeech, PartOfSpeech], float] = {
    ("statement", "noun"): 0.5,
    ("statement", "verb"): 0.5,
    ("noun", "statement"): 0.3,
    ("verb", "statement"): 0.3,
    ("noun", "verb"): 0.2,
    ("verb", "verb"): 0.2,
    ("noun", "noun"): 0.05,
}
# Higher than the cost of an unknown word: a gloss is better than a lost negation.
BROKEN_SCOPE_COST = 8.0
ROMANIZED_CHARACTER_COST = 0.7
UNKNOWN_WORD_COST = 1.0
UNKNOWN_CHARACTER_COST = 1.5
# By length. A dictionary word such as 留学生 is cheaper than a term plus an unknown character.
DICTIONARY_WORD_COSTS = {2: 3.0, 3: 3.3, 4: 4.0}
# Paid for reading an unknown word as another part of speech than the tagger's.
RETAGGING_COST = 0.3
# Paid on each side of a boundary inside a two-character word, such as 出口 in 进出口.
WORD_SPLIT_COST = 1.0
MAX_PATTERN_LENGTH = 24

# Text other than Han is read as a whole run, or in tokens if a pattern needs a part of it.
_LITERAL_PATTERNS = (
    re.compile(r"[^\u3400-\u9fff、]+"),
    re.compile(r"[A-Za-z0-9]+(?:[.:,][0-9]+)*|[^\u3400-\u9fff]"),
)
_VALUE_PATTERNS = {name: re.compile(VALUE_EXPRESSIONS[name]) for name in ("date", "time")}


@dataclass(frozen=True)
class Rule(Generic[EntryT]):
    entry: EntryT
    english: str
    part_of_speech: PartOfSpeech


@dataclass(frozen=True)
class Node(Generic[EntryT]):
    """A span of the clause. `english` is None for an unknown word, a template for a pattern."""

    start: int
    end: int
    cost: float
    english: str | None
    part_of_speech: PartOfSpeech = "noun"
    entry: EntryT | None = None
    slots: tuple[tuple[str, tuple["Node[EntryT]", ...]], ...] = ()
    is_place: bool = False

    @property
    def has_unknown_end(self) -> bool:
        last_child = self.slots[-1][1][-1] if self.slots else None
        if last_child is None or last_child.end < self.end:
            return self.english is None
        return last_child.has_unknown_end


Reading = tuple[float, tuple[Node[EntryT], ...]]
SlotSpans = dict[str, tuple[int, int]]
Pattern = tuple[re.Pattern[str], Rule[EntryT]]


class ClauseParser(Generic[EntryT]):
    def __init__(
        self, text: str, terms: TermIndex[list[Rule[EntryT]]], patterns: Sequence[Pattern[EntryT]]
    ) -> None:
        self._text = text
        self._patterns = patterns
        words = rjieba.tag(text)
        starts = accumulate((len(word) for word, _ in words), initial=0)
        self._words = [(start, *word) for start, word in zip(starts, words, strict=False)]
        self._split_indexes = {
            start + 1 for start, word, _ in self._words if len(word) == 2 and not word.isascii()
        }
        self._nodes_by_end: dict[int, list[Node[EntryT]]] = defaultdict(list)
        # The cheapest reading of each (start, end, slot type).
        self._readings: dict[tuple[int, int, str], Reading[EntryT]] = {}
        markers = [m.span() for m in PROHIBITION_PATTERN.finditer(text) if m.end() < len(text)]
        for node in (*self._create_known_nodes(terms), *self._create_unknown_nodes()):
            # A prohibition that is read as a word on its own has no scope.
            is_marker = any(node.start <= start < node.end <= end for start, end in markers)
            cost = node.cost + BROKEN_SCOPE_COST
            self._nodes_by_end[node.end].append(replace(node, cost=cost) if is_marker else node)

    def parse_nodes(self) -> tuple[Node[EntryT], ...]:
        """Return the top-level nodes of the cheapest reading, which cover the whole clause."""
        for end in sorted(self._nodes_by_end):
            first_start = max(end - MAX_PATTERN_LENGTH, 0) if self._patterns else end
            for start in range(end - 1, first_start - 1, -1):
                self._add_pattern_node(start, end)
                self._add_readings(start, end)
            if first_start > 0:
                self._add_readings(0, end)
        return self._readings[0, len(self._text), "x"][1]

    def _compute_split_cost(self, start: int, end: int) -> float:
        return WORD_SPLIT_COST * ((start in self._split_indexes) + (end in self._split_indexes))

    def _create_known_nodes(self, terms: TermIndex[list[Rule[EntryT]]]) -> Iterator[Node[EntryT]]:
        indexes = range(len(self._text))
        matches = [match for start in indexes for match in terms.find_matches_at(self._text, start)]
        for match in matches:
            cost = TERM_COST + self._compute_split_cost(match.start, match.end)
            for rule in match.value:
                yield Node(
                    match.start, match.end, cost, rule.english, rule.part_of_speech, rule.entry
                )
        for place in find_places(self._text):
            # A word across either end of the suffix shows a common noun, as in 美食街 and 路面.
            name_end = place.start + place.romanized_length
            is_in_term = any(match.start < name_end < match.end for match in matches)
            if place.romanized_length and (is_in_term or place.end in self._split_indexes):
                continue
            cost = TERM_COST + self._compute_split_cost(place.start, place.end)
            cost += ROMANIZED_CHARACTER_COST * place.romanized_length
            yield Node(place.start, place.end, cost, place.english, is_place=True)
        for pattern in _LITERAL_PATTERNS:
            for literal in pattern.finditer(self._text):
                yield Node(*literal.span(), TERM_COST, literal[0].replace("、", ","))
        for slot_type, pattern in _VALUE_PATTERNS.items():
            for value in pattern.finditer(self._text):
                yield Node(*value.span(), TERM_COST, format_value(slot_type, value[0]))

    def _create_unknown_nodes(self) -> Iterator[Node[EntryT]]:
        verb_spans = {(start, start + len(word)) for start, word, tag in self._words if tag == "v"}
        for (start, end), word_cost in self._compute_word_costs().items():
            cost = word_cost + self._compute_split_cost(start, end)
            is_verb = (start, end) in verb_spans
            yield Node(start, end, cost + RETAGGING_COST * is_verb, None, "noun")
            yield Node(start, end, cost + RETAGGING_COST * (not is_verb), None, "verb")

    def _compute_word_costs(self) -> dict[tuple[int, int], float]:
        """Return the cost of each span that can be read as one word outside the entries."""
        words = [(start, word) for start, word, _ in self._words] + list(enumerate(self._text))
        costs = {
            (start, start + len(word)): UNKNOWN_WORD_COST + UNKNOWN_CHARACTER_COST * len(word)
            for start, word in words
            if all(map(has_han, word))
        }
        has_word = load_dictionary().has_word
        for length, cost in DICTIONARY_WORD_COSTS.items():
            for start in range(len(self._text) - length + 1):
                word = self._text[start : start + length]
                if has_word(word) and all(map(has_han, word)) and not NEGATION_PATTERN.search(word):
                    costs[start, start + length] = cost
        return costs

    def _add_readings(self, start: int, end: int) -> None:
        """Extend each reading that begins at `start` by a node that ends at `end`."""
        for node in self._nodes_by_end[end]:
            if node.start < start:
                continue
            is_statement = node.part_of_speech == "statement"
            if node.start == start:
                for slot_type in ("x", node.part_of_speech):
                    self._offer_reading((start, end, slot_type), (0, ()), node)
                continue
            slot_types = ["x"] if is_statement else ["x", "verb", node.part_of_speech]
            for slot_type in slot_types:
                if prefix := self._readings.get((start, node.start, slot_type)):
                    self._offer_reading((start, end, slot_type), prefix, node)

    def _offer_reading(
        self, key: tuple[int, int, str], prefix: Reading[EntryT], node: Node[EntryT]
    ) -> None:
        cost = prefix[0] + node.cost
        if prefix[1]:
            previous = prefix[1][-1]
            cost += TRANSITION_COSTS.get((previous.part_of_speech, node.part_of_speech), 0)
            if previous.part_of_speech == "statement" and self._is_scope_broken(previous, node):
                cost += BROKEN_SCOPE_COST
        if key not in self._readings or cost < self._readings[key][0] - 1e-6:
            self._readings[key] = (cost, (*prefix[1], node))

    def _is_scope_broken(self, statement: Node[EntryT], node: Node[EntryT]) -> bool:
        """Return whether `node` may be part of a prohibition that `statement` begins."""
        if not PROHIBITION_PATTERN.search(self._text, statement.start, statement.end):
            return False
        # An unknown word may be an adverb of what follows it, as in 请勿 + 猛力 + 拉门.
        if node.part_of_speech == "verb" or node.english is None or statement.has_unknown_end:
            return True
        return self._is_separator(node)

    def _is_separator(self, node: Node[EntryT]) -> bool:
        return self._text[node.start : node.end] in LIST_SEPARATORS

    def _add_pattern_node(self, start: int, end: int) -> None:
        """Add the cheapest pattern of each part of speech that matches exactly this span."""
        cheapest: dict[PartOfSpeech, Node[EntryT]] = {}
        costs: dict[PartOfSpeech, float] = defaultdict(lambda: math.inf)
        for expression, rule in self._patterns:
            if (match := expression.fullmatch(self._text, start, end)) is None:
                continue
            for spans in _list_slot_spans(match):
                node = self._create_pattern_node(match, spans, rule)
                if node and node.cost < costs[node.part_of_speech]:
                    cheapest[node.part_of_speech] = node
                    costs[node.part_of_speech] = node.cost
        self._nodes_by_end[end] += cheapest.values()

    def _create_pattern_node(
        self, match: re.Match[str], spans: SlotSpans, rule: Rule[EntryT]
    ) -> Node[EntryT] | None:
        cost = PATTERN_COST + self._compute_split_cost(*match.span())
        slots = []
        for slot_name, span in spans.items():
            reading = self._read_slot(get_slot_type(slot_name), *span)
            if reading is None:
                return None
            cost += reading[0]
            slots.append((slot_name, reading[1]))
        return Node(
            *match.span(), cost, rule.english, rule.part_of_speech, rule.entry, tuple(slots)
        )

    def _read_slot(self, slot_type: str, start: int, end: int) -> Reading[EntryT] | None:
        if slot_type in VALUE_EXPRESSIONS:
            english = format_value(slot_type, self._text[start:end])
            return VALUE_SLOT_COST, (Node(start, end, VALUE_SLOT_COST, english),)
        if slot_type in ("place", "name"):
            return self._read_name(slot_type, start, end)
        is_typed = slot_type in ("noun", "verb")
        reading = self._readings.get((start, end, slot_type if is_typed else "x"))
        if (
            reading is None
            or self._is_separator(reading[1][0])
            or self._is_separator(reading[1][-1])
        ):
            return None
        if is_typed:
            return reading
        statement_count = sum(node.part_of_speech == "statement" for node in reading[1])
        return reading[0] + UNTYPED_SLOT_COST + NESTED_STATEMENT_COST * statement_count, reading[1]

    def _read_name(self, slot_type: str, start: int, end: int) -> Reading[EntryT] | None:
        for node in self._nodes_by_end[end]:
            if node.start == start and node.is_place:
                return node.cost, (node,)
        romanize = romanize_place if slot_type == "place" else romanize_name
        if (english := romanize(self._text[start:end])) is None:
            return None
        cost = TERM_COST + ROMANIZED_CHARACTER_COST * (end - start)
        cost += self._compute_split_cost(start, end)
        return cost, (Node(start, end, cost, english, is_place=slot_type == "place"),)


def _list_slot_spans(match: re.Match[str]) -> list[SlotSpans]:
    """Return the spans of the slots of `match`, once per division of two adjacent phrase slots."""
    spans = {slot_name: match.span(slot_name) for slot_name in match.re.groupindex}
    for first, second in pairwise(spans):
        has_value = any(get_slot_type(name) in VALUE_EXPRESSIONS for name in (first, second))
        if spans[first][1] == spans[second][0] and not has_value:
            start, end = spans[first][0], spans[second][1]
            return [
                spans | {first: (start, index), second: (index, end)}
                for index in range(start + 1, end)
            ]
    return [spans]
