"""Longest-match lookup of terms in unsegmented text."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class TermMatch(Generic[ValueT]):
    start: int
    end: int
    term: str
    value: ValueT


class TermIndex(Generic[ValueT]):
    def __init__(self, values_by_term: Mapping[str, ValueT]) -> None:
        self.values_by_term = values_by_term
        self._prefixes = {term[:end] for term in values_by_term for end in range(1, len(term) + 1)}

    def find_matches_at(self, text: str, start: int) -> list[TermMatch[ValueT]]:
        """Return every term that begins at index `start` of `text`, shortest first."""
        matches = []
        for end in range(start + 1, len(text) + 1):
            term = text[start:end]
            if term not in self._prefixes:
                break
            if term in self.values_by_term:
                matches.append(TermMatch(start, end, term, self.values_by_term[term]))
        return matches

    def find_longest_matches(self, text: str) -> list[TermMatch[ValueT]]:
        """Return non-overlapping matches from left to right, the longest at each index."""
        matches = []
        start = 0
        while start < len(text):
            candidates = self.find_matches_at(text, start)
            matches += candidates[-1:]
            start = candidates[-1].end if candidates else start + 1
        return matches
