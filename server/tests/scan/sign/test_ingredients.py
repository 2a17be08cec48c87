import pytest

from tests.scan.sign.builders import interpret_lines, interpret_texts
from tests.support.lines import build_line


def get_likelihoods(scan):
    return {cue.tag: cue.likelihood for cue in scan.cues}


def test_names_the_allergens_that_the_traveler_avoids():
    scan = interpret_texts(
        "配料：大米、花生、白砂糖。", "可能含有芝麻", allergens=["peanut", "sesame"]
    )

    assert scan.summary == "This product contains peanut and may contain sesame, which you avoid."
    assert scan.next_steps[0].startswith("Avoid it")


def test_checks_diets():
    assert "contains pork" in interpret_texts("配料表：猪肉、食用盐", diets=["halal"]).summary


def test_finds_an_allergen_that_wraps_between_lines():
    lines = [build_line("配料：大米、白砂糖、食用盐、花"), build_line("生、水", top=50)]

    assert get_likelihoods(interpret_lines(lines))["peanut"] == "named"


def test_does_not_extend_a_denial_to_the_next_statement():
    scan = interpret_texts("本产品不含鸡蛋", "配料：花生")

    assert get_likelihoods(scan) == {"peanut": "named"}


def test_ignores_the_fields_after_the_list():
    scan = interpret_texts("配料：大米", "生产商：金牛食品厂", "地址：虾子镇")

    assert scan.cues == []


def test_reads_an_allergen_statement_after_other_fields():
    scan = interpret_texts("配料：大米", "保质期：6个月", "含有花生")

    assert get_likelihoods(scan) == {"peanut": "named"}


def test_warns_of_an_allergen_in_a_medicine():
    scan = interpret_texts("成分：花生油", "一日2次", allergens=["peanut"])

    assert (scan.title, scan.card_id) == ("Medicine label", "help-ask-pharmacist")
    assert "contains peanut" in scan.summary


@pytest.mark.parametrize("allergens", [[], ["peanut"]])
def test_never_clears_a_food(allergens):
    scan = interpret_texts("配料：大米、水", allergens=allergens)

    assert "does not rule" in scan.summary
    assert scan.next_steps[0].startswith("Confirm with staff")
