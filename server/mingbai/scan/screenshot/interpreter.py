"""The numbered labels, summary and next steps of an app screenshot."""

from mingbai.lexicon.app_screens import ScreenEntry, find_screen
from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from mingbai.scan.payment.own_code import OWN_CODE_WARNING, shows_own_payment_code
from mingbai.scan.schemas import Label, ScanResponse
from mingbai.scan.screenshot.controls import find_controls, select_controls
from mingbai.scan.screenshot.labeling import label_control

UNKNOWN_SCREEN = ScreenEntry(
    title="App screen",
    summary="The main buttons, fields and messages on this screen are numbered.",
    key_cues="",
    cues="",
    steps=["Tap a number to see what it does. Then go back to the app to use it."],
)


def interpret_screenshot(page: Page, context: ScanContext) -> ScanResponse:
    controls = find_controls(page)
    labels = [
        label_control(page, control, number, context)
        for number, control in enumerate(select_controls(page, controls), 1)
    ]
    if not labels:
        return ScanResponse(
            kind="app",
            title="No Chinese text found",
            summary="There is nothing to explain in this screenshot.",
            next_steps=["Take a screenshot of the whole screen. Then scan it again."],
            confidence=0,
        )
    screen = find_screen(" ".join(control.reading.han_text for control in controls))
    screen = screen or UNKNOWN_SCREEN
    own_code_steps = [OWN_CODE_WARNING] if shows_own_payment_code(page) else []
    return ScanResponse(
        kind="app",
        title=screen.title,
        summary=screen.summary,
        next_steps=[*own_code_steps, *screen.steps, *_build_warning_steps(labels)],
        labels=labels,
        confidence=page.confidence,
        card_id=screen.card_id,
    )


def _build_warning_steps(labels: list[Label]) -> list[str]:
    """Return a step for the last button with a warning, where apps put the main action."""
    return [
        f"Check before you tap number {label.n}. {label.warning}"
        for label in labels
        if label.warning and label.role == "button"
    ][-1:]
