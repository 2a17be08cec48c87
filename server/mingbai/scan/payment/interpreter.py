"""The status, amount, explanation and options of a payment screen."""

from mingbai.lexicon.payment_messages import PaymentMessage, load_payment_options
from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from mingbai.scan.payment.amount import find_amount
from mingbai.scan.payment.evidence import Evidence, find_evidence
from mingbai.scan.payment.fields import find_facts
from mingbai.scan.payment.own_code import OWN_CODE_WARNING, shows_own_payment_code
from mingbai.scan.payment.verdict import STATUS_BY_OUTCOME, decide_message
from mingbai.scan.rows import group_rows
from mingbai.scan.schemas import Label, Payment, ScanResponse
from mingbai.scan.screenshot.controls import Control, find_controls
from mingbai.scan.screenshot.labeling import label_control
from mingbai.scan.screenshot.layout import find_content_lines
from mingbai.scan.screenshot.ranking import select_controls


def interpret_payment(page: Page, context: ScanContext) -> ScanResponse:
    evidence = find_evidence(page)
    message = decide_message(evidence)
    rows = group_rows(find_content_lines(page))
    labels = _build_labels(page, [item for item in evidence if item.message is message], context)
    next_steps = [load_payment_options()[option] for option in message.options]
    if shows_own_payment_code(page):
        next_steps.insert(1, OWN_CODE_WARNING)
    amount_cny = None if message.is_title else find_amount(rows)
    return ScanResponse(
        kind="payment",
        title=message.title,
        summary=message.explanation,
        next_steps=next_steps,
        labels=labels,
        confidence=page.confidence if labels or evidence else 0,
        payment=Payment(status=STATUS_BY_OUTCOME[message.outcome], amount_cny=amount_cny),
        facts=list(find_facts(rows)),
        card_id=message.card_id,
    )


def _build_labels(page: Page, evidence: list[Evidence], context: ScanContext) -> list[Label]:
    """Return the labels of the page, which always include the texts of `evidence`."""
    controls = find_controls(page)
    messages_by_control = {
        control: item.message
        for item in evidence
        for control in controls
        if _overlaps(control, item)
    }
    labels = []
    for number, control in enumerate(select_controls(page, controls, (*messages_by_control,)), 1):
        label = label_control(page, control, number, context)
        message = messages_by_control.get(control)
        labels.append(_explain_message(label, message) if message else label)
    return labels


def _overlaps(control: Control, item: Evidence) -> bool:
    return any(
        line.top < part.center_y < line.bottom and line.left < part.center_x < line.right
        for line in item.paragraph.lines
        for part in control.paragraph.lines
    )


def _explain_message(label: Label, message: PaymentMessage) -> Label:
    """Return `label` with the meaning of `message`. A checkout's controls keep their own."""
    if message.outcome == "awaiting" or message.is_hint:
        return label
    # A gloss may be unreadable, so the explanation then opens with what the message means.
    title = f"{message.title}. " if label.is_word_by_word else ""
    explanation = title + message.explanation
    return label.model_copy(update={"role": "message", "explanation": explanation, "warning": None})
