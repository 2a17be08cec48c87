"""Sign-in codes, sessions and accounts. Each public method is one transaction."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from mingbai.auth.models import Account, AccountSession, SignInCode
from mingbai.auth.schemas import SignInResult
from mingbai.auth.tokens import InvalidTokenError, SessionClaims, encode_token
from mingbai.errors import ApiError
from mingbai.settings import Settings

CODE_DIGIT_COUNT = 6


@dataclass(frozen=True)
class AuthService:
    settings: Settings
    session_factory: sessionmaker[Session]

    def check_database(self) -> None:
        with self.session_factory() as database:
            database.execute(select(1))

    def create_code(self, email: str) -> str:
        """Store the hash of a new code. Earlier codes stay valid: email can arrive late."""
        code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
        expires_at = datetime.now(UTC) + timedelta(minutes=self.settings.code_minutes)
        code_hash = self._hash_code(email, code)
        with self.session_factory.begin() as database:
            database.add(SignInCode(email=email, code_hash=code_hash, expires_at=expires_at))
        return code

    def delete_code(self, email: str, code: str) -> None:
        code_hash = self._hash_code(email, code)
        with self.session_factory.begin() as database:
            database.execute(delete(SignInCode).filter_by(email=email, code_hash=code_hash))

    def sign_in(self, email: str, code: str) -> SignInResult:
        with self.session_factory.begin() as database:
            if self._consume_code(database, email, code):
                return self._create_session(database, email)
        # Raised outside the transaction, so that the failed attempt is committed.
        raise ApiError(400, "invalid_code", "The code is wrong, expired, used or out of attempts.")

    def check_session(self, claims: SessionClaims) -> None:
        query = select(AccountSession.id).where(
            AccountSession.id == claims.token_id,
            AccountSession.account_id == claims.account_id,
            AccountSession.expires_at > datetime.now(UTC),
        )
        with self.session_factory() as database:
            if database.scalar(query) is None:
                raise InvalidTokenError("The session is revoked or expired.")

    def revoke_session(self, session_id: UUID) -> None:
        with self.session_factory.begin() as database:
            database.execute(delete(AccountSession).filter_by(id=session_id))

    def delete_account(self, account_id: UUID) -> None:
        """Delete the account and its codes. Foreign keys cascade to all its other rows."""
        email_query = select(Account.email).filter_by(id=account_id)
        with self.session_factory.begin() as database:
            database.execute(delete(SignInCode).where(SignInCode.email.in_(email_query)))
            database.execute(delete(Account).filter_by(id=account_id))

    def delete_expired_rows(self) -> None:
        now = datetime.now(UTC)
        with self.session_factory.begin() as database:
            database.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
            database.execute(delete(AccountSession).where(AccountSession.expires_at <= now))

    def _hash_code(self, email: str, code: str) -> str:
        key = self.settings.signing_secret.get_secret_value().encode()
        return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()

    def _consume_code(self, database: Session, email: str, code: str) -> bool:
        """Delete all valid codes of `email` if one matches; otherwise count an attempt on each."""
        rows = database.scalars(
            select(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.expires_at > datetime.now(UTC),
                SignInCode.attempt_count < self.settings.max_code_attempts,
            )
            .order_by(SignInCode.id)
            .with_for_update()
        ).all()
        code_hash = self._hash_code(email, code)
        is_match = any(hmac.compare_digest(row.code_hash, code_hash) for row in rows)
        for row in rows:
            if is_match:
                database.delete(row)
            else:
                row.attempt_count += 1
        return is_match

    def _create_session(self, database: Session, email: str) -> SignInResult:
        account_id = database.scalars(
            insert(Account)
            .values(email=email)
            .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
            .returning(Account.id)
        ).one()
        claims = SessionClaims(token_id=uuid4(), account_id=account_id)
        expires_at = datetime.now(UTC) + timedelta(days=self.settings.session_days)
        database.add(
            AccountSession(id=claims.token_id, account_id=account_id, expires_at=expires_at)
        )
        token = encode_token(self.settings, claims, expires_at)
        return SignInResult(token=token, user_id=account_id, email=email)
