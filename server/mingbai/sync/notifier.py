"""Fan-out of change notices to every API process, through one Redis channel."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal, get_args
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

from mingbai.auth.tokens import SessionClaims

logger = logging.getLogger(__name__)

Topic = Literal["cards", "preferences", "sessions"]

RECONNECT_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30


class Change(BaseModel):
    origin: SessionClaims
    topic: Topic


class Subscription:
    """The topics that one WebSocket has yet to handle. Repeated notices coalesce."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, *topics: Topic) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self) -> set[Topic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class ChangeNotifier:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._channel = f"{key_prefix}:changes"
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    async def publish_change(self, origin: SessionClaims, topic: Topic) -> None:
        """Notify the account's devices. The change is already committed, so this never fails."""
        try:
            await self._redis.publish(
                self._channel, Change(origin=origin, topic=topic).model_dump_json()
            )
        except RedisError as error:
            logger.warning("The %s notice was not published: %s", topic, type(error).__name__)

    @contextmanager
    def subscribe_session(self, claims: SessionClaims) -> Iterator[Subscription]:
        subscription = Subscription(claims.token_id)
        account_subscriptions = self._subscriptions[claims.account_id]
        account_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            account_subscriptions.remove(subscription)
            if not account_subscriptions:
                del self._subscriptions[claims.account_id]

    async def receive_changes(self) -> None:
        """Deliver notices to this process's subscriptions until cancelled, across outages."""
        while True:
            try:
                await self._read_channel()
            except RedisError:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    case {"type": "message", "data": data}:
                        self._deliver_change(Change.model_validate_json(data))
                    case {"type": "subscribe"}:
                        self._notify_all_subscriptions()

    def _deliver_change(self, change: Change) -> None:
        for subscription in self._subscriptions.get(change.origin.account_id, ()):
            if change.topic == "sessions" or subscription.session_id != change.origin.token_id:
                subscription.add_topics(change.topic)

    def _notify_all_subscriptions(self) -> None:
        """Redis does not replay the notices of an outage, so anything may have changed."""
        for account_subscriptions in self._subscriptions.values():
            for subscription in account_subscriptions:
                subscription.add_topics(*get_args(Topic))
