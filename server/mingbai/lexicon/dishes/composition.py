"""Composition of menu English from the terms of a name, which have a different order in Chinese."""

import re
from collections.abc import Sequence

from mingbai.lexicon.dishes.inflection import fill_slot, make_plural, make_singular, remove_slot
from mingbai.lexicon.dishes.terms import FORM_ROLES, MAIN_ROLES, NOUN_ROLES, SLOT, Term

_WITH_PREFIX = f"{SLOT} with "
_PREPOSITION_PATTERN = re.compile(r" (?:with|in|on|over) ")
_JUXTAPOSING_ROLES = frozenset({"drink", "dessert"})


def compose_english(terms: Sequence[Term]) -> str:
    """Return the English for `terms`, in the capitalization of running text."""
    words: list[str] = []
    phrase: list[Term] = []
    for term in terms:
        if term.role == "connector" and any(other.role in NOUN_ROLES for other in phrase):
            words += [_compose_phrase(phrase), term.english]
            phrase = []
        elif term.role not in ("connector", "size") and term.english:
            phrase.append(term)
    words = [*words, _compose_phrase(phrase)] if phrase else words[:-1]
    english = make_plural(" ".join(" ".join(words).split()))
    sizes = ", ".join(make_plural(term.english) for term in terms if term.role == "size")
    return f"{english} ({sizes})" if english and sizes else english or sizes


def _compose_phrase(terms: list[Term]) -> str:
    nouns = [term for term in terms if term.role in NOUN_ROLES]
    qualifiers = [term for term in terms if term.role not in NOUN_ROLES]
    form = _find_form(nouns)
    if form is None:
        return _compose_dish(nouns, qualifiers)
    fillings = [noun for noun in nouns if noun is not form]
    if SLOT in form.english and fillings:
        return fill_slot(form.english, _compose_phrase([t for t in terms if t is not form]))
    return _compose_form(form, fillings, qualifiers)


def _find_form(nouns: list[Term]) -> Term | None:
    """Return the last form of `nouns`, unless a main ingredient follows it, as in 年糕排骨."""
    for noun in reversed(nouns):
        if noun.role in FORM_ROLES:
            return noun
        if noun.role in MAIN_ROLES:
            break
    return None


def _compose_dish(nouns: list[Term], qualifiers: list[Term]) -> str:
    """Return the main ingredient with its sides: "stir-fried pork with green peppers"."""
    if not nouns:
        return _apply_qualifiers("", [], qualifiers)
    main = ([noun for noun in nouns if noun.role in MAIN_ROLES] or nouns)[-1]
    sides = [remove_slot(noun.english) for noun in nouns if noun is not main]
    return _apply_qualifiers(main.english, sides, qualifiers)


def _compose_form(form: Term, fillings: list[Term], qualifiers: list[Term]) -> str:
    """Return `form` after its fillings: "tomato and egg noodles", "mango coconut smoothie"."""
    head = remove_slot(form.english)
    names = [remove_slot(filling.english) for filling in fillings]
    sides = [name for name in names if _PREPOSITION_PATTERN.search(name)]
    attributes = [
        make_singular(name)
        for name in names
        if name not in sides and not _has_words(head, make_singular(name))
    ]
    attribute = " ".join(attributes) if form.role in _JUXTAPOSING_ROLES else _join_list(attributes)
    # A filling may already end in the head's noun: "Evian water" and "mineral water".
    attribute = attribute.removesuffix(f" {make_singular(head).rpartition(' ')[2]}")
    return _apply_qualifiers(f"{attribute} {head}".strip(), sides, qualifiers)


def _apply_qualifiers(head: str, sides: list[str], qualifiers: list[Term]) -> str:
    """Return `head` with its `sides`, inside the templates of `qualifiers` from right to left."""
    templates = list(dict.fromkeys(term.english for term in qualifiers))
    garnishes = [remove_slot(text) for text in templates if text.startswith(_WITH_PREFIX)]
    additions = [side for side in [*sides, *garnishes] if not _has_words(head, side)]
    english = head or (additions.pop(0) if additions else "")
    if additions:
        english += f" {'and' if ' with ' in english else 'with'} {_join_list(additions)}"
    for template in reversed(templates):
        if not template.startswith(_WITH_PREFIX) and not _has_words(english, remove_slot(template)):
            english = fill_slot(template, english)
    return english


def _has_words(english: str, words: str) -> bool:
    return f" {make_singular(words)} " in f" {make_singular(english)} "


def _join_list(items: list[str]) -> str:
    items = list(dict.fromkeys(items))
    return " and ".join(filter(None, [", ".join(items[:-1]), *items[-1:]]))
