"""English for the words of a name that the dish lexicon lacks."""

from dataclasses import replace

from pypinyin import lazy_pinyin

from mingbai.lexicon.dishes.terms import Term


def translate_unknown_words(terms: list[Term]) -> list[Term]:
    """Return `terms` with English for each unknown term."""
    return [
        replace(term, english="".join(lazy_pinyin(term.text, errors="ignore")).capitalize())
        if term.role == "unknown"
        else term
        for term in terms
    ]
