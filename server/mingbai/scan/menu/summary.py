"""The title and the summary of a menu."""

from collections import Counter

from mingbai.scan.dietary import collect_diet_tags
from mingbai.scan.schemas import Dish, ScanPreferences
from mingbai.schemas import Tag

MAX_TITLE_LENGTH = 40
MAX_MILD_SPICE_LEVEL = 1


def build_title(dishes: list[Dish]) -> str:
    """Return the largest sections, or else the first dish, so that saved menus differ."""
    counts = Counter(dish.section for dish in dishes if dish.section)
    sections = [section for section, _ in counts.most_common(2)]
    if sections:
        title = " and ".join(sections)
        is_readable = (
            len(title) <= MAX_TITLE_LENGTH and title.replace("&", "and").count(" and ") < 2
        )
        return title if is_readable else sections[0]
    first = next((dish for dish in dishes if dish.is_recognized), dishes[0])
    return f"{first.en} and more" if len(dishes) > 1 else first.en


def build_summary(dishes: list[Dish], preferences: ScanPreferences) -> str:
    """Return the counts that matter to the traveler. No sentence says that a dish is safe."""
    sentences = [_describe_prices(dishes), *_describe_conflicts(dishes, preferences)]
    unknown_count = sum(not dish.is_recognized for dish in dishes)
    if unknown_count:
        sentences.append(f"The ingredients of {_format_count(unknown_count)} are unknown.")
    return " ".join([*sentences, "Recipes vary, so confirm ingredients with staff."])


def _format_count(dish_count: int) -> str:
    return f"{dish_count} dish" if dish_count == 1 else f"{dish_count} dishes"


def _describe_prices(dishes: list[Dish]) -> str:
    amounts = [dish.price_cny for dish in dishes if dish.price_cny is not None]
    if not amounts:
        return f"{_format_count(len(dishes))}, with no prices found."
    low, high = min(amounts), max(amounts)
    price_range = f"at ¥{low:g}" if low == high else f"from ¥{low:g} to ¥{high:g}"
    unpriced_count = len(dishes) - len(amounts)
    remark = f", {unpriced_count} without a price" if unpriced_count else ""
    return f"{_format_count(len(dishes))} {price_range}{remark}."


def _describe_conflicts(dishes: list[Dish], preferences: ScanPreferences) -> list[str]:
    tags_by_phrase: dict[str, set[Tag]] = {
        f"may contain {allergen.replace('_', ' ')}": {allergen}
        for allergen in preferences.allergens
    }
    tags_by_phrase["may not suit your diet"] = collect_diet_tags(preferences)
    if preferences.spice_level <= MAX_MILD_SPICE_LEVEL:
        tags_by_phrase["may be spicy"] = {"spicy"}
    counts = {
        phrase: sum(any(cue.tag in tags for cue in dish.cues) for dish in dishes)
        for phrase, tags in tags_by_phrase.items()
    }
    return [f"At least {_format_count(n)} {phrase}." for phrase, n in counts.items() if n]
