"""Transcription of an uploaded clip with the best installed model for its language."""

import re
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from mingbai.errors import ApiError
from mingbai.inference.audio import Samples, amplify_quiet_audio, decode_audio
from mingbai.inference.moonshine import MoonshineRecognizer
from mingbai.inference.sense_voice import SenseVoiceRecognizer, is_sense_voice_usable
from mingbai.translation.schemas import Direction

# A missing model stays missing until the operator downloads it and restarts the server.
MODEL_UNAVAILABLE_RETRY_SECONDS = 3600


class SpeechRecognizer(Protocol):
    model_name: str

    def transcribe_samples(self, samples: Samples) -> str: ...


@dataclass(frozen=True)
class SpeechService:
    english_recognizer: SpeechRecognizer
    chinese_recognizer: SpeechRecognizer | None
    min_seconds: float
    max_seconds: float

    @property
    def english_model_name(self) -> str:
        return self.english_recognizer.model_name

    @property
    def chinese_model_name(self) -> str | None:
        return self.chinese_recognizer.model_name if self.chinese_recognizer else None

    def transcribe_clip(self, audio: bytes, direction: Direction) -> str:
        """Return the words in `audio`, or an empty string if it has no speech. Thread-safe."""
        samples = decode_audio(audio, self.min_seconds, self.max_seconds)
        recognizer = self.english_recognizer if direction == "toZh" else self.chinese_recognizer
        if recognizer is None:
            raise ApiError(
                503,
                "speech_model_unavailable",
                "The Mandarin speech model is not installed.",
                MODEL_UNAVAILABLE_RETRY_SECONDS,
            )
        text = recognizer.transcribe_samples(amplify_quiet_audio(samples))
        # A recognizer can return only punctuation for a cough or a click.
        return text if re.search(r"\w", text) else ""


def load_speech_service(
    model_directory: Path, min_seconds: float, max_seconds: float
) -> SpeechService:
    if not is_sense_voice_usable(model_directory):
        return SpeechService(MoonshineRecognizer(), None, min_seconds, max_seconds)
    return SpeechService(
        SenseVoiceRecognizer(model_directory, "en"),
        SenseVoiceRecognizer(model_directory, "zh"),
        min_seconds,
        max_seconds,
    )
