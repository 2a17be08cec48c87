"""Separates text from marks that only look like it, and rates how clear an image is."""

from collections.abc import Sequence

from mingbai.chinese import has_han
from mingbai.scan.reading.readings import MIN_LINE_CONFIDENCE, Reading

MIN_EVIDENCE_CONFIDENCE = 0.75
MIN_LONE_CHARACTER_CONFIDENCE = 0.95
# A door can say only 推, but a crack reads as 一 and a socket as 口.
GEOMETRIC_CHARACTERS = "一二三十口日"
# A line is correct only if every character is, and a name has about this many.
TYPICAL_NAME_LENGTH = 4
# Keeps the confidence of an image with some text apart from 0, which means that nothing was found.
MIN_LEGIBLE_SHARE = 0.05


def remove_noise(readings: Sequence[Reading]) -> list[Reading]:
    """Return the legible readings, or none if all of them could be marks on a wall."""
    legible = [reading for reading in readings if reading.confidence >= MIN_LINE_CONFIDENCE]
    return legible if any(map(_is_evidence_of_text, legible)) else []


def estimate_legible_share(readings: Sequence[Reading]) -> float:
    """Return the estimated share, by length, of the text of `readings` that is correct."""
    lines = [reading for reading in readings if reading.confidence > 0]
    total_length = sum(line.region.length for line in lines)
    correct_length = sum(
        line.region.length * line.confidence**TYPICAL_NAME_LENGTH for line in lines
    )
    return max(correct_length / max(total_length, 1), MIN_LEGIBLE_SHARE)


def _is_evidence_of_text(reading: Reading) -> bool:
    text = "".join(each.text for each in reading.characters if each.is_significant)
    if not text.strip(GEOMETRIC_CHARACTERS):
        return False
    if len(text) > 1:
        return reading.confidence >= MIN_EVIDENCE_CONFIDENCE
    return has_han(text) and reading.confidence >= MIN_LONE_CHARACTER_CONFIDENCE
