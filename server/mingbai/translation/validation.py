"""Checks that a model's translation keeps what a traveller's safety or money depends on."""

import re
from collections.abc import Iterator
from functools import cache

from mingbai.chinese import HAN_PATTERN, has_han, normalize_chinese
from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.translation.quantities import CODE_PATTERN, Quantity, find_quantities
from mingbai.translation.tokens import TARGET_LANGUAGES, Language, Token, tokenize_text
from mingbai.translation.words import segment_words

MAX_ENGLISH_WORDS_PER_CHARACTER = 3
MAX_CHARACTERS_PER_ENGLISH_WORD = 5
LENGTH_ALLOWANCE = 8

_REPETITION_PATTERN = re.compile(r"([^\W\d].{0,40}?)\1{3,}")
# Words that are negative in form only, and A-not-A questions.
_FALSE_NEGATIONS = {
    "en": re.compile(r"\b(?:not only|not too much|or not|no problem|no\.? ?[0-9]|number)\b"),
    "zh": re.compile(
        r"(?<![不没])(\w)[不没]\1|对不起|不好意思|不错|(?<![^,])不过(?!敏)|不小心|没(?:问题|关系|事)|不客气|不用谢|不仅|不但|不管|不然|不久"
        r"|差不多|不少|不得不|不锈钢|了不起|不断|[特分区告性级类识差个]别|别[的人处墅]|没错|无[线论聊锡]"
    ),
}
_NEGATION_PATTERNS = {
    "en": re.compile(r"\b(?:no|not|never|without|none|nothing|nobody|neither)\b"),
    "zh": re.compile("[不没别勿]|无法|禁止|严禁"),
}
# These can translate a negation, but need not be translated by one.
_IMPLIED_NEGATION_PATTERNS = {
    "en": re.compile(
        r"\b(?:nor|free|non\w*|un(?!der|til|i|cle)\w+|in(?:valid|correct|sufficient|conven\w+)"
        r"|im(?:possible|polite)|dis(?:like|agree)\w*|\w+less|prohibit\w+|forbid\w*|banned|avoid\w*"
        r"|fail\w*|intoleran\w+|leave out|sold out|out of"
        r"|wrong|bad|poor|hardly|except|missed|gone|skip|hold|sick|different)\b"
    ),
    "zh": re.compile("[无未禁否莫]|非(?!常)|免(?!费)|没(?:问题|关系|事)|止步|拒绝|难以|去掉|除"),
}
_IMPLIED_NUMBERS = {
    "en": [
        "once first january monday",
        "twice both couple pair double february tuesday",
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


class CriticalTerm(LexiconEntry):
    name: str
    en: str
    zh: str
    en_loose: str | None = None
    zh_loose: str | None = None

    def is_in_text(self, text: str, language: Language, *, is_loose: bool) -> bool:
        pattern, loose = (self.en, self.en_loose) if language == "en" else (self.zh, self.zh_loose)
        if is_loose and loose:
            pattern += f"|{loose}"
        if language == "en":
            pattern = rf"(?<![a-z])(?:{pattern})(?:e?s)?(?![a-z])"
        return re.search(pattern, text) is not None


@cache
def load_critical_terms() -> list[CriticalTerm]:
    return load_entries("vocabulary/checks/critical_terms.yaml", CriticalTerm)


class _Text:
    """One side of a translation, in the forms that the checks read."""

    def __init__(self, text: str, language: Language) -> None:
        self.language = language
        self.tokens = tokenize_text(text, language)
        self.quantities = find_quantities(self.tokens, language)
        self.normalized = normalize_chinese(text).lower()
        separator = " " if language == "en" else ""
        self.canonical = separator.join(token.text for token in self.tokens)

    def count_negations(self) -> int:
        text = _FALSE_NEGATIONS[self.language].sub(" ", self.canonical)
        return len(_NEGATION_PATTERNS[self.language].findall(text))

    def count_implied_negations(self) -> int:
        count = len(_IMPLIED_NEGATION_PATTERNS[self.language].findall(self.canonical))
        # One "not" covers both sides of an "or", where Chinese repeats 不.
        return count + (len(re.findall(r"\bor\b", self.canonical)) if self.count_negations() else 0)

    def get_codes(self) -> set[str]:
        return {q.text for q in self.quantities if CODE_PATTERN.fullmatch(q.text.lower())}

    def get_possible_values(self) -> set[float]:
        """Return every number that the text could be stating, in words such as "twice" too."""
        words = {token.text for token in self.tokens}
        values = {value for quantity in self.quantities for value in quantity.values}
        for value, synonyms in enumerate(_IMPLIED_NUMBERS[self.language], 1):
            values.update([value] if words.intersection(synonyms.split()) else [])
        for word in words.intersection(_FRACTION_VALUES):
            values.update(_FRACTION_VALUES[word], [value + 0.5 for value in values])
        if re.search(r"p\.m|afternoon|evening|night|下午|晚上", self.canonical):
            values.update([value + 12 for value in values if value < 12])
        if ":" in words:
            values.update([value - 12 for value in values if 12 < value <= 24])
        return values

    def find_stated_quantities(self) -> Iterator[list[Quantity]]:
        """Yield the longest readings of each number, except numerals inside words (三明治)."""
        end = 0
        idiom_indexes = _find_idiom_indexes(self.tokens) if self.language == "zh" else set()
        for quantity in sorted(self.quantities, key=lambda q: (q.start, -q.end)):
            if quantity.start >= end and quantity.values and quantity.start not in idiom_indexes:
                yield [
                    q
                    for q in self.quantities
                    if q.start == quantity.start and q.end == quantity.end
                ]
            end = max(end, quantity.end)


def find_translation_fault(source: str, target: str, language: Language) -> str | None:
    """Return why `target` is unacceptable for `source` in `language`, or None if it is not."""
    if fault := _find_degeneration(source, target, language):
        return fault
    source_text, target_text = _Text(source, language), _Text(target, TARGET_LANGUAGES[language])
    for text, other in ((source_text, target_text), (target_text, source_text)):
        if fault := _find_missing_content(text, other):
            return f"{fault} {'lost' if text is source_text else 'invented'}"
    return None


def _find_degeneration(source: str, target: str, language: Language) -> str | None:
    if not re.search(r"\w", target):
        return "empty"
    if has_han(target) != (language == "en"):
        return "echo"
    if _REPETITION_PATTERN.search(f"{target} ") and not _REPETITION_PATTERN.search(f"{source} "):
        return "repetition"
    english, chinese = (source, target) if language == "en" else (target, source)
    word_count, character_count = len(english.split()), len(HAN_PATTERN.findall(chinese))
    if (
        word_count > MAX_ENGLISH_WORDS_PER_CHARACTER * character_count + LENGTH_ALLOWANCE
        or character_count > MAX_CHARACTERS_PER_ENGLISH_WORD * word_count + LENGTH_ALLOWANCE
    ):
        return "length"
    return None


def _find_missing_content(text: _Text, other: _Text) -> str | None:
    """Return the kind of content that `text` states and `other` does not."""
    if text.count_negations() > other.count_negations() + other.count_implied_negations():
        return "negation"
    if text.get_codes() - other.get_codes():
        return "code"
    # Either language says "one" where the other has an article or nothing, and :00 is optional.
    possible_values = other.get_possible_values() | {0, 1}
    for readings in text.find_stated_quantities():
        if not any(possible_values.intersection(reading.values) for reading in readings):
            return "number"
    for term in load_critical_terms():
        is_stated = term.is_in_text(text.normalized, text.language, is_loose=False)
        if is_stated and not term.is_in_text(other.normalized, other.language, is_loose=True):
            return term.name
    return None


def _find_idiom_indexes(tokens: list[Token]) -> set[int]:
    dictionary = load_dictionary()
    return {
        index
        for word in segment_words(tokens)
        if dictionary.has_word(word.text) and not _NUMERAL_WORD_PATTERN.fullmatch(word.text)
        for index in range(word.start, word.end)
    }
