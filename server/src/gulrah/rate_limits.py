"""Sliding-window limits, counted in the database so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Index, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base
from gulrah.errors import ApiError, ErrorCode
from gulrah.hashing import compute_keyed_hash
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork

MAX_WINDOW = timedelta(days=1)


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    key_hash: Mapped[bytes]
    created_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_code: ErrorCode


@dataclass(frozen=True)
class RateLimitedAction:
    name: str
    limits: tuple[RateLimit, ...]


async def record_action(
    uow: UnitOfWork, settings: Settings, action: RateLimitedAction, *, subject: str
) -> RateLimitEvent:
    """Count one `action` by `subject`, or raise the error of the first limit it would exceed."""
    key_hash = compute_keyed_hash(settings, action.name, subject)
    lock_id = int.from_bytes(key_hash[:8], signed=True)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    for limit in action.limits:
        oldest_counted_at = await uow.session.scalar(
            select(RateLimitEvent.created_at)
            .where(
                RateLimitEvent.key_hash == key_hash,
                RateLimitEvent.created_at > uow.now - limit.window,
            )
            .order_by(RateLimitEvent.created_at.desc())
            .offset(limit.max_count - 1)
            .limit(1)
        )
        if oldest_counted_at is not None:
            raise ApiError(
                limit.error_code,
                f"{action.name} is limited to {limit.max_count} per {limit.window}",
                retry_after_s=math.ceil(
                    (oldest_counted_at + limit.window - uow.now).total_seconds()
                ),
            )
    event = RateLimitEvent(id=uuid4(), key_hash=key_hash, created_at=uow.now)
    uow.session.add(event)
    return event


async def discard_action(uow: UnitOfWork, *, event_id: UUID) -> None:
    await uow.session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == event_id))


async def delete_expired_rate_limit_events(uow: UnitOfWork) -> None:
    await uow.session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.created_at <= uow.now - MAX_WINDOW)
    )
