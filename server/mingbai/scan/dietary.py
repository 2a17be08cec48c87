"""The ingredient tags that a traveler's preferences exclude."""

from mingbai.scan.schemas import ScanPreferences
from mingbai.schemas import Diet, Tag

EXCLUDED_TAGS_BY_DIET: dict[Diet, set[Tag]] = {
    "vegetarian": {"meat", "fish", "shellfish"},
    "vegan": {"meat", "fish", "shellfish", "egg", "dairy", "honey"},
    "halal": {"pork", "alcohol", "blood"},
    "no_pork": {"pork"},
    "no_beef": {"beef"},
    "no_alcohol": {"alcohol"},
}


def collect_diet_tags(preferences: ScanPreferences) -> set[Tag]:
    """Return the tags that any diet of `preferences` excludes."""
    return {tag for diet in preferences.diets for tag in EXCLUDED_TAGS_BY_DIET[diet]}
