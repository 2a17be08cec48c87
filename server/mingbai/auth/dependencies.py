"""The three levels of authorization that a route can require."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mingbai.auth.tokens import (
    InvalidTokenError,
    SessionClaims,
    TokenClaims,
    decode_token,
    require_session_claims,
)
from mingbai.resources import ResourcesDependency

_bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    resources: ResourcesDependency,
) -> TokenClaims:
    """Accept any correctly signed, unexpired token, without a database call."""
    if credentials is None:
        raise InvalidTokenError("The header `Authorization: Bearer` is missing.")
    return decode_token(resources.settings, credentials.credentials)


AnyToken = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_session_claims(claims: AnyToken) -> SessionClaims:
    """Accept an account token, even a revoked one."""
    return require_session_claims(claims)


AccountToken = Annotated[SessionClaims, Depends(get_session_claims)]


def get_active_session(claims: AccountToken, resources: ResourcesDependency) -> SessionClaims:
    """Accept an account token that has not been revoked."""
    resources.auth.check_session(claims)
    return claims


ActiveSession = Annotated[SessionClaims, Depends(get_active_session)]
