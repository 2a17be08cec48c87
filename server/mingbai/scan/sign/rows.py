"""Grouping of lines into the rows of a table."""

from collections.abc import Iterable

from mingbai.scan.page import TextLine


def group_rows(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    """Return the rows of `lines` from top to bottom, each from left to right."""
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if rows and line.center_y - rows[-1][0].center_y < max(line.height, rows[-1][0].height) / 2:
            rows[-1].append(line)
        else:
            rows.append([line])
    return [sorted(row, key=lambda line: line.left) for row in rows]
