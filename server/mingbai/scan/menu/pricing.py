"""Turns the prices printed for one dish into its price, unit, variants and notes."""

from dataclasses import dataclass

from mingbai.scan.menu.price_labels import apply_sizes
from mingbai.scan.menu.prices import Price, format_yuan
from mingbai.scan.menu.vocabulary import Size, Unit
from mingbai.scan.schemas import PriceNote, PriceUnit, PriceVariant


@dataclass(frozen=True)
class Pricing:
    amount: float | None
    unit: PriceUnit
    variants: list[PriceVariant]
    notes: list[PriceNote]


def resolve_pricing(prices: list[Price], name_unit: Unit | None, sizes: list[Size]) -> Pricing:
    """Return what anyone pays. `name_unit` and `sizes` (大/小) are printed with the name."""
    payable = _select_payable(prices)
    notes = [note for price in prices for note in price.notes]
    notes += [_describe_tier(price) for price in prices if price.amount and price not in payable]
    unit = next((price.unit for price in payable or prices if price.unit), name_unit)
    # Quantity counts one unit, so a price in another unit cannot be a variant.
    for price in list(payable):
        if price.unit and unit and price.unit.unit != unit.unit:
            payable.remove(price)
            text = f"Also {format_yuan(price.amount or 0)} per {price.unit.unit}"
            notes.append(PriceNote(kind="other", text=text))
    if unit and unit.note and len({price.unit for price in payable} - {None}) <= 1:
        notes.append(PriceNote(kind="other", text=unit.note))
    payable = apply_sizes(payable, sizes)
    has_variants = len(payable) > 1 or any(price.size for price in payable)
    return Pricing(
        amount=payable[0].amount if payable else None,
        unit=unit.unit if unit else "portion",
        variants=_build_variants(payable) if has_variants else [],
        notes=list({note.text: note for note in notes}.values()),
    )


def _select_payable(prices: list[Price]) -> list[Price]:
    """Return the prices that need no membership, without an original price that was reduced."""
    distinct = {(p.amount, p.size, p.unit, p.tier): p for p in prices if p.amount is not None}
    amounts = list(distinct.values())
    for tiers in (("special",), (None, "regular"), ("original",)):
        selected = [price for price in amounts if (price.tier and price.tier.tier) in tiers]
        if selected:
            return selected
    return []


def _describe_tier(price: Price) -> PriceNote:
    label = price.tier.en if price.tier else "Usual price"
    is_member = price.tier is not None and price.tier.tier == "member"
    text = f"{label}: {format_yuan(price.amount or 0)}"
    return PriceNote(kind="member" if is_member else "discount", text=text)


def _build_variants(prices: list[Price]) -> list[PriceVariant]:
    """Return one variant for each price. One without a printed size is named by its amount."""
    variants = []
    for number, price in enumerate(prices, 1):
        amount = price.amount or 0
        zh, en = f"{amount:g}元的", f"Option {number}"
        if price.size:
            zh, en = price.size.zh, price.size.en
        variants.append(PriceVariant(zh=zh, en=en, price_cny=amount))
    return variants
