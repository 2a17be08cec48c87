"""Configuration, read from environment variables and from server/.env."""

from pathlib import Path
from typing import Literal, Self

from pydantic import (
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_SIGNING_SECRET_LENGTH = 32
# Shorter than MIN_SIGNING_SECRET_LENGTH, so production refuses it.
DEVELOPMENT_SIGNING_SECRET = "development-only"


class ConnectionSettings(BaseSettings):
    """The addresses of PostgreSQL and Redis. Migrations need no other setting."""

    model_config = SettingsConfigDict(
        env_prefix="MINGBAI_",
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
        validate_by_name=True,
    )

    database_url: str = Field(
        default="postgresql://localhost/mingbai", validation_alias="DATABASE_URL", repr=False
    )
    redis_url: str = Field(
        default="redis://localhost:6379/0", validation_alias="REDIS_URL", repr=False
    )


class Settings(ConnectionSettings):
    """The settings of the API and the worker. server/.env.example describes each one."""

    environment: Literal["production", "development"] = "production"
    signing_secret: SecretStr = SecretStr(DEVELOPMENT_SIGNING_SECRET)
    model_directory: Path = SERVER_DIRECTORY / "models"
    redis_key_prefix: str = "mingbai"
    database_pool_size: PositiveInt = 10

    smtp_host: str = "localhost"
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Mingbai <no-reply@localhost>"
    smtp_tls: bool | None = None

    installation_token_days: PositiveInt = 365
    session_days: PositiveInt = 90
    code_minutes: PositiveInt = 10
    max_code_attempts: PositiveInt = 5

    max_body_bytes: PositiveInt = 15_000_000
    max_small_body_bytes: PositiveInt = 64_000
    max_image_pixels: PositiveInt = 50_000_000
    max_image_tiles: PositiveInt = 8
    min_audio_seconds: PositiveFloat = 0.5
    max_audio_seconds: PositiveFloat = 60
    max_text_characters: PositiveInt = 500
    max_note_characters: PositiveInt = 200
    max_cards: PositiveInt = 1000
    max_tombstones: PositiveInt = 5000

    scans_per_minute: PositiveInt = 60
    texts_per_minute: PositiveInt = 120
    clips_per_minute: PositiveInt = 60
    installations_per_minute: PositiveInt = 120
    sign_in_requests_per_minute: PositiveInt = 120
    requests_per_minute: PositiveInt = 1200
    codes_per_hour: PositiveInt = 5
    rate_limit_timeout_seconds: PositiveFloat = 0.15

    scan_thread_count: PositiveInt = 2
    scan_queue_size: NonNegativeInt = 8
    text_thread_count: PositiveInt = 2
    text_queue_size: NonNegativeInt = 64
    voice_thread_count: PositiveInt = 2
    voice_queue_size: NonNegativeInt = 16
    max_queue_seconds: PositiveFloat = 10

    @property
    def is_development(self) -> bool:
        return self.environment == "development"

    @property
    def is_smtp_tls_required(self) -> bool:
        return not self.is_development if self.smtp_tls is None else self.smtp_tls

    @model_validator(mode="after")
    def check_signing_secret(self) -> Self:
        secret_length = len(self.signing_secret.get_secret_value())
        if not self.is_development and secret_length < MIN_SIGNING_SECRET_LENGTH:
            raise ValueError(
                f"MINGBAI_SIGNING_SECRET must have at least {MIN_SIGNING_SECRET_LENGTH} "
                "characters unless MINGBAI_ENVIRONMENT=development"
            )
        return self
