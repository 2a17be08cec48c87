"""Translation of the section headings of a menu."""

import re

from mingbai.lexicon.dishes.composition import compose_english
from mingbai.lexicon.dishes.entries import Line, normalize_name
from mingbai.lexicon.dishes.inflection import convert_to_title_case
from mingbai.lexicon.dishes.notes import split_notes
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import NOUN_ROLES, Term
from mingbai.lexicon.loading import load_entries
from mingbai.lexicon.term_index import TermIndex

_NON_HAN_PATTERN = re.compile(r"[^\u3400-\u9fff]")
_CATEGORY_SUFFIX_PATTERN = re.compile(r"(?:系列|专区|专栏|类别|类|篇|区|档)$")
_MAX_HEADING_LENGTH = 10
_QUALIFIER_ROLES = frozenset({"modifier", "adjective"})
_READABLE_ROLES = NOUN_ROLES | _QUALIFIER_ROLES | {"method", "flavor", "connector"}


class SectionTranslator:
    def __init__(self, index: TermIndex[Term]) -> None:
        self._index = index
        self._headings = {
            name: line.english
            for line in load_entries("sections/*.yaml", Line)
            for name in line.names
        }

    def translate_heading(self, text: str) -> str | None:
        """Return the English for `text`, or None if it is not a known kind of heading."""
        heading = _NON_HAN_PATTERN.sub("", split_notes(normalize_name(text))[0])
        if len(heading) > _MAX_HEADING_LENGTH:
            return None
        stem = _CATEGORY_SUFFIX_PATTERN.sub("", heading)
        english = self._headings.get(heading) or self._translate_qualified_heading(stem)
        if english is None and stem != heading:
            english = self._translate_terms(stem, _READABLE_ROLES)
        return convert_to_title_case(english) if english else None

    def _translate_qualified_heading(self, heading: str) -> str | None:
        """Return the English for a listed heading, alone or after a qualifier or another one."""
        if heading in self._headings:
            return self._headings[heading]
        if heading in self._index.values_by_term:
            return None
        for start in range(2, len(heading) - 1):
            prefix, english = heading[:start], self._headings.get(heading[start:])
            if english and (qualifier := self._translate_terms(prefix, _QUALIFIER_ROLES)):
                return f"{qualifier} {english}"
            if english and prefix in self._headings:
                return f"{self._headings[prefix]} and {english}"
        return None

    def _translate_terms(self, text: str, allowed_roles: frozenset[str]) -> str | None:
        terms = segment_text(text, self._index)
        is_readable = all(term.role in allowed_roles for term in terms)
        return compose_english(terms) if is_readable else None
