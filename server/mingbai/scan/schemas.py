"""Request and response schemas of POST /scan."""

from typing import Literal

from pydantic import Field

from mingbai.schemas import Allergen, CamelModel, Cue, Diet

ScanKind = Literal["menu", "sign", "app", "landmark", "payment"]
ScanMode = Literal["auto", ScanKind]
LabelRole = Literal["dish", "text", "button", "tab", "field", "option", "message"]
PriceUnit = Literal["portion", "piece", "person", "jin", "liang", "kg"]
PriceNoteKind = Literal["market", "from", "minimum", "bundle", "member", "discount", "other"]
PaymentStatus = Literal["succeeded", "failed", "pending", "refunded", "unknown"]
LandmarkEvidence = Literal["text", "image", "location"]
# Identifiers of the app's built-in cards that a result can link to.
CardId = Literal[
    "payment-scan-my-code",
    "payment-foreign-card-failed",
    "payment-cash",
    "payment-merchant-code",
    "payment-check-received",
    "payment-new-code",
    "payment-refund",
    "payment-receipt",
    "payment-order-without-code",
    "help-passport-lane",
    "help-change-ticket",
    "help-find-gate",
    "help-other-exit",
    "help-book-with-passport",
    "help-ask-pharmacist",
    "help-find-taxi",
]


class ScanPreferences(CamelModel):
    diets: list[Diet] = Field(default=[], max_length=6)
    allergens: list[Allergen] = Field(default=[], max_length=9)
    spice_level: int = Field(default=3, ge=0, le=3)


class Box(CamelModel):
    """A rectangle in fractions of the uploaded image, with its tiles stacked."""

    x: float
    y: float
    w: float
    h: float


class Label(CamelModel):
    n: int
    box: Box
    original: str
    pinyin: str
    translation: str
    explanation: str = ""
    role: LabelRole = "text"
    warning: str | None = Field(default=None, description="Set if it pays, subscribes or shares.")
    is_word_by_word: bool = Field(default=False, description="`translation` is only a gloss.")


class PriceVariant(CamelModel):
    zh: str
    en: str
    price_cny: float


class PriceNote(CamelModel):
    """A printed condition that does not change price x quantity."""

    kind: PriceNoteKind
    text: str


class Dish(CamelModel):
    id: str
    label_number: int
    zh: str = Field(description="The name as printed.")
    pinyin: str
    en: str
    section: str | None = Field(default=None, description="The section heading, in English.")
    ingredients: list[str]
    cues: list[Cue]
    is_recognized: bool
    price_cny: float | None = Field(description="The first variant's price, if it has variants.")
    price_unit: PriceUnit = "portion"
    variants: list[PriceVariant] = []
    price_notes: list[PriceNote] = []
    is_sold_out: bool = False


class Fee(CamelModel):
    """A charge that the menu adds to the dishes, such as tea per person."""

    zh: str
    en: str
    price_cny: float | None
    price_unit: PriceUnit = "portion"


class Fact(CamelModel):
    """A value as printed on a ticket, a board or a receipt."""

    name: str
    value: str


class Payment(CamelModel):
    status: PaymentStatus
    amount_cny: float | None


class Landmark(CamelModel):
    name_zh: str
    pinyin: str
    city: str
    history: str
    etiquette: list[str]
    evidence: LandmarkEvidence


class ScanResponse(CamelModel):
    kind: ScanKind
    title: str
    summary: str
    next_steps: list[str] = Field(
        default=[], description="Each is a short imperative sentence, then optional detail."
    )
    labels: list[Label] = []
    dishes: list[Dish] = []
    confidence: float = Field(
        ge=0, le=1, description="0 if nothing was found; below 0.6 the image is unclear."
    )
    payment: Payment | None = None
    landmark: Landmark | None = None
    fees: list[Fee] = []
    notes: list[str] = Field(default=[], description="Menu-wide conditions, such as a discount.")
    facts: list[Fact] = []
    cues: list[Cue] = Field(default=[], description="From a printed ingredient list.")
    card_id: CardId | None = None
