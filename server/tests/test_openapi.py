import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from mingbai.openapi import OPENAPI_PATH, render_openapi_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


@pytest.fixture
def token(api):
    """One per operation, because /auth/sign-out and /account revoke it."""
    return api.sign_in().token


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(api, token, case):
    response = case.call(
        base_url=f"http://127.0.0.1:{api.port}", headers={"Authorization": f"Bearer {token}"}
    )

    case.validate_response(response, checks=CHECKS)
