"""The texts of a screenshot, each with the app terms that it contains."""

import re
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.lexicon.app_terms import TermReading, WarningEntry, load_app_lexicon
from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.rows import group_rows
from mingbai.scan.screenshot.layout import find_content_lines
from mingbai.scan.screenshot.splitting import split_controls

# In Han characters. Longer text is a sentence or a name rather than a control.
MAX_CONTROL_LENGTH = 10
# A fraction of the page width. A narrower line had room for more, so it did not wrap.
MIN_WRAPPED_LINE_WIDTH = 0.5

_NOTICE_PATTERN = re.compile(
    "(?<![申邀])请(?!输入|选择|填写)|是否|确[定认]要|失败|无法|不支持|错误|异常|不足|过期|超时|"
    "封闭|暂停|停运|临时|务必|须(?!知)|仅接待"
)
_LINK_PATTERN = re.compile(r"[>›]\s*$|^(?:立即|去|查看|查询|点击|确认|选择|添加|申请|刷新|我的)")
_LICENSE_PLATE_PATTERN = re.compile(
    r"[京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼][A-Z][·•. ]?[A-Z\d*]{5,6}"
)


@dataclass(frozen=True, eq=False)
class Control:
    """One button, tab, field or message, or text that no term identifies."""

    paragraph: Paragraph
    reading: TermReading

    @property
    def is_short(self) -> bool:
        return len(self.reading.han_text) <= MAX_CONTROL_LENGTH

    @property
    def is_notice(self) -> bool:
        """Whether the text asks something of the user or reports a problem."""
        return _NOTICE_PATTERN.search(self.reading.han_text) is not None

    @property
    def is_link(self) -> bool:
        """Whether the text opens with a command or ends in a chevron."""
        return self.is_short and _LINK_PATTERN.search(self.paragraph.normalized_text) is not None

    @property
    def is_license_plate(self) -> bool:
        return _LICENSE_PLATE_PATTERN.fullmatch(self.paragraph.normalized_text) is not None

    @property
    def recurring_charge_warning(self) -> WarningEntry | None:
        """The warning of a subscription or an automatic charge, which small print often hides."""
        warnings = (match.value.warning for match in self.reading.affirmed_matches)
        return next((item for item in warnings if item and item.charge == "recurring"), None)


def find_controls(page: Page) -> list[Control]:
    """Return the Chinese texts of `page` below its status bar, in reading order."""
    parts = (part for line in find_content_lines(page) for part in split_controls(line))
    lines = [line for row in group_rows(parts) for line in row if has_han(line.text)]
    indexes = {line: index for index, line in enumerate(lines)}
    paragraphs = sorted(_join_wrapped_lines(page, lines), key=lambda item: indexes[item.lines[0]])
    return [
        Control(paragraph, load_app_lexicon().read_terms(paragraph.normalized_text))
        for paragraph in paragraphs
    ]


def _join_wrapped_lines(page: Page, lines: list[TextLine]) -> list[Paragraph]:
    """Join wrapped text, but not the stacked items of a list, which are narrow or known terms."""
    paragraphs = []
    for paragraph in join_paragraphs(lines):
        is_wide = paragraph.lines[0].width >= MIN_WRAPPED_LINE_WIDTH * page.width
        has_chevron = paragraph.lines[0].normalized_text.rstrip().endswith((">", "›"))
        if is_wide and not has_chevron and not any(map(_is_standalone, paragraph.lines)):
            paragraphs.append(paragraph)
        else:
            paragraphs += (Paragraph((line,)) for line in paragraph.lines)
    return paragraphs


def _is_standalone(line: TextLine) -> bool:
    """Return whether `line` is a known control rather than the last words of a sentence."""
    term = load_app_lexicon().read_terms(line.normalized_text).exact_term
    is_sentence_end = line.normalized_text.endswith("。")
    return term is not None and not is_sentence_end
