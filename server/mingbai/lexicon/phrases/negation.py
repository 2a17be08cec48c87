"""The markers of negation and prohibition, and the extent of a prohibited list."""

import re
from collections.abc import Container

NEGATION_PATTERN = re.compile("[不无未非勿禁莫没]|谢绝|停止|暂停|取消")
PROHIBITION_PATTERN = re.compile("禁止|严禁|禁带|勿|不[得要准许可能]|不允许|谢绝")
# These continue a list: 禁止吸烟、饮食和拍照.
LIST_SEPARATORS = ("、", "/", "和", "及", "以及", "与", "或", "或者")

# A clause that states its own rule, request or permission is not an item of a prohibited list.
MODAL_PATTERN = re.compile(
    "(?<!申)请|(?<![违门])禁|勿|须(?!知)|(?<![供感反])应(?![急用])|违者|谢[谢绝]|感谢"
    "|不[得要准许可能]|可以|允许|欢迎|小心|当心|注意|否则|以免"
)

MAX_BARE_ITEM_LENGTH = 2

# Instructions that are as short as a bare item.
_SHORT_INSTRUCTIONS = ("绕行", "排队", "报警", "靠右", "靠左", "步行")
_HAN_COMMA_PATTERN = re.compile(r"(?<=[\u3400-\u9fff])[,;](?=[\u3400-\u9fff])")
_MARKER_COLON_PATTERN = re.compile(f"({PROHIBITION_PATTERN.pattern})(携带|):")
_CLAUSE_END_PATTERN = re.compile(r"[,;。!?()]|$")


def join_prohibited_items(text: str, terms: Container[str], verbs: Container[str]) -> str:
    """Return `text` with each prohibited list as one clause: 禁止:吸烟,饮食 gives 禁止吸烟、饮食.

    A longer clause after a comma may be an instruction (请勿乘坐电梯,走楼梯). It is an item
    only if it is a list itself, or if `terms` has its prohibition.
    """
    text = _MARKER_COLON_PATTERN.sub(r"\1\2", text)
    for comma in _HAN_COMMA_PATTERN.finditer(text):
        previous = _CLAUSE_END_PATTERN.split(text[: comma.start()])[-2]
        item = _CLAUSE_END_PATTERN.split(text[comma.end() :])[0]
        # A noun or a statement gives the reason: 请勿攀爬,水深.
        is_action = (item in verbs or item not in terms) and item not in _SHORT_INSTRUCTIONS
        is_bare = is_action and len(item) <= MAX_BARE_ITEM_LENGTH
        is_item = is_bare or "、" in item or f"禁止{item}" in terms
        if is_item and PROHIBITION_PATTERN.search(previous) and not MODAL_PATTERN.search(item):
            text = f"{text[: comma.start()]}、{text[comma.end() :]}"
    return text
