"""One scan: decode, read, classify the kind, interpret."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

from mingbai.inference.landmark_classifier import LandmarkClassifier, load_landmark_classifier
from mingbai.inference.ocr.sessions import MODEL_NAME, RgbImage
from mingbai.scan.classification import classify_kind
from mingbai.scan.context import Position, ScanContext
from mingbai.scan.landmark.interpreter import interpret_landmark
from mingbai.scan.menu.interpreter import interpret_menu
from mingbai.scan.page import Page, TextLine
from mingbai.scan.payment.interpreter import interpret_payment
from mingbai.scan.reading.decoding import decode_tiles
from mingbai.scan.reading.page_reader import PageReader
from mingbai.scan.schemas import ScanKind, ScanMode, ScanPreferences, ScanResponse
from mingbai.scan.screenshot.interpreter import interpret_screenshot
from mingbai.scan.sign.interpreter import interpret_sign
from mingbai.translation.service import TranslationService

NO_LANDMARK_SUMMARY = "No landmark was recognized."
NO_TEXT_SUMMARY = "No text was found in this image."

TEXT_INTERPRETERS: dict[ScanKind, Callable[[Page, ScanContext], ScanResponse]] = {
    "menu": interpret_menu,
    "sign": interpret_sign,
    "app": interpret_screenshot,
    "payment": interpret_payment,
}


class ScanService:
    """Synchronous and thread-safe."""

    ocr_model_name = MODEL_NAME

    def __init__(
        self,
        page_reader: PageReader,
        landmark_classifier: LandmarkClassifier | None,
        translation_service: TranslationService,
        max_pixel_count: int,
    ) -> None:
        self._page_reader = page_reader
        self._landmark_classifier = landmark_classifier
        self._translate_to_english = partial(translation_service.translate_text, direction="toUser")
        self._has_translation_model = translation_service.model_name is not None
        self._max_pixel_count = max_pixel_count
        self.landmark_model_name = landmark_classifier.model_name if landmark_classifier else None

    def scan_images(
        self,
        tiles: list[bytes],
        mode: ScanMode,
        preferences: ScanPreferences,
        position: Position | None,
    ) -> ScanResponse:
        """Return the result for `tiles`, from top to bottom. Only landmark mode uses `position`."""
        image = decode_tiles(tiles, self._max_pixel_count)
        page = self._page_reader.read_page(image)
        context = ScanContext(
            self._translate_to_english,
            preferences,
            position if mode == "landmark" else None,
            self._has_translation_model,
        )
        kind = _choose_kind(page) if mode == "auto" else mode
        if kind != "landmark":
            return _interpret_text(kind, page, context)
        if landmark := self._find_landmark(image, page, context):
            return landmark
        sign = _interpret_text("sign", page, context)
        if mode == "landmark":
            sign.summary = f"{NO_LANDMARK_SUMMARY} {sign.summary}"
        return sign

    def warm_up(self) -> None:
        """Load every lexicon and run both OCR models, so that the first scan is not slower."""
        self._page_reader.warm_up()
        page = Page((TextLine("牛肉面 18元", 0, 0, 200, 40),), width=400, height=400)
        context = ScanContext(self._translate_to_english)
        classify_kind(page)
        interpret_landmark(page, context)
        for interpret in TEXT_INTERPRETERS.values():
            interpret(page, context)

    def _find_landmark(
        self, image: RgbImage, page: Page, context: ScanContext
    ) -> ScanResponse | None:
        classifier = self._landmark_classifier
        return interpret_landmark(
            page, context, classifier.classify_image(image) if classifier else ()
        )


def _choose_kind(page: Page) -> ScanKind:
    # Without text, only the image classifier can still find something.
    return classify_kind(page) if page.lines else "landmark"


def _interpret_text(kind: ScanKind, page: Page, context: ScanContext) -> ScanResponse:
    if page.lines:
        return TEXT_INTERPRETERS[kind](page, context)
    return ScanResponse(
        kind=kind,
        title="Nothing found",
        summary=NO_TEXT_SUMMARY,
        next_steps=["Move closer and take the photo again. Hold the phone steady in good light."],
        confidence=0,
    )


def load_scan_service(
    model_directory: Path, translation_service: TranslationService, max_pixel_count: int
) -> ScanService:
    service = ScanService(
        PageReader(),
        load_landmark_classifier(model_directory),
        translation_service,
        max_pixel_count,
    )
    service.warm_up()
    return service
