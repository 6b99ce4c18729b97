from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gulrah.schemas import ApiModel, TypedDigits


class ContactStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    BLOCKED = "blocked"


class ContactCreate(ApiModel):
    phone: TypedDigits


class ContactRead(ApiModel):
    id: UUID
    status: ContactStatus
    is_incoming: Annotated[bool, Field(description="A pending request that she can answer.")]
    phone: str
    formatted_phone: str
    display_name: Annotated[str | None, Field(description="Null on her own pending request.")]
    user_id: Annotated[UUID | None, Field(description="Null unless accepted.")]
    expires_at: Annotated[datetime | None, Field(description="Null unless pending.")]
