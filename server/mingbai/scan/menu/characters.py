"""Normalizes the characters of a line, repairs its numbers and keeps each character's position."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import pairwise

from mingbai.chinese import has_han, normalize_chinese
from mingbai.scan.page import TextLine

MAX_DIGIT_PITCH = 1.3

# Circled item numbers, and dash leaders that were read as 一.
_ORNAMENT_PATTERN = re.compile("[①-⑳❶-❿]|一{2,}")
# What OCR reads for a decimal point, a 0 and a 1 in a number.
_MISREAD_DIGIT_PATTERNS = {
    ".": re.compile(r"(?<=\d)(?:[、·。,，](?=5(?!\d))|[、·。](?=[05]0(?!\d))|[:：](?=[05]0元))"),
    "0": re.compile(r"(?<=\d)[oO](?![a-zA-Z])"),
    "1": re.compile(r"(?<![a-zA-Z\d])[lI](?=\d(?!\d))"),
}
_SPACED_DIGITS_PATTERN = re.compile(r"(?<!\d)(?<!\d\.)\d(?: \d){1,2}(?!\.?\d)")


@dataclass(frozen=True)
class Characters:
    """A line with one printed character, one normalized character and one center per index."""

    line: TextLine
    printed: str
    text: str
    centers: list[float]


def read_characters(line: TextLine) -> Characters:
    source = _ORNAMENT_PATTERN.sub(lambda match: " " * len(match[0]), line.text)
    for replacement, pattern in _MISREAD_DIGIT_PATTERNS.items():
        source = pattern.sub(replacement, source)
    # One character can expand to several, as … does.
    forms = [unicodedata.normalize("NFKC", character) for character in source]
    source_centers = line.character_centers or _estimate_centers(line)
    centers = [center for form, center in zip(forms, source_centers, strict=True) for _ in form]
    printed, centers = _join_spaced_digits("".join(forms), centers, line.font_size)
    simplified = normalize_chinese(printed) if has_han(printed) else printed
    text = "".join(character.lower()[0] for character in simplified)
    return Characters(line, printed, text, centers)


def _estimate_centers(line: TextLine) -> list[float]:
    start, length = (line.top, line.height) if line.is_vertical else (line.left, line.width)
    step = length / max(len(line.text), 1)
    return [start + step * (index + 0.5) for index in range(len(line.text))]


def _join_spaced_digits(
    text: str, centers: list[float], font_size: float
) -> tuple[str, list[float]]:
    """Return `text` and its `centers` with 2 8 as 28, where the digits are close."""
    for match in reversed(list(_SPACED_DIGITS_PATTERN.finditer(text))):
        start, end = match.span()
        digit_centers = centers[start:end:2]
        if all(b - a < MAX_DIGIT_PITCH * font_size for a, b in pairwise(digit_centers)):
            text = text[:start] + text[start:end:2] + text[end:]
            centers = centers[:start] + digit_centers + centers[end:]
    return text, centers
