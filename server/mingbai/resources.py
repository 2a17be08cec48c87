"""The objects that live as long as an API process, and their injection into routes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, closing
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from redis.asyncio import Redis
from sqlalchemy.orm import sessionmaker
from starlette.requests import HTTPConnection

from mingbai.auth.service import AuthService
from mingbai.database import create_database_engine
from mingbai.inference.executor import BoundedExecutor
from mingbai.model_services import ModelServices
from mingbai.rate_limits import RateLimits
from mingbai.redis_connection import create_redis_pool
from mingbai.settings import Settings
from mingbai.sync.notifier import ChangeNotifier
from mingbai.sync.service import SyncService
from mingbai.task_queue import create_task_queue


@dataclass(frozen=True)
class Resources:
    settings: Settings
    models: ModelServices
    auth: AuthService
    sync: SyncService
    notifier: ChangeNotifier
    rate_limits: RateLimits
    task_queue: Celery
    scan_executor: BoundedExecutor
    text_executor: BoundedExecutor
    voice_executor: BoundedExecutor


@asynccontextmanager
async def open_resources(settings: Settings, models: ModelServices) -> AsyncIterator[Resources]:
    """Connections open on first use, so the API starts while PostgreSQL or Redis is down."""
    async with AsyncExitStack() as stack:
        engine = create_database_engine(settings.database_url, settings.database_pool_size)
        stack.callback(engine.dispose)
        session_factory = sessionmaker(engine)

        redis_pool = create_redis_pool(settings.redis_url)
        stack.push_async_callback(redis_pool.aclose)
        notifier = ChangeNotifier(Redis(connection_pool=redis_pool), settings.redis_key_prefix)
        listener = asyncio.create_task(notifier.receive_changes())
        stack.push_async_callback(_cancel_task, listener)

        def open_executor(name: str, thread_count: int, queue_size: int) -> BoundedExecutor:
            executor = BoundedExecutor(name, thread_count, queue_size, settings.max_queue_seconds)
            return stack.enter_context(closing(executor))

        yield Resources(
            settings=settings,
            models=models,
            auth=AuthService(settings, session_factory),
            sync=SyncService(settings, session_factory),
            notifier=notifier,
            rate_limits=RateLimits(settings, redis_pool),
            task_queue=stack.enter_context(create_task_queue(settings)),
            scan_executor=open_executor(
                "scan", settings.scan_thread_count, settings.scan_queue_size
            ),
            text_executor=open_executor(
                "text", settings.text_thread_count, settings.text_queue_size
            ),
            voice_executor=open_executor(
                "voice", settings.voice_thread_count, settings.voice_queue_size
            ),
        )


async def _cancel_task(task: asyncio.Task[None]) -> None:
    task.cancel()
    await asyncio.wait([task])


async def get_resources(connection: HTTPConnection) -> Resources:
    """A coroutine, because FastAPI would run a function on the thread pool of database calls."""
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
