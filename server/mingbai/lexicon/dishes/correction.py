"""Correction of OCR errors in a food name, where the lexicon gives strong evidence."""

from collections import defaultdict
from collections.abc import Iterator

from pypinyin import lazy_pinyin

from mingbai.lexicon.dishes.attachment import attach_dependents
from mingbai.lexicon.dishes.entries import Misreading
from mingbai.lexicon.dishes.recognition import is_understood
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import CONTENT_ROLES, UNLISTED_ROLES, Term
from mingbai.lexicon.dishes.vocabulary import Vocabulary
from mingbai.lexicon.loading import load_entries

_WILDCARD_NAME_LENGTHS = range(4, 9)
_MIN_ORNAMENT_TERM_LENGTH = 3
_MAX_CORRECTED_LENGTH = 20
_WILDCARD = "\0"


class NameCorrector:
    def __init__(self, vocabulary: Vocabulary) -> None:
        self._index = vocabulary.index
        self._joined_characters: dict[str, str] = {}
        self._similar_characters: defaultdict[str, str] = defaultdict(str)
        for entry in load_entries("components/ocr/*.yaml", Misreading):
            self._joined_characters |= entry.split
            for group in entry.similar:
                for character in group:
                    self._similar_characters[character] += group.replace(character, "")
        self._characters_by_pattern: defaultdict[str, str] = defaultdict(str)
        for name, term in self._index.values_by_term.items():
            if len(name) in _WILDCARD_NAME_LENGTHS and term.role in CONTENT_ROLES:
                for index, character in enumerate(name):
                    self._characters_by_pattern[_replace_at(name, index, _WILDCARD)] += character

    def correct_name(self, name: str, terms: list[Term]) -> str:
        """Return `name` with its OCR errors corrected. `terms` is the segmentation of `name`.

        Only a character that the lexicon cannot read is replaced, so a valid name never changes.
        """
        doubtful_indexes = _find_doubtful_indexes(terms)
        if not doubtful_indexes or len(name) > _MAX_CORRECTED_LENGTH:
            return name
        joined = name
        for halves, character in self._joined_characters.items():
            joined = joined.replace(halves, character)
        if joined != name:
            return joined
        candidates = {
            candidate
            for index in doubtful_indexes
            for candidate in self._generate_candidates(name, index, terms)
        }
        return candidates.pop() if len(candidates) == 1 else name

    def _generate_candidates(self, name: str, index: int, terms: list[Term]) -> Iterator[str]:
        is_unknown = _get_term_at(terms, index).role == "unknown"
        for character in self._similar_characters.get(name[index], ""):
            candidate = _replace_at(name, index, character)
            candidate_terms = segment_text(candidate, self._index)
            if (
                _is_strong_evidence(_get_term_at(candidate_terms, index), is_unknown)
                and len(candidate_terms) <= len(terms)
                and is_understood(attach_dependents(candidate_terms))
            ):
                yield candidate
        if is_unknown:
            characters = self._find_completions(name, index)
            # An unknown character where a dish has an ingredient may be another ingredient.
            if not any(map(self._is_ingredient, characters)):
                yield from (_replace_at(name, index, character) for character in characters)
            if _repeats_food_ending(name, index, terms):
                yield _replace_at(name, index, "")

    def _find_completions(self, name: str, index: int) -> str:
        """Return each character that, at `index`, completes a long food name inside `name`."""
        pattern = _replace_at(name, index, _WILDCARD)
        return "".join(
            self._characters_by_pattern.get(pattern[start : start + length], "")
            for length in _WILDCARD_NAME_LENGTHS
            for start in range(max(0, index - length + 1), min(index, len(name) - length) + 1)
        )

    def _is_ingredient(self, character: str) -> bool:
        term = self._index.values_by_term.get(character)
        return term is not None and (term.role in CONTENT_ROLES or term.role == "part")


def is_homophone(name: str, other_name: str) -> bool:
    """Return whether `name` and `other_name` have the same syllables, whatever their tones."""
    return name == other_name or lazy_pinyin(name) == lazy_pinyin(other_name)


def _is_strong_evidence(term: Term, is_unknown: bool) -> bool:
    """Return whether `term` justifies replacing an unknown character, or else an ornament."""
    if term.role in UNLISTED_ROLES:
        return False
    if is_unknown:
        return len(term.text) > 1 or term.role == "method"
    return len(term.text) >= _MIN_ORNAMENT_TERM_LENGTH


def _repeats_food_ending(name: str, index: int, terms: list[Term]) -> bool:
    """Return whether OCR read the last character of a food twice, as in 清炒秋葵葵."""
    return (
        index > 0
        and name[index] == name[index - 1]
        and _get_term_at(terms, index - 1).role in CONTENT_ROLES
    )


def _replace_at(text: str, index: int, character: str) -> str:
    return text[:index] + character + text[index + 1 :]


def _list_terms_by_character(terms: list[Term]) -> list[Term]:
    return [term for term in terms for _ in term.text]


def _get_term_at(terms: list[Term], index: int) -> Term:
    return _list_terms_by_character(terms)[index]


def _find_doubtful_indexes(terms: list[Term]) -> list[int]:
    return [
        index
        for index, term in enumerate(_list_terms_by_character(terms))
        if term.role in UNLISTED_ROLES
    ]
