"""PostgreSQL or Redis stops and returns while the API keeps running."""

import json
import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from mingbai.auth.service import AuthService
from tests.support.api import (
    create_card,
    create_email,
    encode_scan_form,
    get_error,
    receive_notice,
    wait_for_close_code,
)
from tests.support.polling import TIMEOUT_SECONDS, wait_until

UNAVAILABLE = (503, "service_unavailable")
FASTAPI_THREAD_COUNT = 40


@pytest.fixture
def start_proxied_api(start_api, database_proxy, redis_proxy):
    return lambda **overrides: start_api(
        database_url=database_proxy.url, redis_url=redis_proxy.url, **overrides
    )


@pytest.fixture(params=["database_proxy", "redis_proxy"])
def either_proxy(request):
    return request.getfixturevalue(request.param)


def assert_inference_works(api):
    device = api.create_device()
    responses = [device.scan_images(), device.translate_text(), device.translate_voice()]
    assert [response.status_code for response in responses] == [200] * 3


def test_api_starts_and_serves_inference_without_either_service(
    start_proxied_api, database_proxy, redis_proxy
):
    with database_proxy.stop_service(), redis_proxy.stop_service():
        api = start_proxied_api()
        assert_inference_works(api)

    assert api.sign_in().get_cards() == []


def test_inference_works_while_database_calls_block_every_thread(start_api, monkeypatch):
    api = start_api()
    device = api.sign_in()
    barrier = threading.Barrier(FASTAPI_THREAD_COUNT + 1, timeout=TIMEOUT_SECONDS)
    monkeypatch.setattr(AuthService, "check_session", lambda *_: barrier.wait())

    with ThreadPoolExecutor(FASTAPI_THREAD_COUNT) as pool:
        reads = [pool.submit(device.get_cards) for _ in range(FASTAPI_THREAD_COUNT)]
        wait_until(lambda: barrier.n_waiting == FASTAPI_THREAD_COUNT)

        assert_inference_works(api)

        barrier.wait()
    assert all(read.result() == [] for read in reads)


def test_only_one_request_waits_for_a_paused_redis(start_proxied_api, redis_proxy, monkeypatch):
    monkeypatch.setattr("mingbai.rate_limits.OUTAGE_SUSPENSION_SECONDS", 600)
    api = start_proxied_api(rate_limit_timeout_seconds=0.1)
    count_request = Mock(wraps=api.resources.rate_limits.count_request)
    monkeypatch.setattr(api.resources.rate_limits, "count_request", count_request)

    with redis_proxy.pause_service():
        assert_inference_works(api)

        assert count_request.call_count == 1


def test_late_answer_from_redis_resumes_the_limits(start_proxied_api, redis_proxy, monkeypatch):
    monkeypatch.setattr("mingbai.rate_limits.OUTAGE_SUSPENSION_SECONDS", 600)
    api = start_proxied_api(rate_limit_timeout_seconds=0.1, texts_per_minute=1)

    with redis_proxy.pause_service():
        device = api.create_device()

    assert wait_until(lambda: device.translate_text().status_code == 429)


def test_rate_limits_resume_after_a_redis_outage(start_proxied_api, redis_proxy, monkeypatch):
    monkeypatch.setattr("mingbai.rate_limits.OUTAGE_SUSPENSION_SECONDS", 0)
    device = start_proxied_api(texts_per_minute=1).create_device()

    with redis_proxy.stop_service():
        assert [device.translate_text().status_code for _ in range(2)] == [200, 200]

    assert [device.translate_text().status_code for _ in range(2)] == [200, 429]


def test_sign_in_refuses_during_an_outage_and_uses_up_nothing(start_proxied_api, either_proxy):
    api = start_proxied_api(codes_per_hour=1, max_code_attempts=1)
    device, email = api.create_device(), create_email()
    code = api.resources.auth.create_code(email)

    with either_proxy.stop_service():
        refusal = device.request_code(email)
        assert get_error(refusal) == UNAVAILABLE
        assert int(refusal.headers["Retry-After"]) > 0
        assert get_error(device.verify_code(email, code)) == UNAVAILABLE

    assert device.verify_code(email, code).status_code == 200
    assert device.request_code(email).status_code == 202


def test_unreachable_broker_is_reported(start_proxied_api, redis_proxy, monkeypatch):
    api = start_proxied_api()

    async def allow_request(name, client_key):
        pass

    monkeypatch.setattr(api.resources.rate_limits, "count_request", allow_request)

    with redis_proxy.stop_service():
        assert get_error(api.create_device().request_code(create_email())) == UNAVAILABLE


def test_sync_recovers_from_a_database_outage(start_proxied_api, database_proxy):
    device = start_proxied_api().sign_in()
    stored_card, new_card = create_card(), create_card(updatedAt="2025-04-01T08:00:00.000Z")
    device.put_cards(stored_card)

    with database_proxy.stop_service():
        assert get_error(device.put_cards(new_card)) == UNAVAILABLE

    assert device.put_cards(new_card).json()["cards"] == [stored_card, new_card]


def test_first_request_after_an_unnoticed_restart_succeeds(start_proxied_api, either_proxy):
    api = start_proxied_api()
    api.sign_in()

    with either_proxy.stop_service():
        pass

    assert api.sign_in().get_cards() == []


def test_database_outage_does_not_sign_a_socket_out(start_proxied_api, database_proxy):
    device = start_proxied_api().sign_in()

    with database_proxy.stop_service(), device.api.open_socket() as websocket:
        websocket.send(json.dumps({"token": device.token}))

        assert wait_for_close_code(websocket) == 1013


def test_change_during_a_redis_outage_is_announced_afterward(start_proxied_api, redis_proxy):
    api = start_proxied_api()
    api.wait_for_subscription()
    phone = api.sign_in()
    tablet, card = api.sign_in(phone.email), create_card()

    with tablet.open_live_socket() as websocket:
        with redis_proxy.stop_service():
            assert phone.put_cards(card).status_code == 200

        assert receive_notice(websocket) == {"changed": "cards"}
    assert tablet.get_cards() == [card]


def test_client_that_disconnects_mid_upload_starts_no_scan(start_api, caplog):
    api = start_api(scan_thread_count=1, scan_queue_size=0)
    device = api.create_device()
    form = encode_scan_form(bytes(100_000))

    with device.open_upload(form[:50_000], declared_byte_count=len(form)):
        api.client.get("/health")

    assert device.scan_images([b"next"]).status_code == 200
    assert [call["tiles"] for call in api.resources.models.scan.calls] == [[b"next"]]
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []
