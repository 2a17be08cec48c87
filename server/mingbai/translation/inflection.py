"""English inflection and its inverse."""

import re
from functools import cache
from typing import Literal

from mingbai.lexicon.loading import LexiconEntry, load_entries

# Third person, plural, past, past participle, present participle, comparative, superlative.
Form = Literal["s", "pl", "ed", "en", "ing", "er", "est"]

MIN_STEM_LENGTH = 2
MAX_SUFFIXED_ADJECTIVE_SYLLABLES = 1

_SUFFIXES: dict[Form, str] = {
    "s": "s",
    "pl": "s",
    "ed": "ed",
    "en": "ed",
    "ing": "ing",
    "er": "er",
    "est": "est",
}
_DOUBLING_PATTERN = re.compile(
    r"(?:be|for|pre|trans|per|sub|ad|com|re(?=gr))?[^aeiou]*[aeiou][bdgmnprt]"
)


class IrregularWord(LexiconEntry):
    base: str
    forms: dict[Form, str]


@cache
def _load_irregular_forms() -> dict[tuple[str, Form], str]:
    words = load_entries("vocabulary/forms/irregular.yaml", IrregularWord)
    return {(word.base, form): text for word in words for form, text in word.forms.items()}


@cache
def _load_irregular_bases() -> dict[str, list[tuple[str, Form]]]:
    bases: dict[str, list[tuple[str, Form]]] = {}
    for analysis, text in _load_irregular_forms().items():
        bases.setdefault(text, []).append(analysis)
    return bases


def inflect_word(base: str, form: Form) -> str:
    if irregular := _load_irregular_forms().get((base, form)):
        return irregular
    suffix = _SUFFIXES[form]
    if form in ("er", "est") and not _takes_degree_suffix(base):
        return f"{'more' if form == 'er' else 'most'} {base}"
    if re.search("[^aeiou]y$", base) and form != "ing":
        return base[:-1] + ("ies" if suffix == "s" else f"i{suffix}")
    if suffix == "s":
        return base + (
            "es" if re.search("(?:[sxz]|[cs]h|^[dg]o|(?:can|her|ech|squit)o)$", base) else "s"
        )
    return _get_suffix_stem(base, form) + suffix


def _takes_degree_suffix(adjective: str) -> bool:
    syllables = re.findall("[aeiouy]+", adjective.removesuffix("e").removesuffix("y"))
    return len(syllables) <= MAX_SUFFIXED_ADJECTIVE_SYLLABLES


def _get_suffix_stem(base: str, form: Form) -> str:
    """Return `base` as it is spelled before a suffix that starts with a vowel."""
    if form == "ing" and base.endswith("ie"):
        return base[:-2] + "y"
    if form == "ing" and (base == "be" or base.endswith("ee")):
        return base
    if _DOUBLING_PATTERN.fullmatch(base):
        return base + base[-1]
    return base.removesuffix("e")


def find_base_forms(word: str) -> list[tuple[str, Form]]:
    """Return each (base, form) that inflects to `word`. A base may not be a real word."""
    analyses = list(_load_irregular_bases().get(word, []))
    for form, suffix in _SUFFIXES.items():
        stem = word.removesuffix(suffix)
        if stem == word or len(stem) < MIN_STEM_LENGTH or len(word) <= 3:
            continue
        bases = [stem + "e", stem, stem[:-1], stem[:-1] + "y", stem[:-2] + "y", stem[:-1] + "ie"]
        analyses += [(base, form) for base in bases if base and inflect_word(base, form) == word]
    return analyses


def is_past_form(word: str) -> bool:
    return any(form == "ed" and base != word for base, form in find_base_forms(word)) and (
        not word.endswith("eed")
    )
