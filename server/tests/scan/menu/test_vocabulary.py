from collections import Counter
from typing import get_args

import pytest

from mingbai.chinese import has_han, normalize_chinese
from mingbai.lexicon.loading import load_entries
from mingbai.scan.menu.vocabulary import WORDS, FeeType, PriceTier, Size, Unit, WordRole

FILES = [("units", Unit), ("sizes", Size), ("price_tiers", PriceTier), ("fees", FeeType)]


@pytest.mark.parametrize(("file_name", "entry_type"), FILES)
def test_each_term_has_one_english_meaning(file_name, entry_type):
    entries = load_entries(f"menu/{file_name}.yaml", entry_type)
    counts = Counter(term for entry in entries for term in entry.terms)
    assert set(counts.values()) == {1}
    assert not any(has_han(entry.en) for entry in entries)


def test_terms_are_simplified_and_lowercase():
    entries = [entry for name, kind in FILES for entry in load_entries(f"menu/{name}.yaml", kind)]
    term_lists = [*(entry.terms for entry in entries), *WORDS.values()]
    assert [t for terms in term_lists for t in terms if t != normalize_chinese(t).lower()] == []


def test_every_role_has_words():
    assert set(WORDS) == set(get_args(WordRole))
