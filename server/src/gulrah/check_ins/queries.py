"""Reads of trip check-ins, as the rider and as her watchers see them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from gulrah.alerts.models import Alert
from gulrah.check_ins.models import CheckInStatus, TripCheckIn
from gulrah.check_ins.schemas import CheckInRead, CheckInTrip, WatchedCheckIn
from gulrah.contacts.queries import get_accepted_link_ids
from gulrah.sharing.models import ShareSession
from gulrah.sharing.queries import get_visible_points, is_active_share, list_trip_shares
from gulrah.unit_of_work import UnitOfWork

OUTCOME_LIFETIME = timedelta(minutes=30)

SELECT_OPEN_CHECK_IN = select(TripCheckIn).where(
    TripCheckIn.user_id == bindparam("user_id"), TripCheckIn.ended_at.is_(None)
)


async def find_open_check_in(uow: UnitOfWork, *, user_id: UUID) -> TripCheckIn | None:
    return await uow.session.scalar(SELECT_OPEN_CHECK_IN, {"user_id": user_id})


async def build_check_in_read(uow: UnitOfWork, *, check_in: TripCheckIn) -> CheckInRead:
    shares = await list_trip_shares(uow, check_in_id=check_in.id)
    return CheckInRead(
        **dict(CheckInTrip.model_validate(check_in)),
        deadline_at=check_in.deadline_at,
        overdue_at=check_in.overdue_at,
        watcher_ids=[share.viewer_id for share in shares],
    )


async def list_ended_check_ins(uow: UnitOfWork, *, watcher_id: UUID) -> Sequence[TripCheckIn]:
    """Return the trips that ended recently under her watch, unless the rider needs help now."""
    link_ids = await get_accepted_link_ids(uow, user_id=watcher_id)
    has_open_alert = exists().where(
        Alert.user_id == TripCheckIn.user_id, Alert.resolved_at.is_(None)
    )
    check_ins = await uow.session.scalars(
        select(TripCheckIn)
        .where(
            TripCheckIn.user_id.in_(link_ids),
            TripCheckIn.ended_at > uow.now - OUTCOME_LIFETIME,
            TripCheckIn.final_watcher_link_ids.overlap(list(link_ids.values())),
            ~has_open_alert,
        )
        .order_by(TripCheckIn.started_at)
    )
    return check_ins.all()


async def list_watched_check_ins(uow: UnitOfWork, *, watcher_id: UUID) -> list[WatchedCheckIn]:
    """Return each rider's latest trip that the watcher may see."""
    ended_check_ins = await list_ended_check_ins(uow, watcher_id=watcher_id)
    open_check_ins = await uow.session.scalars(
        select(TripCheckIn)
        .join(ShareSession, ShareSession.check_in_id == TripCheckIn.id)
        .where(ShareSession.viewer_id == watcher_id, is_active_share(uow))
        .order_by(TripCheckIn.started_at)
    )
    points = await get_visible_points(uow, viewer_id=watcher_id)
    latest_by_rider = {item.user_id: item for item in (*ended_check_ins, *open_check_ins)}
    watched_check_ins = []
    for check_in in latest_by_rider.values():
        point = points.get(check_in.user_id)
        is_overdue = check_in.status is CheckInStatus.OVERDUE
        watched_check_ins.append(
            WatchedCheckIn(
                **dict(CheckInTrip.model_validate(check_in)),
                rider_id=check_in.user_id,
                battery_level=point.battery_level if point and is_overdue else None,
            )
        )
    return watched_check_ins
