"""Terms that a translation must not lose, invent or replace with their opposite."""

from functools import cache

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.translation.tokens import Language


class CriticalTerm(LexiconEntry):
    name: str
    en: str
    zh: str
    en_loose: str | None = None
    zh_loose: str | None = None
    is_required: bool = True
    opposite: str | None = None

    def get_pattern(self, language: Language, *, is_loose: bool = False) -> str:
        """Return a regular expression for the term in lowercase text."""
        pattern, loose = (self.en, self.en_loose) if language == "en" else (self.zh, self.zh_loose)
        if is_loose and loose:
            pattern += f"|{loose}"
        if language == "en":
            return rf"(?<![a-z])(?:{pattern})(?:e?s)?(?![a-z])"
        return f"(?:{pattern})"


@cache
def load_critical_terms() -> list[CriticalTerm]:
    return load_entries("vocabulary/checks/critical_terms.yaml", CriticalTerm)
