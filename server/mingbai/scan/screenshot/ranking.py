"""Chooses the controls that get a label, by their importance to a traveler."""

import re
from collections.abc import Sequence
from statistics import median

from mingbai.lexicon.places import translate_place
from mingbai.scan.page import Page
from mingbai.scan.rows import is_same_row
from mingbai.scan.screenshot.controls import Control
from mingbai.scan.screenshot.layout import MIN_HEADING_SIZE_RATIO, is_centered

MAX_LABEL_COUNT = 20
# Text with no sign of being a control, such as a name on a map, only fills a sparse screen.
MAX_FILLED_LABEL_COUNT = 16
MIN_CONTROL_SCORE = 1.5

IMPORTANCE_SCORE = 2.0
EXACT_TERM_SCORE = 1.0
NOTICE_SCORE = 4.5
# Beside a known button, tab or option in the same type, as in a grid of icons.
SIBLING_SCORE = 2.5
LINK_SCORE = 2.5
HEADING_SCORE = 1.0
BAR_SCORE = 1.5
# A title, a dialog's heading or a full-width button.
CENTERED_SCORE = 2.5
SHORT_TEXT_SCORE = 1.0
PLACE_SCORE = 3.0
# The first text often names the shop, the hotel or the route.
FIRST_TEXT_SCORE = 2.5
LICENSE_PLATE_SCORE = 8.0

MAX_SIBLING_SIZE_DIFFERENCE = 0.2
# The height of the title bar and of the bottom bar, as a fraction of the page width.
BAR_HEIGHT = 0.25

_ADVERTISEMENT_PATTERN = re.compile(
    "广告|赞助|抽奖|福利|大礼包|免费领|限时(?:特惠|领)|新人|狂欢|大促|瓜分|赚钱|爆[款品]|超值|砍一刀|"
    r"最高.{0,3}\d|低至|\d折起|领福利|邀请好友|[领抢赢送得].{0,8}(?:红包|好礼|大奖|现金|元券)"
)
_LEGAL_FOOTER_PATTERN = re.compile("服务由|版权所有|技术支持|资质|ICP|有限公司提供")


def select_controls(
    page: Page, controls: Sequence[Control], required: Sequence[Control] = ()
) -> list[Control]:
    """Return `required` and the most important other `controls`, in their original order."""
    scores = _compute_scores(page, list(filter(_is_label_candidate, controls)))
    # A list repeats its controls in every row; the best one of each text stands for the others.
    controls_by_text = {control.reading.han_text: control for control in reversed(required)}
    for control in sorted(scores, key=lambda control: -scores[control]):
        is_control = scores[control] >= MIN_CONTROL_SCORE
        if len(controls_by_text) < (MAX_LABEL_COUNT if is_control else MAX_FILLED_LABEL_COUNT):
            controls_by_text.setdefault(control.reading.han_text, control)
    selected = set(list(controls_by_text.values())[:MAX_LABEL_COUNT])
    return [control for control in controls if control in selected]


def _is_label_candidate(control: Control) -> bool:
    if control.reading.exact_term or control.recurring_charge_warning or control.is_license_plate:
        return True
    # A single unknown character is usually an icon that was read as text.
    is_icon = len(control.reading.han_text) == 1
    text = control.paragraph.normalized_text
    return not (
        is_icon or _ADVERTISEMENT_PATTERN.search(text) or _LEGAL_FOOTER_PATTERN.search(text)
    )


def _compute_scores(page: Page, controls: Sequence[Control]) -> dict[Control, float]:
    if not controls:
        return {}
    body_font_size = median(control.paragraph.font_size for control in controls)
    choices = [control for control in controls if _is_known_choice(control)]
    scores = {}
    for control in controls:
        score = _score_text(control) + _score_position(page, control, body_font_size)
        if control.is_short and not control.reading.exact_term:
            score += SIBLING_SCORE * any(_is_sibling(control, choice) for choice in choices)
            score += CENTERED_SCORE * _is_centered_alone(page, control, controls)
        scores[control] = score
    scores[controls[0]] += FIRST_TEXT_SCORE
    return scores


def _score_text(control: Control) -> float:
    reading = control.reading
    return (
        IMPORTANCE_SCORE * reading.importance * reading.coverage
        + max(EXACT_TERM_SCORE * bool(reading.exact_term), LINK_SCORE * control.is_link)
        + NOTICE_SCORE * (control.is_notice or control.recurring_charge_warning is not None)
        + SHORT_TEXT_SCORE * control.is_short
        + LICENSE_PLATE_SCORE * control.is_license_plate
    )


def _score_position(page: Page, control: Control, body_font_size: float) -> float:
    line = control.paragraph.lines[0]
    bar_height = BAR_HEIGHT * page.width
    is_in_bar = line.top < bar_height or line.bottom > page.height - bar_height
    is_heading = control.paragraph.font_size > MIN_HEADING_SIZE_RATIO * body_font_size
    # A prominent place name is the route or the subject of the screen.
    is_subject = (is_in_bar or is_heading) and bool(translate_place(control.reading.han_text))
    return BAR_SCORE * is_in_bar + HEADING_SCORE * is_heading + PLACE_SCORE * is_subject


def _is_known_choice(control: Control) -> bool:
    term = control.reading.exact_term
    return term is not None and term.role in ("button", "tab", "option")


def _is_sibling(control: Control, other: Control) -> bool:
    line, other_line = control.paragraph.lines[0], other.paragraph.lines[0]
    size_difference = abs(line.height - other_line.height) / other_line.height
    return is_same_row(line, other_line) and size_difference < MAX_SIBLING_SIZE_DIFFERENCE


def _is_centered_alone(page: Page, control: Control, controls: Sequence[Control]) -> bool:
    line = control.paragraph.lines[0]
    other_lines = (other.paragraph.lines[0] for other in controls if other is not control)
    return is_centered(page, line) and not any(is_same_row(line, other) for other in other_lines)
