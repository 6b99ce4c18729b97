from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base
from gulrah.i18n import Language


class PushPlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(unique=True)
    language: Mapped[Language]
    # Null until Profile Setup.
    display_name: Mapped[str | None]
    city_id: Mapped[str | None] = mapped_column(ForeignKey("cities.id"))
    emergency_note: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def name(self) -> str:
        return self.display_name or self.phone
