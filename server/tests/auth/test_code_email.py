import pytest
from sqlalchemy import func, select

from mingbai.auth.code_email import DeliveryError, deliver_code
from mingbai.auth.models import SignInCode
from mingbai.auth.service import AuthService
from tests.support.api import create_email
from tests.support.mail import run_mailbox


@pytest.fixture(scope="module")
def mailbox():
    with run_mailbox() as running_mailbox:
        yield running_mailbox


@pytest.fixture
def create_auth(api, create_settings, mailbox):
    def create(smtp_tls=False):
        settings = create_settings(smtp_host="127.0.0.1", smtp_port=mailbox.port, smtp_tls=smtp_tls)
        return AuthService(settings, api.resources.auth.session_factory)

    return create


def count_codes(auth, email):
    with auth.session_factory() as database:
        return database.scalar(select(func.count()).where(SignInCode.email == email))


def test_email_carries_a_working_code(create_auth, mailbox):
    auth, email = create_auth(), create_email()

    deliver_code(auth, email)

    assert auth.sign_in(email, mailbox.wait_for_code(email)).email == email


def test_temporary_refusal_is_retryable_and_leaves_no_code(create_auth, mailbox):
    auth, email = create_auth(), create_email()
    mailbox.reply_by_recipient[email] = f"451 {email} is greylisted"

    with pytest.raises(DeliveryError, match=r"^SMTPRecipientsRefused$"):
        deliver_code(auth, email)

    assert count_codes(auth, email) == 0


def test_unknown_recipient_is_not_retried(create_auth, mailbox):
    auth, email = create_auth(), create_email()
    mailbox.reply_by_recipient[email] = "550 No such user"

    deliver_code(auth, email)

    assert count_codes(auth, email) == 0


def test_production_sends_no_code_without_tls(create_auth, mailbox):
    email = create_email()

    with pytest.raises(DeliveryError):
        deliver_code(create_auth(smtp_tls=None), email)

    assert mailbox.find_messages(email) == []
