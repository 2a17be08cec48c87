"""Turns readings in image pixels into a page whose rows are level."""

import math
import statistics
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from mingbai.inference.ocr.region import Region
from mingbai.scan.page import Page, TextLine
from mingbai.scan.reading.readings import Reading

# The angle of a shorter region says little about the direction of its text.
MIN_DIRECTED_ASPECT_RATIO = 2.5

# Maps fractions of an image turned once counterclockwise to fractions of the original.
_QUARTER_TURN_INVERSE = np.array([[0.0, -1, 1], [1, 0, 0], [0, 0, 1]])


def has_direction(region: Region) -> bool:
    return region.length >= MIN_DIRECTED_ASPECT_RATIO * region.thickness


def estimate_skew(regions: Sequence[Region]) -> float:
    """Return the median clockwise angle of the rows, or of the columns if there is no row."""
    directed = [region for region in regions if has_direction(region)]
    rows = [region for region in directed if not region.is_column]
    return statistics.median([region.angle for region in rows or directed] or [0.0])


def build_page(readings: Sequence[Reading], width: int, height: int, quarter_turns: int) -> Page:
    """Return the page of an upload that is `width` by `height` after `quarter_turns`."""
    skew = estimate_skew([reading.region for reading in readings])
    cosine, sine = math.cos(skew), math.sin(skew)
    page_width, page_height = (
        width * cosine + height * abs(sine),
        height * cosine + width * abs(sine),
    )
    image_to_page = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])
    image_to_page[:2, 2] = (page_width / 2, page_height / 2) - image_to_page[:2, :2] @ (
        width / 2,
        height / 2,
    )
    page_to_upload = (
        np.linalg.matrix_power(_QUARTER_TURN_INVERSE, quarter_turns)
        @ np.diag([1 / width, 1 / height, 1])
        @ np.linalg.inv(image_to_page)
    )
    lines = [_build_line(reading, image_to_page, skew) for reading in readings]
    x_row, y_row, _ = map(tuple, page_to_upload.tolist())
    return Page(
        lines=tuple(sorted(lines, key=lambda line: (line.top, line.left))),
        width=page_width,
        height=page_height,
        upload_matrix=(x_row, y_row),
    )


def _build_line(reading: Reading, image_to_page: NDArray[np.float64], skew: float) -> TextLine:
    region = reading.region
    x, y, _ = (image_to_page @ (region.center_x, region.center_y, 1)).tolist()
    center, length = (y, region.height) if reading.is_vertical else (x, region.width)
    has_slope = has_direction(region) and not region.is_column
    return TextLine(
        text=reading.text,
        left=x - region.width / 2,
        top=y - region.height / 2,
        right=x + region.width / 2,
        bottom=y + region.height / 2,
        confidence=reading.confidence,
        is_vertical=reading.is_vertical,
        slope=math.tan(region.angle - skew) if has_slope else 0.0,
        character_centers=tuple(
            center + (character.position - 0.5) * length for character in reading.characters
        ),
    )
