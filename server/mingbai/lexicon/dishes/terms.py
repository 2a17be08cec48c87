"""The meaning of one term of a food name, and the roles that a term can have."""

from dataclasses import dataclass, field
from typing import Literal

from mingbai.lexicon.dishes.cues import CueMap

DishRole = Literal["dish", "staple", "western", "dessert", "drink"]
Role = Literal[
    DishRole,
    "animal",
    "protein",
    "ingredient",
    "vessel",
    "part",
    "cut",
    "method",
    "flavor",
    "adjective",
    "modifier",
    "ornament",
    "size",
    "connector",
    "negation",
    "caution",
    "nonfood",
    "literal",
    "separator",
    "unknown",
]

# A form is the head of a name: the noodles of "beef noodles".
FORM_ROLES = frozenset({"staple", "western", "dessert", "drink", "vessel"})
MAIN_ROLES = frozenset({"dish", "animal", "protein"})
NOUN_ROLES = FORM_ROLES | MAIN_ROLES | {"ingredient"}
CUTTABLE_ROLES = MAIN_ROLES | {"ingredient"}
# These tell what the food is; a vessel such as "pot" or "set meal" does not.
CONTENT_ROLES = NOUN_ROLES - {"vessel"}
UNSEASONED_ROLES = frozenset({"western", "dessert", "drink"})
# The data files give no English for these. An ornament is known not to be an ingredient.
UNLISTED_ROLES = frozenset({"unknown", "ornament"})

SLOT = "_"


@dataclass(frozen=True)
class Term:
    text: str
    role: Role
    # May hold a SLOT for the words that it modifies, and a plural ending such as "(s)".
    english: str = ""
    # The reading of a part or a cut that follows no noun: 肝 alone is pork liver.
    standalone_english: str = ""
    cues: CueMap = field(default_factory=dict)
    # What a Chinese kitchen adds when it cooks this in a savory dish.
    seasoning_cues: CueMap = field(default_factory=dict)
    # What this says the dish lacks, as "vegetarian" does.
    denied_cues: CueMap = field(default_factory=dict)
    # The seasoning of other terms that a dish cooked this way lacks, as a clear soup lacks soy.
    omitted_cues: CueMap = field(default_factory=dict)
    ingredients: tuple[str, ...] = ()
    is_named_dish: bool = False
    # Set on a method that uses no wok fat, such as steaming or a cold dressing.
    has_no_lard: bool = False
