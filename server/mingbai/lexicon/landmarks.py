"""The gazetteer of well-known sites, and its lookup by name, image label and position."""

import math
import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

from pydantic import Field

from mingbai.lexicon.loading import LexiconEntry, load_entries

METERS_PER_DEGREE = 111_195


class Area(NamedTuple):
    """A circle inside a site, in WGS 84 degrees."""

    latitude: float
    longitude: float
    radius_meters: float


class Site(LexiconEntry):
    """One landmark. `data/landmarks/beijing.yaml` describes the fields."""

    en: str
    zh: str
    city: str
    areas: tuple[Area, ...] = Field(min_length=1)
    names: tuple[str, ...] = ()
    shared_names: tuple[str, ...] = ()
    history: str
    etiquette: tuple[str, ...] = Field(min_length=2)

    def compute_distance(self, latitude: float, longitude: float) -> float:
        """Return the distance in meters from the center of the nearest area."""
        return min(_compute_distance(area, latitude, longitude) for area in self.areas)


@dataclass(frozen=True)
class Gazetteer:
    sites: tuple[Site, ...]
    # Keyed by `normalize_name`. One of these names identifies its site without other evidence.
    sites_by_name: dict[str, Site]
    # Names that also exist elsewhere, which need the city or the position as well.
    sites_by_shared_name: dict[str, list[Site]]

    def find_site_at(self, latitude: float, longitude: float) -> Site | None:
        """Return the site of the smallest area that contains the position."""
        matches = [
            (area.radius_meters, distance, site)
            for site in self.sites
            for area in site.areas
            if (distance := _compute_distance(area, latitude, longitude)) <= area.radius_meters
        ]
        return min(matches, key=lambda match: match[:2])[2] if matches else None


def normalize_name(name: str) -> str:
    """Return the Han characters, lowercase letters and digits of `name`, less a leading "the"."""
    lowercase_name = unicodedata.normalize("NFKD", name).lower()
    return re.sub(r"^\W*the\b|[^a-z0-9\u3400-\u9fff]", "", lowercase_name)


def _compute_distance(area: Area, latitude: float, longitude: float) -> float:
    """Return meters in an equirectangular projection, which is accurate at the scale of a city."""
    longitude_offset = (longitude - area.longitude) * math.cos(math.radians(area.latitude))
    return METERS_PER_DEGREE * math.hypot(latitude - area.latitude, longitude_offset)


@cache
def load_gazetteer() -> Gazetteer:
    sites = tuple(load_entries("landmarks/*.yaml", Site))
    sites_by_name: dict[str, Site] = {}
    sites_by_shared_name: dict[str, list[Site]] = {}
    for site in sites:
        for name in site.shared_names:
            sites_by_shared_name.setdefault(normalize_name(name), []).append(site)
        for name in (site.en, site.zh, *site.names):
            if name not in site.shared_names:
                sites_by_name[normalize_name(name)] = site
    return Gazetteer(sites, sites_by_name, sites_by_shared_name)
