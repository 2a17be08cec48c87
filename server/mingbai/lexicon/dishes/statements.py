"""Negation and precautionary wording in ingredient lists, descriptions and notes."""

import re
from dataclasses import replace

from mingbai.lexicon.dishes.cues import CueMap, cap_cues, merge_cues, select_named_cues
from mingbai.lexicon.dishes.terms import NOUN_ROLES, Term

SENTENCE_END_PATTERN = re.compile(r"[。;!]")

_LIST_SEPARATORS = frozenset({"、", "/", "和", "及", "以及", "与", "或"})
_NEGATABLE_ROLES = NOUN_ROLES | {"flavor"}


def apply_negations(terms: list[Term]) -> tuple[list[Term], CueMap]:
    """Return `terms` with each negated food as a note without cues, and the cues so denied.

    A negation covers the next term and those listed with it. Any other term ends it, so unclear
    wording keeps a cue.
    """
    result: list[Term] = []
    denied_cue_maps = []
    negation: Term | None = None
    is_food_expected = False
    for term in terms:
        if term.role == "negation":
            negation, is_food_expected = term, True
        elif negation and is_food_expected and term.role in _NEGATABLE_ROLES:
            denied_cue_maps.append(select_named_cues(term.cues))
            food = term.ingredients[0] if term.ingredients else term.english
            result.append(Term(term.text, "size", f"{negation.english} {food}"))
            is_food_expected = False
        elif negation and not is_food_expected and term.text in _LIST_SEPARATORS:
            is_food_expected = True
        else:
            result.append(term)
            negation = None
    return result, merge_cues(denied_cue_maps)


def apply_cautions(terms: list[Term]) -> list[Term]:
    """Return the `terms` of one sentence with only possible cues after a caution (可能含有)."""
    start = next((i for i, term in enumerate(terms) if term.role == "caution"), len(terms))
    return terms[:start] + [
        replace(term, cues=cap_cues(term.cues, "possible"), ingredients=())
        for term in terms[start:]
    ]
