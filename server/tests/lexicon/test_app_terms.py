from collections import Counter

from mingbai.chinese import has_han, normalize_chinese
from mingbai.lexicon.app_screens import find_screen, load_screens
from mingbai.lexicon.app_terms import load_app_lexicon, load_term_groups
from mingbai.lexicon.payment_messages import load_payment_options
from mingbai.lexicon.phrases import expand_alternatives

MAX_STEP_HEADING_LENGTH = 44
ENTRIES = [entry for group in load_term_groups() for entry in group.terms]
TEMPLATES = [template for entry in ENTRIES for template in expand_alternatives(entry.zh)]


def test_lexicon_has_at_least_600_entries():
    assert len(ENTRIES) >= 600


def test_no_term_is_defined_twice():
    assert [template for template, count in Counter(TEMPLATES).items() if count > 1] == []


def test_terms_are_normalized():
    assert [template for template in TEMPLATES if normalize_chinese(template) != template] == []


def test_every_term_is_found_as_a_whole():
    lexicon = load_app_lexicon()
    assert [text for text in TEMPLATES if lexicon.read_terms(text).exact_term is None] == []


def test_every_entry_has_english_and_an_explanation():
    invalid = [entry.zh for entry in ENTRIES if has_han(entry.en) or entry.explanation[-1] != "."]
    assert invalid == []


def test_every_screen_is_found_by_its_own_cues():
    for screen in load_screens():
        assert find_screen([screen.key_cues, screen.cues]) == screen


def test_every_step_opens_with_a_short_sentence():
    steps = [step for screen in load_screens() for step in screen.steps]
    steps += load_payment_options().values()
    assert [step for step in steps if "." not in step[:MAX_STEP_HEADING_LENGTH]] == []
