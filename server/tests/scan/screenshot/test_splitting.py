from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.scan.page import TextLine
from mingbai.scan.screenshot.splitting import split_controls
from tests.support.screens import build_line


def get_texts(line):
    return [part.text for part in split_controls(line)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("首页 订单 我的", ["首页", "订单", "我的"]),
        ("忘记密码|注册", ["忘记密码", "注册"]),
        ("全部待付款待收货", ["全部", "待付款", "待收货"]),
        ("合计 ¥28 去支付", ["合计 ¥28", "去支付"]),
    ],
)
def test_joined_controls_are_split(text, expected):
    assert get_texts(build_line(text)) == expected


@pytest.mark.parametrize("text", ["确 定", "新品推荐", "查询退款结果", "支付失败， 请重试"])
def test_one_phrase_is_not_split(text):
    assert get_texts(build_line(text)) == [text]


def test_wide_gap_splits_a_line_between_its_characters():
    line = TextLine("取消确定", 100, 0, 500, 40, character_centers=(120, 160, 440, 480))
    parts = split_controls(line)
    assert [(part.text, part.left, part.right) for part in parts] == [
        ("取消", 100, 300),
        ("确定", 300, 500),
    ]


@given(st.lists(st.sampled_from(["首页", "我的", "支付", "的", " ", "|", "¥2", "㊣"]), min_size=1))
def test_parts_keep_every_character_in_order(tokens):
    line = build_line("".join(tokens))
    parts = split_controls(line)
    separators = str.maketrans("", "", " |")
    assert "".join(part.text for part in parts).translate(separators) == line.text.translate(
        separators
    )
    assert all(left.right <= right.left for left, right in pairwise(parts))
