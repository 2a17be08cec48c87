"""The culture card of a scan that shows a well-known site."""

from collections.abc import Sequence

from mingbai.chinese import convert_to_pinyin
from mingbai.inference.landmark_classifier import ImageLabel
from mingbai.lexicon.landmarks import Site, load_gazetteer, normalize_name
from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from mingbai.scan.schemas import Landmark, LandmarkEvidence, ScanResponse


def _find_named_site(page: Page) -> Site | None:
    sites_by_name = load_gazetteer().sites_by_name
    names = (normalize_name(line.normalized_text) for line in page.lines)
    return next((sites_by_name[name] for name in names if name in sites_by_name), None)


def is_landmark_plaque(page: Page) -> bool:
    return _find_named_site(page) is not None


def interpret_landmark(
    page: Page, context: ScanContext, image_labels: Sequence[ImageLabel] = ()
) -> ScanResponse | None:
    site = _find_named_site(page)
    evidence: LandmarkEvidence = "text"
    if site is None and context.position:
        site = load_gazetteer().find_site_at(context.position.latitude, context.position.longitude)
        evidence = "location"
    if site is None:
        return None
    landmark = Landmark(
        name_zh=site.zh,
        pinyin=convert_to_pinyin(site.zh),
        city=site.city,
        history=site.history,
        etiquette=list(site.etiquette),
        evidence=evidence,
    )
    return ScanResponse(
        kind="landmark", title=site.en, summary=site.history, confidence=0.9, landmark=landmark
    )
