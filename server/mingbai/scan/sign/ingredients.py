"""Checking of a printed ingredient list against the traveler's allergens and diets."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from mingbai.lexicon.dishes import load_dish_lexicon
from mingbai.scan.dietary import collect_diet_tags
from mingbai.scan.schemas import ScanPreferences
from mingbai.scan.sign.advice import Advice
from mingbai.scan.sign.blocks import Block
from mingbai.schemas import Cue, Tag

PHARMACIST_CARD_ID = "help-ask-pharmacist"
CONFIRM_STEP = "Confirm with staff. A photo can miss or misread an ingredient."
WHOLE_LABEL_STEP = "Scan the rest of the package. Look for 致敏物质 or 过敏原 (allergens)."

_STATEMENT_PATTERN = re.compile(
    r"配\s*料|原辅?料(?:表|\s*:)|(?<!营养)成[分份](?:表|\s*[:】\]])|致敏|过敏[原源]|可能含有"
    r"|本产?品含|生产(?:线|设备)"
)
_OTHER_FIELD_PATTERN = re.compile(
    r"\W*(?:营养成分|保质期|生产(?:日期|商|许可|厂)|[贮储][存藏]|净含量|产地|地址|电话|产品标准|执行标准"
    r"|食用方法|用法|制造商|委托)"
)


def find_label_cues(blocks: Sequence[Block]) -> list[Cue] | None:
    """Return the cues of the ingredient list and allergen statements, or None without either."""
    if not any(_STATEMENT_PATTERN.search(block.text) for block in blocks):
        return None
    statement = ""
    is_in_statement = False
    for block in blocks:
        if _STATEMENT_PATTERN.search(block.text) or block.text.startswith(("含", "内含")):
            # The period ends the scope of any 不含 or 可能含有 in the previous statement.
            statement += f"。{block.text}"
            is_in_statement = True
        elif _OTHER_FIELD_PATTERN.match(block.text):
            is_in_statement = False
        elif is_in_statement:
            statement += block.text
    return load_dish_lexicon().find_ingredient_cues(statement)


def build_ingredient_advice(
    cues: Sequence[Cue], preferences: ScanPreferences, sign_advice: Advice
) -> Advice:
    """Return what conflicts with `preferences`. No wording says that the product is safe."""
    avoided_tags: set[Tag] = {*preferences.allergens, *collect_diet_tags(preferences)}
    conflicts = [cue for cue in cues if cue.tag in avoided_tags]
    steps: tuple[str, ...] = (CONFIRM_STEP, WHOLE_LABEL_STEP)
    if conflicts:
        summary = f"This product {_describe_cues(conflicts)}, which you avoid."
        steps = (f"Avoid it until you have checked. It {_describe_cues(conflicts)}.", *steps)
    elif avoided_tags:
        summary = "Nothing that you avoid was recognized here, but that does not rule it out."
    elif cues:
        summary = f"This product {_describe_cues(cues)}, and may have other allergens."
    else:
        summary = "No common allergen was recognized here, but that does not rule one out."
    if "halal" in preferences.diets and any(cue.tag == "meat" for cue in cues):
        steps = (*steps, "Look for a 清真 (halal) mark. The meat may not be halal.")
    if sign_advice.card_id != PHARMACIST_CARD_ID:
        return Advice("Ingredient list", summary, steps)
    # A medicine lists ingredients too, and keeps its referral to a pharmacist.
    if conflicts:
        return replace(sign_advice, summary=summary, steps=(steps[0], *sign_advice.steps))
    return sign_advice


def _describe_cues(cues: Sequence[Cue]) -> str:
    tags_by_verb = {
        "contains": [cue.tag for cue in cues if cue.likelihood == "named"],
        "may contain": [cue.tag for cue in cues if cue.likelihood != "named"],
    }
    return " and ".join(f"{verb} {_join_tags(tags)}" for verb, tags in tags_by_verb.items() if tags)


def _join_tags(tags: Iterable[Tag]) -> str:
    *names, last_name = ("chili" if tag == "spicy" else tag.replace("_", " ") for tag in tags)
    return f"{', '.join(names)} and {last_name}" if names else last_name
