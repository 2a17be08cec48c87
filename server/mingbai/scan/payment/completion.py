"""Decides whether words such as 支付成功 state that money moved.

Offers, conditions and questions contain the same words. So the words must be a clause of their
own, with only listed words around them, and nothing nearby may qualify them.
"""

import re

from mingbai.lexicon.payment_messages import PaymentMessage
from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph
from mingbai.scan.payment.clauses import compact_text
from mingbai.scan.payment.roles import find_row_texts
from mingbai.scan.rows import is_same_row

MIN_CONFIDENCE = 0.8
# In line heights: lines this close may be one sentence, however short they are.
MAX_CONTINUATION_GAP = 1.0

# An icon that was read as a letter, a field name, a greeting, a subject and a method may precede
# the words. An amount or thanks may follow.
_PREFIX_PATTERN = re.compile(
    r"\W*[vo]?(?:(?:当前|订单|交易|支付|退款)?(?:状态|结果)|status)?(?:恭喜[你您]?)?(?:[你您]的?|your)?"
    r"(?:本次|该笔)?(?:订单|买家|下单并)?(?:微信|支付宝|银联|余额|在线|扫码|模拟)?(?:已经?)?"
)
_SUFFIX_PATTERN = re.compile(r"(?:通知|[啦了])?(?:[-+]?¥?[\d.]+元?)?(?:[感谢]谢.{2,6})?\W*")
_QUALIFIER_PATTERN = re.compile(
    r"[?“”\"「吗]|是否|即可|即[享送返得]|方可|才[能可会]|可[获享领得]|立[减返]|抽|有机会|"
    r"[送返赠得].{0,6}(?:红包|券|积分)|并[非不未]|不是|不代表|显示|截图|示例|[但却]"
)
_MONEY_PATTERN = re.compile(r"¥\s*\d|\d\s*元")
_EMPTY_VALUE_PATTERN = re.compile(r"(?:已(?:支付|付款|退款))?(?:¥?0(?:\.0+)?元?|否)")
_LEADING_PATTERN = re.compile(r"(?:如果?|若|是否已?|未能?|没有?|等?待|当|确认|直到|显示)$")
_TRAILING_PATTERN = re.compile(
    r"[之以]?后(?!台)|了?[吗?]|[的前才]|时(?!间)|即[可享送返得]|方可|立[减返]|可[获享领得]"
)


def is_completion_asserted(
    page: Page, paragraph: Paragraph, clause: str, message: PaymentMessage
) -> bool:
    other_lines = (line for line in page.lines if line not in paragraph.lines)
    return (
        _is_whole_clause(clause, message)
        and min(line.confidence for line in paragraph.lines) >= MIN_CONFIDENCE
        and not _QUALIFIER_PATTERN.search(paragraph.normalized_text)
        and not _is_field_name(page, paragraph)
        and not any(_is_continuation(line, paragraph) for line in other_lines)
    )


def _is_whole_clause(clause: str, message: PaymentMessage) -> bool:
    indexes = range(len(clause) + 1)
    starts = [index for index in indexes if _PREFIX_PATTERN.fullmatch(clause, 0, index)]
    ends = [index for index in indexes if _SUFFIX_PATTERN.fullmatch(clause, index)]
    return any(message.pattern.fullmatch(clause[start:end]) for start in starts for end in ends)


def _is_field_name(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` names a notification setting, or a field such as 已支付 ¥0.00."""
    if paragraph.normalized_text.endswith("通知"):
        return not any(_MONEY_PATTERN.search(line.normalized_text) for line in page.lines)
    texts = [paragraph.normalized_text, *find_row_texts(page, paragraph)]
    return any(map(_EMPTY_VALUE_PATTERN.fullmatch, map(compact_text, texts)))


def _is_continuation(line: TextLine, paragraph: Paragraph) -> bool:
    """Return whether `line` makes `paragraph` part of a longer sentence."""
    first, last = paragraph.lines[0], paragraph.lines[-1]
    max_gap = MAX_CONTINUATION_GAP * first.height
    if is_same_row(line, first):
        is_before, is_after = line.left < first.left, line.left > first.left
    else:
        is_before = line.top < first.top and first.top - line.bottom < max_gap
        is_after = line.top > last.top and line.top - last.bottom < max_gap
    text = compact_text(line.normalized_text)
    if is_before:
        return _LEADING_PATTERN.search(text) is not None
    return is_after and _TRAILING_PATTERN.match(text) is not None
