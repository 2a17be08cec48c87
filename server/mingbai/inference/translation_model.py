"""Mozilla's Firefox Translations models, run through fxtranslate."""

import logging
import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

from fxtranslate import Translator

from mingbai.inference import model_files

MODEL_NAME = "Firefox Translations"

logger = logging.getLogger(__name__)
# Holds each model thread's Translator, which must also be destroyed on that thread.
_thread_state = threading.local()


@dataclass(frozen=True)
class ModelSpecification:
    name: str
    file_names: tuple[str, ...]
    """In the order of Translator's parameters."""
    self_check: tuple[tuple[str, str], ...]
    """Pairs of a sentence and a word that its translation must contain."""


# The engine decodes a model with two vocabularies correctly only with its shortlist.
ENGLISH_TO_CHINESE = ModelSpecification(
    "en-zh",
    (
        model_files.EN_ZH_MODEL_FILE,
        model_files.EN_ZH_SOURCE_VOCABULARY_FILE,
        model_files.EN_ZH_TARGET_VOCABULARY_FILE,
        model_files.EN_ZH_SHORTLIST_FILE,
    ),
    (("I like to drink tea.", "茶"), ("Where is the hospital?", "医院")),
)
CHINESE_TO_ENGLISH = ModelSpecification(
    "zh-en",
    (
        model_files.ZH_EN_MODEL_FILE,
        model_files.ZH_EN_VOCABULARY_FILE,
        model_files.ZH_EN_VOCABULARY_FILE,
    ),
    (("我喜欢喝茶。", "tea"), ("医院在哪里？", "hospital")),
)


class TranslationModel:
    """One direction's model. The engine must be created and called on a single thread."""

    def __init__(self, file_contents: list[bytes]) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="translation")
        self._file_contents = file_contents

    def translate_sentence(self, sentence: str) -> str | None:
        """Return the translation, or None if the engine fails. Any thread may call this."""
        future = self._executor.submit(self._run_engine, sentence)
        # A panic in the engine is a BaseException, so the future is asked instead of raising it.
        if error := future.exception():
            logger.error("The translation engine raised %s", type(error).__name__)
            return None
        return future.result()

    def close(self) -> None:
        self._executor.shutdown()

    def _run_engine(self, sentence: str) -> str:
        if not hasattr(_thread_state, "translator"):
            _thread_state.translator = Translator(*self._file_contents)
            self._file_contents = []
        return str(_thread_state.translator.translate_long(sentence))


def load_translation_model(
    model_directory: Path, specification: ModelSpecification
) -> TranslationModel | None:
    """Return the model, or None if a file is missing or corrupt or the self-check fails."""
    try:
        contents = [(model_directory / name).read_bytes() for name in specification.file_names]
    except OSError as error:
        logger.info("Translation model %s is absent: %s", specification.name, error)
        return None
    model = TranslationModel(contents)
    for sentence, expected_word in specification.self_check:
        if expected_word not in (model.translate_sentence(sentence) or "").lower():
            logger.warning("Translation model %s failed its self-check", specification.name)
            model.close()
            return None
    return model
