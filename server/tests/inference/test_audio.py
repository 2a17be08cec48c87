import io
import tracemalloc
import wave
from contextlib import suppress

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.errors import ApiError
from mingbai.inference.audio import SAMPLE_RATE, decode_audio
from tests.support.audio import create_tone, encode_audio

RECORDING_ENCODINGS = ["m4a", "webm", "wav"]
RECORDINGS = [encode_audio(create_tone(1), encoding) for encoding in RECORDING_ENCODINGS]


def decode_clip(audio):
    return decode_audio(audio, min_seconds=0.5, max_seconds=60)


def get_error_code(audio):
    with pytest.raises(ApiError) as raised:
        decode_clip(audio)
    assert raised.value.status_code == 422
    return raised.value.error


def create_silent_wav(seconds, sample_rate):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 1, sample_rate, 0, "NONE", ""))
        writer.writeframes(b"\x80" * (seconds * sample_rate))
    return output.getvalue()


@pytest.mark.parametrize("layout", ["mono", "stereo"])
@pytest.mark.parametrize("encoding", RECORDING_ENCODINGS)
def test_recording_keeps_its_duration_and_frequency(encoding, layout):
    samples = decode_clip(encode_audio(create_tone(2, frequency=440), encoding, layout))

    seconds = len(samples) / SAMPLE_RATE
    assert seconds == pytest.approx(2, abs=0.06)
    assert np.abs(np.fft.rfft(samples)).argmax() / seconds == pytest.approx(440, abs=2)


@pytest.mark.parametrize("seconds", [0.5, 60.9])
def test_duration_at_a_limit_is_accepted(seconds):
    assert len(decode_clip(encode_audio(create_tone(seconds)))) == round(seconds * SAMPLE_RATE)


@pytest.mark.parametrize(
    ("seconds", "expected_code"), [(0.4, "audio_too_short"), (61.1, "audio_too_long")]
)
def test_duration_past_a_limit_is_refused(seconds, expected_code):
    assert get_error_code(encode_audio(create_tone(seconds))) == expected_code


@pytest.mark.parametrize("sample_rate", [1, 4000])
def test_hour_of_audio_is_refused_without_decoding_all_of_it(sample_rate):
    audio = create_silent_wav(3600, sample_rate)

    tracemalloc.start()
    code = get_error_code(audio)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert code == "audio_too_long"
    # The whole hour would take 230 MB.
    assert peak_bytes < 20_000_000


@pytest.mark.parametrize(
    "audio",
    [b"", b"not audio", RECORDINGS[0][:2000], encode_audio(create_tone(1), "flac")],
    ids=["empty", "text", "truncated_m4a", "other_format"],
)
def test_other_content_is_undecodable(audio):
    assert get_error_code(audio) == "audio_undecodable"


def test_playlist_cannot_open_a_local_file(tmp_path, monkeypatch):
    (tmp_path / "clip.wav").write_bytes(encode_audio(create_tone(1)))
    monkeypatch.chdir(tmp_path)

    assert get_error_code(b"ffconcat version 1.0\nfile clip.wav\n") == "audio_undecodable"


def test_invalid_floating_point_samples_are_brought_into_range():
    samples = create_tone(1)
    samples[:3] = [np.nan, np.inf, -9]

    assert decode_clip(encode_audio(samples, "float_wav"))[:3].tolist() == [0, 1, -1]


@given(st.sampled_from(RECORDINGS), st.integers(0, 999), st.binary(min_size=1, max_size=8))
def test_damaged_recording_gives_samples_or_an_api_error(recording, offset, damage):
    with suppress(ApiError):
        samples = decode_clip(recording[:offset] + damage + recording[offset + len(damage) :])

        assert np.abs(samples).max() <= 1
