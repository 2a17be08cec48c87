"""The topics that the passages of a sign raise, ranked by urgency and prominence."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.lexicon.phrases import PhraseMatch, capitalize_first
from mingbai.lexicon.signs import (
    URGENT_CATEGORIES,
    SignCategory,
    SignEntry,
    SignTopic,
    load_sign_lexicon,
)
from mingbai.scan.sign.passages import Passage

MAX_PHRASE_LENGTH = 48
# A name of up to this many characters is quoted whole, however long its English is.
MAX_LONG_NAME_LENGTH = 20
# Below this share of known characters, a term may be a coincidence inside other wording.
MIN_TOPIC_COVERAGE = 0.3
# A sentence that only mentions a hotel or an elevator is not a sign for one.
MIN_MENTION_SHARE = 0.2
# A finding scores its urgency, plus this weight for the largest text on the page.
FONT_SIZE_WEIGHT = 4.0
# Short text that is this much smaller than the largest text is in the background.
MAX_BACKGROUND_SIZE_RATIO = 0.25
MAX_BACKGROUND_LENGTH = 12
# The body of a notice is more specific than a heading such as 闭馆公告.
HEADING_PENALTY = 4.0
URGENCY_BY_CATEGORY: dict[SignCategory, float] = {
    "danger": 4.0,
    "disruption": 4.0,
    "rule": 2.5,
    "facility": 1.0,
    "name": 0.5,
}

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

_HEADING_PATTERN = re.compile(r".{0,8}(?:公告|通知|通告|告示|提示)\W*")
_LIFTED_SUFFIX = "[^,。;!至到]{0,4}(?:解除|恢复)"
_CONDITION_PREFIX = "(?:如遇|如有|如果|如因|若|一旦|可能)[^,。;!]*"


@dataclass(frozen=True)
class Finding:
    """A topic that one passage raises."""

    topic: SignTopic
    passage: Passage
    # The shortest English that states it: the passage, or one phrase of a long passage.
    phrase: str
    score: float
    # The passage is small text beside the sign's subject. It is explained but gives no advice.
    is_background: bool


def list_findings(passages: Sequence[Passage]) -> list[Finding]:
    """Return the findings of `passages`, the most important first."""
    subject = find_prominent_passage(passages)
    findings = [
        _create_finding(passage, topic, english, share, subject)
        for passage in passages
        for topic, english, share in _find_topics(passage)
    ]
    return sorted(findings, key=lambda finding: -finding.score)


def find_prominent_passage(passages: Sequence[Passage]) -> Passage:
    """Return the largest Chinese passage, preferably not a heading or a lone character."""
    return max(
        passages,
        key=lambda passage: (
            has_han(passage.text),
            len(passage.text) > 1 and not _HEADING_PATTERN.fullmatch(passage.text),
            passage.block.font_size,
        ),
    )


def _create_finding(
    passage: Passage, topic: SignTopic, english: str, share: float, subject: Passage
) -> Finding:
    size_ratio = min(passage.block.font_size / subject.block.font_size, 1)
    # A topic with its own title is more specific than one that only quotes the sign.
    specificity = (share + bool(topic.title)) / 2
    score = URGENCY_BY_CATEGORY[topic.category] + FONT_SIZE_WEIGHT * size_ratio + specificity
    if _HEADING_PATTERN.fullmatch(passage.text):
        score -= HEADING_PENALTY
    is_small = size_ratio < MAX_BACKGROUND_SIZE_RATIO and len(passage.text) <= MAX_BACKGROUND_LENGTH
    whole = passage.composition.english
    is_long_name = topic.category == "name" and len(passage.text) <= MAX_LONG_NAME_LENGTH
    phrase = capitalize_first(whole if is_long_name or len(whole) <= MAX_PHRASE_LENGTH else english)
    # A small "closed" note under a large name is about that place.
    return Finding(topic, passage, phrase, score, is_small and topic.category != "disruption")


def _find_topics(passage: Passage) -> Iterator[tuple[SignTopic, str, float]]:
    """Yield (topic, English, share of the passage) for each topic that `passage` asserts."""
    composition = passage.composition
    topic_matches = [(m.entry.topic, m) for m in composition.matches if m.entry.topic]
    for topic, match in topic_matches:
        if _is_asserted(match, topic, passage):
            yield topic, match.english, len(match.text) / len(passage.text)
    if topic_matches:
        return
    printed_english = passage.block.printed_english if has_han(passage.text) else passage.text
    if english_topic := load_sign_lexicon().find_english_topic(printed_english):
        yield english_topic, printed_english, 0
    elif passage.is_food:
        yield FOOD_TOPIC, composition.english, 0
    elif composition.places and composition.coverage == 1 and len(composition.matches) <= 1:
        yield PLACE_TOPIC, composition.places[0], 0


def _is_asserted(match: PhraseMatch[SignEntry], topic: SignTopic, passage: Passage) -> bool:
    """Return whether `match` is what `passage` says: not negated, over, conditional or an aside."""
    text = passage.text
    is_head = text.endswith(match.text)
    if match.is_negated or (passage.composition.coverage < MIN_TOPIC_COVERAGE and not is_head):
        return False
    if topic.category not in URGENT_CATEGORIES:
        return is_head or bool(topic.title) or len(match.text) / len(text) >= MIN_MENTION_SHARE
    ending = re.escape(match.text[-2:])
    is_inactive = re.search(f"{_CONDITION_PREFIX}{ending}|{ending}{_LIFTED_SUFFIX}", text)
    return not (topic.category == "disruption" and is_inactive)
