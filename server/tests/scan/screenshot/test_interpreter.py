import pytest

from mingbai.lexicon.app_terms import load_term_groups
from mingbai.scan.screenshot.interpreter import interpret_screenshot
from mingbai.scan.screenshot.ranking import MAX_LABEL_COUNT
from tests.support.screens import GLOSS, GLOSS_CONTEXT, build_line, build_page, build_screen


def scan_rows(*rows):
    return interpret_screenshot(build_screen(*rows), GLOSS_CONTEXT)


def scan_label(text):
    [label] = scan_rows(text).labels
    return label


def get_originals(result):
    return [label.original for label in result.labels]


def test_labels_are_numbered_in_reading_order_without_the_status_bar():
    result = scan_rows("二等座|一等座", "添加乘车人", "提交订单")
    assert [(label.n, label.original) for label in result.labels] == [
        (1, "二等座"),
        (2, "一等座"),
        (3, "添加乘车人"),
        (4, "提交订单"),
    ]


def test_label_explains_what_tapping_does():
    label = scan_label("候补购票")
    assert (label.translation, label.role) == ("Join the waiting list", "button")
    assert "sold out" in label.explanation
    assert not label.is_word_by_word


def build_minor_rows():
    """Return rows of more minor buttons than a result can label."""
    terms = [
        term.zh.split("|")[0]
        for group in load_term_groups()
        if (group.role, group.importance) == ("button", 1)
        for term in group.terms
    ]
    return ["|".join(terms[index : index + 3]) for index in range(0, 36, 3)]


def test_crowded_screen_keeps_its_main_action_within_the_limit():
    result = scan_rows(*build_minor_rows(), "立即支付")
    assert len(result.labels) == MAX_LABEL_COUNT
    assert "立即支付" in get_originals(result)


def test_crowded_screen_keeps_an_unknown_full_width_button():
    assert "开始冲洗" in get_originals(scan_rows(*build_minor_rows(), "开始冲洗"))


def test_crowded_screen_keeps_the_license_plate():
    label = scan_rows(*build_minor_rows(), "京B·12345").labels[-1]
    assert label.translation == "License plate B·12345"


def test_advertisements_get_no_label():
    assert get_originals(scan_rows("广告", "新人专享最高立减20元", "搜索")) == ["搜索"]


def test_control_repeated_in_a_list_gets_one_label():
    assert get_originals(scan_rows("预订", "预订", "预订")) == ["预订"]


def test_wrapped_notice_is_one_label():
    lines = (
        build_line("因设备维修本站电梯今日暂停使用请乘客", top=600),
        build_line("改走楼梯", top=650),
    )
    [label] = interpret_screenshot(build_page(*lines), GLOSS_CONTEXT).labels
    assert (label.original, label.role) == (
        "因设备维修本站电梯今日暂停使用请乘客改走楼梯",
        "message",
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("请输入护照号码", "Enter passport number"),
        ("去支付 ¥28.50", "Pay now ¥28.50"),
        ("满30减5", "¥5 off when you spend ¥30"),
        ("確認訂單", "Confirm order"),
        ("支付方式 >", "Payment method"),
        ("退款", "Request a refund"),
        ("退款待处理", "Refund pending"),
        ("打开", "Open"),
    ],
)
def test_translation_is_composed_from_terms_and_patterns(text, expected):
    assert scan_label(text).translation == expected


def test_longer_text_takes_the_explanation_of_its_head():
    assert scan_label("请输入护照号码").explanation == scan_label("护照号码").explanation


def test_unknown_text_is_marked_word_by_word():
    label = scan_label("魑魅魍魉")
    assert (label.translation.lower(), label.is_word_by_word) == (GLOSS, True)


@pytest.mark.parametrize(
    ("text", "expected_word"),
    [
        ("立即支付", "money"),
        ("使用余额确认支付", "money"),
        ("连续包月", "subscription"),
        ("新人首月9元，到期后自动续费", "subscription"),
        ("微信登录", "shares"),
    ],
)
def test_label_warns_where_it_pays_subscribes_or_shares(text, expected_word):
    assert expected_word in scan_label(text).warning


@pytest.mark.parametrize("text", ["暂不支付", "支付编号", "刷新支付记录", "关闭自动续费"])
def test_label_that_only_mentions_paying_has_no_warning(text):
    assert scan_label(text).warning is None


def test_known_screen_gets_a_title_steps_and_a_card():
    result = scan_rows("姓名", "证件类型|身份证", "证件号码", "保存")
    assert result.title == "Passenger or visitor details"
    assert "passport" in result.next_steps[0]
    assert result.card_id == "help-book-with-passport"


def test_weak_evidence_gets_the_general_title():
    assert scan_rows("设置", "分享").title == "App screen"


def test_last_step_names_the_button_that_spends_money():
    assert scan_rows("备注", "立即支付").next_steps[-1].startswith("Check before you tap number 2.")


def test_own_payment_code_is_the_first_step():
    assert "payment code private" in scan_rows("向商家付款", "零钱").next_steps[0]


@pytest.mark.parametrize("text", ["向商家付款", "点击可查看付款码数字", "2881 ****** 查看数字"])
def test_caption_of_own_payment_code_has_a_warning(text):
    assert "Never share" in scan_label(text).warning


def test_screen_without_chinese_has_zero_confidence():
    result = scan_rows("Settings")
    assert (result.labels, result.confidence) == ([], 0)
