"""Division of a sign into blocks: paragraphs with the English that is printed beside them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import permutations

from mingbai.chinese import has_han
from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.scan.page import TextLine
from mingbai.scan.paragraphs import Paragraph, join_paragraphs
from mingbai.scan.rows import compute_gaps

# Distances are in multiples of the font size.
MAX_FRAGMENT_GAP = 3.0
MAX_CAPTION_GAP = 1.0
MAX_FRAGMENT_LENGTH = 6

ENGLISH_WORD_PATTERN = re.compile(r"[a-z]{3,}", re.IGNORECASE)

_BULLET_PATTERN = re.compile(
    r"(?:\(?\d{1,2}[.、)]|\(?[一二三四五六七八九十][、)](?![二三四五六七八九十])|[•·*●-]) *"
    r"(?=[\u3400-\u9fff])"
)
# Words after the last Chinese character: a word of four letters, or a shorter one and another.
_TRAILING_ENGLISH_PATTERN = re.compile(
    r"(?<=[\u3400-\u9fff。!) ])(?:[A-Za-z]{4}|[A-Za-z]{2,3} [A-Za-z])[\w ':!.,&-]*$", re.ASCII
)


@dataclass(frozen=True)
class Block:
    paragraph: Paragraph
    # The normalized text to translate.
    text: str
    # The English that a bilingual sign prints with this paragraph.
    printed_english: str = ""
    # The number or mark of a list item, which `text` does not include.
    bullet: str = ""

    @property
    def font_size(self) -> float:
        return self.paragraph.font_size

    @property
    def confidence(self) -> float:
        return min(line.confidence for line in self.paragraph.lines)


def read_blocks(lines: Sequence[TextLine]) -> list[Block]:
    """Return the blocks of `lines` from top to bottom."""
    # The second pass joins the pairs that the first made of widely spaced characters.
    paragraphs = _join_fragments(_join_fragments(join_paragraphs(lines)))
    return _attach_captions([_create_block(paragraph) for paragraph in paragraphs])


def _create_block(paragraph: Paragraph) -> Block:
    text = paragraph.normalized_text.strip()
    bullet = bullet_match[0] if (bullet_match := _BULLET_PATTERN.match(text)) else ""
    text = text.removeprefix(bullet)
    if has_han(text) and (caption := _TRAILING_ENGLISH_PATTERN.search(text)):
        return Block(paragraph, text[: caption.start()].strip(), caption[0], bullet)
    return Block(paragraph, text, bullet=bullet)


def _join_fragments(paragraphs: Sequence[Paragraph]) -> list[Paragraph]:
    """Join nearby short paragraphs that form one term, such as 安全 and 出口 around an icon."""
    joined = dict(enumerate(paragraphs))
    texts = {
        index: paragraph.normalized_text.replace(" ", "") for index, paragraph in joined.items()
    }
    indexes = [i for i, text in texts.items() if has_han(text) and len(text) <= MAX_FRAGMENT_LENGTH]
    terms = load_sign_lexicon().terms
    for first, second in permutations(indexes, 2):
        is_term = texts[first] + texts[second] in terms and first in joined and second in joined
        if is_term and _is_adjacent(joined[first].lines[-1], joined[second].lines[0]):
            joined[first] = Paragraph(joined[first].lines + joined.pop(second).lines)
            texts[first] += texts[second]
    return list(joined.values())


def _is_adjacent(first: TextLine, second: TextLine) -> bool:
    is_in_order = second.left > first.center_x or second.top > first.center_y
    return is_in_order and _compute_gap(first, second) <= MAX_FRAGMENT_GAP * second.font_size


def _attach_captions(blocks: Sequence[Block]) -> list[Block]:
    """Move each line of English words into the Chinese block that it is printed against."""
    result = dict(enumerate(blocks))
    chinese_indexes = [index for index, block in result.items() if has_han(block.text)]
    for index, caption in enumerate(blocks):
        if not chinese_indexes or not _is_caption_text(caption.text):
            continue
        line = caption.paragraph.lines[0]
        gap, owner_index = min(
            (_compute_caption_gap(blocks[other].paragraph, line), other)
            for other in chinese_indexes
        )
        if gap <= MAX_CAPTION_GAP:
            owner = result[owner_index]
            printed_english = f"{owner.printed_english} {caption.text}".strip()
            result[owner_index] = replace(owner, printed_english=printed_english)
            del result[index]
    return list(result.values())


def _is_caption_text(text: str) -> bool:
    has_number_or_url = re.search(r"\d{3}|www|\.c[no]", text)
    return bool(ENGLISH_WORD_PATTERN.search(text)) and not (has_han(text) or has_number_or_url)


def _compute_caption_gap(paragraph: Paragraph, line: TextLine) -> float:
    """Return the distance in font sizes. English usually follows its Chinese, so above is far."""
    gap = min(_compute_gap(own_line, line) for own_line in paragraph.lines) / paragraph.font_size
    return gap + MAX_CAPTION_GAP / 2 if line.center_y < paragraph.lines[0].top else gap


def _compute_gap(first: TextLine, second: TextLine) -> float:
    return max(*compute_gaps(first, second), 0)
