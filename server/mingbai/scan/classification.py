"""Auto mode: chooses the kind of a scan from cheap evidence in its text and layout."""

import re

from mingbai.lexicon.app_screens import find_screen
from mingbai.lexicon.app_terms import MAIN_IMPORTANCE, AppTerm, extract_han, load_app_lexicon
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.scan.landmark.interpreter import is_landmark_plaque
from mingbai.scan.page import Page
from mingbai.scan.payment.evidence import Evidence, find_evidence
from mingbai.scan.payment.own_code import shows_own_payment_code
from mingbai.scan.schemas import ScanKind
from mingbai.scan.screenshot.layout import find_status_bar
from mingbai.scan.screenshot.splitting import split_controls

# Lines beyond this many add time but no evidence.
MAX_DISH_SAMPLE_SIZE = 40
MIN_DISH_NAME_LENGTH = 2
MIN_DISH_SCORE = 0.5
MIN_DISH_COUNT = 3
MIN_DISH_SHARE = 0.3
# Prices are evidence too, so a page that has them needs fewer dishes.
MIN_PRICE_COUNT = 2
MIN_PRICED_DISH_COUNT = 2
MIN_PRICED_DISH_SHARE = 0.15

# Each control or wording that only apps have adds 1 to the score, and so does a main action.
MIN_APP_SCORE = 3
STATUS_BAR_SCORE = 2
PHONE_SHAPE_SCORE = 1
KNOWN_SCREEN_SCORE = 1
MIN_PHONE_ASPECT_RATIO = 1.7
# With fewer controls, a screenshot that lists dishes is a picture of a menu.
MIN_ORDERING_CONTROL_COUNT = 2
# On a longer page, a weak or generic payment message is incidental.
MAX_MESSAGE_SCREEN_LINE_COUNT = 25

_APP_WORDING_PATTERN = re.compile(
    "请输入|请选择|请填写|点击|订单|《.{0,8}(?:协议|政策)》|[Pp]assword"
)
_PRICE_PATTERN = re.compile(
    r"[¥$]\s*\d|\d\s*[元块]|\d/[\u3400-\u9fff]|(?:^|[\u3400-\u9fff\s.])\d{1,3}(?:\.\d\d?)?$|时价"
)
_FOOD_LABEL_PATTERN = re.compile(r"配料表|营养成分|致敏(?:物质|原)|保质期|净含量|生产许可")
# Ingredient lists and prohibitions name foods too.
_FOOD_NOTICE_PATTERN = re.compile(r"^\W*(?:配料|原料|成分)\s*[:】\]]|禁止|严禁|请勿|不得")
_PAYMENT_TOPIC_PATTERN = re.compile(
    r"支付(?!宝)|付[款钱]|交易|收[款钱银]|退款|转账|扣[款费]|余额|零钱|银[行联]|[外发绑用]卡|二维码已|"
    r"商[家户].{0,6}参数|商户号|订单(?:已|处理|号重复|信息有)|验签|充值|缴费|指纹|押金已|承兑|"
    r"安全验证,|url未注册|mch_?id|\(ali|pay|transaction|refund|balance",
    re.IGNORECASE,
)
_PAID_TAGS = ("已支付", "已付款")
# A notice at a counter or a machine uses the words of a payment error.
_PREMISES_PATTERN = re.compile(
    "本(?:店|站|机|馆|窗口|餐厅|酒店|景区|停车场)|请到|欢迎使用|自助银行"
)


def classify_kind(page: Page) -> ScanKind:
    texts = [line.normalized_text.strip() for line in page.lines]
    controls = _find_app_controls(page)
    control_score = _score_controls(controls, texts)
    is_app = control_score + _score_screen_frame(page, texts) >= MIN_APP_SCORE
    if not is_app and any(map(_FOOD_LABEL_PATTERN.search, texts)):
        return "sign"
    has_payment_topic = _PAYMENT_TOPIC_PATTERN.search("\n".join(texts).replace(" ", ""))
    evidence = find_evidence(page) if has_payment_topic else []
    is_ordering_screen = is_app and len(controls) >= MIN_ORDERING_CONTROL_COUNT
    if not is_ordering_screen and _is_menu(texts):
        is_receipt = any(item.message.is_completion for item in evidence)
        return "payment" if is_receipt else "menu"
    if _is_payment_result(evidence, texts, is_app):
        return "payment"
    if (is_app or control_score > 0) and _is_payment_step(page, evidence, texts):
        return "payment"
    if is_app:
        return "app"
    return "landmark" if is_landmark_plaque(page) else "sign"


def _find_app_controls(page: Page) -> list[AppTerm]:
    """Return the distinct buttons and tabs of `page` that signs and menus do not print."""
    lexicon = load_app_lexicon()
    parts = (part for line in page.lines for part in split_controls(line))
    terms = {lexicon.read_terms(part.normalized_text).exact_term for part in parts}
    return [
        term
        for term in terms
        if term and term.role in ("button", "tab") and not term.is_also_printed
    ]


def _score_controls(controls: list[AppTerm], texts: list[str]) -> int:
    has_main_action = any(term.importance == MAIN_IMPORTANCE for term in controls)
    wording_count = len(set(_APP_WORDING_PATTERN.findall("\n".join(texts))))
    return len(controls) + has_main_action + wording_count


def _score_screen_frame(page: Page, texts: list[str]) -> int:
    return (
        STATUS_BAR_SCORE * bool(find_status_bar(page))
        + PHONE_SHAPE_SCORE * (page.height >= MIN_PHONE_ASPECT_RATIO * page.width)
        + KNOWN_SCREEN_SCORE * bool(find_screen(texts))
    )


def _is_menu(texts: list[str]) -> bool:
    price_count = sum(bool(_PRICE_PATTERN.search(text)) for text in texts)
    if price_count < MIN_PRICE_COUNT and any(map(_FOOD_NOTICE_PATTERN.search, texts)):
        return False
    words = [text for text in texts if len(extract_han(text)) >= MIN_DISH_NAME_LENGTH]
    # A contiguous sample, since every nth line of a table can be the same column.
    start = max(len(words) - MAX_DISH_SAMPLE_SIZE, 0) // 2
    sample = words[start : start + MAX_DISH_SAMPLE_SIZE]
    dish_count = sum(load_dish_lexicon().score_dish_name(text) >= MIN_DISH_SCORE for text in sample)
    if price_count >= MIN_PRICE_COUNT:
        return dish_count >= max(MIN_PRICED_DISH_SHARE * len(sample), MIN_PRICED_DISH_COUNT)
    return dish_count >= max(MIN_DISH_SHARE * len(sample), MIN_DISH_COUNT)


def _is_payment_result(evidence: list[Evidence], texts: list[str], is_app: bool) -> bool:
    """Return whether the page reports how a payment went."""
    results = [
        item
        for item in evidence
        if item.message.outcome != "awaiting"
        and not (item.message.is_hint or item.message.is_title)
    ]
    if completions := [item for item in results if item.message.is_completion]:
        # A ticket or a booking has a "paid" tag, but is about something else.
        is_tag = all(item.paragraph.normalized_text in _PAID_TAGS for item in completions)
        is_list = any(item.message.is_title for item in evidence)
        return not (is_list or (is_tag and _is_other_screen(texts)))
    if not is_app and any(map(_PREMISES_PATTERN.search, texts)):
        return False
    if len(texts) <= MAX_MESSAGE_SCREEN_LINE_COUNT:
        return bool(results)
    return is_app and any(
        _PAYMENT_TOPIC_PATTERN.search(item.paragraph.normalized_text) for item in results
    )


def _is_payment_step(page: Page, evidence: list[Evidence], texts: list[str]) -> bool:
    """Return whether an app screen is there for paying, unlike an order form with a pay button."""
    messages = [item.message for item in evidence]
    if any(message.id == "password_prompt" for message in messages):
        return True
    if _is_other_screen(texts) or any(message.is_title for message in messages):
        return False
    if len(texts) <= MAX_MESSAGE_SCREEN_LINE_COUNT:
        return bool(messages) or shows_own_payment_code(page)
    return any(message.outcome == "awaiting" and not message.is_hint for message in messages)


def _is_other_screen(texts: list[str]) -> bool:
    """Return whether `texts` fit a kind of screen that is not about paying."""
    screen = find_screen(texts)
    return screen is not None and not screen.can_be_payment
