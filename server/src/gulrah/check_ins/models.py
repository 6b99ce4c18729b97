from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base


class CheckInStatus(StrEnum):
    ACTIVE = "active"
    # The deadline has passed and she has been asked whether she is all right.
    PROMPTED = "prompted"
    # She did not answer, and her watchers have been told.
    OVERDUE = "overdue"
    ARRIVED = "arrived"
    CANCELLED = "cancelled"


class TripCheckIn(Base):
    """A watched trip. Its watchers are the viewers of the share sessions that reference it.

    It copies what it needs from the timetable, which an import can replace during the trip.
    """

    __tablename__ = "trip_check_ins"
    __table_args__ = (
        Index(
            "uq_trip_check_ins_open_per_user",
            "user_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[CheckInStatus]

    city_id: Mapped[str] = mapped_column(ForeignKey("cities.id"))
    trip_id: Mapped[str]
    trip_start_at: Mapped[datetime]
    route_short_name: Mapped[str]
    headsign: Mapped[str]
    headsign_translations: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    vehicle_label: Mapped[str | None]

    destination_stop_sequence: Mapped[int]
    destination_name: Mapped[str]
    destination_name_translations: Mapped[dict[str, str]] = mapped_column(JSONB)
    destination_lat: Mapped[float]
    destination_lng: Mapped[float]
    is_destination_near_boarding_stop: Mapped[bool]

    started_at: Mapped[datetime]
    expected_arrival_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    # Live data moves the deadline no further than this.
    max_live_deadline_at: Mapped[datetime]
    # The deadline that she saw at her last extension, which identifies a retry of it.
    extended_deadline_at: Mapped[datetime | None]
    # When her watchers are told, set once she has been prompted.
    overdue_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # The contact links of those who were watching when it ended. They may see the outcome.
    final_watcher_link_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
