"""Segmentation of a food name into the fewest and longest terms."""

import re

from mingbai.lexicon.dishes.terms import CUTTABLE_ROLES, FORM_ROLES, NOUN_ROLES, Term
from mingbai.lexicon.term_index import TermIndex

_TERM_COST = 10
# Two terms of two characters beat one of three and one of one: 红烧 肉丸, not 红烧肉 丸.
_SINGLE_CHARACTER_COST = 14
_UNKNOWN_CHARACTER_COST = 30
# Among words of one character a form is likeliest (皮蛋 汤, not 皮 蛋汤), then a method (鸡蛋 炒,
# not 鸡 蛋炒) or a suffix (鲈鱼 片).
_SINGLE_CHARACTER_COSTS_BY_ROLE = (
    dict.fromkeys(NOUN_ROLES, 13)
    | dict.fromkeys(FORM_ROLES, 11)
    | {"method": 12, "part": 15, "cut": 15, "ornament": 16, "unknown": _UNKNOWN_CHARACTER_COST}
)
_ATTACHED_SUFFIX_COST = 12
_HOST_ROLES = {"part": frozenset({"animal"}), "cut": CUTTABLE_ROLES | {"part"}}
_MAX_ACRONYM_LENGTH = 3
_VOWEL_PATTERN = re.compile("[aeiouy]")
_LITERAL_PATTERN = re.compile(r"[a-z0-9à-ÿ]+(?:[.'%-][a-z0-9]+)*%?")


def segment_text(text: str, index: TermIndex[Term]) -> list[Term]:
    """Return the cheapest sequence of terms that spells the normalized `text`.

    Of two sequences with one cost, the one with the longer last term wins, since the head of a
    Chinese name is at its end.
    """
    costs = [0] + [_UNKNOWN_CHARACTER_COST * (len(text) + 1)] * len(text)
    last_terms: dict[int, Term] = {}
    for start in range(len(text)):
        for term in _find_candidates(text, start, index):
            end = start + len(term.text)
            cost = costs[start] + _get_cost(term, last_terms.get(start))
            if cost < costs[end]:
                costs[end], last_terms[end] = cost, term
    terms = []
    end = len(text)
    while end:
        terms.append(last_terms[end])
        end -= len(last_terms[end].text)
    return terms[::-1]


def _find_candidates(text: str, start: int, index: TermIndex[Term]) -> list[Term]:
    candidates = [match.value for match in index.find_matches_at(text, start)]
    if candidates and len(candidates[0].text) == 1:
        return candidates
    if literal := _LITERAL_PATTERN.match(text, start):
        word = literal.group()
        is_acronym = len(word) <= _MAX_ACRONYM_LENGTH and not _VOWEL_PATTERN.search(word)
        return [*candidates, Term(word, "literal", word.upper() if is_acronym else word)]
    character = text[start]
    return [*candidates, Term(character, "unknown" if character.isalpha() else "separator")]


def _get_cost(term: Term, previous: Term | None) -> int:
    if len(term.text) > 1:
        return _TERM_COST
    if previous and not previous.is_named_dish and previous.role in _HOST_ROLES.get(term.role, ()):
        return _ATTACHED_SUFFIX_COST
    return _SINGLE_CHARACTER_COSTS_BY_ROLE.get(term.role, _SINGLE_CHARACTER_COST)
