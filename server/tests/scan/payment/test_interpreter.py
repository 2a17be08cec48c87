import pytest

from mingbai.scan.payment.interpreter import interpret_payment
from mingbai.scan.payment.own_code import OWN_CODE_WARNING
from tests.support.screens import GLOSS_CONTEXT, build_screen


def scan_rows(*rows):
    return interpret_payment(build_screen(*rows), GLOSS_CONTEXT)


def test_failure_has_a_title_options_and_a_card():
    result = scan_rows("支付失败", "该商户不支持国际卡", "知道了")
    assert (result.payment.status, result.title) == ("failed", "Foreign cards aren't accepted here")
    assert result.next_steps[0].startswith("Let them scan your code.")
    assert result.card_id == "payment-foreign-card-failed"


def test_message_and_controls_are_labeled():
    message, button = scan_rows("该商户不支持国际卡", "知道了").labels
    assert (message.role, button.role) == ("message", "button")
    assert "international cards" in message.explanation


def test_glossed_message_is_explained_by_its_title():
    [label] = scan_rows("魑魅魍魉存在风险").labels
    assert label.is_word_by_word
    assert label.explanation.startswith("A security check stopped the payment.")


def test_pay_button_keeps_its_warning():
    [label] = scan_rows("#¥50.00", "确认支付").labels
    assert "spends money" in label.warning


def test_receipt_has_an_amount_and_facts():
    result = scan_rows(
        "#-25.00",
        "当前状态|支付成功",
        "商户全称|老王面馆",
        "支付方式|零钱 >",
        "交易单号|4200001234|复制",
    )
    assert result.payment.amount_cny == 25
    assert {fact.name: fact.value for fact in result.facts} == {
        "Payee": "老王面馆",
        "Payment method": "WeChat balance",
        "Transaction number": "4200001234",
    }


@pytest.mark.parametrize("rows", [["你好"], ["支付成功", "支付失败"], ["向商家付款"]])
def test_unknown_status_starts_with_the_bill_list(rows):
    result = scan_rows(*rows)
    assert result.payment.status == "unknown"
    assert "bill list" in result.next_steps[0]


@pytest.mark.parametrize(
    "rows", [["点击可查看付款码数字"], ["付款", "1345 6789 0123 456789"], ["付钱", "2881 ******"]]
)
def test_own_payment_code_is_warned_about(rows):
    assert OWN_CODE_WARNING in scan_rows(*rows).next_steps[:2]


def test_own_payment_code_label_keeps_its_warning():
    [label] = scan_rows("点击可查看付款码数字").labels
    assert "Never share" in label.warning


def test_list_of_payments_has_no_amount():
    assert scan_rows("账单", "支出¥356.00").payment.amount_cny is None


def test_order_number_is_not_a_payment_code():
    assert OWN_CODE_WARNING not in scan_rows("支付成功", "134567890123456789").next_steps


def test_payment_code_digits_are_not_returned():
    assert "6789" not in scan_rows("向商家付款", "1345 6789 0123 456789").model_dump_json()


def test_screen_without_chinese_has_zero_confidence():
    assert scan_rows("Hello").confidence == 0
