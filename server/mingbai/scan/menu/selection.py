"""Decides which texts are dishes."""

import statistics

from mingbai.chinese import has_han
from mingbai.scan.menu.neighborhood import Owners
from mingbai.scan.menu.roles import TextInfo
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    is_larger,
    is_similar_size,
    split_into_lists,
)

# A page without a food is a menu of poetic names only if it has this many prices.
MIN_POETIC_MENU_LENGTH = 6
# With prices on more than this share of its foods, a page's other texts are rarely dishes.
MIN_PRICED_SHARE = 0.4
MAX_TITLE_DISTANCE = 2.5
MIN_LONE_DISH_SCORE = 0.9
MIN_LONE_DISH_LENGTH = 3


def select_dish_names(
    texts: dict[Segment, TextInfo],
    owners: Owners,
    paired: set[Segment],
    name_lists: list[list[Segment]],
) -> list[Segment]:
    """Return the names that have a price, and those without one that are listed like dishes."""
    priced = [text for text, info in texts.items() if text in paired and _can_be_dish(text, info)]
    unpriced = [
        text
        for text, info in texts.items()
        if info.role == "name" and len(text.text) > 1 and text not in paired and text not in owners
    ]
    titles = _find_titles(unpriced, priced)
    unpriced = [name for name in unpriced if name not in titles]
    foods = {name for name in priced + unpriced if texts[name].is_food}
    has_food = bool(foods) or any(texts[text].is_food for text in owners if owners[text] in paired)
    if not (foods or priced) or (not has_food and len(priced) < MIN_POETIC_MENU_LENGTH):
        return []
    is_price_list = len(priced) > MIN_PRICED_SHARE * len(foods)
    font_size = statistics.median(name.font_size for name in (priced if is_price_list else foods))
    priced_texts = {name.text for name in priced}
    anchors = set(priced) | {
        name
        for name in unpriced
        if is_similar_size(name.font_size, font_size)
        and not texts[name].is_heading
        and name.text not in priced_texts
        and (_is_unmistakable(name, texts[name]) if is_price_list else name in foods)
    }
    selected = anchors.union(*(names for names in name_lists if paired.intersection(names)))
    for names in split_into_lists(priced + unpriced):
        selected.update(_select_listed_names(names, anchors, texts))
    return [text for text in texts if text in selected]


def _find_titles(unpriced: list[Segment], priced: list[Segment]) -> set[Segment]:
    """Return the `unpriced` names that stand over a priced name in a smaller font."""
    index = SegmentIndex(priced)
    return {
        name
        for name in unpriced
        if (below := index.find_below(name, MAX_TITLE_DISTANCE)) and is_larger(name, below)
    }


def _can_be_dish(text: Segment, info: TextInfo) -> bool:
    return info.role != "fee" and has_han(text.text) and (len(text.text) > 1 or info.is_food)


def _is_unmistakable(name: Segment, info: TextInfo) -> bool:
    return info.dish_score >= MIN_LONE_DISH_SCORE and len(name.text) >= MIN_LONE_DISH_LENGTH


def _select_listed_names(
    names: list[Segment], anchors: set[Segment], texts: dict[Segment, TextInfo]
) -> list[Segment]:
    """Return the names of one list that are between two `anchors`, or are foods among others."""
    indexes = [index for index, name in enumerate(names) if name in anchors]
    enclosed = names[indexes[0] : indexes[-1]] if indexes else []
    foods = [name for name in names if texts[name].is_food]
    listed = enclosed + (foods if indexes or len(foods) > 1 else [])
    return [name for name in listed if not texts[name].is_heading]
