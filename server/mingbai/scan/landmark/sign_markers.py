"""Wording that shows that a site's name is on a notice, a business or a direction sign."""

import re

from mingbai.lexicon.landmarks import load_gazetteer, normalize_name
from mingbai.scan.landmark.inscriptions import Inscription
from mingbai.scan.page import Page, TextLine

# With re.ASCII, a word boundary also falls between Han characters and letters.
_MARKER_FLAGS = re.IGNORECASE | re.ASCII
_NOTICE_PATTERN = re.compile(
    r"闭馆|闭园|关闭|暂停|停止|[不暂]开放|开放时间|门票|票价|[售购检]票|预约|约满|公告|通[知告]|须知"
    r"|\b(closed|closure|tickets?|admission|notice|opening hours|reservations?)\b",
    _MARKER_FLAGS,
)
_BUSINESS_PATTERN = re.compile(
    r"店|宾馆|旅[馆社舍]|客栈|民宿|餐[厅馆]|[饭面菜茶]馆|酒[楼家吧]|小吃|火锅|咖啡|超市|商[场行]|特产"
    r"|文创|公司|集团|银行|医院|[小中大]学|学校|旅行社|派出所|小区|香烟|烟酒|啤酒|[¥￥]|\d元"
    r"|\b(hotel|hostel|inn|restaurant|cafe|coffee|bar|ktv|shop|store|bank|hospital|school|ltd)\b",
    _MARKER_FLAGS,
)
_DIRECTION_PATTERN = re.compile(
    r"站|号线|方向|[前开通]往|换乘|出口|停车|[路道]$|\d ?(米|公里|k?m\b)"
    r"|\b(station|metro|subway|line ?\d+|exit|parking|road|rd|ave|[gdk]\d{2,4})\b",
    _MARKER_FLAGS,
)
_ARROW_PATTERN = re.compile(r"[←-⇿➔➜➡⬅⬆⬇]")
_MARKER_PATTERNS = (_NOTICE_PATTERN, _BUSINESS_PATTERN, _DIRECTION_PATTERN)

# A notice is the subject of a photo if text covers this fraction of it.
MIN_NOTICE_AREA_FRACTION = 0.05
# In font sizes of the notice's wording.
MAX_NOTICE_HEADING_SIZE = 3
# A line of prose on an information board mentions lengths and roads without being a direction.
_PROSE_PATTERN = re.compile(r"[，。；]|(\b[a-z]+ ){4}")
# A marker belongs to the same sign as a name if it is this close or this large, in font sizes.
MAX_MARKER_GAP = 2.0
MIN_MARKER_FONT_SIZE = 0.7


def is_visitor_notice(page: Page) -> bool:
    """Return whether the photo is of a closure, ticket or booking notice."""
    notice_lines = [line for line in page.lines if _NOTICE_PATTERN.search(line.normalized_text)]
    # A plaque that fills the photo is not part of a small ticket sign under it.
    max_font_size = MAX_NOTICE_HEADING_SIZE * max(
        (line.font_size for line in notice_lines), default=0
    )
    area = sum(line.width * line.height for line in page.lines if line.font_size <= max_font_size)
    return area >= MIN_NOTICE_AREA_FRACTION * page.width * page.height


def is_on_ordinary_sign(inscription: Inscription, page: Page) -> bool:
    return any(
        line.font_size >= MIN_MARKER_FONT_SIZE * inscription.font_size
        or inscription.compute_gap(line) <= MAX_MARKER_GAP * inscription.font_size
        for line in page.lines
        if _is_marker(line)
    )


def _is_marker(line: TextLine) -> bool:
    if _ARROW_PATTERN.search(line.text):
        return True
    # A name can itself contain a marker, as Nanjing Road Pedestrian Street does.
    key = normalize_name(line.text)
    if load_gazetteer().sites_by_name.keys() & {key, key[::-1]}:
        return False
    patterns = (_NOTICE_PATTERN,) if _PROSE_PATTERN.search(line.text) else _MARKER_PATTERNS
    return any(pattern.search(line.normalized_text) for pattern in patterns)
