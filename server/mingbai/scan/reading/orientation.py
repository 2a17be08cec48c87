"""Finds the quarter turns that make an image upright, from what the recognizer can read.

The recognizer reads upright characters, and characters turned to the left, which is how it sees
vertical text. It does not read characters that are upside down or turned to the right.
"""

from collections.abc import Sequence

import numpy as np

from mingbai.chinese import has_han
from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.readings import Reading, RegionReader, crop_strip

SAMPLE_REGION_COUNT = 6
MAX_SAMPLE_CELL_COUNT = 8
# A sample that reads this well is not tried upside down.
MIN_UPRIGHT_CERTAIN_SHARE = 0.7
MIN_UPRIGHT_COUNT = 8
MIN_CERTAIN_CONFIDENCE = 0.9
# An image is turned only if that gives this many times as many certain characters.
MIN_TURN_ADVANTAGE = 1.5


def find_quarter_turns(reader: RegionReader, image: RgbImage, readings: Sequence[Reading]) -> int:
    """Return the number of counterclockwise quarter turns, from 0 to 3."""
    columns = [reading for reading in readings if reading.region.is_column]
    rows = [reading for reading in readings if not reading.region.is_column]
    has_columns = _sum_elongation(columns) > _sum_elongation(rows)
    longest = sorted(columns if has_columns else rows, key=lambda each: -each.region.length)
    sample = longest[:SAMPLE_REGION_COUNT]
    strips = [crop_strip(image, reading.region) for reading in sample]
    texts: Sequence[Sequence[Character]] = [reading.characters for reading in sample]

    count = _count_certain_characters(texts)
    is_inverted = False
    if (
        count
        <= MIN_UPRIGHT_CERTAIN_SHARE * sum(each.is_significant for text in texts for each in text)
        or count < MIN_UPRIGHT_COUNT
    ):
        inverted_strips = [np.rot90(strip, 2) for strip in strips]
        inverted_texts = reader.read_strips(inverted_strips)
        if _count_certain_characters(inverted_texts) > MIN_TURN_ADVANTAGE * count + 1:
            is_inverted, strips, texts = True, inverted_strips, inverted_texts
    is_turned = has_columns and not _is_vertical_text(reader, strips, texts)
    return 2 * is_inverted + is_turned


def _sum_elongation(readings: Sequence[Reading]) -> float:
    return sum(reading.region.length - reading.region.thickness for reading in readings)


def _count_certain_characters(texts: Sequence[Sequence[Character]]) -> int:
    return sum(
        character.confidence >= MIN_CERTAIN_CONFIDENCE and character.is_significant
        for text in texts
        for character in text
    )


def _is_vertical_text(
    reader: RegionReader, strips: Sequence[RgbImage], texts: Sequence[Sequence[Character]]
) -> bool:
    """Return whether the characters of the columns `strips` are upright in the image."""
    cell_rows = [_crop_han_cells(*pair) for pair in zip(strips, texts, strict=True)]
    left_count, right_count = (
        _count_certain_characters(
            reader.read_strips(
                np.hstack([np.rot90(cell, turns) for cell in cells]) for cells in cell_rows if cells
            )
        )
        for turns in (1, -1)
    )
    if not any(cell_rows):
        # Latin text and digits are not written in columns.
        return _count_certain_characters(texts) < MIN_UPRIGHT_COUNT
    return left_count <= MIN_TURN_ADVANTAGE * right_count


def _crop_han_cells(strip: RgbImage, characters: Sequence[Character]) -> list[RgbImage]:
    size, width = strip.shape[:2]
    starts = [round(each.position * width - size / 2) for each in characters if has_han(each.text)]
    return [
        strip[:, max(min(start, width - size), 0) :][:, :size]
        for start in starts[:MAX_SAMPLE_CELL_COUNT]
    ]
