"""The numbered labels, summary and next steps of an app screenshot."""

from mingbai.lexicon.app_screens import ScreenEntry, find_screen
from mingbai.lexicon.app_terms import MAIN_IMPORTANCE
from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from mingbai.scan.payment.own_code import OWN_CODE_WARNING, shows_own_payment_code
from mingbai.scan.schemas import ScanResponse
from mingbai.scan.screenshot.controls import Control, find_controls
from mingbai.scan.screenshot.labeling import find_warning, label_control
from mingbai.scan.screenshot.ranking import select_controls

UNKNOWN_SCREEN = ScreenEntry(
    title="App screen",
    summary="The main buttons, fields and messages on this screen are numbered.",
    key_cues="",
    cues="",
    steps=["Tap a number to see what it does. Then go back to the app to use it."],
)


def interpret_screenshot(page: Page, context: ScanContext) -> ScanResponse:
    controls = select_controls(page, find_controls(page))
    labels = [
        label_control(page, control, number, context) for number, control in enumerate(controls, 1)
    ]
    if not labels:
        return ScanResponse(
            kind="app",
            title="No Chinese text found",
            summary="There is nothing to explain in this screenshot.",
            next_steps=["Take a screenshot of the whole screen. Then scan it again."],
            confidence=0,
        )
    screen = find_screen(line.normalized_text for line in page.lines) or UNKNOWN_SCREEN
    own_code_steps = [OWN_CODE_WARNING] if shows_own_payment_code(page) else []
    return ScanResponse(
        kind="app",
        title=screen.title,
        summary=screen.summary,
        next_steps=[*own_code_steps, *screen.steps, *_build_warning_steps(controls)],
        labels=labels,
        confidence=page.confidence,
        card_id=screen.card_id,
    )


def _build_warning_steps(controls: list[Control]) -> list[str]:
    """Return a step for the last main action that spends money, since apps put it at the bottom."""
    return [
        f"Check before you tap number {number}. {warning.text}"
        for number, control in enumerate(controls, 1)
        if control.is_short
        and control.reading.importance == MAIN_IMPORTANCE
        and (warning := find_warning(control))
        and warning.charge
    ][-1:]
