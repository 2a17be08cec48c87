import pytest

from tests.support.api import create_card, receive_notice, wait_for_close_code

LATER = "2025-04-01T08:00:00.000Z"


@pytest.fixture
def phone(api):
    api.wait_for_subscription()
    return api.sign_in()


@pytest.fixture
def tablet(api, phone):
    return api.sign_in(phone.email)


def assert_no_card_notice(websocket, writer):
    """Notices keep their order, so a pending one would arrive before this one."""
    writer.put_preferences(allergens=["sesame"], updatedAt=LATER)
    assert receive_notice(websocket) == {"changed": "preferences"}


def test_other_device_is_told_of_each_change(phone, tablet):
    card = create_card()
    with tablet.open_live_socket() as websocket:
        for version in (card, card | {"deletedAt": LATER}):
            phone.put_cards(version)
            assert receive_notice(websocket) == {"changed": "cards"}


def test_notice_reaches_another_server(api, start_api, phone):
    other_api = start_api(redis_key_prefix=api.resources.settings.redis_key_prefix)
    other_api.wait_for_subscription(process_count=2)

    with other_api.sign_in(phone.email).open_live_socket() as websocket:
        phone.put_preferences(allergens=["peanut"])

        assert receive_notice(websocket) == {"changed": "preferences"}


def test_request_that_changes_no_card_is_not_announced(phone, tablet):
    card = create_card()
    phone.put_cards(card)
    with tablet.open_live_socket() as websocket:
        phone.put_cards()
        phone.put_cards(card)
        phone.put_cards(card | {"updatedAt": LATER})
        phone.put_cards(card | {"en": "Stale"})

        assert_no_card_notice(websocket, phone)


def test_request_that_changes_no_preference_is_not_announced(phone, tablet):
    phone.put_preferences(allergens=["peanut"])
    with tablet.open_live_socket() as websocket:
        phone.put_preferences(allergens=["peanut"], updatedAt=LATER)
        phone.put_preferences(is_first_sync=True, updatedAt=None)
        phone.put_cards(create_card())

        assert receive_notice(websocket) == {"changed": "cards"}


def test_writer_is_not_told_of_its_own_change(phone, tablet):
    with tablet.open_live_socket() as websocket:
        tablet.put_cards(create_card())

        assert_no_card_notice(websocket, phone)


def test_another_account_is_not_told(api, phone, tablet):
    with tablet.open_live_socket() as websocket:
        api.sign_in().put_cards(create_card())

        assert_no_card_notice(websocket, phone)


def test_sign_out_closes_only_that_device(api, phone, tablet):
    with phone.open_live_socket() as phone_socket, tablet.open_live_socket() as tablet_socket:
        phone.send_request("POST", "/auth/sign-out")

        assert wait_for_close_code(phone_socket) == 4401
        assert_no_card_notice(tablet_socket, api.sign_in(phone.email))


def test_account_deletion_closes_the_other_devices(phone, tablet):
    with tablet.open_live_socket() as websocket:
        phone.send_request("DELETE", "/account")

        assert wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["", "{", "[]", '{"token": 1}', '{"token": "é"}', b"\xff\x00"])
def test_malformed_first_message_closes_the_socket(api, message):
    with api.open_socket() as websocket:
        websocket.send(message)

        assert wait_for_close_code(websocket) == 4401


def test_silent_client_is_closed_without_being_signed_out(api, monkeypatch):
    monkeypatch.setattr("mingbai.sync.live.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with api.open_socket() as websocket:
        assert wait_for_close_code(websocket) == 1008
