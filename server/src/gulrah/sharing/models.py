from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base


class ShareSession(Base):
    """One viewer's access to one sharer's location.

    A trip check-in has sessions of its own, so ending it leaves her other shares alone.
    """

    __tablename__ = "share_sessions"
    __table_args__ = (
        UniqueConstraint(
            "sharer_id", "viewer_id", "check_in_id", postgresql_nulls_not_distinct=True
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sharer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    viewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    contact_link_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact_links.id", ondelete="CASCADE"), index=True
    )
    check_in_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trip_check_ins.id", ondelete="CASCADE"), index=True
    )
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class LocationPoint(Base):
    """The latest point of a rider who is sharing. There is no history."""

    __tablename__ = "location_points"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    battery_level: Mapped[float | None]
    recorded_at: Mapped[datetime]
