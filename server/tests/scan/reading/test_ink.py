from itertools import pairwise

import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from mingbai.scan.reading.ink import find_bands, find_spans


def build_ink(row_widths):
    return np.arange(20) < np.array(row_widths)[:, np.newaxis]


ROW, GAP = [20] * 20, [0] * 6


def test_spans_are_joined_across_small_gaps():
    assert find_spans(np.array([1, 0, 1, 0, 0, 1], bool), max_gap=1) == [(0, 3), (5, 6)]


def test_separate_strokes_of_one_character_are_one_band():
    strokes = [20, 20, *[0] * 7] * 2 + [20, 20]
    ink = build_ink(ROW + GAP + strokes + GAP + ROW)
    assert find_bands(ink, 20) == [(0, 20), (26, 46), (52, 72)]


def test_touching_rows_are_cut_at_the_least_ink():
    ink = build_ink((ROW + GAP) * 3 + ROW + [8] + ROW + GAP)
    assert find_bands(ink, 32)[-2:] == [(78, 98), (98, 119)]


@given(st.lists(st.integers(0, 20), min_size=1, max_size=200))
def test_bands_are_ordered_and_not_empty(row_widths):
    bands = find_bands(build_ink(row_widths), 8)
    assert all(0 <= start < end <= len(row_widths) for start, end in bands)
    assert all(first[1] <= second[0] for first, second in pairwise(bands))
