import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.translation.schemas import Translation
from tests.scan.sign.builders import (
    build_table,
    interpret_lines,
    interpret_texts,
    list_translations,
)
from tests.support.lines import build_line


@pytest.mark.parametrize(
    ("text", "title", "card_id"),
    [
        ("当心触电", "Electrical hazard", None),
        ("嚴禁吸煙", "No smoking", None),
        ("非工作人员请勿入内", "No entry", None),
        ("F口暂时封闭", "Exit or entrance closed", "help-other-exit"),
        ("受大雾影响，MU5137航班取消", "Service canceled", "help-change-ticket"),
        ("外籍旅客请走人工通道", "Staffed lane", "help-passport-lane"),
        ("网约车上车点", "Taxis and ride pickup", "help-find-taxi"),
        ("柳荫街", "Liuyin Street", None),
        ("金鑫五金店", "Jinxin hardware store", None),
        ("Lost and Found", "Lost and found", None),
    ],
)
def test_names_the_topic(text, title, card_id):
    scan = interpret_texts(text)

    assert (scan.title, scan.card_id) == (title, card_id)


def test_states_the_specifics_of_a_disruption_as_printed():
    scan = interpret_texts("D941次列车检票口调整为7A")

    assert scan.summary == "Train D941: ticket gate changed to 7A."


@pytest.mark.parametrize(
    "text", ["如遇列车晚点，请留意广播", "列车未晚点", "列车不会晚点", "晚点列车已恢复正常"]
)
def test_reports_no_delay_that_is_conditional_negated_or_over(text):
    assert interpret_texts(text).title != "Delay"


def test_does_not_point_to_a_facility_that_is_absent():
    scan = interpret_texts("本站无卫生间")

    assert scan.summary == "The sign says: This station has no restroom (toilets)."


def test_takes_the_topic_from_the_body_rather_than_the_heading():
    lines = [build_line("闭园通知", font_size=80), build_line("每周一闭园", top=200)]

    assert interpret_lines(lines).title == "Closed on Mondays"


def test_leads_with_the_largest_text_and_still_mentions_a_rule():
    lines = [build_line("中国银行", font_size=200), build_line("禁止吸烟", top=600, font_size=60)]

    scan = interpret_lines(lines)

    assert scan.title == "Bank of China"
    assert scan.next_steps[1].startswith("Do not smoke")


def test_gives_no_advice_from_background_text():
    lines = [build_line("中国银行", font_size=200), build_line("当心触电", top=600, font_size=20)]

    scan = interpret_lines(lines)

    assert scan.title == "Bank of China"
    assert not any("touch" in step for step in scan.next_steps)
    assert scan.labels[1].translation == "Caution: risk of electric shock"


def test_reports_a_small_closure_note_under_a_large_name():
    lines = [build_line("中国银行", font_size=200), build_line("暂停营业", top=600, font_size=40)]

    assert interpret_lines(lines).title == "Closed"


def test_keeps_a_dose_as_printed_and_refers_to_a_pharmacist():
    scan = interpret_texts("成分：布洛芬", "一次0.25g，一日2~3次")

    assert list_translations(scan)[1] == "0.25 g each time, 2~3 times a day"
    assert scan.next_steps[0].startswith("Confirm the dose with a pharmacist")


def test_says_so_when_the_sign_is_not_understood():
    scan = interpret_texts("厚德载物")

    assert scan.title == "Sign not understood"
    assert scan.labels[0].is_word_by_word


def test_gives_a_second_sense_of_a_glossed_word():
    def translate_text(text):
        return Translation(source=text, target="Spinning top.", pinyin="", method="gloss")

    scan = interpret_texts("陀螺", translate_to_english=translate_text)

    assert list_translations(scan) == ["Spinning top (gyroscope)"]


def test_reads_a_dish_with_its_price():
    assert list_translations(interpret_texts("蛋炒饭 12元")) == ["Egg fried rice 12 yuan"]


def test_does_not_report_a_closure_that_is_the_object_of_a_prohibition():
    assert interpret_texts("请勿妨碍闸门关闭").title != "Closed"


def test_does_not_read_a_warning_as_a_dish():
    assert list_translations(interpret_texts("小心鱼刺")) == ["Beware of <鱼刺>"]


def test_joins_a_term_that_an_icon_divides():
    scan = interpret_lines([build_line("安全"), build_line("出口", left=170)])

    assert list_translations(scan) == ["Emergency exit"]


def test_attaches_printed_english_to_its_chinese():
    scan = interpret_lines([build_line("厚德载物"), build_line("Keep Your Virtue", top=50)])

    assert list_translations(scan) == ["<厚德载物> (Keep Your Virtue)"]
    assert "Keep Your Virtue" in scan.summary


def test_does_not_repeat_printed_english_in_a_translation():
    assert list_translations(interpret_texts("出口 EXIT")) == ["Exit"]


def test_explains_a_corrected_character():
    (label,) = interpret_texts("禁止吸姻").labels

    assert (label.original, label.translation) == ("禁止吸姻", "No smoking")
    assert "禁止吸烟" in label.explanation


def test_does_not_title_a_list_of_rules_by_one_of_them():
    assert interpret_texts("禁止吸烟", "请勿触摸", "小心地滑").title == "Rules and warnings"


def test_joins_widely_spaced_characters():
    lines = [build_line(text, left=index * 150) for index, text in enumerate("安全出口")]

    assert list_translations(interpret_lines(lines)) == ["Emergency exit"]


def test_separates_the_names_on_one_line():
    assert list_translations(interpret_texts("会议室 财务部")) == [
        "Meeting room, finance department"
    ]


def test_separates_a_bracketed_field_name_from_its_value():
    assert list_translations(interpret_texts("【产地】云南")) == ["Place of origin: Yunnan"]


def test_recognizes_a_floor_directory():
    lines = build_table(["3F", "眼科"], ["2F", "儿科"], ["1F", "挂号处"])

    assert interpret_lines(lines).title == "Floor directory"


def test_labels_only_the_words_of_a_timetable():
    scan = interpret_texts("列车时刻表", *(f"{hour}:15 {hour}:45" for hour in range(6, 22)))

    assert list_translations(scan) == ["Timetable"]


FRAGMENTS = st.sampled_from(list(load_sign_lexicon().terms)) | st.text(
    "G12:，。 ()A车号{}配料", min_size=1
)
TEXTS = st.lists(FRAGMENTS, min_size=1, max_size=3).map("".join)


@given(st.lists(TEXTS, min_size=1, max_size=4))
def test_returns_a_complete_result_for_any_text(texts):
    scan = interpret_texts(*texts)

    assert scan.title and scan.summary
    assert 1 <= len(scan.next_steps) <= 4
    assert [label.n for label in scan.labels] == list(range(1, len(scan.labels) + 1))
