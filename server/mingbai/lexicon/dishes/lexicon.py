"""The dish lexicon: reads a food name and says what arrives and what it may contain."""

import re
from dataclasses import dataclass
from functools import cache

from mingbai.lexicon.dictionary import Dictionary, load_dictionary
from mingbai.lexicon.dishes.attachment import attach_dependents
from mingbai.lexicon.dishes.composition import compose_english
from mingbai.lexicon.dishes.correction import NameCorrector, is_homophone
from mingbai.lexicon.dishes.cues import (
    CueMap,
    cap_cues,
    convert_to_cue_list,
    merge_cues,
    select_named_cues,
)
from mingbai.lexicon.dishes.entries import normalize_name
from mingbai.lexicon.dishes.inference import find_overlapping_cues, infer_cues, weaken_denied_cues
from mingbai.lexicon.dishes.inflection import convert_to_title_case
from mingbai.lexicon.dishes.notes import extract_quantities, split_notes
from mingbai.lexicon.dishes.pinyin import convert_name_to_pinyin
from mingbai.lexicon.dishes.recognition import is_understood, score_terms
from mingbai.lexicon.dishes.sections import SectionTranslator
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.statements import (
    apply_cautions,
    apply_negations,
    remove_powder_cues,
    split_statements,
    weaken_chance_matches,
)
from mingbai.lexicon.dishes.terms import CONTENT_ROLES, Term
from mingbai.lexicon.dishes.unknown_words import translate_unknown_words
from mingbai.lexicon.dishes.variants import VariantIndex
from mingbai.lexicon.dishes.vocabulary import Vocabulary, load_vocabulary
from mingbai.schemas import Cue

MAX_INGREDIENT_COUNT = 6
UNREADABLE_NAME = "Unknown Item"

_HAN_SPACING_PATTERN = re.compile(r"(?<=[\u3400-\u9fff])\s+(?=[\u3400-\u9fff])")


@dataclass(frozen=True)
class DishDescription:
    en: str
    ingredients: list[str]
    cues: list[Cue]
    is_recognized: bool
    # Of the corrected name, without its item number and bracketed notes.
    pinyin: str
    # The name in simplified characters if an OCR error was corrected. A homophone is read as
    # meant but not reported, since it is usually the menu's own spelling.
    corrected_name: str | None = None


class DishLexicon:
    """Immutable after construction, so threads can share it."""

    def __init__(self, vocabulary: Vocabulary, dictionary: Dictionary) -> None:
        self._dictionary = dictionary
        self._vocabulary = vocabulary
        self._corrector = NameCorrector(vocabulary)
        self._variants = VariantIndex(vocabulary)
        self._section_translator = SectionTranslator(vocabulary.index)

    def describe_dish(self, name: str, description: str = "") -> DishDescription:
        """Describe the dish printed as `name`. Its printed `description` adds ingredients."""
        text = _normalize_text(name)
        printed_name, notes = split_notes(text)
        printed_terms = self._segment_name(printed_name)
        corrected_name = self._corrector.correct_name(printed_name, printed_terms)
        is_misread = not is_homophone(corrected_name, printed_name)

        name_terms = self._read_name(corrected_name)
        terms_by_note = [self._read_name(note) for note in notes]
        note_terms = [term for terms in terms_by_note for term in terms]
        all_terms = [*name_terms, *note_terms, *self._read_statement(description)]

        cue_maps = [
            infer_cues(name_terms),
            find_overlapping_cues(name_terms, self._vocabulary.index),
            self._find_variant_cues(corrected_name),
            *(term.cues for term in all_terms),
        ]
        if corrected_name != printed_name:
            cue_maps += [select_named_cues(term.cues) for term in attach_dependents(printed_terms)]
        return DishDescription(
            en=_compose_title(name_terms, terms_by_note),
            ingredients=_list_ingredients(all_terms),
            cues=convert_to_cue_list(weaken_denied_cues(merge_cues(cue_maps), all_terms)),
            is_recognized=is_understood(name_terms, note_terms),
            pinyin=convert_name_to_pinyin(corrected_name, self._vocabulary.components),
            corrected_name=text.replace(printed_name, corrected_name) if is_misread else None,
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
        name = _normalize_text(text)
        words = self._segment_name(name)
        # Outside a menu, one-character terms also spell other words: 叉子 is a fork.
        is_other_word = len(words) == len(name) > 1 and self._dictionary.has_word(name)
        if is_other_word or any(word.role in ("ornament", "literal") for word in words):
            return None
        terms = self._read_name(name)
        return compose_english(terms) if is_understood(terms) else None

    def find_ingredient_cues(self, text: str) -> list[Cue]:
        """Return the cues of an ingredient list or an allergen statement."""
        terms = map(remove_powder_cues, self._read_statement(text))
        return convert_to_cue_list(merge_cues(term.cues for term in terms))

    def _segment_name(self, name: str) -> list[Term]:
        if name in self._vocabulary.dishes:
            return [self._vocabulary.dishes[name]]
        return segment_text(name, self._vocabulary.index)

    def _read_name(self, name: str) -> list[Term]:
        quantities: list[str] = []
        if name not in self._vocabulary.index.values_by_term:
            name, quantities = extract_quantities(name)
        terms = translate_unknown_words(self._segment_name(name), self._dictionary)
        return _resolve_terms(terms) + [Term("", "size", quantity) for quantity in quantities]

    def _find_variant_cues(self, name: str) -> CueMap:
        """Return the cues of the named dish that the unlisted `name` is a variant of."""
        dish = None if name in self._vocabulary.dishes else self._variants.find_dish(name)
        return cap_cues(dish.cues, "usual") if dish else {}

    def _read_statement(self, text: str) -> list[Term]:
        terms: list[Term] = []
        for sentence in split_statements(_normalize_text(text)):
            terms += _resolve_terms(segment_text(sentence, self._vocabulary.index))
        return weaken_chance_matches(terms)


@cache
def load_dish_lexicon() -> DishLexicon:
    return DishLexicon(load_vocabulary(), load_dictionary())


def _normalize_text(text: str) -> str:
    """Return `text` as the lexicon spells it, without the spaces of letter-spaced print."""
    return _HAN_SPACING_PATTERN.sub("", normalize_name(text)).strip()


def _extract_bare_name(text: str) -> str:
    name, _ = split_notes(_normalize_text(text))
    return extract_quantities(name)[0].strip()


def _resolve_terms(terms: list[Term]) -> list[Term]:
    # Negation comes first: in 不加冰牛奶 it must not reach the milk through the adjective.
    return apply_cautions(attach_dependents(apply_negations(terms)))


def _compose_title(name_terms: list[Term], terms_by_note: list[list[Term]]) -> str:
    title = compose_english(name_terms) or UNREADABLE_NAME
    note_text = ", ".join(filter(None, map(compose_english, terms_by_note)))
    return convert_to_title_case(f"{title} ({note_text})" if note_text else title)


def _list_ingredients(terms: list[Term]) -> list[str]:
    ingredients = dict.fromkeys(ingredient for term in terms for ingredient in term.ingredients)
    return list(ingredients)[:MAX_INGREDIENT_COUNT]
