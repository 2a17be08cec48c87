"""Chinese words and dish names over a sentence's character tokens."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

import rjieba

from mingbai.chinese import has_han
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.translation.tokens import COMMA, Token

MAX_DISH_WORDS = 3
DISH_CACHE_SIZE = 4096

# The dish lexicon skips what it cannot read: it would compose 猪肉是牛肉 as "beef with pork".
_GRAMMAR_WORD_PATTERN = re.compile("[是不没有无别只除但或的了吗]")


@dataclass(frozen=True)
class Word:
    """Tokens `start` up to `end`."""

    start: int
    end: int
    text: str
    tag: str = ""
    """jieba's part of speech."""


def segment_words(tokens: Sequence[Token]) -> list[Word]:
    """Return the words of Han characters in the Chinese sentence `tokens`."""
    characters = "".join(token.text[0] if has_han(token.text) else COMMA for token in tokens)
    words, start = [], 0
    for text, tag in rjieba.tag(characters):
        if has_han(text):
            words.append(Word(start, start + len(text), text, tag))
        start += len(text)
    return words


def find_dishes(words: Sequence[Word], *, is_exact: bool) -> Iterator[tuple[Word, str]]:
    """Yield runs of `words` that name a food, with their English.

    Unless `is_exact`, that includes names that the dish lexicon composes from their parts.
    """
    for index, first in enumerate(words):
        name = ""
        for word in words[index : index + MAX_DISH_WORDS]:
            if word.start != first.start + len(name):
                break
            name += word.text
            if english := _translate_dish(name, is_exact):
                yield Word(first.start, word.end, name), english


@lru_cache(maxsize=DISH_CACHE_SIZE)
def _translate_dish(name: str, is_exact: bool) -> str | None:
    lexicon = load_dish_lexicon()
    if len(name) < 2 or _GRAMMAR_WORD_PATTERN.search(name):
        return None
    if is_exact and not lexicon.is_known_dish(name):
        return None
    english = lexicon.translate_food(name)
    # A note in parentheses is a quantity or a request, which the grammar reads itself.
    return english if english and "(" not in english else None
