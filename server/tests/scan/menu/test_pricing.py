import pytest

from tests.scan.menu.builders import scan_texts


def scan_dish(text):
    (dish,) = scan_texts(text).dishes
    return dish


def get_notes(dish):
    return [(note.kind, note.text) for note in dish.price_notes]


@pytest.mark.parametrize(
    "text", ["牛肉面 小18 大22", "牛肉面(小/大) 18/22", "牛肉面 小/大 18/22元"]
)
def test_sizes_are_variants(text):
    dish = scan_dish(text)
    assert (dish.zh, dish.price_cny) == ("牛肉面", 18)
    assert [(v.zh, v.price_cny) for v in dish.variants] == [("小份", 18), ("大份", 22)]


def test_variants_without_a_size_are_named_by_their_amount():
    assert [variant.zh for variant in scan_dish("牛肉面 18/22").variants] == ["18元的", "22元的"]


@pytest.mark.parametrize("text", ["酸菜鱼 会员价58 原价68", "酸菜鱼 68元 会员价58元"])
def test_member_price_is_only_a_note(text):
    dish = scan_dish(text)
    assert (dish.price_cny, dish.variants) == (68, [])
    assert get_notes(dish) == [("member", "Member price: ¥58")]


def test_special_price_replaces_the_original_price():
    dish = scan_dish("酸菜鱼 原价68 特价48")
    assert (dish.price_cny, get_notes(dish)) == (48, [("discount", "Original price: ¥68")])


def test_market_price_is_none():
    dish = scan_dish("清蒸鲈鱼 时价")
    assert (dish.price_cny, dish.price_notes[0].kind) == (None, "market")


@pytest.mark.parametrize("text", ["清蒸鲈鱼(斤) 68", "清蒸鲈鱼/斤 68", "清蒸鲈鱼 每斤68元"])
def test_unit_printed_with_the_name_applies(text):
    dish = scan_dish(text)
    assert (dish.price_cny, dish.price_unit) == (68, "jin")


def test_price_in_another_unit_is_a_note():
    dish = scan_dish("烤生蚝 8元/只 60元/斤")
    assert (dish.price_cny, dish.price_unit, dish.variants) == (8, "piece", [])
    assert [note.kind for note in dish.price_notes] == ["other"]


@pytest.mark.parametrize("text", ["羊肉串 3元/串 5串起点", "羊肉串(五串起烤) 3元/串"])
def test_minimum_order_is_a_note(text):
    dish = scan_dish(text)
    assert (dish.zh, dish.price_cny) == ("羊肉串", 3)
    assert get_notes(dish) == [("minimum", "Minimum order: 5 skewers")]


def test_add_on_can_be_ordered():
    dishes = scan_texts("牛肉面 18", "加蛋+2").dishes
    assert [(dish.zh, dish.price_cny) for dish in dishes] == [("牛肉面", 18), ("加蛋", 2)]
