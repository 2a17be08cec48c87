"""Translation of typed text, speech transcripts and scanned text, a sentence at a time."""

import logging
import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol, get_args

from mingbai.chinese import convert_to_pinyin, has_han, normalize_chinese
from mingbai.inference.translation_model import (
    CHINESE_TO_ENGLISH,
    ENGLISH_TO_CHINESE,
    MODEL_NAME,
    load_translation_model,
)
from mingbai.translation.gloss import gloss_sentence
from mingbai.translation.phrasebook import match_phrasebook
from mingbai.translation.schemas import Direction, Translation, TranslationMethod
from mingbai.translation.sentences import Sentence, join_clauses, split_clauses, split_sentences
from mingbai.translation.tokens import TARGET_LANGUAGES, Language, tokenize_text
from mingbai.translation.validation import find_translation_fault

SOURCE_LANGUAGES: dict[Direction, Language] = {"toZh": "en", "toUser": "zh"}

# They reach the phrasebook, the dictionary, the dish lexicon and the number parsers.
_WARM_UP_TEXTS: dict[Direction, str] = {
    "toZh": "The two volcanoes did not erupt.",
    "toUser": "王大明不吃三斤蒜蓉西兰花。",
}

logger = logging.getLogger(__name__)


class SentenceModel(Protocol):
    def translate_sentence(self, sentence: str) -> str | None: ...


@dataclass(frozen=True)
class _Result:
    text: str
    method: TranslationMethod = "phrasebook"


class TranslationService:
    """Tries the phrasebook, then the model, then the gloss. It is thread-safe."""

    def __init__(self, models: Mapping[Language, SentenceModel]) -> None:
        """`models` is keyed by source language, and may be empty."""
        self._models = models
        pairs = ", ".join(f"{language}-{TARGET_LANGUAGES[language]}" for language in models)
        self.model_name = f"{MODEL_NAME} ({pairs})" if models else None

    def translate_text(self, text: str, direction: Direction) -> Translation:
        """Translate `text`, keeping its line breaks and whatever is in the target language."""
        lines = [
            self._translate_line(line, SOURCE_LANGUAGES[direction]) for line in text.splitlines()
        ]
        target = "\n".join(line.text for line in lines)
        return Translation(
            source=text,
            target=target,
            pinyin=convert_to_pinyin(target if direction == "toZh" else text),
            method=_get_least_reliable_method(lines),
        )

    def _translate_line(self, line: str, language: Language) -> _Result:
        if not _has_source_text(line, language):
            return _Result(line)
        results = [
            self._translate_sentence(sentence, language) for sentence in split_sentences(line)
        ]
        separator = "" if language == "en" else " "
        text = separator.join(result.text for result in results)
        return _Result(text, _get_least_reliable_method(results))

    def _translate_sentence(self, sentence: Sentence, language: Language) -> _Result:
        result = self._translate_reliably(sentence.body, sentence.mark, language)
        if result is None and language in self._models:
            result = self._translate_by_clause(sentence, language)
        result = result or _gloss_text(sentence.body, language)
        text = sentence.format_translation(result.text, TARGET_LANGUAGES[language])
        return _Result(text, result.method)

    def _translate_by_clause(self, sentence: Sentence, language: Language) -> _Result | None:
        """Return None if `sentence` has one clause, or if every clause would be a gloss."""
        clauses = split_clauses(sentence.body)
        if len(clauses) == 1:
            return None
        marks = [""] * (len(clauses) - 1) + [sentence.mark]
        results = [
            self._translate_reliably(clause, mark, language) or _gloss_text(clause, language)
            for clause, mark in zip(clauses, marks, strict=True)
        ]
        if all(result.method == "gloss" for result in results):
            return None
        text = join_clauses([result.text for result in results], TARGET_LANGUAGES[language])
        return _Result(text, _get_least_reliable_method(results))

    def _translate_reliably(self, text: str, mark: str, language: Language) -> _Result | None:
        """Return the phrasebook's or the model's translation of `text`, which `mark` ends."""
        if not _has_source_text(text, language):
            return _Result(text)
        if target := match_phrasebook(tokenize_text(text, language), language, mark):
            return _Result(target)
        if language not in self._models:
            return None
        source = (normalize_chinese(text) if language == "zh" else text) + mark
        target = self._models[language].translate_sentence(source) or ""
        if find_translation_fault(source, target, language):
            # The fault is not logged, because it can name the user's allergen.
            logger.info("Rejected a model translation from %s", language)
            return None
        return _Result(target.strip().rstrip(".。"), "model")


def _has_source_text(text: str, language: Language) -> bool:
    return has_han(text) if language == "zh" else re.search("[A-Za-zＡ-ｚ]", text) is not None


def _gloss_text(text: str, language: Language) -> _Result:
    return _Result(gloss_sentence(tokenize_text(text, language), language) or text, "gloss")


def _get_least_reliable_method(results: Iterable[_Result]) -> TranslationMethod:
    methods = (result.method for result in results)
    return max(methods, key=get_args(TranslationMethod).index, default="phrasebook")


def load_translation_service(model_directory: Path) -> TranslationService:
    """Load the data files, and whichever models in `model_directory` pass their self-check."""
    candidates: dict[Language, SentenceModel | None] = {
        "en": load_translation_model(model_directory, ENGLISH_TO_CHINESE),
        "zh": load_translation_model(model_directory, CHINESE_TO_ENGLISH),
    }
    service = TranslationService({key: model for key, model in candidates.items() if model})
    for direction, text in _WARM_UP_TEXTS.items():
        translation = service.translate_text(text, direction)
        find_translation_fault(text, translation.target, SOURCE_LANGUAGES[direction])
    return service
