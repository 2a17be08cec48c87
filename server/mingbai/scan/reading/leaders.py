"""Cuts dot and dash leaders out of a strip before it is recognized.

Next to a leader the recognizer drops characters, or a whole name, and the dots cost as much time
as text.
"""

from collections.abc import Callable
from dataclasses import replace

import cv2
import numpy as np

from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.ink import Mask, Span, find_spans

LEADER_TEXT = "…"
MIN_MARK_COUNT = 3
# Dots are fainter than strokes, so the threshold is this share of the one for the text.
THRESHOLD_RATIO = 0.7
# Lengths are in multiples of the strip's height.
MAX_MARK_HEIGHT = 0.2
MAX_MARK_WIDTH = 0.4
MAX_MARK_GAP = 0.55
MAX_MARK_OFFSET = 0.08
MIN_LEADER_LENGTH = 0.5
# Ink this near to the top or the bottom belongs to another line.
EDGE_MARGIN = 0.12
BLANK_LENGTH = 0.4


def recognize_around_leaders(
    strip: RgbImage, recognize: Callable[[RgbImage], list[Character]]
) -> list[Character]:
    """Return the characters of `strip`, with one LEADER_TEXT in the middle of each leader."""
    leaders = find_leaders(strip)
    if not leaders:
        return recognize(strip)
    height, width = strip.shape[:2]
    erased = strip.copy()
    is_kept = np.ones(width, np.bool_)
    for start, end in leaders:
        erased[:, start:end] = np.median(strip[:, start:end], axis=(0, 1))
        margin = round(BLANK_LENGTH * height / 2)
        is_kept[start + margin : end - margin] = False
    kept = np.flatnonzero(is_kept)
    characters = [
        replace(each, position=float(kept[round(each.position * (len(kept) - 1))] / width))
        for each in recognize(erased[:, kept])
    ]
    characters += [Character(LEADER_TEXT, 1.0, (start + end) / 2 / width) for start, end in leaders]
    return sorted(characters, key=lambda character: character.position)


def find_leaders(strip: RgbImage) -> list[Span]:
    """Return the horizontal span of each row of small, level marks that lies between characters."""
    height, width = strip.shape[:2]
    marks, is_text = _find_marks(strip)
    is_mark = np.zeros(width, np.bool_)
    for left, right, _ in marks:
        is_mark[left:right] = True
    leaders = []
    for gap_start, gap_end in find_spans(~is_text):
        for start, end in find_spans(is_mark[gap_start:gap_end], MAX_MARK_GAP * height):
            start, end = start + gap_start, end + gap_start
            levels = [y for left, right, y in marks if left >= start and right <= end]
            if (
                len(levels) >= MIN_MARK_COUNT
                and end - start >= MIN_LEADER_LENGTH * height
                and np.median(abs(np.diff(levels))) <= MAX_MARK_OFFSET * height
            ):
                leaders.append((max(start - 1, gap_start), min(end + 1, gap_end)))
    return leaders


def _find_marks(strip: RgbImage) -> tuple[list[tuple[int, int, float]], Mask]:
    """Return (left, right, y) of each small mark from left to right, and the columns with text."""
    height, width = strip.shape[:2]
    gray = cv2.cvtColor(strip, cv2.COLOR_RGB2GRAY)
    contrast = cv2.absdiff(gray, np.full_like(gray, np.median(gray[::4, ::4])))
    threshold, _ = cv2.threshold(contrast, 0, 1, cv2.THRESH_OTSU)
    ink = (contrast > THRESHOLD_RATIO * threshold).astype(np.uint8)
    marks = []
    is_text = np.zeros(width, np.bool_)
    for x, y, mark_width, mark_height, _ in cv2.connectedComponentsWithStats(ink)[2][1:].tolist():
        center_y = y + mark_height / 2
        if not EDGE_MARGIN < center_y / height < 1 - EDGE_MARGIN:
            continue
        if mark_height <= MAX_MARK_HEIGHT * height and mark_width <= MAX_MARK_WIDTH * height:
            marks.append((x, x + mark_width, center_y))
        else:
            is_text[x : x + mark_width] = True
    return sorted(marks), is_text
