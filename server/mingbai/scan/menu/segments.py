"""The unit of layout analysis: a piece of a line that is either text or a price."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from operator import attrgetter

from mingbai.scan.menu.prices import Price

ROW_SEARCH_DISTANCE = 1.5
# A segment less than this far up or down is beside another, not over or under it.
MIN_ROW_DISTANCE = 0.4
MAX_LIST_ROW_DISTANCE = 4.0
MIN_LARGER_FONT_RATIO = 1.17
MAX_FONT_SIZE_RATIO = 1.45


@dataclass(eq=False, slots=True)
class Segment:
    """Distances that the layout steps compare are in multiples of `font_size`."""

    # `text` is `printed` in simplified, lowercase characters, and has the same length.
    printed: str
    text: str
    left: float
    top: float
    right: float
    bottom: float
    font_size: float
    is_vertical: bool = False
    slope: float = 0.0
    # Empty for text. Several for a list such as 18/22.
    prices: tuple[Price, ...] = ()
    confidence: float = 1.0
    center_x: float = field(init=False)
    center_y: float = field(init=False)

    def __post_init__(self) -> None:
        self.center_x = (self.left + self.right) / 2
        self.center_y = (self.top + self.bottom) / 2

    @property
    def amount(self) -> float:
        """The amount of the first price, or 0 for a text or a market price."""
        return (self.prices[0].amount or 0) if self.prices else 0

    @property
    def is_labeled_price(self) -> bool:
        return any(price.size or price.tier for price in self.prices)

    @property
    def is_bare_number(self) -> bool:
        return len(self.prices) == 1 and not (self.prices[0].is_marked or self.is_labeled_price)

    def transpose(self) -> "Segment":
        """Return a copy with x and y exchanged, in which a vertical column is a row."""
        return replace(
            self, left=self.top, top=self.left, right=self.bottom, bottom=self.right, slope=0.0
        )


def compute_horizontal_gap(first: Segment, second: Segment) -> float:
    """Return the pixels between the x ranges, negative if they overlap."""
    return max(first.left, second.left) - min(first.right, second.right)


def compute_row_offset(first: Segment, second: Segment) -> float:
    """Return the pixels by which `second` lies below the row of `first`, allowing for slope."""
    slope = (first.slope + second.slope) / 2
    return second.center_y - first.center_y - slope * (second.center_x - first.center_x)


def is_same_row(first: Segment, second: Segment) -> bool:
    return abs(compute_row_offset(first, second)) < max(first.font_size, second.font_size) / 2


def compute_misalignment(first: Segment, second: Segment) -> float:
    """Return the pixels by which two segments miss a left, centered or right alignment."""
    return min(
        abs(first.left - second.left),
        abs(first.center_x - second.center_x),
        abs(first.right - second.right),
    )


def merge_segments(segments: Sequence[Segment]) -> Segment:
    """Return one segment with the concatenated text and the enclosing box of `segments`."""
    if len(segments) == 1:
        return segments[0]
    return replace(
        segments[0],
        printed="".join(segment.printed for segment in segments),
        text="".join(segment.text for segment in segments),
        left=min(segment.left for segment in segments),
        top=min(segment.top for segment in segments),
        right=max(segment.right for segment in segments),
        bottom=max(segment.bottom for segment in segments),
        confidence=min(segment.confidence for segment in segments),
    )


class SegmentIndex:
    """Segments sorted by y, so that a neighbor query reads a few rows and not the page."""

    def __init__(self, segments: Iterable[Segment]) -> None:
        self.segments = sorted(segments, key=attrgetter("center_y"))
        self._centers = [segment.center_y for segment in self.segments]
        centers_x = [segment.center_x for segment in self.segments]
        self._width = max(centers_x, default=0) - min(centers_x, default=0)
        self._rows: dict[Segment, list[Segment]] = {}

    def find_in_band(self, segment: Segment, above: float, below: float) -> list[Segment]:
        """Return the others from `above` font sizes over `segment` to `below` under it."""
        start = bisect_left(self._centers, segment.center_y - above * segment.font_size)
        end = bisect_right(self._centers, segment.center_y + below * segment.font_size)
        return [other for other in self.segments[start:end] if other is not segment]

    def find_near_row(self, segment: Segment, distance: float) -> list[Segment]:
        """Return the band that holds all within `distance` font sizes of the sloped row."""
        distance += abs(segment.slope) * self._width / segment.font_size
        return self.find_in_band(segment, distance, distance)

    def find_in_row(self, segment: Segment) -> list[Segment]:
        """Return the others in the row of `segment`, from left to right."""
        if segment not in self._rows:
            others = self.find_near_row(segment, ROW_SEARCH_DISTANCE)
            row = [other for other in others if is_same_row(segment, other)]
            self._rows[segment] = sorted(row, key=attrgetter("left"))
        return self._rows[segment]

    def find_next_in_row(self, segment: Segment) -> Segment | None:
        return next((o for o in self.find_in_row(segment) if o.left > segment.center_x), None)

    def find_previous_in_row(self, segment: Segment) -> Segment | None:
        row = reversed(self.find_in_row(segment))
        return next((other for other in row if other.right < segment.center_x), None)

    def find_above(self, segment: Segment, max_distance: float) -> Segment | None:
        """Return the nearest segment over `segment` whose x range overlaps it."""
        others = self.find_in_band(segment, max_distance, -MIN_ROW_DISTANCE)
        return _find_overlapping(segment, reversed(others))

    def find_below(self, segment: Segment, max_distance: float) -> Segment | None:
        """Return the nearest segment under `segment` whose x range overlaps it."""
        return _find_overlapping(
            segment, self.find_in_band(segment, -MIN_ROW_DISTANCE, max_distance)
        )


def _find_overlapping(segment: Segment, others: Iterable[Segment]) -> Segment | None:
    return next((o for o in others if o.left < segment.right and o.right > segment.left), None)


def group_into_columns(segments: Iterable[Segment], max_distance: float) -> list[list[Segment]]:
    """Return top-to-bottom chains of segments that overlap in x, within `max_distance`."""
    index = SegmentIndex(segments)
    columns: list[list[Segment]] = []
    columns_by_last: dict[Segment | None, list[Segment]] = {}
    for segment in index.segments:
        column = columns_by_last.pop(index.find_above(segment, max_distance), [])
        if not column:
            columns.append(column)
        column.append(segment)
        columns_by_last[segment] = column
    return columns


def is_similar_size(first_size: float, second_size: float) -> bool:
    return max(first_size, second_size) < MAX_FONT_SIZE_RATIO * min(first_size, second_size)


def is_larger(segment: Segment, other: Segment) -> bool:
    return segment.font_size > MIN_LARGER_FONT_RATIO * other.font_size


def is_same_list(upper: Segment, lower: Segment) -> bool:
    is_aligned = compute_misalignment(upper, lower) < lower.font_size
    return is_aligned and is_similar_size(upper.font_size, lower.font_size)


def split_into_lists(names: list[Segment]) -> list[list[Segment]]:
    """Return the runs of aligned names in one font size."""
    horizontal = {name: name for name in names if not name.is_vertical}
    vertical = {name.transpose(): name for name in names if name.is_vertical}
    lists: list[list[Segment]] = []
    for originals in (horizontal, vertical):
        for column in group_into_columns(originals, MAX_LIST_ROW_DISTANCE):
            for index, name in enumerate(column):
                if index == 0 or not is_same_list(column[index - 1], name):
                    lists.append([])
                lists[-1].append(originals[name])
    return lists
