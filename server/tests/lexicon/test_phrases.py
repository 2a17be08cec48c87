import re
from unittest.mock import Mock

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from mingbai.lexicon.phrases import PhraseComposer, PhraseEntry
from mingbai.lexicon.phrases.notation import expand_alternatives
from mingbai.translation.schemas import Translation
from tests.scan.sign.builders import gloss_text

TERMS = {
    "(禁止|请勿){verb}": "Do not {verb}.",
    "禁止鸣笛": "No honking.",
    "请勿{x}": "Do not {x}.",
    "拉门": "Pull the door.",
    "禁止吸烟": "No smoking.",
    "请到{noun}{verb}": "Go to the {noun} to {verb}.",
    "{noun}停用": "{noun} out of service.",
    "开往{place}方向": "Toward {place}.",
    "{code}出口": "Exit {code}",
    "{n}片": "{n} tablets",
    "{time}开": "departs {time}",
    "吸烟": "to smoke",
    "饮食": "to eat",
    "退票": "to get a refund",
    "电梯": "elevator",
    "出口": "exit",
    "售票处": "ticket office",
    "注意安全": "Take care.",
}
COMPOSER = PhraseComposer(PhraseEntry(zh=zh, en=en) for zh, en in TERMS.items())


def compose_text(text):
    return COMPOSER.compose_english(text, gloss_text)


def test_expands_nested_alternatives():
    assert set(expand_alternatives("a(b|c(d|))|e")) == {"ab", "acd", "ac", "e"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("禁止吸烟", "No smoking"),
        ("请勿饮食", "Do not eat"),
        ("請勿 飲 食", "Do not eat"),
        ("请到售票处退票", "Go to the ticket office to get a refund"),
        ("请到B2出口退票", "Go to Exit B2 to get a refund"),
        ("电梯停用，注意安全。", "Elevator out of service. Take care"),
        ("开往杭州东方向", "Toward Hangzhou East"),
        ("开往柳芳方向", "Toward Liufang"),
        ("2031年3月8日", "March 8, 2031"),
        ("9点半开", "departs 9:30"),
        ("1片", "1 tablet"),
        ("1/2片", "1/2 tablets"),
        ("十二片", "12 tablets"),
    ],
)
def test_composes_covered_text(text, expected):
    composition = compose_text(text)

    assert (composition.english, composition.coverage) == (expected, 1)
    assert not composition.is_word_by_word


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("禁止吸烟、饮食", "Do not smoke or eat"),
        ("禁止吸烟饮食", "Do not smoke or eat"),
        ("禁止吸烟，饮食", "Do not smoke or eat"),
        ("禁止：吸烟、饮食", "Do not smoke or eat"),
        ("禁止鸣笛、饮食", "Do not <鸣笛> or eat"),
    ],
)
def test_keeps_a_list_inside_its_negation(text, expected):
    assert compose_text(text).english == expected


def test_does_not_end_a_negation_at_an_unknown_word():
    composition = compose_text("请勿猛力拉门")

    assert composition.english == "Do not <猛力> pull the door"
    assert composition.matches[-1].is_negated


def test_ends_a_slot_before_the_next_statement():
    assert compose_text("请勿饮食注意安全").english == "Do not eat. Take care"


def test_does_not_read_two_numerals_as_one_number():
    assert compose_text("两三片").is_word_by_word


def test_glosses_only_the_uncovered_words():
    composition = compose_text("请勿唱歌")

    assert (composition.english, composition.coverage) == ("Do not <唱歌>", 0.5)
    assert composition.is_word_by_word


def test_hands_a_mostly_unknown_sentence_over_whole():
    text = "昨天我们在电梯旁边遇见了朋友"

    assert compose_text(text).english == f"<{text}>"


def test_does_not_romanize_a_word_before_a_common_noun():
    assert compose_text("寒冷路面").places == ()


def test_embeds_a_gloss_without_its_sentence_capital():
    def translate_text(text):
        return Translation(source=text, target="Sing.", pinyin="", method="gloss")

    assert COMPOSER.compose_english("请勿唱歌", translate_text).english == "Do not sing"


def test_translates_only_the_uncovered_part_without_a_model():
    translate_text = Mock(wraps=gloss_text)

    COMPOSER.compose_english("请勿唱歌喧闹", translate_text, has_model=False)

    translate_text.assert_called_once_with("唱歌喧闹")


def test_prefers_a_phrasebook_sentence_without_a_model():
    def translate_text(text):
        return Translation(source=text, target="Where is it?", pinyin="", method="phrasebook")

    composition = COMPOSER.compose_english("出口在哪里?", translate_text, has_model=False)

    assert (composition.english, composition.is_word_by_word) == ("Where is it?", False)


def test_prefers_a_model_translation_of_a_partly_covered_line():
    def translate_text(text):
        return Translation(source=text, target="No singing.", pinyin="", method="model")

    composition = COMPOSER.compose_english("请勿唱歌", translate_text)

    assert (composition.english, composition.is_word_by_word) == ("No singing.", False)


def test_reports_a_pattern_before_the_entries_in_its_slots():
    pattern, term = compose_text("电梯停用").matches

    assert (pattern.slots, term.text) == ({"noun": "elevator"}, "电梯")


@pytest.mark.parametrize("text", ["电梯未停用", "电梯没有停用", "不是出口"])
def test_marks_a_negated_match(text):
    assert compose_text(text).matches[0].is_negated


def test_ends_a_negation_with_its_statement():
    assert not compose_text("禁止吸烟注意安全").matches[-1].is_negated


@pytest.mark.parametrize(("zh", "en"), [("{n}号", "No."), ("{count}号", "No. {count}")])
def test_rejects_an_entry_with_invalid_slots(zh, en):
    with pytest.raises(ValidationError):
        PhraseEntry(zh=zh, en=en)


@given(st.text("禁止吸烟请到出口电梯停用片开往方向路站 、，。:()B2/.-", max_size=40))
def test_keeps_every_digit_of_any_text(text):
    composition = compose_text(text)

    assert re.findall(r"\d", composition.english) == re.findall(r"\d", text)
    assert 0 <= composition.coverage <= 1
