from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from mingbai.errors import ApiError
from mingbai.inference.audio import SAMPLE_RATE
from mingbai.translation.speech import load_speech_service
from tests.support.audio import create_silence, create_tone, encode_audio, synthesize_speech
from tests.support.speech_graphs import write_speech_models

QUESTION = "Where is the restroom?"
STATEMENT = "I would like a cup of tea."
WHITE_NOISE = np.random.default_rng(0).normal(scale=0.05, size=3 * SAMPLE_RATE)
NON_SPEECH_SAMPLES = {
    "silence": create_silence(3),
    "hum": create_tone(3, frequency=50) + create_tone(3, frequency=150, amplitude=0.1),
    "hiss": WHITE_NOISE,
    "room_noise": np.convolve(WHITE_NOISE, np.full(40, 0.1), "same"),
}


def load_service(model_directory):
    return load_speech_service(model_directory, min_seconds=0.5, max_seconds=60)


@pytest.fixture(scope="module")
def service(tmp_path_factory):
    """The service before any download."""
    return load_service(tmp_path_factory.mktemp("models"))


def transcribe_english(service, samples, encoding="wav"):
    return service.transcribe_clip(encode_audio(samples, encoding), "toZh")


@pytest.mark.parametrize("encoding", ["m4a", "webm", "wav"])
def test_english_works_before_any_download(service, encoding):
    assert transcribe_english(service, synthesize_speech(QUESTION), encoding) == QUESTION


def test_speech_at_minus_40_decibels_is_recognized(service):
    assert transcribe_english(service, 0.01 * synthesize_speech(STATEMENT)) == STATEMENT


@pytest.mark.parametrize("name", NON_SPEECH_SAMPLES)
def test_clip_without_speech_is_empty_even_after_speech(service, name):
    transcribe_english(service, synthesize_speech(QUESTION)[:SAMPLE_RATE])

    assert transcribe_english(service, NON_SPEECH_SAMPLES[name]) == ""


def test_60_second_clip_is_transcribed_to_its_end(service):
    utterance = np.concatenate([create_silence(10), synthesize_speech(QUESTION)])
    samples = np.tile(utterance[-10 * SAMPLE_RATE :], 6)

    assert transcribe_english(service, samples) == " ".join([QUESTION] * 6)


def test_concurrent_clips_keep_their_own_words(service):
    texts = [QUESTION, STATEMENT] * 2

    with ThreadPoolExecutor(len(texts)) as executor:
        results = executor.map(
            lambda text: transcribe_english(service, synthesize_speech(text)), texts
        )

    assert list(results) == texts


def test_mandarin_is_unavailable_before_the_download(service):
    with pytest.raises(ApiError) as raised:
        service.transcribe_clip(encode_audio(create_tone(1)), "toUser")

    assert (raised.value.status_code, raised.value.error) == (503, "speech_model_unavailable")
    assert (service.english_model_name, service.chinese_model_name) == ("moonshine-tiny-en", None)


def test_sense_voice_takes_over_both_directions(tmp_path):
    write_speech_models(tmp_path, chinese_text="你好。", english_text="Hello.")
    service = load_service(tmp_path)
    audio = encode_audio(create_tone(1))

    assert service.transcribe_clip(audio, "toUser") == "你好。"
    assert service.transcribe_clip(audio, "toZh") == "Hello."
    assert service.english_model_name == service.chinese_model_name == "sense-voice-small-int8"


def test_result_of_only_punctuation_is_empty(tmp_path):
    write_speech_models(tmp_path, chinese_text="。")

    assert load_service(tmp_path).transcribe_clip(encode_audio(create_tone(1)), "toUser") == ""
