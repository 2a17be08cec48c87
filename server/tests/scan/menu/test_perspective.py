from dataclasses import replace

from tests.scan.menu.builders import NAMES, build_column, read_prices

AMOUNTS = [28, 16, 32, 48, 12, 36, 58, 22]


def apply_perspective(line):
    """Return `line` on a row whose slope grows downward. Only a name is long enough to show it."""
    slope = (line.top - 100) / 3000
    shift = slope * line.center_x
    measured_slope = slope if line.text in NAMES else 0
    return replace(line, top=line.top + shift, bottom=line.bottom + shift, slope=measured_slope)


def test_short_prices_follow_the_slope_of_the_names():
    lines = build_column(NAMES, 50) + build_column(["", *map(str, AMOUNTS[1:])], 900)
    expected = list(zip(NAMES, [None, *AMOUNTS[1:]], strict=True))
    assert read_prices([apply_perspective(line) for line in lines]) == expected
