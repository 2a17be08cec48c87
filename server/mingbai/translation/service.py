"""Text translation for typed text, voice and scans."""

from pathlib import Path

import rjieba

from mingbai.chinese import convert_to_pinyin, normalize_chinese
from mingbai.lexicon.dictionary import Dictionary, load_dictionary
from mingbai.translation.schemas import Direction, Translation


class TranslationService:
    def __init__(self, dictionary: Dictionary) -> None:
        self._dictionary = dictionary
        self.model_name: str | None = None

    def translate_text(self, text: str, direction: Direction) -> Translation:
        if direction == "toZh":
            target = "".join(self._dictionary.get_chinese(w.lower()) or w for w in text.split())
        else:
            words = rjieba.cut(normalize_chinese(text))
            target = " ".join(self._dictionary.get_english(word) or word for word in words)
        pinyin = convert_to_pinyin(target if direction == "toZh" else text)
        return Translation(source=text, target=target, pinyin=pinyin, method="gloss")


def load_translation_service(model_directory: Path) -> TranslationService:
    return TranslationService(load_dictionary())
