"""The API's connections to Redis."""

from redis.asyncio import BlockingConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

REDIS_TIMEOUT_SECONDS = 3


def create_redis_pool(redis_url: str) -> BlockingConnectionPool:
    """Return a pool that replaces a stale connection once and otherwise fails without retrying."""
    return BlockingConnectionPool.from_url(
        redis_url,
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
    )
