"""Checks of user text that several routes share."""

import re
from typing import Annotated

from pydantic import AfterValidator

from mingbai.errors import ApiError

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_UNSUPPORTED_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def check_characters(text: str) -> str:
    if _UNSUPPORTED_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


def check_text(field_name: str, text: str, max_length: int) -> None:
    """Check a field whose `max_length` is a setting, which a schema cannot declare."""
    try:
        check_characters(text)
    except ValueError as error:
        raise ApiError(422, "invalid_request", f"body.{field_name}: {error}") from None
    if len(text) > max_length:
        detail = f"{field_name} has {len(text)} characters; the limit is {max_length}."
        raise ApiError(422, f"{field_name}_too_long", detail)


ValidText = Annotated[str, AfterValidator(check_characters)]
