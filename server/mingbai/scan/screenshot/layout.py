"""The geometry of a phone screenshot: its status bar and its center."""

import re

from mingbai.lexicon.app_terms import extract_han
from mingbai.scan.page import Page, TextLine
from mingbai.scan.rows import is_same_row

# A fraction of the page width, which unlike the height does not grow in a long screenshot.
STATUS_BAR_HEIGHT = 0.14
# An icon beside the clock is often read as a character.
MAX_SPURIOUS_CHARACTER_COUNT = 1
# A fraction of the page width.
MAX_CENTER_OFFSET = 0.08
MIN_HEADING_SIZE_RATIO = 1.25

_STATUS_ITEM_PATTERN = re.compile(
    r"^\W*(?:[上下中]午|晚上|凌晨|傍晚|早上)?\s?\d{1,2}:\d{2}(?!\s?[-~:\d])"
    r"|中国(?:移动|联通|电信|广电)|无SIM卡|\d%$|[KM]B?/s|\b[45]G\b"
)
_STATUS_WORD_PATTERN = re.compile(
    "[上下中]午|晚上|凌晨|傍晚|早上|中国(?:移动|联通|电信|广电)|无SIM卡|无服务"
)


def find_status_bar(page: Page) -> list[TextLine]:
    """Return the lines of the clock, carrier and battery row, or none if it is not shown."""
    top_lines = [line for line in page.lines if line.bottom < STATUS_BAR_HEIGHT * page.width]
    items = [line for line in top_lines if _is_status_item(line.normalized_text)]
    return [line for line in top_lines if any(is_same_row(line, item) for item in items)]


def find_content_lines(page: Page) -> list[TextLine]:
    status_bar = find_status_bar(page)
    return [line for line in page.lines if line not in status_bar]


def is_centered(page: Page, line: TextLine) -> bool:
    return abs(line.center_x / page.width - 0.5) < MAX_CENTER_OFFSET


def _is_status_item(text: str) -> bool:
    spurious_count = len(extract_han(_STATUS_WORD_PATTERN.sub("", text)))
    return spurious_count <= MAX_SPURIOUS_CHARACTER_COUNT and bool(
        _STATUS_ITEM_PATTERN.search(text)
    )
