"""English names of cities, stations and roads: listed ones, and a rule for all others."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from mingbai import chinese
from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.lexicon.term_index import TermIndex

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 4

_DIRECTIONS = {"东": "East", "南": "South", "西": "West", "北": "North", "中": "Middle"}
# These mark any preceding name as a place.
_ROAD_SUFFIXES = {
    "路": "Road",
    "街": "Street",
    "大街": "Street",
    "大道": "Avenue",
    "胡同": "Hutong",
    "巷": "Lane",
    "公路": "Highway",
    "高速": "Expressway",
    "高速公路": "Expressway",
    "步行街": "Pedestrian Street",
    "桥": "Bridge",
    "大桥": "Bridge",
    "立交": "Interchange",
    "立交桥": "Interchange",
    "隧道": "Tunnel",
    "站": "Station",
    "火车站": "Railway Station",
    "地铁站": "Metro Station",
    "机场": "Airport",
    "国际机场": "International Airport",
    "广场": "Square",
    "公园": "Park",
    "古镇": "Ancient Town",
    "古城": "Old Town",
    "寺": "Temple",
    "村": "Village",
    "镇": "Town",
    "县": "County",
}
# These also end many common nouns, so they need a listed name or a {place} slot.
_AREA_SUFFIXES = {"省": "Province", "市": "City", "区": "District", "湖": "Lake", "山": "Mountain"}
_SUFFIXES = TermIndex(_ROAD_SUFFIXES | _AREA_SUFFIXES)
# Grammar, instructions and negations: romanizing one would hide the meaning of a sign.
_NAME_PATTERN = re.compile(
    r"(?:(?![不无未非勿禁没请的了是在此本该往至到从由须需将已或及与把你我您])[\u3400-\u9fff])+"
)
_COMMON_NOUN_PATTERN = re.compile("[道线铁电网修走问迷]路|[车本到进出网终点]站|农村|[天吊过]桥")


class PlaceEntry(LexiconEntry):
    """Names separated by spaces, whose English is their pinyin, and names with other English."""

    pinyin_names: str = ""
    english_names: dict[str, str] = {}


@dataclass(frozen=True)
class PlaceMatch:
    start: int
    end: int
    english: str
    # The number of characters that are romanized without being listed.
    romanized_length: int


@cache
def load_place_index() -> TermIndex[str]:
    """Return the English of every listed name, by its simplified Chinese."""
    names: dict[str, str] = {}
    for entry in load_entries("places/*.yaml", PlaceEntry):
        names |= {name: chinese.romanize_name(name) for name in entry.pinyin_names.split()}
        names |= entry.english_names
    return TermIndex(names)


def translate_place(text: str) -> str | None:
    """Return the English of `text` if all of it is a listed place or ends in a place suffix."""
    matches = [match for match in find_places(text) if (match.start, match.end) == (0, len(text))]
    return min(matches, key=lambda match: match.romanized_length).english if matches else None


def find_places(text: str) -> Iterator[PlaceMatch]:
    """Yield every span of normalized `text` that can be a place. Spans may overlap."""
    for start in range(len(text)):
        for listed in load_place_index().find_matches_at(text, start):
            yield PlaceMatch(start, listed.end, listed.value, 0)
            if text[listed.end : listed.end + 1] in tuple("东南西北"):
                english = f"{listed.value} {_DIRECTIONS[text[listed.end]]}"
                yield PlaceMatch(start, listed.end + 1, english, 0)
            for end, suffix, _ in _find_suffixes(text, listed.end):
                yield PlaceMatch(start, end, f"{listed.value} {suffix}", 0)
        yield from _find_unlisted_places(text, start)


def romanize_name(text: str) -> str | None:
    """Return `text` as one capitalized pinyin word, or None if it cannot be a proper name."""
    is_name = MIN_NAME_LENGTH <= len(text) <= MAX_NAME_LENGTH and _NAME_PATTERN.fullmatch(text)
    return chinese.romanize_name(text) if is_name else None


def romanize_place(text: str) -> str | None:
    """Return English for `text`, which its context marks as a place, or None if it is no name."""
    if english := translate_place(text):
        return english
    ending = (_AREA_SUFFIXES | _DIRECTIONS).get(text[-1:])
    if ending and (name := romanize_name(text[:-1])):
        return f"{name} {ending}"
    return romanize_name(text)


def _find_unlisted_places(text: str, start: int) -> Iterator[PlaceMatch]:
    for name_end in range(start + MIN_NAME_LENGTH, start + MAX_NAME_LENGTH + 1):
        for end, suffix, is_road_suffix in _find_suffixes(text, name_end):
            is_common_noun = _COMMON_NOUN_PATTERN.match(text, name_end - 1)
            if is_road_suffix and not is_common_noun:
                name = romanize_name(text[start:name_end])
                if name:
                    yield PlaceMatch(start, end, f"{name} {suffix}", name_end - start)


def _find_suffixes(text: str, start: int) -> Iterator[tuple[int, str, bool]]:
    """Yield (end, English, is a road suffix) for each suffix, with or without a direction."""
    for suffix in _SUFFIXES.find_matches_at(text, start):
        yield suffix.end, suffix.value, suffix.term in _ROAD_SUFFIXES
    if direction := _DIRECTIONS.get(text[start : start + 1]):
        for suffix in _SUFFIXES.find_matches_at(text, start + 1):
            yield suffix.end, f"{direction} {suffix.value}", suffix.term in _ROAD_SUFFIXES
