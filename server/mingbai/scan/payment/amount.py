"""The amount of a payment in yuan, where the screen leaves no doubt about it."""

import re
from collections.abc import Sequence
from statistics import median

from mingbai.scan.page import TextLine
from mingbai.scan.payment.fields import join_row
from mingbai.scan.screenshot.layout import MIN_HEADING_SIZE_RATIO

MIN_AMOUNT_CONFIDENCE = 0.8

_NUMBER = r"(?<![\d.,])((?:[1-9]\d{0,2}(?:,\d{3})+|0|[1-9]\d{0,6})(?:\.\d{1,2})?)(?![\d:]|[.,]\d)"
_VALUE = (
    rf"(?:\(元\))?[:\s]*-?\s*(?:¥|RMB|CNY|人民币)?\s*{_NUMBER}(?!\s*[件份张人个笔次折分天年月-])"
)
_PAID_PATTERN = re.compile(
    r"(?:实付款?|实际(?:支付|付款)|实收|应[付缴]款?|需(?:支付|付款?)|(?:支付|付款)成功|成功(?:支付|付款)|"
    r"(?:支付|付款|交易|转账|退款|收款|扣[款费]|充值|缴费)(?=金额|\s*¥))"
    rf"(?:金额|总额)?{_VALUE}"
)
_TOTAL_PATTERN = re.compile(rf"(?:合计|总计|总价|总额|总金额|订单金额|消费金额|^金额){_VALUE}")
_STANDALONE_PATTERN = re.compile(rf"[-+−]?\s*(?:¥|RMB|CNY)?\s*{_NUMBER}\s*元?")
_MONEY_MARK_PATTERN = re.compile(r"¥|元|RMB|CNY|\.\d\d")
_YUAN_PATTERN = re.compile(rf"¥\s*{_NUMBER}|{_NUMBER}\s*元")
# Amounts that are not the payment: offers, limits, balances and other currencies.
_OTHER_AMOUNT_PATTERN = re.compile(
    r"优惠|红包|[券减返赠领满省]|奖励|限额|上限|超[出过]|余额|零钱|可用|积分|手续费|原价"
)
_FOREIGN_CURRENCY_PATTERN = re.compile(r"[$€£₩]|USD|HKD|EUR|GBP|JPY|[美港欧日澳韩]元|港币|台币")


def find_amount(rows: Sequence[Sequence[TextLine]]) -> float | None:
    """Return the amount from the best kind of evidence, or None if that evidence disagrees."""
    rows = [row for row in rows if not _FOREIGN_CURRENCY_PATTERN.search(join_row(row))]
    if not rows:
        return None
    body_height = median(line.height for row in rows for line in row)
    rows = [row for row in rows if all(map(_is_legible, row))]
    texts = [join_row(row) for row in rows]
    plain_texts = [text for text in texts if not _OTHER_AMOUNT_PATTERN.search(text)]
    headlines = [
        text
        for row, text in zip(rows, texts, strict=True)
        if max(line.height for line in row) > MIN_HEADING_SIZE_RATIO * body_height
        and _is_standalone_amount(text)
    ]
    candidates_by_priority = (
        _parse_amounts(_STANDALONE_PATTERN, headlines) | _parse_amounts(_PAID_PATTERN, texts),
        _parse_amounts(_TOTAL_PATTERN, texts),
        _parse_amounts(_YUAN_PATTERN, plain_texts)
        | _parse_amounts(_STANDALONE_PATTERN, list(filter(_is_standalone_amount, texts))),
    )
    candidates = next(filter(None, candidates_by_priority), set())
    return candidates.pop() if len(candidates) == 1 else None


def _is_legible(line: TextLine) -> bool:
    return line.confidence >= MIN_AMOUNT_CONFIDENCE or not any(map(str.isdigit, line.text))


def _is_standalone_amount(text: str) -> bool:
    return bool(_STANDALONE_PATTERN.fullmatch(text) and _MONEY_MARK_PATTERN.search(text))


def _parse_amounts(pattern: re.Pattern[str], texts: list[str]) -> set[float]:
    """Return the amounts that `pattern` captures. Zero is the placeholder of an empty field."""
    numbers = (
        "".join(match.groups(default="")) for text in texts for match in pattern.finditer(text)
    )
    return {float(number.replace(",", "")) for number in numbers} - {0}
