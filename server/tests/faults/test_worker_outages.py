"""The real Celery worker sends sign-in codes while the services around it stop and return."""

import pytest

from mingbai.auth.tasks import enqueue_code_email
from tests.support.api import create_email, serve_api
from tests.support.mail import run_mailbox, run_worker
from tests.support.polling import wait_until
from tests.support.stub_models import create_stub_models
from tests.support.tcp_proxy import run_proxy


@pytest.fixture(scope="module")
def mailbox():
    with run_mailbox() as running_mailbox:
        yield running_mailbox


@pytest.fixture(scope="module")
def smtp_proxy(mailbox):
    with run_proxy("127.0.0.1", mailbox.port) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("worker") / "worker.log"
    path.touch()
    return path


@pytest.fixture(scope="module")
def device(create_settings, database_proxy, redis_proxy, smtp_proxy, log_path):
    """A device whose API has a running worker."""
    settings = create_settings(database_url=database_proxy.url, redis_url=redis_proxy.url)
    with (
        run_worker(settings, smtp_proxy.port, log_path),
        serve_api(settings, create_stub_models()) as api,
    ):
        yield api.create_device()


def assert_code_arrives(device, mailbox, email):
    assert device.verify_code(email, mailbox.wait_for_code(email)).status_code == 200
    assert len(mailbox.find_messages(email)) == 1


def test_requested_code_is_emailed_and_never_logged(device, mailbox, log_path):
    email = create_email()

    assert device.request_code(f" {email.upper()} ").status_code == 202

    assert_code_arrives(device, mailbox, email)
    wait_until(lambda: "succeeded" in log_path.read_text())
    assert mailbox.wait_for_code(email) not in log_path.read_text().split()
    assert email not in log_path.read_text()


@pytest.mark.parametrize("proxy_name", ["smtp_proxy", "database_proxy"])
def test_delivery_is_retried_until_the_service_returns(
    device, mailbox, log_path, request, proxy_name
):
    proxy, email = request.getfixturevalue(proxy_name), create_email()
    resources = device.api.resources
    retry_count = log_path.read_text().count("Retry in")

    with proxy.stop_service():
        enqueue_code_email(resources.task_queue, resources.settings, email)
        wait_until(lambda: log_path.read_text().count("Retry in") > retry_count)

    assert_code_arrives(device, mailbox, email)
    assert email not in log_path.read_text()


def test_worker_reconnects_to_redis(device, mailbox, redis_proxy, log_path):
    wait_until(lambda: "ready" in log_path.read_text())
    with redis_proxy.stop_service():
        wait_until(lambda: "Connection to broker lost" in log_path.read_text())
    email = create_email()

    assert device.request_code(email).status_code == 202

    assert_code_arrives(device, mailbox, email)


def test_code_requested_without_a_worker_is_sent_when_one_starts(start_api, mailbox, tmp_path):
    api, email = start_api(), create_email()
    device = api.create_device()

    assert device.request_code(email).status_code == 202

    with run_worker(api.resources.settings, mailbox.port, tmp_path / "worker.log"):
        assert_code_arrives(device, mailbox, email)
