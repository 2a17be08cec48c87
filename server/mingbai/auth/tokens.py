"""Signed bearer tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from jose import JOSEError, jwt
from pydantic import BaseModel, ValidationError

from mingbai.errors import ApiError
from mingbai.settings import Settings

ALGORITHM = "HS256"


class TokenClaims(BaseModel):
    """The payload of every token. `token_id` is the key of its rate limits."""

    token_id: UUID


class SessionClaims(TokenClaims):
    """The payload of an account token. `token_id` is also the id of its session row."""

    account_id: UUID


class InvalidTokenError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(401, "invalid_token", detail)


def encode_token(settings: Settings, claims: TokenClaims, expires_at: datetime) -> str:
    payload = {**claims.model_dump(mode="json"), "exp": expires_at}
    return jwt.encode(payload, settings.signing_secret.get_secret_value(), ALGORITHM)


def create_anonymous_token(settings: Settings) -> str:
    expires_at = datetime.now(UTC) + timedelta(days=settings.installation_token_days)
    return encode_token(settings, TokenClaims(token_id=uuid4()), expires_at)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Check the signature and the expiry, but not revocation."""
    try:
        payload = jwt.decode(
            token,
            settings.signing_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True},
        )
        claims_type = SessionClaims if "account_id" in payload else TokenClaims
        return claims_type.model_validate(payload)
    except (JOSEError, RecursionError, UnicodeError, ValidationError):
        raise InvalidTokenError("The token is malformed, altered or expired.") from None


def require_session_claims(claims: TokenClaims) -> SessionClaims:
    if not isinstance(claims, SessionClaims):
        raise InvalidTokenError("This route needs an account token, not an installation token.")
    return claims
