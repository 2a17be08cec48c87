import pytest


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("宫保鸡丁", "gōngbǎo jīdīng"),
        ("西红柿炒鸡蛋", "xīhóngshì chǎo jīdàn"),
        ("莲藕排骨汤", "lián'ǒu páigǔ tāng"),
        ("狮子头", "shīzitóu"),
        ("虾饺4只", "xiājiǎo 4 zhī"),
        ("雪碧330ml", "xuěbì 330ml"),
        ("", ""),
    ],
)
def test_pinyin_is_grouped_by_component(lexicon, name, expected):
    assert lexicon.describe_dish(name).pinyin == expected


def test_pinyin_follows_the_corrected_name(lexicon):
    assert lexicon.describe_dish("腰果虫下仁").pinyin == "yāoguǒ xiārén"
