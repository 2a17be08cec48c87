import pytest

from mingbai.translation.inflection import find_base_forms, inflect_word

INFLECTIONS = [
    ("go", "ed", "went"),
    ("stop", "ed", "stopped"),
    ("open", "ed", "opened"),
    ("carry", "s", "carries"),
    ("dish", "pl", "dishes"),
    ("child", "pl", "children"),
    ("leave", "ing", "leaving"),
    ("big", "er", "bigger"),
    ("spicy", "est", "spiciest"),
]


@pytest.mark.parametrize(
    ("base", "form", "word"), [*INFLECTIONS, ("expensive", "er", "more expensive")]
)
def test_inflect_word(base, form, word):
    assert inflect_word(base, form) == word


@pytest.mark.parametrize(("base", "form", "word"), INFLECTIONS)
def test_find_base_forms_inverts_inflection(base, form, word):
    assert (base, form) in find_base_forms(word)
