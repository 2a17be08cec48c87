"""Finds the payment messages that a page asserts, as opposed to those it only mentions."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from mingbai.lexicon.payment_messages import PaymentMessage, load_payment_messages
from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.screenshot.layout import find_content_lines, is_same_row

# In line heights: lines this close may be one sentence, however short they are.
MAX_CONTINUATION_GAP = 1.0
MIN_COMPLETION_CONFIDENCE = 0.8

_SENTENCE_PATTERN = re.compile(r"[^。!;]+")
_CLAUSE_PATTERN = re.compile(r"[^,()]+")
_IGNORED_PATTERN = re.compile(r"(?<!\d):|:(?!\d)|(?<=\d),(?=\d{3})|[\s>›…✓✔√\[\]【】]|\.{2,}")
_CONDITION_PATTERN = re.compile(r"如果|^(?:温馨提示|提示|注)?[如若]|假如|一旦|以免|避免|否则")
# What may surround a completion in its clause: a field name, a subject, a method and an amount.
_AMOUNT = r"(?:[-+]?¥?[\d.]+元?)?"
_COMPLETION_CLAUSE_PATTERN = re.compile(
    rf"\W*(?:(?:当前|订单|交易|支付|退款)(?:状态|结果))?(?:恭喜[你您]?)?(?:[你您]的?)?"
    rf"(?:本次|该笔)?(?P<core>.+?)(?:通知)?{_AMOUNT}\W*"
)
_COMPLETION_SUBJECT_PATTERN = re.compile("(?:订单|微信|支付宝|在线|扫码|买家|已经?)?")
# Words that turn a completion into an offer, a question, a quotation or a denial.
_NOT_ASSERTED_PATTERN = re.compile(
    r"[?“”\"「吗]|是否|即可|即[享送返得]|方可|才[能可会]|可[获享领得]|立[减返]|抽|有机会|"
    r"并[非不未]|不是|不代表|显示|截图|示例|[但却]"
)
_LEADING_CONTEXT_PATTERN = re.compile(
    r"(?:如果?|若|是否已?|未能?|没有?|等待|待|当|确认|直到|显示)$"
)
_TRAILING_CONTEXT_PATTERN = re.compile(
    r"[之以]?后|[吗的时前才]|了吗|即[可享送返得]|方可|立[减返]|可[获享领得]"
)
# Tabs of an order list, and the buttons with which a shop asks the user for the outcome.
_CHOICE_PATTERN = re.compile("全部|(?:待|未|重新|取消)(?:支付|付款)|已取消|已完成|待使用|待发货")


@dataclass(frozen=True)
class Evidence:
    message: PaymentMessage
    paragraph: Paragraph


def find_evidence(page: Page) -> list[Evidence]:
    """Return each asserted message of `page` with its paragraph, in the order of the data files."""
    lines = find_content_lines(page)
    clauses = [
        (clause, paragraph)
        for paragraph in join_paragraphs(lines)
        for clause in _split_asserted_clauses(paragraph)
    ]
    return [
        Evidence(message, paragraph)
        for message in load_payment_messages()
        for clause, paragraph in clauses
        if message.pattern.search(clause)
        and (not message.is_completion or _is_completion(message, clause, paragraph, lines))
    ]


def _compact_text(text: str) -> str:
    return _IGNORED_PATTERN.sub("", text).lower()


def _split_asserted_clauses(paragraph: Paragraph) -> Iterator[str]:
    """Yield the clauses of each sentence up to its first condition, such as "if it fails"."""
    for sentence in _SENTENCE_PATTERN.findall(_compact_text(paragraph.normalized_text)):
        for clause in _CLAUSE_PATTERN.findall(sentence):
            if _CONDITION_PATTERN.search(clause):
                break
            yield clause


def _is_completion(
    message: PaymentMessage, clause: str, paragraph: Paragraph, lines: Sequence[TextLine]
) -> bool:
    """Return whether `clause` states that money moved, with nothing nearby that qualifies it."""
    return (
        _is_whole_clause(message, clause)
        and min(line.confidence for line in paragraph.lines) >= MIN_COMPLETION_CONFIDENCE
        and not _NOT_ASSERTED_PATTERN.search(paragraph.normalized_text)
        and not any(_is_qualifier(line, paragraph) for line in lines if line not in paragraph.lines)
    )


def _is_whole_clause(message: PaymentMessage, clause: str) -> bool:
    match = _COMPLETION_CLAUSE_PATTERN.fullmatch(clause)
    if match is None:
        return False
    core = match["core"]
    return any(
        _COMPLETION_SUBJECT_PATTERN.fullmatch(core, 0, start)
        and message.pattern.fullmatch(core, start)
        for start in range(len(core))
    )


def _is_qualifier(line: TextLine, paragraph: Paragraph) -> bool:
    """Return whether `line` continues the sentence of `paragraph` or is an alternative to it."""
    first, last = paragraph.lines[0], paragraph.lines[-1]
    text = _compact_text(line.normalized_text)
    max_gap = MAX_CONTINUATION_GAP * first.height
    if is_same_row(line, first):
        if _CHOICE_PATTERN.fullmatch(text):
            return True
        is_before, is_after = line.left < first.left, line.left > first.left
    else:
        is_before = line.top < first.top and first.top - line.bottom < max_gap
        is_after = line.top > last.top and line.top - last.bottom < max_gap
    if is_before:
        return _LEADING_CONTEXT_PATTERN.search(text) is not None
    return is_after and _TRAILING_CONTEXT_PATTERN.match(text) is not None
