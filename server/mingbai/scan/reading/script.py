"""Makes doubtful characters agree with the script of their page, simplified or traditional."""

from collections.abc import Sequence
from dataclasses import replace

import opencc

from mingbai.chinese import HAN_PATTERN, has_han, normalize_chinese
from mingbai.inference.ocr.ctc import Character
from mingbai.scan.reading.readings import Reading

# About a third of the characters of a traditional text differ from their simplified forms.
MIN_TRADITIONAL_SHARE = 0.15

_TRADITIONALIZER = opencc.OpenCC("s2t")


def unify_script(readings: Sequence[Reading]) -> list[Reading]:
    han = "".join(HAN_PATTERN.findall("".join(reading.text for reading in readings)))
    traditional_count = sum(map(str.__ne__, han, normalize_chinese(han)))
    is_traditional = traditional_count > MIN_TRADITIONAL_SHARE * len(han)
    return [
        Reading(each.region, tuple(_select_form(item, is_traditional) for item in each.characters))
        for each in readings
    ]


def _select_form(character: Character, is_traditional: bool) -> Character:
    if not character.alternatives or not has_han(character.text):
        return character
    if not is_traditional:
        return replace(character, text=normalize_chinese(character.text))
    # One simplified character can stand for several, so the recognizer must have seen this one.
    text = _TRADITIONALIZER.convert(character.text)
    return replace(character, text=text) if text in dict(character.alternatives) else character
