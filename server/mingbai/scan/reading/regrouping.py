"""Repairs text that the detector joined in the wrong direction.

Evenly spaced characters form a grid, which the detector may cut into columns where the menu has
rows, or the reverse. Each doubtful block is cut the other way along its ink and read again, and
the version that reads better is kept. The code describes making rows; a transposed frame makes
columns.
"""

import statistics
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np

from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.frame import Bounds, Frame, ReadingIndex, enclose_bounds
from mingbai.scan.reading.ink import find_bands, find_ink, find_spans
from mingbai.scan.reading.plausibility import PairLexicon, count_han, has_vertical_layout
from mingbai.scan.reading.readings import Reading, RegionReader

# Blocks are analyzed at the scale that gives a line of text this thickness in pixels.
WORKING_THICKNESS = 32
MAX_BLOCK_PIXEL_COUNT = 2_000_000
# Gaps are in multiples of the height of a character.
MAX_BLOCK_GAP = 1.6
MAX_CHARACTER_GAP = 2.5
MAX_NEIGHBOR_GAP = 0.6
MAX_STACK_OFFSET = 0.35
ROW_MARGIN = 0.22
MIN_HAN_SHARE = 0.8
MAX_SIZE_RATIO = 1.7
MIN_ROW_HEIGHT_RATIO = 0.45
# Rows with more known pairs per character than this are not tried as columns.
MAX_DOUBTFUL_PAIR_SHARE = 0.4
MIN_PAIR_ADVANTAGE = 1.3
MAX_FRAGMENT_ASPECT_RATIO = 3.0
MIN_READABLE_CONFIDENCE = 0.8
MIN_SCORE_GAIN = 0.5
# Bounds the recognition time of one page.
MAX_CELL_COUNT = 800


@dataclass(frozen=True)
class _Row:
    bounds: Bounds
    # The existing readings that lie in the row, and that it replaces.
    members: tuple[Reading, ...]


class Regrouper:
    def __init__(
        self, reader: RegionReader, lexicon: PairLexicon, image: RgbImage, frame: Frame
    ) -> None:
        self._reader = reader
        self._lexicon = lexicon
        self._image = image
        self._frame = frame
        self._remaining_cell_count: float = MAX_CELL_COUNT

    def regroup_readings(self, readings: Sequence[Reading]) -> list[Reading]:
        bounds = {reading: self._frame.project_region(reading.region) for reading in readings}
        typical_thickness = _compute_typical_thickness(readings)
        is_vertical_page = has_vertical_layout(readings)
        crossing = {
            reading: box
            for reading, box in bounds.items()
            if self._may_cross_rows(reading, typical_thickness, is_vertical_page)
        }
        for block in _find_blocks(crossing):
            # The rows of an earlier block may have replaced some of this one.
            remaining = [reading for reading in block if reading in bounds]
            if remaining and self._is_doubtful(remaining, is_vertical_page):
                self._regroup_block(remaining, bounds)
        return list(bounds)

    def _may_cross_rows(
        self, reading: Reading, typical_thickness: float, is_vertical_page: bool
    ) -> bool:
        region = reading.region
        if self._frame.is_transposed:
            character_count = len(reading.text.replace(" ", ""))
            is_han = count_han(reading.text) >= MIN_HAN_SHARE * character_count
            # A vertical board is often detected as a mix of rows and pieces of columns.
            return is_han and (is_vertical_page or not region.is_column)
        # A thick, unreadable region is usually several rows that were detected as one.
        is_thick = region.height > MAX_SIZE_RATIO * typical_thickness
        return region.is_column or (is_thick and reading.confidence < MIN_READABLE_CONFIDENCE)

    def _is_doubtful(self, block: Sequence[Reading], is_vertical_page: bool) -> bool:
        """Return whether to try `block` as rows. Columns are rare, so they need evidence first."""
        if not self._frame.is_transposed:
            return True
        if is_vertical_page:
            return len(block) > 1
        han_count = sum(count_han(reading.text) for reading in block)
        pair_count = sum(self._lexicon.count_known_pairs(reading.text) for reading in block)
        if pair_count >= MAX_DOUBTFUL_PAIR_SHARE * han_count:
            return False
        crossing_count = sum(map(self._lexicon.count_known_pairs, _find_stacked_pairs(block)))
        return crossing_count >= MIN_PAIR_ADVANTAGE * (pair_count + 1)

    def _regroup_block(self, block: Sequence[Reading], bounds: dict[Reading, Bounds]) -> None:
        """Replace `block` in `bounds` by its rows, if those read better."""
        neighbors = {reading: box for reading, box in bounds.items() if reading not in block}
        cuts = self._cut_rows([bounds[reading] for reading in block])
        # A picture or an ornament is cut into specks, each of which would cost a recognition.
        min_height = MIN_ROW_HEIGHT_RATIO * _compute_typical_thickness(bounds)
        rows = _join_neighbors([cut for cut in cuts if cut.height >= min_height], neighbors)
        regions = [self._frame.build_region(row.bounds) for row in rows]
        cell_count = sum(region.cell_count for region in regions)
        if cell_count > self._remaining_cell_count:
            return
        self._remaining_cell_count -= cell_count
        candidates = self._reader.read_regions(self._image, regions)
        replaced = {*block, *(member for row in rows for member in row.members)}
        score_reading = self._lexicon.score_reading
        if sum(map(score_reading, candidates)) > sum(map(score_reading, replaced)) + MIN_SCORE_GAIN:
            for reading in replaced:
                del bounds[reading]
            bounds.update(zip(candidates, (row.bounds for row in rows), strict=True))

    def _cut_rows(self, boxes: Sequence[Bounds]) -> list[Bounds]:
        """Return the rows of ink inside `boxes`, with the margin that the recognizer expects."""
        block = enclose_bounds(boxes)
        scale = min(
            WORKING_THICKNESS / statistics.median_low(min(box.width, box.height) for box in boxes),
            (MAX_BLOCK_PIXEL_COUNT / (block.width * block.height)) ** 0.5,
        )
        crop = self._frame.crop_bounds(self._image, block, scale)
        mask = np.zeros(crop.shape[:2], np.bool_)
        for box in boxes:
            top, bottom = (round((y - block.top) * scale) for y in (box.top, box.bottom))
            left, right = (round((x - block.left) * scale) for x in (box.left, box.right))
            mask[top:bottom, left:right] = True
        ink = find_ink(crop, mask)
        rows = []
        for top, bottom in find_bands(ink, WORKING_THICKNESS):
            height = bottom - top
            for left, right in find_spans(ink[top:bottom].max(axis=0), MAX_CHARACTER_GAP * height):
                row = Bounds(
                    block.left + left / scale,
                    block.top + top / scale,
                    block.left + right / scale,
                    block.top + bottom / scale,
                )
                rows.append(row.expand(ROW_MARGIN * row.height, ROW_MARGIN * row.height))
        return rows


def _compute_typical_thickness(readings: Iterable[Reading]) -> float:
    return statistics.median([reading.region.thickness for reading in readings] or [0])


def _find_stacked_pairs(rows: Sequence[Reading]) -> list[str]:
    """Return each character of `rows` joined with the nearest character under it."""
    texts = [character.text for row in rows for character in row.characters]
    points = np.array([row.locate_character(each) for row in rows for each in row.characters])
    size = statistics.median(row.region.height for row in rows)
    pairs = []
    for text, point in zip(texts, points, strict=True):
        dx, dy = (points - point).T / size
        below = np.flatnonzero(
            (abs(dx) < MAX_STACK_OFFSET) & (dy > MAX_STACK_OFFSET) & (dy < 1 + MAX_CHARACTER_GAP)
        )
        if len(below):
            pairs.append(text + texts[below[dy[below].argmin()]])
    return pairs


def _find_blocks(bounds: dict[Reading, Bounds]) -> list[list[Reading]]:
    """Return the groups of readings that are connected side by side."""
    blocks = []
    index = ReadingIndex(bounds)
    remaining = dict(bounds)
    while remaining:
        block = [next(iter(remaining))]
        del remaining[block[0]]
        for member in block:
            box = bounds[member]
            nearby = index.find_overlapping(box.expand(MAX_BLOCK_GAP * box.width, 0))
            neighbors = [
                each for each in nearby if each in remaining and _is_beside(box, bounds[each])
            ]
            block += neighbors
            for neighbor in neighbors:
                del remaining[neighbor]
        blocks.append(block)
    return blocks


def _is_beside(first: Bounds, second: Bounds) -> bool:
    thin, thick = sorted((first.width, second.width))
    if thick > MAX_SIZE_RATIO * thin:
        return first.overlaps(second.expand(-thin / 3, -thin / 3))
    return first.overlaps(second.expand(MAX_BLOCK_GAP * thin, -thin / 3))


def _join_neighbors(cuts: Sequence[Bounds], neighbors: dict[Reading, Bounds]) -> list[_Row]:
    """Extend each of `cuts` over the `neighbors` that continue it, and merge those that meet."""
    index = ReadingIndex(neighbors)
    rows: list[_Row] = []
    for cut in cuts:
        nearby = index.find_overlapping(cut.expand(cut.height, 0))
        members = [reading for reading in nearby if _is_continuation(cut, neighbors[reading])]
        extent = enclose_bounds([cut, *(neighbors[member] for member in members)])
        row = _Row(Bounds(extent.left, cut.top, extent.right, cut.bottom), tuple(members))
        if rows and set(rows[-1].members) & set(members):
            previous = rows.pop()
            row = _Row(
                enclose_bounds([previous.bounds, row.bounds]), previous.members + row.members
            )
        rows.append(row)
    return rows


def _is_continuation(row: Bounds, box: Bounds) -> bool:
    """Return whether `box` is on `row`, and either overlaps it or is a fragment next to it."""
    is_fragment = box.width < MAX_FRAGMENT_ASPECT_RATIO * box.height
    reach = MAX_NEIGHBOR_GAP if is_fragment else -ROW_MARGIN
    return (
        abs(box.center_y - row.center_y) < row.height / 3
        and row.height / MAX_SIZE_RATIO < box.height < row.height * MAX_SIZE_RATIO
        and box.overlaps(row.expand(reach * row.height, 0))
    )
