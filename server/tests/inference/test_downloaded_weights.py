"""Opt-in tests of the real SenseVoice and landmark weights; see docs/models.md."""

import os
from pathlib import Path

import numpy as np
import pytest
from PIL import Image

from mingbai.inference.landmark_classifier import load_landmark_classifier
from mingbai.scan.landmark.interpreter import interpret_landmark
from mingbai.translation.speech import load_speech_service
from tests.scan.landmark.builders import build_context, build_page
from tests.support.audio import create_silence, encode_audio, synthesize_speech


def get_variable_or_skip(name):
    return os.environ.get(name) or pytest.skip(f"{name} is not set")


@pytest.fixture(scope="module")
def model_directory():
    return Path(get_variable_or_skip("MINGBAI_TEST_MODEL_DIRECTORY"))


@pytest.fixture(scope="module")
def service(model_directory):
    service = load_speech_service(model_directory, min_seconds=0.5, max_seconds=60)
    assert service.chinese_model_name, f"SenseVoice did not load from {model_directory}"
    return service


def test_sense_voice_transcribes_english(service):
    audio = encode_audio(synthesize_speech("Where is the train station?"), "m4a")

    assert "where is the train station" in service.transcribe_clip(audio, "toZh").lower()


def test_sense_voice_transcribes_mandarin(service):
    audio = Path(get_variable_or_skip("MINGBAI_TEST_MANDARIN_CLIP")).read_bytes()

    assert "谢谢" in service.transcribe_clip(audio, "toUser")


@pytest.mark.parametrize("direction", ["toZh", "toUser"])
def test_sense_voice_returns_nothing_for_silence(service, direction):
    assert service.transcribe_clip(encode_audio(create_silence(3)), direction) == ""


def test_classifier_recognizes_the_temple_of_heaven(model_directory):
    with Image.open(get_variable_or_skip("MINGBAI_TEST_LANDMARK_PHOTO")) as photo:
        image = np.asarray(photo.convert("RGB"))
    labels = load_landmark_classifier(model_directory).classify_image(image)

    response = interpret_landmark(build_page(), build_context(), labels)

    assert response is not None, labels
    assert response.title == "Temple of Heaven"
