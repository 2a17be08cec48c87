"""Rate limits, counted in Redis so that all API processes share them."""

import asyncio
import hashlib
import logging
import math
import time
from typing import Any, Literal

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import ConnectionPool
from starlette.requests import HTTPConnection

from mingbai.errors import ApiError
from mingbai.settings import Settings

logger = logging.getLogger(__name__)

LimitName = Literal["scan", "text", "clip", "installation", "sign_in", "request", "code"]

OUTAGE_SUSPENSION_SECONDS = 5


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


class RateLimits:
    def __init__(self, settings: Settings, redis_pool: ConnectionPool) -> None:
        storage_options: dict[str, Any] = {"connection_pool": redis_pool}
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            **storage_options,
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._timeout_seconds = settings.rate_limit_timeout_seconds
        self._suspended_until = 0.0
        # The event loop holds only weak references to its tasks.
        self._pending_counts: set[asyncio.Task[ApiError | None]] = set()
        self._limit_by_name: dict[LimitName, RateLimitItem] = {
            "scan": RateLimitItemPerMinute(settings.scans_per_minute),
            "text": RateLimitItemPerMinute(settings.texts_per_minute),
            "clip": RateLimitItemPerMinute(settings.clips_per_minute),
            "installation": RateLimitItemPerMinute(settings.installations_per_minute),
            "sign_in": RateLimitItemPerMinute(settings.sign_in_requests_per_minute),
            "request": RateLimitItemPerMinute(settings.requests_per_minute),
            "code": RateLimitItemPerHour(settings.codes_per_hour),
        }

    async def count_request(self, name: LimitName, client_key: str) -> None:
        """Raise a 429 error if the limit is exceeded, and RedisError if Redis is unavailable."""
        limit = self._limit_by_name[name]
        identifiers = (name, hashlib.sha256(client_key.encode()).hexdigest())
        if await self._limiter.hit(limit, *identifiers):
            return
        window = await self._limiter.get_window_stats(limit, *identifiers)
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise ApiError(429, "rate_limited", f"The {name} limit is {limit}.", retry_after_seconds)

    async def count_if_available(self, name: LimitName, client_key: str) -> None:
        """Like `count_request`, but allow the request if Redis is unavailable or slow.

        Counting is then suspended, so that later requests do not each wait for the timeout.
        """
        if time.monotonic() < self._suspended_until:
            return
        count = asyncio.create_task(self._count_and_track_outage(name, client_key))
        self._pending_counts.add(count)
        count.add_done_callback(self._pending_counts.discard)
        await asyncio.wait([count], timeout=self._timeout_seconds)
        if not count.done():
            self._suspend_counting()
        elif error := count.result():
            raise error

    async def _count_and_track_outage(self, name: LimitName, client_key: str) -> ApiError | None:
        """Outlives a request that timed out: under load a late answer ends the suspension."""
        limit_error = None
        try:
            await self.count_request(name, client_key)
        except ApiError as error:
            limit_error = error
        except RedisError as error:
            logger.warning("Rate limits are suspended after %s", type(error).__name__)
            self._suspend_counting()
            return None
        self._suspended_until = 0
        return limit_error

    def _suspend_counting(self) -> None:
        self._suspended_until = time.monotonic() + OUTAGE_SUSPENSION_SECONDS
