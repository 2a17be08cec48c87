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
MAX_SLICE_PIXEL_COUNT = 600_000
# Pixels of context on each side of a slice, whose output is discarded.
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
        axis = int(np.argmax(image.shape[:2]))
        length = image.shape[axis]
        slice_count = math.ceil(image.shape[0] * image.shape[1] / MAX_SLICE_PIXEL_COUNT)
        slice_length = math.ceil(length / slice_count / INPUT_STRIDE) * INPUT_STRIDE
        maps = []
        for start in range(0, length, slice_length):
            end = min(start + slice_length, length)
            context = range(max(start - SLICE_OVERLAP, 0), min(end + SLICE_OVERLAP, length))
            tensor = convert_to_tensor(image.take(context, axis))
            with self._lock:
                probabilities = self._session.run(None, {"x": tensor})[0][0, 0]
            maps.append(probabilities.take(range(start - context.start, end - context.start), axis))
        return np.concatenate(maps, axis)


def _round_to_stride(length: float) -> int:
    return max(round(length / INPUT_STRIDE), 1) * INPUT_STRIDE
