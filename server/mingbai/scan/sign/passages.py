"""Translation of the blocks of a sign."""

import re
from dataclasses import dataclass
from functools import partial

from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.lexicon.phrases import MODAL_PATTERN, Composition, Translator, capitalize_first
from mingbai.lexicon.places import romanize_name
from mingbai.lexicon.signs import SignEntry, load_sign_lexicon
from mingbai.scan.sign.blocks import Block
from mingbai.scan.sign.correction import correct_text
from mingbai.translation.schemas import Translation

MAX_NAME_LENGTH = 12
MAX_SENSE_LENGTH = 20
# Shorter or less food-like text, such as 小心 or 青山, is more often an ordinary word.
MIN_UNLISTED_DISH_LENGTH = 4
MIN_DISH_SCORE = 0.8
# Printed English is repeated in a label if it has this many letters that the translation lacks.
MIN_NEW_LETTER_COUNT = 4

_PRICE_PATTERN = re.compile(r"[\s.…]*¥?\d+(?:\.\d+)?元?$")
_FILLER_PATTERN = re.compile("please|caution|warning|notice")
# Removing this colon lets a pattern see that a place name follows.
_PLACE_COLON_PATTERN = re.compile(r"(下一?站|开往|终点站|前方到站)\s*:")


@dataclass(frozen=True)
class Passage:
    """A block with its translation."""

    block: Block
    composition: Composition[SignEntry]
    # The text that the block was read as, if OCR misread a character.
    corrected_text: str | None = None
    is_food: bool = False

    @property
    def text(self) -> str:
        return self.corrected_text or self.block.text

    @property
    def english(self) -> str:
        """The translation, followed by the printed English where that says something else."""
        english = self.composition.english
        english = english if english.startswith(("www", "http")) else capitalize_first(english)
        if item_number := re.search(r"\d+", self.block.bullet):
            english = f"{item_number[0]}. {english}"
        printed_english = self.block.printed_english
        return (
            f"{english} ({printed_english})" if _adds_words(printed_english, english) else english
        )


def translate_block(block: Block, translate_to_english: Translator, has_model: bool) -> Passage:
    lexicon = load_sign_lexicon()
    if food := _translate_menu_item(block.text):
        return Passage(block, Composition(food, (), (), 1, is_word_by_word=False), is_food=True)
    corrected_text = correct_text(block.text)
    text = _separate_names(_PLACE_COLON_PATTERN.sub(r"\1", corrected_text or block.text))
    translate = partial(_translate_uncovered_text, translate_to_english, text)
    composition = lexicon.composer.compose_english(text, translate, has_model)
    return Passage(block, composition, corrected_text)


def _separate_names(text: str) -> str:
    """Return 会议室、财务部 for 会议室 财务部. The composer ignores spaces between characters."""
    words, lexicon = text.split(), load_sign_lexicon()
    if len(words) == 1 or "".join(words) in lexicon.terms:
        return text
    is_list = all(lexicon.find_categories(word) in ({"name"}, {"facility"}) for word in words)
    return "、".join(words) if is_list else text


def _translate_menu_item(text: str) -> str | None:
    """Return the English of a food with its price, which needs no parser and no gloss."""
    name = _PRICE_PATTERN.sub("", text)
    lexicon, dish_lexicon = load_sign_lexicon(), load_dish_lexicon()
    if name in lexicon.terms or MODAL_PATTERN.search(name):
        return None
    english = _translate_dish(name)
    if (
        english is None
        and len(name) >= MIN_UNLISTED_DISH_LENGTH
        and not lexicon.find_categories(name)
    ):
        is_dish = dish_lexicon.score_dish_name(name) >= MIN_DISH_SCORE
        english = dish_lexicon.translate_food(name) if is_dish else None
    price = text.removeprefix(name).strip(" .…").replace("元", " yuan")
    return english and f"{english} {price}".strip()


def _translate_uncovered_text(
    translate_to_english: Translator, block_text: str, text: str
) -> Translation:
    """Translate `text`, a part of `block_text`. A dish or a business name is not glossed."""
    english = None
    if text != block_text and 1 < len(text) <= MAX_NAME_LENGTH:
        is_name = "name" in load_sign_lexicon().find_categories(block_text.partition(text)[2])
        english = _translate_business_name(text) if is_name else _translate_dish(text)
    if english is None:
        return _add_second_sense(translate_to_english(text))
    return Translation(source=text, target=english, pinyin="", method="gloss")


def _add_second_sense(translation: Translation) -> Translation:
    """Add a word's next sense to its gloss, since a sign gives no context to choose one by."""
    senses = [
        sense.removeprefix("to ") for sense in load_dictionary().get_senses(translation.source)
    ]
    gloss = translation.target.rstrip(".")
    if translation.method != "gloss" or len(translation.source) == 1 or len(senses) < 2:
        return translation
    if (
        gloss.lower() != senses[0]
        or senses[1] in gloss.lower()
        or len(senses[1]) > MAX_SENSE_LENGTH
    ):
        return translation
    return translation.model_copy(update={"target": f"{gloss} ({senses[1]})"})


def _translate_business_name(text: str) -> str | None:
    """Return `text` as a food or in pinyin, or None if it has words that can be glossed."""
    pairs = (text[index : index + 2] for index in range(len(text) - 1))
    has_word = any(map(load_dictionary().has_word, pairs))
    return load_dish_lexicon().translate_food(text) or (None if has_word else romanize_name(text))


def _translate_dish(text: str) -> str | None:
    """Translate a listed dish only, since ordinary words such as 小心 also parse as food."""
    dish_lexicon = load_dish_lexicon()
    is_dish = 1 < len(text) <= MAX_NAME_LENGTH and dish_lexicon.is_known_dish(text)
    return dish_lexicon.translate_food(text) if is_dish else None


def _adds_words(printed_english: str, english: str) -> bool:
    """Compare letters rather than words, since OCR often drops the spaces of `printed_english`."""
    remainder = _FILLER_PATTERN.sub("", printed_english.lower())
    for word in sorted(re.findall(r"[a-z]{2,}|\d+", english.lower()), key=len, reverse=True):
        remainder = remainder.replace(word, " ")
    has_new_number = any(map(str.isdigit, remainder))
    return has_new_number or sum(map(str.isalpha, remainder)) >= MIN_NEW_LETTER_COUNT
