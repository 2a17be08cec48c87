"""Pinyin of a food name, grouped by its components and not by a general word list."""

import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import groupby

from mingbai.chinese import MAX_UNSPLIT_WORD_LENGTH, WORD_CACHE_SIZE, convert_to_pinyin
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import Term
from mingbai.lexicon.term_index import TermIndex

_SPACE_BEFORE_VOWEL_PATTERN = re.compile(" (?=[aāáǎàeēéěèoōóǒò])")


def convert_name_to_pinyin(name: str, components: TermIndex[Term]) -> str:
    """Return the pinyin of the normalized `name`: gōngbǎo jīdīng, xīhóngshì chǎo jīdàn."""
    groups: list[str] = []
    for is_word, run in groupby(_split_words(name, components), key=_is_word):
        texts = list(run)
        # One-character components are often a figurative word (狮子头), which jieba groups better.
        groups += map(_convert_word, texts) if is_word else [_convert_text("".join(texts))]
    return " ".join(filter(None, groups))


def _split_words(name: str, components: TermIndex[Term]) -> Iterator[str]:
    """Yield the components of `name`, with a leading method as a word of its own: 炒, 鸡蛋."""
    terms_by_text = components.values_by_term
    for term in segment_text(name, components):
        first, remainder = term.text[0], term.text[1:]
        has_method = first in terms_by_text and terms_by_text[first].role == "method"
        if has_method and len(remainder) > 1 and remainder in terms_by_text:
            yield from (first, remainder)
        else:
            yield term.text


def _is_word(text: str) -> bool:
    return 1 < len(text) <= MAX_UNSPLIT_WORD_LENGTH and not any(map(str.isascii, text))


def _convert_word(word: str) -> str:
    return _SPACE_BEFORE_VOWEL_PATTERN.sub("'", _convert_text(word)).replace(" ", "")


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _convert_text(text: str) -> str:
    """Return the pinyin of `text`, or its Latin words and numbers if it has no Han."""
    return convert_to_pinyin(text) or " ".join(re.findall(r"[\w.]*\w", text))
