"""The text of a region, and the reader that recognizes regions in parallel."""

from collections.abc import Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np

from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.recognizer import TextRecognizer
from mingbai.inference.ocr.region import Region, crop_region
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.leaders import recognize_around_leaders

FAST_STRIP_HEIGHT = 32
MIN_LINE_CONFIDENCE = 0.5
# Bounds the recognizer's memory, whose output has 18,710 values per 8 pixels.
MAX_STRIP_WIDTH = 3200
# The share of a region's thickness that is margin, which would waste rows of the strip.
TRIMMED_MARGIN = 0.12


@dataclass(frozen=True, eq=False)
class Reading:
    """The characters of `region`: from top to bottom if it is a column, else from left to right."""

    region: Region
    characters: tuple[Character, ...]

    @cached_property
    def text(self) -> str:
        return "".join(character.text for character in self.characters)

    @cached_property
    def confidence(self) -> float:
        """The mean over letters, digits and ¥, since a dot leader is never read with certainty."""
        values = [each.confidence for each in self.characters if each.is_significant]
        return sum(values) / max(len(values), 1)

    @property
    def is_vertical(self) -> bool:
        return self.region.is_column and len(self.characters) > 1

    def locate_character(self, character: Character) -> tuple[float, float]:
        offset = character.position - 0.5
        if self.region.is_column:
            return self.region.locate_point(0, offset * self.region.height)
        return self.region.locate_point(offset * self.region.width, 0)


def crop_strip(image: RgbImage, region: Region, strip_height: int = FAST_STRIP_HEIGHT) -> RgbImage:
    """Return the pixels of `region` in `strip_height` rows. A column is turned to the left."""
    thickness = max(
        region.thickness * (1 - TRIMMED_MARGIN), region.length * strip_height / MAX_STRIP_WIDTH
    )
    scale = strip_height / thickness
    if region.is_column:
        return np.rot90(crop_region(image, replace(region, width=thickness), scale))
    return crop_region(image, replace(region, height=thickness), scale)


class RegionReader:
    """Recognizes one strip a call at its own width, which is faster than padded batches."""

    def __init__(self, thread_count: int) -> None:
        # OpenCV's own threads only compete with these, on images as small as a strip.
        cv2.setNumThreads(0)
        self._recognizer = TextRecognizer()
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="recognizer")

    def read_strips(self, strips: Iterable[RgbImage]) -> list[list[Character]]:
        return list(self._executor.map(self._recognizer.recognize_strip, strips))

    def read_regions(
        self, image: RgbImage, regions: Sequence[Region], strip_height: int = FAST_STRIP_HEIGHT
    ) -> list[Reading]:
        """Return one reading per region, in the order of `regions`."""

        def read_region(region: Region) -> Reading:
            strip = crop_strip(image, region, strip_height)
            characters = recognize_around_leaders(strip, self._recognizer.recognize_strip)
            return Reading(region, tuple(characters))

        return list(self._executor.map(read_region, regions))
