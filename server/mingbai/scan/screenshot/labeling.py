"""The label of a control: its English, its role, what tapping does and any warning."""

from mingbai.lexicon.app_terms import load_app_lexicon
from mingbai.scan.context import ScanContext
from mingbai.scan.labels import build_label
from mingbai.scan.page import Page
from mingbai.scan.schemas import Label, LabelRole
from mingbai.scan.screenshot.controls import Control

UNKNOWN_CONTROL_EXPLANATION = (
    "This isn't a control we know. Ask staff if you are unsure what it does."
)
MESSAGE_EXPLANATION = "A message from the app. Read it before you continue."


def label_control(page: Page, control: Control, number: int, context: ScanContext) -> Label:
    composition = load_app_lexicon().composer.compose_english(
        control.paragraph.normalized_text, context.translate_to_english
    )
    role, explanation = _describe_control(control)
    return build_label(
        page,
        control.paragraph.lines,
        number,
        composition.english,
        explanation=explanation,
        role=role,
        warning=_find_warning(control),
        is_word_by_word=composition.is_word_by_word,
    )


def _describe_control(control: Control) -> tuple[LabelRole, str]:
    if term := control.leading_term:
        return term.role, term.explanation
    if control.is_instruction:
        return "message", MESSAGE_EXPLANATION
    return "text", UNKNOWN_CONTROL_EXPLANATION


def _find_warning(control: Control) -> str | None:
    """Return the warning of any term in a short control, so that an unlisted wording keeps it."""
    if not control.is_short:
        return control.leading_term.warning if control.leading_term else None
    warnings = (match.value.warning for match in control.reading.affirmed_matches)
    return next(filter(None, warnings), None)
