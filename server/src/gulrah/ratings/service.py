"""Accepts ratings and keeps each cell's totals current."""

from collections import Counter
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from gulrah.cities.service import get_city
from gulrah.errors import ApiError, ErrorCode
from gulrah.hashing import compute_keyed_hash
from gulrah.rate_limits import RateLimit, RateLimitedAction, record_action
from gulrah.ratings.grid import Area, get_cell
from gulrah.ratings.models import AreaSummary, RatingReceipt, SafetyRating
from gulrah.ratings.schemas import RatingCreate
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

MAX_ACCURACY_M = 100
MAX_FIX_AGE_MS = 60_000
# The phone erases queued coordinates after the same time.
MAX_QUEUE_AGE = timedelta(hours=24)
SUBMIT_RATING = RateLimitedAction(
    "submit_rating", (RateLimit(50, timedelta(days=1), ErrorCode.RATING_LIMIT),)
)


async def submit_rating(
    uow: UnitOfWork, settings: Settings, *, user: User, rating: RatingCreate
) -> None:
    """Store `rating`, unless it is a retry or `user` has since rated the same cell again."""
    check_rating_fix(rating)
    submitted_at = uow.now - timedelta(milliseconds=max(rating.age_ms, 0))
    rated_on = await get_local_date(uow, user=user, instant=submitted_at)
    cell = get_cell(rating.fix.lat, rating.fix.lng)
    # The lock also serializes the receipt check.
    summary = await lock_summary(uow, cell=cell, rated_on=rated_on)
    receipt = RatingReceipt(
        key_hash=compute_keyed_hash(settings, "rating_receipt", f"{user.id}:{cell.id}"),
        request_id=rating.id,
        submitted_at=submitted_at,
    )
    if await is_repeated_or_superseded(uow, receipt):
        return
    await record_action(uow, settings, SUBMIT_RATING, subject=str(user.id))
    uow.session.add(receipt)
    await save_rating(
        uow,
        summary=summary,
        user_id=user.id,
        score=rating.score,
        tags=sorted(rating.tags),
        rated_on=rated_on,
    )


def check_rating_fix(rating: RatingCreate) -> None:
    if rating.fix.accuracy_m > MAX_ACCURACY_M:
        raise ApiError(
            ErrorCode.LOCATION_TOO_COARSE,
            f"fix.accuracyM must be at most {MAX_ACCURACY_M}",
            field="fix.accuracyM",
        )
    if rating.fix.age_ms >= MAX_FIX_AGE_MS:
        raise ApiError(
            ErrorCode.LOCATION_TOO_OLD,
            f"fix.ageMs must be less than {MAX_FIX_AGE_MS}",
            field="fix.ageMs",
        )
    max_age_ms = MAX_QUEUE_AGE // timedelta(milliseconds=1)
    if rating.age_ms > max_age_ms:
        raise ApiError(
            ErrorCode.LOCATION_TOO_OLD, f"ageMs must be at most {max_age_ms}", field="ageMs"
        )


async def get_local_date(uow: UnitOfWork, *, user: User, instant: datetime) -> date:
    if user.city_id is None:
        raise ApiError(ErrorCode.PROFILE_INCOMPLETE, "rating requires a profile with a cityId")
    city = await get_city(uow, city_id=user.city_id)
    return instant.astimezone(ZoneInfo(city.timezone)).date()


async def lock_summary(uow: UnitOfWork, *, cell: Area, rated_on: date) -> AreaSummary:
    """Return the totals of `cell`, created empty if absent, locked until the transaction ends."""
    key = {"row_index": cell.row_index, "column_index": cell.column_index}
    await uow.session.execute(
        insert(AreaSummary)
        .values(**key, rating_count=0, score_sum=0, tag_counts={}, last_rated_on=rated_on)
        .on_conflict_do_nothing()
    )
    return await uow.session.get_one(AreaSummary, key, with_for_update=True)


async def is_repeated_or_superseded(uow: UnitOfWork, receipt: RatingReceipt) -> bool:
    has_receipt = exists().where(
        RatingReceipt.key_hash == receipt.key_hash,
        or_(
            RatingReceipt.request_id == receipt.request_id,
            RatingReceipt.submitted_at > receipt.submitted_at,
        ),
    )
    return bool(await uow.session.scalar(select(has_receipt)))


async def save_rating(
    uow: UnitOfWork,
    *,
    summary: AreaSummary,
    user_id: UUID,
    score: int,
    tags: list[str],
    rated_on: date,
) -> None:
    """Add or replace the rating of `user_id` in the cell of the locked `summary`."""
    key = {"user_id": user_id, "row_index": summary.row_index, "column_index": summary.column_index}
    rating = await uow.session.scalar(select(SafetyRating).filter_by(**key))
    if rating is None:
        rating = SafetyRating(**key, score=0, tags=[])
        uow.session.add(rating)
        summary.rating_count += 1
    summary.score_sum += score - rating.score
    summary.tag_counts = dict(Counter(summary.tag_counts) - Counter(rating.tags) + Counter(tags))
    summary.last_rated_on = max(summary.last_rated_on, rated_on)
    rating.score, rating.tags, rating.rated_on = score, tags, rated_on


async def delete_expired_receipts(uow: UnitOfWork) -> None:
    await uow.session.execute(
        delete(RatingReceipt).where(RatingReceipt.submitted_at < uow.now - MAX_QUEUE_AGE)
    )
