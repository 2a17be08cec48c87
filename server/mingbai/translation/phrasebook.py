"""Exact translation: a sentence that the phrasebook's entries cover completely."""

from collections.abc import Iterator, Sequence

from mingbai.chinese import has_han
from mingbai.translation.chart import POSITIONS_PER_TOKEN, Chart, Phrase, create_leaf
from mingbai.translation.clause_boundaries import can_end_without_comma
from mingbai.translation.grammar import CLAUSE_CATEGORIES, Grammar, load_grammar
from mingbai.translation.quantities import find_quantities
from mingbai.translation.rendering import remove_article, render_phrase
from mingbai.translation.sentences import QUESTION_MARKS, join_clauses
from mingbai.translation.tokens import COMMA, TARGET_LANGUAGES, Language, Token
from mingbai.translation.words import find_dishes, segment_words

# A noun, price or time that is a whole utterance.
TERM_CATEGORY = "term"
CLAUSE_COST = 5
DISH_COST = 1.5
NAME_COST = 2
MAX_SENTENCE_TOKENS = 60


def match_phrasebook(tokens: Sequence[Token], language: Language, mark: str) -> str | None:
    """Return the translation from `language` of the sentence `tokens`, which `mark` ends."""
    if len(tokens) > MAX_SENTENCE_TOKENS:
        return None
    grammar = load_grammar(language)
    chart = Chart(grammar, tokens, find_exact_leaves(tokens, grammar), is_exact=True)
    target_language = TARGET_LANGUAGES[language]
    clauses = _find_clauses(chart, is_punctuated=bool(mark))
    terms = [p for p in chart.get_phrases(0) if p.category == TERM_CATEGORY and p.end == chart.end]
    if terms and (not clauses or len(clauses) > 1 or terms[0].cost < clauses[0].cost):
        return remove_article(render_phrase(terms[0], target_language))
    if not clauses:
        return None
    texts = [render_with_courtesy(clause, tokens, target_language) for clause in clauses]
    if mark == "?" and language == "en" and not any(t.endswith(QUESTION_MARKS) for t in texts):
        texts[-1] += "吗？"
    return join_clauses(texts, target_language)


def render_with_courtesy(phrase: Phrase, tokens: Sequence[Token], language: Language) -> str:
    """Render `phrase` in `language`, restoring a Chinese 请 that tokenization dropped."""
    text = render_phrase(phrase, language)
    follows_please = tokens[phrase.start // POSITIONS_PER_TOKEN].follows_please
    if language == "en" and follows_please and "please" not in text and not text.endswith("?"):
        return f"please {text}"
    return text


def find_exact_leaves(tokens: Sequence[Token], grammar: Grammar) -> list[Phrase]:
    """Return the phrases that no file lists: quantities, names and the dish lexicon's dishes."""
    leaves = [
        create_leaf(quantity.category, quantity.start, quantity.end, quantity.text)
        for quantity in find_quantities(tokens, grammar.language)
    ]
    leaves += _find_names(tokens, grammar)
    if grammar.language == "zh":
        dishes = find_dishes(segment_words(tokens), is_exact=True)
        leaves += [create_leaf("food", dish.start, dish.end, en, DISH_COST) for dish, en in dishes]
    return leaves


def _find_names(tokens: Sequence[Token], grammar: Grammar) -> Iterator[Phrase]:
    """Yield each run of words that stays as it is: a proper name or text in the target script."""
    start = 0
    for end in range(len(tokens) + 1):
        if end < len(tokens) and _is_name(tokens[end], grammar):
            continue
        if start < end:
            text = " ".join(token.surface for token in tokens[start:end])
            yield create_leaf("name", start, end, text, NAME_COST)
            if has_han(text):
                yield create_leaf("item", start, end, text)
        start = end + 1


def _is_name(token: Token, grammar: Grammar) -> bool:
    if grammar.language == "zh":
        return token.surface.isascii() and token.surface.isalpha()
    is_unknown_name = token.surface.istitle() and token.text not in grammar.symbols
    return has_han(token.text) or (is_unknown_name and token.text.isalpha())


def _find_clauses(chart: Chart, *, is_punctuated: bool) -> list[Phrase]:
    """Return the cheapest sequence of clauses that covers the sentence, or an empty list."""
    best: dict[int, tuple[float, list[Phrase]]] = {0: (0, [])}
    for start in range(0, chart.end, POSITIONS_PER_TOKEN):
        if start not in best:
            continue
        cost, clauses = best[start]
        for phrase in chart.get_phrases(start):
            if phrase.category not in CLAUSE_CATEGORIES:
                continue
            end = _find_next_clause_start(chart, phrase, is_punctuated)
            total_cost = cost + phrase.cost + CLAUSE_COST
            if end is not None and (end not in best or total_cost < best[end][0]):
                best[end] = (total_cost, [*clauses, phrase])
    return best[chart.end][1] if chart.end in best else []


def _find_next_clause_start(chart: Chart, clause: Phrase, is_punctuated: bool) -> int | None:
    """Return the position after `clause` and its comma, or None if it cannot end there."""
    if clause.end == chart.end:
        return clause.end
    if clause.end % POSITIONS_PER_TOKEN:
        return None
    if chart.tokens[clause.end // POSITIONS_PER_TOKEN].text == COMMA:
        return clause.end + POSITIONS_PER_TOKEN
    return clause.end if not is_punctuated and can_end_without_comma(clause, chart.tokens) else None
