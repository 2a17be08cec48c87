"""Builds OCR readings for the tests that need no model."""

from mingbai.inference.ocr.ctc import Character
from mingbai.inference.ocr.region import Region
from mingbai.scan.reading.readings import Reading

LINE_HEIGHT = 40


def build_reading(text, confidence=1.0, overrides=None, positions=None):
    """Return a row. `overrides` maps a `text` index to (confidence, {runner-up: probability})."""
    positions = positions or [(index + 0.5) / len(text) for index in range(len(text))]
    characters = []
    for index, (character, position) in enumerate(zip(text, positions, strict=True)):
        value, alternatives = (overrides or {}).get(index, (confidence, {}))
        characters.append(Character(character, value, position, tuple(alternatives.items())))
    return Reading(Region(200, 100, LINE_HEIGHT * len(text), LINE_HEIGHT), tuple(characters))
