"""Detection of the user's own payment code (付款码), which anyone can scan to charge them."""

import re

from mingbai.scan.page import Page

OWN_CODE_WARNING = (
    "Keep your payment code private. This image seems to show it, and anyone who scans it can "
    "charge you. Delete the image, and never send it to anyone."
)

_CAPTION_PATTERN = re.compile(
    r"付款码数字|查看数字|^向商[家户]付[款钱]$|^(?:我的)?付[款钱]码$|出示(?:此|该|本)?付款码|"
    r"^Pay Merchant$|payment code number"
)
# WeChat codes have 18 digits from 10 to 15, and Alipay codes 16 to 24 from 25 to 30. Both are
# printed in groups, unlike order numbers, and partly masked until they are tapped.
_NUMBER_PATTERN = re.compile(r"(?:1[0-5]|2[5-9]|30)\d\d(?:(?: \d{4}){2,4} \d{2,6}$| ?\*{4})")
_PAYMENT_PATTERN = re.compile("付款|付钱|支付")
# A home screen has a button with the same caption, among many others.
MAX_CODE_SCREEN_LINE_COUNT = 25


def shows_own_payment_code(page: Page) -> bool:
    texts = [line.normalized_text.strip() for line in page.lines]
    if any(map(_NUMBER_PATTERN.match, texts)) and any(map(_PAYMENT_PATTERN.search, texts)):
        return True
    return len(texts) <= MAX_CODE_SCREEN_LINE_COUNT and any(map(_CAPTION_PATTERN.search, texts))
