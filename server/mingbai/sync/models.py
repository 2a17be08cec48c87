"""The tables of synced data. Column names equal the attribute names in `schemas`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from mingbai.database import Base


class AccountOwned:
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class PreferencesRow(AccountOwned, Base):
    __tablename__ = "preferences"

    diets: Mapped[list[str]] = mapped_column(ARRAY(Text))
    allergens: Mapped[list[str]] = mapped_column(ARRAY(Text))
    allergy_owner: Mapped[str]
    is_severe: Mapped[bool]
    spice_level: Mapped[int]
    note: Mapped[str]
    note_zh: Mapped[str]
    updated_at: Mapped[datetime]


class CardRow(AccountOwned, Base):
    """The key includes the account, because devices choose the card ids."""

    __tablename__ = "cards"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[str]
    en: Mapped[str]
    zh: Mapped[str]
    pinyin: Mapped[str]
    is_machine_translated: Mapped[bool]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
