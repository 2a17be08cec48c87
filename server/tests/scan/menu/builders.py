"""Builds pages from text and coordinates, so that layout tests need no OCR model."""

from mingbai.chinese import has_han
from mingbai.scan.context import ScanContext
from mingbai.scan.menu.interpreter import interpret_menu
from mingbai.scan.page import Page, TextLine
from mingbai.scan.schemas import ScanPreferences
from mingbai.translation.schemas import Translation

FONT_SIZE = 30
ROW_HEIGHT = 50
NAMES = [
    "宫保鸡丁",
    "麻婆豆腐",
    "鱼香肉丝",
    "糖醋排骨",
    "酸辣土豆丝",
    "回锅肉",
    "水煮牛肉",
    "红烧茄子",
]


def build_line(text, left, top, font_size=FONT_SIZE):
    """Return a horizontal line in which Han characters are twice as wide as the others."""
    centers = []
    right = left
    for character in text:
        width = font_size * (0.8 if has_han(character) else 0.4)
        centers.append(right + width / 2)
        right += width
    return TextLine(text, left, top, right, top + font_size, character_centers=tuple(centers))


def build_vertical_line(text, left, top):
    bottom = top + FONT_SIZE * len(text)
    return TextLine(text, left, top, left + FONT_SIZE, bottom, is_vertical=True)


def build_column(texts, left, top=100, row_height=ROW_HEIGHT, font_size=FONT_SIZE):
    """Return one line for each text, leaving the row of an empty text blank."""
    return [
        build_line(text, left, top + row * row_height, font_size)
        for row, text in enumerate(texts)
        if text
    ]


def build_page(lines):
    return Page(
        lines=tuple(sorted(lines, key=lambda line: line.center_y)),
        width=max((line.right for line in lines), default=0) + 50,
        height=max((line.bottom for line in lines), default=0) + 50,
    )


def echo_text(text):
    return Translation(source=text, target=text, pinyin="", method="gloss")


def scan_lines(lines, **preferences):
    return interpret_menu(build_page(lines), ScanContext(echo_text, ScanPreferences(**preferences)))


def scan_texts(*texts, **preferences):
    return scan_lines(build_column(texts, 50), **preferences)


def read_prices(lines):
    """Return (name, price) for each dish, in reading order."""
    return [(dish.zh, dish.price_cny) for dish in scan_lines(lines).dishes]
