"""Identification of a site by a name or a plaque in the recognized text."""

import re
from dataclasses import dataclass

from mingbai.chinese import HAN_PATTERN, has_han
from mingbai.lexicon.landmarks import Site, load_gazetteer, normalize_name
from mingbai.scan.context import Position
from mingbai.scan.landmark.inscriptions import Inscription, find_inscriptions
from mingbai.scan.landmark.misreadings import find_site_by_misread_name
from mingbai.scan.landmark.sign_markers import is_on_ordinary_sign
from mingbai.scan.page import Page

# Words around a name on an entrance, in normalized form. Any other word makes it another name.
_PREFIX_PATTERN = re.compile(
    r"^(欢迎您?(来到|光临|参观|游览)|世界(文化|自然)?遗产|全国重点文物保护单位|国家5?级旅游景区|中国"
    r"|[敕勅]建|御[制笔题]|welcometo(the)?)+"
)
_SUFFIX_PATTERN = re.compile(
    r"((国家级?)?风景名胜区|(文化)?(旅游|风)?景区|旅游区|欢迎[您你]|简介|介绍|(导[览游]|全景|游览)图"
    r"|御笔|留念|scenic(area|spot)|welcomesyou)+$"
)
# Fractions of the largest font size: of the page, and of the selected site's name.
MIN_NAME_FONT_SIZE = 0.25
MAX_OTHER_SITE_FONT_SIZE = 0.6
MAX_SHARED_NAME_DISTANCE_METERS = 1_000
# Farther from a site than this, its name or its look belongs to a namesake or a replica.
MAX_SITE_DISTANCE_METERS = 60_000


@dataclass(frozen=True)
class NameMatch:
    site: Site
    inscription: Inscription
    # The inscription in reading order.
    reading: str


def find_name_match(page: Page, position: Position | None) -> NameMatch | None:
    """Return the name that identifies the photo's site, or None if there is none or several."""
    inscriptions = find_inscriptions(page)
    largest_font_size = max((inscription.font_size for inscription in inscriptions), default=0)
    matches = [
        NameMatch(site, inscription, reading)
        for inscription in inscriptions
        if inscription.font_size >= MIN_NAME_FONT_SIZE * largest_font_size
        for reading in inscription.list_readings()
        if (
            site := find_site_by_name(reading, position, inscription.confidence)
            or _find_corroborated_site(reading, position, page)
        )
    ]
    match = _select_dominant_match(matches)
    if match is None or is_on_ordinary_sign(match.inscription, page):
        return None
    return None if _is_caption_of_other_name(match, matches, page) else match


def find_site_by_name(text: str, position: Position | None, confidence: float = 1) -> Site | None:
    """Return the site that the whole of `text` names, unless `position` contradicts it."""
    key = normalize_name(text)
    if has_han(key):
        # Latin letters beside a Chinese name are its translation, or misread Manchu script.
        key = re.sub(r"[a-z]", "", key)
    bare_key = _SUFFIX_PATTERN.sub("", key)
    keys = (key, bare_key, _PREFIX_PATTERN.sub("", bare_key))
    return next((site for key in keys if (site := _look_up_key(key, position, confidence))), None)


def _look_up_key(key: str, position: Position | None, confidence: float) -> Site | None:
    gazetteer = load_gazetteer()
    site = gazetteer.sites_by_name.get(key)
    if site is None and key not in gazetteer.sites_by_shared_name:
        site = find_site_by_misread_name(key, confidence)
    if position is None:
        return site
    coordinates = (position.latitude, position.longitude)
    if site and (not site.areas or site.is_within(MAX_SITE_DISTANCE_METERS, *coordinates)):
        return site
    nearby_sites = (
        site
        for site in gazetteer.sites_by_shared_name.get(key, [])
        if site.is_within(MAX_SHARED_NAME_DISTANCE_METERS, *coordinates)
    )
    return next(nearby_sites, None)


def _find_corroborated_site(text: str, position: Position | None, page: Page) -> Site | None:
    """Return the site of a shared name whose city is printed elsewhere on `page`."""
    for site in load_gazetteer().sites_by_shared_name.get(normalize_name(text), []):
        # With 市, since streets all over China are named after other cities.
        if any(f"{site.city.zh}市" in line.normalized_text for line in page.lines):
            return find_site_by_name(site.city.zh + site.zh, position)
    return None


def _select_dominant_match(matches: list[NameMatch]) -> NameMatch | None:
    """Return the largest name. Several sites at a similar size are a list, a map or a signpost."""
    enclosing_site_names = {match.site.part_of for match in matches}
    matches = [match for match in matches if match.site.en not in enclosing_site_names]
    if not matches:
        return None
    largest = max(matches, key=lambda match: match.inscription.font_size)
    is_ambiguous = any(
        match.site is not largest.site
        and match.inscription.font_size > MAX_OTHER_SITE_FONT_SIZE * largest.inscription.font_size
        for match in matches
    )
    return None if is_ambiguous else largest


def _is_caption_of_other_name(match: NameMatch, matches: list[NameMatch], page: Page) -> bool:
    """Return whether an English `match` only captions a longer Chinese name, such as 黄山毛峰."""
    if any(has_han(other.reading) for other in matches):
        return False
    return any(
        match.site.zh in line.normalized_text
        and len(HAN_PATTERN.findall(line.text)) > len(match.site.zh)
        and line.font_size >= match.inscription.font_size
        for line in page.lines
    )
