"""Shared fixtures. API tests run a real server on loopback, on a database of their own."""

from contextlib import ExitStack
from uuid import uuid4

import hypothesis
import pytest
from redis import Redis
from sqlalchemy import make_url

from mingbai.prepare_database import execute_database_statement, prepare_database
from mingbai.settings import ConnectionSettings, Settings
from tests.support.api import serve_api
from tests.support.stub_models import create_stub_models

hypothesis.settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis.settings.load_profile("seeded")

UNREACHABLE_LIMIT = 1_000_000
RATE_LIMIT_NAMES = [name for name in Settings.model_fields if "_per_" in name]


@pytest.fixture(scope="session")
def database_url():
    """A migrated database on the server of DATABASE_URL, dropped after the run."""
    server_url = make_url(ConnectionSettings().database_url)
    url = server_url.set(database=f"mingbai_test_{uuid4().hex}").render_as_string(False)
    prepare_database(url)
    yield url
    execute_database_statement(url, "DROP DATABASE {} WITH (FORCE)")


@pytest.fixture(scope="session")
def create_settings(database_url):
    """Return a factory of production settings, each with its own Redis keys and no rate limit."""
    redis_url = ConnectionSettings().redis_url
    run_prefix = f"mingbai-test-{uuid4().hex}"

    def create(**overrides):
        values = {
            "environment": "production",
            "signing_secret": "a-signing-secret-for-the-tests-only",
            "database_url": database_url,
            "redis_url": redis_url,
            "redis_key_prefix": f"{run_prefix}-{uuid4().hex}",
            "rate_limit_timeout_seconds": 3,
            **dict.fromkeys(RATE_LIMIT_NAMES, UNREACHABLE_LIMIT),
        }
        return Settings(_env_file=None, **values | overrides)

    yield create
    with Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{run_prefix}*"):
            client.delete(key)


@pytest.fixture(scope="session")
def api(create_settings):
    """One server with stub models, shared by the tests that need no setting of their own."""
    with serve_api(create_settings(), create_stub_models()) as running_api:
        yield running_api


@pytest.fixture
def start_api(create_settings):
    """Return a function that starts a server with stub models and the given settings."""
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(
            serve_api(create_settings(**overrides), create_stub_models())
        )
