"""Reads an image into a `Page`: detect, orient, recognize, repair, deskew."""

from dataclasses import replace

import numpy as np

from mingbai.inference.ocr.detector import TextDetector
from mingbai.inference.ocr.sessions import RgbImage, count_usable_processors
from mingbai.scan.page import Page
from mingbai.scan.reading.column_numbers import reread_column_numbers
from mingbai.scan.reading.deskew import build_page, estimate_skew
from mingbai.scan.reading.detection import detect_text
from mingbai.scan.reading.fragments import join_fragments
from mingbai.scan.reading.frame import Frame
from mingbai.scan.reading.legibility import estimate_legible_share, remove_noise
from mingbai.scan.reading.numbers import restore_currency_signs, separate_numbers, split_price_rows
from mingbai.scan.reading.orientation import find_quarter_turns
from mingbai.scan.reading.plausibility import load_pair_lexicon
from mingbai.scan.reading.readings import Reading, RegionReader
from mingbai.scan.reading.refinement import refine_readings
from mingbai.scan.reading.regrouping import Regrouper
from mingbai.scan.reading.script import unify_script
from mingbai.scan.reading.small_decimals import restore_decimal_point


class PageReader:
    """Thread-safe. Concurrent calls share one set of threads."""

    def __init__(self) -> None:
        thread_count = count_usable_processors()
        self._detector = TextDetector(thread_count)
        self._reader = RegionReader(thread_count)
        self._lexicon = load_pair_lexicon()

    def read_page(self, image: RgbImage) -> Page:
        readings = self._read_regions(image)
        quarter_turns = find_quarter_turns(self._reader, image, readings)
        if quarter_turns:
            image = np.ascontiguousarray(np.rot90(image, quarter_turns))
            readings = self._read_regions(image)
        readings = self._repair_readings(image, readings)
        page = build_page(remove_noise(readings), image.shape[1], image.shape[0], quarter_turns)
        return replace(page, legible_share=estimate_legible_share(readings))

    def warm_up(self) -> None:
        image = np.zeros((32, 32, 3), np.uint8)
        self._detector.detect_regions(image, 1)
        self._reader.read_strips([image])

    def _read_regions(self, image: RgbImage) -> list[Reading]:
        return self._reader.read_regions(image, detect_text(self._detector, image))

    def _repair_readings(self, image: RgbImage, readings: list[Reading]) -> list[Reading]:
        reader, lexicon = self._reader, self._lexicon
        skew = estimate_skew([reading.region for reading in readings])
        rows, columns = Frame(skew), Frame(skew, is_transposed=True)
        for frame in (rows, columns):
            readings = Regrouper(reader, lexicon, image, frame).regroup_readings(readings)
        for frame in (rows, columns):
            readings = join_fragments(reader, lexicon, image, readings, frame)
        readings = split_price_rows(reader, image, readings, rows)
        readings = restore_currency_signs(refine_readings(reader, lexicon, image, readings))
        readings = reread_column_numbers(reader, image, readings)
        readings = [restore_decimal_point(image, reading) for reading in readings]
        return unify_script([separate_numbers(reading) for reading in readings])
