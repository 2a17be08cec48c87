"""Kinds of payment message, with their meaning and the traveler's options.

`pattern` is a regular expression over one clause: simplified, lowercase and without spaces or
colons. A `succeeded` or `refunded` pattern must match the whole clause, and any other a part of it.
`options` are ids in options.yaml. Of two messages with one outcome, the earlier one is reported.
"""

import re
from functools import cache
from typing import Annotated, Literal

from pydantic import BeforeValidator

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.scan.schemas import CardId

Outcome = Literal[
    "succeeded", "refunded", "refunding", "failed", "processing", "awaiting", "unknown"
]


def compile_clause_pattern(expression: str) -> re.Pattern[str]:
    """Compile `expression` so that it also finds its clause among several, one to a line."""
    return re.compile(expression, re.MULTILINE)


class PaymentMessage(LexiconEntry):
    id: str
    outcome: Outcome
    pattern: Annotated[re.Pattern[str], BeforeValidator(compile_clause_pattern)]
    title: str
    explanation: str
    options: list[str]
    card_id: CardId | None = None
    # Weak evidence, which is reported only if the page has no other message.
    is_hint: bool = False
    # Counts only as the title of the screen; elsewhere the same words are a link.
    is_title: bool = False

    @property
    def is_completion(self) -> bool:
        return self.outcome in ("succeeded", "refunded")


class OptionEntry(LexiconEntry):
    id: str
    text: str


@cache
def load_payment_messages() -> list[PaymentMessage]:
    return load_entries("payments/messages/*.yaml", PaymentMessage)


@cache
def load_payment_options() -> dict[str, str]:
    return {entry.id: entry.text for entry in load_entries("payments/options.yaml", OptionEntry)}
