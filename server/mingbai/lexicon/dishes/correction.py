"""Correction of OCR errors in a food name, where the lexicon gives strong evidence."""

from collections import defaultdict
from collections.abc import Iterator

from mingbai.lexicon.dishes.attachment import attach_dependents
from mingbai.lexicon.dishes.entries import Misreading
from mingbai.lexicon.dishes.recognition import is_understood
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import CONTENT_ROLES, UNLISTED_ROLES, Term
from mingbai.lexicon.dishes.vocabulary import Vocabulary
from mingbai.lexicon.loading import load_entries

_MIN_WILDCARD_NAME_LENGTH = 4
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
        self._dishes_by_pattern: defaultdict[str, list[str]] = defaultdict(list)
        for name in vocabulary.dishes:
            if len(name) >= _MIN_WILDCARD_NAME_LENGTH:
                for index in range(len(name)):
                    self._dishes_by_pattern[_replace_at(name, index, _WILDCARD)].append(name)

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
            for dish in self._dishes_by_pattern.get(_replace_at(name, index, _WILDCARD), []):
                # An unknown character where the dish has an ingredient may be another ingredient.
                if not self._is_ingredient(dish[index]):
                    yield dish

    def _is_ingredient(self, character: str) -> bool:
        term = self._index.values_by_term.get(character)
        return term is not None and (term.role in CONTENT_ROLES or term.role == "part")


def _is_strong_evidence(term: Term, is_unknown: bool) -> bool:
    """Return whether `term` justifies replacing an unknown character, or else an ornament."""
    if term.role in UNLISTED_ROLES:
        return False
    if is_unknown:
        return len(term.text) > 1 or term.role == "method"
    return len(term.text) >= _MIN_ORNAMENT_TERM_LENGTH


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
