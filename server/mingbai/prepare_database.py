"""Create and migrate the database, and check Redis: `python -m mingbai.prepare_database`."""

import sys

from alembic import command
from alembic.config import Config
from redis import Redis, RedisError
from sqlalchemy import make_url, text
from sqlalchemy.exc import ArgumentError, DBAPIError, OperationalError

from mingbai.database import create_database_engine
from mingbai.redis_connection import REDIS_TIMEOUT_SECONDS
from mingbai.settings import SERVER_DIRECTORY, ConnectionSettings

MAINTENANCE_DATABASE = "postgres"


def is_database_reachable(database_url: str) -> bool:
    engine = create_database_engine(database_url)
    try:
        with engine.connect():
            return True
    except OperationalError:
        return False
    finally:
        engine.dispose()


def execute_database_statement(database_url: str, template: str) -> None:
    """Run `template` on the server of `database_url`, with `{}` as the quoted database name."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database=MAINTENANCE_DATABASE))
    quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
    try:
        with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            connection.execute(text(template.format(quoted_name)))
    finally:
        engine.dispose()


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    if not is_database_reachable(database_url):
        execute_database_statement(
            database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"
        )
    command.upgrade(create_alembic_config(database_url), "head")


def check_redis(redis_url: str) -> None:
    with Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    ) as client:
        client.ping()


def _get_first_line(error: Exception) -> str:
    cause = error.orig if isinstance(error, DBAPIError) else error
    return str(cause).partition("\n")[0].rstrip(".")


def main() -> None:
    settings = ConnectionSettings()
    try:
        prepare_database(settings.database_url)
    except (ArgumentError, DBAPIError, ValueError) as error:
        sys.exit(
            "Cannot prepare PostgreSQL. Start it, or set "
            f"DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/mingbai ({_get_first_line(error)})."
        )
    try:
        check_redis(settings.redis_url)
    except (RedisError, ValueError) as error:
        sys.exit(
            "Cannot reach Redis. Start it, or set "
            f"REDIS_URL=redis://HOST:6379/0 ({_get_first_line(error)})."
        )


if __name__ == "__main__":
    main()
