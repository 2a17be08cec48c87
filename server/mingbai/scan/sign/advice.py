"""The title, the meaning and the next steps of a sign."""

import re
import textwrap
from collections.abc import Sequence
from dataclasses import dataclass

from mingbai.lexicon.dictionary import load_dictionary
from mingbai.lexicon.signs import URGENT_CATEGORIES
from mingbai.scan.schemas import CardId
from mingbai.scan.sign.findings import MAX_PHRASE_LENGTH, Finding, find_prominent_passage
from mingbai.scan.sign.passages import Passage

MAX_SUMMARY_LENGTH = 200
MAX_GLOSS_LENGTH = 80
MAX_QUOTED_PHRASE_COUNT = 3
MIN_LISTED_RULE_COUNT = 3
MIN_LISTED_RULE_SIZE_RATIO = 0.75
MIN_DIRECTORY_FLOOR_COUNT = 2
MIN_DIRECTORY_PASSAGE_COUNT = 6
# A gloss is worth a title if entries cover this share of it, or if it is one short word.
MIN_TITLE_COVERAGE = 0.5
MAX_TITLE_WORD_LENGTH = 3

CONFIRM_STEP = "Check with staff if it matters. Part of this sign is only translated word by word."

_RULE_CATEGORIES = ("danger", "rule")
_FLOOR_PATTERN = re.compile(r"(?:B\d|\d{1,2}F|F\d{1,2}|[\d一二三四五六七八九十]{1,2}[楼层])")


@dataclass(frozen=True)
class Advice:
    title: str
    summary: str
    steps: tuple[str, ...]
    card_id: CardId | None = None


def build_advice(passages: Sequence[Passage], all_findings: Sequence[Finding]) -> Advice:
    findings = [finding for finding in all_findings if not finding.is_background]
    if not findings:
        return _build_quotation_advice(find_prominent_passage(passages))
    main = findings[0]
    if _is_directory(passages) and main.topic.category not in URGENT_CATEGORIES:
        return Advice(
            title="Floor directory",
            summary="This directory lists what is on each floor.",
            steps=("Find your floor in the list below. 1F is the ground floor.",),
        )
    rules = _list_rules(main, findings)
    others = [f.topic for f in findings if f.topic.category in URGENT_CATEGORIES and f.topic.title]
    steps = [main.topic.steps[0], *(topic.steps[0] for topic in others), *main.topic.steps[1:]]
    if main.passage.composition.is_word_by_word and main.topic.category != "name":
        steps.append(CONFIRM_STEP)
    if len(rules) >= MIN_LISTED_RULE_COUNT:
        title = "Rules and warnings"
        summary = f"This sign lists rules, including: {'; '.join(rules[:MAX_QUOTED_PHRASE_COUNT])}."
    else:
        title = main.topic.title or _shorten_title(main.phrase)
        summary = _build_summary(main, findings)
    return Advice(
        title=title,
        summary=summary,
        steps=tuple(dict.fromkeys(steps)),
        card_id=next((t.card_id for t in (main.topic, *others) if t.card_id), None),
    )


def _list_rules(main: Finding, findings: Sequence[Finding]) -> list[str]:
    """Return one phrase per passage that states a rule or a danger as prominently as `main`."""
    if main.topic.category not in _RULE_CATEGORIES or main.topic.card_id:
        return []
    min_font_size = MIN_LISTED_RULE_SIZE_RATIO * main.passage.block.font_size
    phrases_by_passage: dict[int, str] = {}
    for finding in findings:
        is_prominent = finding.passage.block.font_size >= min_font_size
        if finding.topic.category in _RULE_CATEGORIES and is_prominent:
            phrases_by_passage.setdefault(id(finding.passage), _strip_end_mark(finding.phrase))
    return list(dict.fromkeys(phrases_by_passage.values()))


def _is_directory(passages: Sequence[Passage]) -> bool:
    floors = {floor[0] for passage in passages if (floor := _FLOOR_PATTERN.match(passage.text))}
    return len(floors) >= MIN_DIRECTORY_FLOOR_COUNT and len(passages) >= MIN_DIRECTORY_PASSAGE_COUNT


def _build_summary(main: Finding, findings: Sequence[Finding]) -> str:
    """Return the topic's meaning, or the sign's own sentence where that has the specifics."""
    passage = main.passage
    has_specifics = any(match.slots for match in passage.composition.matches)
    is_quotable = (
        not passage.composition.is_word_by_word and len(passage.english) <= MAX_SUMMARY_LENGTH
    )
    if has_specifics and is_quotable and main.topic.title and main.topic.category == "disruption":
        return f"{_strip_end_mark(passage.english)}."
    phrases = dict.fromkeys(_strip_end_mark(f.phrase) for f in findings if f.topic is main.topic)
    return main.topic.meaning.format(phrase="; ".join(list(phrases)[:MAX_QUOTED_PHRASE_COUNT]))


def _build_quotation_advice(passage: Passage) -> Advice:
    """Quote `passage` without interpreting it."""
    if passage.composition.is_word_by_word:
        return _build_gloss_advice(passage)
    steps = ("Read the translation below. Ask staff if you are unsure how it affects you.",)
    if len(passage.english) > MAX_SUMMARY_LENGTH:
        return Advice("Notice", "This is a long notice, translated in full below.", steps)
    summary = f"The sign says: {_strip_end_mark(passage.english)}."
    return Advice(_shorten_title(passage.english), summary, steps)


def _build_gloss_advice(passage: Passage) -> Advice:
    if printed_english := passage.block.printed_english:
        summary = f"The English on this sign reads “{printed_english}”."
        return Advice(_shorten_title(printed_english), summary, (CONFIRM_STEP,))
    gloss = textwrap.shorten(passage.english, MAX_GLOSS_LENGTH, placeholder="…")
    is_word = len(passage.text) <= MAX_TITLE_WORD_LENGTH and load_dictionary().has_word(
        passage.text
    )
    is_clear = is_word or passage.composition.coverage >= MIN_TITLE_COVERAGE
    if is_clear and len(gloss) <= MAX_PHRASE_LENGTH:
        summary = f"Word by word, this sign reads “{gloss}”."
        return Advice(_shorten_title(gloss), summary, (CONFIRM_STEP,))
    return Advice(
        title="Sign not understood",
        summary=f"The text was read, but its meaning is unclear. Word by word: “{gloss}”.",
        steps=(
            "Ask someone nearby if it matters. Show them this photo and use Speak.",
            "Retake the photo if text is cut off. Fit the whole sign in the frame.",
        ),
    )


def _shorten_title(english: str) -> str:
    """Return the start of `english`, cut inside a word only if the first word is too long."""
    first_line, *rest = textwrap.wrap(_strip_end_mark(english), MAX_PHRASE_LENGTH) or ["Sign"]
    return f"{first_line}…" if rest else first_line


def _strip_end_mark(english: str) -> str:
    return english.rstrip(".!:; ")
