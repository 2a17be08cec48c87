"""ASGI middleware that applies to every route."""

import logging
import traceback
from collections.abc import Collection
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mingbai.error_responses import build_error_response
from mingbai.errors import ApiError
from mingbai.rate_limits import get_client_address
from mingbai.resources import get_resources

logger = logging.getLogger(__name__)


@dataclass
class BodyLimitMiddleware:
    """Count the body while it streams. Starlette's own limit answers in plain text, not JSON."""

    app: ASGIApp
    max_body_bytes: int
    max_small_body_bytes: int
    large_body_paths: Collection[str]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        path = _get_route_path(scope)
        limit = self.max_body_bytes if path in self.large_body_paths else self.max_small_body_bytes
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(declared_byte_count, limit)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count, limit)
            return message

        await self.app(scope, receive_within_limit, send)


def _get_route_path(scope: Scope) -> str:
    return str(scope["path"]).removeprefix(scope.get("root_path", ""))


def _check_body_size(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        # FastAPI turns any other exception type into a 400 while it reads the body.
        raise HTTPException(413, f"The request body exceeds {limit} bytes.")


@dataclass
class AddressLimitMiddleware:
    """Apply the per-address rate limit before the body is read or a WebSocket is accepted."""

    app: ASGIApp
    exempt_paths: Collection[str]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan" and _get_route_path(scope) not in self.exempt_paths:
            connection = HTTPConnection(scope)
            rate_limits = (await get_resources(connection)).rate_limits
            try:
                await rate_limits.count_if_available("request", get_client_address(connection))
            except ApiError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)


@dataclass
class UnexpectedErrorMiddleware:
    """Answer 500 and log the stack without the exception's message, which can quote user input."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("%s raised %s\n%s", scope["path"], type(error).__name__, stack)
            internal_error = ApiError(500, "internal_error", "The server failed unexpectedly.")
            await build_error_response(internal_error)(scope, receive, send)
