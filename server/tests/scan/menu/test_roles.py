import pytest

from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.scan.menu.roles import classify_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("宫保鸡丁", "name"),
        ("佛跳墙(需预订)", "name"),
        ("烤全羊需预订", "name"),
        ("约500克", "description"),
        ("新品", "filler"),
        ("店长推荐", "heading"),
        ("铁板系列", "heading"),
        ("配料含花生", "description"),
        ("土豆,青椒,茄子", "description"),
        ("茶位费", "fee"),
        ("大杯", "price_label"),
        ("会员价", "price_label"),
        ("已售罄", "badge"),
        ("5串起点", "badge"),
        ("订餐电话", "notice"),
        ("月售200", "notice"),
        ("价目表", "filler"),
        ("老王家常菜馆", "filler"),
    ],
)
def test_classifies_text_by_its_words(text, expected):
    assert classify_text(text, load_dish_lexicon()).role == expected
