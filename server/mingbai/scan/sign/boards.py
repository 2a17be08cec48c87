"""Reading of departure and arrival boards, one service a row."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from mingbai.lexicon.phrases import Translator
from mingbai.lexicon.places import romanize_place
from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.scan.page import TextLine
from mingbai.scan.rows import group_rows
from mingbai.scan.sign.advice import Advice
from mingbai.scan.sign.tickets import FLIGHT_NUMBER, TRAIN_NUMBER

MIN_ROW_COUNT = 2
MIN_HEADING_COUNT = 3

_SERVICE_PATTERN = re.compile(f"(?:{TRAIN_NUMBER}|{FLIGHT_NUMBER})次?")
_HEADING_PATTERN = re.compile(
    "车次|航班号|始发站?|终[到点]站|[开到]点|检票口|登机口|站台|状态|目的地"
)
# Seat availability tables and bus timetables have the same kind of rows.
_OTHER_TABLE_PATTERN = re.compile("余票|票额|公交|[首末]班")
_CLOCK_PATTERN = re.compile(r"\d{1,2}:\d{2}")
_CELL_TEMPLATES = {
    "检票口": "Gate {}",
    "登机口": "Gate {}",
    "站台": "Platform {}",
    "候车室": "Waiting room {}",
    "柜台": "Counter {}",
    "始发": "From {}",
    "终到": "To {}",
    "终点": "To {}",
    "目的地": "To {}",
}
_CELL_BOUNDARY_PATTERN = re.compile(
    r"\s+|(?<=\d{2}:\d{2})|(?<=[\u3400-\u9fff])(?=\d{2}:)|(?<=^[A-Z]\d)(?=[\u3400-\u9fff])"
    r"|(?<=\d{3})(?=[\u3400-\u9fff]{2})(?!分钟)"
)
_STATUS_PATTERNS = {
    "delayed": re.compile("(?<![未不无])(?:晚点|延误)"),
    "canceled": re.compile("(?<![未不])(?:停运|取消)"),
    "gate closed": re.compile("停止(?:检票|登机)|(?:检票|登机)结束"),
    "boarding now": re.compile("(?:正在|开始)(?:检票|登机)"),
}


@dataclass(frozen=True)
class BoardRow:
    lines: tuple[TextLine, ...]
    service_number: str
    # The other cells in English, from left to right.
    details: str


def read_board_rows(lines: Sequence[TextLine], translate_to_english: Translator) -> list[BoardRow]:
    """Return each row of `lines` that has a train or flight number and a time."""
    headings = [line for line in lines if line.normalized_text.startswith(tuple(_CELL_TEMPLATES))]
    board_rows = []
    for row in group_rows(lines):
        if number := _find_service_number(row):
            details = (
                _get_template(text, line, headings).format(
                    _translate_cell(text, translate_to_english)
                )
                for text, line in _split_cells(row)
                if text != number
            )
            board_rows.append(BoardRow(tuple(row), number.removesuffix("次"), " · ".join(details)))
    return board_rows


def is_board(lines: Sequence[TextLine]) -> bool:
    """Return whether `lines` are a board: by its rows, or by its headings if none is legible."""
    texts = [text for line in lines for text in line.normalized_text.split()]
    if any(map(_OTHER_TABLE_PATTERN.search, texts)):
        return False
    row_count = sum(_find_service_number(row) is not None for row in group_rows(lines))
    heading_count = len(set(filter(_HEADING_PATTERN.fullmatch, texts)))
    return row_count >= MIN_ROW_COUNT or heading_count >= MIN_HEADING_COUNT


def build_board_advice(lines: Sequence[TextLine], rows: Sequence[BoardRow]) -> Advice:
    text = " ".join(line.normalized_text for line in lines)
    is_rail = "车次" in text or re.search(TRAIN_NUMBER, text) is not None
    service = "train" if is_rail else "flight"
    is_arrivals = re.search("到达|到点", text) and not re.search("开点|出发|起飞|检票|登机", text)
    direction = "arrival" if is_arrivals else "departure"
    remarks = ""
    for status, pattern in _STATUS_PATTERNS.items():
        numbers = [
            row.service_number
            for row in rows
            if any(pattern.search(line.normalized_text) for line in row.lines)
        ]
        remarks += f"; {status}: {', '.join(numbers)}" if numbers else ""
    return Advice(
        title=f"{service.capitalize()} {direction} board",
        summary=f"This board shows {service} {direction} times{remarks}.",
        steps=(
            f"Find your {service} by its number. The destination shown may be past your stop.",
            "Go to your gate when boarding starts. It closes before the departure time.",
            "Check the board again before you board. Gates and times can change.",
        ),
        card_id="help-find-gate",
    )


def _split_cells(row: Sequence[TextLine]) -> list[tuple[str, TextLine]]:
    """Return the text of each cell of `row`, with the line that holds it."""
    return [
        (text, line)
        for line in row
        for text in _CELL_BOUNDARY_PATTERN.split(line.normalized_text)
        if text
    ]


def _find_service_number(row: Sequence[TextLine]) -> str | None:
    """Return the train or flight number of `row`, or None unless it also has a time."""
    texts = [text for text, _ in _split_cells(row)]
    if not any(map(_CLOCK_PATTERN.fullmatch, texts)):
        return None
    # A terminal or a gate such as T2 looks like a train number, so the longest code is taken.
    return max(filter(_SERVICE_PATTERN.fullmatch, texts), key=len, default=None)


def _get_template(text: str, line: TextLine, headings: Sequence[TextLine]) -> str:
    """Return the template of the column that `line` is in, if `text` is its only cell."""
    if text != line.normalized_text:
        return "{}"
    templates = (
        template
        for heading in headings
        if heading.bottom < line.center_y and heading.left < line.center_x < heading.right
        for prefix, template in _CELL_TEMPLATES.items()
        if heading.normalized_text.startswith(prefix)
    )
    return next(templates, "{}")


def _translate_cell(text: str, translate_to_english: Translator) -> str:
    """Translate one cell. Text that no term matches is the name of an unlisted station."""
    composer = load_sign_lexicon().composer
    is_status = any(pattern.search(text) for pattern in _STATUS_PATTERNS.values())
    is_name = not is_status and composer.compose_english(text).coverage < 1
    name = romanize_place(text) if is_name else None
    return name or composer.compose_english(text, translate_to_english).english
