from typing import Annotated, Literal

from pydantic import Field

from gulrah.i18n import Language
from gulrah.schemas import ApiModel, TypedDigits
from gulrah.users.schemas import UserRead


class CodeCreate(ApiModel):
    phone: TypedDigits
    language: Language


class CodeRead(ApiModel):
    phone: Annotated[str, Field(description="In E.164 form.")]
    formatted_phone: str
    resend_after_s: int


class SessionCreate(ApiModel):
    phone: TypedDigits
    code: TypedDigits
    language: Language
    is_woman_rider: Literal[True]


class SessionRead(ApiModel):
    token: str
    user: UserRead
