"""Conversion of every failure to the `{error, detail}` response, and its OpenAPI description."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic import Field
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from mingbai.errors import ApiError
from mingbai.schemas import CamelModel

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (BrokerError, DatabaseError, PoolTimeoutError, RedisError)
OUTAGE_RETRY_AFTER_SECONDS = 5
MAX_REPORTED_FIELD_COUNT = 5

ERROR_CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}
DESCRIPTION_BY_STATUS = {
    400: "The body cannot be parsed, or the sign-in code is not valid.",
    401: "The token is missing, altered, expired, revoked or of the wrong kind.",
    409: "The account would have too many cards.",
    413: "The body or its content exceeds a size limit.",
    415: "The upload has an unsupported format.",
    422: "A field or an upload is not valid.",
    429: "A rate limit is exceeded.",
    503: "The server is at capacity, or something that the route needs is unavailable.",
}
RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
}
BODY_ERROR_STATUSES = (400, 413, 422)


class ErrorResponse(CamelModel):
    error: str = Field(description="A stable code, such as `invalid_code`.")
    detail: str = Field(description="A technical explanation, not meant for the app's users.")


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can fail with `status_codes`."""
    return {
        status_code: {
            "model": ErrorResponse,
            "description": DESCRIPTION_BY_STATUS[status_code],
            **({"headers": RETRY_AFTER_HEADER} if status_code in (429, 503) else {}),
        }
        for status_code in status_codes
    }


def build_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse({"error": error.error, "detail": error.detail}, error.status_code)
    if error.status_code in (429, 503):
        retry_after_seconds = error.retry_after_seconds or OUTAGE_RETRY_AFTER_SECONDS
        response.headers["Retry-After"] = str(retry_after_seconds)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    # The handlers are coroutines because a database outage can occupy the whole thread pool.
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    for error_type in OUTAGE_ERRORS:
        app.exception_handler(error_type)(_handle_outage)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    error_code = ERROR_CODE_BY_STATUS.get(error.status_code, "malformed_request")
    response = build_error_response(ApiError(error.status_code, error_code, error.detail))
    response.headers.update(error.headers or {})
    return response


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    detail = "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )
    return build_error_response(ApiError(422, "invalid_request", detail))


async def _handle_outage(request: Request, error: Exception) -> JSONResponse:
    error_name = f"{type(error).__module__}.{type(error).__name__}"
    logger.warning("%s %s failed with %s", request.method, request.url.path, error_name)
    return build_error_response(
        ApiError(503, "service_unavailable", "PostgreSQL or Redis is unavailable.")
    )
