"""Rendering of parsed clauses as English."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

import rjieba

from mingbai.chinese import has_han
from mingbai.lexicon.phrases.negation import (
    LIST_SEPARATORS,
    MODAL_PATTERN,
    NEGATION_PATTERN,
    PROHIBITION_PATTERN,
)
from mingbai.lexicon.phrases.notation import PartOfSpeech, fill_slots
from mingbai.lexicon.phrases.parser import Node
from mingbai.lexicon.places import romanize_name
from mingbai.translation.schemas import Translation

EntryT = TypeVar("EntryT")
Translator = Callable[[str], Translation]

# More words than this in sequence, with no pattern to order them, are only a gloss.
MAX_COMPOUND_WORD_COUNT = 3
MIN_PROSE_LENGTH = 10
MIN_PROSE_UNKNOWN_SHARE = 0.25
PLACE_NAME_TAG = "ns"

_NEGATIVE_TEMPLATE_PATTERN = re.compile(r"(?:Do not|cannot|no longer) \{verb")
# A subject slot can absorb the negation of its predicate, as in 电梯未 + 停用.
_TRAILING_NEGATION_PATTERN = re.compile("[不未没勿][有会再曾]?$")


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


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


class EnglishWriter(Generic[EntryT]):
    """Renders the clauses of one line and records what they matched."""

    def __init__(self, translate_to_english: Translator | None) -> None:
        self._translate_to_english = translate_to_english
        self._clause = ""
        self._sentence_start = 0
        self._is_prose = False
        self._last_part_of_speech: PartOfSpeech = "statement"
        self.matches: list[PhraseMatch[EntryT]] = []
        self.places: list[str] = []
        self.unknown_runs: list[str] = []
        self.is_word_by_word = False

    def append_clause(self, english: str, clause: str, nodes: Sequence[Node[EntryT]]) -> str:
        """Return `english`, which ends with its delimiter, followed by the clause."""
        self._clause, self._sentence_start = clause, 0
        self._is_prose = _is_prose(clause, nodes)
        clause_english = self._render_nodes(nodes)
        if self._translate_to_english and self._is_prose:
            clause_english = _convert_to_fragment(clause, self._translate_to_english(clause).target)
        if nodes[0].part_of_speech == "statement" and english.endswith(", "):
            separator = _get_separator(self._last_part_of_speech, "statement", clause_english)
            english = english.removesuffix(", ") + separator
        self._last_part_of_speech = nodes[-1].part_of_speech
        is_sentence_start = english.endswith((". ", "! ", "? "))
        return english + (capitalize_first(clause_english) if is_sentence_start else clause_english)

    def _render_nodes(self, nodes: Sequence[Node[EntryT]], template: str | None = None) -> str:
        """Return the English of `nodes`: a clause, or a slot of `template` as one sentence."""
        is_slot = template is not None
        is_negative_slot = is_slot and _NEGATIVE_TEMPLATE_PATTERN.search(template or "") is not None
        english = ""
        word_count = 0
        previous: PartOfSpeech = "noun"
        is_after_separator = False
        for node in _merge_unknown_nodes(nodes):
            text = self._clause[node.start : node.end]
            is_prohibited = is_negative_slot or self._is_prohibited(node)
            if english and is_prohibited and text in LIST_SEPARATORS:
                is_after_separator = True
                continue
            node_english = self._render_node(node)
            is_next_verb = node.part_of_speech == "verb" and previous != "noun"
            if english and is_prohibited and (is_after_separator or is_next_verb):
                # After "Do not smoke", ", take photos" would read as an instruction.
                english += f" or {_lower_first(node_english)}"
                word_count = 0
            else:
                is_inline = is_slot or (is_prohibited and node.part_of_speech != "statement")
                english = _append_node(english, previous, node, node_english, is_inline)
            is_word = has_han(text) and node.part_of_speech != "statement"
            word_count = word_count + 1 if is_word else 0
            self.is_word_by_word |= word_count > MAX_COMPOUND_WORD_COUNT
            previous = previous if node_english == "," else node.part_of_speech
            is_after_separator = False
        return english

    def _is_prohibited(self, node: Node[EntryT]) -> bool:
        """Return whether `node` is in the scope of an earlier prohibition of the clause."""
        markers = list(PROHIBITION_PATTERN.finditer(self._clause, 0, node.start))
        return bool(markers) and not MODAL_PATTERN.search(self._clause, markers[-1].end(), node.end)

    def _render_node(self, node: Node[EntryT]) -> str:
        text = self._clause[node.start : node.end]
        if node.english is None:
            self.unknown_runs.append(text)
            self.is_word_by_word = True
            translate = None if self._is_prose else self._translate_to_english
            return _convert_to_fragment(text, translate(text).target) if translate else text
        if node.is_place:
            self.places.append(node.english)
        if node.entry is None:
            return node.english
        match_index, is_negated = len(self.matches), self._is_negated(node)
        slots = {name: self._render_nodes(nodes, node.english) for name, nodes in node.slots}
        english = fill_slots(node.english, slots)
        if node.part_of_speech == "statement":
            english = capitalize_first(english) if has_han(text[0]) else english
            self._sentence_start = node.end
        self.matches.insert(match_index, PhraseMatch(node.entry, text, english, slots, is_negated))
        return english

    def _is_negated(self, node: Node[EntryT]) -> bool:
        slot_ends = (nodes[-1].end for _, nodes in node.slots if nodes[-1].end < node.end)
        return bool(
            self._is_prohibited(node)
            or NEGATION_PATTERN.search(self._clause, self._sentence_start, node.start)
            or any(
                _TRAILING_NEGATION_PATTERN.search(self._clause, node.start, end)
                for end in slot_ends
            )
        )


def _is_prose(clause: str, nodes: Sequence[Node[EntryT]]) -> bool:
    """Return whether `clause` is so far from the entries that a general gloss reads better."""
    if "、" in clause or PROHIBITION_PATTERN.search(clause):
        return False
    run_lengths = list(_measure_unknown_runs(nodes))
    is_fragmented = len(clause) >= MIN_PROSE_LENGTH and len(run_lengths) > 1
    return is_fragmented and sum(run_lengths) / len(clause) > MIN_PROSE_UNKNOWN_SHARE


def _measure_unknown_runs(nodes: Sequence[Node[EntryT]]) -> Iterator[int]:
    """Yield the length of each run of unknown words, inside slots too."""
    for node in _merge_unknown_nodes(nodes):
        if node.english is None:
            yield node.end - node.start
        for _, slot_nodes in node.slots:
            yield from _measure_unknown_runs(slot_nodes)


def _convert_to_fragment(text: str, english: str) -> str:
    """Remove the sentence capital and period from `english`, the translation of `text`."""
    english = english.rstrip(".")
    is_name = rjieba.tag(text)[0][1] == PLACE_NAME_TAG or english == romanize_name(text)
    return english if is_name else _lower_first(english)


def _lower_first(english: str) -> str:
    """Lowercase the first word, unless it is an acronym or begins a name such as Exit B."""
    return re.sub(r"^[A-Z](?=[a-z]+\b(?! [A-Z0-9]))", lambda match: match[0].lower(), english)


def _append_node(
    english: str, previous: PartOfSpeech, node: Node[EntryT], node_english: str, is_inline: bool
) -> str:
    """Return `english` and `node_english`, as one sentence if `is_inline`."""
    if not english or node_english == ",":
        return english + node_english
    if is_inline and "statement" in (previous, node.part_of_speech):
        return f"{english} {_lower_first(node_english)}"
    separator = _get_separator(previous, node.part_of_speech, node_english)
    if separator == " ":
        return f"{english} {node_english}"
    node_english = capitalize_first(node_english) if "." in separator else node_english
    return english.rstrip(",") + separator + node_english


def _get_separator(previous: PartOfSpeech, following: PartOfSpeech, following_english: str) -> str:
    if previous == "statement":
        return ". "
    if following == "statement":
        return ". " if ":" in following_english else ": "
    return ", " if previous == following == "verb" else " "


def _merge_unknown_nodes(nodes: Sequence[Node[EntryT]]) -> list[Node[EntryT]]:
    """Merge each run of unknown words, so that the translator sees them together."""
    merged: list[Node[EntryT]] = []
    for node in nodes:
        if node.english is not None:
            merged.append(node)
            continue
        start = merged.pop().start if merged and merged[-1].english is None else node.start
        merged.append(Node(start, node.end, 0, None))
    return merged
