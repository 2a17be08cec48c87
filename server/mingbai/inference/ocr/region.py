"""A rotated rectangle of an image."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from mingbai.inference.ocr.sessions import RgbImage


@dataclass(frozen=True)
class Region:
    """`angle` is the clockwise rotation about the center in radians, within 45 degrees of 0."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float = 0.0
    # Whether the text runs from top to bottom.
    is_column: bool = False

    @property
    def length(self) -> float:
        return self.height if self.is_column else self.width

    @property
    def thickness(self) -> float:
        return self.width if self.is_column else self.height

    @property
    def cell_count(self) -> float:
        """The length in squares of the thickness, to which recognition time is proportional."""
        return max(self.length / self.thickness, 1)

    def locate_point(self, offset_x: float, offset_y: float) -> tuple[float, float]:
        """Return the image position at offsets from the center along the region's own axes."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return (
            self.center_x + offset_x * cosine - offset_y * sine,
            self.center_y + offset_x * sine + offset_y * cosine,
        )


def count_regions_within(regions: Sequence[Region], max_cell_count: int) -> int:
    """Return how many leading `regions` have at most `max_cell_count` cells in total."""
    totals = np.cumsum([region.cell_count for region in regions])
    return int(np.searchsorted(totals, max_cell_count, side="right"))


def crop_region(image: RgbImage, region: Region, scale: float) -> RgbImage:
    """Return the upright pixels of `region`, resized by the factor `scale`."""
    # Interpolation aliases when it shrinks, so a large region is cut at full size and averaged.
    warp_scale = max(scale, 1.0)
    step = 1 / warp_scale
    cosine, sine = math.cos(region.angle) * step, math.sin(region.angle) * step
    x, y = region.locate_point((step - region.width) / 2, (step - region.height) / 2)
    crop = cv2.warpAffine(
        image,
        np.array([[cosine, -sine, x - 0.5], [sine, cosine, y - 0.5]]),
        _scale_size(region, warp_scale),
        flags=cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return np.asarray(cv2.resize(crop, _scale_size(region, scale), interpolation=cv2.INTER_AREA))


def _scale_size(region: Region, scale: float) -> tuple[int, int]:
    return max(round(region.width * scale), 1), max(round(region.height * scale), 1)
