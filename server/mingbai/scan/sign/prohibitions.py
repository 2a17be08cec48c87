"""Carrying of a prohibition from a heading such as 禁止以下行为 to the items listed below it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from mingbai.chinese import has_han
from mingbai.lexicon.phrases import MODAL_PATTERN, PROHIBITION_PATTERN
from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.scan.sign.blocks import Block

MAX_UNNUMBERED_ITEM_LENGTH = 12

_MARKER = f"(?:{PROHIBITION_PATTERN.pattern})"
_LISTED = "(?:以下|下列|如下)"
_HEADING_PATTERN = re.compile(
    rf"{_MARKER}(?:携带|带入|[^,。]{{0,4}}{_LISTED}[^,。]{{0,8}}|事项|行为|物品)?\W*$"
    rf"|{_LISTED}[^,。]{{0,8}}{_MARKER}[^,。]{{0,6}}$|(?:违禁|禁带)物?品(?:清单|目录)?\W*$"
)
# A field such as 开放时间:9:00, or the office that signs a notice.
_FOOTER_PATTERN = re.compile(r":|\d{3}|(?:处|局|部|办|室|公司|中心|委员会|宣)$")


def extend_prohibitions(blocks: Sequence[Block]) -> Iterator[Block]:
    """Yield `blocks`, with 禁止 before the text of each item of a prohibited list."""
    is_in_list = False
    for block in blocks:
        if is_in_list and _is_item(block):
            yield replace(block, text=f"禁止{block.text}")
            continue
        yield block
        if _is_heading(block):
            is_in_list = True
        elif has_han(block.text) and not (block.bullet or PROHIBITION_PATTERN.search(block.text)):
            is_in_list = False


def _is_heading(block: Block) -> bool:
    """Return whether `block` opens a list. A line of only 禁止 is joined with its first item."""
    first_line = block.paragraph.lines[0].normalized_text.strip()
    return bool(_HEADING_PATTERN.search(block.text) or first_line in ("禁止", "严禁", "请勿"))


def _is_item(block: Block) -> bool:
    text = block.text
    if not has_han(text) or MODAL_PATTERN.search(text):
        return False
    if block.bullet or f"禁止{text}" in load_sign_lexicon().terms:
        return True
    is_short = len(text) <= MAX_UNNUMBERED_ITEM_LENGTH or "、" in text
    has_own_topic = bool(load_sign_lexicon().find_categories(text))
    return is_short and not has_own_topic and not _FOOTER_PATTERN.search(text)
