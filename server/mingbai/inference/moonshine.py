"""English speech recognition with the Moonshine weights that ship in its wheel."""

import os
import threading

from moonshine_voice import ModelArch, Transcriber, get_model_path

from mingbai.inference.audio import SAMPLE_RATE, Samples

# The voice detector keeps its state between calls; trailing silence resets it for the next clip.
TRAILING_SILENCE = [0.0] * (SAMPLE_RATE // 2)


class MoonshineRecognizer:
    model_name = "moonshine-tiny-en"

    def __init__(self) -> None:
        # The default thread pool spin-waits on every core, which slows concurrent scans.
        os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
        self._transcriber = Transcriber(
            get_model_path("tiny-en"), ModelArch.TINY, options={"return_audio_data": "false"}
        )
        self._lock = threading.Lock()

    def transcribe_samples(self, samples: Samples) -> str:
        with self._lock:
            transcript = self._transcriber.transcribe_without_streaming(
                samples.tolist() + TRAILING_SILENCE, SAMPLE_RATE
            )
        return " ".join(word for line in transcript.lines for word in line.text.split())
