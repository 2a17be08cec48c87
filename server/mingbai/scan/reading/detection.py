"""Chooses the resolution of text detection, whose time is proportional to its pixel count."""

import math
from collections.abc import Sequence

import numpy as np

from mingbai.inference.ocr.detector import TextDetector
from mingbai.inference.ocr.region import Region, count_regions_within
from mingbai.inference.ocr.sessions import RgbImage

FIRST_PASS_PIXEL_COUNT = 500_000
MAX_SECOND_PASS_PIXEL_COUNT = 1_800_000
SPARSE_PASS_PIXEL_COUNT = 1_200_000
# A longer image counts as several screens, and gets the pixel counts above for each.
SCREEN_ASPECT_RATIO = 2.2
MAX_TOTAL_PIXEL_COUNT = 6_000_000
MAX_FIRST_PASS_SCALE = 1.5
MAX_SECOND_PASS_SCALE = 2.5
MIN_SECOND_PASS_GAIN = 1.25
# The thickness of a line in the detector's input, in pixels. Thinner lines are missed or merged.
MIN_THICKNESS = 14
TARGET_THICKNESS = 22
SMALL_TEXT_PERCENTILE = 25
MIN_REGION_COUNT = 2
# These bound the recognition time of a very dense image.
MAX_REGION_COUNT = 1200
MAX_CELL_COUNT = 4000


def detect_text(detector: TextDetector, image: RgbImage) -> list[Region]:
    """Return the regions of `image`, from a second, larger pass if its text is small or scarce."""
    scale = min(_compute_scale(image, FIRST_PASS_PIXEL_COUNT), MAX_FIRST_PASS_SCALE)
    regions = detector.detect_regions(image, scale)
    second_scale = min(_choose_second_scale(image, regions, scale), MAX_SECOND_PASS_SCALE)
    if second_scale >= MIN_SECOND_PASS_GAIN * scale:
        regions = detector.detect_regions(image, second_scale) or regions
    return limit_regions(regions)


def limit_regions(regions: Sequence[Region]) -> list[Region]:
    """Return as many of `regions` as the limits allow, the largest text first."""
    largest = sorted(regions, key=lambda region: -region.thickness)[:MAX_REGION_COUNT]
    return largest[: count_regions_within(largest, MAX_CELL_COUNT)]


def _compute_scale(image: RgbImage, pixel_count: int) -> float:
    """Return the scale at which each screen of `image` has `pixel_count` pixels."""
    short_side, long_side = sorted(image.shape[:2])
    screen_count = max(long_side / short_side / SCREEN_ASPECT_RATIO, 1)
    total = min(pixel_count * screen_count, MAX_TOTAL_PIXEL_COUNT)
    return math.sqrt(total / (short_side * long_side))


def _choose_second_scale(image: RgbImage, regions: Sequence[Region], scale: float) -> float:
    if len(regions) < MIN_REGION_COUNT:
        return min(_compute_scale(image, SPARSE_PASS_PIXEL_COUNT), 1)
    thickness = float(np.percentile([each.thickness for each in regions], SMALL_TEXT_PERCENTILE))
    if thickness * scale >= MIN_THICKNESS:
        return scale
    return min(TARGET_THICKNESS / thickness, _compute_scale(image, MAX_SECOND_PASS_PIXEL_COUNT))
