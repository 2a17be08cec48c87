import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("配料：小麦粉、全脂乳粉、鸡蛋", {"gluten": "named", "dairy": "named", "egg": "named"}),
        ("配料：水、酿造酱油", {"soy": "named", "gluten": "usual"}),
        ("配料：猪肉", {"pork": "named", "meat": "named"}),
        ("配料：水、乳酸钠、酒石酸、麦芽糖", {}),
        ("不含花生、芝麻，含有牛奶", {"dairy": "named"}),
        ("不含防腐剂含有花生", {"peanut": "named"}),
        ("不加冰牛奶", {"dairy": "named"}),
        ("无蔗糖、鸡蛋", {"egg": "named"}),
        (
            "可能含有花生和芝麻。含有牛奶",
            {"peanut": "possible", "sesame": "possible", "dairy": "named"},
        ),
        ("此生产线也加工含有蛋类的产品", {"egg": "possible"}),
        ("可能含有芝麻和牛奶", {"sesame": "possible", "dairy": "possible"}),
        ("配料：小麦和牛肉", {"gluten": "named", "beef": "named", "meat": "named"}),
        ("可能含有花生，含有牛奶", {"peanut": "possible", "dairy": "named"}),
        ("配料：糖（可能含有花生）、牛奶", {"peanut": "possible", "dairy": "named"}),
        (
            "可能含有坚果（腰果）、牛奶",
            {"tree_nut": "possible", "peanut": "possible", "dairy": "possible"},
        ),
        ("本品与含有花生的产品共用生产线", {"peanut": "possible"}),
        ("配料：水、牛磺酸、安赛蜜、焦糖色、聚甘油蓖麻醇酸酯", {}),
        ("配料：豆奶粉", {"soy": "named"}),
        ("配料：鸡蛋白粉", {"egg": "named"}),
        ("配料：大豆分离蛋白", {"soy": "named"}),
        ("配料：微量元素、牛奶", {"dairy": "named"}),
        ("配料：动物油脂", {"meat": "named", "pork": "possible", "beef": "possible"}),
        ("不能保证不含花生", {"peanut": "possible"}),
    ],
)
def test_statement_gives_its_cues(lexicon, text, expected):
    assert {cue.tag: cue.likelihood for cue in lexicon.find_ingredient_cues(text)} == expected
