"""Finds the payment messages that a page asserts, as opposed to those it only mentions."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from mingbai.lexicon.payment_messages import PaymentMessage, load_payment_messages
from mingbai.scan.page import Page
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.payment.clauses import compact_text, split_asserted_clauses
from mingbai.scan.payment.completion import is_completion_asserted
from mingbai.scan.screenshot.layout import find_content_lines, is_same_row

# A fraction of the page width. Dialogs and toasts are centered, and notes in a list are not.
MAX_CENTER_OFFSET = 0.08

# The tabs of an order list, the steps of a progress bar, or the answers to "Did you pay?".
_CHOICE_PATTERN = re.compile(
    "全部(?:订单)?|(?:等?待|未|已)(?:支付|付款|发货|收货|使用|评价|出行|取消|完成|退款)|"
    "(?:支付|付款)(?:成功|失败)|重新(?:支付|付款)|退款中|退款/售后"
)
_STATUS_PATTERN = re.compile(
    r"(?:等?待|未|已)(?:支付|付款|退款|取消|关闭)|(?:支付|付款|退款)(?:成功|失败|完成|中)"
)
_ANSWER_PATTERN = re.compile("已(?:支付|付款)|(?:支付|付款)完成")
_DISMISSAL_PATTERN = re.compile("关闭|取消|返回|(?:支付|付款)?遇到问题")
_METHOD_LIST_PATTERN = re.compile("^请?选择(?:支付|付款)方式|收银台|(?:确认|立即)(?:支付|付款)")
_RESULT_TITLE_PATTERN = re.compile("详情|结果|成功|失败")
_TIMESTAMP_PATTERN = re.compile(r"\d[-/.月]\d\d?日?\s*\d\d?:\d\d")


@dataclass(frozen=True)
class Evidence:
    message: PaymentMessage
    paragraph: Paragraph


def find_evidence(page: Page) -> list[Evidence]:
    """Return each asserted message of `page` with its paragraph, in the order of the data files."""
    clauses = [
        (clause, paragraph)
        for paragraph in join_paragraphs(find_content_lines(page))
        for clause in split_asserted_clauses(paragraph.normalized_text)
    ]
    # One search of the whole page rules out most messages.
    page_text = "\n".join(clause for clause, _ in clauses)
    evidence = [
        Evidence(message, paragraph)
        for message in load_payment_messages()
        if message.pattern.search(page_text)
        for clause, paragraph in clauses
        if message.pattern.search(clause) and _is_asserted(page, paragraph, clause, message)
    ]
    if any(item.message.is_completion for item in evidence):
        return [item for item in evidence if not _is_earlier_stage(page, item)]
    return evidence


def _is_asserted(page: Page, paragraph: Paragraph, clause: str, message: PaymentMessage) -> bool:
    if message.is_title:
        return _is_title(page, paragraph)
    if _is_choice(page, paragraph):
        return False
    if message.is_completion:
        return is_completion_asserted(page, paragraph, clause, message)
    return not (message.can_describe_option and _is_list_note(page, paragraph))


def _is_title(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` heads the page and is not the back button of a details page."""
    is_first_row = is_same_row(find_content_lines(page)[0], paragraph.lines[0])
    other_texts = _find_row_texts(page, paragraph)
    return is_first_row and not any(map(_RESULT_TITLE_PATTERN.search, other_texts))


def _find_row_texts(page: Page, paragraph: Paragraph) -> Iterator[str]:
    """Yield the other texts in the first row of `paragraph`."""
    for line in page.lines:
        if line not in paragraph.lines and is_same_row(line, paragraph.lines[0]):
            yield line.normalized_text


def _is_choice(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` is one of several statuses in a row, so asserts none of them."""
    texts = [compact_text(text) for text in _find_row_texts(page, paragraph)]
    is_status = _STATUS_PATTERN.match(paragraph.normalized_text) is not None
    is_answer = _ANSWER_PATTERN.fullmatch(paragraph.normalized_text) is not None
    return (is_status and any(map(_CHOICE_PATTERN.match, texts))) or (
        is_answer and any(map(_DISMISSAL_PATTERN.fullmatch, texts))
    )


def _is_list_note(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` only marks one method in a list of methods as unavailable."""
    is_centered = abs(paragraph.lines[0].center_x / page.width - 0.5) < MAX_CENTER_OFFSET
    other_texts = (line.normalized_text for line in page.lines if line not in paragraph.lines)
    has_method_list = any(map(_METHOD_LIST_PATTERN.search, other_texts))
    return has_method_list and not is_centered and "请" not in paragraph.normalized_text


def _is_earlier_stage(page: Page, item: Evidence) -> bool:
    """Return whether `item` is a dated entry in the history of an order that has moved on."""
    texts = [item.paragraph.normalized_text, *_find_row_texts(page, item.paragraph)]
    # A deadline has a timestamp too.
    is_past = any(map(_TIMESTAMP_PATTERN.search, texts)) and "请" not in texts[0]
    return item.message.outcome == "awaiting" and is_past
