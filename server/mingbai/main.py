"""The application factory: `uvicorn mingbai.main:create_app --factory`."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from starlette.formparsers import MultiPartParser

from mingbai.auth.router import router as auth_router
from mingbai.error_responses import add_error_handlers
from mingbai.health import router as health_router
from mingbai.middleware import (
    AddressLimitMiddleware,
    BodyLimitMiddleware,
    UnexpectedErrorMiddleware,
)
from mingbai.model_services import ModelServices, load_model_services
from mingbai.resources import open_resources
from mingbai.scan.router import router as scan_router
from mingbai.settings import Settings
from mingbai.sync.live import router as live_router
from mingbai.sync.router import router as sync_router
from mingbai.translation.router import router as translation_router

ROUTERS = (health_router, auth_router, sync_router, live_router, scan_router, translation_router)
LARGE_BODY_PATHS = ("/scan", "/translate/voice", "/sync/cards")


def create_app(
    settings: Settings | None = None,
    load_models: Callable[[Settings], ModelServices] = load_model_services,
) -> FastAPI:
    """Build the API. `load_models` runs at start-up, before the first request is accepted."""
    settings = settings or Settings()
    _configure_logging()

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, load_models(settings)) as app.state.resources:
            yield

    app = FastAPI(
        title="Mingbai API",
        summary="Scans, translation, accounts and sync for visitors to China.",
        version="0.1.0",
        lifespan=lifespan,
        docs=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    _add_middleware(app, settings)
    # Starlette writes an upload to a temporary file once it exceeds this size.
    MultiPartParser.spool_max_size = settings.max_body_bytes
    return app


def _configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("mingbai").setLevel(logging.INFO)


def _add_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last sees a request first."""
    app.add_middleware(
        BodyLimitMiddleware,
        max_body_bytes=settings.max_body_bytes,
        max_small_body_bytes=settings.max_small_body_bytes,
        large_body_paths=LARGE_BODY_PATHS,
    )
    app.add_middleware(AddressLimitMiddleware, exempt_paths=("/health",))
    app.add_middleware(UnexpectedErrorMiddleware)
    if settings.is_development:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
