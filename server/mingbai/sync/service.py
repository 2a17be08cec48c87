"""Storage of preferences and cards. Each public method is one transaction."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from mingbai.auth.models import Account
from mingbai.auth.tokens import InvalidTokenError
from mingbai.errors import ApiError
from mingbai.settings import Settings
from mingbai.sync.merge import merge_preferences, select_winning_cards, serialize_content
from mingbai.sync.models import CardRow, PreferencesRow
from mingbai.sync.schemas import Card, Preferences
from mingbai.validation import check_text


@dataclass(frozen=True)
class SyncService:
    settings: Settings
    session_factory: sessionmaker[Session]

    def get_preferences(self, account_id: UUID) -> Preferences:
        with self.session_factory() as database:
            return _read_preferences(database, account_id)

    def save_preferences(
        self,
        account_id: UUID,
        received: Preferences,
        *,
        is_first_sync: bool,
        base_updated_at: datetime | None,
    ) -> tuple[Preferences, bool]:
        """Return the merged preferences, and whether their content changed."""
        check_text("note", received.note, self.settings.max_note_characters)
        with self.session_factory.begin() as database:
            _lock_account(database, account_id)
            stored = _read_preferences(database, account_id)
            now = datetime.now(UTC)
            merged = merge_preferences(
                stored, received, now, is_first_sync=is_first_sync, base_updated_at=base_updated_at
            )
            if merged != stored:
                database.merge(PreferencesRow(account_id=account_id, **merged.model_dump()))
        return merged, serialize_content(merged) != serialize_content(stored)

    def get_cards(self, account_id: UUID) -> list[Card]:
        with self.session_factory() as database:
            return _sort_cards(_read_cards(database, account_id).values())

    def save_cards(self, account_id: UUID, received: list[Card]) -> tuple[list[Card], bool]:
        """Return all of the account's cards, and whether the content of any changed."""
        if len(received) > self.settings.max_cards + self.settings.max_tombstones:
            raise self._create_card_limit_error()
        with self.session_factory.begin() as database:
            _lock_account(database, account_id)
            stored = _read_cards(database, account_id)
            winners = select_winning_cards(stored, received, datetime.now(UTC))
            merged = _sort_cards((stored | winners).values())
            # An account above a lowered limit can still edit and delete.
            allowed_count = max(self.settings.max_cards, _count_live_cards(stored.values()))
            if _count_live_cards(merged) > allowed_count:
                raise self._create_card_limit_error()
            _write_cards(database, account_id, winners.values())
            remaining = self._prune_tombstones(database, account_id, merged)
        has_changed = any(_has_changed(stored.get(card.id), card) for card in winners.values())
        return remaining, has_changed

    def _prune_tombstones(
        self, database: Session, account_id: UUID, sorted_cards: list[Card]
    ) -> list[Card]:
        """Delete the oldest tombstones beyond `max_tombstones`, and return the other cards."""
        tombstone_ids = [card.id for card in sorted_cards if card.deleted_at]
        excess_ids = set(tombstone_ids[: -self.settings.max_tombstones])
        if excess_ids:
            database.execute(
                delete(CardRow).where(CardRow.account_id == account_id, CardRow.id.in_(excess_ids))
            )
        return [card for card in sorted_cards if card.id not in excess_ids]

    def _create_card_limit_error(self) -> ApiError:
        detail = f"An account can have at most {self.settings.max_cards} cards."
        return ApiError(409, "too_many_cards", detail)


def _lock_account(database: Session, account_id: UUID) -> None:
    """Serialize the account's writers across all API processes, until the transaction ends."""
    if database.scalar(select(Account.id).filter_by(id=account_id).with_for_update()) is None:
        raise InvalidTokenError("The account is deleted.")


def _read_preferences(database: Session, account_id: UUID) -> Preferences:
    row = database.get(PreferencesRow, account_id)
    return Preferences.model_validate(row, from_attributes=True) if row else Preferences()


def _read_cards(database: Session, account_id: UUID) -> dict[UUID, Card]:
    rows = database.execute(select(CardRow.__table__).filter_by(account_id=account_id))
    return {row.id: Card.model_validate(row._asdict()) for row in rows}


def _write_cards(database: Session, account_id: UUID, cards: Iterable[Card]) -> None:
    rows = [{"account_id": account_id, **card.model_dump()} for card in cards]
    if not rows:
        return
    statement = insert(CardRow)
    upsert = statement.on_conflict_do_update(
        index_elements=[CardRow.account_id, CardRow.id],
        set_={name: statement.excluded[name] for name in Card.model_fields if name != "id"},
    )
    database.execute(upsert, rows)


def _sort_cards(cards: Iterable[Card]) -> list[Card]:
    return sorted(cards, key=lambda card: (card.updated_at, card.id))


def _count_live_cards(cards: Iterable[Card]) -> int:
    return sum(card.deleted_at is None for card in cards)


def _has_changed(stored: Card | None, winner: Card) -> bool:
    if stored is None or stored.deleted_at:
        return winner.deleted_at is None
    return winner.deleted_at is not None or serialize_content(winner) != serialize_content(stored)
