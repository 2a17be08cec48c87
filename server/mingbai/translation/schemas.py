"""Request and response schemas of /translate."""

from typing import Literal

from pydantic import Field

from mingbai.schemas import CamelModel

Direction = Literal["toZh", "toUser"]
TranslationMethod = Literal["phrasebook", "model", "gloss"]


class TextTranslationRequest(CamelModel):
    text: str = Field(min_length=1)
    direction: Direction


class Translation(CamelModel):
    source: str
    target: str
    pinyin: str = Field(description="Of whichever of `source` and `target` is Chinese.")
    method: TranslationMethod = Field(description="The least reliable method of any sentence.")
