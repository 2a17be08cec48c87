import numpy as np
import pytest

from mingbai.inference.ocr.ctc import Character
from mingbai.scan.reading.leaders import find_leaders, recognize_around_leaders
from tests.support.rendering import render_texts


def render_strip(text, **style):
    return np.asarray(render_texts((300, 36), [(4, 17, text)], font_size=28, **style))


@pytest.mark.parametrize("style", [{}, {"color": "white", "background": "black"}])
def test_leader_is_found_between_the_name_and_the_price(style):
    [(start, end)] = find_leaders(render_strip("米饭" + "." * 20 + "2", **style))
    assert (start, end) == pytest.approx((61, 215), abs=6)


@pytest.mark.parametrize("text", ["3.5元", "一 二 三", "点心 小 川", "2026-11-15", "1.0.0"])
def test_strokes_and_punctuation_are_not_a_leader(text):
    assert find_leaders(render_strip(text)) == []


def test_positions_refer_to_the_strip_with_its_leader():
    def recognize_last_ink(strip):
        last_column = np.flatnonzero(strip.min(axis=(0, 2)) < 128)[-1]
        return [Character("2", 1, last_column / strip.shape[1])]

    strip = render_strip("米饭" + "." * 20 + "2")
    leader, price = recognize_around_leaders(strip, recognize_last_ink)
    assert leader.text == "…"
    assert price.position == pytest.approx(recognize_last_ink(strip)[0].position, abs=0.01)
