"""Repairs prices: numbers read without their spaces, as in 303080, and a small ¥ read as 1."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import numpy as np

from mingbai.inference.ocr.ctc import CURRENCY_SIGNS, Character
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.frame import Bounds, Frame
from mingbai.scan.reading.ink import find_ink, find_spans
from mingbai.scan.reading.plausibility import count_han
from mingbai.scan.reading.readings import Reading, RegionReader

# The vertical distance from a column to its price, in widths of the column.
MAX_PRICE_DISTANCE = 8
MIN_DIGIT_SHARE = 0.5
WORKING_HEIGHT = 48
# The distance between the centers of two digits that belong to different numbers.
MIN_GAP_IN_DIGITS = 1.9
MIN_GAP_IN_CELLS = 0.8
MIN_CURRENCY_SIGN_COUNT = 3

_UNSIGNED_PRICE_PATTERN = re.compile(r"[^¥￥\u3400-\u9fff][1-9]")
_LONG_NUMBER_PATTERN = re.compile(r"\d{4,}")


def restore_currency_signs(readings: Sequence[Reading]) -> list[Reading]:
    """On a page whose prices have a ¥, prefer a runner-up ¥ as the first character of a price."""
    sign_count = sum(reading.text.lstrip().startswith(CURRENCY_SIGNS) for reading in readings)
    if sign_count < MIN_CURRENCY_SIGN_COUNT:
        return list(readings)
    return [_restore_currency_sign(reading) for reading in readings]


def _restore_currency_sign(reading: Reading) -> Reading:
    if not _UNSIGNED_PRICE_PATTERN.match(reading.text):
        return reading
    first, *rest = reading.characters
    if not any(text in CURRENCY_SIGNS for text, _ in first.alternatives):
        return reading
    return Reading(reading.region, (replace(first, text="¥"), *rest))


def separate_numbers(reading: Reading) -> Reading:
    """Insert a space at each wide gap inside a long run of digits."""
    characters = list(reading.characters)
    cell_count = reading.region.cell_count
    for match in reversed(list(_LONG_NUMBER_PATTERN.finditer(reading.text))):
        positions = [each.position for each in characters[match.start() : match.end()]]
        steps = np.diff(positions)
        min_step = max(MIN_GAP_IN_DIGITS * float(np.median(steps)), MIN_GAP_IN_CELLS / cell_count)
        for index in np.flatnonzero(steps >= min_step)[::-1].tolist():
            space = Character(" ", 1.0, (positions[index] + positions[index + 1]) / 2)
            characters.insert(match.start() + index + 1, space)
    return Reading(reading.region, tuple(characters))


def split_price_rows(
    reader: RegionReader, image: RgbImage, readings: Sequence[Reading], frame: Frame
) -> list[Reading]:
    """Cut each row of prices under vertical dish names into one reading per column."""
    columns = [
        frame.project_region(reading.region)
        for reading in readings
        if reading.is_vertical and count_han(reading.text) > 1
    ]
    result = []
    for reading in readings:
        row = frame.project_region(reading.region)
        centers = _find_column_centers(columns, row)
        if (
            len(centers) > 1
            and not reading.is_vertical
            and _is_price_row(reading.text, len(centers))
        ):
            cells = _cut_cells(
                frame.crop_bounds(image, row, WORKING_HEIGHT / row.height), row, centers
            )
            result += reader.read_regions(image, [frame.build_region(cell) for cell in cells])
        else:
            result.append(reading)
    return result


def _find_column_centers(columns: Sequence[Bounds], row: Bounds) -> list[float]:
    """Return the x of each column over `row`, once for columns that are under each other."""
    centers: list[float] = []
    for column in sorted(columns, key=lambda each: each.center_x):
        if _is_over(column, row) and not (centers and centers[-1] > column.left):
            centers.append(column.center_x)
    return centers


def _is_over(column: Bounds, row: Bounds) -> bool:
    distance = (row.center_y - column.bottom) / column.width
    return row.left < column.center_x < row.right and 0 < distance < MAX_PRICE_DISTANCE


def _is_price_row(text: str, column_count: int) -> bool:
    digit_count = sum(map(str.isdecimal, text))
    return digit_count >= max(MIN_DIGIT_SHARE * len(text.replace(" ", "")), column_count)


def _cut_cells(crop: RgbImage, row: Bounds, centers: Sequence[float]) -> list[Bounds]:
    """Return `row` cut at the widest gap in the ink between each two of `centers`."""
    scale = crop.shape[1] / row.width
    is_blank = ~find_ink(crop, np.ones(crop.shape[:2], np.bool_)).max(axis=0)
    gaps = [
        (row.left + (start + end) / 2 / scale, end - start) for start, end in find_spans(is_blank)
    ]
    cuts = [row.left]
    for left, right in pairwise(centers):
        margin = (right - left) / 5
        candidates = [(width, x) for x, width in gaps if left + margin < x < right - margin]
        cuts.append(max(candidates)[1] if candidates else (left + right) / 2)
    cells = [replace(row, left=left, right=right) for left, right in pairwise([*cuts, row.right])]
    return [cell for cell in cells if cell.width > 0]
