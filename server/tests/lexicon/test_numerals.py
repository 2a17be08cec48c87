import math

import cn2an
import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from mingbai.lexicon.numerals import (
    CHINESE_NUMERALS,
    format_number,
    parse_chinese_amount,
    parse_chinese_number,
    parse_english_number,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("一千五", 1500),
        ("两百五", 250),
        ("一百零二", 102),
        ("廿八", 28),
        ("叁拾捌", 38),
        ("三点五", 3.5),
        ("一点五万", 15000),
        ("3.5万", 35000),
        ("1,500", 1500),
        ("２８", 28),
        ("", None),
        ("三鲜", None),
        ("万一", None),
    ],
)
def test_parse_chinese_number(text, expected):
    assert parse_chinese_number(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("三块五", 3.5),
        ("两块五毛五", 2.55),
        ("十块零五分", 10.05),
        ("五毛", 0.5),
        ("3块50", 3.5),
        ("一千五百块钱", 1500),
        ("三", None),
        ("块", None),
    ],
)
def test_parse_chinese_amount(text, expected):
    assert parse_chinese_amount(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("twenty five", 25),
        ("two hundred and fifty", 250),
        ("fifteen hundred", 1500),
        ("one thousand two hundred", 1200),
        ("three point five", 3.5),
        ("seven thirty", None),
        ("hundred hundred", None),
    ],
)
def test_parse_english_number(text, expected):
    assert parse_english_number(text.split()) == expected


@settings(derandomize=True, max_examples=200)
@given(st.integers(0, 99_999_999))
def test_written_chinese_number_round_trips(value):
    assert format_number(parse_chinese_number(cn2an.an2cn(value))) == str(value)


@settings(derandomize=True, max_examples=500)
@given(st.text(CHINESE_NUMERALS + "0159点.", max_size=8))
def test_any_numeral_sequence_is_a_number_or_none(text):
    value = parse_chinese_number(text)

    assert value is None or value >= 0


@settings(derandomize=True, max_examples=500)
@given(st.text(max_size=12) | st.text(CHINESE_NUMERALS + "点.,05", max_size=8))
@example("八十零")
@example("十十八")
def test_arbitrary_text_is_a_finite_number_or_none(text):
    value = parse_chinese_number(text)

    assert value is None or math.isfinite(value)
