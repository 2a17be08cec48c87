import pytest

from mingbai.lexicon.dictionary import load_dictionary


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("东西", "thing"),
        ("张", "open up"),
        ("长城", "the Great Wall"),
        ("哪儿", "where"),
        ("魑魑魑", None),
    ],
)
def test_get_english_skips_surnames_notes_and_rare_readings(word, expected):
    assert load_dictionary().get_english(word) == expected


@pytest.mark.parametrize(
    ("english", "expected"),
    [("war", "战争"), ("to swim", "游泳"), ("France", "法国"), ("qwerty uiop", None)],
)
def test_get_chinese_returns_the_commonest_word(english, expected):
    assert load_dictionary().get_chinese(english) == expected


def test_get_classifier_returns_the_simplified_measure_word():
    assert load_dictionary().get_classifier("票") == "张"
