"""Where a clause of unpunctuated text, as from speech, certainly ends."""

import re
from collections.abc import Sequence
from itertools import takewhile

from mingbai.translation.chart import POSITIONS_PER_TOKEN, Phrase
from mingbai.translation.tokens import COMMA, Token

# A shorter remainder may be the predicate of what precedes it: 不辣的没有 is "there is nothing
# mild", not "it is not spicy" and then "no".
MIN_REMAINDER_TOKENS = 4

_OPENERS = frozenset({"i", "we", "thank", "thanks", "sorry", "我", "谢"})
_CLOSERS = frozenset({"吗", "了"})
# These take what follows as their object: 不能保证没有花生 is one clause.
_INCOMPLETE_ENDING_PATTERN = re.compile(
    r"(?:\b(?:know|think|sure|understand|remember|forget|forgot|agree|worry|mind|guarantee)"
    r"|[道定是楚得证说心意懂白忘]|[忘说] 了|. . 的)$"
)
# A negation or a modal verb may extend over what follows: "no peanuts are in it" is not "no" and
# then "peanuts are in it".
_OPEN_SCOPE_PATTERN = re.compile(r"\b(?:no|not|never)\b|[不没别]|[有要用能以的]$")


def takes_complement(clause: Phrase, tokens: Sequence[Token]) -> bool:
    """Return whether the text after `clause` may be its object."""
    return _INCOMPLETE_ENDING_PATTERN.search(_get_source_text(clause, tokens)) is not None


def can_end_without_comma(clause: Phrase, tokens: Sequence[Token]) -> bool:
    """Return whether the token after `clause`, which is not a comma, starts another clause."""
    if takes_complement(clause, tokens):
        return False
    following = tokens[clause.end // POSITIONS_PER_TOKEN :]
    if following[0].text in _OPENERS or following[0].follows_please:
        return True
    remainder = list(takewhile(lambda token: token.text != COMMA, following))
    if len(remainder) < MIN_REMAINDER_TOKENS:
        return False
    text = _get_source_text(clause, tokens)
    is_fixed_phrase = not clause.children and clause.category == "statement" and " " in text
    return text[-1] in _CLOSERS or (is_fixed_phrase and not _OPEN_SCOPE_PATTERN.search(text))


def _get_source_text(phrase: Phrase, tokens: Sequence[Token]) -> str:
    start, end = phrase.start // POSITIONS_PER_TOKEN, phrase.end // POSITIONS_PER_TOKEN
    return " ".join(token.text for token in tokens[start:end])
