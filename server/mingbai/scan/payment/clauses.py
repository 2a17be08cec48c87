"""Splits a text into the clauses that the payment patterns are matched against."""

import re
from collections.abc import Iterator

_SENTENCE_END_PATTERN = re.compile(r"[。!;]|(?<=[a-z])\.")
_CLAUSE_PATTERN = re.compile(r"[^,()·|]+")
_IGNORED_PATTERN = re.compile(r"(?<!\d):|:(?!\d)|(?<=\d),(?=\d{3})|[\s>›…✓✔√\[\]【】]|\.{2,}")
# Without it, 交易状态成功 reads as 交易成功.
_STATUS_FIELD_PATTERN = re.compile("(?<=支付|付款|交易|退款)(?:状态|结果)(?=成功|失败)")
# Conditions, deadlines, warnings about scams and the questions of a help page.
_HYPOTHESIS_PATTERN = re.compile(
    r"如果|如遇|^(?:温馨提示|提示|注意?|\d[.、])?[如若]|假如|一旦|以免|避免|否则|怎么|为什么|为何|如何|"
    r"(?:失败|不足|超时|异常|过期|失效|关闭|取消)(?:时(?!间)|的话|将|会|可|[后前]|还?剩|请勿|了?\?)|"
    r"^(?:支付|付款|交易)失败请联系|将(?:会|被|自动|无法)|(?:分钟?|秒|小时)[后内].{0,4}(?:过期|失效)|"
    r"等问题|不会以|为由|^(?:if|when|after|why|how)"
)


def compact_text(normalized_text: str) -> str:
    """Return lowercase text without spaces, colons, ellipses and check marks."""
    return _IGNORED_PATTERN.sub("", normalized_text).lower()


def split_asserted_clauses(normalized_text: str) -> Iterator[str]:
    """Yield the clauses of each sentence up to its first hypothesis, such as "if it fails"."""
    text = _STATUS_FIELD_PATTERN.sub("", compact_text(normalized_text))
    for sentence in _SENTENCE_END_PATTERN.split(text):
        for clause in _CLAUSE_PATTERN.findall(sentence):
            if _HYPOTHESIS_PATTERN.search(clause):
                break
            yield clause
