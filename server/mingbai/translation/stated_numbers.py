"""The numbers and codes that a sentence states, for comparison with those of its translation."""

import re
from collections.abc import Iterator, Sequence

from mingbai.lexicon.dictionary import load_dictionary
from mingbai.translation.quantities import CODE_PATTERN, Quantity, find_quantities
from mingbai.translation.tokens import Language, Token
from mingbai.translation.words import segment_words

MINUTES_PER_HOUR = 60
HALF_PRICE_VALUE = -50

# The words at index `i` can stand for the number `i + 1`.
_IMPLIED_NUMBERS = {
    "en": [
        "once first january monday",
        "twice both couple pair double fortnight other february tuesday",
        "march wednesday",
        "april thursday",
        "may friday",
        "june saturday",
        "july",
        "august",
        "september",
        "october",
        "november",
        "december dozen noon midnight",
    ],
    "zh": ["", "俩 双 对"],
}
_FRACTION_VALUES = {"half": (0.5, 30), "半": (0.5, 30), "quarter": (15, 45, 4), "刻": (15, 45)}
# Dictionary words that do state their number, unlike 四川 or 十分.
_NUMERAL_WORD_PATTERN = re.compile(
    "[第周星期礼拜]*[一二两三四五六七八九十百千万]+(?:[个月天年点次岁号楼层折块元斤]|分钟)?"
)
_FREQUENCY_WORDS = {"once": 1, "twice": 2}
_DURATION_UNIT_PATTERN = re.compile(r"hour|小时|钟头")
_AFTERNOON_PATTERN = re.compile(r"p\.m|afternoon|evening|night|下午|晚上")


class StatedNumbers:
    """The numbers of the sentence `tokens`."""

    def __init__(self, tokens: Sequence[Token], language: Language) -> None:
        self._tokens = tokens
        self._language = language
        self._text = "".join(token.text for token in tokens)
        self._quantities = find_quantities(tokens, language)

    def get_codes(self) -> set[str]:
        return {q.text for q in self._quantities if CODE_PATTERN.fullmatch(q.text.lower())}

    def get_frequencies(self) -> set[float]:
        """Return the numbers that count times, as opposed to tablets: 3 for "three times"."""
        words = [token.text for token in self._tokens]
        values: set[float] = {_FREQUENCY_WORDS[w] for w in words if w in _FREQUENCY_WORDS}
        for quantity in self._quantities:
            if words[quantity.end : quantity.end + 1] in (["times"], ["次"]):
                values.update(quantity.values)
        # 一次两片 is "two tablets at a time".
        return values - {1}

    def get_possible_values(self) -> set[float]:
        """Return every number that the text could be stating, in words such as "twice" too."""
        words = {token.text for token in self._tokens}
        values = {value for quantity in self._quantities for value in quantity.values}
        for value, synonyms in enumerate(_IMPLIED_NUMBERS[self._language], 1):
            values.update([value] if words.intersection(synonyms.split()) else [])
        for word in words.intersection(_FRACTION_VALUES):
            values.update(_FRACTION_VALUES[word], [value + 0.5 for value in values])
        if "halfprice" in self._text or "半价" in self._text:
            values.add(HALF_PRICE_VALUE)
        if _DURATION_UNIT_PATTERN.search(self._text):
            values.update([value * MINUTES_PER_HOUR for value in values])
        if _AFTERNOON_PATTERN.search(self._text):
            values.update([value + 12 for value in values if 0 < value < 12])
        if ":" in words:
            values.update([value - 12 for value in values if 12 < value <= 24])
        # Either language says "one" where the other has an article or nothing; :00 is optional.
        return values | {0, 1}

    def find_patterns(self) -> Iterator[tuple[float, str]]:
        """Yield each number's value, and a regular expression for its wording in the text."""
        separator = " " if self._language == "en" else ""
        for quantity, *_ in self.find_readings():
            words = (token.text for token in self._tokens[quantity.start : quantity.end])
            wording = re.escape(separator.join(words))
            yield quantity.values[0], f"(?<![0-9a-z十百千]){wording}(?![0-9a-z十百千])"

    def find_readings(self) -> Iterator[list[Quantity]]:
        """Yield the longest readings of each number, except numerals inside words (三明治)."""
        end = 0
        idiom_indexes = self._find_idiom_indexes()
        for quantity in sorted(self._quantities, key=lambda q: (q.start, -q.end)):
            if quantity.start >= end and quantity.values and quantity.start not in idiom_indexes:
                span = quantity.start, quantity.end
                yield [other for other in self._quantities if (other.start, other.end) == span]
            end = max(end, quantity.end)

    def _find_idiom_indexes(self) -> set[int]:
        if self._language == "en":
            # It is a unit of time as often as an ordinal.
            return {index for index, token in enumerate(self._tokens) if token.text == "second"}
        dictionary = load_dictionary()
        return {
            index
            for word in segment_words(self._tokens)
            if dictionary.has_word(word.text) and not _NUMERAL_WORD_PATTERN.fullmatch(word.text)
            for index in range(word.start, word.end)
        }
