import pytest
from hypothesis import given
from hypothesis import strategies as st

from mingbai.lexicon.payment_messages import load_payment_messages
from mingbai.scan.payment.evidence import find_evidence
from mingbai.scan.payment.verdict import STATUS_BY_OUTCOME, decide_message
from tests.support.screens import build_line, build_page, build_screen

EXAMPLES_BY_MESSAGE_ID = {
    "deposit_returned": "押金已退还",
    "partly_refunded": "已部分退款",
    "refunded": "已全额退款",
    "already_paid": "该订单已支付，请勿重复支付",
    "automatic_charge": "自动扣款成功",
    "transfer_completed": "对方已收款",
    "money_received": "收款成功",
    "top_up_completed": "充值成功",
    "payment_completed": "恭喜您，订单支付成功！",
    "foreign_card_transfer": "国际卡暂不支持转账",
    "foreign_card_unsupported": "该商户不支持使用国际卡付款",
    "credit_card_unsupported": "对方不支持信用卡收款",
    "card_type_unsupported": "该卡不支持当前支付",
    "merchant_limit": "商户收款额度超限",
    "daily_limit": "买家付款日限额超限",
    "single_limit": "金额超过单笔限额",
    "payer_limit": "已达到年度支付上限",
    "card_funds": "你的银行卡可用余额不足",
    "insufficient_balance": "零钱不足",
    "card_expired": "银行卡已过期",
    "card_blocked": "该卡已被冻结",
    "card_details": "CVV 错误",
    "bank_verification": "3DS验证失败",
    "online_payment_disabled": "该卡未开通网上支付",
    "issuer_declined": "交易被拒绝，请联系发卡行",
    "card_link_failed": "绑卡失败",
    "no_method": "没有可用的付款方式",
    "payee_restricted": "对方账户异常",
    "fraud_warning": "该交易涉嫌诈骗",
    "account_restricted": "你的账户已被限制",
    "risk_control": "当前交易存在风险",
    "document_expired": "证件已过期",
    "identity_mismatch": "身份信息不一致",
    "identity_required": "请先完成实名认证",
    "password_locked": "密码错误次数过多",
    "wrong_password": "支付密码错误",
    "wrong_verification_code": "验证码不正确",
    "payment_code_expired": "付款码已失效",
    "qr_code_expired": "二维码已过期",
    "qr_code_unreadable": "无法识别该二维码",
    "saved_image_refused": "不支持从相册识别",
    "region_unsupported": "你所在的地区暂不支持",
    "method_unsupported": "请更换付款方式",
    "too_many_attempts": "操作过于频繁",
    "merchant_setup": "商家参数格式有误",
    "account_mismatch": "下单账号与支付账号不一致",
    "wrong_app": "请在微信外打开订单",
    "invalid_amount": "金额不正确",
    "app_outdated": "微信版本过低",
    "maintenance": "银行维护中",
    "order_expired": "订单已超时",
    "order_missing": "订单不存在",
    "order_closed": "订单已撤销",
    "payment_canceled": "用户取消支付",
    "payment_failed": "未支付成功",
    "security_notice": "为保障资金安全",
    "payment_refused": "暂时无法向该用户付款",
    "refund_in_progress": "退款处理中",
    "transfer_not_accepted": "待对方确认收款",
    "wallet_prompt_open": "用户支付中，需要输入密码",
    "processing": "正在支付…",
    "password_prompt": "请输入支付密码",
    "bank_approval": "请在银行App中确认",
    "auto_debit_agreement": "同意协议并开通",
    "deposit_request": "支付押金",
    "leave_prompt": "是否放弃本次付款",
    "scan_prompt": "请使用微信扫一扫",
    "unpaid_order": "请在14:59内完成支付",
    "checkout": "确认支付 ¥88.00",
    "amount_entry": "添加备注",
    "result_question": "请确认微信支付是否已完成",
    "result_unknown": "支付结果未知",
    "bank_error": "银行系统异常",
    "system_timeout": "系统超时",
    "charged_without_order": "已扣款，订单未生成",
    "refund_failed": "退款失败",
    "possible_duplicate": "你刚支付过一笔相同金额的订单",
    "own_payment_code": "向商家付款",
    "receiving_code": "推荐使用微信支付",
    "network_error": "网络不给力",
    "system_busy": "系统繁忙",
    "order_placed": "下单成功",
    "card_slip": "银联POS签购单",
    "bill_list": "交易记录",
}


def get_status(page):
    return STATUS_BY_OUTCOME[decide_message(find_evidence(page)).outcome]


@pytest.mark.parametrize("message", load_payment_messages(), ids=lambda message: message.id)
def test_each_message_is_reported_for_its_example(message):
    page = build_screen(EXAMPLES_BY_MESSAGE_ID[message.id])
    assert decide_message(find_evidence(page)).id == message.id


@pytest.mark.parametrize(
    "rows",
    [
        ["当前状态|支付成功"],
        ["交易状态：交易成功"],
        ["支 付 成 功"],
        ["轉賬成功"],
        ["Payment Successful"],
        ["支付成功 ¥28.00"],
        ["付款成功，等待商家发货"],
        ["收银台", "支付成功", "领5元红包|去领取"],
        ["支付成功", "如支付失败，请联系客服"],
        ["支付成功", "支付失败？点此反馈"],
        ["账单|账单详情", "交易成功"],
        ["×|全部账单", "#-19.90", "当前状态|支付成功"],
        ["交易状态|成功"],
        ["V 支付成功"],
        ["Status|Transaction successful"],
        ["支付成功", "本平台不会以交易失败为由联系您"],
        ["支付成功", "指纹支付"],
        ["提交订单|付款成功|等待收货", "03-02 10:11|03-02 10:12|"],
        ["买家已付款", "等待付款|2026-03-02 10:11"],
    ],
)
def test_stated_success_is_succeeded(rows):
    assert get_status(build_screen(*rows)) == "succeeded"


@pytest.mark.parametrize(
    "rows",
    [
        ["支付成功后可领取优惠券"],
        ["支付成功立减5元"],
        ["支付成功，即可参与抽奖"],
        ["支付成功，送10元优惠券"],
        ["若支付成功，请勿重复支付"],
        ["是否支付成功？"],
        ["已支付？点击刷新"],
        ["未收到支付成功通知"],
        ["请向店员出示支付成功页面"],
        ["退款成功后将通知您"],
        ["我已支付|取消"],
        ["已支付|关闭"],
        ["全部|待支付|已支付|已退款"],
        ["操作成功"],
        ["提交结果|成功"],
        ["已支付|¥0.00"],
        ["已退款：0元"],
        ["消息设置", "支付成功通知"],
        ["购物车|确认订单|支付成功"],
        ["If payment successful, return here"],
    ],
)
def test_mentioned_completion_is_unknown(rows):
    assert get_status(build_screen(*rows)) == "unknown"


@pytest.mark.parametrize(
    "rows",
    [
        ["支付成功", "支付失败"],
        ["支付成功", "立即支付"],
        ["支付失败", "支付处理中"],
        ["支付失败", "系统超时"],
        ["牛肉面|已支付", "小笼包|已取消"],
        ["账单", "地铁|-4.00", "交易成功"],
        ["交易成功", "交易成功", "交易成功"],
    ],
)
def test_conflicting_or_repeated_results_are_unknown(rows):
    assert get_status(build_screen(*rows)) == "unknown"


@pytest.mark.parametrize(("first", "second"), [("支付成功", "后可领取"), ("如果", "支付成功")])
def test_success_in_a_wrapped_sentence_is_unknown(first, second):
    page = build_page(build_line(first, top=600), build_line(second, top=650))
    assert get_status(page) == "unknown"


def test_barely_legible_success_is_unknown():
    assert get_status(build_page(build_line("支付成功", confidence=0.6))) == "unknown"


@given(
    st.sampled_from(["", "订单", "微信"]),
    st.sampled_from(["未", "没有", "如", "若", "是否", "等待", "尚未", "确认"]),
    st.sampled_from(["支付成功", "付款成功", "交易成功", "转账成功", "退款成功"]),
    st.sampled_from(["", "。", "，请返回", " ¥12.00"]),
)
def test_qualified_completion_never_reports_that_money_moved(subject, qualifier, words, ending):
    page = build_screen(subject + qualifier + words + ending)
    assert get_status(page) not in ("succeeded", "refunded")


def test_refund_replaces_the_earlier_success():
    assert get_status(build_screen("已退款", "付款成功")) == "refunded"


def test_requested_refund_is_pending():
    assert get_status(build_screen("已支付", "退款中")) == "pending"


def test_error_over_a_checkout_is_failed():
    assert get_status(build_screen("余额不足", "确认付款")) == "failed"


@pytest.mark.parametrize(
    "row",
    ["零钱|余额不足", "账户余额(余额不足)", "信用卡|该商户不支持信用卡", "花呗|当前交易不支持"],
)
def test_unavailable_method_in_a_checkout_is_pending(row):
    assert get_status(build_screen("选择支付方式", row, "确认支付")) == "pending"


def test_note_under_a_method_in_a_checkout_is_pending():
    method = build_line("余额支付", center_x=200, top=600)
    note = build_line("余额不足，请充值", center_x=200, top=650, height=30)
    assert get_status(build_page(method, note, build_line("确认支付", top=900))) == "pending"


def test_toast_over_a_method_in_a_checkout_is_failed():
    assert get_status(build_screen("微信支付|支付失败|", "确认支付")) == "failed"


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["#退款成功", "退款处理中"], "refunded"),
        (["退款成功|03-05 10:00", "退款处理中|03-04 09:00"], "refunded"),
        (["退款处理中|退款成功", "03-04 09:00|03-05 10:00"], "refunded"),
        (["退款处理中|退款成功", "03-04 09:00|"], "pending"),
        (["银行处理中|03-04 09:00", "退款成功|预计03-07 10:00"], "pending"),
        (["#退款处理中", "退款成功|03-01 10:00"], "pending"),
    ],
)
def test_refund_timeline_reports_its_last_reached_stage(rows, expected):
    assert get_status(build_screen(*rows)) == expected


def test_paid_transfer_that_is_not_accepted_is_pending():
    assert get_status(build_screen("支付成功", "待小李确认收款")) == "pending"


def test_countdown_to_expiration_is_not_a_failure():
    assert get_status(build_screen("距离二维码过期还剩45秒", "请使用微信扫一扫")) == "pending"


def test_explicit_failure_outweighs_a_hint():
    assert get_status(build_screen("系统繁忙，支付失败")) == "failed"
