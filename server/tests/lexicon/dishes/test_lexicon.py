from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.chinese import has_han
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.vocabulary import load_vocabulary

INDEX = load_vocabulary().index
FRAGMENTS = st.one_of(
    st.sampled_from(sorted(INDEX.values_by_term)),
    st.characters(min_codepoint=0x3400, max_codepoint=0x9FFF),
    st.sampled_from([*"()、/ +:_。", "3只", "XO", "𠀀", "é"]),
)
NAMES = st.lists(FRAGMENTS, max_size=6).map("".join)
QUICK = settings(derandomize=True, max_examples=300, deadline=None)


@QUICK
@given(name=NAMES)
def test_segmentation_spells_its_input(name):
    assert "".join(term.text for term in segment_text(name, INDEX)) == name


@QUICK
@given(name=NAMES, description=NAMES)
def test_english_has_no_han_or_markup(lexicon, name, description):
    dish = lexicon.describe_dish(name, description)
    english = " ".join([dish.en, *dish.ingredients])
    assert dish.en
    assert not has_han(english)
    assert not any(markup in english for markup in ("_", "(s)", "(es)", "(ies)"))


@QUICK
@given(name=NAMES)
def test_pork_and_beef_imply_meat(get_cues, name):
    cues = get_cues(name)
    assert "meat" in cues or not cues.keys() & {"pork", "beef"}


@QUICK
@given(prefix=NAMES, suffix=NAMES)
def test_printed_peanut_is_flagged_in_any_context(get_cues, prefix, suffix):
    name = f"{prefix}炒花生{suffix}"
    assert "peanut" in get_cues(name)


@QUICK
@given(name=NAMES)
def test_score_is_a_fraction(lexicon, name):
    assert 0 <= lexicon.score_dish_name(name) <= 1
