import pytest


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("腰果虫下仁", "腰果虾仁"),
        ("芜爆里脊", "芫爆里脊"),
        ("麻婆豆府", "麻婆豆腐"),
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
