"""The services that hold models. Importing this module imports no model runtime."""

import gc
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TYPE_CHECKING

from mingbai.settings import Settings

if TYPE_CHECKING:
    from mingbai.scan.service import ScanService
    from mingbai.translation.service import TranslationService
    from mingbai.translation.speech import SpeechService


@dataclass(frozen=True)
class ModelServices:
    scan: "ScanService"
    translation: "TranslationService"
    speech: "SpeechService"


@contextmanager
def _exclude_from_garbage_collection() -> Iterator[None]:
    """The lexicons live as long as the process; traversing them only delays start and requests."""
    gc.disable()
    try:
        yield
        gc.freeze()
    finally:
        gc.enable()


@_exclude_from_garbage_collection()
def load_model_services(settings: Settings) -> ModelServices:
    """Load and warm up every model and lexicon."""
    from mingbai.scan.service import load_scan_service
    from mingbai.translation.service import load_translation_service
    from mingbai.translation.speech import load_speech_service

    model_directory = settings.model_directory
    # The speech models load in native code, which overlaps with parsing the lexicons.
    with ThreadPoolExecutor(max_workers=1) as pool:
        speech = pool.submit(
            load_speech_service,
            model_directory,
            settings.min_audio_seconds,
            settings.max_audio_seconds,
        )
        translation = load_translation_service(model_directory)
        scan = load_scan_service(model_directory, translation, settings.max_image_pixels)
    return ModelServices(scan, translation, speech.result())
