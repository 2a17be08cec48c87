"""The buttons, tabs, fields and messages of Chinese apps.

A file in data/apps/terms is a list of groups. A group gives the `role` and the `importance` (1 to
3, where 3 is a main action) of its `terms`. A term has `zh` and `en` as in lexicon/phrases/, an
`explanation` of what tapping does, and optionally the id of a `warning` in warnings.yaml.
`is_also_printed` marks a term that is as common on signs and menus, so is no evidence of an app.
"""

import re
from dataclasses import dataclass
from functools import cache
from typing import Literal

from pydantic import Field

from mingbai.chinese import HAN_PATTERN
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.phrases import PhraseComposer, PhraseEntry, expand_alternatives
from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.lexicon.term_index import TermIndex, TermMatch
from mingbai.scan.schemas import LabelRole

MAIN_IMPORTANCE = 3

_NEGATION_PATTERN = re.compile("[不无未非勿没免]|取消|关闭|放弃")
_PARENTHESIS_PATTERN = re.compile(r" \([^)]*\)")


class TermEntry(PhraseEntry):
    explanation: str
    warning: str | None = None
    is_also_printed: bool = False


class TermGroup(LexiconEntry):
    role: LabelRole
    importance: int = Field(ge=1, le=MAIN_IMPORTANCE)
    terms: list[TermEntry]


class WarningEntry(LexiconEntry):
    id: str
    text: str
    charge: Literal["once", "recurring"] | None = None


@dataclass(frozen=True)
class AppTerm:
    role: LabelRole
    importance: int
    explanation: str
    warning: WarningEntry | None
    is_also_printed: bool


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
    def importance(self) -> int:
        return max((match.value.importance for match in self.matches), default=0)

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
    # For a text that is one term: 退款 as a button is "request a refund".
    control_composer: PhraseComposer[PhraseEntry]
    # For any other text, where plain words come first: 退款 in a sentence is "refund".
    text_composer: PhraseComposer[PhraseEntry]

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
def load_app_lexicon() -> AppLexicon:
    groups = load_term_groups()
    entries = [entry for group in groups for entry in group.terms]
    text_entries = [
        *load_entries("apps/parts.yaml", PhraseEntry),
        *load_sign_lexicon().entries,
        *map(_remove_parenthesis, entries),
    ]
    return AppLexicon(_index_terms(groups), PhraseComposer(entries), PhraseComposer(text_entries))


def _remove_parenthesis(entry: TermEntry) -> TermEntry:
    return entry.model_copy(update={"en": _PARENTHESIS_PATTERN.sub("", entry.en)})


def _index_terms(groups: list[TermGroup]) -> TermIndex[AppTerm]:
    """Index each term by its Han characters, so that 满30减5 finds the pattern 满{n}减{n2}."""
    warnings = {entry.id: entry for entry in load_entries("apps/warnings.yaml", WarningEntry)}
    terms: dict[str, AppTerm] = {}
    for group in groups:
        for entry in group.terms:
            warning = warnings[entry.warning] if entry.warning else None
            term = AppTerm(
                group.role, group.importance, entry.explanation, warning, entry.is_also_printed
            )
            for template in expand_alternatives(entry.zh):
                han_text = extract_han(template)
                # 打开 takes precedence over 打开APP.
                if han_text == template or han_text not in terms:
                    terms[han_text] = term
    return TermIndex(terms)
