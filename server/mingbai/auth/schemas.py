"""Request and response schemas of /auth."""

import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from mingbai.schemas import CamelModel
from mingbai.validation import ValidText, check_characters

# Spaces, hyphens and the zero-width characters that text copied from an email can carry.
_CODE_SEPARATOR_PATTERN = re.compile(r"[\s\-\u200b-\u200f\u2060\ufeff]")


def _normalize_email(value: object) -> object:
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFKC", check_characters(value)).strip().lower()


def _normalize_code(code: str) -> str:
    return _CODE_SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", code))


class InstallationToken(CamelModel):
    token: str


class CodeRequest(CamelModel):
    email: Annotated[EmailStr, BeforeValidator(_normalize_email)]


class CodeVerification(CodeRequest):
    code: Annotated[ValidText, AfterValidator(_normalize_code)] = Field(
        description="Six digits. Spaces and full-width digits are accepted."
    )


class SignInResult(CamelModel):
    token: str
    user_id: UUID
    email: str
