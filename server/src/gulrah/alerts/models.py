from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.alerts.schemas import DeliveryState
from gulrah.database import Base
from gulrah.notifications.models import Channel


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(
            "uq_alerts_open_per_user",
            "user_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The id of her latest raise; see `AlertRequest`.
    request_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    city_id: Mapped[str] = mapped_column(ForeignKey("cities.id"))
    # Her latest position. Erased when the alert is resolved, and after 24 hours.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    recorded_at: Mapped[datetime | None] = mapped_column(index=True)
    planned_bus: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Both times belong to the latest raise that notified the recipients.
    raised_at: Mapped[datetime]
    received_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class AlertRequest(Base):
    """An id that the phone has sent. Raising again during an alert adds an id to that alert."""

    __tablename__ = "alert_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), index=True)


class AlertDelivery(Base):
    """One recipient of an alert: a contact, or the authority of a city."""

    __tablename__ = "alert_deliveries"
    __table_args__ = (
        UniqueConstraint("alert_id", "contact_user_id"),
        UniqueConstraint("alert_id", "city_id"),
        CheckConstraint("(contact_user_id IS NULL) != (city_id IS NULL)", name="one_recipient"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"))
    contact_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    contact_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contact_links.id", ondelete="CASCADE"), index=True
    )
    city_id: Mapped[str | None] = mapped_column(ForeignKey("cities.id"))
    state: Mapped[DeliveryState]
    # The last channel that delivered.
    channel: Mapped[Channel | None]
    # When the recipient was last alerted. The link's lifetime starts here.
    queued_at: Mapped[datetime]
    updated_at: Mapped[datetime]
