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

Samples = NDArray[np.float32]


def decode_audio(audio: bytes, min_seconds: float, max_seconds: float) -> Samples:
    """Return the clip at `SAMPLE_RATE`. Decoding stops as soon as `max_seconds` is exceeded."""
    max_sample_count = (max_seconds + MAX_DURATION_TOLERANCE_SECONDS) * SAMPLE_RATE
    chunks = []
    sample_count = 0
    for chunk in _decode_chunks(audio):
        chunks.append(chunk)
        sample_count += len(chunk)
        if sample_count > max_sample_count:
            raise ApiError(422, "audio_too_long", f"audio is longer than {max_seconds:g} s.")
    if sample_count < min_seconds * SAMPLE_RATE:
        raise ApiError(422, "audio_too_short", f"audio is shorter than {min_seconds:g} s.")
    # A floating-point WAV file can hold NaN and values outside the full scale.
    return np.clip(np.nan_to_num(np.concatenate(chunks)), -1, 1)


def _decode_chunks(audio: bytes) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(
            io.BytesIO(audio), "r", container_options={"format_whitelist": ALLOWED_DEMUXERS}
        ) as container:
            # Resampling None flushes the resampler's buffer.
            for frame in chain(container.decode(audio=0), [None]):
                for resampled_frame in resampler.resample(frame):
                    yield np.asarray(resampled_frame.to_ndarray()[0], dtype=np.float32)
    except (av.FFmpegError, IndexError, OSError, ValueError) as error:
        raise ApiError(
            422, "audio_undecodable", "audio is not a valid m4a, WebM or WAV recording."
        ) from error
