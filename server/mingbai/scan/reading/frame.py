"""Axes that follow the text, in which a region is a plain rectangle."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import numpy as np

from mingbai.inference.ocr.region import Region, crop_region
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.page import Rectangle
from mingbai.scan.reading.readings import Reading


@dataclass(frozen=True)
class Bounds(Rectangle):
    left: float
    top: float
    right: float
    bottom: float

    def expand(self, x_margin: float, y_margin: float) -> "Bounds":
        return Bounds(
            self.left - x_margin, self.top - y_margin, self.right + x_margin, self.bottom + y_margin
        )

    def overlaps(self, other: "Bounds") -> bool:
        return (
            self.top < other.bottom
            and other.top < self.bottom
            and self.left < other.right
            and other.left < self.right
        )


def enclose_bounds(items: Iterable[Bounds]) -> Bounds:
    lefts, tops, rights, bottoms = zip(
        *((each.left, each.top, each.right, each.bottom) for each in items), strict=True
    )
    return Bounds(min(lefts), min(tops), max(rights), max(bottoms))


class ReadingIndex:
    """Finds the readings near a rectangle without a Python loop over the whole page."""

    def __init__(self, bounds: Mapping[Reading, Bounds]) -> None:
        self._readings = list(bounds)
        edges = [(box.left, box.top, box.right, box.bottom) for box in bounds.values()]
        self._edges = np.array(edges).reshape(-1, 4).T

    def find_overlapping(self, box: Bounds) -> list[Reading]:
        left, top, right, bottom = self._edges
        overlaps = (left < box.right) & (right > box.left) & (top < box.bottom) & (bottom > box.top)
        return [self._readings[index] for index in np.flatnonzero(overlaps).tolist()]


@dataclass(frozen=True)
class Frame:
    """The image's axes rotated by `skew`. If they are transposed, a column of text is a row."""

    skew: float
    is_transposed: bool = False

    def project_region(self, region: Region) -> Bounds:
        x, y = _rotate_point(region.center_x, region.center_y, -self.skew)
        width, height = region.width, region.height
        if self.is_transposed:
            x, y, width, height = y, x, height, width
        return Bounds(x, y, x, y).expand(width / 2, height / 2)

    def build_region(self, bounds: Bounds) -> Region:
        x, y, width, height = bounds.center_x, bounds.center_y, bounds.width, bounds.height
        if self.is_transposed:
            x, y, width, height = y, x, height, width
        return Region(*_rotate_point(x, y, self.skew), width, height, self.skew, self.is_transposed)

    def crop_bounds(self, image: RgbImage, bounds: Bounds, scale: float) -> RgbImage:
        crop = crop_region(image, self.build_region(bounds), scale)
        return np.ascontiguousarray(crop.swapaxes(0, 1)) if self.is_transposed else crop


def _rotate_point(x: float, y: float, angle: float) -> tuple[float, float]:
    cosine, sine = math.cos(angle), math.sin(angle)
    return x * cosine - y * sine, x * sine + y * cosine
