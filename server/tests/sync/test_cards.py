from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.support.api import DEFAULT_TIMESTAMP, Device, create_card, get_error

EARLIER = "2025-03-01T07:59:59.999Z"
LATER = "2025-03-01T08:00:00.001Z"
TOO_MANY_CARDS = (409, "too_many_cards")


@pytest.fixture
def device(api):
    return api.sign_in()


@pytest.fixture
def card(device):
    stored_card = create_card()
    device.put_cards(stored_card).raise_for_status()
    return stored_card


def test_card_appears_on_a_second_device(api, device, card):
    assert api.sign_in(device.email).get_cards() == [card]


def test_response_has_all_cards_although_the_request_has_one(device, card):
    new_card = create_card(updatedAt=LATER)

    assert device.put_cards(new_card).json() == {"cards": [card, new_card]}


@pytest.mark.parametrize(("updated_at", "expected"), [(LATER, "Edited"), (EARLIER, "No peanuts")])
def test_latest_edit_wins(device, card, updated_at, expected):
    device.put_cards(card | {"en": "Edited", "updatedAt": updated_at})

    assert [stored["en"] for stored in device.get_cards()] == [expected]


def test_latest_of_two_versions_in_one_request_wins(device):
    card = create_card(updatedAt=LATER)

    response = device.put_cards(card, card | {"en": "Stale", "updatedAt": EARLIER})

    assert response.json()["cards"] == [card]


def test_tombstone_keeps_no_text(device, card):
    device.put_cards(card | {"deletedAt": LATER})

    assert device.get_cards() == [
        card | {"en": "", "zh": "", "pinyin": "", "updatedAt": LATER, "deletedAt": LATER}
    ]


def test_stale_copy_does_not_restore_a_deleted_card(device, card):
    device.put_cards(card | {"deletedAt": DEFAULT_TIMESTAMP})

    assert device.put_cards(card).json()["cards"][0]["deletedAt"] == DEFAULT_TIMESTAMP


def test_edit_after_a_deletion_restores_the_card(device, card):
    device.put_cards(card | {"deletedAt": DEFAULT_TIMESTAMP})
    edited_card = card | {"updatedAt": LATER}

    assert device.put_cards(edited_card).json()["cards"] == [edited_card]


@pytest.mark.parametrize("timestamp", ["2999-01-01T00:00:00Z", "0001-01-01T00:00:00+23:00"])
def test_timestamps_are_clamped(device, timestamp):
    device.put_cards(create_card(updatedAt=timestamp), create_card(deletedAt=timestamp))

    timestamps = [datetime.fromisoformat(card["updatedAt"]) for card in device.get_cards()]

    assert datetime(1970, 1, 1, tzinfo=UTC) <= timestamps[0] <= timestamps[1] <= datetime.now(UTC)


def test_limit_is_1000_live_cards(device):
    cards = [create_card() for _ in range(1000)]
    assert device.put_cards(*cards).status_code == 200

    assert get_error(device.put_cards(create_card())) == TOO_MANY_CARDS
    assert device.put_cards(create_card(), cards[0] | {"deletedAt": LATER}).status_code == 200


def test_refused_request_stores_nothing(start_api, device, card):
    limited_device = Device(start_api(max_cards=1), device.token)

    response = limited_device.put_cards(card | {"en": "Edited", "updatedAt": LATER}, create_card())

    assert get_error(response) == TOO_MANY_CARDS
    assert device.get_cards() == [card]


def test_account_above_a_lowered_limit_can_delete(start_api, device, card):
    device.put_cards(create_card(), create_card())
    limited_device = Device(start_api(max_cards=1), device.token)

    assert limited_device.put_cards(card | {"deletedAt": LATER}).status_code == 200


def test_oldest_tombstones_are_pruned(start_api):
    device = start_api(max_tombstones=1).sign_in()
    live_card = create_card(updatedAt=EARLIER)
    old, new = (create_card(deletedAt=timestamp) for timestamp in (DEFAULT_TIMESTAMP, LATER))

    cards = device.put_cards(new, old, live_card).json()["cards"]

    assert [card["id"] for card in cards] == [live_card["id"], new["id"]]
    assert device.get_cards() == cards


def test_another_account_cannot_read_a_card(api, card):
    assert api.sign_in().get_cards() == []


@pytest.mark.parametrize("change", [{"en": "Edited"}, {"deletedAt": LATER}])
def test_another_account_cannot_change_a_card_by_its_id(api, device, card, change):
    api.sign_in().put_cards(card | change | {"updatedAt": LATER}).raise_for_status()

    assert device.get_cards() == [card]


def test_concurrent_writers_on_two_servers_lose_nothing(start_api, device, card):
    devices = [device, start_api().sign_in(device.email)]
    write_count = 40

    def write_cards(index):
        edit = card | {"en": f"Edit {index}", "updatedAt": f"2025-03-02T08:00:{index:02d}.000Z"}
        devices[index % 2].put_cards(create_card(en=f"New {index}"), edit).raise_for_status()

    with ThreadPoolExecutor(10) as pool:
        list(pool.map(write_cards, reversed(range(write_count))))

    expected = {f"New {index}" for index in range(write_count)} | {f"Edit {write_count - 1}"}
    assert {stored["en"] for stored in device.get_cards()} == expected
