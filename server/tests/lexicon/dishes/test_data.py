from collections import Counter

import pytest
from pydantic import ValidationError

from mingbai.lexicon.dishes.cues import parse_cues
from mingbai.lexicon.dishes.entries import ComponentGroup, DishGroup, Line
from mingbai.lexicon.dishes.terms import NOUN_ROLES, SLOT
from mingbai.lexicon.dishes.vocabulary import load_vocabulary
from mingbai.lexicon.loading import load_entries

COMPONENT_GROUPS = load_entries("components/*.yaml", ComponentGroup)
LINES_BY_DIRECTORY = {
    "components": [line for group in COMPONENT_GROUPS for line in group.entries],
    "dishes": [
        line for group in load_entries("dishes/*.yaml", DishGroup) for line in group.entries
    ],
    "sections": load_entries("sections/*.yaml", Line),
}
VOCABULARY = load_vocabulary()


@pytest.mark.parametrize(("directory", "minimum"), [("components", 1200), ("dishes", 1000)])
def test_lexicon_has_its_minimum_size(directory, minimum):
    assert len(LINES_BY_DIRECTORY[directory]) >= minimum


@pytest.mark.parametrize("directory", LINES_BY_DIRECTORY)
def test_each_name_is_listed_once(directory):
    counts = Counter(name for line in LINES_BY_DIRECTORY[directory] for name in line.names)
    assert [name for name, count in counts.items() if count > 1] == []


def test_each_food_has_english():
    terms = [*VOCABULARY.index.values_by_term.values(), *VOCABULARY.dishes.values()]
    assert [term.text for term in terms if term.role in NOUN_ROLES and not term.english] == []


def test_each_part_has_a_slot_and_a_standalone_reading():
    parts = [term for term in VOCABULARY.index.values_by_term.values() if term.role == "part"]
    assert [p.text for p in parts if SLOT not in p.english or not p.standalone_english] == []


def test_each_dish_is_recognized_unchanged_with_ingredients(lexicon):
    dishes = {name: lexicon.describe_dish(name) for name in VOCABULARY.dishes}
    invalid_names = [
        name
        for name, dish in dishes.items()
        if not dish.is_recognized or dish.corrected_name or not dish.ingredients
    ]
    assert invalid_names == []


def test_line_without_english_is_rejected():
    with pytest.raises(ValidationError, match="Expected 2 or 3 fields"):
        Line.model_validate("花生")


def test_unknown_tag_is_rejected():
    with pytest.raises(ValueError, match="Unknown tag 'nuts'"):
        parse_cues("~soy ?nuts")
