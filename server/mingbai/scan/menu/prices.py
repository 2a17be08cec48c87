"""Parsing of the price notations in one line of normalized, lowercase text."""

import re
from dataclasses import dataclass, replace

from mingbai.chinese import has_han
from mingbai.lexicon.numerals import (
    format_number,
    parse_chinese_amount,
    parse_chinese_number,
)
from mingbai.scan.menu.vocabulary import (
    PRICE_TIERS,
    SIZE_REGEX,
    SIZES,
    UNIT_REGEX,
    UNITS,
    WORDS,
    PriceTier,
    Size,
    Unit,
    build_alternation,
)
from mingbai.scan.schemas import PriceNote

MAX_AMOUNT = 50_000
# A longer number that touches a name is part of it, as in a vintage or a brand.
MAX_ATTACHED_AMOUNT = 999
MARKET_NOTE = PriceNote(kind="market", text="Market price: ask before you order")
UNKNOWN_UNIT_NOTE = PriceNote(kind="other", text="The unit is unclear: ask what this price is for")
UNCLEAR_NOTE = PriceNote(kind="other", text="The price is unclear: ask before you order")
FROM_NOTE = PriceNote(kind="from", text="Starting price: it may be higher")

FOREIGN_CURRENCY_REGEX = r"(?:[$€£฿₩]|(?<![a-z])(?:(?:nt|hk|us|s|a|c)\$|nt|twd|hkd|mop|rm|sgd|usd))"

_DIGIT = "[一二两三四五六七八九壹贰叁肆伍陆柒捌玖]"
_BELOW_100 = rf"(?:(?:{_DIGIT}?[十拾]|廿){_DIGIT}?|{_DIGIT})"
_BELOW_1000 = rf"(?:{_DIGIT}[百佰](?:零{_DIGIT}|{_DIGIT}[十拾]{_DIGIT}?|{_DIGIT})?|{_BELOW_100})"
_NUMERAL = (
    rf"(?:{_DIGIT}[千仟](?:零{_BELOW_100}|(?={_DIGIT}[百佰]){_BELOW_1000}|{_DIGIT})?|{_BELOW_1000})"
)
COUNT_REGEX = rf"(?:\d{{1,2}}|{_BELOW_100})"
_MARKET = build_alternation(WORDS["market_price"])
_HAN = r"[\u3400-\u9fff]"
_PREFIX_REGEX = rf"""
    (?:\(?(?<![a-z\d.](?=[a-z]))(?<![大中小]/)  # Not in a word, nor last in a list such as 小/大.
       (?P<size_before>{SIZE_REGEX})(?!\$)\)?[\s:.]*)?
    (?:(?P<tier>{build_alternation(PRICE_TIERS)})[\s:]*)?
    (?:(?P<uniform>{build_alternation(WORDS["uniform_price"])})\s*)?
    (?:(?:每|/)(?P<unit_before>{UNIT_REGEX})[\s:]*  # 每斤68元
      |(?<![^\s(])(?P<count_before>{COUNT_REGEX})  # 3串10元
       (?P<counted_before>{UNIT_REGEX})[\s/]*(?=[\d.]+元))?
"""
_AMOUNT_REGEX = rf"""
    (?P<currency>
       (?:[¥+]|rmb|cny|人民币|{FOREIGN_CURRENCY_REGEX}
         |(?<![a-z])[yv](?=\d)|^[羊半芈](?=\d)  # Misreadings of ¥.
       )[\s:.]*)?
    (?:(?<!\d)(?<!\d\.)(?P<digits>\d{{1,2}},\d{{3}}|\d+(?:\.\d{{1,2}}|,[05]0)?)(?!\d)
      |(?<![十百千万])(?P<numerals>{_NUMERAL})(?=[元圆块毛角]))
    (?:\s*(?P<yuan>[元圆块毛角]|rmb|yuan|[¥€$](?!\s*\d)|\.-(?!\d))
       (?P<fraction>(?<=[元块])[1-9一二三四五六七八九](?:[毛角](?:\w分)?|(?=$|/)))?  # 三块五
       (?:钱|专?区|系列|类)?)?
"""
_SUFFIX_REGEX = rf"""
    (?P<from_before>起)?
    (?:\s*[/每]\s*  # /大份, /斤, /3串
       (?:(?P<size_after>{SIZE_REGEX})|(?P<count>{COUNT_REGEX})??\s*(?P<unit>{UNIT_REGEX}))
      |(?<=[元块])\s*(?P<count_after>{COUNT_REGEX})?  # 10元3串, but not the 包 of 8元包子.
       (?P<counted_after>{UNIT_REGEX})(?!{_HAN})
      |\s*/\s*(?P<unknown_unit>{_HAN}{{1,2}})$
      |\s*\((?:(?P<size_enclosed>{SIZE_REGEX})|每?(?P<unit_enclosed>{UNIT_REGEX}))\)
      |(?<=\d\d)\s*(?P<unit_last>[份例位])$  # 28份; one digit is a quantity.
      |\s*一(?P<unit_each>{UNIT_REGEX})$)?
    (?P<from_after>\s*起(?!{_HAN}))?
"""
_PRICE_PATTERN = re.compile(
    f"{_PREFIX_REGEX}(?:(?P<market>{_MARKET})|{_AMOUNT_REGEX}){_SUFFIX_REGEX}", re.VERBOSE
)
_PRICE_HINT_PATTERN = re.compile(rf"[\d元圆块毛角]|{_MARKET}")
# Telephone numbers, clock times, dates and long codes.
_CODE_PATTERN = re.compile(
    r"1\d\d[ -]\d{4}[ -]\d{4}|0\d{1,3}-\d{6,}|\d{1,2}:\d\d|20\d\d[-./]\d\d?[-./]\d\d?|\d{6,}"
)
_MEASURE_PATTERN = re.compile(
    rf"{build_alternation(WORDS['measure'])}(?![a-z])|{UNIT_REGEX}|[a-z]{{4}}|\+|\s*(?:ml|°|%)"
)
_COUNTER_PATTERN = re.compile(rf"(?:{build_alternation(WORDS['counter'])}|(?<![a-z]{{2}})[a-z])$")
_DECIMAL_COMMA_PATTERN = re.compile(r",(?=\d\d$)")
_NUMERAL_LINE_PATTERN = re.compile(rf"(?=.*[十廿百千拾佰仟])(?=..){_NUMERAL}")


@dataclass(frozen=True)
class Price:
    """One printed price. `amount` is None for a market price."""

    amount: float | None
    unit: Unit | None = None
    size: Size | None = None
    tier: PriceTier | None = None
    notes: tuple[PriceNote, ...] = ()
    # It has a currency or a unit, so it cannot be an item number or a quantity.
    is_marked: bool = True
    # It applies to each of several dishes, as in 一律8元.
    is_uniform: bool = False


@dataclass(frozen=True)
class PriceMatch:
    start: int
    end: int
    price: Price


def find_prices(text: str) -> list[PriceMatch]:
    """Return the prices in `text` from left to right, without quantities, codes and numerals."""
    if _NUMERAL_LINE_PATTERN.fullmatch(text):
        amount = parse_chinese_number(text)
        return [PriceMatch(0, len(text), Price(amount, is_marked=False))] if amount else []
    if not _PRICE_HINT_PATTERN.search(text):
        return []
    masked_text = _CODE_PATTERN.sub(lambda match: "#" * len(match[0]), text)
    matches = [match for match in _PRICE_PATTERN.finditer(masked_text) if _is_price(match)]
    return [_convert_match(match, has_siblings=len(matches) > 1) for match in matches]


def format_yuan(amount: float) -> str:
    return f"¥{format_number(amount)}"


def _get_group(match: re.Match[str], *names: str) -> str:
    return next(filter(None, (match[name] for name in names)), "")


def _parse_amount(match: re.Match[str]) -> float | None:
    number = _DECIMAL_COMMA_PATTERN.sub(".", _get_group(match, "digits", "numerals"))
    if match["fraction"] or match["yuan"] in ("毛", "角"):
        return parse_chinese_amount(number + match["yuan"] + (match["fraction"] or ""))
    return parse_chinese_number(number)


def _is_marked(match: re.Match[str]) -> bool:
    is_piece_count = match["yuan"] == "块" and _is_attached_to_name(match)
    marks = ("market", "currency", "yuan", "unit", "tier", "size_after")
    return bool(_get_group(match, *marks)) and not is_piece_count


def _is_attached_to_name(match: re.Match[str]) -> bool:
    return match.start() > 0 and has_han(match.string[match.start() - 1])


def is_in_brackets(text: str, index: int) -> bool:
    return text.rfind("(", 0, index) > text.rfind(")", 0, index)


def _is_enclosed(match: re.Match[str]) -> bool:
    return is_in_brackets(match.string, match.end("digits" if match["digits"] else "numerals"))


def _is_price(match: re.Match[str]) -> bool:
    if match["market"]:
        return True
    amount = _parse_amount(match)
    if not amount or amount > MAX_AMOUNT:
        return False
    before, after = match.string[: match.start()], match.string[match.end() :]
    # These also occur in names and counts: 三元牛奶, 2毛肚, 炸鸡(3块).
    if match["numerals"] or match["yuan"] in ("块", "毛", "角"):
        return not has_han(after[:1]) and not (match["yuan"] == "块" and _is_enclosed(match))
    if match["yuan"] or (match["currency"] and match["currency"] != "+"):
        return True
    if _MEASURE_PATTERN.match(after) or _COUNTER_PATTERN.search(before):
        return False
    if _is_marked(match):
        return True
    is_attached = _is_attached_to_name(match) or has_han(after[:1])
    is_code = re.match(r"0\d", match["digits"]) or (is_attached and amount > MAX_ATTACHED_AMOUNT)
    is_alone_in_brackets = len(before) > 1 and before.endswith("(") and after.startswith(")")
    return not is_code and (is_alone_in_brackets or not _is_enclosed(match))


def _build_notes(match: re.Match[str]) -> tuple[PriceNote, ...]:
    if match["market"]:
        return (MARKET_NOTE,)
    if match["unknown_unit"]:
        return (UNKNOWN_UNIT_NOTE,)
    return (FROM_NOTE,) if _get_group(match, "from_before", "from_after") else ()


def _apply_unit(price: Price, match: re.Match[str]) -> Price:
    """Return `price` with its unit. A count above 1 makes it a bundle, which is one portion."""
    unit_names = ("unit", "counted_after", "counted_before", "unit_enclosed", "unit_last")
    unit = UNITS.get(_get_group(match, *unit_names, "unit_each", "unit_before"))
    count = parse_chinese_number(_get_group(match, "count", "count_after", "count_before")) or 1
    if unit is None or count == 1:
        return replace(price, unit=unit)
    note = PriceNote(kind="bundle", text=f"One order is for {format_number(count)} {unit.en}")
    return replace(price, unit=UNITS["份"], notes=(*price.notes, note))


def _convert_match(match: re.Match[str], has_siblings: bool) -> PriceMatch:
    start = match.start()
    size = SIZES.get(_get_group(match, "size_after", "size_enclosed", "size_before"))
    if match["size_before"] and start > 0 and match.string[start - 1].isalpha():
        # A size that touches the name is part of it, unless the line lists several sizes.
        is_after_price = match.string[start - 1] in "元块"
        if not is_after_price and (SIZES[match["size_before"]].ends_names or not has_siblings):
            start = match.end("size_before") + (match.string[start] == "(")
            size = SIZES.get(_get_group(match, "size_after", "size_enclosed"))
    price = Price(
        amount=None if match["market"] else _parse_amount(match),
        size=size,
        tier=PRICE_TIERS.get(match["tier"]),
        notes=_build_notes(match),
        is_marked=_is_marked(match),
        is_uniform=bool(match["uniform"]),
    )
    return PriceMatch(start, match.end(), _apply_unit(price, match))
