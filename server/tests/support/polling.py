"""Waiting for another thread or process. The timeout only ends a test that has failed."""

import time

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
