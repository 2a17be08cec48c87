"""Attachment of parts, cuts and adjectives to the nouns that they describe."""

from dataclasses import replace

from mingbai.lexicon.dishes.cues import merge_cues
from mingbai.lexicon.dishes.inflection import fill_slot, make_plural, make_singular, remove_slot
from mingbai.lexicon.dishes.terms import CUTTABLE_ROLES, FORM_ROLES, NOUN_ROLES, Term


def attach_dependents(terms: list[Term]) -> list[Term]:
    """Return `terms` with each part, cut and adjective merged into its noun."""
    return _attach_adjectives(_attach_inner_forms(_attach_suffixes(terms)))


def _attach_suffixes(terms: list[Term]) -> list[Term]:
    attached: list[Term] = []
    for term in terms:
        previous = attached[-1] if attached else None
        if term.role == "part" and previous and _is_part_of(term, previous):
            attached[-1] = _merge_part(previous, term)
        elif term.role == "part":
            attached.append(replace(term, role="protein", english=term.standalone_english))
        elif term.role == "cut" and previous and previous.role in CUTTABLE_ROLES:
            attached[-1] = _merge_cut(previous, term)
        elif term.role == "cut" and term.standalone_english:
            attached.append(replace(term, role="adjective", english=term.standalone_english))
        else:
            attached.append(term)
    return attached


def _is_part_of(part: Term, previous: Term) -> bool:
    """Return whether `part` belongs to `previous`: 鸡肉丝 is chicken, but 鱿鱼肉丝 has pork."""
    return previous.role == "animal" and 1 in (len(previous.text), len(part.text))


def _merge_part(animal: Term, part: Term) -> Term:
    """Return `part` as a part of `animal`, without the cues of the animal that it defaults to."""
    english = fill_slot(part.english, animal.english)
    return replace(
        animal,
        text=animal.text + part.text,
        english=english,
        ingredients=(make_plural(english),),
        seasoning_cues=merge_cues([animal.seasoning_cues, part.seasoning_cues]),
    )


def _merge_cut(noun: Term, cut: Term) -> Term:
    has_marinade = noun.role != "ingredient"
    is_repeated = make_singular(remove_slot(cut.english)) in noun.english.split()
    return replace(
        noun,
        text=noun.text + cut.text,
        english=noun.english if is_repeated else fill_slot(cut.english, noun.english),
        cues=merge_cues([noun.cues, cut.cues]),
        seasoning_cues=merge_cues(
            [noun.seasoning_cues, cut.seasoning_cues if has_marinade else {}]
        ),
    )


def _attach_inner_forms(terms: list[Term]) -> list[Term]:
    """Merge a short form that is not the head into the noun before it: 鸡汤 of 鸡汤馄饨."""
    head_index = max((i for i, term in enumerate(terms) if term.role in NOUN_ROLES), default=0)
    attached: list[Term] = []
    for index, term in enumerate(terms):
        is_inner_form = term.role in FORM_ROLES and len(term.text) == 1 and index < head_index
        is_joined = is_inner_form and terms[index + 1].role not in ("connector", "separator")
        if is_joined and attached and attached[-1].role in CUTTABLE_ROLES:
            noun = attached[-1]
            attached[-1] = replace(
                _merge_cut(noun, term),
                role="ingredient",
                english=f"{make_singular(noun.english)} {remove_slot(term.english)}",
            )
        else:
            attached.append(term)
    return attached


def _attach_adjectives(terms: list[Term]) -> list[Term]:
    attached: list[Term] = []
    for term in reversed(terms):
        if term.role == "adjective" and attached and attached[-1].role in NOUN_ROLES:
            noun = attached[-1]
            is_repeated = term.english in noun.english
            attached[-1] = replace(
                noun,
                text=term.text + noun.text,
                english=noun.english if is_repeated else fill_slot(term.english, noun.english),
                cues=merge_cues([noun.cues, term.cues]),
                denied_cues=merge_cues([noun.denied_cues, term.denied_cues]),
            )
        else:
            attached.append(term)
    return attached[::-1]
