import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.lexicon.phrases import expand_alternatives
from mingbai.lexicon.signs import load_sign_lexicon
from tests.scan.sign.builders import interpret_lines, interpret_texts, list_translations
from tests.support.lines import build_line

VERBS = [
    expand_alternatives(entry.zh)[0]
    for entry in load_sign_lexicon().entries
    if entry.en.startswith("to ") and "{" not in entry.zh
]
# A single character can form another word with its neighbor.
VERBS = [verb for verb in VERBS if len(verb) > 1]
OBJECTS = ["", "", "", "宠物", "垃圾", "自行车", "陀螺"]
ACTIONS = st.builds(str.__add__, st.sampled_from(VERBS), st.sampled_from(OBJECTS))
MARKERS = st.sampled_from(["禁止", "严禁", "请勿", "不得", "不准", "谢绝", "禁止："])
SEPARATORS = st.sampled_from(["、", "和", "及", "或", "/"])
NEGATIVE_PATTERN = re.compile(r"(?i)\b(?:no|not|keep (?:off|away|quiet|your hands off))\b")


@settings(max_examples=300)
@given(MARKERS, st.lists(ACTIONS, min_size=2, max_size=8), SEPARATORS)
def test_keeps_every_listed_action_in_one_negative_sentence(marker, actions, separator):
    (translation,) = list_translations(interpret_texts(marker + separator.join(actions)))

    assert NEGATIVE_PATTERN.search(translation.split(" or ")[0])
    assert translation.count(" or ") >= len(actions) - 1
    assert ". " not in translation


@given(st.lists(ACTIONS, min_size=1, max_size=4))
def test_negates_every_numbered_item_under_a_prohibition_heading(actions):
    items = [f"{number}.{action}" for number, action in enumerate(actions, 1)]

    translations = list_translations(interpret_texts("禁止以下行为：", *items))

    assert all(map(NEGATIVE_PATTERN.search, translations[1:]))


def test_ends_a_prohibited_list_at_other_text():
    scan = interpret_texts("严禁", "钓鱼", "放风筝", "请走侧门", "休息")

    assert list_translations(scan)[-3:] == ["No kites", "Use the side door", "Rest"]


def test_ends_a_prohibited_list_at_the_next_section():
    scan = interpret_texts("三、严禁下列行为：", "（1）露营", "四、免费停车")

    assert list_translations(scan)[1:] == ["1. No camping", "Free parking"]


def test_joins_a_prohibition_with_its_verb_on_the_next_line():
    scan = interpret_lines([build_line("请勿在楼道内"), build_line("充电", top=50)])

    assert list_translations(scan) == ["Do not charge in the hallway"]


def test_carries_the_verb_of_a_heading_to_its_items():
    lines = [
        build_line(text, top=top) for text, top in [("禁止携带", 0), ("打火机", 50), ("液体", 100)]
    ]

    assert list_translations(interpret_lines(lines)) == [
        "Do not bring lighters",
        "Do not bring liquids",
    ]


def test_does_not_negate_the_instruction_after_a_prohibition():
    (translation,) = list_translations(interpret_texts("请勿乘坐电梯，走楼梯"))

    assert " or " not in translation


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("拍照、录像均不允许", "Do not take photos or film"),
        ("除公交车外禁止通行", "No entry except for bus"),
        ("非住店客人勿入", "No entry except for hotel guests"),
        ("非机动车禁止入内", "No entry for bicycles and scooters"),
        ("未经允许不得拍照", "Do not take photos without permission"),
        ("请勿攀爬，水深", "No climbing. Deep water"),
        ("请不要忘记关灯", "Do not forget to turn off the lights"),
        ("请匆吸烟", "No smoking"),
        ("不再免费开放", "No longer free"),
    ],
)
def test_keeps_the_scope_of_a_restriction(text, expected):
    assert list_translations(interpret_texts(text)) == [expected]


@pytest.mark.parametrize("text", ["暂停营业", "尚未恢复营业", "暂未开放", "不再开放", "今日休息"])
def test_reports_a_closure(text):
    assert interpret_texts(text).title == "Closed"


@pytest.mark.parametrize("text", ["恢复营业", "节假日不休息", "周一不闭馆"])
def test_reports_no_closure_of_an_open_place(text):
    assert not interpret_texts(text).title.startswith("Closed")
