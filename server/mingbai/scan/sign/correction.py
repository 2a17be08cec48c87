"""Correction of characters that OCR misread in the terms of a sign."""

from collections import defaultdict
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.signs import load_sign_lexicon

# One wrong character of any shape leaves too little evidence in a shorter term.
MIN_NEAREST_TERM_LENGTH = 4
# A lookalike inside longer text needs a term of this length, unless the term is a prohibition.
MIN_EMBEDDED_TERM_LENGTH = 3
MAX_EMBEDDED_TERM_LENGTH = 6

_PROHIBITION_MARKERS = ("禁止", "严禁", "请勿", "切勿")


class LookalikeEntry(LexiconEntry):
    groups: str


def correct_text(text: str) -> str | None:
    """Return `text` with its misread characters replaced, or None if none is evident."""
    if text in load_sign_lexicon().terms:
        return None
    corrected_text = _replace_lookalikes(text)
    return corrected_text if corrected_text != text else _find_nearest_term(text)


def _replace_lookalikes(text: str) -> str:
    for index, character in enumerate(text):
        for lookalike in _load_lookalikes().get(character, ""):
            candidate = text[:index] + lookalike + text[index + 1 :]
            if _is_in_term(candidate, index) and not _is_in_word(text, index):
                text = candidate
                break
    return text


def _is_in_term(text: str, index: int) -> bool:
    """Return whether the character at `index` is in a term that is unlikely to be a coincidence."""
    terms = load_sign_lexicon().composer.terms
    return any(
        len(match.term) >= MIN_EMBEDDED_TERM_LENGTH
        or match.term in _PROHIBITION_MARKERS
        or 1 < len(match.term) == len(text)
        for start in range(max(index - MAX_EMBEDDED_TERM_LENGTH + 1, 0), index + 1)
        for match in terms.find_matches_at(text, start)
        if match.end > index
    )


def _is_in_word(text: str, index: int) -> bool:
    """Return whether the character at `index` forms a word with a neighbor, as if printed so."""
    pairs = {text[max(index - 1, 0) : index + 1], text[index : index + 2]} - {text[index]}
    terms = load_sign_lexicon().terms
    is_in_pair = any(pair in terms or load_dictionary().has_word(pair) for pair in pairs)
    return is_in_pair or _is_in_term(text, index)


def _find_nearest_term(text: str) -> str | None:
    """Return the only term that differs from all of `text` in one character."""
    terms = _group_terms_by_length().get(len(text), [])
    matches = process.extract(text, terms, scorer=Hamming.distance, score_cutoff=1, limit=2)
    if len(text) < MIN_NEAREST_TERM_LENGTH or len(matches) != 1:
        return None
    term = matches[0][0]
    index = next(index for index, character in enumerate(text) if character != term[index])
    is_meaningful = text[index].isascii() or text[index] in _collect_sign_characters()
    return None if is_meaningful or _is_in_word(text, index) else term


@cache
def _load_lookalikes() -> dict[str, str]:
    lookalikes: dict[str, str] = defaultdict(str)
    for entry in load_entries("signs/ocr/lookalikes.yaml", LookalikeEntry):
        for group in entry.groups.split():
            for character in group:
                lookalikes[character] += group.replace(character, "")
    return lookalikes


@cache
def _group_terms_by_length() -> dict[int, list[str]]:
    terms_by_length = defaultdict(list)
    for term in load_sign_lexicon().terms:
        terms_by_length[len(term)].append(term)
    return terms_by_length


@cache
def _collect_sign_characters() -> frozenset[str]:
    return frozenset("".join(entry.zh for entry in load_sign_lexicon().entries))
