"""The named values of a receipt or a checkout, such as its payee and its time."""

import re
from collections.abc import Iterator, Sequence

from mingbai.lexicon.app_terms import load_app_lexicon
from mingbai.scan.page import TextLine
from mingbai.scan.schemas import Fact

_FIELD_PATTERNS = {
    name: re.compile(rf"(?:{expression})[:\s]*(?P<value>.*)")
    for name, expression in {
        "Payee": "收款(?:方全称|方(?!式|备注|服务)|人|商户)|商户[全名]称|(?:付款|转账)给",
        "Payment method": "支付方式|付款方式",
        "Time": "支付时间|付款时间|交易时间|转账时间",
        "Transaction number": "交易单号|交易号|转账单号|支付单号|流水号",
        "Order number": "商户单号|商[家户]订单号|订单编?号",
    }.items()
}


def join_row(row: Sequence[TextLine]) -> str:
    return " ".join(line.normalized_text for line in row).strip(" >›●").removesuffix("复制").strip()


def find_facts(rows: Sequence[Sequence[TextLine]]) -> Iterator[Fact]:
    """Yield the first value of each known field, taken from the row that names it."""
    texts = [join_row(row) for row in rows]
    for name, pattern in _FIELD_PATTERNS.items():
        matches = (pattern.match(text) for text in texts)
        if value := next((match["value"] for match in matches if match and match["value"]), None):
            yield Fact(name=name, value=_translate_term(value))


def _translate_term(value: str) -> str:
    """Return the English of `value` if it is one app term, such as 零钱, or else `value`."""
    lexicon = load_app_lexicon()
    if lexicon.read_terms(value).exact_term is None:
        return value
    return lexicon.control_composer.compose_english(value).english
