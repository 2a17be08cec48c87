"""Finds the lines that describe a dish.

A description that reads as a food looks like a name, so the page decides: such a text is a
description only where many names have one in the same position.
"""

from collections import Counter
from collections.abc import Callable
from operator import attrgetter

from mingbai.scan.menu.neighborhood import (
    MAX_STEP_RATIO,
    Neighborhood,
    Owners,
    compute_line_step,
    is_aligned,
    is_inline,
)
from mingbai.scan.menu.segments import Segment, is_larger, merge_segments
from mingbai.scan.menu.translations import find_translations

DESCRIBING_ROLES = ("name", "description", "notice", "translation")
MAX_SMALL_PRINT_RATIO = 0.84
MAX_INLINE_FONT_RATIO = 1.3
# A text over more lines that read as foods is a heading.
MAX_FOOD_LINE_COUNT = 3
MIN_PROSE_LENGTH = 9
MIN_DESCRIBED_COUNT = 2
MIN_DESCRIBED_SHARE = 0.3
# Without this share of small print or prose, the supposed descriptions are a list of dishes.
MIN_DISTINCT_SHARE = 0.3


def find_descriptions(neighborhood: Neighborhood) -> Owners:
    """Return the name that each description or translation belongs to."""
    return _DescriptionFinder(neighborhood).find_owners()


class _DescriptionFinder:
    def __init__(self, neighborhood: Neighborhood) -> None:
        self._neighborhood = neighborhood
        self._texts = neighborhood.texts
        self._names = {text for text, info in self._texts.items() if info.role == "name"}
        self._owners = find_translations(neighborhood)
        self._headings: set[Segment] = set()

    def find_owners(self) -> Owners:
        for search in (self._search_below_names, self._search_beside_names):
            self._owners |= self._search_by_pattern(search)
        # A translation of a description belongs to the name that is described.
        owners = {text: self._owners.get(name, name) for text, name in self._owners.items()}
        return {text: name for text, name in owners.items() if name not in owners}

    def _search_by_pattern(self, search: Callable[[list[Segment]], Owners]) -> Owners:
        """Return all that `search` finds if it is a pattern, or else what cannot be a dish."""
        candidates = [
            text
            for text, info in self._texts.items()
            if info.role in DESCRIBING_ROLES and text not in self._owners
        ]
        owners = search(candidates)
        if headings := self._find_headings(owners):
            self._headings |= headings
            owners = search(candidates)
        if not owners or self._is_pattern(owners):
            return owners
        return search(
            [t for t in candidates if t not in self._names or self._is_prose(t, owners.get(t))]
        )

    def _find_headings(self, owners: Owners) -> set[Segment]:
        """Return the supposed names over a list of foods, or over a text in the dishes' font."""
        lines = {text: name for text, name in owners.items() if text in self._names}
        dishes = sorted(self._names - lines.keys(), key=attrgetter("font_size"))
        if not dishes:
            return set()
        # The lower tercile is a dish even where every other text is a heading.
        typical = dishes[len(dishes) // 3]
        rows = {
            (name, round(text.center_y / text.font_size))
            for text, name in lines.items()
            if self._texts[text].is_food
        }
        line_counts = Counter(name for name, _ in rows)
        return {
            name
            for text, name in lines.items()
            if line_counts[name] > MAX_FOOD_LINE_COUNT
            or (is_larger(name, typical) and not self._is_small_print(text, typical))
        }

    def _is_pattern(self, owners: Owners) -> bool:
        lines = {t: name for t, name in owners.items() if self._texts[t].role != "translation"}
        described_count = len(set(lines.values()))
        distinct_names = {
            name
            for text, name in lines.items()
            if self._is_minor(text, name)
            or (text.top > name.center_y and not self._texts[name].is_food)
        }
        name_count = len(self._names - owners.keys() - self._owners.keys())
        min_distinct_count = max(MIN_DESCRIBED_COUNT, MIN_DISTINCT_SHARE * described_count)
        is_frequent = described_count >= MIN_DESCRIBED_SHARE * name_count
        return is_frequent and len(distinct_names) >= min_distinct_count

    def _is_small_print(self, text: Segment, name: Segment) -> bool:
        """Return whether the role of `text`, or its font beside `name`, rules out a dish."""
        return text not in self._names or text.font_size < MAX_SMALL_PRINT_RATIO * name.font_size

    def _is_minor(self, text: Segment, name: Segment) -> bool:
        """Return whether `text` is small print, or names no food although `name` does."""
        is_remark = self._texts[name].is_food and not self._texts[text].is_food
        return self._is_small_print(text, name) or (is_remark and not is_larger(text, name))

    def _is_prose(self, text: Segment, name: Segment | None) -> bool:
        """Return whether `text` is small print whose words do not read as a dish either."""
        is_wordy = len(text.text) >= MIN_PROSE_LENGTH or not self._texts[text].is_food
        return name is not None and is_wordy and self._is_small_print(text, name)

    def _get_name(self, text: Segment, neighbor: Segment, owners: Owners) -> Segment | None:
        """Return the name that `text` would describe: `neighbor`, or the owner of `neighbor`."""
        name = owners.get(neighbor) or self._owners.get(neighbor, neighbor)
        is_dish = name in self._names and name not in self._headings and len(name.text) > 1
        return name if is_dish and name is not text and text not in owners else None

    def _list_pieces(self, text: Segment) -> list[Segment]:
        """Return `text` and the rest of its line, without the fees, badges and labels in it."""
        pieces = self._neighborhood.list_inline_texts(text)
        return [piece for piece in pieces if self._texts[piece].role in DESCRIBING_ROLES]

    def _search_below_names(self, candidates: list[Segment]) -> Owners:
        """Return the owners of the `candidates` that are under a name, or under its price."""
        owners: Owners = {}
        block_prices: dict[Segment, Segment | None] = {}
        for text in sorted(candidates, key=attrgetter("center_y")):
            above = self._find_text_above(text)
            if above is None or (name := self._get_name(text, above, owners)) is None:
                continue
            price = self._neighborhood.find_row_price(text)
            block_price = block_prices.get(name) or self._neighborhood.find_row_price(name)
            has_own_price = price and block_price and price is not block_price
            if not has_own_price and self._continues_block(text, above, name):
                block_prices[name] = block_price or price
                owners.update(dict.fromkeys(self._list_pieces(text), name))
        return owners

    def _find_text_above(self, text: Segment) -> Segment | None:
        above = self._neighborhood.find_line_above(text)
        if above is None or not above.prices:
            return above
        # A price ends a dish if the name after it has a price of its own.
        is_dish = text in self._names and self._neighborhood.has_price(text)
        return None if is_dish else self._neighborhood.find_line_above(above)

    def _continues_block(self, text: Segment, above: Segment, name: Segment) -> bool:
        """Return whether `text`, directly under `above`, belongs to the dish that `name` starts."""
        line = merge_segments(self._neighborhood.list_inline_texts(text))
        if not (is_aligned(text, above) or is_aligned(line, name)):
            return False
        if self._is_small_print(text, name):
            return True
        step = compute_line_step(self._neighborhood.find_line_above(text), text)
        is_new_block = above is not name and (
            is_larger(text, above) or MAX_STEP_RATIO * step > compute_line_step(name, above)
        )
        if is_new_block or is_larger(text, name):
            return False
        block = (name, above, text, self._find_small_print_below(text, name) or text)
        has_price = any(self._neighborhood.has_price(other) for other in block)
        is_close = step < MAX_STEP_RATIO * self._compute_block_spacing(name, text)
        return has_price and (is_close or self._is_minor(text, name))

    def _find_small_print_below(self, text: Segment, name: Segment) -> Segment | None:
        below = self._neighborhood.find_line_below(text)
        return below if below and self._is_small_print(below, name) else None

    def _compute_block_spacing(self, name: Segment, text: Segment) -> float:
        """Return the smaller of the steps from the line over `name`, and to a dish under `text`."""
        is_continued = self._find_small_print_below(text, name) is not None
        following = None if is_continued else self._neighborhood.find_line_below(text)
        previous = self._neighborhood.find_line_above(name)
        return min(compute_line_step(previous, name), compute_line_step(text, following))

    def _search_beside_names(self, candidates: list[Segment]) -> Owners:
        """Return the owners of the `candidates` that follow a name, or its price, in its row."""
        index = self._neighborhood.index
        owners: Owners = {}
        for text in sorted(candidates, key=attrgetter("left")):
            previous = index.find_previous_in_row(text)
            if previous is None:
                continue
            neighbor = index.find_previous_in_row(previous) if previous.prices else previous
            name = self._get_name(text, neighbor, owners) if neighbor else None
            if name and self._continues_row(text, previous, name):
                owners.update(dict.fromkeys(self._list_pieces(text), name))
        return owners

    def _continues_row(self, text: Segment, previous: Segment, name: Segment) -> bool:
        """Return whether `text`, directly after `previous`, belongs to the dish of `name`."""
        if previous.prices:
            return self._is_small_print(text, name) and not self._neighborhood.has_price(text)
        if self._neighborhood.find_row_price(text):
            is_oversized = text.font_size > MAX_INLINE_FONT_RATIO * name.font_size
            return text not in self._names or not is_oversized
        return is_inline(previous, text) and self._is_minor(text, name)
