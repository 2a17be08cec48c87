"""Runs the layout steps, from recognized lines to dishes with their prices and headings."""

from dataclasses import dataclass

from mingbai.lexicon.dishes import DishLexicon
from mingbai.scan.menu.descriptions import find_descriptions
from mingbai.scan.menu.items import Item, attach_badges, collect_prices, withhold_prices
from mingbai.scan.menu.joining import join_segments
from mingbai.scan.menu.misreadings import find_misread_prices
from mingbai.scan.menu.name_lists import split_name_list
from mingbai.scan.menu.neighborhood import Neighborhood, Owners
from mingbai.scan.menu.pairing import pair_prices
from mingbai.scan.menu.perspective import smooth_slopes
from mingbai.scan.menu.price_selection import select_prices
from mingbai.scan.menu.roles import TextInfo, classify_texts
from mingbai.scan.menu.sections import assign_sections
from mingbai.scan.menu.segments import Segment
from mingbai.scan.menu.selection import select_dish_names
from mingbai.scan.menu.shared_prices import share_list_prices, spread_uniform_prices
from mingbai.scan.menu.splitting import split_line
from mingbai.scan.menu.wrapping import find_continuations
from mingbai.scan.page import Page


@dataclass(frozen=True)
class MenuLayout:
    dishes: list[Item]
    fees: list[Item]


def analyze_layout(page: Page, lexicon: DishLexicon) -> MenuLayout:
    lines = smooth_slopes(page.lines)
    segments = join_segments([segment for line in lines for segment in split_line(line)])
    texts = classify_texts(segments, lexicon)
    prices = select_prices(segments, texts)

    neighborhood = Neighborhood(texts, prices)
    owners = find_descriptions(neighborhood)
    first_lines = find_continuations(neighborhood, owners, lexicon)
    owners = {text: first_lines.get(name, name) for text, name in owners.items()} | first_lines
    name_lists = _expand_name_lists(texts, owners, lexicon)
    price_by_name = pair_prices(texts, owners, prices)

    names = select_dish_names(texts, owners, set(price_by_name), name_lists)
    dishes = _build_items(names, price_by_name)
    fees = _build_items([text for text in texts if texts[text].role == "fee"], price_by_name)
    _attach_lines(dishes, owners, first_lines, texts)

    unpaired = set(prices) - set(price_by_name.values())
    collect_prices([*dishes.values(), *fees.values()], unpaired, texts)
    withhold_prices(list(dishes.values()), find_misread_prices(prices))
    attach_badges(list(dishes.values()), texts)
    share_list_prices(dishes, name_lists)
    sorted_dishes = assign_sections(list(dishes.values()), unpaired, texts)
    spread_uniform_prices(sorted_dishes)
    return MenuLayout(sorted_dishes, list(fees.values()))


def _build_items(
    names: list[Segment], price_by_name: dict[Segment, Segment]
) -> dict[Segment, Item]:
    return {
        name: Item(name, price_segments=[price_by_name[name]] if name in price_by_name else [])
        for name in names
    }


def _attach_lines(
    dishes: dict[Segment, Item], owners: Owners, first_lines: Owners, texts: dict[Segment, TextInfo]
) -> None:
    """Give each dish the second line of its name and its descriptions."""
    for text, name in owners.items():
        if name not in dishes or text in dishes:
            continue
        if text in first_lines:
            dishes[name].continuation = text
        elif texts[text].role in ("name", "description"):
            dishes[name].descriptions.append(text)


def _expand_name_lists(
    texts: dict[Segment, TextInfo], owners: Owners, lexicon: DishLexicon
) -> list[list[Segment]]:
    """Replace in `texts` each list that describes no dish by its names, and return the lists."""
    name_lists = []
    involved = {*owners, *owners.values()}
    for text in [text for text in texts if text not in involved]:
        if names := split_name_list(text, lexicon):
            del texts[text]
            texts.update(names)
            name_lists.append(list(names))
    return name_lists
