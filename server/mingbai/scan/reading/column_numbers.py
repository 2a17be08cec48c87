"""Repairs a number whose digits stand side by side in a column of vertical text.

A column is recognized along its length, where such a number is one cell and often loses a digit.
"""

import re
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.region import Region, crop_region
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.ink import find_ink, find_spans
from mingbai.scan.reading.readings import Reading, RegionReader

WORKING_WIDTH = 48
# The size of the reread region, in multiples of the ink's height and of the column's width.
CELL_HEIGHT_RATIO = 1.7
CELL_WIDTH_RATIO = 1.15
MIN_CONFIDENCE = 0.9

_DIGITS_PATTERN = re.compile(r"\d+")
_NUMBER_PATTERN = re.compile(r"[1-9]\d+")


def reread_column_numbers(
    reader: RegionReader, image: RgbImage, readings: Sequence[Reading]
) -> list[Reading]:
    return [
        _reread_numbers(reader, image, reading) if reading.is_vertical else reading
        for reading in readings
    ]


def _reread_numbers(reader: RegionReader, image: RgbImage, column: Reading) -> Reading:
    characters = list(column.characters)
    for match in reversed(list(_DIGITS_PATTERN.finditer(column.text))):
        digits = characters[match.start() : match.end()]
        cell = _find_shared_cell(image, column.region, digits)
        if cell is None:
            continue
        [row] = reader.read_regions(image, [cell], WORKING_WIDTH)
        if _NUMBER_PATTERN.fullmatch(row.text) and row.confidence >= MIN_CONFIDENCE:
            characters[match.start() : match.end()] = [
                replace(digit, position=digits[0].position) for digit in row.characters
            ]
    return Reading(column.region, tuple(characters))


def _find_shared_cell(
    image: RgbImage, column: Region, digits: Sequence[Character]
) -> Region | None:
    """Return the row of ink that holds all of `digits`, or None if they are stacked."""
    crop = crop_region(image, column, WORKING_WIDTH / column.width)
    ink = find_ink(crop, np.ones(crop.shape[:2], np.bool_))
    spans = [(top / len(crop), bottom / len(crop)) for top, bottom in find_spans(ink.max(axis=1))]
    if not spans:
        return None
    nearest_spans = {
        min(spans, key=lambda span: max(span[0] - digit.position, digit.position - span[1]))
        for digit in digits
    }
    if len(nearest_spans) > 1:
        return None
    [(top, bottom)] = nearest_spans
    center_x, center_y = column.locate_point(0, ((top + bottom) / 2 - 0.5) * column.height)
    height = CELL_HEIGHT_RATIO * (bottom - top) * column.height
    return Region(center_x, center_y, CELL_WIDTH_RATIO * column.width, height, column.angle)
