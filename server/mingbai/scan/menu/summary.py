"""The title and the summary of a menu."""

from collections import Counter

from mingbai.scan.schemas import Dish, ScanPreferences
from mingbai.schemas import Diet, Tag

MAX_TITLE_LENGTH = 40
MAX_MILD_SPICE_LEVEL = 1
EXCLUDED_TAGS_BY_DIET: dict[Diet, set[Tag]] = {
    "vegetarian": {"meat", "fish", "shellfish"},
    "vegan": {"meat", "fish", "shellfish", "egg", "dairy", "honey"},
    "halal": {"pork", "alcohol", "blood"},
    "no_pork": {"pork"},
    "no_beef": {"beef"},
    "no_alcohol": {"alcohol"},
}


def build_title(dishes: list[Dish]) -> str:
    """Return the largest sections, or else the first dish, so that saved menus differ."""
    counts = Counter(dish.section for dish in dishes if dish.section)
    sections = [section for section, _ in counts.most_common(2)]
    if sections:
        title = f"Menu: {', '.join(sections)}"
        return title if len(title) <= MAX_TITLE_LENGTH else f"Menu: {sections[0]}"
    first = next((dish for dish in dishes if dish.is_recognized), None)
    if first is None:
        return "Menu"
    return f"Menu: {first.en}" + (" and more" if len(dishes) > 1 else "")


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
    tags_by_phrase["may not suit your diet"] = {
        tag for diet in preferences.diets for tag in EXCLUDED_TAGS_BY_DIET[diet]
    }
    if preferences.spice_level <= MAX_MILD_SPICE_LEVEL:
        tags_by_phrase["may be spicy"] = {"spicy"}
    counts = {
        phrase: sum(any(cue.tag in tags for cue in dish.cues) for dish in dishes)
        for phrase, tags in tags_by_phrase.items()
    }
    return [f"At least {_format_count(n)} {phrase}." for phrase, n in counts.items() if n]
