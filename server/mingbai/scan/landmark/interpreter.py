"""The culture card of a scan that shows a well-known site."""

from collections.abc import Sequence

from mingbai.chinese import convert_to_pinyin, has_han, normalize_chinese
from mingbai.inference.landmark_classifier import ImageLabel
from mingbai.lexicon.landmarks import Site, load_gazetteer
from mingbai.scan.context import Position, ScanContext
from mingbai.scan.landmark.name_matching import NameMatch, find_name_match, find_site_by_name
from mingbai.scan.landmark.sign_markers import is_visitor_notice
from mingbai.scan.page import Page
from mingbai.scan.schemas import Label, Landmark, LandmarkEvidence, ScanResponse

# The classifier scores every photo, including one without a landmark.
MIN_IMAGE_SCORE = 0.8
# With more text than this, Auto mode translates the text instead of showing a card.
MAX_PLAQUE_CHARACTER_COUNT = 120

# The OCR confidence says nothing about these: calligraphy scores low, and a photo may have no text.
CONFIDENCE_BY_EVIDENCE: dict[LandmarkEvidence, float] = {"text": 0.9, "image": 0.8, "location": 0.7}
SUMMARY_BY_EVIDENCE: dict[LandmarkEvidence, str] = {
    "text": "A landmark in {city}, recognized by its name or plaque.",
    "image": "A landmark in {city}, recognized by its look.",
    "location": "A landmark in {city}, found from where the photo was taken.",
}


def is_landmark_plaque(page: Page) -> bool:
    """Return whether the text of `page` alone shows that the photo is of a landmark."""
    return (
        sum(len(line.text) for line in page.lines) <= MAX_PLAQUE_CHARACTER_COUNT
        and not is_visitor_notice(page)
        and find_name_match(page, position=None) is not None
    )


def interpret_landmark(
    page: Page, context: ScanContext, image_labels: Sequence[ImageLabel] = ()
) -> ScanResponse | None:
    """Return the card for the strongest evidence, or None if the scan is to be read as a sign."""
    if is_visitor_notice(page):
        return None
    position = context.position
    if match := find_name_match(page, position):
        return _build_response(match.site, "text", [_build_label(match, page)])
    if site := _find_pictured_site(image_labels, position):
        return _build_response(site, "image", [])
    if position and (site := load_gazetteer().find_site_at(position.latitude, position.longitude)):
        return _build_response(site, "location", [])
    return None


def _find_pictured_site(labels: Sequence[ImageLabel], position: Position | None) -> Site | None:
    """Use only the best label: if it is not in the gazetteer, the next one is a look-alike."""
    best_label = max(labels, key=lambda label: label.score, default=None)
    if best_label is None or best_label.score < MIN_IMAGE_SCORE:
        return None
    return find_site_by_name(best_label.name, position)


def _build_label(match: NameMatch, page: Page) -> Label:
    # Plaques are in literary Chinese, which the translation service renders badly.
    is_site_name = not has_han(match.reading) or match.site.zh in normalize_chinese(match.reading)
    is_reversed = match.reading != match.inscription.list_readings()[0]
    return Label(
        n=1,
        box=page.compute_box(match.inscription.lines),
        original=match.reading,
        pinyin=convert_to_pinyin(match.reading),
        translation=match.site.en if is_site_name else f"Inscription at {match.site.en}",
        explanation="It is written the traditional way, from right to left." if is_reversed else "",
    )


def _build_response(site: Site, evidence: LandmarkEvidence, labels: list[Label]) -> ScanResponse:
    return ScanResponse(
        kind="landmark",
        title=site.en,
        summary=SUMMARY_BY_EVIDENCE[evidence].format(city=site.city.en),
        labels=labels,
        confidence=CONFIDENCE_BY_EVIDENCE[evidence],
        landmark=Landmark(
            name_zh=site.zh,
            pinyin=convert_to_pinyin(site.zh),
            city=site.city.en,
            history=site.history,
            etiquette=list(site.etiquette),
            evidence=evidence,
        ),
    )
