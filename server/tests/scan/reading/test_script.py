from mingbai.scan.reading.script import unify_script
from tests.support.readings import build_reading


def unify_text(page_text, text, overrides=None):
    return unify_script([build_reading(page_text), build_reading(text, overrides=overrides)])[
        1
    ].text


def test_doubtful_traditional_character_is_simplified_on_a_simplified_page():
    assert unify_text("红烧鸡块炒饭汤", "海鮮", {1: (0.6, {"鲜": 0.4})}) == "海鲜"


def test_certain_traditional_character_stays_as_printed():
    assert unify_text("红烧鸡块炒饭汤", "海鮮") == "海鮮"


def test_traditional_runner_up_is_chosen_on_a_traditional_page():
    assert unify_text("燒鴨飯", "烤猪", {1: (0.6, {"豬": 0.4})}) == "烤豬"


def test_character_shared_by_both_scripts_stays():
    assert unify_text("燒鴨飯", "栗子", {0: (0.6, {"慄": 0.4})}) == "栗子"
