"""Loading and validation of the YAML data files."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"


class LexiconEntry(BaseModel):
    """One item of a data file. An unknown key is a validation error."""

    model_config = ConfigDict(extra="forbid", frozen=True)


EntryT = TypeVar("EntryT", bound=LexiconEntry)


def load_entries(pattern: str, entry_type: type[EntryT]) -> list[EntryT]:
    """Return the items of every data file that matches the glob `pattern`, in file name order."""
    return [
        entry_type.model_validate(item)
        for path in sorted(DATA_DIRECTORY.glob(pattern))
        for item in yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
    ]
