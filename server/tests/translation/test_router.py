import pytest

from tests.support.api import get_error


@pytest.fixture
def device(api):
    return api.create_device()


def test_text_is_trimmed_and_translated(device):
    translation = device.translate_text("\u3000 two tickets\n").json()

    assert (translation["source"], translation["target"]) == ("two tickets", "TWO TICKETS")


def test_text_is_limited_to_500_characters(device):
    assert device.translate_text("😀" * 500).status_code == 200
    assert get_error(device.translate_text("a" * 501)) == (422, "text_too_long")


def test_blank_text_is_refused(device):
    assert get_error(device.translate_text(" \n")) == (422, "empty_text")


def test_unknown_direction_is_refused(device):
    assert get_error(device.translate_text(direction="toFr")) == (422, "invalid_request")
    assert get_error(device.translate_voice(direction="toFr")) == (422, "invalid_request")


def test_transcript_is_translated(device):
    translation = device.translate_voice(b"two tickets").json()

    assert (translation["source"], translation["target"]) == ("two tickets", "TWO TICKETS")


def test_clip_without_speech_gives_empty_text(device):
    translation = device.translate_voice(b" ").json()

    assert (translation["source"], translation["target"]) == ("", "")
