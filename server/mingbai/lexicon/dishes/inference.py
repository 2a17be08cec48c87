"""Inference of the cues that a name does not state, from the conventions of Chinese kitchens."""

from collections.abc import Sequence

from mingbai.lexicon.dishes.cues import CueMap, cap_cues, merge_cues, parse_cues, remove_cues
from mingbai.lexicon.dishes.terms import (
    CONTENT_ROLES,
    FORM_ROLES,
    NOUN_ROLES,
    UNSEASONED_ROLES,
    Term,
)
from mingbai.lexicon.term_index import TermIndex

_LARD_CUES = parse_cues("?pork")
_COOKING_ROLES = frozenset({"method", "flavor"})
# Noodles in a clear broth still get their own seasoning.
_SEASONED_ROLES = FORM_ROLES | _COOKING_ROLES
_SAUCED_TAGS = frozenset({"meat", "fish", "shellfish", "soy"})


def infer_cues(terms: Sequence[Term]) -> CueMap:
    """Return the cues of the food that `terms` name, with its seasoning if it is savory."""
    cues = merge_cues(term.cues for term in terms)
    content_roles = [term.role for term in terms if term.role in CONTENT_ROLES]
    if content_roles and content_roles[-1] in UNSEASONED_ROLES:
        return cues
    has_meat = cues.get("meat") in ("named", "usual")
    lard_cues = _LARD_CUES if not has_meat and _is_hot_savory_dish(terms) else {}
    return merge_cues([cues, lard_cues, _infer_seasoning_cues(terms)])


def find_overlapping_cues(terms: Sequence[Term], index: TermIndex[Term]) -> CueMap:
    """Return, as possible, the cues of each word that crosses a boundary between `terms`.

    The segmentation can be wrong: 猪红汤 is 猪红 (blood) 汤, but also reads as 猪 红汤. A word
    inside one term is no alternative reading, so 牛油果 (avocado) gets nothing from 牛油 (tallow).
    """
    text = "".join(term.text for term in terms)
    cue_maps = []
    term_start = 0
    for term in terms[:-1]:
        term_end = term_start + len(term.text)
        for start in range(term_start, term_end):
            matches = index.find_matches_at(text, start)
            cue_maps += [
                match.value.cues
                for match in matches
                if match.end > term_end and _is_food_name(match.value)
            ]
        term_start = term_end
    return cap_cues(merge_cues(cue_maps), "possible")


def weaken_denied_cues(cues: CueMap, terms: Sequence[Term]) -> CueMap:
    """Return `cues` with each usual cue that `terms` deny as possible, since woks are shared."""
    denied_cues = merge_cues(term.denied_cues for term in terms)
    return {
        tag: "possible" if tag in denied_cues and likelihood == "usual" else likelihood
        for tag, likelihood in cues.items()
    }


def _infer_seasoning_cues(terms: Sequence[Term]) -> CueMap:
    """Return the seasoning of `terms`. Vegetables and eggs on their own often get only salt."""
    omitted_cues = merge_cues(term.omitted_cues for term in terms)
    cues = merge_cues(
        term.seasoning_cues
        if term.role in _SEASONED_ROLES
        else remove_cues(term.seasoning_cues, omitted_cues)
        for term in terms
    )
    is_plain = all(
        term.role not in FORM_ROLES and not term.cues.keys() & _SAUCED_TAGS for term in terms
    )
    return cap_cues(cues, "possible") if is_plain else cues


def _is_food_name(term: Term) -> bool:
    return term.is_named_dish or term.role in ("animal", "protein", "ingredient")


def _is_hot_savory_dish(terms: Sequence[Term]) -> bool:
    """Return whether `terms` name a hot dish, which gets lard or pork stock if it has no meat."""
    if any(term.has_no_lard or term.is_named_dish for term in terms):
        return False
    if forms := [term for term in terms if term.role in FORM_ROLES]:
        return any("meat" in form.seasoning_cues for form in forms)
    savory_count = sum(term.role in NOUN_ROLES and bool(term.seasoning_cues) for term in terms)
    has_method = any(term.role in _COOKING_ROLES for term in terms)
    return savory_count > 1 or (savory_count == 1 and has_method)
