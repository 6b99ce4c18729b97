from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base
from gulrah.users.models import PushPlatform


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """The one phone on which a user is signed in. Its push token ends with it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    last_used_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
