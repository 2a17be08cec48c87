"""The label of a control: its English, its role, what tapping does and any warning."""

import re

from mingbai.lexicon.app_terms import MAIN_IMPORTANCE, AppTerm, WarningEntry, load_app_lexicon
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.lexicon.phrases import capitalize_first
from mingbai.lexicon.places import translate_place
from mingbai.scan.context import ScanContext
from mingbai.scan.labels import build_label
from mingbai.scan.page import Page
from mingbai.scan.schemas import Label, LabelRole
from mingbai.scan.screenshot.controls import Control

NOTICE_EXPLANATION = "A message from the app. Read it before you continue."
PLACE_EXPLANATION = "The name of a place. Compare the characters with signs or your booking."
DISH_EXPLANATION = "A dish or a drink. Scan it in Menu mode to check it against your allergies."
LICENSE_PLATE_EXPLANATION = "Match it with the car. The first character is the province."
LINK_EXPLANATION = "Looks like a button or a link. Tapping should do what it says."
TEXT_EXPLANATION = "We can't tell what tapping this does, if anything."
# A shorter term at the start of a text is often only a modifier, such as 支付 in 支付编号.
MIN_LEADING_TERM_LENGTH = 4
# A shorter term at the end of a text is often part of a name, such as 酒店 in 国际大酒店.
MIN_FINAL_TERM_LENGTH = 3

# Chevrons, bullets and the symbols that icons are read as.
_DECORATION_PATTERN = re.compile(r"^[\s<>‹›&●○◎□■√✓*]+|[\s<>‹›●○:]+$")


def label_control(page: Page, control: Control, number: int, context: ScanContext) -> Label:
    translation, is_word_by_word = _translate_control(control, context)
    role, explanation = _describe_control(control)
    warning = find_warning(control)
    return build_label(
        page,
        control.paragraph.lines,
        number,
        capitalize_first(translation),
        explanation=explanation,
        role=role,
        warning=warning.text if warning else None,
        is_word_by_word=is_word_by_word,
    )


def _translate_control(control: Control, context: ScanContext) -> tuple[str, bool]:
    """Return the English of `control`, and whether it is only a gloss."""
    lexicon = load_app_lexicon()
    text = _DECORATION_PATTERN.sub("", control.paragraph.normalized_text)
    if control.is_license_plate:
        return f"license plate {text[1:]}", False
    if control.reading.exact_term:
        composition = lexicon.control_composer.compose_english(text)
        if not composition.is_word_by_word:
            return composition.english, False
    food = load_dish_lexicon().translate_food(text)
    if food and lexicon.text_composer.compose_english(text).coverage < 1:
        return food, False
    composition = lexicon.text_composer.compose_english(
        text, context.translate_to_english, context.has_translation_model
    )
    return composition.english, composition.is_word_by_word


def _describe_control(control: Control) -> tuple[LabelRole, str]:
    if term := control.reading.exact_term:
        return term.role, term.explanation
    if control.is_license_plate:
        return "message", LICENSE_PLATE_EXPLANATION
    if translate_place(control.reading.han_text):
        return "text", PLACE_EXPLANATION
    if control.is_notice or (control.recurring_charge_warning and not control.is_short):
        return "message", NOTICE_EXPLANATION
    if term := _find_principal_term(control):
        return term.role, term.explanation
    if load_dish_lexicon().is_known_dish(control.reading.han_text):
        return "text", DISH_EXPLANATION
    return ("button", LINK_EXPLANATION) if control.is_link else ("text", TEXT_EXPLANATION)


def _find_principal_term(control: Control) -> AppTerm | None:
    """Return the term whose explanation also fits the longer text of `control`."""
    matches = control.reading.affirmed_matches
    if not matches:
        return None
    first, last = matches[0], matches[-1]
    is_field_name = re.match(rf"{first.term}\s*[:¥\d]", control.paragraph.normalized_text)
    is_qualified_option = first.value.role == "option" and control.reading.coverage == 1
    if first.start == 0 and (is_field_name or is_qualified_option):
        return first.value
    # A Chinese phrase ends in its head: 手机号 in 请输入手机号.
    is_specific = (
        len(last.term) >= MIN_FINAL_TERM_LENGTH or last.value.importance == MAIN_IMPORTANCE
    )
    if control.is_short and is_specific and last.end == len(control.reading.han_text):
        return last.value
    is_leading = first.start == 0 and len(first.term) >= MIN_LEADING_TERM_LENGTH
    return first.value if is_leading and first.value.importance == MAIN_IMPORTANCE else None


def find_warning(control: Control) -> WarningEntry | None:
    """Return the warning of a term that leads or ends `control`, so other wordings keep it."""
    if term := control.reading.exact_term:
        return term.warning
    length = len(control.reading.han_text)
    warnings = (
        match.value.warning
        for match in control.reading.affirmed_matches
        if (match.start == 0 and len(match.term) >= MIN_LEADING_TERM_LENGTH)
        or (match.end == length and control.is_short and not control.is_notice)
    )
    return control.recurring_charge_warning or next(filter(None, warnings), None)
