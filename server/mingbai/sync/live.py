"""WS /sync/live: tells a device when another device has changed the account's data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError

from mingbai.auth.tokens import (
    InvalidTokenError,
    SessionClaims,
    decode_token,
    require_session_claims,
)
from mingbai.error_responses import OUTAGE_ERRORS
from mingbai.resources import Resources, ResourcesDependency
from mingbai.sync.notifier import Subscription, Topic

router = APIRouter()

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10


class AuthenticationMessage(BaseModel):
    """The first message. A token in the URL would appear in access logs."""

    token: str


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, resources: ResourcesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await _serve_socket(websocket, resources)
        await websocket.close(close_code)


async def _serve_socket(websocket: WebSocket, resources: Resources) -> int:
    """Return the code to close with, or raise WebSocketDisconnect if the client closes first."""
    try:
        token = await _receive_token(websocket)
        claims = require_session_claims(decode_token(resources.settings, token))
        await _forward_changes(websocket, resources, claims)
    except InvalidTokenError:
        return UNAUTHORIZED_CLOSE_CODE
    except TimeoutError:
        # Not 4401, which signs the app out: a slow network says nothing about the token.
        return status.WS_1008_POLICY_VIOLATION
    except OUTAGE_ERRORS:
        return status.WS_1013_TRY_AGAIN_LATER
    return status.WS_1000_NORMAL_CLOSURE


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await _receive_message(websocket)
    try:
        return AuthenticationMessage.model_validate_json(message).token
    except ValidationError:
        raise InvalidTokenError('The first message must be {"token": ...}.') from None


async def _receive_message(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def _forward_changes(
    websocket: WebSocket, resources: Resources, claims: SessionClaims
) -> None:
    """Run until the session ends or the client disconnects, and raise that error."""
    with resources.notifier.subscribe_session(claims) as subscription:
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_discard_messages(websocket))
                tasks.create_task(_send_notices(websocket, resources, claims, subscription))
        except ExceptionGroup as errors:
            raise errors.exceptions[0] from None


async def _discard_messages(websocket: WebSocket) -> None:
    while True:
        await _receive_message(websocket)


async def _send_notices(
    websocket: WebSocket, resources: Resources, claims: SessionClaims, subscription: Subscription
) -> None:
    """Check the session at the start and before each notice, so that revocation closes it."""
    topics: set[Topic] = set()
    while True:
        await run_in_threadpool(resources.auth.check_session, claims)
        for topic in sorted(topics - {"sessions"}):
            await websocket.send_json({"changed": topic})
        topics = await subscription.wait_for_topics()
