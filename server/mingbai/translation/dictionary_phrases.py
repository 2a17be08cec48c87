"""Phrases for the words that only CC-CEDICT or the dish lexicon knows. None is exact."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

import rjieba

from mingbai.chinese import has_han, romanize_name
from mingbai.lexicon.dictionary import MAX_WORD_LENGTH, load_dictionary
from mingbai.translation.chart import Phrase, create_leaf
from mingbai.translation.grammar import load_grammar
from mingbai.translation.inflection import find_base_forms
from mingbai.translation.tokens import Token
from mingbai.translation.words import Word, find_dishes

DICTIONARY_WORD_COST = 2.5
BASE_FORM_WORD_COST = 2.6
PROPER_NOUN_COST = 3
COMPOSED_DISH_COST = 3.5
ROMANIZED_NAME_COST = 5
UNKNOWN_NOUN_COST = 8

# Keyed by the first letter of jieba's part-of-speech tag.
_CATEGORIES_BY_TAG = {"n": "thing", "v": "thing", "a": "adjective"}
_NAME_TAGS = frozenset({"nr", "nrt", "ns"})
_CRITICAL_CHARACTER_PATTERN = re.compile("[肉鱼虾蟹贝蛋奶豆麦面酒鸡鸭牛羊猪不没无]")
_NEGATIVE_SENSE_PATTERN = re.compile(r"\b(?:no|not|never|without|cannot|un|in|im|dis)|n't|less\b")
# With one of these, two words are a grammatical construction and not a dictionary term.
_FUNCTION_WORDS = frozenset(
    re.findall(
        r"\w+",
        "be was do have to in on at of for with and or not no it i you me my this that what so",
    )
)


def find_chinese_phrases(tokens: Sequence[Token], words: Sequence[Word]) -> Iterator[Phrase]:
    texts = [token.text for token in tokens]
    for start in range(len(texts)):
        for end in range(start + 1, min(len(texts), start + MAX_WORD_LENGTH) + 1):
            word = "".join(texts[start:end])
            if sense := _look_up_chinese(word):
                category = "verb" if sense.startswith("to ") else _get_category(word, sense)
                english = sense.removeprefix("to ")
                yield create_leaf(category, start, end, english, DICTIONARY_WORD_COST)
    for dish, english in find_dishes(words, is_exact=False):
        yield create_leaf("food", dish.start, dish.end, english, COMPOSED_DISH_COST)
    for name in filter(_is_unlisted_name, words):
        english = romanize_name(name.text)
        yield create_leaf("name", name.start, name.end, english, ROMANIZED_NAME_COST)


def _look_up_chinese(word: str) -> str | None:
    """Return the sense of `word`, unless the vocabulary and the grammar translate it better."""
    dictionary, grammar = load_dictionary(), load_grammar("zh")
    if not dictionary.has_word(word) or not has_han(word) or grammar.has_term(word):
        return None
    sense = dictionary.get_first_sense(word)
    # The dictionary lists only the idiom: 不想 is "unexpectedly".
    is_negated_term = word[0] in "不没" and grammar.has_term(word[1:])
    if is_negated_term and (len(word) == 2 or not _NEGATIVE_SENSE_PATTERN.search(sense or "")):
        return None
    return sense


def _is_unlisted_name(word: Word) -> bool:
    """Return whether `word` is a name whose pinyin would hide no known word, food or negation."""
    pairs = (word.text[index : index + 2] for index in range(len(word.text) - 1))
    return (
        word.tag in _NAME_TAGS
        and not load_dictionary().has_word(word.text)
        and not any(map(load_grammar("zh").has_term, pairs))
        and not _CRITICAL_CHARACTER_PATTERN.search(word.text)
    )


def _get_category(chinese: str, english: str) -> str:
    tag = rjieba.tag(chinese, False)[-1][1]
    if tag in _NAME_TAGS and not english.islower():
        return "place" if tag == "ns" else "name"
    return _CATEGORIES_BY_TAG.get(tag[:1], "word")


def find_english_phrases(tokens: Sequence[Token]) -> Iterator[Phrase]:
    is_shouted = " ".join(token.surface for token in tokens).isupper()
    known_words = load_grammar("en").symbols
    for index, token in enumerate(tokens):
        if not token.text.isalpha() or not token.text.isascii():
            continue
        is_unknown = token.text not in known_words
        if is_unknown:
            yield create_leaf("thing", index, index + 1, token.surface, UNKNOWN_NOUN_COST)
            if name := load_dictionary().get_chinese(token.text.title()):
                yield create_leaf("thing", index, index + 1, name, PROPER_NOUN_COST)
        if is_unknown and index and token.surface[0].isupper() and not is_shouted:
            continue
        yield from _look_up_english([token.text], index)
        pair = [token.text for token in tokens[index : index + 2]]
        if len(pair) == 2 and _FUNCTION_WORDS.isdisjoint(pair):
            yield from _look_up_english(pair, index)


def _look_up_english(words: list[str], start: int) -> Iterator[Phrase]:
    """Yield the dictionary's noun, adjective and verb for `words`, which may be inflected."""
    dictionary, grammar = load_dictionary(), load_grammar("en")
    readings = _get_base_readings(words)
    if any(grammar.has_term(base_words) for base_words, _ in readings):
        return
    for base_words, follows_marker in readings:
        term = " ".join(base_words)
        cost = DICTIONARY_WORD_COST if base_words == words else BASE_FORM_WORD_COST
        for sense in (term, f"to {term}"):
            if chinese := dictionary.get_chinese(sense):
                category = _get_category(chinese, term) if sense == term else "verb"
                leaf = create_leaf(category, start, start + len(words), chinese, cost)
                yield replace(leaf, start=leaf.start + follows_marker)


def _get_base_readings(words: list[str]) -> list[tuple[list[str], bool]]:
    """Return `words` and its base forms, each with whether the chart reads a marker before it."""
    first, last = find_base_forms(words[0]), find_base_forms(words[-1])
    return [
        (words, False),
        *(([base, *words[1:]], form != "s") for base, form in first if form != "pl"),
        *(([*words[:-1], base], False) for base, form in last if form == "pl"),
    ]
