"""The buttons, tabs, fields and messages of Chinese apps.

A file in data/apps/terms is a list of groups. A group gives the `role` and the `importance` (1 to
3, where 3 is a main action) of its `terms`. A term has `zh` and `en` as in lexicon/phrases.py, an
`explanation` of what tapping does, and optionally the id of a `warning` in warnings.yaml.
"""

import re
from dataclasses import dataclass
from functools import cache

from pydantic import Field

from mingbai.chinese import HAN_PATTERN
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.phrase_patterns import expand_alternatives
from mingbai.lexicon.phrases import PhraseComposer, PhraseEntry
from mingbai.lexicon.term_index import TermIndex, TermMatch
from mingbai.scan.schemas import LabelRole

MAIN_IMPORTANCE = 3

_NEGATION_PATTERN = re.compile("[不无未非勿没免]|取消|关闭|放弃")


class TermEntry(PhraseEntry):
    explanation: str
    warning: str | None = None


class TermGroup(LexiconEntry):
    role: LabelRole
    importance: int = Field(ge=1, le=MAIN_IMPORTANCE)
    terms: list[TermEntry]


class WarningEntry(LexiconEntry):
    id: str
    text: str


@dataclass(frozen=True)
class AppTerm:
    role: LabelRole
    importance: int
    explanation: str
    warning: str | None


@dataclass(frozen=True)
class TermReading:
    """The terms in one text. Match indexes refer to `han_text`."""

    han_text: str
    matches: tuple[TermMatch[AppTerm], ...]

    @property
    def coverage(self) -> float:
        covered_count = sum(len(match.term) for match in self.matches)
        return covered_count / len(self.han_text) if self.han_text else 0.0

    @property
    def exact_term(self) -> AppTerm | None:
        """The term that is the whole text, apart from digits, letters and punctuation."""
        return self.matches[0].value if len(self.matches) == 1 and self.coverage == 1 else None

    @property
    def affirmed_matches(self) -> list[TermMatch[AppTerm]]:
        """The matches that no negation precedes."""
        return [
            match
            for match in self.matches
            if not _NEGATION_PATTERN.search(self.han_text, 0, match.start)
        ]


@dataclass(frozen=True)
class AppLexicon:
    terms: TermIndex[AppTerm]
    composer: PhraseComposer[PhraseEntry]

    def read_terms(self, normalized_text: str) -> TermReading:
        """Find the terms of `normalized_text`, which is much cheaper than composing its English."""
        han_text = extract_han(normalized_text)
        matches = self.terms.find_longest_matches(han_text)
        # A one-character term such as 我 or 热 is a control only when it stands alone.
        return TermReading(
            han_text, tuple(match for match in matches if len(match.term) > 1 or len(han_text) == 1)
        )


def extract_han(text: str) -> str:
    return "".join(HAN_PATTERN.findall(text))


def load_term_groups() -> list[TermGroup]:
    return load_entries("apps/terms/*.yaml", TermGroup)


@cache
def load_warnings() -> dict[str, str]:
    return {entry.id: entry.text for entry in load_entries("apps/warnings.yaml", WarningEntry)}


@cache
def load_app_lexicon() -> AppLexicon:
    terms: dict[str, AppTerm] = {}
    entries: list[PhraseEntry] = []
    for group in load_term_groups():
        entries += group.terms
        for entry in group.terms:
            warning = load_warnings()[entry.warning] if entry.warning else None
            term = AppTerm(group.role, group.importance, entry.explanation, warning)
            for template in expand_alternatives(entry.zh):
                # A literal term takes precedence over a pattern with the same Han characters.
                if "{" not in template or extract_han(template) not in terms:
                    terms[extract_han(template)] = term
    entries += load_entries("apps/parts.yaml", PhraseEntry)
    return AppLexicon(TermIndex(terms), PhraseComposer(entries))
