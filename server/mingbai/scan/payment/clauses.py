"""Splits a text into the clauses that the payment patterns are matched against."""

import re
from collections.abc import Iterator

_SENTENCE_PATTERN = re.compile(r"[^。!;]+")
_CLAUSE_PATTERN = re.compile(r"[^,()·|]+")
_IGNORED_PATTERN = re.compile(r"(?<!\d):|:(?!\d)|(?<=\d),(?=\d{3})|[\s>›…✓✔√\[\]【】]|\.{2,}")
# Conditions, precautions and the questions of a help page.
_HYPOTHESIS_PATTERN = re.compile(
    r"如果|^(?:温馨提示|提示|注意?|\d[.、])?[如若]|假如|一旦|以免|避免|否则|怎么|为什么|为何|如何|"
    r"(?:失败|不足|超时|异常)(?:时(?!间)|的话|将|会|可|了?\?)|将(?:会|被|自动|无法)"
)


def compact_text(normalized_text: str) -> str:
    """Return lowercase text without spaces, colons, ellipses and check marks."""
    return _IGNORED_PATTERN.sub("", normalized_text).lower()


def split_asserted_clauses(normalized_text: str) -> Iterator[str]:
    """Yield the clauses of each sentence up to its first hypothesis, such as "if it fails"."""
    for sentence in _SENTENCE_PATTERN.findall(compact_text(normalized_text)):
        for clause in _CLAUSE_PATTERN.findall(sentence):
            if _HYPOTHESIS_PATTERN.search(clause):
                break
            yield clause
