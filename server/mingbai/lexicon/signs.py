"""The terms and patterns of signs, and the advice that their topics carry."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Literal

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.phrases import PhraseComposer, PhraseEntry
from mingbai.scan.schemas import CardId

SignCategory = Literal["danger", "disruption", "rule", "facility", "name"]

# These ask something of the reader. The other categories only identify a place.
URGENT_CATEGORIES: tuple[SignCategory, ...] = ("danger", "disruption", "rule")


class SignTopic(LexiconEntry):
    """What a kind of sign means. `meaning` may quote the sign's own words as {phrase}."""

    category: SignCategory
    title: str | None = None
    meaning: str
    steps: tuple[str, ...]
    card_id: CardId | None = None


class SignGroup(LexiconEntry):
    topic: SignTopic | None = None
    terms: dict[str, str]


class SignEntry(PhraseEntry):
    topic: SignTopic | None


@dataclass(frozen=True)
class SignLexicon:
    entries: tuple[SignEntry, ...]
    composer: PhraseComposer[SignEntry]
    topics_by_english: dict[str, SignTopic]
    # Every lowercase word of the entries' English.
    english_words: frozenset[str]

    @property
    def terms(self) -> Collection[str]:
        """The Chinese of every entry that has no slot."""
        return self.composer.terms.values_by_term.keys()

    def find_categories(self, text: str) -> set[SignCategory]:
        """Return the topic categories of the terms in `text`, which is cheaper than composing."""
        matches = self.composer.terms.find_longest_matches(text)
        topics = (rule.entry.topic for match in matches for rule in match.value)
        return {topic.category for topic in topics if topic}

    def find_english_topic(self, english: str) -> SignTopic | None:
        """Return the topic of the term whose English is printed as `english`."""
        return self.topics_by_english.get(_normalize_english(english))


@cache
def load_sign_lexicon() -> SignLexicon:
    entries = tuple(
        SignEntry(zh=zh, en=en, topic=group.topic)
        for group in load_entries("signs/*.yaml", SignGroup)
        for zh, en in group.terms.items()
    )
    topics_by_english = {
        _normalize_english(entry.en): entry.topic
        for entry in reversed(entries)
        if entry.topic and "{" not in entry.en
    }
    english_words = re.findall("[a-z]+", " ".join(entry.en for entry in entries).lower())
    return SignLexicon(
        entries, PhraseComposer(entries), topics_by_english, frozenset(english_words)
    )


def _normalize_english(english: str) -> str:
    """Return the letters of `english` outside parentheses, since OCR often drops spaces."""
    return re.sub(r"\(.*\)|[^a-z]", "", english.lower())
