import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.scan.payment.amount import find_amount
from mingbai.scan.rows import group_rows
from tests.support.screens import build_line, build_rows


def read_amount(*rows):
    return find_amount(group_rows(build_rows(rows)))


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["#-25.00", "订单金额|¥28.00", "优惠|-¥3.00"], 25),
        (["#￥|28.00", "完成", "返回", "商品"], 28),
        (["合计|¥28", "实付款|¥25"], 25),
        (["合计：88元", "配送费|¥5"], 88),
        (["确认支付 ¥12.50"], 12.5),
        (["¥30.00", "领5元红包"], 30),
        (["#¥72.00", "标价|US$10.00", "汇率"], 72),
    ],
)
def test_amount_comes_from_the_strongest_evidence(rows, expected):
    assert read_amount(*rows) == expected


@pytest.mark.parametrize(
    "rows",
    [
        [],
        ["¥12.00", "¥18.00"],
        ["#¥30.00", "实付|¥25.00", "完成"],
        ["单笔限额6000元"],
        ["余额|¥3.20"],
        ["#HK$50.00", "完成", "返回"],
        ["#¥0.00", "完成", "返回"],
        ["合计 3件"],
        ["实付|¥28,00"],
        ["交易单号|4200001234202603021234"],
    ],
)
def test_doubtful_amount_is_none(rows):
    assert read_amount(*rows) is None


def test_barely_legible_amount_is_none():
    assert find_amount([[build_line("¥28.00", confidence=0.6)]]) is None


@given(st.integers(1, 99_999_999), st.sampled_from(["¥{:.2f}", "￥{:,.2f}", "{:.2f}元"]))
def test_printed_amount_is_read_back(amount_fen, template):
    assert read_amount("支付金额|" + template.format(amount_fen / 100)) == amount_fen / 100
