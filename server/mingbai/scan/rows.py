"""The relative position of lines, and their grouping into rows and columns."""

from collections.abc import Callable, Iterable

from mingbai.scan.page import TextLine


def group_rows(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    """Return the rows of `lines` from top to bottom, each from left to right."""
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if rows and is_same_row(rows[-1][0], line):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [sorted(row, key=lambda line: line.left) for row in rows]


def chain_lines(
    lines: Iterable[TextLine],
    is_next: Callable[[TextLine, TextLine, bool], bool],
    is_vertical: bool,
) -> list[list[TextLine]]:
    """Return `lines` as rows, or as columns if `is_vertical`.

    A line joins the first chain whose last line satisfies `is_next(last_line, line, is_vertical)`.
    """
    chains: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.top if is_vertical else line.left):
        chain = next((chain for chain in chains if is_next(chain[-1], line, is_vertical)), None)
        if chain is None:
            chains.append([line])
        else:
            chain.append(line)
    return chains


def is_same_row(first: TextLine, second: TextLine) -> bool:
    return abs(first.center_y - second.center_y) < max(first.height, second.height) / 2


def compute_gaps(first: TextLine, second: TextLine) -> tuple[float, float]:
    """Return the horizontal and the vertical gap. A negative gap is an overlap."""
    return (
        max(first.left, second.left) - min(first.right, second.right),
        max(first.top, second.top) - min(first.bottom, second.bottom),
    )
