"""Construction of terms from the data files. A named dish derives its cues from its recipe."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from functools import cache

from mingbai.lexicon.dishes.cues import (
    CueMap,
    cap_cues,
    merge_cues,
    parse_cues,
    remove_cues,
    select_named_cues,
    split_marker,
)
from mingbai.lexicon.dishes.entries import ComponentGroup, DishGroup, Line, normalize_name
from mingbai.lexicon.dishes.inflection import make_plural, make_singular, remove_slot
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import CONTENT_ROLES, FORM_ROLES, SLOT, UNSEASONED_ROLES, Term
from mingbai.lexicon.loading import load_entries
from mingbai.lexicon.term_index import TermIndex

_READING_SEPARATOR = " / "
# A recipe lists its soy sauce, so it does not inherit the chance of it from its components.
_SOY_SAUCE_CUES = parse_cues("soy gluten")


@dataclass(frozen=True)
class Vocabulary:
    dishes: Mapping[str, Term]
    components: TermIndex[Term]
    # Components and dishes. A name that is both is a component here, and a dish only on its own.
    index: TermIndex[Term]


@cache
def load_vocabulary() -> Vocabulary:
    components = {
        term.text: term
        for group in load_entries("components/*.yaml", ComponentGroup)
        for line in group.entries
        for term in _build_components(line, group)
    }
    component_index = TermIndex(components)
    dishes = {
        term.text: term
        for group in load_entries("dishes/*.yaml", DishGroup)
        for line in group.entries
        for term in _build_dishes(line, group, component_index)
    }
    index = TermIndex(_build_english_words(components) | dishes | components)
    return Vocabulary(dishes, component_index, index)


def _build_english_words(components: Mapping[str, Term]) -> dict[str, Term]:
    """Return a literal for each one-word ingredient, so that "lobster沙拉" has its cue."""
    words: dict[str, Term] = {}
    for component in components.values():
        if component.role in CONTENT_ROLES and (cues := select_named_cues(component.cues)):
            for word in (make_singular(component.english), make_plural(component.english)):
                if word.isalpha() and word.islower():
                    words.setdefault(word, Term(word, "literal", word, cues=cues))
    return words


def _build_components(line: Line, group: ComponentGroup) -> list[Term]:
    english, _, standalone_english = line.english.partition(_READING_SEPARATOR)
    is_sauce = group.role == "flavor" and english.startswith(SLOT)
    is_ingredient = group.role in CONTENT_ROLES or group.role == "part" or is_sauce
    ingredient = make_plural(standalone_english or remove_slot(english))
    component = Term(
        text="",
        role=group.role,
        english=english,
        standalone_english=standalone_english,
        cues=parse_cues(f"{group.cues} {line.details}"),
        seasoning_cues=parse_cues(group.seasoning),
        denied_cues=parse_cues(group.denies),
        omitted_cues=parse_cues(group.omits),
        ingredients=(ingredient,) if is_ingredient else (),
        has_no_lard=group.has_no_lard,
    )
    return [replace(component, text=name) for name in line.names]


def _build_dishes(line: Line, group: DishGroup, components: TermIndex[Term]) -> list[Term]:
    cue_maps: list[CueMap] = []
    ingredients: list[str] = []
    for word in normalize_name(f"{line.details} {group.recipe}").split():
        name, likelihood = split_marker(word)
        if name not in components.values_by_term:
            raise ValueError(f"Unknown component {name!r} in the recipe of {line.names[0]!r}")
        component = components.values_by_term[name]
        if likelihood == "possible":
            cue_maps.append(cap_cues(component.cues, "possible"))
            continue
        cue_maps.append(cap_cues(component.cues, "usual"))
        ingredients += component.ingredients
        if group.role not in UNSEASONED_ROLES and component.role not in FORM_ROLES:
            cue_maps.append(remove_cues(component.seasoning_cues, _SOY_SAUCE_CUES))
    dish = Term(
        text="",
        role=group.role,
        english=line.english,
        cues=merge_cues(cue_maps),
        ingredients=tuple(dict.fromkeys(ingredients)),
        is_named_dish=True,
    )
    return [
        replace(dish, text=name, cues=_add_name_cues(dish.cues, segment_text(name, components)))
        for name in line.names
    ]


def _add_name_cues(recipe_cues: CueMap, name_terms: list[Term]) -> CueMap:
    """Return `recipe_cues` with the named and usual cues of the methods and flavors in the name.

    The recipe lists its own possible components, and one without soy sauce inherits only named
    cues: 水煮蛋 has no chili oil. An ingredient in `name_terms` only raises a usual cue to named,
    since a name can be figurative: 驴打滚 has no donkey. One-character methods are too ambiguous
    to inherit from.
    """
    has_soy_sauce = all(recipe_cues.get(tag) == "usual" for tag in _SOY_SAUCE_CUES)
    likelihoods = ("named", "usual") if has_soy_sauce else ("named",)
    inherited_cues: list[CueMap] = [
        {tag: likelihood for tag, likelihood in term.cues.items() if likelihood in likelihoods}
        for term in name_terms
        if term.role in ("method", "flavor") and len(term.text) > 1
    ]
    confirmed_cues: CueMap = {
        tag: likelihood
        for term in name_terms
        for tag, likelihood in term.cues.items()
        if likelihood == "named" and recipe_cues.get(tag) == "usual"
    }
    return merge_cues([recipe_cues, confirmed_cues, *inherited_cues])
