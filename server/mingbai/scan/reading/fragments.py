"""Joins the pieces into which the detector broke one line, and reads them again as a whole.

As in regrouping, the code describes rows, and a transposed frame joins columns.
"""

import re
from collections.abc import Sequence

from mingbai.chinese import has_han
from mingbai.inference.ocr.region import count_regions_within
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.frame import Bounds, Frame, ReadingIndex, enclose_bounds
from mingbai.scan.reading.plausibility import PairLexicon, has_vertical_layout
from mingbai.scan.reading.readings import Reading, RegionReader

# In multiples of the height of a box.
MAX_FRAGMENT_GAP = 0.6
MIN_OVERLAP = 0.45
MAX_COLUMN_GAP = 0.2
MAX_CENTER_OFFSET = 0.25
MAX_FRAGMENT_WIDTH = 1.5
MAX_HEIGHT_RATIO = 1.5
# Overlapping pieces can both contain one character, so a correct join can score lower.
MAX_SCORE_LOSS = 0.8
MIN_COLUMN_SCORE_GAIN = 0.5
# Bounds the recognition time of one page.
MAX_CELL_COUNT = 400

_NUMBER_PATTERN = re.compile(r"\d{2,}")


def join_fragments(
    reader: RegionReader,
    lexicon: PairLexicon,
    image: RgbImage,
    readings: Sequence[Reading],
    frame: Frame,
) -> list[Reading]:
    bounds = {
        reading: frame.project_region(reading.region)
        for reading in readings
        if _can_join(reading, frame)
    }
    chains = [chain for chain in _find_chains(bounds, frame) if len(chain) > 1]
    regions = [frame.build_region(enclose_bounds(map(bounds.__getitem__, each))) for each in chains]
    regions = regions[: count_regions_within(regions, MAX_CELL_COUNT)]
    is_vertical_page = has_vertical_layout(readings)
    result = list(readings)
    for chain, joined in zip(chains, reader.read_regions(image, regions), strict=False):
        gain = lexicon.score_reading(joined) - sum(map(lexicon.score_reading, chain))
        # Among rows, lone characters need the evidence of a word to become a column.
        is_new_column = (
            frame.is_transposed
            and not is_vertical_page
            and not any(each.is_vertical for each in chain)
        )
        min_gain = MIN_COLUMN_SCORE_GAIN if is_new_column else -MAX_SCORE_LOSS
        if gain > min_gain and _keeps_numbers(chain, joined):
            result = [reading for reading in result if reading not in chain] + [joined]
    return result


def _keeps_numbers(pieces: Sequence[Reading], joined: Reading) -> bool:
    """Return whether `joined` has every number of `pieces` whole: 24 and 25 are not 2425."""
    numbers = {number for piece in pieces for number in _NUMBER_PATTERN.findall(piece.text)}
    return numbers <= set(_NUMBER_PATTERN.findall(joined.text))


def _can_join(reading: Reading, frame: Frame) -> bool:
    if frame.is_transposed:
        return reading.is_vertical or (len(reading.text) == 1 and has_han(reading.text))
    return not reading.is_vertical


def _find_chains(bounds: dict[Reading, Bounds], frame: Frame) -> list[list[Reading]]:
    """Return the readings as left-to-right chains of pieces, most of them of length 1."""
    index = ReadingIndex(bounds)
    chains_by_last: dict[Reading, list[Reading]] = {}
    for reading in sorted(bounds, key=lambda each: bounds[each].left):
        box = bounds[reading]
        chain = []
        for other in index.find_overlapping(box.expand(box.height, 0)):
            if other in chains_by_last and _is_next_piece(bounds[other], box, frame):
                chain = chains_by_last.pop(other)
                break
        chains_by_last[reading] = [*chain, reading]
    return list(chains_by_last.values())


def _is_next_piece(first: Bounds, second: Bounds, frame: Frame) -> bool:
    """Return whether the boxes are on one row, and overlap or are a lone character's gap apart."""
    low, high = sorted((first.height, second.height))
    is_fragment = min(first.width, second.width) < MAX_FRAGMENT_WIDTH * high
    max_line_gap = MAX_COLUMN_GAP if frame.is_transposed else -MIN_OVERLAP
    max_gap = MAX_FRAGMENT_GAP if is_fragment else max_line_gap
    return (
        high < MAX_HEIGHT_RATIO * low
        and abs(first.center_y - second.center_y) < MAX_CENTER_OFFSET * high
        and second.left - first.right < max_gap * high
    )
