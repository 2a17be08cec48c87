import pytest

from mingbai.chinese import has_han, normalize_chinese
from mingbai.lexicon.places import load_place_index, translate_place


def test_lists_simplified_names_with_english():
    names = load_place_index().values_by_term

    assert len(names) >= 300
    assert [name for name in names if normalize_chinese(name) != name] == []
    assert [english for english in names.values() if has_han(english)] == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("西安", "Xi'an"),
        ("重庆北站", "Chongqing North Station"),
        ("上海虹桥火车站", "Shanghai Hongqiao Railway Station"),
        ("南京东路", "Nanjing East Road"),
        ("柳荫街", "Liuyin Street"),
        ("杭州市", "Hangzhou City"),
    ],
)
def test_translates_listed_and_unlisted_places(text, expected):
    assert translate_place(text) == expected


@pytest.mark.parametrize("text", ["请勿进站", "公交线路", "休息区", "路"])
def test_does_not_romanize_ordinary_words(text):
    assert translate_place(text) is None
