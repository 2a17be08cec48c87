"""Interpretation of signs, notices, tickets, boards and package labels."""

from collections.abc import Sequence
from dataclasses import replace

from mingbai.scan.context import ScanContext
from mingbai.scan.labels import build_label
from mingbai.scan.page import Page
from mingbai.scan.schemas import Fact, Label, ScanResponse
from mingbai.scan.sign.advice import Advice, Finding, build_advice, list_findings
from mingbai.scan.sign.boards import (
    BoardRow,
    build_board_advice,
    is_board,
    read_board_rows,
)
from mingbai.scan.sign.ingredients import build_ingredient_advice, find_label_cues
from mingbai.scan.sign.passages import Passage, read_passages
from mingbai.scan.sign.tickets import read_ticket
from mingbai.schemas import Cue

MAX_STEP_COUNT = 4
MAX_LABEL_COUNT = 40


def interpret_sign(page: Page, context: ScanContext) -> ScanResponse:
    """Return the meaning of `page`, which has at least one line."""
    ticket = read_ticket(page.lines)
    rows = read_board_rows(page.lines, context.translate_to_english)
    if is_board(page.lines, rows) and not ticket:
        return _interpret_board(page, rows, context)
    passages = read_passages(page, context.translate_to_english)
    findings = list_findings(passages)
    labels = _build_labels(page, passages, findings)
    if ticket:
        return _build_response(page, ticket[0], labels, facts=ticket[1])
    advice = build_advice(passages, findings)
    cues = find_label_cues(passages)
    if cues is not None:
        advice = build_ingredient_advice(cues, context.preferences, advice)
    return _build_response(page, advice, labels, cues=cues or [])


def _interpret_board(page: Page, rows: Sequence[BoardRow], context: ScanContext) -> ScanResponse:
    labels = [
        build_label(page, row.lines, number, f"{row.service_number} · {row.details}")
        for number, row in enumerate(rows, 1)
    ]
    row_lines = {line for row in rows for line in row.lines}
    remainder = replace(page, lines=tuple(line for line in page.lines if line not in row_lines))
    passages = read_passages(remainder, context.translate_to_english)
    labels += _build_labels(page, passages, list_findings(passages), first_number=len(rows) + 1)
    facts = [Fact(name=row.service_number, value=row.details) for row in rows]
    return _build_response(page, build_board_advice(page.lines, rows), labels, facts=facts)


def _build_labels(
    page: Page, passages: Sequence[Passage], findings: Sequence[Finding], first_number: int = 1
) -> list[Label]:
    """Return labels in reading order. On a crowded page, findings and large text are kept."""
    findings_by_id = {id(finding.passage): finding for finding in reversed(findings)}
    ranking = sorted(passages, key=lambda p: (id(p) not in findings_by_id, -p.paragraph.font_size))
    labeled_ids = {id(passage) for passage in ranking[:MAX_LABEL_COUNT]}
    labeled = [passage for passage in passages if id(passage) in labeled_ids]
    return [
        build_label(
            page,
            passage.paragraph.lines,
            number,
            passage.english,
            explanation=_build_explanation(passage, findings_by_id.get(id(passage))),
            is_word_by_word=passage.composition.is_word_by_word,
        )
        for number, passage in enumerate(labeled, first_number)
    ]


def _build_explanation(passage: Passage, finding: Finding | None) -> str:
    sentences = []
    if finding and "{phrase}" not in finding.topic.meaning:
        sentences.append(finding.topic.meaning)
    if passage.printed_english:
        sentences.append(f"The English on the sign reads “{passage.printed_english}”.")
    if passage.corrected_text:
        sentences.append(
            f"One character was unclear, so this was read as {passage.corrected_text}."
        )
    return " ".join(sentences)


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
