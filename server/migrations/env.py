"""Runs the migrations against DATABASE_URL, or against the `database_url` config attribute."""

from alembic import context

import mingbai.auth.models
import mingbai.sync.models  # noqa: F401 (the imports add their tables to Base.metadata)
from mingbai.database import Base, create_database_engine
from mingbai.settings import ConnectionSettings

database_url = context.config.attributes.get("database_url") or ConnectionSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
