import pytest
from alembic import command
from sqlalchemy import inspect

from mingbai import prepare_database
from mingbai.database import Base, create_database_engine
from mingbai.settings import ConnectionSettings
from tests.support.tcp_proxy import run_url_proxy


def get_table_names(database_url):
    engine = create_database_engine(database_url)
    try:
        return set(inspect(engine).get_table_names()) - {"alembic_version"}
    finally:
        engine.dispose()


def test_migrations_match_the_models(database_url):
    command.check(prepare_database.create_alembic_config(database_url))

    assert get_table_names(database_url) == set(Base.metadata.tables)


def test_migrations_can_be_reverted(database_url):
    url = database_url.replace("mingbai_test_", "mingbai-revert-")
    prepare_database.prepare_database(url)
    try:
        command.downgrade(prepare_database.create_alembic_config(url), "base")

        assert get_table_names(url) == set()
    finally:
        prepare_database.execute_database_statement(url, "DROP DATABASE {}")


def test_second_run_keeps_the_data(api, database_url, monkeypatch):
    device = api.sign_in()
    monkeypatch.setenv("DATABASE_URL", database_url)

    prepare_database.main()

    assert device.get_cards() == []


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        prepare_database.main()
    (line,) = exit_info.value.code.splitlines()
    return line


@pytest.mark.parametrize(("name", "default_port"), [("DATABASE_URL", 5432), ("REDIS_URL", 6379)])
def test_unreachable_service_is_reported_in_one_line(database_url, monkeypatch, name, default_port):
    monkeypatch.setenv("DATABASE_URL", database_url)
    url = getattr(ConnectionSettings(), name.lower())

    with run_url_proxy(url, default_port) as proxy, proxy.stop_service():
        monkeypatch.setenv(name, proxy.url)

        assert f"set {name}=" in get_exit_message()


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL"])
def test_malformed_url_is_reported_in_one_line(database_url, monkeypatch, name):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv(name, "localhost")

    assert f"set {name}=" in get_exit_message()
