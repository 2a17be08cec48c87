"""Text detection: runs the model that marks the pixels of each line."""

import math
import threading

import cv2
import numpy as np

from mingbai.inference.ocr.components import ProbabilityMap, extract_regions
from mingbai.inference.ocr.region import Region
from mingbai.inference.ocr.sessions import (
    RgbImage,
    convert_to_tensor,
    create_session,
    load_model,
)

INPUT_STRIDE = 32
# Bounds the model's memory, which is about 300 bytes per input pixel.
MAX_SLICE_PIXEL_COUNT = 1_000_000
# Rows of context on each side of a slice, whose output is discarded.
SLICE_OVERLAP = 64


class TextDetector:
    """One call uses `thread_count` threads, so concurrent calls run one after another."""

    def __init__(self, thread_count: int) -> None:
        model = load_model("PP-OCRv6_det_small.onnx")
        self._session = create_session(model, thread_count)
        self._lock = threading.Lock()

    def detect_regions(self, image: RgbImage, scale: float) -> list[Region]:
        """Return the text regions in pixels of `image`, which the model sees resized by `scale`."""
        height, width = image.shape[:2]
        size = [_round_to_stride(side * scale) for side in (width, height)]
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = np.asarray(cv2.resize(image, size, interpolation=interpolation), np.uint8)
        return extract_regions(self._compute_probabilities(resized), width, height)

    def _compute_probabilities(self, image: RgbImage) -> ProbabilityMap:
        """Return one map stitched from overlapping slices, so that no boundary cuts a line."""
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


def _round_to_stride(length: float) -> int:
    return max(round(length / INPUT_STRIDE), 1) * INPUT_STRIDE
