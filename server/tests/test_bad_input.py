import tempfile

import pytest

from tests.support.api import create_card, create_email, encode_scan_form, get_error

BODY_TOO_LARGE = (413, "body_too_large")
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def device(api):
    return api.sign_in()


def test_declared_oversized_body_is_refused_before_it_is_sent(device):
    with device.open_upload(b"", declared_byte_count=15_000_001) as connection:
        assert connection.recv(1024).startswith(b"HTTP/1.1 413")


def test_body_without_a_length_is_counted_while_it_streams(device):
    chunks = iter([encode_scan_form(bytes(15_000_001))])

    response = device.send_request("POST", "/scan", MULTIPART_HEADERS, content=chunks)

    assert "content-length" not in response.request.headers
    assert get_error(response) == BODY_TOO_LARGE


def test_body_without_a_length_is_accepted_within_the_limit(device):
    chunks = iter([encode_scan_form(b"image")])

    response = device.send_request("POST", "/scan", MULTIPART_HEADERS, content=chunks)

    assert response.status_code == 200


def test_routes_without_uploads_have_the_small_limit(device):
    assert get_error(device.translate_text("a" * 100_000)) == BODY_TOO_LARGE


def test_large_upload_is_not_written_to_a_temporary_file(start_api, monkeypatch):
    rolled_over_files = []
    monkeypatch.setattr(
        tempfile.SpooledTemporaryFile, "rollover", lambda file: rolled_over_files.append(file)
    )

    response = start_api().create_device().scan_images([bytes(14_000_000)])

    assert (response.status_code, rolled_over_files) == (200, [])


@pytest.mark.parametrize("character", ["\x00", "\ud800", "\udfff"], ids=ascii)
@pytest.mark.parametrize(
    "send_text",
    [
        lambda device, text: device.translate_text(text),
        lambda device, text: device.translate_text(direction=text),
        lambda device, text: device.request_code(f"{text}@example.com"),
        lambda device, text: device.verify_code(create_email(), text),
        lambda device, text: device.put_preferences(note=text),
        lambda device, text: device.put_preferences(noteZh=text),
        lambda device, text: device.put_preferences(updatedAt=text),
        lambda device, text: device.put_cards(create_card(id=text)),
        lambda device, text: device.put_cards(create_card(en=text)),
        lambda device, text: device.put_cards(create_card(zh=text)),
        lambda device, text: device.put_cards(create_card(pinyin=text)),
    ],
)
def test_nul_and_lone_surrogates_are_refused(device, send_text, character):
    assert get_error(send_text(device, f"a{character}b")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", (422, "invalid_request")),
        (b'{"cards": [', (422, "invalid_request")),
        (b'{"cards": NaN}', (422, "invalid_request")),
        (b'{"cards": [' + b"{}," * 100_000 + b"{}]}", (422, "invalid_request")),
        (b'{"cards": "\xff"}', (400, "malformed_request")),
        (b"[" * 100_000, (400, "malformed_request")),
    ],
    ids=["empty", "truncated", "nan", "many_invalid_cards", "not_utf_8", "deeply_nested"],
)
def test_malformed_json_gets_a_short_typed_error(device, content, expected):
    response = device.send_request("PUT", "/sync/cards", JSON_HEADERS, content=content)

    assert get_error(response) == expected
    assert len(response.content) < 500


def test_malformed_multipart_gets_a_typed_error(device):
    response = device.send_request("POST", "/scan", MULTIPART_HEADERS, content=b"not multipart")

    assert get_error(response) == (400, "malformed_request")


def test_unknown_routes_and_methods_get_typed_errors(device):
    assert get_error(device.send_request("GET", "/missing")) == (404, "not_found")
    assert get_error(device.send_request("GET", "/scan")) == (405, "method_not_allowed")
