"""Division of a sign into translated passages."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import partial
from itertools import permutations

from mingbai.chinese import has_han
from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.lexicon.phrases import Composition, Translator, capitalize_first
from mingbai.lexicon.places import romanize_name
from mingbai.lexicon.signs import SignEntry, load_sign_lexicon
from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.translation.schemas import Translation

# Distances are in multiples of the font size.
MAX_FRAGMENT_GAP = 3.0
MAX_CAPTION_GAP = 1.0
MAX_FRAGMENT_LENGTH = 6
MAX_TERM_LENGTH = 12
MIN_ISOLATED_CONFIDENCE = 0.8
# More lines of bare numbers and codes than this are a table, which needs no translation.
MAX_BARE_VALUE_COUNT = 8

_ENGLISH_WORD_PATTERN = re.compile(r"[a-z]{3,}", re.IGNORECASE)
# Words after the last Chinese character: a word of four letters, or a shorter one and another.
_TRAILING_ENGLISH_PATTERN = re.compile(
    r"(?<=[\u3400-\u9fff。!) ])(?:[A-Za-z]{4}|[A-Za-z]{2,3} [A-Za-z])[\w ':!.,&-]*$", re.ASCII
)
# Removing this colon lets a pattern see that a place name follows.
_PLACE_COLON_PATTERN = re.compile(r"(下一?站|开往|终点站|前方到站)\s*:")


@dataclass(frozen=True)
class Passage:
    paragraph: Paragraph
    composition: Composition[SignEntry]
    # The English that a bilingual sign prints with this paragraph.
    printed_english: str = ""
    # The term that the paragraph was read as, if one character was misrecognized.
    corrected_text: str | None = None
    is_food: bool = False

    @property
    def text(self) -> str:
        return self.paragraph.normalized_text

    @property
    def english(self) -> str:
        """The translation, followed by the printed English where that says something else."""
        english = self.composition.english
        english = english if english.startswith(("www", "http")) else capitalize_first(english)
        tokens, printed_tokens = _list_tokens(english), _list_tokens(self.printed_english)
        new_tokens = printed_tokens - tokens
        is_paraphrase = new_tokens != printed_tokens and not any(map(str.isdigit, new_tokens))
        if not new_tokens or (is_paraphrase and not self.composition.is_word_by_word):
            return english
        return f"{english} ({self.printed_english})"


def _list_tokens(english: str) -> set[str]:
    return set(re.findall(r"[a-z]{3,}|\d+", english.lower()))


def read_passages(page: Page, translate_to_english: Translator) -> list[Passage]:
    """Return the passages of `page` from top to bottom, without stray marks."""
    paragraphs = _join_fragments(join_paragraphs(page.lines))
    passages = [translate_paragraph(paragraph, translate_to_english) for paragraph in paragraphs]
    passages = _attach_captions(passages)
    legible = [passage for passage in passages if not _is_noise(passage)]
    worded = [passage for passage in legible if _has_words(passage)]
    is_table = len(legible) - len(worded) > MAX_BARE_VALUE_COUNT
    return (worded if is_table else legible) or passages


def translate_paragraph(paragraph: Paragraph, translate_to_english: Translator) -> Passage:
    lexicon = load_sign_lexicon()
    text = _PLACE_COLON_PATTERN.sub(r"\1", paragraph.normalized_text.strip())
    printed_english = ""
    if has_han(text) and (caption := _TRAILING_ENGLISH_PATTERN.search(text)):
        text, printed_english = text[: caption.start()], caption[0]
    translate = partial(_translate_unknown_text, translate_to_english, lexicon.has_name_term(text))
    composition = lexicon.composer.compose_english(text, translate)
    if composition.coverage == 1 or not 1 < len(text) <= MAX_TERM_LENGTH:
        return Passage(paragraph, composition, printed_english)
    has_topic = any(match.entry.topic for match in composition.matches)
    if not has_topic and (food := _translate_dish(text)):
        composition = replace(composition, english=food, coverage=1, is_word_by_word=False)
        return Passage(paragraph, composition, printed_english, is_food=True)
    if corrected_text := lexicon.correct_term(text):
        composition = lexicon.composer.compose_english(corrected_text)
    return Passage(paragraph, composition, printed_english, corrected_text)


def _translate_unknown_text(
    translate_to_english: Translator, is_name: bool, text: str
) -> Translation:
    """Translate `text`, but spell out a business name rather than gloss its characters."""
    translation = translate_to_english(text)
    if translation.method != "gloss" or not 1 < len(text) <= MAX_TERM_LENGTH:
        return translation
    pairs = (text[index : index + 2] for index in range(len(text) - 1))
    has_word = any(map(load_dictionary().has_word, pairs))
    english = load_dish_lexicon().translate_food(text) if is_name else _translate_dish(text)
    if english is None and is_name and not has_word:
        english = romanize_name(text)
    return translation.model_copy(update={"target": english}) if english else translation


def _translate_dish(text: str) -> str | None:
    """Translate a listed dish only, since ordinary words such as 小心 also parse as food."""
    dish_lexicon = load_dish_lexicon()
    return dish_lexicon.translate_food(text) if dish_lexicon.is_known_dish(text) else None


def _join_fragments(paragraphs: Sequence[Paragraph]) -> list[Paragraph]:
    """Join nearby short paragraphs that form one term, such as 安全 and 出口 around an icon."""
    joined = dict(enumerate(paragraphs))
    texts = {
        index: paragraph.normalized_text.replace(" ", "") for index, paragraph in joined.items()
    }
    indexes = [i for i, text in texts.items() if has_han(text) and len(text) <= MAX_FRAGMENT_LENGTH]
    has_term = load_sign_lexicon().has_term
    for first, second in permutations(indexes, 2):
        if (
            first not in joined
            or second not in joined
            or not has_term(texts[first] + texts[second])
        ):
            continue
        if _is_adjacent(joined[first].lines[-1], joined[second].lines[0]):
            joined[first] = Paragraph(joined[first].lines + joined.pop(second).lines)
            texts[first] += texts[second]
    return list(joined.values())


def _is_adjacent(first: TextLine, second: TextLine) -> bool:
    is_in_order = second.left > first.center_x or second.top > first.center_y
    return is_in_order and _compute_gap(first, second) <= MAX_FRAGMENT_GAP * second.font_size


def _attach_captions(passages: Sequence[Passage]) -> list[Passage]:
    """Move each line of English words into the Chinese passage that it is printed against."""
    result = dict(enumerate(passages))
    chinese_indexes = [index for index, passage in result.items() if has_han(passage.text)]
    for index, caption in enumerate(passages):
        if has_han(caption.text) or not _is_caption_text(caption.text) or not chinese_indexes:
            continue
        line = caption.paragraph.lines[0]
        gap, owner_index = min(
            (_compute_caption_gap(passages[other].paragraph, line), other)
            for other in chinese_indexes
        )
        if gap <= MAX_CAPTION_GAP:
            owner = result[owner_index]
            printed_english = f"{owner.printed_english} {caption.text}".strip()
            result[owner_index] = replace(owner, printed_english=printed_english)
            del result[index]
    return list(result.values())


def _is_caption_text(text: str) -> bool:
    return bool(_ENGLISH_WORD_PATTERN.search(text)) and not re.search(r"\d{3}|www|\.c[no]", text)


def _compute_caption_gap(paragraph: Paragraph, line: TextLine) -> float:
    """Return the distance in font sizes. English usually follows its Chinese, so above is far."""
    gap = min(_compute_gap(own_line, line) for own_line in paragraph.lines) / paragraph.font_size
    return gap + MAX_CAPTION_GAP / 2 if line.center_y < paragraph.lines[0].top else gap


def _compute_gap(first: TextLine, second: TextLine) -> float:
    return max(
        first.left - second.right,
        second.left - first.right,
        first.top - second.bottom,
        second.top - first.bottom,
        0,
    )


def _has_words(passage: Passage) -> bool:
    return has_han(passage.text) or _ENGLISH_WORD_PATTERN.search(passage.text) is not None


def _is_noise(passage: Passage) -> bool:
    """Return whether `passage` is probably an arrow, a logo or a texture that was read as text."""
    characters = re.findall(r"\w", passage.text)
    is_uncertain = passage.paragraph.lines[0].confidence < MIN_ISOLATED_CONFIDENCE
    if has_han(passage.text):
        return len(characters) == 1 and (is_uncertain or passage.composition.coverage == 0)
    return not characters or is_uncertain
