"""Validates the phrasebook and vocabulary files."""

import re
from typing import get_args

import pytest

from mingbai.translation.chart import MEASURE_WORD_MARKER, Phrase
from mingbai.translation.grammar import (
    OUTPUT_MARKERS,
    SLOT_PATTERN,
    expand_wordings,
    load_entry_groups,
    split_entry,
)
from mingbai.translation.inflection import Form
from mingbai.translation.phrasebook import match_phrasebook
from mingbai.translation.rendering import render_phrase
from mingbai.translation.tokens import tokenize_text
from mingbai.translation.validation import find_translation_fault

BUILT_IN_CATEGORIES = {"number", "digits", "ordinal", "hour", "minute", "code", "name", "weight"}
BUILT_IN_CATEGORIES |= {"discount"}
MARKERS = {*OUTPUT_MARKERS, MEASURE_WORD_MARKER, "~and", *(f"~{form}" for form in get_args(Form))}
MIN_SENTENCE_COUNT = 900

ENTRIES = [(group, entry) for group in load_entry_groups() for entry in group.entries]
SENTENCES = [entry for group, entry in ENTRIES if group.category == "sentence" and group.is_exact]


def get_wordings(entry):
    english, _, chinese = split_entry(entry)
    return [*expand_wordings(english), *expand_wordings(chinese)]


def get_slots(wording):
    return sorted(match[0] for match in SLOT_PATTERN.finditer(wording))


def test_expand_wordings_starts_with_the_output():
    assert list(expand_wordings("a (b/) c | d")) == ["a b c", "a c", "d"]


def test_phrasebook_has_enough_sentences():
    assert len(set(SENTENCES)) >= MIN_SENTENCE_COUNT


def test_wordings_of_an_entry_have_the_same_distinct_slots():
    def is_consistent(entry):
        first, *others = map(get_slots, get_wordings(entry))
        return len(set(first)) == len(first) and all(slots == first for slots in others)

    assert [entry for _, entry in ENTRIES if not is_consistent(entry)] == []


def test_slots_name_defined_categories():
    defined = BUILT_IN_CATEGORIES | {group.category for group, _ in ENTRIES}

    assert {name for _, entry in ENTRIES for name in SLOT_PATTERN.findall(entry)} <= defined


def test_markers_are_known():
    assert {marker for _, entry in ENTRIES for marker in re.findall("~[a-z]+", entry)} <= MARKERS


def test_choices_are_not_nested():
    assert [entry for _, entry in ENTRIES if "/" in "".join(get_wordings(entry))] == []


@pytest.mark.parametrize(("language", "side_index"), [("en", 0), ("zh", 2)])
def test_every_wording_of_a_fixed_sentence_matches(language, side_index):
    excluded_separator = "<=" if language == "en" else "=>"
    wordings = [
        wording
        for parts in map(split_entry, SENTENCES)
        if parts[1] != excluded_separator and not get_slots(parts[0])
        for wording in expand_wordings(parts[side_index].replace(MEASURE_WORD_MARKER, "个"))
    ]

    assert [
        w for w in wordings if not match_phrasebook(tokenize_text(w, language), language, "")
    ] == []


@pytest.mark.parametrize(("language", "side_index"), [("en", 0), ("zh", 2)])
def test_every_template_renders(language, side_index):
    def render_template(template):
        children = {slot: Phrase("", 0, 0, "x") for slot in get_slots(template)}
        return render_phrase(Phrase("", 0, 0, template, children=children), language)

    templates = [next(expand_wordings(split_entry(entry)[side_index])) for _, entry in ENTRIES]
    excluded_separator = "=>" if language == "en" else "<="
    texts = [
        render_template(template)
        for template, (_, entry) in zip(templates, ENTRIES, strict=True)
        if split_entry(entry)[1] != excluded_separator
    ]

    assert [text for text in texts if re.search("[<~]", text)] == []


def test_patterns_with_foods_keep_their_negation():
    """Each wording is checked against the other language's output with one food in its slots."""
    faults = []
    for group, entry in ENTRIES:
        english, _, chinese = split_entry(entry)
        if not group.is_exact or not re.search("<(?:foods|allergen)", entry):
            continue
        english_wordings, chinese_wordings = (
            [SLOT_PATTERN.sub("x", re.sub("~[a-z]+", "", w)) for w in expand_wordings(side)]
            for side in (english, chinese)
        )
        pairs = [(wording, chinese_wordings[0]) for wording in english_wordings]
        pairs += [(english_wordings[0], wording) for wording in chinese_wordings]
        faults += [
            pair for pair in pairs if "negation" in (find_translation_fault(*pair, "en") or "")
        ]

    assert faults == []
