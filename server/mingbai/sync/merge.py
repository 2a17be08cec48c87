"""The merge rules, as pure functions. The latest `updated_at` wins."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from uuid import UUID

from mingbai.sync.schemas import Card, Preferences

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
TOMBSTONE_FIELDS = {"en": "", "zh": "", "pinyin": "", "is_machine_translated": False}


def clamp_timestamp(timestamp: datetime, now: datetime) -> datetime:
    """Limit `timestamp` to the range from 1970 to `now`, in the whole milliseconds of the app."""
    clamped = min(max(timestamp, MIN_TIMESTAMP), now).astimezone(UTC)
    return clamped - (clamped - MIN_TIMESTAMP) % TIMESTAMP_RESOLUTION


def serialize_content(record: Card | Preferences) -> str:
    """Return everything that a user can see of `record`, for comparison."""
    return record.model_dump_json(exclude={"updated_at", "deleted_at"})


def merge_preferences(
    stored: Preferences,
    received: Preferences,
    now: datetime,
    *,
    is_first_sync: bool,
    base_updated_at: datetime | None = None,
) -> Preferences:
    """`base_updated_at` is the version that the device had from its last sync.

    If both sides have changed since then, neither has seen the other's restrictions.
    """
    if received.updated_at is None:
        return stored
    is_concurrent = base_updated_at not in (None, stored.updated_at, received.updated_at)
    received = received.model_copy(update={"updated_at": clamp_timestamp(received.updated_at, now)})
    if stored.updated_at is None:
        return received
    older, newer = sorted([stored, received], key=_rank_preferences)
    return _combine_preferences(older, newer) if is_first_sync or is_concurrent else newer


def _rank_preferences(preferences: Preferences) -> tuple[datetime, int, str]:
    """On a tie, more allergens win. The content makes the order total."""
    return (
        preferences.updated_at or MIN_TIMESTAMP,
        len(preferences.allergens),
        serialize_content(preferences),
    )


def _combine_preferences(older: Preferences, newer: Preferences) -> Preferences:
    """Return `newer` with every restriction of `older` that it lacks."""
    note_source = older if older.note.strip() and not newer.note.strip() else newer
    owner_source = older if older.allergens and not newer.allergens else newer
    combined = newer.model_copy(
        update={
            "allergens": list(dict.fromkeys(newer.allergens + older.allergens)),
            "diets": list(dict.fromkeys(newer.diets + older.diets)),
            "is_severe": newer.is_severe or older.is_severe,
            "allergy_owner": owner_source.allergy_owner,
            "note": note_source.note,
            "note_zh": note_source.note_zh,
        }
    )
    if combined != newer:
        # The smallest step that beats both inputs, so that any later offline edit still wins.
        combined.updated_at = (newer.updated_at or MIN_TIMESTAMP) + TIMESTAMP_RESOLUTION
    return combined


def select_winning_cards(
    stored: Mapping[UUID, Card], received: Iterable[Card], now: datetime
) -> dict[UUID, Card]:
    """Return the received cards that are new or that replace a stored one."""
    winners: dict[UUID, Card] = {}
    for received_card in received:
        card = _normalize_card(received_card, now)
        current = winners.get(card.id) or stored.get(card.id)
        if current is None or _rank_card(card) > _rank_card(current):
            winners[card.id] = card
    return winners


def _normalize_card(card: Card, now: datetime) -> Card:
    if card.deleted_at is None:
        return card.model_copy(update={"updated_at": clamp_timestamp(card.updated_at, now)})
    deleted_at = clamp_timestamp(max(card.updated_at, card.deleted_at), now)
    return card.model_copy(
        update={**TOMBSTONE_FIELDS, "updated_at": deleted_at, "deleted_at": deleted_at}
    )


def _rank_card(card: Card) -> tuple[datetime, bool, str]:
    """On a tie, a deletion wins. The content makes the order total."""
    return card.updated_at, card.deleted_at is not None, serialize_content(card)
