"""Decodes the recognizer's class probabilities per time step into positioned characters."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from mingbai.chinese import has_han

BLANK_INDEX = 0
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
        return self.text.isalnum() or self.text in ("¥", "￥")


class CtcDecoder:
    """Greedy decoding, in which a run of time steps of one class is one character."""

    def __init__(self, alphabet: Sequence[str]) -> None:
        self._alphabet = alphabet
        self._han_weights = np.array([has_han(text) for text in alphabet], np.float32)

    def decode_steps(self, probabilities: Probabilities, step_fraction: float) -> list[Character]:
        """Decode `probabilities`, whose rows are each `step_fraction` of the strip's width."""
        han_totals = np.einsum("ij,j->i", probabilities, self._han_weights)
        classes = self._select_classes(probabilities, han_totals)
        starts = np.flatnonzero(np.diff(classes, prepend=-1)).tolist()
        characters = []
        for start, end in zip(starts, [*starts[1:], len(classes)], strict=True):
            index = classes[start]
            if index == BLANK_INDEX:
                continue
            step = start + probabilities[start:end, index].argmax()
            confidence = float(probabilities[step, index])
            alternatives = self._list_alternatives(probabilities[step], index)
            if self._han_weights[index]:
                # Repeating the class of the previous step would not be a new character either.
                previous = classes[start - 1] if start else BLANK_INDEX
                presence = (
                    han_totals[step] - probabilities[step, previous] * self._han_weights[previous]
                )
                absence = float(confidence * (1 - presence) / presence)
                alternatives += [("", absence)] if absence >= MIN_ALTERNATIVE_PROBABILITY else []
            position = min((start + end) / 2 * step_fraction, 1.0)
            characters.append(
                Character(self._alphabet[index], confidence, position, tuple(alternatives))
            )
        return characters

    def _select_classes(self, probabilities: Probabilities, han_totals: Probabilities) -> list[int]:
        """Return the best class of each step, or the best Han class where one is hidden.

        The probability of a hard character is spread over similar classes, so the blank or a
        dot leader wins and the character would be dropped with no sign of doubt.
        """
        classes: list[int] = probabilities.argmax(axis=1).tolist()
        doubtful_steps = np.flatnonzero(han_totals >= MIN_HIDDEN_HAN_PROBABILITY).tolist()
        for step in sorted(doubtful_steps, key=lambda each: -han_totals[each]):
            nearby = classes[max(step - CHARACTER_RADIUS, 0) : step + CHARACTER_RADIUS + 1]
            if not any(self._alphabet[index].isalnum() for index in nearby):
                classes[step] = int((probabilities[step] * self._han_weights).argmax())
        return classes

    def _list_alternatives(self, step: Probabilities, best_index: int) -> list[tuple[str, float]]:
        indexes = np.flatnonzero(step >= MIN_ALTERNATIVE_PROBABILITY).tolist()
        return [
            (self._alphabet[index], float(step[index]))
            for index in indexes
            if index not in (best_index, BLANK_INDEX)
        ]
