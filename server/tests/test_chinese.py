import pytest

from mingbai.chinese import convert_to_pinyin, normalize_chinese, romanize_name


def test_normalize_chinese_simplifies_and_narrows():
    assert normalize_chinese("蝦仁２８元") == "虾仁28元"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("西安", "xī'ān"),
        ("天安门", "tiān'ānmén"),
        ("宫保鸡丁", "gōngbǎo jīdīng"),
        ("重庆", "chóngqìng"),
        ("厦门", "xiàmén"),
        ("馄饨", "húntun"),
        ("炸鸡", "zhájī"),
        ("毛肚", "máodǔ"),
        ("绿茶", "lǜchá"),
        ("多少钱？", "duōshao qián"),
        ("謝謝，再見。", "xièxie, zàijiàn"),
        ("A2出口", "A2 chūkǒu"),
        ("Exit A2", ""),
    ],
)
def test_convert_to_pinyin(text, expected):
    assert convert_to_pinyin(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("不辣", "bú là"),
        ("我不吃", "wǒ bù chī"),
        ("对不起", "duìbuqǐ"),
        ("一个", "yígè"),
        ("一杯水", "yìbēi shuǐ"),
        ("一只鸡，只要半份", "yìzhī jī, zhǐyào bànfèn"),
        ("第一次", "dìyīcì"),
        ("一号线", "yīhàoxiàn"),
        ("我得去银行", "wǒ děi qù yínháng"),
    ],
)
def test_pinyin_follows_the_neighboring_syllables(text, expected):
    assert convert_to_pinyin(text) == expected


def test_spell_name_has_no_tones():
    assert romanize_name("延安") == "Yan'an"
