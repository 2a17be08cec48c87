import pytest

from mingbai.scan.menu.splitting import split_line
from mingbai.scan.page import TextLine
from tests.scan.menu.builders import build_line


def split_text(text):
    return [
        [price.amount for price in segment.prices] or segment.printed
        for segment in split_line(build_line(text, 0, 0))
    ]


@pytest.mark.parametrize(
    "text",
    [
        "宫保鸡丁28元",
        "宫保鸡丁……28",
        "*宫保鸡丁 ￥２８",
        "12.宫保鸡丁 28",
        "①宫保鸡丁....2 8",
        "A3 宫保鸡丁 28",
    ],
)
def test_drops_leaders_bullets_and_item_numbers(text):
    assert split_text(text) == ["宫保鸡丁", [28]]


def test_separates_several_dishes_on_one_line():
    assert split_text("米饭2元 馒头1元/个") == ["米饭", [2], "馒头", [1]]


def test_separates_names_without_prices():
    assert split_text("宫保鸡丁 麻婆豆腐") == ["宫保鸡丁", "麻婆豆腐"]


def test_keeps_a_price_list_in_one_segment():
    assert split_text("牛肉面 18/22") == ["牛肉面", [18, 22]]


def test_keeps_traditional_characters_as_printed():
    name, _ = split_line(build_line("宮保雞丁 28塊", 0, 0))
    assert (name.printed, name.text) == ("宮保雞丁", "宫保鸡丁")


def test_segments_follow_the_slope_of_their_line():
    name, price = split_line(TextLine("宫保鸡丁......28元", 0, 0, 400, 30, slope=0.1))
    assert price.center_y - name.center_y == pytest.approx(0.1 * (price.center_x - name.center_x))


def test_uneven_character_centers_do_not_split_a_name():
    line = TextLine("西红柿炒蛋", 0, 0, 140, 40, character_centers=(20, 39, 77, 96, 122))
    assert [segment.text for segment in split_line(line)] == ["西红柿炒蛋"]
