"""Text detection: a probability map, and the regions around its connected components."""

import math
import threading

import cv2
import numpy as np
from numpy.typing import NDArray

from mingbai.inference.ocr.region import Region
from mingbai.inference.ocr.sessions import (
    RgbImage,
    convert_to_tensor,
    create_session,
    read_model_file,
)

INPUT_STRIDE = 32
# Bounds the model's memory, which is about 300 bytes per input pixel.
MAX_SLICE_PIXEL_COUNT = 1_000_000
# Rows of context on each side of a slice, whose output is discarded.
SLICE_OVERLAP = 64
PIXEL_THRESHOLD = 0.3
MIN_REGION_SCORE = 0.5
MIN_CORE_THICKNESS = 2
# The model marks a shrunken core of each line; this ratio restores the full size.
EXPANSION_RATIO = 1.6

ProbabilityMap = NDArray[np.float32]


class TextDetector:
    """One call uses `thread_count` threads, so concurrent calls run one after another."""

    def __init__(self, thread_count: int) -> None:
        self._session = create_session(read_model_file("PP-OCRv6_det_small.onnx"), thread_count)
        self._lock = threading.Lock()

    def detect_regions(self, image: RgbImage, scale: float) -> list[Region]:
        """Return the text regions in pixels of `image`, which the model sees resized by `scale`."""
        height, width = image.shape[:2]
        size = [_round_to_stride(side * scale) for side in (width, height)]
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = np.asarray(cv2.resize(image, size, interpolation=interpolation))
        return extract_regions(self._compute_probabilities(resized), width, height)

    def _compute_probabilities(self, image: RgbImage) -> ProbabilityMap:
        """Return one map stitched from overlapping slices, so that no slice boundary cuts a line."""
        height, width = image.shape[:2]
        slice_count = math.ceil(height * width / MAX_SLICE_PIXEL_COUNT)
        slice_height = math.ceil(height / slice_count / INPUT_STRIDE) * INPUT_STRIDE
        maps = []
        for top in range(0, height, slice_height):
            start = max(top - SLICE_OVERLAP, 0)
            tensor = convert_to_tensor(image[start : top + slice_height + SLICE_OVERLAP])
            with self._lock:
                probabilities = self._session.run(None, {"x": tensor})[0][0, 0]
            maps.append(probabilities[top - start :][:slice_height])
        return np.vstack(maps)


def extract_regions(probabilities: ProbabilityMap, width: int, height: int) -> list[Region]:
    """Return a region for each component of `probabilities`, scaled to `width` by `height`."""
    mask = (probabilities > PIXEL_THRESHOLD).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    pixel_size = np.array([width / mask.shape[1], height / mask.shape[0]], np.float32)
    regions = []
    for contour in contours:
        x, y, core_width, core_height = cv2.boundingRect(contour)
        is_hole = cv2.contourArea(contour, oriented=True) > 0
        if is_hole or min(core_width, core_height) < MIN_CORE_THICKNESS:
            continue
        window = np.s_[y : y + core_height, x : x + core_width]
        if cv2.mean(probabilities[window], mask[window])[0] >= MIN_REGION_SCORE:
            points = (contour.astype(np.float32) + 0.5) * pixel_size
            regions.append(_fit_region(points, float(pixel_size.mean())))
    return regions


def _round_to_stride(length: float) -> int:
    return max(round(length / INPUT_STRIDE), 1) * INPUT_STRIDE


def _fit_region(points: NDArray[np.float32], pixel_size: float) -> Region:
    (center_x, center_y), (width, height), degrees = cv2.minAreaRect(points)
    quarter_turns = round(degrees / 90)
    if quarter_turns % 2:
        width, height = height, width
    width, height = width + pixel_size, height + pixel_size
    margin = EXPANSION_RATIO * width * height / (width + height)
    angle = math.radians(degrees - 90 * quarter_turns)
    return Region(center_x, center_y, width + margin, height + margin, angle)
