import logging

from tests.support.api import create_card, create_email, get_error

MARKER = "private-content"


def test_logs_hold_no_request_content(api, caplog):
    caplog.set_level(logging.INFO)
    email = create_email()
    code = api.resources.auth.create_code(email)
    device = api.sign_in()

    with device.open_live_socket():
        device.scan_images([MARKER.encode()], latitude="39.916", longitude="116.397")
        device.scan_images([MARKER.encode()], latitude="39.916", preferences=MARKER)
        device.translate_text(MARKER)
        device.translate_voice(MARKER.encode())
        device.request_code(email)
        device.verify_code(email, code)
        device.put_preferences(note=MARKER, allergens=["peanut"])
        device.put_cards(create_card(en=MARKER))

    assert "PUT /sync/cards" in caplog.text
    for secret in (MARKER, "39.916", "116.397", "peanut", email, code, device.token):
        assert secret not in caplog.text


def test_unexpected_error_is_logged_without_its_message(api, caplog, monkeypatch):
    def look_up_text(text, direction):
        return {}[text]

    monkeypatch.setattr(api.resources.models.translation, "translate_text", look_up_text)

    response = api.create_device().translate_text(MARKER)

    assert get_error(response) == (500, "internal_error")
    assert "KeyError" in caplog.text
    assert "look_up_text" in caplog.text
    assert MARKER not in caplog.text + response.text
