import base64
import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from jose import jwt
from sqlalchemy import Text, cast, func, select

from mingbai.auth.tokens import decode_token, encode_token
from mingbai.database import Base
from tests.support.api import Device, create_card, get_error, wait_for_close_code

INVALID_TOKEN = (401, "invalid_token")
ACCOUNT_ROUTES = [
    ("GET", "/sync/preferences", None),
    ("PUT", "/sync/preferences", {}),
    ("GET", "/sync/cards", None),
    ("PUT", "/sync/cards", {"cards": []}),
    ("DELETE", "/account", None),
]


def encode_segment(value):
    return base64.urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def create_expired_token(api):
    claims = decode_token(api.resources.settings, api.sign_in().token)
    return encode_token(api.resources.settings, claims, datetime.now(UTC) - timedelta(seconds=5))


def create_altered_token(api):
    header, _, signature = api.sign_in().token.split(".")
    return f"{header}.{api.sign_in().token.split('.')[1]}.{signature}"


def create_unsigned_token(api):
    return f"{encode_segment({'alg': 'none'})}.{api.sign_in().token.split('.')[1]}."


def create_foreign_token(api):
    return jwt.encode(jwt.get_unverified_claims(api.sign_in().token), uuid4().hex)


def create_malformed_token(api):
    return "not-a-token"


def create_revoked_token(api):
    device = api.sign_in()
    assert device.send_request("POST", "/auth/sign-out").status_code == 204
    return device.token


def create_deleted_account_token(api):
    device = api.sign_in()
    assert api.sign_in(device.email).send_request("DELETE", "/account").status_code == 204
    return device.token


def create_installation_token(api):
    return api.create_device().token


INVALID_TOKEN_FACTORIES = [
    create_expired_token,
    create_altered_token,
    create_unsigned_token,
    create_foreign_token,
    create_malformed_token,
]
SIGNED_OUT_TOKEN_FACTORIES = [
    create_revoked_token,
    create_deleted_account_token,
    create_installation_token,
]


@pytest.mark.parametrize("create_token", INVALID_TOKEN_FACTORIES + SIGNED_OUT_TOKEN_FACTORIES)
def test_account_routes_refuse_the_token(api, create_token):
    device = Device(api, create_token(api))

    for method, path, body in ACCOUNT_ROUTES:
        assert get_error(device.send_request(method, path, json=body)) == INVALID_TOKEN, path


@pytest.mark.parametrize("create_token", INVALID_TOKEN_FACTORIES + SIGNED_OUT_TOKEN_FACTORIES)
def test_live_socket_refuses_the_token(api, create_token):
    with api.open_socket() as websocket:
        websocket.send(json.dumps({"token": create_token(api)}))

        assert wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("create_token", INVALID_TOKEN_FACTORIES)
def test_inference_routes_refuse_the_token(api, create_token):
    device = Device(api, create_token(api))

    assert get_error(device.scan_images()) == INVALID_TOKEN
    assert get_error(device.translate_text()) == INVALID_TOKEN
    assert get_error(device.translate_voice()) == INVALID_TOKEN


def test_only_health_and_installation_are_public(api):
    paths = api.client.get("/openapi.json").json()["paths"]

    public_paths = {
        path
        for path, operations in paths.items()
        for method in operations
        if api.client.request(method, path).status_code != 401
    }

    assert public_paths == {"/health", "/auth/installation"}


def test_session_lasts_ninety_days(api):
    expires_at = datetime.fromtimestamp(jwt.get_unverified_claims(api.sign_in().token)["exp"], UTC)

    assert timedelta(days=89) < expires_at - datetime.now(UTC) <= timedelta(days=90)


def test_sign_out_keeps_the_other_devices_signed_in(api):
    phone = api.sign_in()
    tablet = api.sign_in(phone.email)

    phone.send_request("POST", "/auth/sign-out")

    assert tablet.get_cards() == []


def test_sign_out_can_be_repeated(api):
    device = Device(api, create_revoked_token(api))

    assert device.send_request("POST", "/auth/sign-out").status_code == 204


def count_rows_by_table(api, values):
    """Count the rows that have one of `values` in any column."""
    with api.resources.auth.session_factory() as database:
        return {
            table.name: sum(
                database.scalar(select(func.count()).where(cast(column, Text).in_(values)))
                for column in table.columns
            )
            for table in Base.metadata.sorted_tables
        }


def test_account_deletion_leaves_no_row(api):
    device = api.sign_in()
    device.put_cards(create_card())
    device.put_preferences(allergens=["peanut"])
    api.resources.auth.create_code(device.email)
    values = [device.email, str(decode_token(api.resources.settings, device.token).account_id)]
    assert all(count_rows_by_table(api, values).values())

    device.send_request("DELETE", "/account")

    assert not any(count_rows_by_table(api, values).values())
