import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("【 涼 菜 】", "Cold Dishes"),
        ("经典川菜 SICHUAN", "Classic Sichuan Dishes"),
        ("主食/小吃", "Staples and Snacks"),
        ("牛蛙系列", "Bullfrog"),
        ("热菜(每份18元)", "Hot Dishes"),
    ],
)
def test_heading_is_translated(lexicon, text, expected):
    assert lexicon.translate_section(text) == expected


@pytest.mark.parametrize("text", ["宫保鸡丁", "扬州炒饭", "停车区", "类", ""])
def test_other_text_is_no_heading(lexicon, text):
    assert lexicon.translate_section(text) is None
