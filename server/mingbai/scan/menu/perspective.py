"""Estimates the slope of the rows at lines that are too short to show their own."""

import statistics
from collections.abc import Sequence
from dataclasses import replace

from mingbai.scan.page import TextLine

MIN_MEASURED_ASPECT_RATIO = 2.5
MIN_MEASURED_LINE_COUNT = 5


def smooth_slopes(lines: Sequence[TextLine]) -> Sequence[TextLine]:
    """Return `lines`, the short ones with the slope that the long ones have at their height.

    Perspective makes the rows converge, so their slope changes linearly down the page.
    """
    measured = [line for line in lines if _is_measured(line)]
    heights = [line.center_y for line in measured]
    if len(set(heights)) < MIN_MEASURED_LINE_COUNT:
        return lines
    gradient, intercept = statistics.linear_regression(heights, [line.slope for line in measured])
    return [
        line
        if line.is_vertical or _is_measured(line)
        else replace(line, slope=intercept + gradient * line.center_y)
        for line in lines
    ]


def _is_measured(line: TextLine) -> bool:
    return line.width > MIN_MEASURED_ASPECT_RATIO * line.height
