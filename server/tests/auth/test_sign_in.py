from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from mingbai.auth.models import AccountSession, SignInCode
from mingbai.auth.tokens import decode_token
from tests.support.api import Device, create_email, get_error

INVALID_CODE = (400, "invalid_code")
FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
def device(api):
    return api.create_device()


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def code(api, email):
    return api.resources.auth.create_code(email)


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def read_code_rows(api, email):
    with api.resources.auth.session_factory() as database:
        return database.scalars(select(SignInCode).filter_by(email=email)).all()


def expire_rows(api, statement):
    with api.resources.auth.session_factory.begin() as database:
        database.execute(statement.values(expires_at=datetime.now(UTC)))


def test_code_gives_a_token_that_can_sync(api, device, email, code):
    result = device.verify_code(email, code).json()

    assert result["email"] == email
    assert Device(api, result["token"]).get_cards() == []


def test_second_sign_in_reaches_the_same_account(api, device, email, code):
    first = device.verify_code(email, code).json()
    second = device.verify_code(email, api.resources.auth.create_code(email)).json()

    assert second["userId"] == first["userId"]
    assert second["token"] != first["token"]


def test_email_case_spaces_and_width_do_not_matter(device, email, code):
    response = device.verify_code(f"  {email.upper().replace('@', '＠')}\n", code)

    assert response.json()["email"] == email


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]} {code[3:]} ",
        lambda code: f"{code[:3]}-{code[3:]}\u200b",
        lambda code: code.translate(FULL_WIDTH_DIGITS) + "\u3000",
    ],
    ids=["spaces", "pasted", "full_width"],
)
def test_code_is_accepted_as_people_type_it(device, email, code, format_code):
    assert device.verify_code(email, format_code(code)).status_code == 200


def test_code_works_once(device, email, code):
    device.verify_code(email, code)

    assert get_error(device.verify_code(email, code)) == INVALID_CODE


def test_concurrent_requests_use_a_code_once(device, email, code):
    with ThreadPoolExecutor(8) as pool:
        statuses = pool.map(lambda _: device.verify_code(email, code).status_code, range(8))

    assert sorted(statuses) == [200] + [400] * 7


def test_code_of_another_email_is_refused(api, device, code):
    other_email = create_email()

    assert get_error(device.verify_code(other_email, code)) == INVALID_CODE


def test_code_is_valid_for_ten_minutes(api, email, code):
    (row,) = read_code_rows(api, email)

    assert timedelta(minutes=9) < row.expires_at - datetime.now(UTC) <= timedelta(minutes=10)


def test_expired_code_is_refused(api, device, email, code):
    expire_rows(api, update(SignInCode).filter_by(email=email))

    assert get_error(device.verify_code(email, code)) == INVALID_CODE


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(device, email, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        assert get_error(device.verify_code(email, create_wrong_code(code))) == INVALID_CODE

    assert device.verify_code(email, code).status_code == expected_status


def test_concurrent_wrong_attempts_are_all_counted(api, device, email, code):
    with ThreadPoolExecutor(5) as pool:
        list(pool.map(lambda _: device.verify_code(email, create_wrong_code(code)), range(5)))

    assert [row.attempt_count for row in read_code_rows(api, email)] == [5]


def test_late_email_works_and_consumes_the_resent_code(api, device, email, code):
    resent_code = api.resources.auth.create_code(email)

    assert device.verify_code(email, code).status_code == 200
    assert get_error(device.verify_code(email, resent_code)) == INVALID_CODE


def test_stored_hash_depends_on_the_signing_secret(start_api, email, code):
    other_api = start_api(signing_secret="another-secret-with-at-least-32-characters")

    assert get_error(other_api.create_device().verify_code(email, code)) == INVALID_CODE


@pytest.mark.parametrize(
    "malformed_email", ["", "visitor", "visitor@", "a b@example.com", "a@example.com\nBcc: b", 7]
)
def test_malformed_email_is_refused(device, malformed_email):
    assert get_error(device.request_code(malformed_email)) == (422, "invalid_request")


def test_request_does_not_reveal_whether_an_account_exists(api, device):
    known = device.request_code(api.sign_in().email)
    unknown = device.request_code(create_email())

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert known.status_code == 202


def test_cleanup_deletes_only_expired_rows(api, email, code):
    valid_email = create_email()
    api.resources.auth.create_code(valid_email)
    valid_id, expired_id = (
        decode_token(api.resources.settings, api.sign_in().token).token_id for _ in range(2)
    )
    expire_rows(api, update(SignInCode).filter_by(email=email))
    expire_rows(api, update(AccountSession).filter_by(id=expired_id))

    api.resources.auth.delete_expired_rows()

    assert read_code_rows(api, email) == []
    assert len(read_code_rows(api, valid_email)) == 1
    with api.resources.auth.session_factory() as database:
        assert database.get(AccountSession, expired_id) is None
        assert database.get(AccountSession, valid_id) is not None
