import pytest

from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.scan.menu.roles import classify_text
from tests.scan.menu.builders import NAMES, build_column, build_line, read_prices


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("宫保鸡丁", "name"),
        ("佛跳墙(需预订)", "name"),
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


def test_item_numbers_are_not_prices():
    lines = build_column(["1", "2", "3"], 20) + build_column(NAMES[:3], 60)
    assert read_prices(lines) == [(name, None) for name in NAMES[:3]]


def test_consecutive_prices_after_names_are_not_item_numbers():
    lines = build_column(NAMES[:3], 20) + build_column(["11", "12", "13"], 200)
    lines += build_column([f"{name} 20" for name in NAMES[3:6]], 260)
    assert [price for _, price in read_prices(lines)] == [11, 12, 13, 20, 20, 20]


def test_amount_of_a_notice_is_not_a_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("起送¥20", 50, 140)]
    assert read_prices(lines) == [("宫保鸡丁", None)]


def test_quantity_column_is_not_the_price():
    lines = build_column(NAMES[:3], 20) + build_column(["1", "1", "1"], 300)
    lines += build_column(["28", "16", "32"], 500)
    assert [price for _, price in read_prices(lines)] == [28, 16, 32]
