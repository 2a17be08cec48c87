"""Step 6: collects each dish with its prices, descriptions and badges."""

import re
import statistics
from dataclasses import dataclass, field, replace

from mingbai.scan.menu.prices import Price
from mingbai.scan.menu.roles import TextInfo, is_bare_number
from mingbai.scan.menu.segments import (
    Segment,
    SegmentIndex,
    compute_horizontal_gap,
    compute_misalignment,
    group_into_columns,
)
from mingbai.scan.menu.vocabulary import SIZE_REGEX, SIZES, Size

MIN_DISH_SCORE = 0.5
MIN_FOOD_SHARE = 0.15
MAX_VARIANT_GAP = 4.0
MAX_LIST_ROW_DISTANCE = 4.0
MAX_FONT_SIZE_RATIO = 1.4
# With prices on more than this share of its names, a page's other texts are rarely dishes.
MIN_PRICED_SHARE = 0.4

_SIZE_PATTERN = re.compile(SIZE_REGEX)


@dataclass(eq=False)
class Item:
    """A dish, a fee, or a heading that has a price."""

    name: Segment
    price_segments: list[Segment] = field(default_factory=list)
    prices: list[Price] = field(default_factory=list)
    descriptions: list[Segment] = field(default_factory=list)
    badges: list[Segment] = field(default_factory=list)
    heading: Segment | None = None


def select_dish_names(
    texts: dict[Segment, TextInfo], owners: dict[Segment, Segment], priced: set[Segment]
) -> list[Segment]:
    """Return the names that have a price, and those without one that are listed like dishes."""
    names = [t for t, info in texts.items() if info.role == "name" and t not in owners]
    foods = {name for name in names if texts[name].dish_score >= MIN_DISH_SCORE}
    priced = {name for name in priced if texts[name].role != "fee" and len(name.text) > 1} | {
        name for name in priced if texts[name].dish_score >= MIN_DISH_SCORE
    }
    food_count = sum(texts[name].dish_score >= MIN_DISH_SCORE for name in priced | foods)
    if food_count <= MIN_FOOD_SHARE * len(priced):
        return []
    anchors = priced if len(priced) > MIN_PRICED_SHARE * len(foods) else priced | foods
    font_size = statistics.median(name.font_size for name in anchors)
    candidates = [
        name
        for name in names
        if name not in priced and len(name.text) > 1 and _is_similar(name.font_size, font_size)
    ]
    listed = _find_listed_names([*priced, *candidates], anchors, foods)
    selected = priced | listed | anchors.intersection(candidates)
    return [text for text in texts if text in selected]


def _is_similar(first_size: float, second_size: float) -> bool:
    return max(first_size, second_size) < MAX_FONT_SIZE_RATIO * min(first_size, second_size)


def _find_listed_names(
    names: list[Segment], anchors: set[Segment], foods: set[Segment]
) -> set[Segment]:
    """Return the `names` that are aligned in one list with `anchors`, or with other `foods`."""
    listed: set[Segment] = set()
    for run in _split_into_lists(names):
        anchor_indexes = [index for index, name in enumerate(run) if name in anchors]
        if anchor_indexes:
            listed.update(run[anchor_indexes[0] : anchor_indexes[-1]])
        if len(run) > 1 and (anchor_indexes or len(foods.intersection(run)) > 1):
            listed.update(foods.intersection(run))
    return listed


def _split_into_lists(names: list[Segment]) -> list[list[Segment]]:
    runs: list[list[Segment]] = []
    for is_vertical in (False, True):
        originals = {
            name.transpose() if is_vertical else name: name
            for name in names
            if name.is_vertical == is_vertical
        }
        for column in group_into_columns(originals, MAX_LIST_ROW_DISTANCE):
            for upper, name in zip([None, *column], column, strict=False):
                if upper is None or compute_misalignment(upper, name) > name.font_size:
                    runs.append([])
                runs[-1].append(originals[name])
    return runs


def collect_prices(
    items: list[Item], prices: list[Segment], texts: dict[Segment, TextInfo]
) -> None:
    """Add to each item the unpaired prices beside its price, and name them by their column."""
    index = SegmentIndex([*prices, *(text for text in texts if texts[text].role == "name")])
    unpaired = set(prices).difference(price for item in items for price in item.price_segments)
    sizes = _find_column_sizes(prices, [text for text in texts if texts[text].role == "size"])
    for item in items:
        for price in item.price_segments:  # The list grows, so a chain of neighbors is followed.
            neighbors = [
                other for other in _find_variants(price, index, sizes) if other in unpaired
            ]
            unpaired.difference_update(neighbors)
            item.price_segments += neighbors
        item.price_segments = _drop_quantities(item.price_segments, sizes)
        item.prices = [price for p in item.price_segments for price in _name_sizes(p, sizes)]


def _is_labeled(segment: Segment) -> bool:
    return any(price.size or price.tier for price in segment.prices)


def _find_variants(
    price: Segment, index: SegmentIndex, sizes: dict[Segment, list[Size]]
) -> list[Segment]:
    variants = [
        other
        for other in (index.find_previous_in_row(price), index.find_next_in_row(price))
        if other
        and (
            other in sizes
            or compute_horizontal_gap(price, other) < MAX_VARIANT_GAP * price.font_size
        )
    ]
    stacked = (index.find_above(price, 2), index.find_below(price, 2))
    return variants + [o for o in stacked if o and (_is_labeled(o) or _is_labeled(price))]


def _drop_quantities(prices: list[Segment], sizes: dict[Segment, list[Size]]) -> list[Segment]:
    """Return `prices` without the bare numbers, if another one is marked as money."""
    marked = [p for p in prices if not is_bare_number(p) or _is_labeled(p) or p in sizes]
    return sorted(marked or prices, key=lambda price: price.left + 4 * price.top)


def _find_column_sizes(prices: list[Segment], headers: list[Segment]) -> dict[Segment, list[Size]]:
    """Return the sizes that the header over each price's column names."""
    if not headers:
        return {}
    sizes = {
        header: [SIZES[term] for term in _SIZE_PATTERN.findall(header.text)] for header in headers
    }
    index = SegmentIndex([*prices, *headers])
    for price in index.segments:
        above = index.find_above(price, 10) if price.prices else None
        if above in sizes:
            sizes[price] = sizes[above]
    return sizes


def _name_sizes(segment: Segment, sizes: dict[Segment, list[Size]]) -> list[Price]:
    column_sizes = sizes.get(segment, [])
    if len(column_sizes) != len(segment.prices):
        return list(segment.prices)
    return [
        replace(price, size=price.size or size)
        for price, size in zip(segment.prices, column_sizes, strict=True)
    ]


def attach_badges(items: list[Item], texts: dict[Segment, TextInfo]) -> None:
    """Give each badge, such as a sold-out mark, to the item in its row or directly over it."""
    owners = {part: item for item in items for part in (item.name, *item.price_segments)}
    index = SegmentIndex(owners)
    for badge in (text for text in texts if texts[text].role == "badge"):
        part = index.find_previous_in_row(badge) or index.find_above(badge, 4)
        if part:
            owners[part].badges.append(badge)
