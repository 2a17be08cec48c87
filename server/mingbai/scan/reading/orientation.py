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
SAMPLE_CELL_COUNT = 10
# A sample that is this legible, in total and per character, is not tried upside down.
MIN_UPRIGHT_LEGIBILITY = 8
MIN_UPRIGHT_LEGIBILITY_PER_CHARACTER = 0.8
# An image is turned only if that makes it this many times as legible, plus one character.
MIN_TURN_ADVANTAGE = 1.4
MAX_LATIN_SHARE = 0.7

Texts = Sequence[Sequence[Character]]


def find_quarter_turns(reader: RegionReader, image: RgbImage, readings: Sequence[Reading]) -> int:
    """Return the number of counterclockwise quarter turns, from 0 to 3."""
    columns = [reading for reading in readings if reading.region.is_column]
    rows = [reading for reading in readings if not reading.region.is_column]
    has_columns = _sum_elongation(columns) > _sum_elongation(rows)
    longest = sorted(columns if has_columns else rows, key=lambda each: -each.region.length)
    strips = [crop_strip(image, reading.region) for reading in longest[:SAMPLE_REGION_COUNT]]
    texts: Texts = [reading.characters for reading in longest[:SAMPLE_REGION_COUNT]]
    # The strip of a column is already turned once.
    strip_turns = int(has_columns)

    if not _is_clearly_legible(texts):
        inverted_strips = [np.rot90(strip, 2) for strip in strips]
        inverted_texts = reader.read_strips(inverted_strips)
        if _is_more_legible(inverted_texts, texts):
            strips, texts, strip_turns = inverted_strips, inverted_texts, strip_turns + 2

    cells = _crop_han_cells(strips, texts)
    if not cells or _is_mostly_latin(texts):
        # Latin text and digits are not written sideways.
        return strip_turns if _is_clearly_legible(texts) else 0
    turned_left, turned_right = reader.read_strips(
        np.hstack([np.rot90(cell, turns) for cell in cells]) for turns in (1, -1)
    )
    # Without evidence, prefer the version that needs no turn, or else the one with rows.
    if strip_turns == 1:
        is_sideways = not _is_more_legible([turned_left], [turned_right])
    else:
        is_sideways = _is_more_legible([turned_right], [turned_left])
    return (strip_turns - is_sideways) % 4


def _sum_elongation(readings: Sequence[Reading]) -> float:
    return sum(reading.region.length - reading.region.thickness for reading in readings)


def _measure_legibility(texts: Texts) -> float:
    """Return about the number of certain characters. Cubing discounts the guesses."""
    return sum(each.confidence**3 for text in texts for each in text if each.is_significant)


def _is_clearly_legible(texts: Texts) -> bool:
    character_count = sum(each.is_significant for text in texts for each in text)
    return _measure_legibility(texts) >= max(
        MIN_UPRIGHT_LEGIBILITY, MIN_UPRIGHT_LEGIBILITY_PER_CHARACTER * character_count
    )


def _is_more_legible(first: Texts, second: Texts) -> bool:
    return _measure_legibility(first) > MIN_TURN_ADVANTAGE * _measure_legibility(second) + 1


def _is_mostly_latin(texts: Texts) -> bool:
    letters = [each.text for text in texts for each in text if each.text.isalpha()]
    return sum(map(str.isascii, letters)) > MAX_LATIN_SHARE * len(letters)


def _crop_han_cells(strips: Sequence[RgbImage], texts: Texts) -> list[RgbImage]:
    """Return squares around the most certain Han characters of `strips`."""
    characters = [
        (character, strip)
        for strip, text in zip(strips, texts, strict=True)
        for character in text
        if has_han(character.text) and strip.shape[1] >= strip.shape[0]
    ]
    characters.sort(key=lambda pair: -pair[0].confidence)
    cells = []
    for character, strip in characters[:SAMPLE_CELL_COUNT]:
        size, width = strip.shape[:2]
        start = min(max(round(character.position * width - size / 2), 0), width - size)
        cells.append(strip[:, start : start + size])
    return cells
