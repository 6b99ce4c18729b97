from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base


class RatingTag(StrEnum):
    CROWDED = "crowded"
    POORLY_LIT = "poorly_lit"
    HARASSMENT_SEEN = "harassment_seen"
    SECURITY_PRESENT = "security_present"
    WELL_LIT = "well_lit"


class SafetyRating(Base):
    """One rider's rating of one cell. It holds neither coordinates nor a time of day."""

    __tablename__ = "safety_ratings"
    __table_args__ = (
        UniqueConstraint("user_id", "row_index", "column_index"),
        CheckConstraint("score BETWEEN 1 AND 5", name="score_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    row_index: Mapped[int]
    column_index: Mapped[int]
    score: Mapped[int] = mapped_column(SmallInteger)
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    rated_on: Mapped[date]


class AreaSummary(Base):
    """The running totals of one cell, so that reads do not depend on the number of ratings."""

    __tablename__ = "area_summaries"

    row_index: Mapped[int] = mapped_column(primary_key=True)
    column_index: Mapped[int] = mapped_column(primary_key=True)
    rating_count: Mapped[int]
    score_sum: Mapped[int]
    tag_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    last_rated_on: Mapped[date]


class RatingReceipt(Base):
    """Detects retries and late arrivals, and is deleted once neither can be accepted any more.

    `key_hash` is a keyed hash of the rider and the cell: the row names neither.
    """

    __tablename__ = "rating_receipts"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    submitted_at: Mapped[datetime]
