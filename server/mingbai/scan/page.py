"""Recognized text with its geometry: the input of every interpreter."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from mingbai.chinese import normalize_chinese
from mingbai.scan.schemas import Box

AffineMatrix = tuple[tuple[float, float, float], tuple[float, float, float]]


class Rectangle:
    """The measures of any class with four edges."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


@dataclass(frozen=True)
class TextLine(Rectangle):
    """One run of text, in pixels of the upright and deskewed page."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1.0
    is_vertical: bool = False
    # Residual dy/dx of a horizontal line after deskewing, caused by perspective.
    slope: float = 0.0
    # One value per character of `text`, or empty: x if horizontal, y if vertical.
    character_centers: tuple[float, ...] = ()

    @cached_property
    def normalized_text(self) -> str:
        return normalize_chinese(self.text)

    @property
    def font_size(self) -> float:
        return self.width if self.is_vertical else self.height


@dataclass(frozen=True)
class Page:
    """The lines of one upload, sorted from top to bottom."""

    lines: tuple[TextLine, ...]
    width: float
    height: float
    # Maps page pixels to fractions of the upload; None if the page is the upload, unrotated.
    upload_matrix: AffineMatrix | None = None
    # The estimated share of the image's text that was read correctly, unreadable lines included.
    legible_share: float = 1.0

    @property
    def confidence(self) -> float:
        """The mean confidence per character, at most `legible_share`. 0 if there is no text."""
        character_count = sum(len(line.text) for line in self.lines)
        total = sum(line.confidence * len(line.text) for line in self.lines)
        return min(total / character_count, self.legible_share) if character_count else 0.0

    def compute_box(self, lines: Iterable[TextLine]) -> Box:
        """Return the rectangle of the upload that encloses `lines`."""
        matrix = self.upload_matrix or ((1 / self.width, 0, 0), (0, 1 / self.height, 0))
        corners = [
            (x, y)
            for line in lines
            for x in (line.left, line.right)
            for y in (line.top, line.bottom)
        ]
        xs, ys = ([min(max(a * x + b * y + c, 0), 1) for x, y in corners] for a, b, c in matrix)
        return Box(
            x=round(min(xs), 4),
            y=round(min(ys), 4),
            w=round(max(xs) - min(xs), 4),
            h=round(max(ys) - min(ys), 4),
        )
