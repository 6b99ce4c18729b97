import re
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints, computed_field

from gulrah.auth.phones import format_phone
from gulrah.i18n import Language
from gulrah.schemas import ApiModel, Identifier, Text
from gulrah.users.models import PushPlatform

# Control characters, and the direction controls that would reorder the text around a name.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


def normalize_line(value: object) -> object:
    """Reduce typed or pasted text to one line with single spaces."""
    if not isinstance(value, str):
        return value
    return " ".join(INVISIBLE_CHARACTERS.sub("", value).split())


DisplayName = Annotated[
    Text, StringConstraints(min_length=2, max_length=40), BeforeValidator(normalize_line)
]
EmergencyNote = Annotated[Text, StringConstraints(max_length=200), BeforeValidator(normalize_line)]


class UserRead(ApiModel):
    id: UUID
    phone: str
    display_name: str | None
    city_id: str | None
    emergency_note: str | None
    language: Language

    @computed_field  # type: ignore[prop-decorator]  # mypy rejects decorators on properties
    @property
    def formatted_phone(self) -> str:
        return format_phone(self.phone)


class ProfileUpdate(ApiModel):
    display_name: DisplayName
    city_id: Identifier
    emergency_note: EmergencyNote | None = None


class LanguageUpdate(ApiModel):
    language: Language


class PushTokenUpdate(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
    platform: PushPlatform
