"""Finds the payment messages that a page asserts, as opposed to those it only mentions."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from mingbai.lexicon.payment_messages import PaymentMessage, load_payment_messages
from mingbai.scan.page import Page
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.payment.clauses import split_asserted_clauses
from mingbai.scan.payment.completion import is_completion_asserted
from mingbai.scan.payment.roles import (
    find_row_texts,
    has_timestamp,
    is_choice,
    is_list_title,
    is_method_note,
)
from mingbai.scan.screenshot.layout import MIN_HEADING_SIZE_RATIO, find_content_lines

_BARE_STATUS_PATTERN = re.compile("成功|失败")
_STATUS_FIELD_PATTERN = re.compile("(?:支付|付款|交易|退款)(?:状态|结果):?")


@dataclass(frozen=True)
class Evidence:
    message: PaymentMessage
    paragraph: Paragraph


def find_evidence(page: Page) -> list[Evidence]:
    """Return each asserted message of `page` with its paragraph, in the order of the data files."""
    clauses = list(_split_page(page))
    # One search of the whole page rules out most messages.
    page_text = "\n".join(clause for clause, _ in clauses)
    evidence = [
        Evidence(message, paragraph)
        for message in load_payment_messages()
        if message.pattern.search(page_text)
        for clause, paragraph in clauses
        if message.pattern.search(clause) and _is_asserted(page, paragraph, clause, message)
    ]
    completions = [item for item in evidence if item.message.is_completion]
    return [
        item
        for item in evidence
        if not any(_is_earlier_stage(page, item, completion) for completion in completions)
    ]


def _split_page(page: Page) -> Iterator[tuple[str, Paragraph]]:
    """Yield each clause with its paragraph. A bare 成功 is prefixed with the name of its field."""
    for paragraph in join_paragraphs(find_content_lines(page)):
        text = paragraph.normalized_text
        if _BARE_STATUS_PATTERN.fullmatch(text):
            names = filter(_STATUS_FIELD_PATTERN.fullmatch, find_row_texts(page, paragraph))
            text = next(names, "") + text
        yield from ((clause, paragraph) for clause in split_asserted_clauses(text))


def _is_asserted(page: Page, paragraph: Paragraph, clause: str, message: PaymentMessage) -> bool:
    if message.is_title:
        return is_list_title(page, paragraph)
    if is_choice(page, paragraph):
        return False
    if message.is_completion:
        return is_completion_asserted(page, paragraph, clause, message)
    return not (message.outcome == "failed" and is_method_note(page, paragraph))


def _is_earlier_stage(page: Page, item: Evidence, completion: Evidence) -> bool:
    """Return whether `item` is an entry in the history of an order that reached `completion`."""
    if _is_heading_of(item, completion):
        return False
    if item.message.outcome == "awaiting":
        # A deadline has a timestamp too.
        return has_timestamp(page, item.paragraph) and "请" not in item.paragraph.normalized_text
    # A timeline also prints the stages that are still to come, but without a timestamp.
    return (
        item.message.outcome in ("refunding", "processing")
        and completion.message.outcome == "refunded"
        and (has_timestamp(page, completion.paragraph) or _is_heading_of(completion, item))
    )


def _is_heading_of(item: Evidence, other: Evidence) -> bool:
    is_above = item.paragraph.lines[0].bottom <= other.paragraph.lines[0].top
    min_font_size = MIN_HEADING_SIZE_RATIO * other.paragraph.font_size
    return is_above and item.paragraph.font_size > min_font_size
