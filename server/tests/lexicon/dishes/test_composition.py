import pytest


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("青椒炒肉", "Stir-fried Pork with Green Peppers"),
        ("蒜蓉粉丝蒸扇贝", "Steamed Scallops with Glass Noodles and Minced Garlic"),
        ("蚝油生菜", "Lettuce in Oyster Sauce"),
        ("番茄鸡蛋面", "Tomato and Egg Noodles"),
        ("芒果椰子冰沙", "Mango Coconut Smoothie"),
        ("鱼香肉丝盖饭", "Shredded Pork in Spicy Garlic Sauce over Rice"),
        ("鲈鱼片", "Sliced Sea Bass"),
        ("鸭舌", "Duck Tongue"),
        ("炸鸡腿", "Deep-fried Chicken Legs"),
        ("橙汁排骨", "Pork Ribs with Orange Juice"),
        ("牛排配薯条", "Steak with French Fries"),
        ("冻柠檬茶", "Iced Lemon Tea"),
        ("萝卜烧肉", "Braised Pork with Radish"),
        ("鸡蛋炒面筋", "Stir-fried Eggs with Wheat Gluten"),
        ("仙草冻", "Grass Jelly"),
        ("肥东咸鸭", "Feidong Cured Duck"),
        ("张记烧鹅", "Zhangji Roast Goose"),
    ],
)
def test_unlisted_name_reads_as_menu_english(lexicon, name, expected):
    assert lexicon.describe_dish(name).en == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("12. 虾饺（4只）", "Steamed Shrimp Dumplings (4 pcs)"),
        ("烧鹅半只", "Roast Goose (Half)"),
        ("酸辣汤大份", "Hot and Sour Soup (Large)"),
        ("B餐：卤肉饭", "Braised Pork Rice (Set B)"),
        ("三杯鸡", "Three-cup Chicken"),
        ("蛋炒饭(不要葱", "Egg Fried Rice (Without Scallions)"),
    ],
)
def test_notes_and_quantities_follow_the_name(lexicon, name, expected):
    assert lexicon.describe_dish(name).en == expected


@pytest.mark.parametrize("name", ["宮保雞丁", "宫 保 鸡 丁", "【宫保鸡丁】", "３、宫保鸡丁"])
def test_printed_variant_equals_the_plain_name(lexicon, name):
    assert lexicon.describe_dish(name) == lexicon.describe_dish("宫保鸡丁")


def test_ingredients_come_from_the_recipe(lexicon):
    assert lexicon.describe_dish("蚂蚁上树").ingredients[:2] == ["glass noodles", "pork"]


def test_unknown_word_uses_the_dictionary(lexicon):
    assert lexicon.describe_dish("红烧孔雀").en == "Braised Peacock in Soy Sauce"
