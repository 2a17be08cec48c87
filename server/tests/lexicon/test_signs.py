import re
from collections import Counter

import pytest
import yaml

from mingbai.chinese import has_han, normalize_chinese
from mingbai.lexicon.loading import DATA_DIRECTORY
from mingbai.lexicon.phrases.notation import expand_alternatives, parse_english
from mingbai.lexicon.signs import load_sign_lexicon

LEXICON = load_sign_lexicon()
TOPICS = {entry.topic for entry in LEXICON.entries if entry.topic}
PROHIBITION_PATTERN = re.compile("禁止|严禁|请勿|切勿|不得|不要|不准|不可|不能|谢绝")
NEGATIVE_PATTERN = re.compile(
    r"(?i)\b(?:no|not|non|cannot|prohibited|out of service|fixed"
    r"|keep (?:off|away|out|your hands off))\b"
)


def test_has_simplified_terms_with_english():
    assert len(LEXICON.entries) >= 600
    assert [e.zh for e in LEXICON.entries if normalize_chinese(e.zh) != e.zh] == []
    assert [e.en for e in LEXICON.entries if has_han(e.en)] == []


def test_defines_each_term_once_per_part_of_speech():
    counts = Counter(
        (term, parse_english(entry.en)[1])
        for entry in LEXICON.entries
        for term in expand_alternatives(entry.zh)
    )

    assert [key for key, count in counts.items() if count > 1] == []


@pytest.mark.parametrize("path", sorted(DATA_DIRECTORY.glob("signs/*.yaml")), ids=lambda p: p.name)
def test_repeats_no_key_within_a_group(path):
    groups = yaml.compose(path.read_bytes(), Loader=yaml.CSafeLoader).value
    mappings = [node for group in groups for _, node in group.value]
    keys = Counter((id(mapping), key.value) for mapping in mappings for key, _ in mapping.value)

    assert [key for (_, key), count in keys.items() if count > 1] == []


def test_translates_every_prohibition_as_one():
    prohibitions = [entry for entry in LEXICON.entries if PROHIBITION_PATTERN.search(entry.zh)]

    assert [entry.en for entry in prohibitions if not NEGATIVE_PATTERN.search(entry.en)] == []


@pytest.mark.parametrize("prefix", ["请勿", "不得", "不能"])
def test_keeps_the_negation_of_every_verb(prefix):
    verbs = [
        expand_alternatives(entry.zh)[0]
        for entry in LEXICON.entries
        if entry.en.startswith("to ") and "{" not in entry.zh
    ]
    translations = [LEXICON.composer.compose_english(prefix + verb).english for verb in verbs]

    assert [english for english in translations if not NEGATIVE_PATTERN.search(english)] == []


def test_gives_every_topic_one_sentence_and_steps():
    for topic in TOPICS:
        meaning = topic.meaning.format(phrase="text")
        assert meaning.endswith(".") and ". " not in meaning
        assert topic.title or "{phrase}" in topic.meaning
        assert topic.steps and all(step.endswith(".") for step in topic.steps)
