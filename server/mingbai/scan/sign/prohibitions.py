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
    rf"{_MARKER}(?:携带|带入|[^,。]{{0,4}}{_LISTED}[^,。]{{0,8}}|事项|行为|物品)?:?$"
    rf"|{_LISTED}[^,。]{{0,8}}{_MARKER}[^,。]{{0,6}}$|(?:违禁|禁带)物?品(?:清单|目录)?\W*$"
)
# A field such as 开放时间:9:00, or the office that signs a notice.
_FOOTER_PATTERN = re.compile(r":|\d{3}|(?:处|局|部|办|室|公司|中心|委员会|宣)$")


def extend_prohibitions(blocks: Sequence[Block]) -> Iterator[Block]:
    """Yield `blocks`, with 禁止 before the text of each item of a prohibited list."""
    heading: Block | None = None
    for block in blocks:
        if heading and has_han(block.text):
            if _ends_list(block, heading):
                heading = None
            elif not MODAL_PATTERN.search(block.text):
                verb = "携带" if "携带" in heading.text else ""
                yield replace(block, text=f"禁止{verb}{block.text.removeprefix(verb)}")
                continue
        heading = block if _is_heading(block) else heading
        yield block


def _is_heading(block: Block) -> bool:
    """Return whether `block` opens a list. A line of only 禁止 is joined with its first item."""
    first_line = block.paragraph.lines[0].normalized_text.strip()
    return bool(_HEADING_PATTERN.search(block.text) or _HEADING_PATTERN.match(first_line))


def _ends_list(block: Block, heading: Block) -> bool:
    if block.bullet:
        return _get_bullet_style(block) == _get_bullet_style(heading)
    text, lexicon = block.text, load_sign_lexicon()
    if PROHIBITION_PATTERN.search(text) or f"禁止{text}" in lexicon.terms:
        return False
    is_long = len(text) > MAX_UNNUMBERED_ITEM_LENGTH and "、" not in text
    has_own_meaning = MODAL_PATTERN.search(text) or lexicon.find_categories(text)
    return bool(is_long or has_own_meaning or _FOOTER_PATTERN.search(text))


def _get_bullet_style(block: Block) -> str:
    """Return the bullet with its number replaced, so that (1) equals (2) but not 二、."""
    return re.sub(r"[\u3400-\u9fff]", "一", re.sub(r"\d+", "1", block.bullet)).strip()
