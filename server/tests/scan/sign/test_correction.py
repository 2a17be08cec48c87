import pytest

from mingbai.scan.sign.correction import correct_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("禁止吸姻", "禁止吸烟"),
        ("出囗", "出口"),
        ("消火拴", "消火栓"),
        ("请匆唱歌", "请勿唱歌"),
        ("二楼洗手问", "二楼洗手间"),
        ("失物招颂", "失物招领"),
    ],
)
def test_corrects_a_misread_character(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize("text", ["禁止游戏", "请勿靠右", "人口", "未开放", "八号", "已关闭"])
def test_leaves_text_that_reads_well_as_printed(text):
    assert correct_text(text) is None
