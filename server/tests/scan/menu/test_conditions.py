import pytest

from mingbai.scan.menu.conditions import find_menu_notes
from tests.scan.menu.builders import scan_texts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("全场8折", "20% off"),
        ("菜品八八折", "12% off"),
        ("酒水7.5折", "25% off"),
        ("满100减20", "¥20 off from ¥100"),
        ("加收10%服务费", "10% service charge"),
        ("包间最低消费500元", "minimum spend is ¥500"),
        ("以上海鲜按只计价", "per piece"),
        ("NT$120", "may not be in yuan"),
    ],
)
def test_explains_a_menu_wide_condition_once(text, expected):
    (note,) = find_menu_notes([text, text])
    assert expected in note


def test_dish_name_is_not_a_discount():
    assert find_menu_notes(["3折耳根"]) == []


@pytest.mark.parametrize("text", ["茶位费3元/位", "茶位 3", "本店收取茶位费每位3元，谢谢"])
def test_fee_is_not_a_dish(text):
    scan = scan_texts("宫保鸡丁 28元", text)
    assert [dish.zh for dish in scan.dishes] == ["宫保鸡丁"]
    assert [(fee.en, fee.price_cny, fee.price_unit) for fee in scan.fees] == [
        ("Tea charge", 3, "person")
    ]


def test_waived_fee_is_not_reported():
    assert scan_texts("宫保鸡丁 28元", "免茶位费").fees == []


def test_flavored_hotpot_base_is_a_dish():
    assert [dish.zh for dish in scan_texts("麻辣锅底 38元").dishes] == ["麻辣锅底"]
