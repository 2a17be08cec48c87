"""Interpretation of signs, notices, tickets, boards and package labels."""

from collections.abc import Sequence
from dataclasses import replace
from functools import cache

from mingbai.scan.context import ScanContext
from mingbai.scan.labels import build_label
from mingbai.scan.page import Page
from mingbai.scan.schemas import Fact, Label, ScanResponse
from mingbai.scan.sign.advice import Advice, build_advice
from mingbai.scan.sign.blocks import Block, read_blocks
from mingbai.scan.sign.boards import build_board_advice, is_board, read_board_rows
from mingbai.scan.sign.findings import Finding, list_findings
from mingbai.scan.sign.ingredients import build_ingredient_advice, find_label_cues
from mingbai.scan.sign.passages import Passage, translate_block
from mingbai.scan.sign.prohibitions import extend_prohibitions
from mingbai.scan.sign.selection import has_readable_text, remove_noise, select_main_blocks
from mingbai.scan.sign.tickets import read_ticket
from mingbai.schemas import Cue

MAX_STEP_COUNT = 4

OMISSION_STEP = "Scan the small print from closer up. Only the main text is labeled here."


def interpret_sign(page: Page, context: ScanContext) -> ScanResponse:
    """Return the meaning of `page`, with confidence 0 and no labels if it is only OCR noise."""
    ticket = read_ticket(page.lines)
    if not ticket and is_board(page.lines):
        return _interpret_board(page, context)
    blocks = read_blocks(page.lines)
    if not has_readable_text(blocks):
        return _build_empty_response()
    blocks = remove_noise(blocks)
    passages = _translate_blocks(blocks, context)
    findings = list_findings(passages)
    labels = _build_labels(page, passages, findings)
    if ticket:
        return _build_response(page, ticket[0], labels, facts=ticket[1])
    advice = build_advice(passages, findings)
    cues = find_label_cues(blocks)
    if cues is not None:
        advice = build_ingredient_advice(cues, context.preferences, advice)
    if len(passages) < len(blocks):
        advice = replace(advice, steps=(*advice.steps[: MAX_STEP_COUNT - 1], OMISSION_STEP))
    return _build_response(page, advice, labels, cues=cues or [])


def _interpret_board(page: Page, context: ScanContext) -> ScanResponse:
    rows = read_board_rows(page.lines, context.translate_to_english)
    labels = [
        build_label(page, row.lines, number, f"{row.service_number} · {row.details}")
        for number, row in enumerate(rows, 1)
    ]
    row_lines = {line for row in rows for line in row.lines}
    blocks = read_blocks([line for line in page.lines if line not in row_lines])
    if passages := _translate_blocks(remove_noise(blocks), context):
        labels += _build_labels(page, passages, list_findings(passages), len(rows) + 1)
    facts = [Fact(name=row.service_number, value=row.details) for row in rows]
    return _build_response(page, build_board_advice(page.lines, rows), labels, facts=facts)


def _translate_blocks(blocks: Sequence[Block], context: ScanContext) -> list[Passage]:
    main_blocks = select_main_blocks(list(extend_prohibitions(blocks)))
    translate_once = cache(context.translate_to_english)
    return [
        translate_block(block, translate_once, context.has_translation_model)
        for block in main_blocks
    ]


def _build_labels(
    page: Page, passages: Sequence[Passage], findings: Sequence[Finding], first_number: int = 1
) -> list[Label]:
    findings_by_id = {id(finding.passage): finding for finding in reversed(findings)}
    return [
        build_label(
            page,
            passage.block.paragraph.lines,
            number,
            passage.english,
            explanation=_build_explanation(passage, findings_by_id.get(id(passage))),
            is_word_by_word=passage.composition.is_word_by_word,
        )
        for number, passage in enumerate(passages, first_number)
    ]


def _build_explanation(passage: Passage, finding: Finding | None) -> str:
    sentences = []
    if finding and "{phrase}" not in finding.topic.meaning:
        sentences.append(finding.topic.meaning)
    if passage.block.printed_english:
        sentences.append(f"The English on the sign reads “{passage.block.printed_english}”.")
    if passage.corrected_text:
        sentences.append(f"A character was unclear, so this was read as {passage.corrected_text}.")
    return " ".join(sentences)


def _build_empty_response() -> ScanResponse:
    return ScanResponse(
        kind="sign",
        title="Nothing found",
        summary="No readable sign was found in this image.",
        next_steps=["Move closer and take the photo again. Fit the whole sign in the frame."],
        confidence=0,
    )


def _build_response(
    page: Page,
    advice: Advice,
    labels: list[Label],
    facts: Sequence[Fact] = (),
    cues: Sequence[Cue] = (),
) -> ScanResponse:
    return ScanResponse(
        kind="sign",
        title=advice.title,
        summary=advice.summary,
        next_steps=list(advice.steps[:MAX_STEP_COUNT]),
        labels=labels,
        confidence=page.confidence,
        facts=list(facts),
        cues=list(cues),
        card_id=advice.card_id,
    )
