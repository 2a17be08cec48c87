import pytest

from mingbai.translation.service import TranslationService

SERVICE = TranslationService({})


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("有，不过可以不放", "Yes, but we can leave it out"),
        ("不辣的没有", "There is nothing mild"),
        ("花生没有 虾有", "There are no peanuts, but there is shrimp"),
        ("不是猪肉是牛肉", "It is not pork, it is beef"),
        ("除了这个都有花生", "Everything except this contains peanuts"),
        ("除了花生还有核桃", "Besides peanuts, there are also walnuts"),
        ("我不能保证完全没有花生", "We cannot guarantee that it contains no peanuts at all"),
        ("放花生了", "It contains peanuts"),
        ("不要 放花生", "Do not add peanuts"),
        ("不 里面有鸡蛋", "No, it contains eggs"),
    ],
)
def test_unpunctuated_chinese_keeps_the_scope_of_a_negation(text, expected):
    translation = SERVICE.translate_text(text, "toUser")

    assert (translation.target, translation.method) == (expected, "phrasebook")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I can't eat peanuts shrimp is fine", "我不能吃花生，虾可以"),
        ("I can't eat eggs or drink milk", "我不能吃鸡蛋，也不能喝牛奶"),
        ("I'm not allergic to fish, only to crab", "我对鱼不过敏，只对螃蟹过敏"),
        ("The soup must not have peanuts", "汤里不能有花生"),
        ("Chicken instead of pork", "不要猪肉，换成鸡肉"),
    ],
)
def test_english_keeps_the_scope_of_a_negation(text, expected):
    translation = SERVICE.translate_text(text, "toZh")

    assert (translation.target, translation.method) == (expected, "phrasebook")


@pytest.mark.parametrize(
    ("text", "direction"),
    [("I do not eat pork and drink alcohol.", "toZh"), ("我不敢说一点花生都没有", "toUser")],
)
def test_uncertain_scope_is_labeled_as_a_gloss(text, direction):
    assert SERVICE.translate_text(text, direction).method == "gloss"
