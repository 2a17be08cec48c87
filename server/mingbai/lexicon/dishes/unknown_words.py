"""English for the words of a name that the dish lexicon lacks: the dictionary, or else pinyin."""

import re
from collections.abc import Iterator
from itertools import groupby

from mingbai.chinese import romanize_name, romanize_syllables
from mingbai.lexicon.dictionary import Dictionary
from mingbai.lexicon.dishes.cues import merge_cues
from mingbai.lexicon.dishes.terms import NOUN_ROLES, UNLISTED_ROLES, Term

_MAX_WORD_LENGTH = 4
_MAX_SENSE_WORD_COUNT = 2
_PLACE_PATTERN = re.compile(r"\b(?:county|district|level city)\b", re.IGNORECASE)
# Unicode orders Han characters by radical, so each range is one or more radicals of foods.
_FOOD_RADICAL_PATTERN = re.compile(
    "[木-欟牛-獽瓜-瓥禾-穳竹-糷羊-羼肉-臢艸-蘿虫-蠿豆-貜酉-釅隹-雧食-髗魚-龥]"
)


def translate_unknown_words(terms: list[Term], dictionary: Dictionary) -> list[Term]:
    """Return `terms` with English for each unknown term and ornament."""
    translated: list[Term] = []
    for is_unlisted, run in groupby(_merge_words(terms, dictionary), key=_needs_pinyin):
        run_terms = list(run)
        translated += [_romanize_terms(run_terms)] if is_unlisted else run_terms
    return translated


def has_food_radical(text: str) -> bool:
    return _FOOD_RADICAL_PATTERN.search(text) is not None


def _merge_words(terms: list[Term], dictionary: Dictionary) -> Iterator[Term]:
    """Yield `terms`, with the characters that spell a dictionary word as one term."""
    start = 0
    while start < len(terms):
        runs = (terms[start : start + length] for length in range(_MAX_WORD_LENGTH, 1, -1))
        word_terms = next((run for run in runs if _is_word(run, dictionary)), None)
        yield _translate_word(word_terms, dictionary) if word_terms else terms[start]
        start += len(word_terms) if word_terms else 1


def _is_word(terms: list[Term], dictionary: Dictionary) -> bool:
    return (
        len(terms) > 1
        and any(term.role in UNLISTED_ROLES for term in terms)
        and all(len(term.text) == 1 for term in terms)
        and dictionary.has_word(_join_text(terms))
    )


def _translate_word(terms: list[Term], dictionary: Dictionary) -> Term:
    """Return `terms` as one word that keeps their cues. It is unknown if it may be a food."""
    word = _join_text(terms)
    cues = merge_cues(term.cues for term in terms)
    if not cues and _PLACE_PATTERN.search(" ".join(dictionary.get_senses(word))):
        return Term(word, "ornament", romanize_name(word))
    sense = dictionary.get_english(word) or ""
    is_usable = sense.isascii() and len(sense.split()) <= _MAX_SENSE_WORD_COUNT
    has_food = any(term.role in NOUN_ROLES for term in terms) or has_food_radical(word)
    english = sense if is_usable else ""
    return Term(word, "unknown" if has_food or cues else "ornament", english, cues=cues)


def _needs_pinyin(term: Term) -> bool:
    return term.role in UNLISTED_ROLES and not term.english


def _romanize_terms(terms: list[Term]) -> Term:
    text = _join_text(terms)
    syllables = romanize_syllables(text)
    return Term(
        text,
        "unknown" if any(term.role == "unknown" for term in terms) else "ornament",
        ("" if len(syllables) <= 2 else " ").join(syllables).title(),
        cues=merge_cues(term.cues for term in terms),
    )


def _join_text(terms: list[Term]) -> str:
    return "".join(term.text for term in terms)
