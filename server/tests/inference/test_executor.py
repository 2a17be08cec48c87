"""The bounded executor, observed through /scan on a server with one scan thread."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import contextmanager

from tests.support.api import encode_scan_form, get_error
from tests.support.polling import wait_until

OVERLOADED = (503, "overloaded")


@contextmanager
def occupy_scan_thread(api):
    """Keep one scan running until the block ends. Yield a pool for further requests."""
    scan_service = api.resources.models.scan
    scan_service.may_finish.clear()
    with ThreadPoolExecutor(8) as pool:
        running_scan = pool.submit(api.create_device().scan_images, [b"running"])
        wait_until(lambda: scan_service.calls)
        try:
            yield pool
        finally:
            scan_service.may_finish.set()
    assert running_scan.result().status_code == 200


def get_scanned_tiles(api):
    return [call["tiles"][0] for call in api.resources.models.scan.calls]


def test_excess_is_refused_before_any_accepted_scan_finishes(start_api):
    api = start_api(scan_thread_count=1, scan_queue_size=2, max_queue_seconds=600)
    device = api.create_device()

    with occupy_scan_thread(api) as pool:
        completed = as_completed([pool.submit(device.scan_images) for _ in range(5)])
        refusals = [next(completed).result() for _ in range(3)]

    assert [get_error(response) for response in refusals] == [OVERLOADED] * 3
    assert int(refusals[0].headers["Retry-After"]) > 0
    assert [future.result().status_code for future in completed] == [200, 200]


def test_text_and_voice_do_not_wait_for_scans(start_api):
    api = start_api(scan_thread_count=1, scan_queue_size=0)
    device = api.create_device()

    with occupy_scan_thread(api):
        assert get_error(device.scan_images()) == OVERLOADED
        assert device.translate_text().status_code == 200
        assert device.translate_voice().status_code == 200


def test_scan_that_waits_too_long_is_refused_and_never_runs(start_api):
    api = start_api(scan_thread_count=1, max_queue_seconds=0.2)

    with occupy_scan_thread(api):
        assert get_error(api.create_device().scan_images([b"late"])) == OVERLOADED
    api.create_device().scan_images([b"next"])

    assert get_scanned_tiles(api) == [b"running", b"next"]


def test_queued_scan_of_a_disconnected_client_never_runs(start_api, monkeypatch):
    api = start_api(scan_thread_count=1, max_queue_seconds=600)
    executor, events = api.resources.scan_executor, []
    run_job = executor.run_job

    async def record_job(*arguments):
        events.append("queued")
        try:
            return await run_job(*arguments)
        finally:
            events.append("ended")

    with occupy_scan_thread(api):
        monkeypatch.setattr(executor, "run_job", record_job)
        form = encode_scan_form(b"abandoned")
        with api.create_device().open_upload(form, len(form)):
            wait_until(lambda: events == ["queued"])
        wait_until(lambda: events == ["queued", "ended"])
    api.create_device().scan_images([b"next"])

    assert get_scanned_tiles(api) == [b"running", b"next"]


def test_failed_job_releases_its_capacity(start_api, monkeypatch):
    api = start_api(scan_thread_count=1, scan_queue_size=0)
    device = api.create_device()

    with monkeypatch.context() as patch:
        patch.setattr(api.resources.models.scan, "scan_images", lambda *_: 1 / 0)
        assert get_error(device.scan_images()) == (500, "internal_error")

    assert device.scan_images().status_code == 200
