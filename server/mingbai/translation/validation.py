"""Checks that a model's translation keeps what a traveller's safety or money depends on."""

import re

from mingbai.chinese import HAN_PATTERN, has_han, normalize_chinese
from mingbai.translation.critical_terms import load_critical_terms
from mingbai.translation.negation import Negations
from mingbai.translation.stated_numbers import StatedNumbers
from mingbai.translation.tokens import TARGET_LANGUAGES, Language, tokenize_text

MAX_ENGLISH_WORDS_PER_CHARACTER = 3
MAX_CHARACTERS_PER_ENGLISH_WORD = 5
LENGTH_ALLOWANCE = 8

_REPETITION_PATTERN = re.compile(r"([^\W\d].{0,40}?)\1{3,}")
# A question that is put as a request or a suggestion needs no question mark.
_QUESTION_PATTERN = re.compile(r"[?吗呢吧请]|please|let's")


class _Text:
    """One side of a translation, in the forms that the checks read."""

    def __init__(self, text: str, language: Language) -> None:
        tokens = tokenize_text(text, language)
        self.language = language
        self.normalized = normalize_chinese(text).lower()
        self.negations = Negations(tokens, language)
        self.numbers = StatedNumbers(tokens, language)
        self.terms = [
            term
            for term in load_critical_terms()
            if re.search(term.get_pattern(language), self.normalized)
        ]
        self.term_names = {term.name for term in self.terms}


def find_translation_fault(source: str, target: str, language: Language) -> str | None:
    """Return why `target` is unacceptable for `source` in `language`, or None if it is not."""
    if fault := _find_degeneration(source, target, language):
        return fault
    source_text, target_text = _Text(source, language), _Text(target, TARGET_LANGUAGES[language])
    if content := _find_missing_content(source_text, target_text):
        return f"{content} lost"
    if content := _find_missing_content(target_text, source_text):
        return f"{content} invented"
    if content := _find_reversal(source_text, target_text) or _find_reversal(
        target_text, source_text
    ):
        return f"{content} reversed"
    if "?" in source_text.normalized and not _QUESTION_PATTERN.search(target_text.normalized):
        return "question lost"
    return None


def _find_degeneration(source: str, target: str, language: Language) -> str | None:
    if not re.search(r"\w", target):
        return "empty"
    if has_han(target) != (language == "en"):
        return "echo"
    if _REPETITION_PATTERN.search(f"{target} ") and not _REPETITION_PATTERN.search(f"{source} "):
        return "repetition"
    english, chinese = (source, target) if language == "en" else (target, source)
    word_count, character_count = len(english.split()), len(HAN_PATTERN.findall(chinese))
    if (
        word_count > MAX_ENGLISH_WORDS_PER_CHARACTER * character_count + LENGTH_ALLOWANCE
        or character_count > MAX_CHARACTERS_PER_ENGLISH_WORD * word_count + LENGTH_ALLOWANCE
    ):
        return "length"
    return None


def _find_missing_content(text: _Text, other: _Text) -> str | None:
    """Return the kind of content that `text` states and `other` does not."""
    if text.negations.count > other.negations.get_max_count():
        return "negation"
    if text.numbers.get_codes() - other.numbers.get_codes():
        return "code"
    possible_values = other.numbers.get_possible_values()
    for readings in text.numbers.find_readings():
        if not any(possible_values.intersection(reading.values) for reading in readings):
            return "number"
    for term in text.terms:
        pattern = term.get_pattern(other.language, is_loose=True)
        if term.is_required and not re.search(pattern, other.normalized):
            return term.name
    return None


def _find_reversal(text: _Text, other: _Text) -> str | None:
    """Return what `text` negates and `other` affirms, or what `other` states the opposite of."""
    for term in text.terms:
        is_negated = text.negations.is_negated(term.get_pattern(text.language))
        other_pattern = term.get_pattern(other.language, is_loose=True)
        if is_negated and other.negations.is_affirmed(other_pattern):
            return term.name
        has_opposite = term.opposite in other.term_names - text.term_names
        if has_opposite and not re.search(other_pattern, other.normalized):
            return term.name
    other_patterns = dict(other.numbers.find_patterns())
    for value, pattern in text.numbers.find_patterns():
        is_negated = value in other_patterns and text.negations.is_negated(pattern)
        if is_negated and other.negations.is_affirmed(other_patterns[value]):
            return "number"
    frequencies, other_frequencies = text.numbers.get_frequencies(), other.numbers.get_frequencies()
    return "frequency" if frequencies and other_frequencies - frequencies else None
