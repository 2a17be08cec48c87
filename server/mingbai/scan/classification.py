"""Auto mode: chooses the kind of a scan from cheap evidence in its text and layout."""

import re

from mingbai.chinese import has_han
from mingbai.lexicon.app_terms import load_app_lexicon
from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.scan.landmark.interpreter import is_landmark_plaque
from mingbai.scan.page import Page
from mingbai.scan.payment.evidence import find_evidence
from mingbai.scan.schemas import ScanKind
from mingbai.scan.screenshot.layout import find_status_bar

# Lines beyond this many add time but no evidence.
MAX_SAMPLE_SIZE = 40
MIN_DISH_SCORE = 0.5
MIN_DISH_COUNT = 3
MIN_DISH_SHARE = 0.3
MIN_PRICED_DISH_SHARE = 0.15
MIN_PHONE_ASPECT_RATIO = 1.7
STATUS_BAR_SCORE = 4
PHONE_SHAPE_SCORE = 2
MIN_APP_SCORE = 5

_PRICE_PATTERN = re.compile(
    r"[¥$]\s*\d|\d\s*(?:元|块|/)|(?:^|[\u3400-\u9fff\s.])\d{1,3}(?:\.\d\d?)?$|时价"
)
_FOOD_LABEL_PATTERN = re.compile(
    r"^配料表?\s*:|^配料表|营养成分|致敏(?:物质|原)|保质期|净含量|生产许可"
)
_PAYMENT_TOPIC_PATTERN = re.compile(
    "支付|付款|付钱|交易|收款|退款|转账|扣款|余额|银行|收银台|二维码已"
)


def classify_kind(page: Page) -> ScanKind:
    texts = [line.normalized_text.strip() for line in page.lines]
    is_app = _compute_app_score(page, texts) >= MIN_APP_SCORE
    if _is_payment(page, texts):
        return "payment"
    if is_app:
        return "app"
    if any(map(_FOOD_LABEL_PATTERN.search, texts)):
        return "sign"
    if _is_menu(texts):
        return "menu"
    return "landmark" if is_landmark_plaque(page) else "sign"


def _compute_app_score(page: Page, texts: list[str]) -> int:
    terms = {load_app_lexicon().read_terms(text).exact_term for text in texts}
    control_count = sum(term.role in ("button", "tab") for term in terms if term)
    is_phone_shaped = page.height >= MIN_PHONE_ASPECT_RATIO * page.width
    return (
        STATUS_BAR_SCORE * bool(find_status_bar(page))
        + PHONE_SHAPE_SCORE * is_phone_shaped
        + control_count
    )


def _is_payment(page: Page, texts: list[str]) -> bool:
    if not any(map(_PAYMENT_TOPIC_PATTERN.search, texts)):
        return False
    return any(not item.message.is_hint for item in find_evidence(page))


def _is_menu(texts: list[str]) -> bool:
    han_texts = list(filter(has_han, texts))
    sample = han_texts[:: len(han_texts) // MAX_SAMPLE_SIZE + 1]
    dish_count = sum(load_dish_lexicon().score_dish_name(text) >= MIN_DISH_SCORE for text in sample)
    price_count = sum(bool(_PRICE_PATTERN.search(text)) for text in texts)
    if price_count >= 2 and dish_count >= max(MIN_PRICED_DISH_SHARE * len(sample), 1):
        return True
    return dish_count >= max(MIN_DISH_SHARE * len(sample), MIN_DISH_COUNT)
