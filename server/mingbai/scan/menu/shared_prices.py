"""Prices that are printed once for several dishes."""

import re
import statistics

from mingbai.scan.menu.items import Item
from mingbai.scan.menu.prices import Price
from mingbai.scan.menu.roles import MIN_HEADING_FONT_RATIO, TextInfo
from mingbai.scan.menu.segments import Segment, SegmentIndex, split_into_lists
from mingbai.scan.menu.vocabulary import WORDS, build_alternation

MIN_SHARING_DISH_COUNT = 2
MIN_UNPRICED_SHARE = 0.6
# A higher price without a heading is more likely that of a set meal than of each course.
MAX_UNTITLED_AMOUNT = 60
SET_MEAL_LABEL_DISTANCE = 3.0

_SET_MEAL_PATTERN = re.compile(build_alternation(WORDS["set_meal"]))


def find_price_headings(
    items: list[Item], unpaired: set[Segment], texts: dict[Segment, TextInfo]
) -> list[Item]:
    """Return the priced headings and the lone prices that may apply to the dishes under them."""
    unpriced_sizes = [item.name.font_size for item in items if not item.prices]
    if len(unpriced_sizes) < MIN_SHARING_DISH_COUNT:
        return []
    min_font_size = MIN_HEADING_FONT_RATIO * statistics.median(unpriced_sizes)
    is_sparse = len(unpriced_sizes) > MIN_UNPRICED_SHARE * len(items)
    headings = [
        item
        for item in items
        if item.prices
        and not _SET_MEAL_PATTERN.search(item.name.text)
        and (
            texts[item.name].is_heading
            or item.prices[0].is_uniform
            or (
                _is_per_dish(item.prices[0])
                and item.name.font_size > min_font_size
                and item.prices[0].is_marked
            )
            or (_is_per_dish(item.prices[0]) and is_sparse and not texts[item.name].is_food)
        )
    ]
    if len(unpaired) * MIN_SHARING_DISH_COUNT > len(unpriced_sizes):
        return headings  # So many prices are the dishes' own, which could not be paired.
    set_meals = SegmentIndex(text for text in texts if _SET_MEAL_PATTERN.search(text.text))
    return headings + [
        Item(price, prices=list(price.prices))
        for price in SegmentIndex(unpaired).segments
        if _is_per_dish(price.prices[0])
        and price.prices[0].is_marked
        and not set_meals.find_in_band(price, SET_MEAL_LABEL_DISTANCE, SET_MEAL_LABEL_DISTANCE)
    ]


def _is_per_dish(price: Price) -> bool:
    is_per_person = price.unit is not None and price.unit.unit == "person"
    is_low = price.amount is not None and price.amount <= MAX_UNTITLED_AMOUNT
    return is_low and not is_per_person


def is_price_shared(section: list[Item]) -> bool:
    """Return whether so few dishes of `section` have a price that its heading's price applies."""
    unpriced_count = sum(not item.prices for item in section)
    return unpriced_count >= max(MIN_SHARING_DISH_COUNT, MIN_UNPRICED_SHARE * len(section))


def share_list_prices(dishes: dict[Segment, Item], name_lists: list[list[Segment]]) -> None:
    """Give the price before or after a list of names to each of them."""
    for names in name_lists:
        items = [dishes[name] for name in names if name in dishes]
        prices = next((item.prices for item in items if item.prices), [])
        for item in items:
            item.prices = item.prices or prices


def spread_uniform_prices(items: list[Item]) -> None:
    """Give a price such as 各8元 to the dishes without one in its row, or else in its list."""
    by_name = {item.name: item for item in items}
    sources = [item for item in items if item.prices and item.prices[0].is_uniform]
    if not sources:
        return
    index = SegmentIndex(by_name)
    lists = {name: names for names in split_into_lists(list(by_name)) for name in names}
    for source in sources:
        names = lists[source.name]
        row = [name for name in index.find_in_row(source.name) if name.left < source.name.left][
            ::-1
        ]
        position = names.index(source.name)
        runs = [row] if row else [names[:position][::-1], names[position + 1 :]]
        for run in runs:
            for name in run:
                if by_name[name].prices:
                    break
                by_name[name].prices = source.prices
