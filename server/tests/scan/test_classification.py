import pytest

from mingbai.scan.classification import classify_kind
from tests.support.screens import build_page, build_photo, build_screen

DISH_ROWS = ["拍黄瓜|12元", "回锅肉|38元", "酸辣土豆丝|18元", "蛋炒饭|15元"]


def test_dishes_with_prices_are_a_menu():
    assert classify_kind(build_photo(*DISH_ROWS)) == "menu"


def test_dishes_without_prices_are_a_menu():
    assert classify_kind(build_photo("红烧肉", "糖醋排骨", "西红柿炒蛋")) == "menu"


def test_long_table_with_alternating_names_and_prices_is_a_menu():
    rows = [row.replace("元", "元/份") for row in DISH_ROWS] * 15
    assert classify_kind(build_photo("菜单", *rows)) == "menu"


def test_menu_headings_are_not_app_tabs():
    assert classify_kind(build_photo("凉菜|热菜|主食|饮品|套餐", *DISH_ROWS, "外卖|电话")) == "menu"


def test_screenshot_of_a_menu_is_a_menu():
    assert classify_kind(build_screen(*DISH_ROWS)) == "menu"


def test_payment_footnote_does_not_change_a_menu():
    assert classify_kind(build_photo(*DISH_ROWS, "暂不支持信用卡支付")) == "menu"


@pytest.mark.parametrize(
    "rows",
    [
        ["配料：小麦粉、白砂糖、", "花生", "鸡蛋", "牛奶"],
        ["禁止携带", "苹果", "牛肉", "海鲜", "鸡蛋"],
        ["杭州东站|G7502|南京南站", "¥117.5元|二等座", "限乘当日当次车", "退票|改签"],
        ["15:30", "车次|终到站|检票口|状态", "G11|上海虹桥|12|正在检票", "G13|南京南|13|候车"],
        ["卫生间|医院", "停车场|地铁站", "银行|药店"],
        ["成人票|60元", "学生票|30元"],
        ["兰州牛肉面"],
        ["本店暂不支持信用卡"],
        ["停车收费", "请在15分钟内支付"],
        ["门诊缴费|报告查询", "当日挂号|缴费"],
        ["余额不足请到客服中心充值"],
    ],
    ids=[
        "ingredient list",
        "prohibited foods",
        "ticket",
        "departure board",
        "directions",
        "admission prices",
        "storefront",
        "accepted cards",
        "parking fee",
        "hospital directory",
        "fare gate notice",
    ],
)
def test_printed_notice_is_a_sign(rows):
    assert classify_kind(build_photo(*rows)) == "sign"


def test_plaque_is_a_landmark():
    assert classify_kind(build_photo("太和殿")) == "landmark"


def test_page_without_text_is_a_sign():
    assert classify_kind(build_page()) == "sign"


@pytest.mark.parametrize(
    "rows",
    [
        ["北京|上海", "查询车票", "首页|订单|我的"],
        ["确认订单", "堂食|打包", "回锅肉|¥38", "备注", "合计 ¥38|去支付"],
        ["我的", "待付款|待发货|待收货", "我的钱包", "设置"],
        ["支付宝登录", "密码错误", "忘记密码"],
        ["检票口 12A", "二等座|已支付", "变更到站|改签|退票"],
    ],
    ids=["train search", "order form", "account page", "sign-in error", "paid ticket"],
)
def test_screen_with_controls_is_an_app(rows):
    assert classify_kind(build_screen(*rows)) == "app"


def test_cropped_screen_with_many_controls_is_an_app():
    assert classify_kind(build_photo("获取验证码", "登录", "忘记密码|注册")) == "app"


@pytest.mark.parametrize(
    "rows",
    [
        ["支付成功", "#¥28.00", "完成"],
        ["该卡不支持当前支付", "知道了"],
        ["收银台", "#¥88.00", "确认支付"],
        ["确认订单", "备注", "提交订单", "请输入支付密码"],
        ["向商家付款", "点击可查看付款码数字"],
    ],
    ids=["result", "error", "checkout", "password prompt", "own code"],
)
def test_payment_screen_is_a_payment(rows):
    assert classify_kind(build_screen(*rows)) == "payment"


def test_cropped_order_form_is_an_app():
    assert classify_kind(build_photo("填写订单", "请输入姓名", "提交订单")) == "app"


def test_checkout_on_a_web_page_is_a_payment():
    assert classify_kind(build_photo("订单号：20240302", "请使用微信扫一扫完成支付")) == "payment"


def test_paid_receipt_with_dishes_is_a_payment():
    assert classify_kind(build_photo(*DISH_ROWS, "支付成功")) == "payment"
