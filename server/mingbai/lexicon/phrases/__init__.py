"""Composition of English from terms and slot patterns, shared by signs and screenshots.

`zh` lists alternatives with "|" and groups with "(a|b|)". It may hold slots, which `en` repeats:

    {n} {time} {date} {code}   a value; printed digits and letters are kept
    {place} {name}             a place name or another proper name, romanized if unlisted
    {x} {y}                    any nested phrase
    {noun} {verb}              a nested phrase of that part of speech

A second slot of one type takes a digit, as in {n2}. `en` is a verb if it begins with "to ", a
complete statement if it ends with a period, and otherwise a noun. Neither marker is output.
Of two entries for the same text and part of speech, the earlier one wins.
"""

from mingbai.lexicon.phrases.composer import Composition, PhraseComposer, PhraseEntry
from mingbai.lexicon.phrases.negation import MODAL_PATTERN, PROHIBITION_PATTERN
from mingbai.lexicon.phrases.notation import expand_alternatives
from mingbai.lexicon.phrases.writer import PhraseMatch, Translator, capitalize_first

__all__ = [
    "MODAL_PATTERN",
    "PROHIBITION_PATTERN",
    "Composition",
    "PhraseComposer",
    "PhraseEntry",
    "PhraseMatch",
    "Translator",
    "capitalize_first",
    "expand_alternatives",
]
