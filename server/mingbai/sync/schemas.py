"""Request and response schemas of /sync."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from mingbai.schemas import Allergen, CamelModel, Diet


class Preferences(CamelModel):
    diets: list[Diet] = Field(default=[], max_length=6)
    allergens: list[Allergen] = Field(default=[], max_length=9)
    allergy_owner: Literal["me", "child", "companion"] = "me"
    is_severe: bool = False
    spice_level: int = Field(default=3, ge=0, le=3)
    note: str = Field(default="", max_length=200)
    note_zh: str = Field(default="", max_length=1000)
    updated_at: AwareDatetime | None = Field(default=None, description="Null until first edited.")


class Card(CamelModel):
    id: UUID
    category: Literal["dietary", "allergy", "payment", "help"]
    en: str = Field(max_length=500)
    zh: str = Field(max_length=1000)
    pinyin: str = Field(default="", max_length=5000)
    is_machine_translated: bool = False
    updated_at: AwareDatetime
    deleted_at: AwareDatetime | None = None


class CardList(CamelModel):
    cards: list[Card]
