"""The PostgreSQL engine and the declarative base of all tables."""

from datetime import datetime

from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
TCP_USER_TIMEOUT_MILLISECONDS = 10_000


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}


def create_database_engine(database_url: str | URL, pool_size: int = 1) -> Engine:
    """Return an engine that connects on first use and reconnects after an outage."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MILLISECONDS,
        },
    )
