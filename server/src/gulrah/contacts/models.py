from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base


class ContactLink(Base):
    """A request from the owner to a phone number, and once accepted a link in both directions.

    Shares and alert deliveries reference the link, so deleting it ends all access.
    """

    __tablename__ = "contact_links"
    __table_args__ = (UniqueConstraint("owner_id", "contact_phone"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    contact_phone: Mapped[str] = mapped_column(index=True)
    # Null while pending, so that a request is the same for registered and unknown numbers.
    contact_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]

    @property
    def is_accepted(self) -> bool:
        return self.contact_user_id is not None


class ContactBlock(Base):
    __tablename__ = "contact_blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_user_id"),)

    # The id of the link that it replaced, so the app keeps one id for the row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
