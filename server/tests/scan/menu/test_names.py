from dataclasses import replace

import pytest

from mingbai.scan.menu.names import apply_correction
from tests.scan.menu.builders import build_line, scan_lines, scan_texts


@pytest.mark.parametrize(
    "text",
    [
        "【招牌】回锅肉",
        "回锅肉 辣",
        "口回锅肉",
        "回锅肉口",
        "NO.3 回锅肉",
        "回/锅/肉",
        "回锅肉一一一一",
    ],
)
def test_marks_are_no_part_of_the_name(text):
    (dish,) = scan_texts(f"{text} 28元").dishes
    assert (dish.zh, dish.price_cny) == ("回锅肉", 28)


@pytest.mark.parametrize("name", ["口水鸡", "口味虾", "招牌牛肉面", "【川味】回锅肉"])
def test_name_that_resembles_a_mark_is_kept(name):
    assert [dish.zh for dish in scan_texts(f"{name} 28元").dishes] == [name]


@pytest.mark.parametrize(("confidence", "expected"), [(0.9, "西瓜果汁"), (0.999, "西瓜果计")])
def test_only_an_uncertain_reading_is_corrected(confidence, expected):
    line = replace(build_line("西瓜果计 12元", 50, 100), confidence=confidence)
    assert [dish.zh for dish in scan_lines([line]).dishes] == [expected]


def test_correction_keeps_traditional_characters():
    assert apply_correction("檸檬果計", "柠檬果汁", confidence=0.9) == "檸檬果汁"
