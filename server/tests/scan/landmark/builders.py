"""Builds photos of plaques from text and coordinates, so that the tests need no OCR model."""

from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from tests.support.lines import build_line, build_vertical_line

PAGE_SIZE = 1500


def build_row(text, left=300, top=300, font_size=80, confidence=1.0):
    return build_line(text, left, top, font_size, confidence=confidence)


def build_column(text, left=300, top=300, font_size=80):
    return build_vertical_line(text, left, top, font_size)


def build_page(*lines):
    return Page(tuple(sorted(lines, key=lambda line: line.top)), PAGE_SIZE, PAGE_SIZE)


def build_context(position=None):
    return ScanContext(translate_to_english=None, position=position)
