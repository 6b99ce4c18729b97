from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from gulrah.database import Base


class Channel(StrEnum):
    PUSH = "push"
    SMS = "sms"
    AUTHORITY = "authority"


class NotificationKind(StrEnum):
    ALERT = "alert"
    ALERT_RESOLVED = "alert_resolved"
    CONTACT_REQUEST = "contact_request"
    CHECK_IN_STARTED = "check_in_started"
    CHECK_IN_PROMPT = "check_in_prompt"
    CHECK_IN_OVERDUE = "check_in_overdue"
    CHECK_IN_EXTENDED = "check_in_extended"
    CHECK_IN_ENDED = "check_in_ended"


def create_reference_column(column: str) -> MappedColumn[Any]:
    return mapped_column(ForeignKey(column, ondelete="CASCADE"), index=True)


class Notification(Base):
    """A message that is still to be sent on one channel; the row is deleted once it is.

    It holds references only. Its content is composed at each attempt, from what the recipient
    may see at that moment, and deleting anything it references cancels it.
    """

    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A push and the text that backs it up share a group.
    group_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[NotificationKind]
    channel: Mapped[Channel]
    # The rider that it is about.
    rider_id: Mapped[UUID] = create_reference_column("users.id")
    # Null for the authority, which the alert delivery names.
    recipient_id: Mapped[UUID | None] = create_reference_column("users.id")
    contact_link_id: Mapped[UUID | None] = create_reference_column("contact_links.id")
    alert_delivery_id: Mapped[UUID | None] = create_reference_column("alert_deliveries.id")
    check_in_id: Mapped[UUID | None] = create_reference_column("trip_check_ins.id")
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null for a text that is sent only if its push fails.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
