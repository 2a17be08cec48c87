"""Reduces the evidence of a page to the one message that is reported."""

import re

from mingbai.lexicon.payment_messages import Outcome, PaymentMessage
from mingbai.scan.payment.evidence import Evidence
from mingbai.scan.schemas import PaymentStatus

STATUS_BY_OUTCOME: dict[Outcome, PaymentStatus] = {
    "succeeded": "succeeded",
    "refunded": "refunded",
    "refunding": "pending",
    "failed": "failed",
    "processing": "pending",
    "awaiting": "pending",
    "unknown": "unknown",
}
# A later stage of a payment replaces an earlier one: a refund follows a success, and an error
# dialog covers the checkout.
OUTCOME_PRECEDENCE: tuple[Outcome, ...] = (
    "unknown",
    "refunding",
    "refunded",
    "failed",
    "processing",
    "awaiting",
    "succeeded",
)
CONFLICTING_OUTCOMES: tuple[set[Outcome], ...] = (
    {"succeeded", "failed"},
    {"succeeded", "processing"},
    {"succeeded", "awaiting"},
    {"failed", "processing"},
    {"refunded", "awaiting"},
)

_NO_PATTERN = re.compile("(?!)")
NO_RESULT = PaymentMessage(
    id="no_result",
    outcome="unknown",
    pattern=_NO_PATTERN,
    title="This screen doesn't show a result",
    explanation="Nothing here says whether a payment went through.",
    options=["check_bills", "ask_received"],
    card_id="payment-check-received",
)
CONFLICT = NO_RESULT.model_copy(
    update={
        "id": "conflict",
        "title": "The screen shows more than one result",
        "explanation": "Its messages disagree, so it does not show whether you were charged.",
    }
)


def decide_message(evidence: list[Evidence]) -> PaymentMessage:
    statements = [item for item in evidence if not item.message.is_hint]
    if any(item.message.outcome == "awaiting" for item in statements):
        statements = [item for item in statements if not _is_option_note(item)]
    messages = [item.message for item in statements or evidence]
    outcomes = {message.outcome for message in messages}
    if "unknown" not in outcomes and any(pair <= outcomes for pair in CONFLICTING_OUTCOMES):
        return CONFLICT
    return min(
        messages, key=lambda message: OUTCOME_PRECEDENCE.index(message.outcome), default=NO_RESULT
    )


def _is_option_note(item: Evidence) -> bool:
    """Return whether `item` only marks a method as unavailable. An error asks for an action."""
    return item.message.can_describe_option and "请" not in item.paragraph.normalized_text
