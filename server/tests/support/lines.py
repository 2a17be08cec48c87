"""Builds recognized lines from text and coordinates, so that tests need no OCR model."""

from mingbai.scan.page import TextLine

FONT_SIZE = 40


def build_line(text, left=0, top=0, font_size=FONT_SIZE, **fields):
    width = sum(font_size / 2 if character.isascii() else font_size for character in text)
    return TextLine(text, left, top, left + width, top + font_size, **fields)


def build_vertical_line(text, left=0, top=0, font_size=FONT_SIZE):
    bottom = top + font_size * len(text)
    return TextLine(text, left, top, left + font_size, bottom, is_vertical=True)
