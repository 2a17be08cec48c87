"""Construction of the numbered labels of a scan."""

from collections.abc import Sequence

from mingbai.chinese import convert_to_pinyin
from mingbai.scan.page import Page, TextLine
from mingbai.scan.schemas import Label, LabelRole


def build_label(
    page: Page,
    lines: Sequence[TextLine],
    number: int,
    translation: str,
    *,
    explanation: str = "",
    role: LabelRole = "text",
    warning: str | None = None,
    is_word_by_word: bool = False,
) -> Label:
    """Return the label that encloses `lines`, which are in reading order."""
    original = "".join(line.text for line in lines)
    return Label(
        n=number,
        box=page.compute_box(lines),
        original=original,
        pinyin=convert_to_pinyin(original),
        translation=translation,
        explanation=explanation,
        role=role,
        warning=warning,
        is_word_by_word=is_word_by_word,
    )
