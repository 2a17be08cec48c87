"""A chart parser that finds the cheapest phrase of each category over each span of a sentence.

Token `i` spans positions `2i` to `2i + 2`. An inflected word also reads as a marker and then
its base ("went" as "~ed go"), with the odd position between them, so that the pattern
"~ed <action>" matches the past tense of every action.
"""

import heapq
import itertools
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field

from mingbai.translation.grammar import Grammar, Rule, TrieNode
from mingbai.translation.inflection import find_base_forms
from mingbai.translation.tokens import Token

POSITIONS_PER_TOKEN = 2
# Parsing takes time in the square of the phrase length, so a longer sentence gets shorter phrases:
# the limit is PHRASE_TOKEN_BUDGET divided by its token count, within these bounds.
PHRASE_TOKEN_BUDGET = 900
MIN_PHRASE_TOKEN_LIMIT = 8
MAX_PHRASE_TOKEN_LIMIT = 36
BASE_FORM_COST = 0.05
MEASURE_WORD_MARKER = "~mw"
MEASURE_WORDS = frozenset("个张只件条本位间辆把台部家支根颗座趟道块头首封棵场名幅顶副枚班节")


@dataclass(frozen=True, slots=True)
class Phrase:
    """A span and its translation: `template` with its slots filled by `children`."""

    category: str
    start: int
    end: int
    template: str
    cost: float = 1
    children: Mapping[str, "Phrase"] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class _Edge:
    symbol: str
    end: int
    cost: float = 0


def create_leaf(
    category: str, start_index: int, end_index: int, text: str, cost: float = 1
) -> Phrase:
    """Return a phrase over the tokens from `start_index` up to `end_index`."""
    start, end = start_index * POSITIONS_PER_TOKEN, end_index * POSITIONS_PER_TOKEN
    return Phrase(category, start, end, text, cost)


class _Agenda:
    """A priority queue of the cheapest phrase at `start` for each category and end."""

    def __init__(self, start: int, boundary_cost: float) -> None:
        self.start = start
        self._boundary_cost = boundary_cost
        self._heap: list[tuple[float, int, Phrase]] = []
        self._best: dict[tuple[str, int], Phrase] = {}
        self._counter = itertools.count()

    def add_leaf(self, leaf: Phrase) -> None:
        if self._is_cheapest(leaf.category, leaf.end, leaf.cost):
            self._push_phrase(leaf)

    def add_match(self, rule: Rule, end: int, children: tuple[Phrase, ...], cost: float) -> None:
        cost += rule.cost + self._boundary_cost
        if self._is_cheapest(rule.category, end, cost):
            slots = dict(zip(rule.slots, children, strict=True))
            self._push_phrase(Phrase(rule.category, self.start, end, rule.template, cost, slots))

    def pop_phrases(self) -> Iterator[Phrase]:
        """Yield the phrases in order of cost, including those that are added meanwhile."""
        while self._heap:
            phrase = heapq.heappop(self._heap)[-1]
            if self._best[phrase.category, phrase.end] is phrase:
                yield phrase

    def _is_cheapest(self, category: str, end: int, cost: float) -> bool:
        best = self._best.get((category, end))
        return best is None or cost < best.cost

    def _push_phrase(self, phrase: Phrase) -> None:
        self._best[phrase.category, phrase.end] = phrase
        heapq.heappush(self._heap, (phrase.cost, next(self._counter), phrase))


class Chart:
    """Every phrase of `tokens`, built from `grammar` and the `leaves` that it does not list.

    `boundary_costs` penalizes a phrase that starts at one of its positions.
    """

    def __init__(
        self,
        grammar: Grammar,
        tokens: Sequence[Token],
        leaves: Iterable[Phrase],
        *,
        is_exact: bool,
        boundary_costs: Mapping[int, float] | None = None,
    ) -> None:
        self.tokens = tokens
        self.end = len(tokens) * POSITIONS_PER_TOKEN
        token_limit = min(PHRASE_TOKEN_BUDGET // max(len(tokens), 1), MAX_PHRASE_TOKEN_LIMIT)
        self._max_span = max(token_limit, MIN_PHRASE_TOKEN_LIMIT) * POSITIONS_PER_TOKEN
        self._root = grammar.root
        self._is_exact = is_exact
        self._boundary_costs = boundary_costs or {}
        self._edges = _create_edges(grammar, tokens)
        self._phrases: list[dict[str, list[Phrase]]] = [{} for _ in range(self.end + 1)]
        leaves_by_start = defaultdict(list)
        for leaf in leaves:
            leaves_by_start[leaf.start].append(leaf)
        for start in reversed(range(self.end)):
            self._parse_from(start, leaves_by_start[start])

    def get_phrases(self, start: int) -> list[Phrase]:
        return [phrase for phrases in self._phrases[start].values() for phrase in phrases]

    def _parse_from(self, start: int, leaves: list[Phrase]) -> None:
        """Add the phrases at `start`, cheapest first. Those at later positions are complete."""
        agenda = _Agenda(start, self._boundary_costs.get(start, 0))
        for leaf in leaves:
            agenda.add_leaf(leaf)
        self._extend_match(agenda, self._root, start, (), 0)
        for phrase in agenda.pop_phrases():
            self._phrases[start].setdefault(phrase.category, []).append(phrase)
            if node := self._root.by_category.get(phrase.category):
                self._extend_match(agenda, node, phrase.end, (phrase,), phrase.cost)

    def _extend_match(
        self,
        agenda: _Agenda,
        node: TrieNode,
        position: int,
        children: tuple[Phrase, ...],
        cost: float,
    ) -> None:
        """Add to `agenda` each rule at or below `node` that matches from `position` on."""
        max_end = agenda.start + self._max_span
        if position > max_end:
            return
        for rule in node.rules:
            if rule.is_exact or not self._is_exact:
                agenda.add_match(rule, position, children, cost)
        for edge in self._edges[position]:
            if child := node.by_symbol.get(edge.symbol):
                self._extend_match(agenda, child, edge.end, children, cost + edge.cost)
        phrases_by_category = self._phrases[position]
        for category, child in node.by_category.items():
            for phrase in phrases_by_category.get(category, ()):
                if phrase.end <= max_end:
                    self._extend_match(
                        agenda, child, phrase.end, (*children, phrase), cost + phrase.cost
                    )


def _create_edges(grammar: Grammar, tokens: Sequence[Token]) -> list[list[_Edge]]:
    """Return the symbols that can be read at each position."""
    edges: list[list[_Edge]] = []
    for index, token in enumerate(tokens):
        middle, end = index * POSITIONS_PER_TOKEN + 1, (index + 1) * POSITIONS_PER_TOKEN
        start_edges, middle_edges = [_Edge(token.text, end)], []
        if token.text in MEASURE_WORDS:
            start_edges.append(_Edge(MEASURE_WORD_MARKER, end))
        if token.text == "'s":
            start_edges.append(_Edge("be", end, BASE_FORM_COST))
        for base, form in find_base_forms(token.text) if grammar.language == "en" else []:
            if form in ("s", "pl"):
                start_edges.append(_Edge(base, end, BASE_FORM_COST))
            else:
                start_edges.append(_Edge(f"~{form}", middle, BASE_FORM_COST))
                middle_edges.append(_Edge(base, end))
        edges += [start_edges, middle_edges]
    return [*edges, []]
