import numpy as np
import pytest

from mingbai.inference.ocr.components import extract_regions


@pytest.fixture
def probabilities():
    return np.zeros((100, 200), np.float32)


def test_region_is_larger_than_its_core_and_scaled_to_the_image(probabilities):
    probabilities[20:30, 50:150] = 0.9
    [region] = extract_regions(probabilities, 400, 200)
    assert (region.center_x, region.center_y, region.angle) == pytest.approx((200, 50, 0))
    assert (region.width, region.height) == pytest.approx((229, 49), abs=1)


def test_tall_component_is_a_column(probabilities):
    probabilities[10:90, 50:60] = 0.9
    assert extract_regions(probabilities, 200, 100)[0].is_column


def test_weak_component_is_ignored(probabilities):
    probabilities[20:30, 50:150] = 0.35
    assert extract_regions(probabilities, 200, 100) == []


def test_lines_joined_by_a_weak_bridge_are_separated(probabilities):
    probabilities[20:50, 90:95] = 0.4
    probabilities[20:26, 50:150] = probabilities[44:50, 50:150] = 0.9
    centers = sorted(region.center_y for region in extract_regions(probabilities, 200, 100))
    assert centers == pytest.approx([23, 47])
