"""The base model and the vocabulary that several API schemas share."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Allergen = Literal[
    "peanut", "tree_nut", "shellfish", "fish", "egg", "dairy", "gluten", "soy", "sesame"
]
Diet = Literal["vegetarian", "vegan", "halal", "no_pork", "no_beef", "no_alcohol"]
Tag = Literal[Allergen, "pork", "beef", "meat", "alcohol", "blood", "honey", "spicy"]
Likelihood = Literal["named", "usual", "possible"]


class CamelModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class Cue(CamelModel):
    """An ingredient class that a food has or may have."""

    tag: Tag
    likelihood: Likelihood
