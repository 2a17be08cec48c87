"""Decoding of an uploaded clip to mono samples, in memory."""

import io
from collections.abc import Iterator
from itertools import chain

import av
import numpy as np
from numpy.typing import NDArray

from mingbai.errors import ApiError

SAMPLE_RATE = 16_000
# A recorder stops slightly after its limit, and an encoder pads its last frame.
MAX_DURATION_TOLERANCE_SECONDS = 1.0
# FFmpeg's demuxers for m4a, WebM and WAV. Others, such as playlists, can open files and URLs.
ALLOWED_DEMUXERS = "mov,matroska,wav"
# -20 dBFS, which leaves a recording at a normal level unchanged.
TARGET_PEAK = 0.1
# 26 dB. More would raise the noise floor of a silent room to the level of speech.
MAX_GAIN = 20.0

Samples = NDArray[np.float32]


def decode_audio(audio: bytes, min_seconds: float, max_seconds: float) -> Samples:
    """Return the clip at `SAMPLE_RATE`. Decoding stops as soon as `max_seconds` is exceeded."""
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    try:
        # Resampling None flushes the resampler's buffer.
        chunks = [
            resampled_frame.to_ndarray()[0]
            for frame in chain(_decode_frames(audio, max_seconds), [None])
            for resampled_frame in resampler.resample(frame)
        ]
    except (av.FFmpegError, IndexError, OSError, ValueError) as error:
        raise ApiError(
            422, "audio_undecodable", "audio is not a valid m4a, WebM or WAV recording."
        ) from error
    if sum(len(chunk) for chunk in chunks) < min_seconds * SAMPLE_RATE:
        raise ApiError(422, "audio_too_short", f"audio is shorter than {min_seconds:g} s.")
    # A floating-point WAV file can hold NaN and values outside the full scale.
    return np.clip(np.nan_to_num(np.concatenate(chunks, dtype=np.float32)), -1, 1)


def amplify_quiet_audio(samples: Samples) -> Samples:
    """Raise the peak toward `TARGET_PEAK`, because voice detectors miss a distant speaker."""
    peak = max(float(np.abs(samples).max()), TARGET_PEAK / MAX_GAIN)
    return samples * np.float32(max(TARGET_PEAK / peak, 1))


def _decode_frames(audio: bytes, max_seconds: float) -> Iterator[av.AudioFrame]:
    """Count the duration before resampling, which would expand a frame with a tiny sample rate."""
    options = {"format_whitelist": ALLOWED_DEMUXERS}
    seconds = 0.0
    with av.open(io.BytesIO(audio), "r", container_options=options) as container:
        for frame in container.decode(audio=0):
            seconds += frame.samples / frame.sample_rate
            if seconds > max_seconds + MAX_DURATION_TOLERANCE_SECONDS:
                raise ApiError(422, "audio_too_long", f"audio is longer than {max_seconds:g} s.")
            yield frame
