"""Any order of offline edits, deletions and syncs on three devices ends in one state."""

from datetime import UTC, datetime, timedelta
from functools import reduce
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.sync.merge import merge_preferences, select_winning_cards
from mingbai.sync.schemas import Card, Preferences
from tests.support.api import create_card

START_TIME = datetime(2025, 3, 1, tzinfo=UTC)
NOW = START_TIME + timedelta(days=1)
DEVICE_COUNT = 3

# Few values, so that ties and conflicts are frequent.
timestamps = st.integers(0, 5).map(lambda seconds: f"2025-03-01T00:00:0{seconds}.000Z")
allergen_lists = st.lists(st.sampled_from(["peanut", "egg", "soy"]), unique=True)


@st.composite
def card_versions(draw):
    updated_at = draw(timestamps)
    return create_card(
        id=str(UUID(int=draw(st.integers(0, 2)))),
        en=draw(st.sampled_from("abc")),
        updatedAt=updated_at,
        deletedAt=draw(st.sampled_from([None, updated_at])),
    )


preference_versions = st.fixed_dictionaries({"allergens": allergen_lists, "updatedAt": timestamps})
actions = st.one_of(
    st.tuples(st.just("edit_card"), card_versions()),
    st.tuples(st.just("edit_preferences"), preference_versions),
    st.tuples(st.just("sync"), st.sampled_from(["received", "lost"])),
)


class Replica:
    """A device's local data. It sends what changed and adopts the server's answer."""

    def __init__(self, device):
        self.device = device
        self.cards = {}
        self.changed_cards = {}
        self.preferences = {"updatedAt": None}
        self.is_first_sync = True
        self.sent_cards = []

    def edit_card(self, card):
        self.cards[card["id"]] = self.changed_cards[card["id"]] = card

    def edit_preferences(self, preferences):
        self.preferences = preferences

    def sync(self, response_outcome="received"):
        self.sent_cards.extend(self.changed_cards.values())
        cards = self.device.put_cards(*self.changed_cards.values()).raise_for_status()
        preferences = self.device.put_preferences(
            is_first_sync=self.is_first_sync, **self.preferences
        ).raise_for_status()
        if response_outcome == "received":
            self.cards |= {card["id"]: card for card in cards.json()["cards"]}
            self.changed_cards = {}
            self.preferences = preferences.json()
            self.is_first_sync = False


@settings(max_examples=15)
@given(
    steps=st.lists(st.tuples(st.integers(0, DEVICE_COUNT - 1), actions), min_size=10, max_size=25)
)
def test_three_devices_converge_on_the_latest_versions(api, steps):
    email = api.sign_in().email
    replicas = [Replica(api.sign_in(email)) for _ in range(DEVICE_COUNT)]

    for device_index, (method_name, argument) in steps:
        getattr(replicas[device_index], method_name)(argument)
    for replica in replicas * 2:
        replica.sync()

    stored_cards = {card["id"]: card for card in replicas[0].device.get_cards()}
    stored_preferences = replicas[0].device.get_preferences()
    for replica in replicas:
        assert replica.cards == stored_cards
        assert replica.preferences == stored_preferences
        for card in replica.sent_cards:
            assert stored_cards[card["id"]]["updatedAt"] >= card["updatedAt"]


def merge_cards_in_order(versions):
    stored = {}
    for version in versions:
        stored |= select_winning_cards(stored, [Card(**version)], NOW)
    return stored


def merge_preferences_in_order(versions, is_first_sync=False):
    return reduce(
        lambda stored, version: merge_preferences(
            stored, Preferences(**version), NOW, is_first_sync=is_first_sync
        ),
        versions,
        Preferences(),
    )


@given(st.lists(card_versions(), max_size=8), st.data())
def test_card_merge_ignores_order_and_repetition(versions, data):
    shuffled = data.draw(st.permutations(versions * 2))

    assert merge_cards_in_order(shuffled) == merge_cards_in_order(versions)


@given(st.lists(preference_versions, max_size=6), st.data())
def test_preference_merge_ignores_order_and_repetition(versions, data):
    shuffled = data.draw(st.permutations(versions * 2))

    assert merge_preferences_in_order(shuffled) == merge_preferences_in_order(versions)


@given(st.lists(preference_versions, max_size=6))
def test_first_syncs_keep_every_allergen(versions):
    merged = merge_preferences_in_order(versions, is_first_sync=True)

    expected = {allergen for version in versions for allergen in version["allergens"]}
    assert sorted(merged.allergens) == sorted(expected)
