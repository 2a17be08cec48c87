import pytest


@pytest.mark.parametrize("name", ["蚂蚁上树", "毛豆烧土鸡", "李记酱牛肉", "炒面", "招牌(牛肉面)"])
def test_understood_name_is_recognized(lexicon, name):
    assert lexicon.describe_dish(name).is_recognized


@pytest.mark.parametrize(
    "name",
    ["花好月圆", "相思面", "招牌盖饭", "特色菜", "超值套餐", "鸮炖豆腐", "炒饭(鸮)", "纸巾", ""],
)
def test_name_that_may_hide_an_ingredient_is_not_recognized(lexicon, name):
    assert not lexicon.describe_dish(name).is_recognized


def test_unrecognized_name_keeps_its_named_cues(get_cues):
    assert get_cues("花生鸮")["peanut"] == "named"


@pytest.mark.parametrize("text", ["宫保鸡丁", "毛豆烧土鸡(大)", "雪碧 330ml"])
def test_food_name_scores_high(lexicon, text):
    assert lexicon.score_dish_name(text) > 0.8


@pytest.mark.parametrize("text", ["欢迎光临", "老王面馆", "月售200", "小心地滑", "28", ""])
def test_other_text_scores_low(lexicon, text):
    assert lexicon.score_dish_name(text) < 0.3


@pytest.mark.parametrize(
    ("text", "expected"),
    [("麻婆豆腐(小)", True), ("米飯", True), ("毛豆烧土鸡", False), ("招牌", False)],
)
def test_known_dish_is_one_entry(lexicon, text, expected):
    assert lexicon.is_known_dish(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("花生", "peanuts"), ("牛肉汤", "beef soup"), ("叉子", None), ("出口", None)],
)
def test_translate_food_accepts_only_foods(lexicon, text, expected):
    assert lexicon.translate_food(text) == expected
