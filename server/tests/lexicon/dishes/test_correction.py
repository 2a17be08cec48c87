import pytest


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("腰果虫下仁", "腰果虾仁"),
        ("芜爆里脊", "芫爆里脊"),
        ("麻婆亘腐", "麻婆豆腐"),
        ("招牌蚂蚁卞树盖饭", "招牌蚂蚁上树盖饭"),
        ("清氽鱼片", "清汆鱼片"),
        ("清炒秋葵葵", "清炒秋葵"),
        ("蚂蚁卞树(大份)", "蚂蚁上树(大份)"),
    ],
)
def test_misread_name_is_corrected(lexicon, name, expected):
    assert lexicon.describe_dish(name).corrected_name == expected


@pytest.mark.parametrize("name", ["宫保兔丁", "宫保鸮丁", "鸡腿堡", "凉拌心里美", "考试"])
def test_name_without_strong_evidence_is_unchanged(lexicon, name):
    assert lexicon.describe_dish(name).corrected_name is None


def test_correction_adds_the_cue(get_cues):
    assert get_cues("清炒虫下仁")["shellfish"] == "named"


def test_correction_keeps_a_cue_that_the_text_names(lexicon, get_cues):
    assert lexicon.describe_dish("鱼尤鱼须").corrected_name == "鱿鱼须"
    assert get_cues("鱼尤鱼须")["fish"] == "named"


def test_homophone_is_read_as_meant_and_keeps_its_spelling(lexicon):
    assert lexicon.describe_dish("麻婆豆府") == lexicon.describe_dish("麻婆豆腐")


@pytest.mark.parametrize(("name", "standard_name"), [("芝蔴糊", "芝麻糊"), ("鶏蛋麺", "鸡蛋面")])
def test_variant_character_equals_the_standard_one(lexicon, name, standard_name):
    assert lexicon.describe_dish(name) == lexicon.describe_dish(standard_name)
