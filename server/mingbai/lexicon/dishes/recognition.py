"""Judgment of how well the terms of a name are understood."""

from collections.abc import Sequence

from mingbai.lexicon.dishes.terms import CONTENT_ROLES, FORM_ROLES, NOUN_ROLES, SLOT, Term
from mingbai.lexicon.dishes.unknown_words import has_food_radical

_UNCOUNTED_ROLES = frozenset({"separator", "literal"})
_FOOD_ROLES = NOUN_ROLES | {"part", "cut", "method", "flavor"}
_WEIGHTS_BY_ROLE = {"unknown": 0.0, "nonfood": 0.0, "caution": 0.0, "ornament": 0.3}
_OTHER_WORD_WEIGHT = 0.7
# Prose matches a one-character term by chance.
_SINGLE_CHARACTER_FACTOR = 0.8
_NO_FOOD_FACTOR = 0.35


def is_understood(terms: Sequence[Term], note_terms: Sequence[Term] = ()) -> bool:
    """Return whether `terms` or `note_terms` name a food, and no word may hide an ingredient."""
    roles = [term.role for term in terms if term.role not in _UNCOUNTED_ROLES]
    foods = [term for term in [*terms, *note_terms] if term.role in CONTENT_ROLES]
    if not foods or "unknown" in roles or "nonfood" in roles or roles[-1:] == ["ornament"]:
        return False
    if any(term.role == "unknown" and has_food_radical(term.text) for term in note_terms):
        return False
    has_filling = any(food.is_named_dish or food.role not in FORM_ROLES for food in foods)
    return has_filling or not _implies_filling(terms)


def _implies_filling(terms: Sequence[Term]) -> bool:
    """Return whether `terms` promise more than a plain form, as 相思面 and 招牌盖饭 do."""
    foods = [term for term in terms if term.role in CONTENT_ROLES]
    has_open_slot = len(foods) == 1 and SLOT in foods[0].english
    return has_open_slot or any(
        term.role == "ornament" or (term.role == "literal" and term.english.islower())
        for term in terms
    )


def score_terms(terms: Sequence[Term]) -> float:
    """Return the weighted share of the characters of `terms` that belong to a food name."""
    words = [term for term in terms if term.role not in _UNCOUNTED_ROLES]
    if not words:
        return 0.0
    character_count = sum(len(term.text) for term in words)
    score = sum(_get_weight(term) * len(term.text) for term in words) / character_count
    has_food = any(term.role in NOUN_ROLES or term.role == "part" for term in words)
    return score if has_food else score * _NO_FOOD_FACTOR


def _get_weight(term: Term) -> float:
    weight = (
        1.0 if term.role in _FOOD_ROLES else _WEIGHTS_BY_ROLE.get(term.role, _OTHER_WORD_WEIGHT)
    )
    return weight if len(term.text) > 1 else weight * _SINGLE_CHARACTER_FACTOR
