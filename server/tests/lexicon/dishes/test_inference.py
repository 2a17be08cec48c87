import pytest


@pytest.mark.parametrize(
    ("name", "tag", "expected"),
    [
        ("腰果虾仁", "shellfish", "named"),
        ("宫保鸡丁", "meat", "named"),
        ("宫保鸡丁", "peanut", "usual"),
        ("招牌夫妻肺片拌面", "peanut", "usual"),
        ("麻婆豆腐", "pork", "usual"),
        ("麻婆豆腐", "beef", "possible"),
        ("红烧带鱼", "gluten", "usual"),
        ("红烧带鱼", "alcohol", "usual"),
        ("香菇肉片", "pork", "usual"),
        ("鱿鱼肉丝", "pork", "usual"),
        ("清炒芥兰", "pork", "possible"),
        ("炒豆苗", "soy", "possible"),
        ("炒牛肚", "soy", "usual"),
        ("清汤羊肉拉面", "soy", "usual"),
        ("青菜面", "pork", "possible"),
        ("猪红汤", "blood", "named"),
        ("Lobster沙拉", "shellfish", "named"),
    ],
)
def test_cue_has_its_likelihood(get_cues, name, tag, expected):
    assert get_cues(name)[tag] == expected


@pytest.mark.parametrize(
    ("name", "tag"),
    [
        ("牛油果沙拉", "beef"),
        ("肉桂卷", "meat"),
        ("鸡腿菇", "meat"),
        ("蟹味菇", "shellfish"),
        ("鱼香肉丝", "fish"),
        ("驴打滚", "meat"),
        ("白灼鱿鱼", "fish"),
        ("鸡肉丝", "pork"),
        ("凉拌海带", "pork"),
        ("黄瓜汁", "soy"),
        ("水煮蛋", "spicy"),
        ("羊肉拉面", "pork"),
        ("椒盐鱿鱼", "pork"),
    ],
)
def test_misleading_name_lacks_cue(get_cues, name, tag):
    assert tag not in get_cues(name)


@pytest.mark.parametrize("name", ["清炒芥兰", "茶树菇乳鸽汤", "山药粥", "蒸南瓜"])
def test_dish_without_soy_sauce_lacks_soy_and_gluten(get_cues, name):
    assert not get_cues(name).keys() & {"soy", "gluten"}


@pytest.mark.parametrize(
    ("name", "tag"), [("干锅菜花", "pork"), ("菠菜果仁", "sesame"), ("招牌蛋花紫菜汤", "shellfish")]
)
def test_variant_of_a_named_dish_has_its_usual_cue(get_cues, name, tag):
    assert get_cues(name)[tag] == "usual"


def test_rival_segmentation_adds_a_possible_cue(get_cues):
    assert get_cues("豆花生菜")["peanut"] == "possible"


def test_description_adds_named_cues(get_cues):
    assert get_cues("招牌炒饭", "虾仁、腰果")["tree_nut"] == "named"


def test_chance_match_in_a_description_is_not_named(get_cues):
    assert get_cues("绿豆汤", "清凉到脚")["meat"] == "possible"


@pytest.mark.parametrize(
    ("name", "tag"),
    [("宫保鸡丁(不含花生)", "peanut"), ("素馄饨", "pork"), ("担担面(不辣)", "spicy")],
)
def test_denied_usual_cue_stays_possible(get_cues, name, tag):
    assert get_cues(name)[tag] == "possible"


def test_denial_keeps_a_named_cue(get_cues):
    assert get_cues("老醋花生(不含花生)")["peanut"] == "named"
