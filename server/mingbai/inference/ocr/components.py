"""Turns the detector's probability map into text regions."""

import math

import cv2
import numpy as np
from numpy.typing import NDArray

from mingbai.inference.ocr.region import Region

PIXEL_THRESHOLD = 0.3
# Lines that touch at PIXEL_THRESHOLD often separate at one of these.
SEPARATION_THRESHOLDS = (0.5, 0.7, 0.85)
# A component that fills less of its rectangle is not one straight line.
MIN_LINE_FILL_RATIO = 0.65
MIN_REGION_SCORE = 0.5
MIN_CORE_THICKNESS = 2
# The model marks a shrunken core of each line; this ratio restores the full size.
EXPANSION_RATIO = 1.6
# In pixels of the map. The core of a lone digit is much smaller than the digit.
MIN_MARGIN = 7
MIN_COLUMN_ASPECT_RATIO = 1.5

ProbabilityMap = NDArray[np.float32]
Contour = NDArray[np.int32]


def extract_regions(probabilities: ProbabilityMap, width: int, height: int) -> list[Region]:
    """Return a region for each line of `probabilities`, scaled to `width` by `height`."""
    pixel_size = np.divide((width, height), probabilities.shape[::-1], dtype=np.float32)
    return [
        _fit_region((line.astype(np.float32) + 0.5) * pixel_size, float(pixel_size.mean()))
        for component in _find_components(probabilities, PIXEL_THRESHOLD)
        for line in _separate_lines(component, probabilities)
    ]


def _find_components(probabilities: ProbabilityMap, threshold: float) -> list[Contour]:
    mask = (probabilities > threshold).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    components = []
    for contour in contours:
        x, y, width, height = cv2.boundingRect(contour)
        is_hole = cv2.contourArea(contour, oriented=True) > 0
        if is_hole or min(width, height) < MIN_CORE_THICKNESS:
            continue
        window = np.s_[y : y + height, x : x + width]
        if cv2.mean(probabilities[window], mask[window])[0] >= MIN_REGION_SCORE:
            components.append(np.asarray(contour, np.int32))
    return components


def _compute_fill_ratio(contours: list[Contour]) -> float:
    """Return the share of their enclosing rectangles that `contours` cover, edges included."""
    area = sum(cv2.contourArea(each) + cv2.arcLength(each, True) / 2 + 1 for each in contours)
    sizes = [cv2.minAreaRect(each)[1] for each in contours]
    return area / sum((width + 1) * (height + 1) for width, height in sizes)


def _separate_lines(component: Contour, probabilities: ProbabilityMap) -> list[Contour]:
    """Return the lines that make up `component`, which is usually one line."""
    if _compute_fill_ratio([component]) >= MIN_LINE_FILL_RATIO:
        return [component]
    x, y, width, height = cv2.boundingRect(component)
    inside = cv2.fillPoly(np.zeros((height, width), np.float32), [component], 1, offset=(-x, -y))
    window = probabilities[y : y + height, x : x + width] * np.asarray(inside, np.float32)
    for threshold in SEPARATION_THRESHOLDS:
        parts = _find_components(window, threshold)
        if len(parts) > 1 and _compute_fill_ratio(parts) >= MIN_LINE_FILL_RATIO:
            return [part + np.array((x, y), np.int32) for part in parts]
    return [component]


def _fit_region(points: NDArray[np.float32], pixel_size: float) -> Region:
    (center_x, center_y), (width, height), degrees = cv2.minAreaRect(points)
    quarter_turns = round(degrees / 90)
    if quarter_turns % 2:
        width, height = height, width
    width, height = width + pixel_size, height + pixel_size
    margin = max(EXPANSION_RATIO * width * height / (width + height), MIN_MARGIN * pixel_size)
    angle = math.radians(degrees - 90 * quarter_turns)
    width, height = width + margin, height + margin
    is_column = height >= MIN_COLUMN_ASPECT_RATIO * width
    return Region(center_x, center_y, width, height, angle, is_column)
