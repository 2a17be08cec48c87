from mingbai.scan.reading.plausibility import PairLexicon
from mingbai.scan.reading.refinement import apply_alternatives
from tests.support.readings import build_reading

LEXICON = PairLexicon(["蜂蜜茶", "西红柿", "虾仁"], is_word={"出口"}.__contains__)


def refine_text(text, overrides):
    return apply_alternatives(build_reading(text, overrides=overrides), LEXICON).text


def test_runner_up_that_forms_a_food_name_is_chosen():
    assert refine_text("蜂密茶", {1: (0.7, {"蜜": 0.25})}) == "蜂蜜茶"


def test_runner_up_that_forms_a_dictionary_word_is_chosen():
    assert refine_text("出囗", {1: (0.6, {"口": 0.3})}) == "出口"


def test_likely_character_is_kept_against_the_lexicon():
    assert refine_text("吓仁", {0: (0.9, {"虾": 0.06})}) == "吓仁"


def test_illegible_character_is_not_replaced_by_a_guess():
    assert refine_text("蝗仁", {0: (0.05, {"虾": 0.03})}) == "蝗仁"


def test_character_that_is_probably_absent_is_dropped():
    assert refine_text("西红柿市", {3: (0.2, {"": 0.6})}) == "西红柿"


def test_digit_is_never_replaced():
    assert refine_text("出0", {1: (0.5, {"口": 0.45})}) == "出0"


def test_traditional_pairs_are_known():
    assert LEXICON.count_known_pairs("蝦仁") == 1
