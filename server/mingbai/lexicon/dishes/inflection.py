"""Number and capitalization of the English in the data files."""

import re

from mingbai.lexicon.dishes.terms import SLOT

_PLURAL_ENDING_PATTERN = re.compile(r"\((e?s)\)")
_PLURAL_Y_ENDING = "y(ies)"
_LEADING_PREPOSITION_PATTERN = re.compile(rf"^{SLOT} (?:with|and|in|on|over) (?:an? )?")
_WORD_PATTERN = re.compile(r"(?<![^\s(/])[^\W\d]+")
_MINOR_WORDS = frozenset(
    {"and", "au", "de", "for", "in", "of", "on", "or", "over", "the", "with"}
    | {"g", "kg", "ml", "pc", "pcs"}
)


def make_plural(english: str) -> str:
    return _PLURAL_ENDING_PATTERN.sub(r"\1", english.replace(_PLURAL_Y_ENDING, "ies"))


def make_singular(english: str) -> str:
    return _PLURAL_ENDING_PATTERN.sub("", english.replace(_PLURAL_Y_ENDING, "y"))


def remove_slot(template: str) -> str:
    """Return `template` as a phrase of its own: "_ in garlic sauce" gives "garlic sauce"."""
    return " ".join(_LEADING_PREPOSITION_PATTERN.sub("", template).replace(SLOT, "").split())


def fill_slot(template: str, words: str) -> str:
    """Return `template` with `words` in its slot. A template without a slot precedes `words`."""
    if not words:
        return remove_slot(template)
    if SLOT not in template:
        return f"{template} {words}".strip()
    if " with " in words:
        template = template.replace(f"{SLOT} with ", f"{SLOT} and ")
    return template.replace(SLOT, words if template.endswith(SLOT) else _inflect(template, words))


def _inflect(template: str, words: str) -> str:
    """Return `words` in the plural before a preposition and in the singular before a noun."""
    remainder = template[template.index(SLOT) :]
    is_head = _LEADING_PREPOSITION_PATTERN.match(remainder) or remainder.startswith(f"{SLOT},")
    return make_plural(words) if is_head else make_singular(words)


def convert_to_title_case(english: str) -> str:
    def capitalize_word(match: re.Match[str]) -> str:
        word = match.group()
        return word if match.start() and word in _MINOR_WORDS else word[0].upper() + word[1:]

    return _WORD_PATTERN.sub(capitalize_word, english)
