"""Builds the scan result of a menu."""

from collections import defaultdict
from dataclasses import dataclass

from mingbai.chinese import has_han
from mingbai.lexicon.dishes import DishLexicon, load_dish_lexicon
from mingbai.lexicon.dishes.inflection import convert_to_title_case
from mingbai.scan.context import ScanContext
from mingbai.scan.menu.conditions import (
    SOLD_OUT_PATTERN,
    find_fee_type,
    find_menu_notes,
    find_price_notes,
)
from mingbai.scan.menu.items import Item
from mingbai.scan.menu.layout import analyze_layout
from mingbai.scan.menu.names import apply_correction, parse_name
from mingbai.scan.menu.prices import format_yuan
from mingbai.scan.menu.pricing import resolve_pricing
from mingbai.scan.menu.roles import CATEGORY_SUFFIX_PATTERN, get_bare_name
from mingbai.scan.menu.segments import Segment
from mingbai.scan.menu.summary import build_summary, build_title
from mingbai.scan.page import Page, TextLine
from mingbai.scan.schemas import Dish, Fee, Label, ScanResponse
from mingbai.schemas import Cue


@dataclass(frozen=True)
class _Section:
    en: str | None
    cues: list[Cue]


def interpret_menu(page: Page, context: ScanContext) -> ScanResponse:
    """Return the dishes of `page`, or a result with confidence 0 if it has none."""
    lexicon = load_dish_lexicon()
    layout = analyze_layout(page, lexicon)
    if not layout.dishes:
        summary = "No dishes were found. Move closer, so that the names and prices fill the photo."
        return ScanResponse(kind="menu", title="No dishes found", summary=summary, confidence=0)
    headings = {item.heading for item in layout.dishes}
    sections = {heading: _describe_section(heading, lexicon, context) for heading in headings}
    items = _group_by_section(layout.dishes, sections)
    dishes = [
        _build_dish(item, number, sections[item.heading], lexicon)
        for number, item in enumerate(items, 1)
    ]
    labels = [_build_label(item, dish, page) for item, dish in zip(items, dishes, strict=True)]
    return ScanResponse(
        kind="menu",
        title=build_title(dishes),
        summary=build_summary(dishes, context.preferences),
        labels=labels,
        dishes=dishes,
        confidence=round(page.confidence, 3),
        fees=_build_fees(layout.fees),
        notes=find_menu_notes(line.normalized_text for line in page.lines),
    )


def _describe_section(
    heading: Segment | None, lexicon: DishLexicon, context: ScanContext
) -> _Section:
    if heading is None:
        return _Section(None, [])
    if heading.prices:
        return _Section(f"{format_yuan(heading.amount)} Each", [])
    name = get_bare_name(heading.text)
    english = _translate_heading(name, lexicon, context)
    food = CATEGORY_SUFFIX_PATTERN.sub("", name)
    return _Section(
        en=convert_to_title_case(english) if english and not has_han(english) else None,
        cues=lexicon.describe_dish(food).cues if lexicon.is_known_dish(food) else [],
    )


def _translate_heading(name: str, lexicon: DishLexicon, context: ScanContext) -> str | None:
    """Return the English for `name`, or for the known heading that ends it, but never a gloss."""
    english = (
        lexicon.translate_section(name)
        or lexicon.translate_section(name.removesuffix("菜"))
        or lexicon.translate_food(name)
    )
    if english:
        return english
    translation = context.translate_to_english(name)
    if translation.method != "gloss":
        return translation.target
    endings = (name[start:] for start in range(1, len(name) - 1))
    return next(filter(None, map(lexicon.translate_section, endings)), None)


def _group_by_section(items: list[Item], sections: dict[Segment | None, _Section]) -> list[Item]:
    """Return `items` with sections of one English name together, and a repeated dish once."""
    groups: dict[str | None, dict[tuple[str, ...], Item]] = defaultdict(dict)
    for item in items:
        key = tuple(part.text for part in item.parts)
        groups[sections[item.heading].en].setdefault(key, item)
    return [item for group in groups.values() for item in group.values()]


def _add_section_cues(cues: list[Cue], section: _Section) -> list[Cue]:
    """Return `cues` with those of the heading: a filling under 水饺 comes in a wheat wrapper."""
    tags = {cue.tag for cue in cues}
    return cues + [
        Cue(tag=cue.tag, likelihood="possible")
        for cue in section.cues
        if cue.tag not in tags and cue.likelihood != "possible"
    ]


def _build_dish(item: Item, number: int, section: _Section, lexicon: DishLexicon) -> Dish:
    name = parse_name(item)
    details = [name.remark, *(description.text for description in item.descriptions)]
    description = lexicon.describe_dish(name.printed, "，".join(filter(None, details)))
    zh = apply_correction(name.printed, description.corrected_name, item.name.confidence)
    pricing = resolve_pricing(item.prices, name.unit, name.sizes)
    conditions = " ".join(part.text for part in (item.name, *item.badges, *item.descriptions))
    return Dish(
        id=f"dish-{number}",
        label_number=number,
        zh=zh,
        pinyin=description.pinyin,
        en=description.en if description.en and not has_han(description.en) else description.pinyin,
        section=section.en,
        ingredients=description.ingredients,
        cues=_add_section_cues(description.cues, section),
        is_recognized=description.is_recognized,
        price_cny=pricing.amount,
        price_unit=pricing.unit,
        variants=pricing.variants,
        price_notes=pricing.notes + find_price_notes(conditions),
        is_sold_out=SOLD_OUT_PATTERN.search(conditions) is not None,
    )


def _build_label(item: Item, dish: Dish, page: Page) -> Label:
    return Label(
        n=dish.label_number,
        box=page.compute_box(
            TextLine(p.text, p.left, p.top, p.right, p.bottom) for p in item.parts
        ),
        original=dish.zh,
        pinyin=dish.pinyin,
        translation=dish.en,
        role="dish",
    )


def _build_fees(items: list[Item]) -> list[Fee]:
    """Return one fee of each type, preferring a mention that has a price."""
    fees = {}
    for item in sorted(items, key=lambda item: bool(item.prices)):
        fee_type = find_fee_type(get_bare_name(item.name.text))
        if fee_type is None or "%" in item.name.text:
            continue
        price = item.prices[0] if item.prices else None
        unit = (price and price.unit) or parse_name(item).unit
        fees[fee_type.en] = Fee(
            zh=fee_type.terms[0],
            en=fee_type.en,
            price_cny=price.amount if price else None,
            price_unit=unit.unit if unit else fee_type.unit,
        )
    return list(fees.values())
