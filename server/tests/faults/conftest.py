import pytest

from mingbai.settings import ConnectionSettings
from tests.support.tcp_proxy import run_url_proxy


@pytest.fixture(scope="module")
def database_proxy(database_url):
    with run_url_proxy(database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy():
    with run_url_proxy(ConnectionSettings().redis_url, default_port=6379) as proxy:
        yield proxy
