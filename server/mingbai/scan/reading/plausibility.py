"""How much a text reads as Chinese, to judge between readings of the same pixels."""

import re
from collections.abc import Callable, Iterable, Sequence
from functools import cache
from itertools import pairwise

from mingbai.chinese import HAN_PATTERN, normalize_chinese
from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.dishes.vocabulary import load_vocabulary
from mingbai.scan.reading.readings import MIN_LINE_CONFIDENCE, Reading

# Low, because much of a vertical board can be detected as rows at first.
MIN_VERTICAL_SHARE = 0.2
MIN_VERTICAL_CHARACTER_COUNT = 6

_PRICE_PAIR_PATTERN = re.compile(r"\d元|¥\d")


class PairLexicon:
    """Knows which two characters occur next to each other in a word or a food name."""

    def __init__(self, food_names: Iterable[str], is_word: Callable[[str], bool]) -> None:
        self._food_pairs = {
            first + second for name in food_names for first, second in pairwise(name)
        }
        self._is_word = is_word

    def count_known_pairs(self, text: str) -> int:
        characters = normalize_chinese(text).replace(" ", "")
        pairs = (first + second for first, second in pairwise(characters))
        return sum(map(self._is_known_pair, pairs))

    def score_reading(self, reading: Reading) -> float:
        """Return the expected number of correct characters, plus the number of known pairs."""
        if reading.confidence < MIN_LINE_CONFIDENCE:
            return 0
        score = sum(each.confidence for each in reading.characters if each.is_significant)
        if reading.is_vertical and reading.text.replace(" ", "").isdecimal():
            # Digits in a column are nearly always the prices of several rows.
            score /= 2
        return score + self.count_known_pairs(reading.text)

    def _is_known_pair(self, pair: str) -> bool:
        if _PRICE_PAIR_PATTERN.match(pair):
            return True
        # A doubled character is a word more often than a menu prints it as one.
        return pair[0] != pair[1] and (pair in self._food_pairs or self._is_word(pair))


def count_han(text: str) -> int:
    return len(HAN_PATTERN.findall(text))


def has_vertical_layout(readings: Sequence[Reading]) -> bool:
    vertical_count = sum(count_han(each.text) for each in readings if each.is_vertical)
    total_count = sum(count_han(each.text) for each in readings)
    return vertical_count >= max(MIN_VERTICAL_SHARE * total_count, MIN_VERTICAL_CHARACTER_COUNT)


@cache
def load_pair_lexicon() -> PairLexicon:
    return PairLexicon(load_vocabulary().index.values_by_term, load_dictionary().has_word)
