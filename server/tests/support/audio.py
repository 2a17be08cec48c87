"""Synthetic speech and its encoding as an upload."""

import io
import subprocess
import tempfile
from functools import cache
from pathlib import Path

import av
import numpy as np

from mingbai.inference.audio import SAMPLE_RATE, decode_audio

# Container, codec and sample rate, as phones and browsers record them.
ENCODINGS = {
    "m4a": ("ipod", "aac", 44_100),
    "webm": ("webm", "libopus", 48_000),
    "wav": ("wav", "pcm_s16le", SAMPLE_RATE),
    "float_wav": ("wav", "pcm_f32le", SAMPLE_RATE),
    "flac": ("flac", "flac", SAMPLE_RATE),
}


@cache
def synthesize_speech(text):
    """Return the samples of `text` as spoken by the flite program."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        subprocess.run(["flite", "-voice", "slt", "-t", text, "-o", path], check=True)
        return decode_audio(path.read_bytes(), min_seconds=0.1, max_seconds=120)


def create_tone(seconds, frequency=440, amplitude=0.3):
    times = np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    return (amplitude * np.sin(2 * np.pi * frequency * times)).astype(np.float32)


def create_silence(seconds):
    return create_tone(seconds, amplitude=0)


def encode_audio(samples, encoding="wav", layout="mono"):
    container_format, codec, sample_rate = ENCODINGS[encoding]
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout=layout)
        frame = av.AudioFrame.from_ndarray(samples.astype(np.float32)[None], "flt", "mono")
        frame.sample_rate = SAMPLE_RATE
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
