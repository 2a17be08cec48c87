"""The gazetteer of well-known sites, and its lookup by name and position."""

import math
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

from pydantic import Field

from mingbai.chinese import normalize_chinese
from mingbai.lexicon.loading import LexiconEntry, load_entries

METERS_PER_DEGREE = 111_195
# Variant forms that calligraphers write and OCR returns, and that OpenCC does not simplify.
VARIANT_CHARACTERS = str.maketrans(
    "関楽蔵寳舘峯寜甯淸靑髙眞徳歳団児黒菓霊隠竜亀円観厳閤廰歴蘓仏囯圗頣鶮鸖",
    "关乐藏宝馆峰宁宁清青高真德岁团儿黑果灵隐龙龟圆观严阁厅历苏佛国图颐鹤鹤",
)


class City(NamedTuple):
    en: str
    zh: str


class Area(NamedTuple):
    """A circle inside a site, in WGS 84 degrees."""

    latitude: float
    longitude: float
    radius_meters: float

    def compute_distance(self, latitude: float, longitude: float) -> float:
        """Return meters from the edge, negative inside, in an equirectangular projection."""
        north = latitude - self.latitude
        east = (longitude - self.longitude) * math.cos(math.radians(self.latitude))
        return METERS_PER_DEGREE * math.hypot(north, east) - self.radius_meters


class Site(LexiconEntry):
    """One landmark. `data/landmarks/beijing.yaml` describes the fields."""

    en: str
    zh: str
    city: City
    areas: tuple[Area, ...] = ()
    names: tuple[str, ...] = ()
    shared_names: tuple[str, ...] = ()
    part_of: str | None = None
    history: str
    etiquette: tuple[str, ...] = Field(min_length=2)

    def is_within(self, max_meters: float, latitude: float, longitude: float) -> bool:
        return any(area.compute_distance(latitude, longitude) <= max_meters for area in self.areas)

    def list_names(self) -> tuple[str, ...]:
        return (self.en, self.zh, *self.names, *self.shared_names)

    def list_identifying_names(self) -> Iterator[str]:
        """Yield the site's unique names, and each of its names qualified with its city."""
        for name in self.list_names():
            if name not in self.shared_names:
                yield name
            if name.isascii():
                yield from (f"{self.city.en} {name}", f"{name} {self.city.en}")
            else:
                yield self.city.zh + name


@dataclass(frozen=True)
class Gazetteer:
    """The keys of the dictionaries are results of `normalize_name`."""

    sites: tuple[Site, ...]
    sites_by_name: dict[str, Site]
    sites_by_shared_name: dict[str, list[Site]]

    def find_site_at(self, latitude: float, longitude: float) -> Site | None:
        """Return the site of the smallest area that contains the position, then the nearest."""
        matches = [
            (area.radius_meters, distance, site)
            for site in self.sites
            for area in site.areas
            if (distance := area.compute_distance(latitude, longitude)) <= 0
        ]
        return min(matches, key=lambda match: match[:2])[2] if matches else None


def normalize_name(name: str) -> str:
    """Return the simplified Han, lowercase letters and digits of `name`, less a leading "the"."""
    # One character at a time: OpenCC converts 乾 differently depending on its neighbors.
    simplified_name = "".join(map(normalize_chinese, name.translate(VARIANT_CHARACTERS)))
    lowercase_name = unicodedata.normalize("NFKD", simplified_name).lower()
    return re.sub(r"^\W*the\b|[^a-z0-9\u3400-\u9fff]", "", lowercase_name)


@cache
def load_gazetteer() -> Gazetteer:
    sites = tuple(load_entries("landmarks/*.yaml", Site))
    sites_by_name = {
        normalize_name(name): site for site in sites for name in site.list_identifying_names()
    }
    sites_by_shared_name: dict[str, list[Site]] = {}
    for site in sites:
        for name in site.shared_names:
            sites_by_shared_name.setdefault(normalize_name(name), []).append(site)
    return Gazetteer(sites, sites_by_name, sites_by_shared_name)
