"""Decodes the recognizer's class probabilities per time step into positioned characters."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from mingbai.chinese import has_han

BLANK_INDEX = 0
CURRENCY_SIGNS = ("¥", "￥")
MIN_ALTERNATIVE_PROBABILITY = 0.01
# Where Han classes together have this probability, a character may have lost to the blank.
MIN_HIDDEN_HAN_PROBABILITY = 0.15
# The time steps around a character that still belong to it.
CHARACTER_RADIUS = 1

Probabilities = NDArray[np.float32]


@dataclass(frozen=True)
class Character:
    text: str
    confidence: float
    # The center, as a fraction of the strip's width.
    position: float
    # The runner-up characters with their probabilities. An empty text means no character.
    alternatives: tuple[tuple[str, float], ...] = ()

    @property
    def is_significant(self) -> bool:
        return self.text.isalnum() or self.text in CURRENCY_SIGNS


class CtcDecoder:
    """Greedy decoding, in which a run of time steps of one class is one character."""

    def __init__(self, alphabet: Sequence[str]) -> None:
        self._alphabet = alphabet
        self._han_weights = np.array([has_han(text) for text in alphabet], np.float32)

    def decode_steps(self, probabilities: Probabilities, step_fraction: float) -> list[Character]:
        """Decode `probabilities`, whose rows are each `step_fraction` of the strip's width."""
        classes = self._select_classes(probabilities)
        starts = np.flatnonzero(np.diff(classes, prepend=-1)).tolist()
        characters = []
        for start, end in zip(starts, [*starts[1:], len(classes)], strict=True):
            if classes[start] == BLANK_INDEX:
                continue
            step = start + probabilities[start:end, classes[start]].argmax()
            previous_index = classes[start - 1] if start else BLANK_INDEX
            position = min((start + end) / 2 * step_fraction, 1.0)
            characters.append(
                self._build_character(probabilities[step], classes[start], previous_index, position)
            )
        return characters

    def _select_classes(self, probabilities: Probabilities) -> list[int]:
        """Return the best class of each step, or the best Han class where one is hidden.

        The probability of a hard character is spread over similar classes, so the blank or a
        dot leader wins and the character would be dropped with no sign of doubt.
        """
        classes: list[int] = probabilities.argmax(axis=1).tolist()
        han_totals = np.einsum("ij,j->i", probabilities, self._han_weights)
        doubtful_steps = np.flatnonzero(han_totals >= MIN_HIDDEN_HAN_PROBABILITY).tolist()
        for step in sorted(doubtful_steps, key=lambda each: -han_totals[each]):
            nearby = classes[max(step - CHARACTER_RADIUS, 0) : step + CHARACTER_RADIUS + 1]
            if not any(self._alphabet[index].isalnum() for index in nearby):
                classes[step] = int((probabilities[step] * self._han_weights).argmax())
        return classes

    def _build_character(
        self, step: Probabilities, index: int, previous_index: int, position: float
    ) -> Character:
        text, confidence = self._alphabet[index], float(step[index])
        alternatives = [
            (self._alphabet[other], float(step[other]))
            for other in np.flatnonzero(step >= MIN_ALTERNATIVE_PROBABILITY).tolist()
            if other not in (index, BLANK_INDEX)
        ]
        if text in CURRENCY_SIGNS:
            confidence += sum(value for other, value in alternatives if other in CURRENCY_SIGNS)
        if self._han_weights[index] and confidence < 1 - MIN_ALTERNATIVE_PROBABILITY:
            # The class of the previous step would continue its character, not start a new one.
            repeat = step[previous_index] * self._han_weights[previous_index]
            presence = float(np.einsum("i,i->", step, self._han_weights) - repeat)
            alternatives.append(
                ("", confidence * max(1 - presence, MIN_ALTERNATIVE_PROBABILITY) / presence)
            )
        return Character(text, min(confidence, 1.0), position, tuple(alternatives))
