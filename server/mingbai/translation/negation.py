"""Counts the negations of a sentence, and finds what they apply to."""

import re
from collections.abc import Sequence

from mingbai.translation.tokens import Language, Token

# Negative in form only, and A-not-A questions.
_FALSE_NEGATION_PATTERNS = {
    "en": re.compile(r"\b(?:not only|or not|no\.? ?[0-9]|no wonder|no matter|not agree more)\b"),
    "zh": re.compile(
        r"(?<![不没])(\w)[不没]\1|对不起|不好意思|不错|(?<![^,])不过(?!敏)|不小心|不仅|不但|不管|不然"
        r"|不幸|差不多|不少|不得不|不锈钢|了不起|不断|怪不得|说不定|没错"
        r"|[特分区告性级类识差个]别|别[的人处墅]|无[线论聊锡]"
    ),
}
# The other language may use a negation for one of these, but need not.
_IDIOM_PATTERNS = {
    "en": re.compile(
        r"\b(?:not too much|no problem|never mind|no worries|not worry|not wait to|not bad"
        r"|nothing (?:but|except)"
        r"|no (?:later|more) than|why (?:do )?not|not(?=(?: \w+){1,4} until)"
        r"|not?(?=(?: \w+){0,2} (?:anything|allergies) (?:except|but|other than|apart from))"
        r"|^no(?= , .*\b(?:no|not)\b)|(?<=, )\w+ not (?:it|you|there|they|he|she|we)$)\b"
    ),
    "zh": re.compile(
        r"没(?:问题|关系|事)|不客气|不用谢|不久|不如|不见了?$|迫不及待|忍不住|[别不]要?忘"
        r"|(?<=[了过])没有?$|不到(?=[0-9一二两三四五十半])"
    ),
}
_NEGATION_PATTERNS = {
    "en": re.compile(r"\b(?:no|not|never|without|none|nothing|nobody|neither)\b"),
    "zh": re.compile("[不没别勿]|无法|禁止|严禁"),
}
# These rule something out, so they can translate the negation of an ingredient or a number.
_EXCLUSIONS = {
    "en": r"nor|(?<!be )free|non\w*|\w+less|prohibit\w+|forbid\w*|banned|avoid\w*|intoleran\w+"
    r"|dislike\w*|hate\w*|(?:leave|left|take)(?: \w+){0,2} out|sold out|out of|except|skip|hold"
    r"|omit\w*"
    r"|remove\w*|instead of|rather than|hardly|barely|less than|under|at most|up to|mild|stop\w*",
    "zh": "[无未禁否莫忌戒]|非(?!常)|免(?!费)|拒绝|[去拿]掉|除|讨厌|最多|以内|卖完|售罄",
}
# These can translate any other negation.
_NEGATIVE_WORDS = {
    "en": r"free|un(?!der|til|i[^m]|cle)\w+|in(?:valid|correct|sufficient|conven\w+|edible)"
    r"|im(?:possible|polite)|disagree\w*|fail\w*|refuse\w*|wrong|bad|poor|miss\w+|gone|lost|sick|ill"
    r"|different|dead|died|broken|closed|keep (?:\w+ )?(?:off|out|away)|too \w+ to|too late"
    r"|rather|lack\w*|doubt|rarely|seldom|short of|yet to",
    "zh": "止步|难以|很难|很少|失败|坏|缺|错|放心|算了",
}
_EXCLUSION_PATTERNS = {
    "en": re.compile(rf"\b(?:{_EXCLUSIONS['en']})\b"),
    "zh": re.compile(_EXCLUSIONS["zh"]),
}
_NEGATIVE_WORD_PATTERNS = {
    "en": re.compile(rf"\b(?:{_EXCLUSIONS['en']}|{_NEGATIVE_WORDS['en']})\b"),
    "zh": re.compile(f"{_EXCLUSIONS['zh']}|{_NEGATIVE_WORDS['zh']}"),
}
# A negation, and the verbs and adverbs between it and a term ("{}") that it certainly applies to.
_DIRECT_NEGATION_TEMPLATES = {
    "en": r"\b(?:no|not|never|without) (?:(?:be|have|contain|eat|drink|want|add|put|use|very) )*"
    r"{0}|{0} free\b",
    "zh": "[不没无别勿][是有含放加要能可以吃喝用带很任何]*{0}",
}
_CLAUSE_BOUNDARY_PATTERNS = {
    "en": re.compile(r",|\b(?:but|and|because|so|although)\b"),
    "zh": re.compile(",|但是?|可是|而是|因为|所以"),
}
# A segment without one of these continues a list: "no peanuts, sesame or shrimp".
_PREDICATE_PATTERNS = {
    "en": re.compile(r"\b(?:i|it|we|be|was|have|contain\w*|can|do|no|not|without)\b"),
    "zh": re.compile("[是有含放加用吃喝要能不没]|可以"),
}


class Negations:
    """The negations of the sentence `tokens`."""

    def __init__(self, tokens: Sequence[Token], language: Language) -> None:
        self._language = language
        text = (" " if language == "en" else "").join(token.text for token in tokens)
        text = _FALSE_NEGATION_PATTERNS[language].sub(" ", text)
        self._text, self._idiom_count = _IDIOM_PATTERNS[language].subn(" ", text)
        self._clauses = _split_scopes(text, language)
        self.count = len(_NEGATION_PATTERNS[language].findall(self._text))

    def get_max_count(self) -> int:
        """Return how many negations a faithful translation can have."""
        count = self.count + len(_NEGATIVE_WORD_PATTERNS[self._language].findall(self._text))
        # One "not" covers a whole list, where Chinese repeats 不 for each item.
        if count and (lists := re.findall(r"(?:, \w+ (?:\w+ )?)*(?:, )?\bor\b", self._text)):
            count += sum(items.count(",") + 1 for items in lists)
        return count + self._idiom_count

    def is_negated(self, term_pattern: str) -> bool:
        """Return whether a negation certainly applies to a match of `term_pattern`."""
        pattern = _DIRECT_NEGATION_TEMPLATES[self._language].format(term_pattern)
        return re.search(pattern, self._text) is not None

    def is_affirmed(self, term_pattern: str) -> bool:
        """Return whether `term_pattern` matches, and only in clauses that negate nothing."""
        clauses = [clause for clause in self._clauses if re.search(term_pattern, clause)]
        patterns = _NEGATION_PATTERNS[self._language], _EXCLUSION_PATTERNS[self._language]
        return bool(clauses) and not any(
            pattern.search(clause) for clause in clauses for pattern in patterns
        )


def _split_scopes(text: str, language: Language) -> list[str]:
    """Return the clauses of `text`, with each list inside the clause that it belongs to."""
    clauses: list[str] = []
    has_predicate = False
    for segment in _CLAUSE_BOUNDARY_PATTERNS[language].split(text):
        is_clause = _PREDICATE_PATTERNS[language].search(segment) is not None
        if not clauses or (is_clause and has_predicate):
            clauses.append(segment)
        else:
            clauses[-1] += f",{segment}"
        has_predicate |= is_clause
    return clauses
