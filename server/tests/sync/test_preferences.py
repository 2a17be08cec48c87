from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from typing import get_args

import pytest

from mingbai.schemas import Allergen
from tests.support.api import DEFAULT_TIMESTAMP, get_error

EARLIER = "2025-02-01T08:00:00.000Z"
LATER = "2025-04-01T08:00:00.000Z"


@pytest.fixture
def device(api):
    return api.sign_in()


def test_new_account_has_untouched_defaults(device):
    preferences = device.get_preferences()

    assert (preferences["allergens"], preferences["updatedAt"]) == ([], None)


def test_every_field_is_stored(device):
    preferences = {
        "diets": ["halal"],
        "allergens": ["sesame", "peanut"],
        "allergyOwner": "child",
        "isSevere": True,
        "spiceLevel": 0,
        "note": "No cilantro 🌿",
        "noteZh": "不要香菜",
        "updatedAt": "2025-03-01T08:00:00.123Z",
    }

    assert device.put_preferences(**preferences).json() == preferences
    assert device.get_preferences() == preferences


@pytest.mark.parametrize(
    ("updated_at", "expected_allergens"),
    [
        (LATER, ["egg"]),
        (EARLIER, ["peanut"]),
        ("2025-03-01T15:00:00+08:00", ["peanut"]),
        (None, ["peanut"]),
    ],
)
def test_latest_edit_wins(device, updated_at, expected_allergens):
    device.put_preferences(allergens=["peanut"])

    merged = device.put_preferences(allergens=["egg"], updatedAt=updated_at).json()

    assert merged["allergens"] == expected_allergens
    assert device.get_preferences() == merged


def test_new_phone_with_defaults_erases_nothing(device):
    stored = device.put_preferences(allergens=["peanut"], spiceLevel=0).json()

    assert device.put_preferences(is_first_sync=True, updatedAt=None).json() == stored


@pytest.mark.parametrize("updated_at", [EARLIER, DEFAULT_TIMESTAMP, LATER])
def test_first_sync_keeps_every_restriction(device, updated_at):
    device.put_preferences(
        allergens=["peanut"], diets=["no_pork"], isSevere=True, note="No lard", noteZh="不要猪油"
    )

    merged = device.put_preferences(
        is_first_sync=True, allergens=["egg"], diets=["no_beef"], updatedAt=updated_at
    ).json()

    assert sorted(merged["allergens"]) == ["egg", "peanut"]
    assert sorted(merged["diets"]) == ["no_beef", "no_pork"]
    assert (merged["isSevere"], merged["note"], merged["noteZh"]) == (True, "No lard", "不要猪油")


def test_first_sync_keeps_the_owner_of_the_only_allergy(device):
    device.put_preferences(allergens=["peanut"], allergyOwner="child")

    merged = device.put_preferences(is_first_sync=True, spiceLevel=1, updatedAt=LATER).json()

    assert (merged["allergyOwner"], merged["spiceLevel"]) == ("child", 1)


def test_union_beats_the_copies_that_it_was_made_from(device):
    device.put_preferences(allergens=["peanut"])
    merged = device.put_preferences(is_first_sync=True, allergens=["egg"], updatedAt=LATER).json()

    assert merged["updatedAt"] > LATER
    assert device.put_preferences(allergens=["egg"], updatedAt=LATER).json() == merged


def test_edit_keeps_an_allergy_that_its_device_has_not_seen(device):
    device.put_preferences(allergens=["peanut"])

    merged = device.put_preferences(base_updated_at=EARLIER, spiceLevel=1, updatedAt=LATER).json()

    assert (merged["allergens"], merged["spiceLevel"]) == (["peanut"], 1)


def test_edit_of_the_current_version_can_remove_an_allergy(device):
    device.put_preferences(allergens=["peanut"])

    merged = device.put_preferences(base_updated_at=DEFAULT_TIMESTAMP, updatedAt=LATER).json()

    assert merged["allergens"] == []


def test_unedited_device_does_not_restore_a_removed_allergy(device):
    device.put_preferences(allergens=[])

    response = device.put_preferences(
        base_updated_at=EARLIER, allergens=["peanut"], updatedAt=EARLIER
    )

    assert response.json()["allergens"] == []


def test_retried_first_sync_changes_nothing(device):
    device.put_preferences(allergens=["peanut"])

    first, second = (
        device.put_preferences(is_first_sync=True, allergens=["egg"]).json() for _ in range(2)
    )

    assert first == second


def test_concurrent_first_syncs_lose_no_allergen(device):
    allergens = get_args(Allergen)

    def sync_allergen(allergen):
        device.put_preferences(is_first_sync=True, allergens=[allergen]).raise_for_status()

    with ThreadPoolExecutor(len(allergens)) as pool:
        list(pool.map(sync_allergen, allergens))

    assert sorted(device.get_preferences()["allergens"]) == sorted(allergens)


def test_future_timestamp_is_clamped(device):
    merged = device.put_preferences(updatedAt="9999-12-31T23:59:59-23:00").json()

    assert datetime.fromisoformat(merged["updatedAt"]) <= datetime.now(UTC)


def test_note_is_limited_to_200_characters(device):
    assert device.put_preferences(note="辣" * 200).status_code == 200
    assert get_error(device.put_preferences(note="辣" * 201)) == (422, "note_too_long")


def test_accounts_do_not_share_preferences(api, device):
    device.put_preferences(allergens=["peanut"])
    other_device = api.sign_in()

    merged = other_device.put_preferences(is_first_sync=True, allergens=["egg"], updatedAt=LATER)

    assert merged.json()["allergens"] == ["egg"]
    assert device.get_preferences()["allergens"] == ["peanut"]
