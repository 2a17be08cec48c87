import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.inference.ocr.region import Region
from mingbai.scan.reading.deskew import build_page
from mingbai.scan.reading.readings import Reading
from tests.support.readings import build_reading

CHARACTERS = build_reading("宫保鸡丁").characters


@given(st.floats(-0.7, 0.7), st.floats(100, 700), st.floats(100, 500))
def test_box_of_a_deskewed_line_returns_to_its_position(angle, x, y):
    page = build_page([Reading(Region(x, y, 160, 40, angle), CHARACTERS)], 800, 600, 0)
    box = page.compute_box(page.lines)
    assert (box.x + box.w / 2, box.y + box.h / 2) == pytest.approx((x / 800, y / 600), abs=0.001)


def test_slope_is_the_angle_that_remains_after_deskewing():
    angles_by_y = {100: 0.1, 200: 0.1, 300: 0.15}
    readings = [Reading(Region(400, y, 160, 40, a), CHARACTERS) for y, a in angles_by_y.items()]
    slopes = [line.slope for line in build_page(readings, 800, 600, 0).lines]
    assert slopes == pytest.approx([0, 0, 0.05], abs=0.001)
