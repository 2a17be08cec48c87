import pytest

from mingbai.scan.sign.selection import MAX_BLOCK_COUNT
from tests.scan.sign.builders import interpret_lines, interpret_texts, list_translations
from tests.support.lines import build_line


@pytest.mark.parametrize("texts", [["'qwv"], ["口"], ["川", "IlI"], ["卜丫"], ["7", "xe", "一"]])
def test_finds_nothing_in_ocr_noise(texts):
    scan = interpret_texts(*texts)

    assert (scan.confidence, scan.labels) == (0, [])


def test_finds_nothing_in_uncertain_letters():
    scan = interpret_lines([build_line("rnwvlil aeo", confidence=0.6)])

    assert (scan.confidence, scan.labels) == (0, [])


@pytest.mark.parametrize("text", ["推", "女", "出口", "EXIT", "Sunrise", "3号", "A出口"])
def test_reads_a_short_sign(text):
    assert interpret_texts(text).confidence == 1


def create_small_print():
    return [
        build_line("普通会员", top=200 + index * 60, font_size=20)
        for index in range(MAX_BLOCK_COUNT + 10)
    ]


def test_labels_large_text_and_warnings_on_a_crowded_sign():
    warning = build_line("请勿唱歌", top=9000, font_size=12)
    name = build_line("厚德载物", top=9500, font_size=60)

    translations = list_translations(interpret_lines([*create_small_print(), warning, name]))

    assert len(translations) == MAX_BLOCK_COUNT
    assert translations[-2:] == ["Do not sing", "<厚德载物>"]


def test_says_when_small_print_is_left_out():
    assert "Only the main text" in interpret_lines(create_small_print()).next_steps[-1]


def test_checks_allergens_in_text_that_has_no_label():
    statement = build_line("配料：花生", top=9000, font_size=10)

    scan = interpret_lines([*create_small_print(), statement], allergens=["peanut"])

    assert "peanut" in scan.summary
