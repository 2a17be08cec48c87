"""Reads an image into a `Page`: detect, orient, recognize, repair, deskew."""

import math
import os

import numpy as np

from mingbai.inference.ocr.detector import TextDetector
from mingbai.inference.ocr.region import Region
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.page import Page
from mingbai.scan.reading.deskew import build_page
from mingbai.scan.reading.orientation import find_quarter_turns
from mingbai.scan.reading.readings import Reading, RegionReader

DETECTION_PIXEL_COUNT = 500_000
MIN_DETECTION_SIDE_LENGTH = 480
MAX_DETECTION_PIXEL_COUNT = 6_000_000
MAX_DETECTION_SCALE = 1.5
MIN_LINE_CONFIDENCE = 0.5


class PageReader:
    def __init__(self) -> None:
        thread_count = len(os.sched_getaffinity(0))
        self._detector = TextDetector(thread_count)
        self._region_reader = RegionReader(thread_count)

    def read_page(self, image: RgbImage) -> Page:
        regions = self._detect_regions(image)
        quarter_turns = find_quarter_turns(self._region_reader, image, regions)
        if quarter_turns:
            image = np.ascontiguousarray(np.rot90(image, quarter_turns))
            regions = self._detect_regions(image)
        readings = self._region_reader.read_regions(image, regions)
        readings = [r for r in readings if r.confidence >= MIN_LINE_CONFIDENCE and r.text.strip()]
        return build_page(readings, image.shape[1], image.shape[0], quarter_turns)

    def _detect_regions(self, image: RgbImage) -> list[Region]:
        height, width = image.shape[:2]
        scale = max(
            math.sqrt(DETECTION_PIXEL_COUNT / (height * width)),
            MIN_DETECTION_SIDE_LENGTH / min(height, width),
        )
        scale = min(
            scale, MAX_DETECTION_SCALE, math.sqrt(MAX_DETECTION_PIXEL_COUNT / (height * width))
        )
        return self._detector.detect_regions(image, scale)

    def warm_up(self) -> None:
        image = np.zeros((64, 64, 3), np.uint8)
        self._detector.detect_regions(image, 1)
        self._region_reader.read_strips([image])
