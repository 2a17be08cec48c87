"""A thread pool with a bounded queue, for model inference."""

import asyncio
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

from starlette.types import Receive

from mingbai.errors import ApiError

Result = TypeVar("Result")

RETRY_AFTER_SECONDS = 2


class BoundedExecutor:
    """Runs `thread_count` jobs at a time, queues `queue_size` more and refuses the rest."""

    def __init__(
        self, name: str, thread_count: int, queue_size: int, max_queue_seconds: float
    ) -> None:
        self._name = name
        self._pool = ThreadPoolExecutor(thread_count, thread_name_prefix=name)
        self._capacity = threading.BoundedSemaphore(thread_count + queue_size)
        self._max_queue_seconds = max_queue_seconds

    async def run_job(self, job: Callable[[], Result], receive: Receive) -> Result:
        """Return the result of `job`, or raise a 503 error without running it.

        A queued job is dropped after `max_queue_seconds`, or when the ASGI channel `receive`
        reports that the client has disconnected. A running job always finishes.
        """
        if not self._capacity.acquire(blocking=False):
            raise self._create_overload_error()
        future = self._pool.submit(job)
        future.add_done_callback(lambda _: self._capacity.release())
        result = asyncio.wrap_future(future)
        disconnection = asyncio.create_task(_wait_for_disconnect(receive))
        awaited: list[asyncio.Future[Any]] = [result, disconnection]
        try:
            await asyncio.wait(
                awaited,
                timeout=self._max_queue_seconds,
                return_when=asyncio.FIRST_COMPLETED,
            )
        finally:
            disconnection.cancel()
            was_queued = future.cancel()
        if was_queued:
            raise self._create_overload_error()
        return await result

    def close(self) -> None:
        self._pool.shutdown(cancel_futures=True)

    def _create_overload_error(self) -> ApiError:
        return ApiError(503, "overloaded", f"The {self._name} queue is full.", RETRY_AFTER_SECONDS)


async def _wait_for_disconnect(receive: Receive) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass
