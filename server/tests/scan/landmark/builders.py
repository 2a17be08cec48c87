"""Builds photos of plaques from text and coordinates, so that the tests need no OCR model."""

from mingbai.chinese import has_han
from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page, TextLine

PAGE_SIZE = 1500


def build_row(text, left=300, top=300, font_size=80, confidence=1.0):
    width = font_size * sum(1 if has_han(character) else 0.5 for character in text)
    return TextLine(text, left, top, left + width, top + font_size, confidence)


def build_column(text, left=300, top=300, font_size=80):
    bottom = top + font_size * len(text)
    return TextLine(text, left, top, left + font_size, bottom, is_vertical=True)


def build_page(*lines):
    return Page(tuple(sorted(lines, key=lambda line: line.top)), PAGE_SIZE, PAGE_SIZE)


def build_context(position=None):
    return ScanContext(translate_to_english=None, position=position)
