import json

import pytest

from mingbai.scan.context import Position
from mingbai.scan.schemas import ScanPreferences
from tests.support.api import get_error


@pytest.fixture
def device(api):
    return api.create_device()


def test_form_reaches_the_service(api, device):
    preferences = json.dumps({"allergens": ["peanut"], "spiceLevel": 1, "note": "Ignored"})

    response = device.scan_images(
        [b"top", b"bottom"], mode="landmark", preferences=preferences, latitude=0, longitude=116.4
    )

    assert response.json()["nextSteps"] == []
    assert api.resources.models.scan.calls[-1] == {
        "tiles": [b"top", b"bottom"],
        "mode": "landmark",
        "preferences": ScanPreferences(allergens=["peanut"], spice_level=1),
        "position": Position(0, 116.4),
    }


@pytest.mark.parametrize("fields", [{}, {"preferences": "", "latitude": "", "longitude": ""}])
def test_optional_fields_have_defaults(api, device, fields):
    assert device.scan_images(**fields).status_code == 200

    call = api.resources.models.scan.calls[-1]
    assert (call["preferences"], call["position"]) == (ScanPreferences(), None)


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({"mode": "receipt"}, "mode"),
        ({"preferences": "{"}, "preferences"),
        ({"preferences": '{"allergens": ["kiwi"]}'}, "allergens"),
        ({"latitude": "39.9"}, "longitude"),
        ({"latitude": "91", "longitude": "0"}, "latitude"),
        ({"latitude": "nan", "longitude": "0"}, "latitude"),
        ({"tiles": []}, "image"),
    ],
)
def test_invalid_field_is_named(device, fields, expected_field_name):
    response = device.scan_images(**fields)

    assert get_error(response) == (422, "invalid_request")
    assert expected_field_name in response.json()["detail"]


def test_limit_is_eight_tiles(device):
    assert device.scan_images([b"tile"] * 8).status_code == 200
    assert get_error(device.scan_images([b"tile"] * 9)) == (413, "too_many_tiles")
