import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.lexicon.numerals import CHINESE_NUMERALS
from mingbai.translation.service import TranslationService
from mingbai.translation.validation import find_translation_fault

SERVICE = TranslationService({})
ALLERGENS = {"peanuts": "花生", "sesame": "芝麻", "shrimp": "虾", "eggs": "鸡蛋", "wheat": "小麦"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("My daughter is severely allergic to cashews.", "我女儿对腰果严重过敏。"),
        ("I'm not allergic to eggs, but I can't have milk.", "我对鸡蛋不过敏，但是我不能喝牛奶。"),
        ("Don't put any peanuts, sesame or shrimp in it.", "请不要放花生、芝麻或虾。"),
        ("Is there peanut oil in the sauce?", "酱里有花生油吗？"),
        ("I can eat fish but not shrimp.", "我可以吃鱼，但是不能吃虾。"),
        ("No, peanuts are fine.", "不，花生可以。"),
        ("We'd like two bowls of noodles.", "我们想要两碗面条。"),
        ("Train G1372 leaves at 3:45 pm.", "G1372次列车下午3点45分出发。"),
        ("It costs 1,500 yuan, 20% off.", "是1500元，打8折。"),
        ("Where's Exit A?", "A出口在哪里？"),
        ("Take me to the Hilton Hotel.", "请带我去Hilton酒店。"),
        ("I need a bigger room.", "我需要大一点的房间。"),
        ("It is spicy?", "很辣吗？"),
        ("I want 宫保鸡丁.", "我要宫保鸡丁。"),
    ],
)
def test_phrasebook_translates_english(text, expected):
    translation = SERVICE.translate_text(text, "toZh")

    assert (translation.target, translation.method) == (expected, "phrasebook")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("这道菜里没有花生。", "This dish has no peanuts in it."),
        ("我不吃猪肉和牛肉。", "I do not eat pork or beef."),
        ("她对海鲜不过敏。", "She is not allergic to seafood."),
        ("我们不收现金，只能用微信。", "We do not accept cash, we accept only WeChat Pay."),
        ("我不知道里面有没有鸡蛋。", "I do not know whether it contains eggs."),
        ("一天三次，一次两片。", "Take two tablets three times a day."),
        ("G1372次列车晚点二十分钟。", "Train G1372 is delayed by 20 minutes."),
        ("D三零五次在五号站台。", "Train D305 is at Platform 5."),
        ("请在这里等我。", "Please wait for me here."),
    ],
)
def test_phrasebook_translates_chinese(text, expected):
    translation = SERVICE.translate_text(text, "toUser")

    assert (translation.target, translation.method) == (expected, "phrasebook")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("一千五", "1500"),
        ("两百五一晚", "250 per night"),
        ("三块五", "3.5 yuan"),
        ("三块五一斤", "3.5 yuan per jin (500 g)"),
        ("十块一斤", "10 yuan per jin (500 g)"),
        ("十块三个", "10 yuan for three"),
        ("三四十块钱", "30 or 40 yuan"),
        ("八折", "20% off"),
        ("八五折", "15% off"),
        ("二两", "2 liang (100 g)"),
        ("一两个", "1 or 2"),
        ("一两二十块", "1 liang (50 g) is 20 yuan"),
        ("三斤二两", "3.2 jin (1.6 kg)"),
        ("半斤", "Half a jin (250 g)"),
        ("下午三点半", "3:30 in the afternoon"),
        ("周五三点零五分", "3:05 on Friday"),
        ("零二一幺二三", "021123"),
    ],
)
def test_chinese_quantities_keep_their_value(text, expected):
    assert SERVICE.translate_text(text, "toUser").target == expected


@pytest.mark.parametrize(
    ("text", "clean_text", "direction"),
    [
        ("I DON’T EAT PORK", "I do not eat pork", "toZh"),
        ("I ain't allergic to soy", "I am not allergic to soy", "toZh"),
        ("where is flight MU 5101", "Where is flight MU5101?", "toZh"),
        ("um, i dont eat pork please", "I do not eat pork", "toZh"),
        ("no peanuts sesame or shrimp", "No peanuts, sesame or shrimp", "toZh"),
        (
            "i am allergic to soy i do not eat tofu",
            "I am allergic to soy, I do not eat tofu",
            "toZh",
        ),
        ("where is train g one three seven two", "Where is train G1372?", "toZh"),
        ("it is two hundred and fifty yuan", "It is ¥250", "toZh"),
        ("wake me up at six thirty", "Wake me up at 6:30", "toZh"),
        ("這個菜裡面有沒有花生", "这个菜里面有花生吗？", "toUser"),
        ("嗯，請問洗手間在哪兒啊", "洗手间在哪里？", "toUser"),
        ("一共２８元", "一共二十八块", "toUser"),
        ("没有牛肉了 鸡肉可以吗", "没有牛肉了，鸡肉可以吗？", "toUser"),
    ],
)
def test_spoken_and_typed_variants_translate_like_clean_text(text, clean_text, direction):
    expected = SERVICE.translate_text(clean_text, direction)

    translation = SERVICE.translate_text(text, direction)

    assert (translation.target, translation.method) == (expected.target, "phrasebook")


@pytest.mark.parametrize(
    "text", ["这里面有花生吗", "这里面有没有花生", "这里面有花生吧", "这个不辣？"]
)
def test_question_stays_a_question(text):
    assert SERVICE.translate_text(text, "toUser").target.endswith("?")


@pytest.mark.parametrize("text", ["Twelve fifty.", "It is fifteen."])
def test_bare_number_is_not_read_as_a_time(text):
    assert "点" not in SERVICE.translate_text(text, "toZh").target


def test_repeated_denial_is_not_a_question():
    assert "?" not in SERVICE.translate_text("没有没有", "toUser").target


@pytest.mark.parametrize(
    ("text", "direction", "expected_parts"),
    [
        ("I'm allergic to papaya.", "toZh", ["对木瓜过敏"]),
        ("No zorblax in my soup!", "toZh", ["不要放zorblax"]),
        ("The volcanoes erupted.", "toZh", ["火山"]),
        ("我买不到不辣的。", "toUser", ["cannot", "something that is not spicy"]),
        ("我不是不想帮你。", "toUser", ["am not", "not want to"]),
        (
            "蒜蓉西兰花没有肉，但是放了蚝油。",
            "toUser",
            ["broccoli", "not have meat", "oyster sauce"],
        ),
        ("未满18周岁不得进入", "toUser", ["under 18 years old", "must not"]),
        ("营业时间：9:00-17:00", "toUser", ["business hours: from 9:00 to 17:00"]),
        ("我叫王大明。", "toUser", ["my name is wang"]),
    ],
)
def test_gloss_keeps_negation_numbers_and_unknown_words(text, direction, expected_parts):
    translation = SERVICE.translate_text(text, direction)

    assert translation.method == "gloss"
    assert [part for part in expected_parts if part not in translation.target.lower()] == []


@pytest.mark.parametrize(
    ("text", "direction"),
    [
        ("你好！", "toZh"),
        ("Hello!", "toUser"),
        ("?!…", "toZh"),
        ("👍 120", "toUser"),
        (" ", "toZh"),
    ],
)
def test_text_with_nothing_to_translate_is_unchanged(text, direction):
    assert SERVICE.translate_text(text, direction).target == text


@pytest.mark.parametrize("digits", ["6222020200112233445", "9" * 400])
@pytest.mark.parametrize(("template", "direction"), [("Card {}", "toZh"), ("卡号{}", "toUser")])
def test_long_digit_sequence_is_unchanged(template, direction, digits):
    assert digits in SERVICE.translate_text(template.format(digits), direction).target


def test_long_unpunctuated_text_loses_nothing():
    assert SERVICE.translate_text("不要花生" * 100, "toUser").target.count("peanut") == 100


def test_pattern_syntax_in_the_input_is_plain_text():
    assert "mw" in SERVICE.translate_text("no ~mw <food>", "toZh").target


def test_line_breaks_and_emoji_are_kept():
    translation = SERVICE.translate_text("Hello 👋\n\nThank you! Goodbye.", "toZh")

    assert translation.target == "你好👋\n\n谢谢！再见。"


def test_abbreviation_does_not_end_a_sentence():
    translation = SERVICE.translate_text("Call me at 5 p.m. tomorrow. Thanks!", "toZh")

    assert translation.target == "明天下午5点请给我打电话。谢谢！"


@pytest.mark.parametrize(("text", "direction"), [("Thank you", "toZh"), ("谢谢", "toUser")])
def test_pinyin_is_of_the_chinese_side(text, direction):
    assert SERVICE.translate_text(text, direction).pinyin == "xièxie"


@pytest.mark.parametrize("text", ["Room No. 98", "Room № 98", "room no 98"])
def test_number_sign_is_not_a_negation(text):
    assert SERVICE.translate_text(text, "toZh").target == "98号房间"


def test_accented_name_keeps_its_space():
    assert "Zoë Müller" in SERVICE.translate_text("Ask for Zoë Müller", "toZh").target


@settings(derandomize=True, max_examples=60, deadline=None)
@given(
    st.sampled_from(
        [
            "I am allergic to {}.",
            "My son is not allergic to {}.",
            "Does this soup contain {}?",
            "She really cannot tolerate {} at all.",
            "Kindly ensure the batter has no {}.",
        ]
    ),
    st.lists(st.sampled_from(list(ALLERGENS)), min_size=1, max_size=4, unique=True),
)
def test_allergen_lists_survive_in_any_sentence(template, allergens):
    text = template.format(" or ".join(allergens).replace(" or", ",", max(len(allergens) - 2, 0)))

    assert find_translation_fault(text, SERVICE.translate_text(text, "toZh").target, "en") is None


@settings(derandomize=True, max_examples=200, deadline=None)
@given(
    st.lists(
        st.sampled_from(
            [
                *"一两三十百万点半块斤折不没有吗请，。？ :%<~😀\n",
                "花生",
                "0",
                "3.5",
                "G12",
                "no ",
                "a ",
            ]
        ),
        min_size=1,
        max_size=12,
    ).map("".join),
    st.sampled_from(["toZh", "toUser"]),
)
def test_any_input_has_a_translation(text, direction):
    assert bool(SERVICE.translate_text(text, direction).target.strip()) == bool(text.strip())


@settings(derandomize=True, max_examples=300, deadline=None)
@given(
    st.text(max_size=30) | st.text(CHINESE_NUMERALS + "点块毛斤折半0. ", max_size=12),
    st.sampled_from(["", "有", "no "]),
    st.sampled_from(["toZh", "toUser"]),
)
def test_arbitrary_text_raises_no_exception(text, prefix, direction):
    assert SERVICE.translate_text(prefix + text, direction).source == prefix + text
