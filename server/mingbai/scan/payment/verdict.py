"""Reduces the evidence of a page to the one message that is reported."""

from collections import Counter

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
# An open outcome comes first. Then a later stage replaces an earlier one: a refund follows a
# success, and an error dialog covers the checkout.
OUTCOME_PRECEDENCE: tuple[Outcome, ...] = (
    "unknown",
    "refunding",
    "processing",
    "refunded",
    "failed",
    "awaiting",
    "succeeded",
)
CONFLICTING_OUTCOMES: tuple[set[Outcome], ...] = (
    {"succeeded", "failed"},
    {"succeeded", "awaiting"},
    {"failed", "processing"},
    {"refunded", "awaiting"},
)
# One result can appear twice, as the title and as the heading.
MAX_COMPLETION_REPEAT_COUNT = 2

NO_RESULT = PaymentMessage(
    id="no_result",
    outcome="unknown",
    pattern="(?!)",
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
SEVERAL_PAYMENTS = NO_RESULT.model_copy(
    update={
        "id": "several_payments",
        "title": "The screen shows several payments",
        "explanation": "It does not show which one you are asking about.",
        "options": ["check_bills", "check_details"],
    }
)


def decide_message(evidence: list[Evidence]) -> PaymentMessage:
    statements = [item.message for item in evidence if not item.message.is_hint]
    messages = statements or [item.message for item in evidence]
    outcomes = {message.outcome for message in messages}
    if "unknown" not in outcomes and any(pair <= outcomes for pair in CONFLICTING_OUTCOMES):
        return CONFLICT
    if _has_repeated_completion(evidence):
        return SEVERAL_PAYMENTS
    return min(
        messages, key=lambda message: OUTCOME_PRECEDENCE.index(message.outcome), default=NO_RESULT
    )


def _has_repeated_completion(evidence: list[Evidence]) -> bool:
    """Return whether one completion is repeated as in the rows of a list."""
    counts = Counter(
        item.paragraph.normalized_text for item in evidence if item.message.is_completion
    )
    return max(counts.values(), default=0) > MAX_COMPLETION_REPEAT_COUNT
