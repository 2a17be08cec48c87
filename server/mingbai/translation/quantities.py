"""Numbers, codes, prices, weights and discounts in a tokenized sentence."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import cn2an

from mingbai.lexicon.numerals import (
    CHINESE_DIGITS,
    CHINESE_NUMERALS,
    DECIMAL_PATTERN,
    ENGLISH_UNITS,
    ENGLISH_VALUES,
    format_number,
    parse_chinese_amount,
    parse_chinese_number,
    parse_english_number,
)
from mingbai.translation.chart import MEASURE_WORDS
from mingbai.translation.tokens import Language, Token

GRAMS_PER_JIN = 500
GRAMS_PER_LIANG = 50
MAX_SPELLED_NUMBER = 10
MAX_NUMBER_WORDS = 12
MIN_SPELLED_DIGITS = 3

CODE_PATTERN = re.compile(r"[a-z]+[0-9][a-z0-9]*|[0-9]+[a-z]")
_ORDINAL_WORDS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth "
    "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth "
    "thirtieth"
)
ENGLISH_ORDINALS = dict(zip(_ORDINAL_WORDS.split(), [*range(1, 21), 30], strict=True))
# A train class or an airline.
_CODE_PREFIX_PATTERN = re.compile(
    "[GDCKZTgdckzt]|CA|CZ|MU|HU|FM|ZH|MF|SC|HO|CX|UA|AA|DL|BA|LH|AF|QF"
)
_COUNTERS = "".join(sorted(MEASURE_WORDS)) + "斤份碗杯瓶盒包串盘晚天次人小分公双袋片粒周年"
# Each digit token is one "#" in the text that these patterns search.
_NUMBER = rf"(?:[{CHINESE_NUMERALS}]|#(?!#))*#?(?<=[#{CHINESE_NUMERALS}])"
_DIGIT = rf"[#{CHINESE_DIGITS}]"
_PRICE_PATTERN = re.compile(
    rf"(?:[块元](?:零{_DIGIT}分?|{_DIGIT}(?:[毛角](?:{_DIGIT}(?![{_COUNTERS}])|{_DIGIT}分)?"
    rf"|(?![十百{_COUNTERS}])))?|[毛角](?:{_DIGIT}(?![{_COUNTERS}]))?)钱?"
)
_RUN_PATTERN = re.compile(
    rf"(?<=[周期拜])[一二三四五六](?![十百])|(?=[#{CHINESE_DIGITS}十廿拾]){_NUMBER}"
)
_FRACTION_PATTERN = re.compile(rf"点{_DIGIT}+(?![#十分刻点{CHINESE_DIGITS}])万?")
_WEIGHT_PATTERN = re.compile(rf"斤(?P<half>半)?(?:(?P<liang>{_DIGIT})两)?|两")
_RANGE_PATTERN = re.compile("(一两|两三|三四|四五|五六|六七|七八|八九)([十百千万]?)")


@dataclass(frozen=True)
class Quantity:
    """Tokens `start` up to `end`, as `text` in the other language."""

    category: str
    start: int
    end: int
    text: str
    values: tuple[float, ...] = ()
    """The number, or both bounds of a range. A discount is its negated percentage."""


def find_quantities(tokens: Sequence[Token], language: Language) -> list[Quantity]:
    """Return every reading of every quantity. The readings of one quantity overlap."""
    finder = _find_english_quantities if language == "en" else _find_chinese_quantities
    quantities = list(finder(tokens))
    return [*quantities, *_find_codes(tokens, quantities)]


def _find_codes(tokens: Sequence[Token], quantities: list[Quantity]) -> Iterator[Quantity]:
    """Yield G1372, B, 12A, and a letter with its digits spoken apart."""
    for index, token in enumerate(tokens):
        is_letter = len(token.text) == 1 and token.text.isascii() and token.text.isalpha()
        if CODE_PATTERN.fullmatch(token.text) or (is_letter and token.text != "i"):
            yield Quantity("code", index, index + 1, token.surface.upper())
    for quantity in quantities:
        letter = tokens[quantity.start - 1].surface if quantity.start else ""
        if quantity.category == "digits" and _CODE_PREFIX_PATTERN.fullmatch(letter):
            yield Quantity("code", quantity.start - 1, quantity.end, letter.upper() + quantity.text)


def _create_number_readings(
    start: int, end: int, digits: str, count: str, language: Language
) -> Iterator[Quantity]:
    """Yield a number as a count, as a label, and as part of a time if it is in range."""
    value = float(digits)
    yield Quantity("number", start, end, count, (value,))
    yield Quantity("digits", start, end, digits, (value,))
    if value.is_integer() and value <= 24:
        yield Quantity("hour", start, end, format_number(value), (value,))
    if value.is_integer() and value < 60:
        yield Quantity("minute", start, end, f"{value:02.0f}", (value,))
    if value.is_integer() and language == "zh":
        yield Quantity("ordinal", start, end, _format_ordinal(int(value)), (value,))


def _format_ordinal(value: int) -> str:
    if 1 <= value <= MAX_SPELLED_NUMBER:
        return list(ENGLISH_ORDINALS)[value - 1]
    suffix = "th" if value % 100 in (11, 12, 13) else {1: "st", 2: "nd", 3: "rd"}.get(value % 10)
    return f"{value}{suffix or 'th'}"


def _find_english_quantities(tokens: Sequence[Token]) -> Iterator[Quantity]:
    words = [token.text for token in tokens]
    start = 0
    while start < len(words):
        end, digits = _read_english_number(words, start)
        ordinal = _parse_english_ordinal(words[end]) if end < len(words) else None
        if ordinal and (not digits or (words[start] in ("twenty", "thirty") and ordinal < 10)):
            ordinal += int(digits or 0)
            text = cn2an.an2cn(ordinal) if ordinal <= MAX_SPELLED_NUMBER else str(ordinal)
            yield Quantity("ordinal", start, end + 1, text, (ordinal,))
        if digits:
            is_spelled = (
                words[start] in ENGLISH_UNITS[: MAX_SPELLED_NUMBER + 1] and end == start + 1
            )
            count = cn2an.an2cn(digits).replace("二", "两") if is_spelled else digits
            yield from _create_number_readings(start, end, digits, count, "en")
            yield from _find_english_discount(words, start, end, float(digits))
        start = max(end, start + 1)


def _read_english_number(words: list[str], start: int) -> tuple[int, str]:
    """Return the end and digits of the longest number at `start`, or (`start`, "")."""
    if DECIMAL_PATTERN.fullmatch(words[start]) and words[start].startswith("0"):
        return start + 1, words[start].replace(",", "")
    spelled = ""
    for word in words[start:]:
        if word != "oh" and ENGLISH_VALUES.get(word, 10) > 9:
            break
        spelled += str(ENGLISH_VALUES.get(word, 0))
    if len(spelled) >= MIN_SPELLED_DIGITS:
        return start + len(spelled), spelled
    if parse_english_number(words[start : start + 1]) is None:
        return start, ""
    if words[start].isdecimal() and len(words[start]) > MAX_NUMBER_WORDS:
        return start + 1, words[start]
    ends = range(min(len(words), start + MAX_NUMBER_WORDS), start, -1)
    values = ((end, parse_english_number(words[start:end])) for end in ends)
    return next((end, format_number(value)) for end, value in values if value is not None)


def _parse_english_ordinal(word: str) -> int | None:
    match = re.fullmatch("([0-9]{1,3})(?:st|nd|rd|th)", word)
    return int(match[1]) if match else ENGLISH_ORDINALS.get(word)


def _find_english_discount(
    words: list[str], start: int, end: int, percent: float
) -> Iterator[Quantity]:
    suffix = words[end : end + 2]
    if suffix[:1] not in (["%"], ["percent"]) or percent >= 100:
        return
    text = f"{format_number((100 - percent) / 10)}折"
    if suffix[1:] in (["off"], ["discount"]):
        yield Quantity("discount", start, end + 2, text, (-percent,))
    elif words[:start][-2:] == ["discount", "of"]:
        yield Quantity("discount", start - 2, end + 1, text, (-percent,))


class _ChineseText:
    """A sentence with one character for each token, so that match offsets are token indexes."""

    def __init__(self, tokens: Sequence[Token]) -> None:
        self._tokens = tokens
        self.characters = "".join(map(self._get_character, tokens))

    @staticmethod
    def _get_character(token: Token) -> str:
        if DECIMAL_PATTERN.fullmatch(token.text):
            return "#"
        return token.text if len(token.text) == 1 and token.text != "#" else "_"

    def get_text(self, start: int, end: int) -> str:
        return "".join(token.text for token in self._tokens[start:end])


def _find_chinese_quantities(tokens: Sequence[Token]) -> Iterator[Quantity]:
    text = _ChineseText(tokens)
    for half_jin in re.finditer("半斤", text.characters):
        yield Quantity("weight", *half_jin.span(), "half a jin (250 g)", (0.5,))
    position = 0
    while match := _RUN_PATTERN.search(text.characters, position):
        start, end = match.start(), _find_number_end(text, *match.span())
        readings = list(_read_chinese_number(text, start, end))
        fraction = _FRACTION_PATTERN.match(text.characters, end)
        if fraction:
            readings += _read_chinese_number(text, start, fraction.end())
        yield from readings
        # The digits after the point of 三点零五 may be minutes, so they are read again.
        is_price = any(reading.category in ("price", "weight") for reading in readings)
        position = max(reading.end for reading in readings) if is_price else end


def _find_number_end(text: _ChineseText, start: int, end: int) -> int:
    """Return where the number ends in a run of numerals that may include what follows it."""
    run, following = text.characters[start:end], text.characters[end : end + 1]
    if (
        len(run) > 1
        and run.endswith("两")
        and not (run == "一两" and following in tuple(_COUNTERS))
    ):
        return end - 1  # The weight in 三两.
    if liang := re.match(rf"{_DIGIT}(?=两{_DIGIT}[十百]|两#)", run):
        return start + liang.end()  # The weight before the price in 一两二十块.
    if re.search(rf"(?:[百千万][{CHINESE_DIGITS[2:]}]|十[{CHINESE_DIGITS}]|#)一$", run):
        return end - 1  # The "per" in 两百五一晚.
    return end


def _read_chinese_number(text: _ChineseText, start: int, end: int) -> Iterator[Quantity]:
    numerals = text.get_text(start, end)
    value = parse_chinese_number(numerals)
    is_discount = text.characters[end : end + 1] == "折"
    if (match := _RANGE_PATTERN.fullmatch(numerals)) and not is_discount:
        bounds = tuple(parse_chinese_number(digit + match[2]) or 0 for digit in match[1])
        yield Quantity("number", start, end, " or ".join(map(format_number, bounds)), bounds)
    elif value is not None:
        digits = _format_chinese_digits(numerals, value)
        is_spelled = value in range(MAX_SPELLED_NUMBER + 1) and not numerals.isascii()
        count = ENGLISH_UNITS[int(value)] if is_spelled and len(numerals) == 1 else digits
        measures = list(_read_chinese_measures(text, start, end, value))
        yield from measures
        # 三块 alone may count pieces, but 三块五 and 三斤 have one reading.
        if all(measure.end == end + 1 and measure.category == "price" for measure in measures):
            yield from _create_number_readings(start, end, digits, count, "zh")


def _format_chinese_digits(numerals: str, value: float) -> str:
    """Return `numerals` in digits, keeping the leading zeros of a phone or room number."""
    if DECIMAL_PATTERN.fullmatch(numerals):
        return numerals.replace(",", "")
    if all(numeral in CHINESE_DIGITS for numeral in numerals):
        return "".join(format_number(parse_chinese_number(digit) or 0) for digit in numerals)
    return format_number(value)


def _read_chinese_measures(
    text: _ChineseText, start: int, end: int, value: float
) -> Iterator[Quantity]:
    if price := _PRICE_PATTERN.match(text.characters, end):
        amount = parse_chinese_amount(text.get_text(start, price.end()))
        if amount is not None:
            yield Quantity("price", start, price.end(), f"{format_number(amount)} yuan", (amount,))
    elif weight := _WEIGHT_PATTERN.match(text.characters, end):
        yield _create_weight(text, start, weight, value)
    elif text.characters[end : end + 1] == "折" and value < 100:
        percent = 100 - (value if value > 10 else value * 10)
        english = f"{format_number(percent)}% off"
        yield Quantity("discount", start, end + 1, english, (-percent,))


def _create_weight(text: _ChineseText, start: int, match: re.Match[str], value: float) -> Quantity:
    if match[0] == "两":
        unit, grams = "liang", value * GRAMS_PER_LIANG
    else:
        liang = parse_chinese_number(text.get_text(*match.span("liang"))) or 0
        value += (0.5 if match["half"] else 0) + liang * GRAMS_PER_LIANG / GRAMS_PER_JIN
        unit, grams = "jin", value * GRAMS_PER_JIN
    metric = f"{format_number(grams / 1000)} kg" if grams >= 1000 else f"{format_number(grams)} g"
    english = f"{format_number(value)} {unit} ({metric})"
    return Quantity("weight", start, match.end(), english, (value,))
