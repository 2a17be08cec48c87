"""Selection of the blocks that are worth translating: no OCR noise, and the main text first."""

import re
from collections.abc import Sequence

from mingbai.chinese import HAN_PATTERN, has_han
from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.phrases import PROHIBITION_PATTERN
from mingbai.lexicon.places import translate_place
from mingbai.lexicon.signs import URGENT_CATEGORIES, load_sign_lexicon
from mingbai.scan.sign.blocks import ENGLISH_WORD_PATTERN, Block
from mingbai.scan.sign.correction import correct_text

MAX_BLOCK_COUNT = 60
# More blocks of bare numbers and codes than this are a table, which needs no translation.
MAX_BARE_VALUE_COUNT = 8
# The OCR confidence at which text is believed without a term to support it.
MIN_UNSUPPORTED_CONFIDENCE = 0.8
# Fewer characters that form no word are usually a logo, an arrow or a texture.
MIN_UNKNOWN_HAN_COUNT = 3
MIN_UNKNOWN_LATIN_COUNT = 8
# Fewer random letters often spell a word of the general dictionary.
MIN_RARE_WORD_LENGTH = 5
# A block's priority is its font size times one of these.
URGENT_WEIGHT = 4.0
CHINESE_WEIGHT = 1.0
LATIN_WEIGHT = 0.4

# Characters that are a whole sign when they stand alone.
_STANDALONE_CHARACTERS = frozenset("推拉男女停慢让茶药面酒")


def has_readable_text(blocks: Sequence[Block]) -> bool:
    """Return whether `blocks` hold more than the spurious characters in any OCR result."""
    confident_text = "".join(
        block.text + block.printed_english
        for block in blocks
        if block.confidence >= MIN_UNSUPPORTED_CONFIDENCE and len(block.text) > 1
    )
    return (
        any(map(_has_known_word, blocks))
        or len(HAN_PATTERN.findall(confident_text)) >= MIN_UNKNOWN_HAN_COUNT
        or len(re.findall("[A-Za-z0-9]", confident_text)) >= MIN_UNKNOWN_LATIN_COUNT
    )


def remove_noise(blocks: Sequence[Block]) -> list[Block]:
    """Return `blocks` without OCR artifacts and the bare values of a table, unless that is all."""
    legible = [block for block in blocks if not _is_ocr_artifact(block)]
    with_words = [b for b in legible if has_han(b.text) or ENGLISH_WORD_PATTERN.search(b.text)]
    is_table = len(legible) - len(with_words) > MAX_BARE_VALUE_COUNT
    return (with_words if is_table else legible) or list(blocks)


def select_main_blocks(blocks: Sequence[Block]) -> list[Block]:
    """Return at most MAX_BLOCK_COUNT of `blocks`, in their order: warnings and large text."""
    if len(blocks) <= MAX_BLOCK_COUNT:
        return list(blocks)
    ranking = sorted(range(len(blocks)), key=lambda index: -_compute_priority(blocks[index]))
    return [blocks[index] for index in sorted(ranking[:MAX_BLOCK_COUNT])]


def _compute_priority(block: Block) -> float:
    categories = load_sign_lexicon().find_categories(block.text)
    if PROHIBITION_PATTERN.search(block.text) or categories.intersection(URGENT_CATEGORIES):
        return block.font_size * URGENT_WEIGHT
    return block.font_size * (CHINESE_WEIGHT if has_han(block.text) else LATIN_WEIGHT)


def _has_known_word(block: Block) -> bool:
    lexicon = load_sign_lexicon()
    english_words = ENGLISH_WORD_PATTERN.findall(f"{block.text} {block.printed_english}".lower())
    text = block.text.replace(" ", "")
    terms = lexicon.composer.terms.find_longest_matches(correct_text(text) or text)
    if any(len(match.term) > 1 for match in terms) or translate_place(text):
        return True
    if block.confidence < MIN_UNSUPPORTED_CONFIDENCE:
        return lexicon.find_english_topic(block.text) is not None
    han_text = "".join(HAN_PATTERN.findall(block.text))
    return (
        han_text in _STANDALONE_CHARACTERS
        or (len(set(han_text)) > 1 and load_dictionary().has_word(han_text))
        or any(map(_is_english_word, english_words))
        or (bool(han_text) and any(map(str.isdigit, block.text)))
    )


def _is_english_word(word: str) -> bool:
    is_in_dictionary = len(word) >= MIN_RARE_WORD_LENGTH and load_dictionary().get_chinese(word)
    return bool(is_in_dictionary) or word in load_sign_lexicon().english_words


def _is_ocr_artifact(block: Block) -> bool:
    characters = re.findall(r"\w", block.text)
    is_uncertain = block.confidence < MIN_UNSUPPORTED_CONFIDENCE
    if has_han(block.text):
        is_term = characters[:1] and characters[0] in load_sign_lexicon().terms
        return len(characters) == 1 and (is_uncertain or not is_term)
    return not characters or (is_uncertain and not _has_known_word(block))
