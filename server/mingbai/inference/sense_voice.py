"""Mandarin and English speech recognition with SenseVoice, segmented by the Silero VAD."""

import logging
import subprocess
import sys
from pathlib import Path
from typing import Literal

import numpy as np
import sherpa_onnx

from mingbai.inference.audio import SAMPLE_RATE, Samples
from mingbai.inference.model_files import (
    SENSE_VOICE_MODEL_FILE,
    SENSE_VOICE_TOKENS_FILE,
    VOICE_DETECTOR_FILE,
)

logger = logging.getLogger(__name__)

Language = Literal["zh", "en"]

REQUIRED_FILES = (SENSE_VOICE_MODEL_FILE, SENSE_VOICE_TOKENS_FILE, VOICE_DETECTOR_FILE)
THREAD_COUNT = 2
# The detector cuts at the next pause once a segment is this long.
TARGET_SEGMENT_SECONDS = 15
# SenseVoice is trained on inputs of at most 30 s.
MAX_SEGMENT_SAMPLE_COUNT = 30 * SAMPLE_RATE
# The default of 0.25 s drops a one-syllable answer such as 有.
MIN_SPEECH_SECONDS = 0.1
# Context around a segment, which keeps a soft first or last consonant. It is half of the pause
# that separates two segments, so no word is decoded twice.
SEGMENT_MARGIN_SECONDS = 0.25


class SenseVoiceRecognizer:
    """Thread-safe: every call has its own detector and stream."""

    model_name = "sense-voice-small-int8"

    def __init__(self, model_directory: Path, language: Language) -> None:
        self._recognizer = sherpa_onnx.OfflineRecognizer.from_sense_voice(
            model=str(model_directory / SENSE_VOICE_MODEL_FILE),
            tokens=str(model_directory / SENSE_VOICE_TOKENS_FILE),
            num_threads=THREAD_COUNT,
            language=language,
            use_itn=True,
        )
        self._separator = " " if language == "en" else ""
        self._detector_config = sherpa_onnx.VadModelConfig(
            silero_vad=sherpa_onnx.SileroVadModelConfig(
                model=str(model_directory / VOICE_DETECTOR_FILE),
                min_silence_duration=2 * SEGMENT_MARGIN_SECONDS,
                min_speech_duration=MIN_SPEECH_SECONDS,
                max_speech_duration=TARGET_SEGMENT_SECONDS,
            ),
            sample_rate=SAMPLE_RATE,
        )

    def transcribe_samples(self, samples: Samples) -> str:
        texts = [self.decode_segment(segment) for segment in self.split_speech(samples)]
        return self._separator.join(text for text in texts if text)

    def split_speech(self, samples: Samples) -> list[Samples]:
        """Return the parts of `samples` that contain speech, each at most 30 s long."""
        detector = sherpa_onnx.VoiceActivityDetector(
            self._detector_config, buffer_size_in_seconds=len(samples) / SAMPLE_RATE + 1
        )
        window_size = self._detector_config.silero_vad.window_size
        for start in range(0, len(samples), window_size):
            detector.accept_waveform(samples[start : start + window_size])
        detector.flush()

        margin = int(SEGMENT_MARGIN_SECONDS * SAMPLE_RATE)
        segments: list[Samples] = []
        previous_end = 0
        while not detector.empty():
            start = max(detector.front.start - margin, previous_end)
            previous_end = detector.front.start + len(detector.front.samples) + margin
            segment = samples[start:previous_end]
            segments += np.array_split(segment, len(segment) // MAX_SEGMENT_SAMPLE_COUNT + 1)
            detector.pop()
        return segments

    def decode_segment(self, segment: Samples) -> str:
        stream = self._recognizer.create_stream()
        stream.accept_waveform(SAMPLE_RATE, segment)
        self._recognizer.decode_stream(stream)
        return str(stream.result.text).strip()


def is_sense_voice_usable(model_directory: Path) -> bool:
    """Return whether the files exist and run.

    They are tried in a child process, because sherpa-onnx calls exit() on some malformed files.
    """
    if not all((model_directory / file_name).is_file() for file_name in REQUIRED_FILES):
        return False
    result = subprocess.run(
        [sys.executable, "-m", __name__, str(model_directory.resolve())],
        cwd=Path(__file__).parents[2],
        capture_output=True,
        check=False,
    )
    if result.returncode != 0:
        logger.error(
            "SenseVoice failed to load (exit code %d). Delete %s from %s and download them again.",
            result.returncode,
            ", ".join(REQUIRED_FILES),
            model_directory,
        )
    return result.returncode == 0


def _run_load_check(model_directory: Path) -> None:
    recognizer = SenseVoiceRecognizer(model_directory, "zh")
    silence = np.zeros(SAMPLE_RATE, dtype=np.float32)
    recognizer.split_speech(silence)
    recognizer.decode_segment(silence)


if __name__ == "__main__":
    _run_load_check(Path(sys.argv[1]))
