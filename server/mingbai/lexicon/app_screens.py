"""Kinds of app screen, such as a train search or a sign-in form."""

from collections.abc import Iterable
from functools import cache

from mingbai.lexicon.loading import LexiconEntry, load_entries
from mingbai.scan.schemas import CardId

KEY_CUE_SCORE = 3
MIN_SCREEN_SCORE = 4


class ScreenEntry(LexiconEntry):
    """`key_cues` and `cues` are words separated by spaces. A key cue is typical of one screen."""

    title: str
    summary: str
    key_cues: str
    cues: str
    steps: list[str]
    card_id: CardId | None = None
    # Whether a pay button makes this a payment screen, rather than a step before one.
    can_be_payment: bool = False

    def compute_score(self, page_text: str) -> int:
        key_cue_count = sum(cue in page_text for cue in self.key_cues.split())
        return KEY_CUE_SCORE * key_cue_count + sum(cue in page_text for cue in self.cues.split())


@cache
def load_screens() -> list[ScreenEntry]:
    return load_entries("apps/screens.yaml", ScreenEntry)


def find_screen(normalized_texts: Iterable[str]) -> ScreenEntry | None:
    """Return the screen that best fits `normalized_texts`, or None on weak evidence."""
    page_text = "\n".join(normalized_texts)
    screen = max(load_screens(), key=lambda screen: screen.compute_score(page_text))
    return screen if screen.compute_score(page_text) >= MIN_SCREEN_SCORE else None
