"""Finds rows of characters in a crop from its pixels alone."""

import cv2
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from mingbai.inference.ocr.sessions import RgbImage

# A row of pixels is a gap if its ink is in this lowest share of the nearby range.
GAP_LEVEL = 0.12
# Strokes of one character, as in 三, are joined up to this multiple of the typical band height.
MAX_BAND_HEIGHT_RATIO = 1.2
MIN_BAND_HEIGHT_RATIO = 0.15
MIN_DOUBLE_BAND_HEIGHT_RATIO = 1.8

Mask = NDArray[np.bool_]
# The start and the exclusive end, in pixels.
Span = tuple[int, int]


def find_ink(crop: RgbImage, mask: Mask) -> Mask:
    """Return the pixels of `mask` that are on a strong edge, whether the text is dark or light."""
    gradient = cv2.morphologyEx(crop, cv2.MORPH_GRADIENT, np.ones((2, 2), np.uint8)).max(axis=2)
    threshold, _ = cv2.threshold(gradient[mask], 0, 1, cv2.THRESH_OTSU)
    return np.asarray(mask & (gradient > threshold))


def find_spans(flags: Mask, max_gap: float = 0) -> list[Span]:
    """Return the runs of true values in `flags`, joined across gaps of up to `max_gap`."""
    indexes = np.flatnonzero(flags)
    runs = np.split(indexes, np.flatnonzero(np.diff(indexes) > max_gap + 1) + 1)
    return [(int(run[0]), int(run[-1]) + 1) for run in runs if len(run)]


def find_bands(ink: Mask, approximate_height: int) -> list[Span]:
    """Return the vertical span of each row of characters in `ink`, from top to bottom."""
    profile = ink.sum(axis=1, dtype=np.float32)
    padded = np.pad(profile, approximate_height, mode="edge")
    windows = sliding_window_view(padded, 2 * approximate_height + 1)
    low, high = windows.min(axis=1), windows.max(axis=1)
    spans = find_spans(profile > low + GAP_LEVEL * (high - low))
    if not spans:
        return []
    heights = [end - start for start, end in spans]
    # Weighting by height keeps separate strokes from lowering the median.
    band_height = float(np.median(np.repeat(heights, heights)))
    return [
        band
        for span in _join_strokes(spans, MAX_BAND_HEIGHT_RATIO * band_height)
        for band in _split_touching_rows(span, profile, band_height)
        if band[1] - band[0] >= MIN_BAND_HEIGHT_RATIO * band_height
    ]


def _join_strokes(spans: list[Span], max_height: float) -> list[Span]:
    joined = spans[:1]
    for start, end in spans[1:]:
        if end - joined[-1][0] <= max_height:
            joined[-1] = (joined[-1][0], end)
        else:
            joined.append((start, end))
    return joined


def _split_touching_rows(span: Span, profile: NDArray[np.float32], height: float) -> list[Span]:
    start, end = span
    if end - start < MIN_DOUBLE_BAND_HEIGHT_RATIO * height:
        return [span]
    margin = max(int(height * 0.7), 1)
    cut = start + margin + int(profile[start + margin : end - margin + 1].argmin())
    return [
        band
        for half in ((start, cut), (cut, end))
        for band in _split_touching_rows(half, profile, height)
    ]
