"""Negation and precautionary wording in names, ingredient lists, descriptions and notes."""

import re
from dataclasses import replace

from mingbai.lexicon.dishes.cues import cap_cues, select_named_cues
from mingbai.lexicon.dishes.inflection import remove_slot
from mingbai.lexicon.dishes.terms import NOUN_ROLES, Term

# A caution also ends where a clause affirms an ingredient: 可能含有花生,含有牛奶.
_STATEMENT_END_PATTERN = re.compile(r"[。;!]|,(?=(?:本产?品)?含|配料)")
# In 芝麻和牛奶, 和 is "and" rather than the start of 和牛 (Wagyu).
_CONJUNCTION_PATTERN = re.compile("和(?=牛[奶乳油])")
_POWDER = "粉"
_LIST_SEPARATORS = frozenset({"、", "/", "和", "及", "以及", "与", "或"})
_NEGATABLE_ROLES = NOUN_ROLES | {"flavor"}


def split_statements(text: str) -> list[str]:
    """Return the parts of the normalized `text` that a negation or a caution cannot cross."""
    return _STATEMENT_END_PATTERN.split(_CONJUNCTION_PATTERN.sub("、", text))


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
    """Return the `terms` of one sentence with only possible cues after a caution (可能含有).

    A caution in parentheses ends with them.
    """
    result = []
    depth = 0
    caution_depth: int | None = None
    for term in terms:
        depth = max(depth + (term.text == "(") - (term.text == ")"), 0)
        if caution_depth is None and term.role == "caution":
            caution_depth = depth
        elif caution_depth is not None and depth < caution_depth:
            caution_depth = None
        result.append(term if caution_depth is None else _make_uncertain(term))
    return result


def remove_powder_cues(term: Term) -> Term:
    """Return `term` as an ingredient: the 粉 of 豆奶粉 is powder, not noodles with toppings."""
    return replace(term, cues={}) if term.text == _POWDER else term


def weaken_chance_matches(terms: list[Term]) -> list[Term]:
    """Return the `terms` of prose with only possible cues for a lone 脚 or 舌, which is no food."""
    return [
        _make_uncertain(term) if len(term.text) == 1 and term.standalone_english else term
        for term in terms
    ]


def _make_uncertain(term: Term) -> Term:
    return replace(term, cues=cap_cues(term.cues, "possible"), ingredients=())
