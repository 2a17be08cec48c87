"""The real services behind the API, started on a model directory of corrupt and missing files."""

import io
import struct
import subprocess
import wave
import zlib

import pytest
from PIL import Image, ImageDraw

from mingbai.inference import model_files
from mingbai.model_services import load_model_services
from tests.support.api import get_error, serve_api

MISSING_FILE_NAME = model_files.EN_ZH_SHORTLIST_FILE


@pytest.fixture(scope="module")
def device(create_settings, tmp_path_factory):
    model_directory = tmp_path_factory.mktemp("models")
    file_names = {name for download in model_files.MODEL_DOWNLOADS for name in download.file_names}
    file_names |= {model_files.LANDMARK_MODEL_FILE, model_files.LANDMARK_LABEL_MAP_FILE}
    for name in file_names - {MISSING_FILE_NAME}:
        (model_directory / name).write_bytes(b"corrupt" * 100)
    settings = create_settings(model_directory=model_directory)
    with serve_api(settings, load_model_services(settings)) as api:
        yield api.create_device()


def encode_image(image, image_format):
    buffer = io.BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def render_sign():
    image = Image.new("RGB", (480, 240), "white")
    ImageDraw.Draw(image).text((60, 80), "EXIT 25", "black", font_size=72)
    return encode_image(image, "JPEG")


def create_pixel_bomb(side_length):
    """Return a PNG of one pixel whose header declares `side_length` squared."""
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", side_length, side_length) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def encode_silence(seconds, sample_rate):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 1, sample_rate, 0, "NONE", ""))
        writer.writeframes(b"\x80" * round(seconds * sample_rate))
    return buffer.getvalue()


def test_health_reports_only_the_bundled_models(device):
    models = device.api.client.get("/health").json()["models"]

    assert {job for job, name in models.items() if name} == {"ocr", "speechEn"}


def test_scan_reads_an_image(device):
    labels = device.scan_images([render_sign()], mode="sign").json()["labels"]

    assert "EXIT" in labels[0]["original"]


def test_speech_is_translated_without_a_downloaded_model(device, tmp_path):
    clip_path = tmp_path / "clip.wav"
    command = ["flite", "-voice", "slt", "-t", "Where is the restroom?", "-o", clip_path]
    subprocess.run(command, check=True)

    translation = device.translate_voice(clip_path.read_bytes()).json()

    assert translation["source"] == "Where is the restroom?"
    assert translation == device.translate_text("Where is the restroom?").json()


def test_language_without_a_model_gets_a_typed_error(device):
    response = device.translate_voice(encode_silence(1, 16_000), "toUser")

    assert get_error(response) == (503, "speech_model_unavailable")


@pytest.mark.parametrize(
    ("tile", "expected_error"),
    [
        (create_pixel_bomb(8_000), "image_too_large"),
        (create_pixel_bomb(60_000), "image_too_large"),
        (render_sign()[:2_000], "image_corrupt"),
        (b"", "image_empty"),
        (b"<svg/>", "image_unsupported"),
    ],
    ids=["over_the_limit", "pixel_bomb", "truncated", "empty", "other_format"],
)
def test_bad_image_gets_a_documented_error(device, tile, expected_error):
    status_code, error = get_error(device.scan_images([tile]))

    assert error == expected_error
    assert status_code in (400, 413, 415, 422)


@pytest.mark.parametrize(
    ("audio", "expected_error"),
    [
        (encode_silence(3600, sample_rate=2000), "audio_too_long"),
        (encode_silence(0.2, sample_rate=16_000), "audio_too_short"),
        (b"", "audio_undecodable"),
        (b"not audio", "audio_undecodable"),
    ],
    ids=["one_hour", "too_short", "empty", "other_format"],
)
def test_bad_audio_gets_a_typed_error(device, audio, expected_error):
    assert get_error(device.translate_voice(audio)) == (422, expected_error)
