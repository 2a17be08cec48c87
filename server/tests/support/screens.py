"""Phone screens made of text boxes, for the screenshot, payment and classification tests."""

from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page, TextLine
from mingbai.translation.schemas import Translation

SCREEN_WIDTH = 1080
SCREEN_HEIGHT = 2340
LINE_HEIGHT = 40
HEADLINE_HEIGHT = 70
ROW_GAP = 60
GLOSS = "gloss"
GLOSS_CONTEXT = ScanContext(
    lambda text: Translation(source=text, target=GLOSS, pinyin="", method="gloss")
)


def build_line(text, center_x=SCREEN_WIDTH / 2, top=600, height=LINE_HEIGHT, **attributes):
    width = sum(height * (0.5 if character.isascii() else 0.9) for character in text)
    left, right = center_x - width / 2, center_x + width / 2
    return TextLine(text, left, top, right, top + height, **attributes)


def build_page(*lines):
    return Page(lines, SCREEN_WIDTH, SCREEN_HEIGHT)


def build_rows(rows):
    """Return the lines of `rows`. "|" separates the cells of a row, and "#" makes it a headline."""
    lines = []
    top = 160
    for row in rows:
        height = HEADLINE_HEIGHT if row.startswith("#") else LINE_HEIGHT
        cells = row.removeprefix("#").split("|")
        for index, cell in enumerate(cells):
            center_x = SCREEN_WIDTH * (index + 0.5) / len(cells)
            lines += [build_line(cell, center_x, top, height)] if cell else []
        top += height + ROW_GAP
    return lines


def build_screen(*rows):
    """Return a phone-shaped page with a status bar above `rows`."""
    status_bar = [build_line("中国移动", 120, 20), build_line("9:41", SCREEN_WIDTH / 2, 20)]
    return build_page(*status_bar, *build_rows(rows))


def build_photo(*rows):
    """Return a square page without a status bar."""
    return Page(tuple(build_rows(rows)), SCREEN_WIDTH, SCREEN_WIDTH)
