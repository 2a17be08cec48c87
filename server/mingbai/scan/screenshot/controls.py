"""The texts of a screenshot, ranked by their importance to a traveler."""

import re
from dataclasses import dataclass
from statistics import median

from mingbai.chinese import has_han
from mingbai.lexicon.app_terms import AppTerm, TermReading, load_app_lexicon
from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.screenshot.layout import find_content_lines, group_rows
from mingbai.scan.screenshot.splitting import split_controls

MAX_LABEL_COUNT = 20
# In Han characters. Longer text is a sentence or a name rather than a control.
MAX_CONTROL_LENGTH = 10
MIN_LEADING_TERM_COVERAGE = 0.5
MIN_HEADING_SIZE_RATIO = 1.25
# The height of the title bar and of the bottom bar, as a fraction of the page width.
BAR_HEIGHT = 0.25

EXACT_TERM_SCORE = 2.0
IMPORTANCE_SCORE = 2.0
INSTRUCTION_SCORE = 3.0
HEADING_SCORE = 1.5
BAR_SCORE = 1.5
SHORT_TEXT_SCORE = 1.0

_ADVERTISEMENT_PATTERN = re.compile(
    "广告|赞助|抽奖|福利|大礼包|免费领|限时(?:特惠|领)|新人(?:专享|礼|红包)|狂欢|大促|瓜分|赚钱|"
    r"最高.{0,3}\d|低至|邀请好友|[领抢赢送].{0,8}(?:红包|好礼|大奖|现金)"
)
_INSTRUCTION_PATTERN = re.compile("^请|是否|确[定认]要|失败|无法|不支持|错误|不足|过期|超时")


@dataclass(frozen=True)
class Control:
    """One button, tab, field or message, or text that no term identifies."""

    paragraph: Paragraph
    reading: TermReading

    @property
    def is_short(self) -> bool:
        return len(self.reading.han_text) <= MAX_CONTROL_LENGTH

    @property
    def leading_term(self) -> AppTerm | None:
        """The term that describes the control as a whole, such as 手机号 in 请输入手机号."""
        matches = self.reading.affirmed_matches
        if not matches or self.reading.coverage < MIN_LEADING_TERM_COVERAGE:
            return None
        return max(matches, key=lambda match: (match.value.importance, len(match.term))).value

    @property
    def is_instruction(self) -> bool:
        return _INSTRUCTION_PATTERN.search(self.reading.han_text) is not None


def find_controls(page: Page) -> list[Control]:
    """Return the Chinese texts of `page` below its status bar, in reading order."""
    lexicon = load_app_lexicon()
    lines = [
        part
        for line in find_content_lines(page)
        if has_han(line.text)
        for part in split_controls(line)
    ]
    lines = [line for row in group_rows(lines) for line in row]
    paragraphs = [Paragraph((line,)) for line in lines if _is_standalone(line)]
    paragraphs += join_paragraphs(line for line in lines if not _is_standalone(line))
    indexes = {line: index for index, line in enumerate(lines)}
    paragraphs.sort(key=lambda paragraph: indexes[paragraph.lines[0]])
    return [
        Control(paragraph, lexicon.read_terms(paragraph.normalized_text))
        for paragraph in paragraphs
    ]


def select_controls(
    page: Page, controls: list[Control], required: tuple[Control, ...] = ()
) -> list[Control]:
    """Return `required` and the most important other `controls`, in their original order."""
    if not controls:
        return []
    body_font_size = median(control.paragraph.font_size for control in controls)
    ranked = sorted(
        filter(_is_worth_labeling, controls),
        key=lambda control: -_compute_score(page, control, body_font_size),
    )
    # A list repeats its controls in every row; the best one of each text stands for the others.
    controls_by_text: dict[str, Control] = {}
    for control in (*required, *ranked):
        controls_by_text.setdefault(control.reading.han_text, control)
    selected = list(controls_by_text.values())[:MAX_LABEL_COUNT]
    return sorted(selected, key=controls.index)


def _is_standalone(line: TextLine) -> bool:
    """Return whether `line` is a known control, which never continues another line."""
    return load_app_lexicon().read_terms(line.normalized_text).exact_term is not None


def _is_worth_labeling(control: Control) -> bool:
    if control.reading.exact_term:
        return True
    # A single unknown character is usually an icon that was read as text.
    is_icon = len(control.reading.han_text) == 1
    return not is_icon and not _ADVERTISEMENT_PATTERN.search(control.paragraph.normalized_text)


def _compute_score(page: Page, control: Control, body_font_size: float) -> float:
    reading, line = control.reading, control.paragraph.lines[0]
    importance = max((match.value.importance for match in reading.matches), default=0)
    bar_height = BAR_HEIGHT * page.width
    is_in_bar = line.top < bar_height or line.bottom > page.height - bar_height
    is_heading = control.paragraph.font_size > MIN_HEADING_SIZE_RATIO * body_font_size
    return (
        IMPORTANCE_SCORE * importance * reading.coverage
        + EXACT_TERM_SCORE * (reading.exact_term is not None)
        + INSTRUCTION_SCORE * control.is_instruction
        + HEADING_SCORE * is_heading
        + BAR_SCORE * is_in_bar
        + SHORT_TEXT_SCORE * control.is_short
    )
