"""The title, the meaning and the next steps of a sign, from the topics of its passages."""

import re
import textwrap
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.lexicon.phrases import PhraseMatch, capitalize_first
from mingbai.lexicon.signs import SignCategory, SignEntry, SignTopic, load_sign_lexicon
from mingbai.scan.schemas import CardId
from mingbai.scan.sign.passages import Passage

MAX_TITLE_LENGTH = 48
MAX_SUMMARY_LENGTH = 200
MAX_GLOSS_LENGTH = 80
MAX_QUOTED_PHRASE_COUNT = 3
# Below this share of known characters, a term may be a coincidence inside other wording.
MIN_TOPIC_COVERAGE = 0.3
# A finding scores its urgency, plus this weight for the largest text on the page.
FONT_SIZE_WEIGHT = 4.0
# The body of a notice is more specific than a heading such as 闭馆公告.
HEADING_PENALTY = 4.0
MIN_DIRECTORY_FLOOR_COUNT = 2
MIN_DIRECTORY_PASSAGE_COUNT = 6
URGENCY_BY_CATEGORY: dict[SignCategory, float] = {
    "danger": 4.0,
    "disruption": 4.0,
    "rule": 2.5,
    "facility": 1.0,
    "name": 0.5,
}
# Advice of these categories is given even when the sign is mainly about something else.
SECONDARY_CATEGORIES = ("danger", "disruption", "rule")

CONFIRM_STEP = "Check with staff if it matters. Part of this sign is only translated word by word."
PLACE_TOPIC = SignTopic(
    category="name",
    meaning="This sign names a street, station or place: {phrase}.",
    steps=("Compare the name with your map. Maps may write Lu for Road and Jie for Street.",),
)
FOOD_TOPIC = SignTopic(
    category="name",
    meaning="This sign names a food or drink: {phrase}.",
    steps=("Scan the menu to see dishes and prices. Tell staff about any allergy.",),
)

_HEADING_PATTERN = re.compile(r".{2,8}(?:公告|通知|通告|告示)")
_FLOOR_PATTERN = re.compile(r"(?:B\d|\d{1,2}F|F\d{1,2}|[\d一二三四五六七八九十]{1,2}[楼层])")
_LIFTED_SUFFIX = "[^,。;!至到]{0,4}(?:解除|恢复)"
_CONDITION_PREFIX = "(?:如遇|如有|如果|如因|若|一旦|可能)[^,。;!]*"


@dataclass(frozen=True)
class Advice:
    title: str
    summary: str
    steps: tuple[str, ...]
    card_id: CardId | None = None


@dataclass(frozen=True)
class Finding:
    """A topic that one passage raises."""

    topic: SignTopic
    passage: Passage
    # The shortest English that states it: the passage, or one phrase of a long passage.
    phrase: str
    score: float


def list_findings(passages: Sequence[Passage]) -> list[Finding]:
    """Return the findings of `passages`, the most important first."""
    max_font_size = max((passage.paragraph.font_size for passage in passages), default=1)
    findings = []
    for passage in passages:
        size_score = FONT_SIZE_WEIGHT * passage.paragraph.font_size / max_font_size
        for topic, english, share in _find_topics(passage):
            whole = passage.composition.english
            phrase = capitalize_first(whole if len(whole) <= MAX_TITLE_LENGTH else english)
            # A topic with its own title is more specific than one that only quotes the sign.
            score = (
                URGENCY_BY_CATEGORY[topic.category] + size_score + share / 2 + bool(topic.title) / 2
            )
            score -= HEADING_PENALTY if _HEADING_PATTERN.fullmatch(passage.text) else 0
            findings.append(Finding(topic, passage, phrase, score))
    return sorted(findings, key=lambda finding: -finding.score)


def build_advice(passages: Sequence[Passage], findings: Sequence[Finding]) -> Advice:
    if not findings:
        return _build_fallback_advice(passages)
    main = findings[0]
    if _is_directory(passages) and main.topic.category in ("facility", "name"):
        return Advice(
            title="Floor directory",
            summary=_build_summary(main, findings),
            steps=("Find your floor in the list below. 1F is the ground floor.", *main.topic.steps),
        )
    others = [
        f.topic for f in findings if f.topic.category in SECONDARY_CATEGORIES and f.topic.title
    ]
    steps = [main.topic.steps[0], *(topic.steps[0] for topic in others), *main.topic.steps[1:]]
    if main.passage.composition.is_word_by_word and main.topic.category != "name":
        steps.append(CONFIRM_STEP)
    return Advice(
        title=main.topic.title or _shorten_title(main.phrase),
        summary=_build_summary(main, findings),
        steps=tuple(dict.fromkeys(steps)),
        card_id=next((t.card_id for t in (main.topic, *others) if t.card_id), None),
    )


def _is_directory(passages: Sequence[Passage]) -> bool:
    floors = {floor[0] for passage in passages if (floor := _FLOOR_PATTERN.match(passage.text))}
    return len(floors) >= MIN_DIRECTORY_FLOOR_COUNT and len(passages) >= MIN_DIRECTORY_PASSAGE_COUNT


def _find_topics(passage: Passage) -> Iterator[tuple[SignTopic, str, float]]:
    """Yield (topic, English, share of the passage) for each topic that `passage` asserts."""
    composition = passage.composition
    matches = [match for match in composition.matches if _is_asserted(match, passage)]
    if composition.coverage >= MIN_TOPIC_COVERAGE:
        for match in matches:
            if match.entry.topic:
                yield match.entry.topic, match.english, len(match.text) / len(passage.text)
    if any(match.entry.topic for match in composition.matches):
        return
    printed_english = passage.printed_english if has_han(passage.text) else passage.text
    if topic := load_sign_lexicon().find_english_topic(printed_english):
        yield topic, printed_english, 0
    elif passage.is_food:
        yield FOOD_TOPIC, composition.english, 0
    elif composition.places and composition.coverage == 1 and len(composition.matches) <= 1:
        yield PLACE_TOPIC, composition.places[0], 0


def _is_asserted(match: PhraseMatch[SignEntry], passage: Passage) -> bool:
    """Return whether `match` is neither negated nor a disruption that is over or conditional."""
    is_disruption = match.entry.topic is not None and match.entry.topic.category == "disruption"
    ending = re.escape(match.text[-2:])
    is_inactive = re.search(f"{_CONDITION_PREFIX}{ending}|{ending}{_LIFTED_SUFFIX}", passage.text)
    return not match.is_negated and not (is_disruption and is_inactive)


def _build_summary(main: Finding, findings: Sequence[Finding]) -> str:
    """Return the topic's meaning, or the sign's own sentence where that has the specifics."""
    passage = main.passage
    has_specifics = any(match.slots for match in passage.composition.matches)
    is_quotable = (
        not passage.composition.is_word_by_word and len(passage.english) <= MAX_SUMMARY_LENGTH
    )
    if has_specifics and is_quotable and main.topic.title and main.topic.category == "disruption":
        return f"{passage.english.rstrip('.!')}."
    phrases = dict.fromkeys(f.phrase.rstrip(".!") for f in findings if f.topic is main.topic)
    return main.topic.meaning.format(phrase="; ".join(list(phrases)[:MAX_QUOTED_PHRASE_COUNT]))


def _build_fallback_advice(passages: Sequence[Passage]) -> Advice:
    """Quote the most prominent text without interpreting it."""
    main = max(passages, key=lambda p: (has_han(p.text), p.paragraph.font_size))
    if main.composition.is_word_by_word and main.printed_english:
        return Advice(
            title=_shorten_title(main.printed_english),
            summary=f"The English on this sign reads “{main.printed_english}”.",
            steps=(CONFIRM_STEP,),
        )
    if main.composition.is_word_by_word:
        gloss = textwrap.shorten(main.english, MAX_GLOSS_LENGTH, placeholder="…")
        return Advice(
            title="Sign not understood",
            summary=f"The meaning is unclear, but word by word it reads “{gloss}”.",
            steps=(
                "Ask someone nearby if it matters. Show them this photo and use Speak.",
                "Retake the photo if text is cut off. Fit the whole sign in the frame.",
            ),
        )
    is_quotable = len(main.english) <= MAX_SUMMARY_LENGTH
    return Advice(
        title=_shorten_title(main.english) if is_quotable else "Notice",
        summary=f"The sign says: {main.english.rstrip('.!')}."
        if is_quotable
        else "This is a long notice, translated in full below.",
        steps=("Read the translation below. Ask staff if you are unsure how it affects you.",),
    )


def _shorten_title(english: str) -> str:
    return textwrap.shorten(english.rstrip(".!"), MAX_TITLE_LENGTH, placeholder="…")
