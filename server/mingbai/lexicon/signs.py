"""The terms and patterns of signs, and the advice that their topics carry."""

import re
from dataclasses import dataclass
from functools import cache
from typing import Literal

from rapidfuzz import process
from rapidfuzz.distance import Hamming

from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.phrases import PhraseComposer, PhraseEntry
from mingbai.scan.schemas import CardId

SignCategory = Literal["danger", "disruption", "rule", "facility", "name"]

# One wrong character leaves too little evidence in a shorter term.
MIN_CORRECTED_TERM_LENGTH = 4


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
    terms: tuple[str, ...]
    characters: frozenset[str]
    topics_by_english: dict[str, SignTopic]

    def has_term(self, text: str) -> bool:
        return text in self.composer.terms.values_by_term

    def has_name_term(self, text: str) -> bool:
        """Return whether `text` has a term, such as 酒店, that usually follows a proper name."""
        matches = self.composer.terms.find_longest_matches(text)
        topics = (rule.entry.topic for match in matches for rule in match.value)
        return any(topic and topic.category == "name" for topic in topics)

    def find_english_topic(self, english: str) -> SignTopic | None:
        """Return the topic of the term whose English is printed as `english`."""
        return self.topics_by_english.get(_normalize_english(english))

    def correct_term(self, text: str) -> str | None:
        """Return the only term that `text` is with one character misread, or None."""
        if len(text) < MIN_CORRECTED_TERM_LENGTH:
            return None
        matches = process.extract(text, self.terms, scorer=Hamming.distance, score_cutoff=1)
        candidates = [term for term, _, _ in matches if len(term) == len(text) and term != text]
        if len(candidates) != 1:
            return None
        term = candidates[0]
        index = next(index for index, character in enumerate(text) if character != term[index])
        # A character that signs use, or that forms a word here, was probably printed that way.
        pairs = {text[max(index - 1, 0) : index + 1], text[index : index + 2]} - {text[index]}
        is_meaningful = text[index].isascii() or text[index] in self.characters
        return None if is_meaningful or any(map(load_dictionary().has_word, pairs)) else term


@cache
def load_sign_lexicon() -> SignLexicon:
    entries = tuple(
        SignEntry(zh=zh, en=en, topic=group.topic)
        for group in load_entries("signs/*.yaml", SignGroup)
        for zh, en in group.terms.items()
    )
    composer = PhraseComposer(entries)
    topics_by_english = {
        _normalize_english(entry.en): entry.topic
        for entry in reversed(entries)
        if entry.topic and "{" not in entry.en
    }
    terms = tuple(composer.terms.values_by_term)
    characters = frozenset("".join(entry.zh for entry in entries))
    return SignLexicon(entries, composer, terms, characters, topics_by_english)


def _normalize_english(english: str) -> str:
    """Return the letters of `english` outside parentheses, since OCR often drops spaces."""
    return re.sub(r"\(.*\)|[^a-z]", "", english.lower())
