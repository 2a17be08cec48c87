import numpy as np
import pytest

from mingbai.inference.ocr.ctc import CtcDecoder

ALPHABET = ["", "8", "虾", "吓", "蛙", "仁"]


def decode_steps(*steps):
    """Each step is a certain class, or a mapping from classes to probabilities."""
    mappings = [{step: 1} if isinstance(step, str) else step for step in steps]
    rows = [[mapping.get(text, 0) for text in ALPHABET] for mapping in mappings]
    return CtcDecoder(ALPHABET).decode_steps(np.array(rows, np.float32), 1 / len(steps))


def test_repeats_collapse_unless_a_blank_separates_them():
    assert [each.text for each in decode_steps("8", "8", "", "8")] == ["8", "8"]


def test_position_is_the_middle_of_the_run():
    assert decode_steps("", "", "虾", "虾")[0].position == 0.75


def test_runner_up_is_kept():
    [character] = decode_steps({"吓": 0.6, "虾": 0.4})
    assert dict(character.alternatives)["虾"] == pytest.approx(0.4)


def test_character_that_lost_to_the_blank_is_returned_as_doubtful():
    hidden, _ = decode_steps({"": 0.4, "虾": 0.3, "吓": 0.2, "蛙": 0.1}, "", "", "仁")
    assert (hidden.text, hidden.confidence) == ("虾", pytest.approx(0.3))
    assert dict(hidden.alternatives)[""] == pytest.approx(0.2)


def test_edge_of_a_character_is_not_another_character():
    assert [each.text for each in decode_steps({"": 0.6, "吓": 0.4}, "虾")] == ["虾"]
