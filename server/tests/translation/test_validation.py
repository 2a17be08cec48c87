import pytest

from mingbai.translation.validation import find_translation_fault


@pytest.mark.parametrize(
    ("english", "chinese"),
    [
        ("Sorry, I cannot eat peanuts or shrimp.", "对不起，我不能吃花生，也不能吃虾。"),
        ("Is there sesame in it?", "里面有没有芝麻？"),
        ("This is sugar-free.", "这个不含糖。"),
        ("It is 1,500 yuan in total.", "一共一千五百元。"),
        ("It is 3.5 yuan per jin.", "三块五一斤。"),
        ("Everything is 20% off.", "全场八折。"),
        ("Train G1372 leaves at 3:30 pm.", "G1372次列车下午三点半出发。"),
        ("It closes at 17:00.", "下午五点关门。"),
        ("We arrive on Wednesday, March 5.", "我们3月5日星期三到。"),
        ("Take it twice a day.", "每天服用两次。"),
        ("I had a sandwich in Sichuan.", "我在四川吃了三明治。"),
        ("The eggplant and the cake were very good.", "茄子和蛋糕十分不错。"),
        ("The shop doesn't open until ten.", "这家店十点才开门。"),
        ("No, I'm not allergic.", "我不过敏。"),
        ("It's spicy, isn't it?", "很辣，对吧？"),
        ("My phone is dead.", "我的手机没电了。"),
        ("Have you eaten yet?", "你吃饭了没有？"),
        ("No peanuts, sesame or shrimp.", "不要花生，不要芝麻，不要虾。"),
        ("It has no peanuts but is cooked in peanut oil.", "没有花生，但是用花生油炒的。"),
        ("Peanuts are something I cannot eat.", "我不能吃花生。"),
        ("There is a discount of 15%.", "打八五折。"),
        ("It's half price.", "打五折。"),
    ],
)
def test_faithful_translation_is_accepted_in_both_directions(english, chinese):
    assert find_translation_fault(english, chinese, "en") is None
    assert find_translation_fault(chinese, english, "zh") is None


@pytest.mark.parametrize(
    ("source", "target", "language", "expected"),
    [
        ("I don't eat pork.", "我吃猪肉。", "en", "negation lost"),
        ("Sorry, I don't eat pork.", "对不起，我吃猪肉。", "en", "negation lost"),
        ("I don't eat pork and I don't drink.", "我不吃猪肉，我喝酒。", "en", "negation lost"),
        ("我对花生不过敏。", "I am allergic to peanuts.", "zh", "negation lost"),
        ("里面有花生。", "There are no peanuts in it.", "zh", "negation invented"),
        ("没有花生。", "It has peanuts or so.", "zh", "negation lost"),
        ("一千五。", "1005.", "zh", "number lost"),
        ("两百五。", "205.", "zh", "number lost"),
        ("打八折。", "It is 80% off.", "zh", "number lost"),
        ("I want tickets.", "我要三张票。", "en", "number invented"),
        ("Take train G1372.", "乘坐G1327次列车。", "en", "code lost"),
        ("这条鱼三斤。", "This fish is 3 kg.", "zh", "jin lost"),
        ("一共50元。", "It is $50 in total.", "zh", "dollar invented"),
        ("I am allergic to cashews.", "我对花生过敏。", "en", "cashew lost"),
        ("里面有虾。", "It has shrimp and peanuts.", "zh", "peanut invented"),
        ("Where is it?", "Where is it?", "en", "echo"),
        ("你好。", "Hello hello hello hello hello hello", "zh", "repetition"),
        ("你好。", "", "zh", "empty"),
        (
            "好。",
            "This page was last edited by a member of our team on a sunny day.",
            "zh",
            "length",
        ),
    ],
)
def test_unfaithful_translation_is_rejected(source, target, language, expected):
    assert find_translation_fault(source, target, language) == expected


@pytest.mark.parametrize(
    ("english", "chinese"),
    [
        ("It has peanuts but no sesame.", "没有花生，但是有芝麻。"),
        ("It is spicy, but it has no peanuts.", "不辣，但是有花生。"),
        ("It is 14, not 40.", "不是十四，是四十。"),
        ("It has peanuts and tastes bad.", "没有花生，味道很差。"),
        ("This is gluten-free.", "这个含麸质。"),
        ("Take three pills twice a day.", "每天三次，每次两片。"),
        ("Take it before meals.", "饭后服用。"),
        ("Turn left.", "右转。"),
        ("The train leaves at 8 a.m.", "火车晚上八点出发。"),
    ],
)
def test_reversed_meaning_is_rejected_in_both_directions(english, chinese):
    assert find_translation_fault(english, chinese, "en").endswith("reversed")
    assert find_translation_fault(chinese, english, "zh").endswith("reversed")


@pytest.mark.parametrize(
    ("source", "target", "expected"),
    [
        ("可能有花生。", "It has peanuts.", "possibility lost"),
        ("除了猪肉我都吃。", "I eat pork.", "except lost"),
        ("里面有芝麻？", "There is sesame in it.", "question lost"),
    ],
)
def test_lost_qualifier_is_rejected(source, target, expected):
    assert find_translation_fault(source, target, "zh") == expected
