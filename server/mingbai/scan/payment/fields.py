"""The named values of a receipt or a checkout, such as its payee and its time."""

import re
from collections.abc import Iterator, Sequence

from mingbai.lexicon.app_terms import load_app_lexicon
from mingbai.scan.page import TextLine
from mingbai.scan.schemas import Fact

_FIELD_PATTERNS = {
    name: re.compile(rf"(?:{expression})[:\s]*(?P<value>.*)")
    for name, expression in {
        "Payee": "收款方全称|收款方(?!式|备注|服务)|收款人|收款商户|商户全称|商户名称|付款给|转账给",
        "Payment method": "支付方式|付款方式",
        "Time": "支付时间|付款时间|交易时间|转账时间",
        "Transaction number": "交易单号|交易号|转账单号|支付单号|流水号",
        "Order number": "商户单号|商[家户]订单号|订单编?号",
    }.items()
}


def join_row(row: Sequence[TextLine]) -> str:
    return " ".join(line.normalized_text for line in row).strip(" >›")


def find_facts(rows: Sequence[Sequence[TextLine]]) -> Iterator[Fact]:
    """Yield the first value of each known field, taken from the row that names it."""
    texts = [join_row(row) for row in rows]
    for name, pattern in _FIELD_PATTERNS.items():
        matches = (pattern.match(text) for text in texts)
        if value := next((match["value"] for match in matches if match and match["value"]), None):
            yield Fact(
                name=name, value=_translate_method(value) if name == "Payment method" else value
            )


def _translate_method(value: str) -> str:
    """Return the English of a known payment method, or `value` as printed."""
    composition = load_app_lexicon().composer.compose_english(value)
    return composition.english if composition.coverage == 1 else value
