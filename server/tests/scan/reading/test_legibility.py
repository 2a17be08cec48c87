import pytest

from mingbai.scan.reading.legibility import estimate_legible_share, remove_noise
from tests.support.readings import build_reading


@pytest.mark.parametrize(("text", "confidence"), [("咖咖", 0.7), ("一", 1), ("D", 1), ("推", 0.8)])
def test_stray_reading_alone_is_noise(text, confidence):
    assert remove_noise([build_reading(text, confidence)]) == []


def test_certain_lone_character_is_text():
    readings = [build_reading("推")]
    assert remove_noise(readings) == readings


def test_only_illegible_readings_are_removed_from_a_page_with_text():
    name, price, smear = build_reading("米饭"), build_reading("2", 0.6), build_reading("灬", 0.3)
    assert remove_noise([name, price, smear]) == [name, price]


def test_illegible_lines_lower_the_legible_share():
    readings = [build_reading("宫保鸡丁"), build_reading("麻婆豆腐", 0.2)]
    assert estimate_legible_share(readings) == pytest.approx(0.5, abs=0.01)
