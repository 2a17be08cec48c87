import pytest
from websockets import InvalidStatus

from tests.support.api import Device, create_email, get_error

RATE_LIMITED = (429, "rate_limited")


@pytest.mark.parametrize(
    ("setting_name", "send_request"),
    [
        ("scans_per_minute", Device.scan_images),
        ("texts_per_minute", Device.translate_text),
        ("clips_per_minute", Device.translate_voice),
    ],
)
def test_inference_limit_applies_per_token(start_api, setting_name, send_request):
    api = start_api(**{setting_name: 2})
    device = api.create_device()

    first, second, third = (send_request(device) for _ in range(3))

    assert (first.status_code, second.status_code, get_error(third)) == (200, 200, RATE_LIMITED)
    assert 1 <= int(third.headers["Retry-After"]) <= 60
    assert send_request(api.create_device()).status_code == 200


def test_servers_share_their_counters(start_api):
    first_api = start_api(installations_per_minute=1)
    key_prefix = first_api.resources.settings.redis_key_prefix
    second_api = start_api(installations_per_minute=1, redis_key_prefix=key_prefix)

    first_api.create_device()

    assert get_error(second_api.client.post("/auth/installation")) == RATE_LIMITED


def test_address_limit_covers_every_route_except_health(start_api):
    api = start_api(requests_per_minute=1)

    device = api.create_device()

    assert get_error(device.translate_text()) == RATE_LIMITED
    assert api.client.get("/health").status_code == 200
    with pytest.raises(InvalidStatus, match="429"), api.open_socket():
        pass


def test_clients_behind_a_trusted_proxy_are_counted_separately(start_api):
    client = start_api(requests_per_minute=1).client

    statuses = [
        client.post("/auth/installation", headers={"X-Forwarded-For": address}).status_code
        for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1")
    ]

    assert statuses == [200, 200, 429]


def test_code_limit_applies_per_email_in_any_spelling(start_api):
    api = start_api(codes_per_hour=1)
    email = create_email()

    api.create_device().request_code(email)
    response = api.create_device().request_code(f" {email.upper()}")

    assert get_error(response) == RATE_LIMITED
    assert int(response.headers["Retry-After"]) > 60
    assert api.create_device().request_code(create_email()).status_code == 202


def test_sign_in_limit_covers_requests_and_attempts(start_api):
    device = start_api(sign_in_requests_per_minute=1).create_device()

    device.request_code(create_email())

    assert get_error(device.verify_code(create_email(), "000000")) == RATE_LIMITED
