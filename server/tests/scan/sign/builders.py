"""Pages and translators for tests that need no OCR or translation model."""

from mingbai.scan.context import ScanContext
from mingbai.scan.page import Page
from mingbai.scan.schemas import ScanPreferences
from mingbai.scan.sign.interpreter import interpret_sign
from mingbai.translation.schemas import Translation
from tests.support.lines import build_line


def build_table(*rows):
    return [
        build_line(text, left=column_index * 300, top=row_index * 100)
        for row_index, row in enumerate(rows)
        for column_index, text in enumerate(row)
    ]


def gloss_text(text):
    """Mark `text` as glossed, so that a test sees which part the lexicon left over."""
    return Translation(source=text, target=f"<{text}>", pinyin="", method="gloss")


def interpret_lines(lines, translate_to_english=gloss_text, **preferences):
    context = ScanContext(translate_to_english, ScanPreferences(**preferences))
    return interpret_sign(Page(tuple(lines), width=2000, height=2000), context)


def interpret_texts(*texts, **options):
    """Interpret `texts` as separate lines, one below the other."""
    return interpret_lines(build_table(*([text] for text in texts)), **options)


def list_translations(scan):
    return [label.translation for label in scan.labels]


def get_facts(scan):
    return {fact.name: fact.value for fact in scan.facts}
