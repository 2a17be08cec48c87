from unittest.mock import Mock

from tests.scan.sign.builders import (
    build_table,
    get_facts,
    gloss_text,
    interpret_lines,
    interpret_texts,
)

BOARD = build_table(
    ["车次", "终到站", "开点", "检票口", "状态"],
    ["G205", "南京南", "09:40", "12A", "正在检票"],
    ["D3311", "柳沟", "09:55", "3B", "晚点20分钟"],
)


def test_reads_one_fact_per_train():
    assert get_facts(interpret_lines(BOARD)) == {
        "G205": "To Nanjing South · 09:40 · Gate 12A · Now boarding",
        "D3311": "To Liugou · 09:55 · Gate 3B · Delayed by 20 minutes",
    }


def test_summarizes_the_trains_that_need_attention():
    summary = interpret_lines(BOARD).summary

    assert summary == "This board shows train departure times; delayed: D3311; boarding now: G205."


def test_splits_a_row_that_was_recognized_as_one_line():
    scan = interpret_texts("CA1405成都08:00取消", "MU583 西安 08:15 正点")

    assert get_facts(scan) == {
        "CA1405": "Chengdu · 08:00 · Canceled",
        "MU583": "Xi'an · 08:15 · On time",
    }


def test_labels_a_notice_that_is_shown_on_the_board():
    notice = build_table([], [], [], [], ["开车前5分钟停止检票"])

    scan = interpret_lines(BOARD + notice)

    assert scan.labels[-1].translation == "Ticket gates close 5 minutes before departure"


def test_recognizes_a_board_by_its_headings_when_no_row_is_legible():
    scan = interpret_lines(build_table(["车次", "始发站", "到点", "站台"]))

    assert (scan.title, scan.facts) == ("Train arrival board", [])


def test_does_not_take_a_terminal_for_the_flight_number():
    lines = build_table(["T2", "CA1405", "08:00"], ["T3", "MU583", "08:15"])

    assert list(get_facts(interpret_lines(lines))) == ["CA1405", "MU583"]


def test_does_not_read_ticket_availability_as_departures():
    lines = build_table(["剩余票额"], ["G205", "09:40", "12"], ["G207", "09:55", "0"])

    assert interpret_lines(lines).title == "Seats available"


def test_does_not_count_a_negated_delay():
    lines = build_table(["G12", "09:20", "晚点"], ["D305", "09:45", "未晚点"])

    assert interpret_lines(lines).summary.endswith("delayed: G12.")


def test_does_not_translate_a_station_that_it_romanizes():
    translate_text = Mock(wraps=gloss_text)

    interpret_lines(build_table(["G1", "麻尾", "09:40"], ["G3", "麻尾", "10:40"]), translate_text)

    translate_text.assert_not_called()
