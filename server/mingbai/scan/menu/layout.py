"""Runs the layout steps, from recognized lines to dishes with their prices and headings."""

from dataclasses import dataclass

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.descriptions import find_descriptions
from mingbai.scan.menu.items import Item, attach_badges, collect_prices, select_dish_names
from mingbai.scan.menu.joining import join_segments
from mingbai.scan.menu.pairing import pair_prices
from mingbai.scan.menu.roles import classify_text, select_prices
from mingbai.scan.menu.sections import assign_sections
from mingbai.scan.menu.splitting import split_line
from mingbai.scan.page import Page


@dataclass(frozen=True)
class MenuLayout:
    dishes: list[Item]
    fees: list[Item]


def analyze_layout(page: Page, lexicon: DishLexicon) -> MenuLayout:
    segments = join_segments([segment for line in page.lines for segment in split_line(line)])
    texts = {s: classify_text(s.text, lexicon) for s in segments if not s.prices}
    prices = select_prices(segments, texts)
    owners = find_descriptions(texts)
    price_by_name = pair_prices(texts, owners, prices)

    dishes = {name: Item(name) for name in select_dish_names(texts, owners, set(price_by_name))}
    fees = {text: Item(text) for text, info in texts.items() if info.role == "fee"}
    items = dishes | fees
    for name in items.keys() & price_by_name.keys():
        items[name].price_segments.append(price_by_name[name])
    for description, name in owners.items():
        if name in dishes and texts[description].role != "notice":
            dishes[name].descriptions.append(description)
    collect_prices(list(items.values()), prices, texts)
    attach_badges(list(dishes.values()), texts)
    return MenuLayout(assign_sections(list(dishes.values()), texts), list(fees.values()))
