import pytest

from mingbai.scan.menu.characters import read_characters
from tests.scan.menu.builders import build_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1、5元", "1.5元"),
        ("12:00元", "12.00元"),
        ("1O元", "10元"),
        ("l2元", "12元"),
        ("2 8", "28"),
    ],
)
def test_repairs_a_misread_number(text, expected):
    characters = read_characters(build_line(text, 0, 0))
    assert (characters.text, len(characters.centers)) == (expected, len(expected))


@pytest.mark.parametrize("text", ["12:00-14:00", "8oz", "L15", "1、58元"])
def test_keeps_a_text_that_resembles_a_misreading(text):
    assert read_characters(build_line(text, 0, 0)).printed == text
