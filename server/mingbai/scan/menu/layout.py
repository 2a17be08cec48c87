"""Runs the layout steps, from recognized lines to dishes with their prices and headings."""

from dataclasses import dataclass

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.descriptions import find_descriptions
from mingbai.scan.menu.items import Item, attach_badges, collect_prices
from mingbai.scan.menu.joining import join_segments
from mingbai.scan.menu.pairing import pair_prices
from mingbai.scan.menu.roles import classify_texts, select_prices
from mingbai.scan.menu.sections import assign_sections
from mingbai.scan.menu.selection import select_dish_names
from mingbai.scan.menu.shared_prices import spread_uniform_prices
from mingbai.scan.menu.splitting import split_line
from mingbai.scan.page import Page


@dataclass(frozen=True)
class MenuLayout:
    dishes: list[Item]
    fees: list[Item]


def analyze_layout(page: Page, lexicon: DishLexicon) -> MenuLayout:
    segments = join_segments([segment for line in page.lines for segment in split_line(line)])
    texts = classify_texts(segments, lexicon)
    prices = select_prices(segments, texts)
    owners = find_descriptions(texts, prices)
    price_by_name = pair_prices(texts, owners, prices)

    dishes = {name: Item(name) for name in select_dish_names(texts, owners, set(price_by_name))}
    fees = {text: Item(text) for text, info in texts.items() if info.role == "fee"}
    items = dishes | fees
    for name in items.keys() & price_by_name.keys():
        items[name].price_segments.append(price_by_name[name])
    for description, name in owners.items():
        if (
            name in dishes
            and description not in dishes
            and texts[description].role in ("name", "description")
        ):
            dishes[name].descriptions.append(description)
    unpaired = set(prices) - set(price_by_name.values())
    collect_prices(list(items.values()), unpaired, texts)
    attach_badges(list(dishes.values()), texts)
    sorted_dishes = assign_sections(list(dishes.values()), unpaired, texts)
    spread_uniform_prices(sorted_dishes)
    return MenuLayout(sorted_dishes, list(fees.values()))
