"""Negation and precautionary wording in names, ingredient lists, descriptions and notes."""

import re
from dataclasses import replace

from mingbai.lexicon.dishes.cues import cap_cues, select_named_cues
from mingbai.lexicon.dishes.inflection import remove_slot
from mingbai.lexicon.dishes.terms import NOUN_ROLES, Term

SENTENCE_END_PATTERN = re.compile(r"[。;!]")

_LIST_SEPARATORS = frozenset({"、", "/", "和", "及", "以及", "与", "或"})
_NEGATABLE_ROLES = NOUN_ROLES | {"flavor"}


def apply_negations(terms: list[Term]) -> list[Term]:
    """Return `terms` with each negated food as a note that denies its cues.

    A negation covers the next term and, unless it is a one-character prefix such as 无, the terms
    listed with it. Any other term ends it, so unclear wording keeps a cue.
    """
    result: list[Term] = []
    negation: Term | None = None
    is_food_expected = False
    for term in terms:
        is_negatable = term.role in _NEGATABLE_ROLES and not term.is_named_dish
        if term.role == "negation":
            negation, is_food_expected = term, True
        elif negation and is_food_expected and is_negatable:
            english = f"{negation.english} {remove_slot(term.english)}"
            result.append(
                Term(term.text, "size", english, denied_cues=select_named_cues(term.cues))
            )
            negation, is_food_expected = negation if len(negation.text) > 1 else None, False
        elif negation and not is_food_expected and term.text in _LIST_SEPARATORS:
            is_food_expected = True
        else:
            result.append(term)
            negation = None
    return result


def apply_cautions(terms: list[Term]) -> list[Term]:
    """Return the `terms` of one sentence with only possible cues after a caution (可能含有)."""
    start = next((i for i, term in enumerate(terms) if term.role == "caution"), len(terms))
    return terms[:start] + [_make_uncertain(term) for term in terms[start:]]


def weaken_chance_matches(terms: list[Term]) -> list[Term]:
    """Return the `terms` of prose with only possible cues for a lone 脚 or 舌, which is no food."""
    return [
        _make_uncertain(term) if len(term.text) == 1 and term.standalone_english else term
        for term in terms
    ]


def _make_uncertain(term: Term) -> Term:
    return replace(term, cues=cap_cues(term.cues, "possible"), ingredients=())
