"""Parsing of numbers that are written in Chinese numerals, English words or digits."""

import re
import unicodedata
from collections.abc import Sequence

import cn2an

MAX_NUMBER_LENGTH = 24

CHINESE_DIGITS = "零〇一幺二两三四五六七八九壹贰叁肆伍陆柒捌玖"
CHINESE_NUMERALS = CHINESE_DIGITS + "十廿百千万亿拾佰仟"
_UNIT_WORDS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen"
)
ENGLISH_UNITS = _UNIT_WORDS.split()
ENGLISH_TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
ENGLISH_SCALES = {"hundred": 100, "thousand": 1_000, "million": 1_000_000}
ENGLISH_VALUES = {word: value for value, word in enumerate(ENGLISH_UNITS)} | {
    word: 10 * value for value, word in enumerate(ENGLISH_TENS, 2)
}

DECIMAL_PATTERN = re.compile(r"(?:[0-9]{1,3}(?:,[0-9]{3})+|[0-9]+)(?:\.[0-9]+)?")
_CHINESE_NUMBER_PATTERN = re.compile(
    rf"[0-9{CHINESE_NUMERALS}]+(?:[.点][0-9{CHINESE_DIGITS}]+[万亿]?)?"
)
_AMOUNT_PATTERN = re.compile(
    rf"(?:(?P<yuan>[^块元]+)[块元])?(?:(?P<jiao>[0-9{CHINESE_DIGITS}])(?!分)[毛角]?)?"
    rf"(?:(?P<fen>[0-9{CHINESE_DIGITS}])分?)?钱?"
)


def parse_chinese_number(text: str) -> float | None:
    """Return the value of `text`, or None unless all of it is one number.

    `text` is simplified Chinese, digits or a mix: 一千五, 两百五, 廿八, 叁拾捌, 3.5万, 1,500.
    """
    text = unicodedata.normalize("NFKC", text).strip()
    if len(text) > MAX_NUMBER_LENGTH:
        return None
    if DECIMAL_PATTERN.fullmatch(text):
        return float(text.replace(",", ""))
    if not _CHINESE_NUMBER_PATTERN.fullmatch(text):
        return None
    if text[-1] == "万" and "点" in text:
        mantissa = parse_chinese_number(text[:-1])
        return None if mantissa is None else round(mantissa * 10_000, 4)
    try:
        return float(cn2an.cn2an(text, "smart"))
    except (ValueError, KeyError):  # cn2an raises KeyError for some malformed sequences.
        return None


def parse_chinese_amount(text: str) -> float | None:
    """Return the yuan in a spoken price such as 三块五, 十块零五分 or 五毛, or None."""
    match = _AMOUNT_PATTERN.fullmatch(text)
    if match is None or not re.search("[块元毛角]", text):
        return None
    yuan, jiao, fen = (parse_chinese_number(part or "0") for part in match.groups())
    if yuan is None or jiao is None or fen is None:
        return None
    return round(yuan + jiao / 10 + fen / 100, 2)


def parse_english_number(words: Sequence[str]) -> float | None:
    """Return the value of lowercase `words`, or None unless all of them are one number."""
    if "point" in words:
        index = words.index("point")
        whole = parse_english_number(words[:index])
        digits = [ENGLISH_VALUES.get(word, 10) for word in words[index + 1 :]]
        if whole is None or not digits or max(digits) > 9:
            return None
        return whole + float("0." + "".join(map(str, digits)))
    for scale_word, scale in reversed(ENGLISH_SCALES.items()):
        if scale_word in words:
            index = words.index(scale_word)
            return _parse_scaled_number(words[:index], scale, words[index + 1 :])
    return _parse_unscaled_number(words)


def _parse_scaled_number(head: Sequence[str], scale: int, tail: Sequence[str]) -> float | None:
    multiplier = parse_english_number(head) if head else 1
    if len(tail) > 1 and tail[0] == "and":
        tail = tail[1:]
    remainder = parse_english_number(tail) if tail else 0
    if multiplier is None or remainder is None or max(multiplier, remainder) >= scale:
        return None
    return multiplier * scale + remainder


def _parse_unscaled_number(words: Sequence[str]) -> float | None:
    if len(words) == 1:
        if DECIMAL_PATTERN.fullmatch(words[0]):
            return float(words[0].replace(",", ""))
        return ENGLISH_VALUES.get(words[0])
    if len(words) == 2 and words[0] in ENGLISH_TENS and words[1] in ENGLISH_UNITS[1:10]:
        return ENGLISH_VALUES[words[0]] + ENGLISH_VALUES[words[1]]
    return None


def format_number(value: float) -> str:
    """Return `value` in digits, with no exponent, separator or trailing zero."""
    return f"{value:.6f}".rstrip("0").rstrip(".")
