"""The dish lexicon: reads a food name and says what arrives and what it may contain."""

from dataclasses import dataclass
from functools import cache

from mingbai.chinese import has_han
from mingbai.lexicon.dictionary import Dictionary, load_dictionary
from mingbai.lexicon.dishes.attachment import attach_dependents
from mingbai.lexicon.dishes.composition import compose_english
from mingbai.lexicon.dishes.correction import NameCorrector
from mingbai.lexicon.dishes.cues import (
    CueMap,
    convert_to_cue_list,
    merge_cues,
    select_named_cues,
)
from mingbai.lexicon.dishes.entries import normalize_name
from mingbai.lexicon.dishes.inference import find_overlapping_cues, infer_cues
from mingbai.lexicon.dishes.inflection import convert_to_title_case
from mingbai.lexicon.dishes.notes import extract_quantities, split_notes
from mingbai.lexicon.dishes.recognition import is_understood, score_terms
from mingbai.lexicon.dishes.sections import SectionTranslator
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.statements import SENTENCE_END_PATTERN, apply_cautions, apply_negations
from mingbai.lexicon.dishes.terms import CONTENT_ROLES, Term
from mingbai.lexicon.dishes.unknown_words import translate_unknown_words
from mingbai.lexicon.dishes.vocabulary import Vocabulary, load_vocabulary
from mingbai.schemas import Cue

MAX_INGREDIENT_COUNT = 6
UNREADABLE_NAME = "Unknown Item"


@dataclass(frozen=True)
class DishDescription:
    en: str
    ingredients: list[str]
    cues: list[Cue]
    is_recognized: bool
    # The name in simplified characters if an OCR error was corrected.
    corrected_name: str | None = None


@dataclass(frozen=True)
class _Reading:
    """The terms of a text, ready for composition, and the cues that the text denies."""

    terms: list[Term]
    denied_cues: CueMap


class DishLexicon:
    """Immutable after construction, so threads can share it."""

    def __init__(self, vocabulary: Vocabulary, dictionary: Dictionary) -> None:
        self._dictionary = dictionary
        self._vocabulary = vocabulary
        self._corrector = NameCorrector(vocabulary)
        self._section_translator = SectionTranslator(vocabulary.index)

    def describe_dish(self, name: str, description: str = "") -> DishDescription:
        """Describe the dish printed as `name`. Its printed `description` adds ingredients."""
        text = normalize_name(name)
        printed_name, notes = split_notes(text)
        printed_terms = self._segment_name(printed_name)
        corrected_name = self._corrector.correct_name(printed_name, printed_terms)
        is_corrected = corrected_name != printed_name

        reading = self._read_name(corrected_name)
        note_readings = [self._read_name(note) for note in notes]
        details = [*note_readings, *self._read_statement(description)]
        detail_terms = [term for detail in details for term in detail.terms]

        index = self._vocabulary.index
        cue_maps = [infer_cues(reading.terms), find_overlapping_cues(reading.terms, index)]
        cue_maps += [term.cues for term in detail_terms]
        if is_corrected:
            cue_maps.append(select_named_cues(infer_cues(attach_dependents(printed_terms))))
        denied_cues = merge_cues(part.denied_cues for part in [reading, *details])
        ingredients = [item for term in reading.terms + detail_terms for item in term.ingredients]
        return DishDescription(
            en=_compose_title(reading, note_readings),
            ingredients=list(dict.fromkeys(ingredients))[:MAX_INGREDIENT_COUNT],
            cues=convert_to_cue_list(_weaken_denied_cues(merge_cues(cue_maps), denied_cues)),
            is_recognized=is_understood(reading.terms, [note.terms for note in note_readings]),
            corrected_name=text.replace(printed_name, corrected_name) if is_corrected else None,
        )

    def score_dish_name(self, text: str) -> float:
        """Return how much `text` reads as the name of a food or drink, from 0 to 1."""
        return score_terms(self._segment_name(_extract_bare_name(text)))

    def is_known_dish(self, text: str) -> bool:
        """Return whether `text`, less notes and quantities, is one food or drink of the lexicon."""
        terms = self._segment_name(_extract_bare_name(text))
        return len(terms) == 1 and len(terms[0].text) > 1 and terms[0].role in CONTENT_ROLES

    def translate_section(self, text: str) -> str | None:
        """Return the English for a menu heading, or None if `text` is not a known heading."""
        return self._section_translator.translate_heading(text)

    def translate_food(self, text: str) -> str | None:
        """Return `text` in running English, or None unless all of it is understood as a food."""
        terms = self._read_name(normalize_name(text).strip()).terms
        has_other_words = any(term.role in ("ornament", "literal") for term in terms)
        return compose_english(terms) if is_understood(terms) and not has_other_words else None

    def find_ingredient_cues(self, text: str) -> list[Cue]:
        """Return the cues of an ingredient list or an allergen statement."""
        readings = self._read_statement(text)
        cue_maps = [term.cues for reading in readings for term in reading.terms]
        return convert_to_cue_list(merge_cues(cue_maps))

    def _segment_name(self, name: str) -> list[Term]:
        if name in self._vocabulary.dishes:
            return [self._vocabulary.dishes[name]]
        return segment_text(name, self._vocabulary.index)

    def _read_name(self, name: str) -> _Reading:
        quantities: list[str] = []
        if name not in self._vocabulary.index.values_by_term:
            name, quantities = extract_quantities(name)
        terms = self._segment_name(_remove_han_spacing(name))
        terms = translate_unknown_words(terms, self._dictionary)
        terms, denied_cues = apply_negations(attach_dependents(terms))
        sizes = [Term("", "size", quantity) for quantity in quantities]
        return _Reading(apply_cautions(terms) + sizes, denied_cues)

    def _read_statement(self, text: str) -> list[_Reading]:
        readings = []
        for sentence in SENTENCE_END_PATTERN.split(normalize_name(text)):
            terms = segment_text(_remove_han_spacing(sentence), self._vocabulary.index)
            terms, denied_cues = apply_negations(attach_dependents(terms))
            readings.append(_Reading(apply_cautions(terms), denied_cues))
        return readings


@cache
def load_dish_lexicon() -> DishLexicon:
    return DishLexicon(load_vocabulary(), load_dictionary())


def _extract_bare_name(text: str) -> str:
    name, _ = split_notes(normalize_name(text))
    return _remove_han_spacing(extract_quantities(name)[0])


def _remove_han_spacing(text: str) -> str:
    """Return `text` without the spaces that letter-spaced print leaves between Han characters."""
    return "".join(word if has_han(word) else f" {word} " for word in text.split()).strip()


def _compose_title(name: _Reading, notes: list[_Reading]) -> str:
    title = compose_english(name.terms) or UNREADABLE_NAME
    note_text = ", ".join(filter(None, (compose_english(note.terms) for note in notes)))
    return convert_to_title_case(f"{title} ({note_text})" if note_text else title)


def _weaken_denied_cues(cues: CueMap, denied_cues: CueMap) -> CueMap:
    """Return `cues` with each denied usual cue as possible: the wok and the sauces are shared."""
    return {
        tag: "possible" if tag in denied_cues and likelihood == "usual" else likelihood
        for tag, likelihood in cues.items()
    }
