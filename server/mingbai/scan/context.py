"""What an interpreter may use besides the page."""

from collections.abc import Callable
from dataclasses import dataclass, field

from mingbai.scan.schemas import ScanPreferences
from mingbai.translation.schemas import Translation


@dataclass(frozen=True)
class Position:
    """WGS 84 degrees."""

    latitude: float
    longitude: float


@dataclass(frozen=True)
class ScanContext:
    translate_to_english: Callable[[str], Translation]
    preferences: ScanPreferences = field(default_factory=ScanPreferences)
    position: Position | None = None
    # If false, `translate_to_english` glosses whatever the phrasebook does not cover.
    has_translation_model: bool = True
