"""Splitting of a recognized line that spans several tabs or buttons."""

import re
from dataclasses import replace
from itertools import pairwise

from mingbai.chinese import HAN_PATTERN
from mingbai.lexicon.app_terms import TermReading, load_app_lexicon
from mingbai.scan.page import TextLine

# The distance between character centers, in line heights, that separates two controls.
MIN_CONTROL_GAP = 1.7
# Two adjacent terms are often one phrase, such as 新品推荐.
MIN_UNSPACED_CONTROL_COUNT = 3

_SENTENCE_PATTERN = re.compile(r"[,。!?《]")
_SEPARATOR_PATTERN = re.compile(r"[\s|｜]")


def split_controls(line: TextLine) -> list[TextLine]:
    """Return one line for each control in `line`, from left to right."""
    reading = load_app_lexicon().read_terms(line.normalized_text)
    is_sentence = _SENTENCE_PATTERN.search(line.normalized_text)
    if line.is_vertical or is_sentence or reading.exact_term or not reading.matches:
        return [line]
    han_indexes = [match.start() for match in HAN_PATTERN.finditer(line.text)]
    edges = _compute_character_edges(line)
    starts = [
        index
        for previous_index, index in pairwise(han_indexes)
        if _is_separated(line, previous_index, index)
    ]
    if not starts and _is_control_sequence(reading) and len(line.text) == len(reading.han_text):
        starts = [match.start for match in reading.matches[1:]]
    return [
        replace(
            line,
            text=line.text[start:end].strip(" |｜"),
            left=edges[start],
            right=edges[end],
            character_centers=(),
        )
        for start, end in pairwise([0, *starts, len(line.text)])
    ]


def _is_separated(line: TextLine, previous_index: int, index: int) -> bool:
    """Return whether a separator or a wide gap precedes the Han character at `index`."""
    if index > previous_index + 1:
        return _SEPARATOR_PATTERN.match(line.text, index - 1) is not None
    centers = line.character_centers
    return bool(centers) and centers[index] - centers[index - 1] > MIN_CONTROL_GAP * line.height


def _is_control_sequence(reading: TermReading) -> bool:
    roles = [match.value.role for match in reading.matches]
    # 全部待付款待收货 is a tab bar, whereas 查询退款结果 is one phrase.
    is_navigation = "tab" in roles or set(roles) == {"option"}
    return reading.coverage == 1 and is_navigation and len(roles) >= MIN_UNSPACED_CONTROL_COUNT


def _compute_character_edges(line: TextLine) -> list[float]:
    """Return the x of each boundary between characters, and of both ends of `line`."""
    if line.character_centers:
        midpoints = [(left + right) / 2 for left, right in pairwise(line.character_centers)]
        return [line.left, *midpoints, line.right]
    length = len(line.text)
    return [line.left + line.width * index / length for index in range(length + 1)]
