import numpy as np
import pytest

from mingbai.inference.audio import SAMPLE_RATE
from mingbai.inference.sense_voice import (
    REQUIRED_FILES,
    SenseVoiceRecognizer,
    is_sense_voice_usable,
)
from tests.support.audio import create_silence, create_tone
from tests.support.speech_graphs import write_speech_models

TWO_UTTERANCES = np.concatenate([create_tone(1), create_silence(2), create_tone(1)])


@pytest.fixture
def model_directory(tmp_path):
    write_speech_models(tmp_path, chinese_text="你好。", english_text="Hello.")
    return tmp_path


@pytest.fixture
def recognizer(model_directory):
    return SenseVoiceRecognizer(model_directory, "zh")


@pytest.mark.parametrize(
    ("language", "expected_text"), [("zh", "你好。你好。"), ("en", "Hello. Hello.")]
)
def test_segments_are_decoded_in_the_given_language(model_directory, language, expected_text):
    recognizer = SenseVoiceRecognizer(model_directory, language)

    assert recognizer.transcribe_samples(TWO_UTTERANCES) == expected_text


def test_silence_is_not_decoded(recognizer):
    assert recognizer.transcribe_samples(create_silence(3)) == ""


def test_one_syllable_is_kept(recognizer):
    samples = np.concatenate([create_silence(0.3), create_tone(0.2), create_silence(0.3)])

    assert recognizer.transcribe_samples(samples) == "你好。"


def test_segments_cover_all_speech_once(recognizer):
    segments = recognizer.split_speech(TWO_UTTERANCES)

    assert np.count_nonzero(np.concatenate(segments)) == np.count_nonzero(TWO_UTTERANCES)


def test_speech_without_a_pause_is_split_at_the_input_limit(recognizer):
    lengths = [len(segment) for segment in recognizer.split_speech(create_tone(60))]

    assert max(lengths) <= 30 * SAMPLE_RATE
    assert sum(lengths) == 60 * SAMPLE_RATE


@pytest.mark.parametrize("file_name", REQUIRED_FILES)
def test_missing_file_is_not_usable(model_directory, file_name):
    (model_directory / file_name).unlink()

    assert not is_sense_voice_usable(model_directory)


@pytest.mark.parametrize("file_name", REQUIRED_FILES)
def test_corrupt_file_is_logged_and_not_usable(model_directory, file_name, caplog):
    (model_directory / file_name).write_bytes(b"not a model file\n")

    assert not is_sense_voice_usable(model_directory)
    assert "SenseVoice failed to load" in caplog.text
