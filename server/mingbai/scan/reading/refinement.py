"""Improves uncertain readings: a second look at more pixels, and the runner-up characters."""

import math
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from mingbai.chinese import has_han
from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.region import count_regions_within
from mingbai.inference.ocr.sessions import RgbImage
from mingbai.scan.reading.plausibility import PairLexicon
from mingbai.scan.reading.readings import Reading, RegionReader

CAREFUL_STRIP_HEIGHT = 48
MIN_CERTAIN_CONFIDENCE = 0.85
MIN_RECOVERABLE_CONFIDENCE = 0.3
# Bounds the time spent on a blurred page, where every line is uncertain.
MAX_REREAD_CELL_COUNT = 100
# In natural logarithms of probability: a known pair outweighs odds of about 5 to 1.
KNOWN_PAIR_WEIGHT = 1.6
# Below this, the lexicon would invent a plausible dish from an illegible character.
MIN_SUBSTITUTE_PROBABILITY = 0.04
LEADER_CHARACTERS = ".·"
# From the center of the last character to the first dot, in multiples of the line's thickness.
MAX_LEADER_DISTANCE = 1.0
# Offsets the bias of a product of probabilities toward the shorter of two readings.
CHARACTER_WEIGHT = 0.3


def refine_readings(
    reader: RegionReader, lexicon: PairLexicon, image: RgbImage, readings: Sequence[Reading]
) -> list[Reading]:
    """Return `readings` with each uncertain one replaced by its most probable version."""
    uncertain = sorted(filter(_is_worth_rereading, readings), key=_find_lowest_confidence)
    regions = [reading.region for reading in uncertain]
    regions = regions[: count_regions_within(regions, MAX_REREAD_CELL_COUNT)]
    second_readings = reader.read_regions(image, regions, CAREFUL_STRIP_HEIGHT)
    refined = {reading: apply_alternatives(reading, lexicon) for reading in readings}
    for reading, second in zip(uncertain, second_readings, strict=False):
        if second.confidence >= MIN_RECOVERABLE_CONFIDENCE:
            versions = apply_alternatives(second, lexicon), refined[reading]
            refined[reading] = max(
                versions, key=lambda each: _score_characters(each.characters, lexicon)
            )
    return list(refined.values())


def apply_alternatives(reading: Reading, lexicon: PairLexicon) -> Reading:
    """Replace or drop each Han character if that is more probable between its neighbors."""
    characters: list[Character] = []
    for index, character in enumerate(reading.characters):
        before, after = characters[-1:], reading.characters[index + 1 : index + 2]
        candidates = _list_candidates(character)
        best = character
        if candidates:
            best = max(
                [character, *candidates],
                key=lambda each: _score_characters([*before, each, *after], lexicon),
            )
        characters += [best] if best.text else []
    return Reading(reading.region, tuple(characters))


def _list_candidates(character: Character) -> list[Character]:
    return [
        replace(character, text=text, confidence=probability)
        for text, probability in character.alternatives
        if has_han(character.text)
        and (not text or (has_han(text) and probability >= MIN_SUBSTITUTE_PROBABILITY))
    ]


def _find_lowest_confidence(reading: Reading) -> float:
    if _has_gap_before_leader(reading):
        return 0
    # Latin letters are not translated, so a doubtful one is not worth a second reading.
    confidences = (
        each.confidence
        for each in reading.characters
        if has_han(each.text) or each.text.isdecimal()
    )
    return min(confidences, default=1)


def _has_gap_before_leader(reading: Reading) -> bool:
    """Return whether a character fits between a name and its dots, where one is often dropped."""
    cell_count = reading.region.cell_count
    return any(
        second.text in LEADER_CHARACTERS
        and has_han(first.text)
        and (second.position - first.position) * cell_count > MAX_LEADER_DISTANCE
        for first, second in pairwise(reading.characters)
    )


def _is_worth_rereading(reading: Reading) -> bool:
    return (
        _find_lowest_confidence(reading) < MIN_CERTAIN_CONFIDENCE
        and reading.confidence >= MIN_RECOVERABLE_CONFIDENCE
    )


def _score_characters(characters: Sequence[Character], lexicon: PairLexicon) -> float:
    """Return the log probability of `characters`, raised for each pair that the lexicon knows."""
    score = sum(
        math.log(each.confidence) + CHARACTER_WEIGHT * bool(each.text)
        for each in characters
        if each.is_significant or not each.text
    )
    text = "".join(character.text for character in characters)
    return score + KNOWN_PAIR_WEIGHT * lexicon.count_known_pairs(text)
