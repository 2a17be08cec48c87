"""Request and response schemas of /sync."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainSerializer, WithJsonSchema

from mingbai.schemas import Allergen, CamelModel, Diet
from mingbai.validation import ValidText


def _format_timestamp(timestamp: datetime) -> str:
    """Return the format of JavaScript's `toISOString`, so that a timestamp round-trips."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Preferences(CamelModel):
    diets: list[Diet] = Field(default=[], max_length=6)
    allergens: list[Allergen] = Field(default=[], max_length=9)
    allergy_owner: Literal["me", "child", "companion"] = "me"
    is_severe: bool = False
    spice_level: int = Field(default=3, ge=0, le=3)
    note: ValidText = Field(default="", description="At most 200 characters by default.")
    note_zh: ValidText = Field(default="", max_length=1000)
    updated_at: Timestamp | None = Field(default=None, description="Null until first edited.")


class Card(CamelModel):
    id: UUID
    category: Literal["dietary", "allergy", "payment", "help"]
    en: ValidText = Field(max_length=500)
    zh: ValidText = Field(max_length=1000)
    pinyin: ValidText = Field(default="", max_length=5000)
    is_machine_translated: bool = False
    updated_at: Timestamp
    deleted_at: Timestamp | None = None


class CardList(CamelModel):
    cards: list[Card] = Field(fail_fast=True)
