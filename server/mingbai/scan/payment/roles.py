"""The role of a text on a payment screen, judged by its position and its neighbors."""

import re

from mingbai.scan.page import Page, TextLine
from mingbai.scan.paragraphs import Paragraph
from mingbai.scan.payment.clauses import compact_text
from mingbai.scan.rows import is_same_row
from mingbai.scan.screenshot.layout import find_content_lines, is_centered

# A fraction of the page width. Text farther right in the title bar is a link.
MAX_TITLE_CENTER = 0.7
# In line heights: the distance from a text to its caption.
MAX_CAPTION_GAP = 1.5

_STATUS_EXPRESSION = (
    "(?:等?待|未|已)(?:支付|付款|退款|取消|关闭)|(?:支付|付款|退款|交易)(?:成功|失败|完成)|"
    "退款(?:中|已?到账)"
)
_STATUS_PATTERN = re.compile(_STATUS_EXPRESSION)
# The tabs of an order list, the stages of a progress bar, or the answers to "Did you pay?".
_CHOICE_PATTERN = re.compile(
    f"{_STATUS_EXPRESSION}|全部(?:订单)?$|(?:等?待|未|已)(?:发货|收货|使用|评价|出行|完成)|"
    "重新(?:支付|付款)|退款/售后|(?:提交|确认|填写)(?:订单|申请)|.{2}(?:处理|审核|受理)中?$"
)
_ANSWER_PATTERN = re.compile("已(?:支付|付款)|(?:支付|付款)完成")
_DISMISSAL_PATTERN = re.compile("关闭|取消|返回|(?:支付|付款)?遇到问题")
_DETAILS_PATTERN = re.compile("^(?:账单|订单|交易|支付)(?:详情|结果)$|^当前状态")
_CHECKOUT_PATTERN = re.compile(
    "^请?选择(?:支付|付款)方式|收银台|(?:确认|立即|去)(?:支付|付款)|支付剩余时间"
)
_METHOD_PATTERN = re.compile(
    r"(?:[^,。]{0,10}(?:银行|[行用蓄记]卡)|\W*(?:我的|账户|会员)?(?:零钱通?|余额宝?|钱包)|"
    r"\W*(?:花呗|白条|美团月付|微信|支付宝|云闪付|visa|mastercard))(?:支付|分期)?(?:\(.*)?",
    re.IGNORECASE,
)
_TIMESTAMP_PATTERN = re.compile(r"\d[-/.月]\d\d?日?\s*\d\d?:\d\d")
_ESTIMATE_PATTERN = re.compile("预计|最晚|前")


def find_row_texts(page: Page, paragraph: Paragraph) -> list[str]:
    """Return the other texts in the first row of `paragraph`."""
    return [
        line.normalized_text
        for line in page.lines
        if is_same_row(line, paragraph.lines[0]) and line not in paragraph.lines
    ]


def is_list_title(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` heads the page, rather than linking a details page to its list."""
    line = paragraph.lines[0]
    return (
        is_same_row(find_content_lines(page)[0], line)
        and line.center_x < MAX_TITLE_CENTER * page.width
        and not any(_DETAILS_PATTERN.match(other.normalized_text) for other in page.lines)
    )


def is_choice(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` is one of several statuses in a row, so asserts none of them."""
    texts = [compact_text(text) for text in find_row_texts(page, paragraph)]
    if _ANSWER_PATTERN.fullmatch(paragraph.normalized_text) and any(
        map(_DISMISSAL_PATTERN.fullmatch, texts)
    ):
        return True
    return (
        _STATUS_PATTERN.match(paragraph.normalized_text) is not None
        and any(map(_CHOICE_PATTERN.match, texts))
        and not any(map(_is_past_time, _find_captions(page, paragraph.lines[-1])))
    )


def is_method_note(page: Page, paragraph: Paragraph) -> bool:
    """Return whether `paragraph` only marks one method of a checkout as unavailable."""
    if not any(_CHECKOUT_PATTERN.search(line.normalized_text) for line in page.lines):
        return False
    note = paragraph.lines[-1]
    if _METHOD_PATTERN.fullmatch(note.normalized_text) and note.normalized_text.endswith(")"):
        return True
    # Dialogs and toasts are centered, and may cover a row of the list.
    return not is_centered(page, paragraph.lines[0]) and any(
        is_same_row(line, note) or _is_caption(note, line)
        for line in page.lines
        if line != note and _METHOD_PATTERN.fullmatch(line.normalized_text)
    )


def has_timestamp(page: Page, paragraph: Paragraph) -> bool:
    """Return whether a past time is printed in, beside or under `paragraph`."""
    texts = [
        paragraph.normalized_text,
        *find_row_texts(page, paragraph),
        *_find_captions(page, paragraph.lines[-1]),
    ]
    return any(map(_is_past_time, texts))


def _is_past_time(text: str) -> bool:
    return bool(_TIMESTAMP_PATTERN.search(text)) and not _ESTIMATE_PATTERN.search(text)


def _find_captions(page: Page, line: TextLine) -> list[str]:
    return [other.normalized_text for other in page.lines if _is_caption(other, line)]


def _is_caption(caption: TextLine, line: TextLine) -> bool:
    """Return whether `caption` is directly under `line`, aligned with its start or its center."""
    offset = min(abs(caption.left - line.left), abs(caption.center_x - line.center_x))
    is_below = line.center_y < caption.top <= line.bottom + MAX_CAPTION_GAP * line.height
    return is_below and offset < line.height
