"""Restores the decimal point of a price whose last two digits are printed small, as in 28⁸⁰."""

import re

import numpy as np

from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.region import crop_region
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.ink import Mask, find_ink, find_spans
from mingbai.scan.reading.readings import Reading

WORKING_HEIGHT = 48
# The width of the ink that is measured at the end, in heights of the number: one full-size digit.
TAIL_WIDTH_RATIO = 0.55
# Lower ink is a speck or a dash. Old-style figures differ in height by less than the upper bound.
MIN_DECIMAL_HEIGHT_RATIO = 0.35
MAX_DECIMAL_HEIGHT_RATIO = 0.68

_PRICE_PATTERN = re.compile(r"[¥￥]?[1-9]\d{1,3}0")


def restore_decimal_point(image: RgbImage, reading: Reading) -> Reading:
    """Only a line that is one number ending in 0 is considered, since prices end in whole jiao."""
    if reading.is_vertical or not _PRICE_PATTERN.fullmatch(reading.text):
        return reading
    crop = crop_region(image, reading.region, WORKING_HEIGHT / reading.region.height)
    if not _has_small_tail(find_ink(crop, np.ones(crop.shape[:2], np.bool_))):
        return reading
    *integer, tenths, hundredths = reading.characters
    point = Character(".", 1.0, (integer[-1].position + tenths.position) / 2)
    return Reading(reading.region, (*integer, point, tenths, hundredths))


def _has_small_tail(ink: Mask) -> bool:
    bands = find_spans(ink.max(axis=1))
    if not bands:
        return False
    top, bottom = max(bands, key=lambda band: band[1] - band[0])
    number, height = ink[top:bottom], bottom - top
    right = np.flatnonzero(number.max(axis=0))[-1] + 1
    tail = number[:, max(right - round(TAIL_WIDTH_RATIO * height), 0) : right]
    tail_height = np.count_nonzero(tail.max(axis=1))
    return bool(MIN_DECIMAL_HEIGHT_RATIO < tail_height / height < MAX_DECIMAL_HEIGHT_RATIO)
