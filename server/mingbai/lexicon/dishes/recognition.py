"""Judgment of how well the terms of a name are understood."""

from collections.abc import Sequence

from mingbai.lexicon.dishes.terms import CONTENT_ROLES, FORM_ROLES, NOUN_ROLES, Term

_UNCOUNTED_ROLES = frozenset({"separator", "literal"})
_FOOD_ROLES = NOUN_ROLES | {"part", "cut", "method", "flavor"}
_WEIGHTS_BY_ROLE = {"unknown": 0.0, "nonfood": 0.0, "caution": 0.0, "ornament": 0.3}
_OTHER_WORD_WEIGHT = 0.7
# Prose matches a one-character term by chance.
_SINGLE_CHARACTER_FACTOR = 0.8
_NO_FOOD_FACTOR = 0.35


def is_understood(terms: Sequence[Term], notes: Sequence[Sequence[Term]] = ()) -> bool:
    """Return whether `terms` or its `notes` name a food, and no word may hide an ingredient."""
    roles = [term.role for term in terms if term.role not in _UNCOUNTED_ROLES]
    all_terms = [*terms, *(term for note in notes for term in note)]
    foods = [term for term in all_terms if term.role in CONTENT_ROLES]
    if not foods or "unknown" in roles or "nonfood" in roles:
        return False
    # An ornament stands for an ingredient if it is the head, or if it alone qualifies a form.
    has_filling = any(food.is_named_dish or food.role not in FORM_ROLES for food in foods)
    return "ornament" not in roles or (has_filling and roles[-1] != "ornament")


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
