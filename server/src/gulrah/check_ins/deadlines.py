"""The jobs that watch over open check-ins. Their state is in the database alone."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import and_, or_, select

from gulrah.alerts.queries import find_open_alert
from gulrah.check_ins.models import CheckInStatus, TripCheckIn
from gulrah.check_ins.service import GRACE_PERIOD, find_trip_stop
from gulrah.check_ins.watchers import announce_change, notify_watchers, prompt_rider
from gulrah.context import AppContext
from gulrah.notifications.models import NotificationKind
from gulrah.transit.schemas import TripProgress
from gulrah.transit.trips import get_trip_progress
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.service import lock_users

ANSWER_TIMEOUT = timedelta(minutes=5)
# Smaller changes of the prediction are not worth waking every watcher's phone.
MIN_ARRIVAL_CHANGE = timedelta(minutes=1)


async def enforce_deadlines(context: AppContext) -> None:
    """Prompt riders at their deadline, and tell the watchers of those who do not answer."""
    async with context.begin() as uow:
        is_due = or_(
            and_(TripCheckIn.status == CheckInStatus.ACTIVE, TripCheckIn.deadline_at <= uow.now),
            and_(TripCheckIn.status == CheckInStatus.PROMPTED, TripCheckIn.overdue_at <= uow.now),
        )
        user_ids = await uow.session.scalars(
            select(TripCheckIn.user_id).where(TripCheckIn.ended_at.is_(None), is_due)
        )
    for user_id in user_ids:
        async with context.begin() as uow:
            await lock_users(uow, user_ids=[user_id])
            statement = select(TripCheckIn).where(TripCheckIn.user_id == user_id, is_due)
            if check_in := await uow.session.scalar(statement):
                await escalate_check_in(uow, check_in=check_in)


async def escalate_check_in(uow: UnitOfWork, *, check_in: TripCheckIn) -> None:
    if await find_open_alert(uow, user_id=check_in.user_id):
        # A prompt would sound her phone, and "not arrived" would play her alert down. She is
        # asked once she is safe.
        check_in.status = CheckInStatus.ACTIVE
        check_in.overdue_at = None
        return
    if check_in.status is CheckInStatus.ACTIVE:
        # Counted from the prompt, so that she has the full time even after a server outage.
        check_in.status = CheckInStatus.PROMPTED
        check_in.overdue_at = uow.now + ANSWER_TIMEOUT
        prompt_rider(uow, check_in=check_in)
    else:
        check_in.status = CheckInStatus.OVERDUE
        await notify_watchers(
            uow, NotificationKind.CHECK_IN_OVERDUE, check_in=check_in, should_text=True
        )
    await announce_change(uow, check_in=check_in)


async def follow_live_buses(context: AppContext) -> None:
    """Update each active check-in from its bus's live data, reading each bus once."""
    is_active = and_(TripCheckIn.ended_at.is_(None), TripCheckIn.status == CheckInStatus.ACTIVE)
    run_columns = (TripCheckIn.city_id, TripCheckIn.trip_id, TripCheckIn.trip_start_at)
    async with context.begin() as uow:
        runs = await uow.session.execute(select(*run_columns).where(is_active).distinct())
    for city_id, trip_id, trip_start_at in runs:
        async with context.begin() as uow:
            trip = await get_trip_progress(
                uow,
                city_id=city_id,
                trip_id=trip_id,
                trip_start_epoch=int(trip_start_at.timestamp()),
            )
            if trip is None:
                continue
            is_on_run = and_(
                is_active,
                TripCheckIn.city_id == city_id,
                TripCheckIn.trip_id == trip_id,
                TripCheckIn.trip_start_at == trip_start_at,
            )
            user_ids = (
                await uow.session.scalars(select(TripCheckIn.user_id).where(is_on_run))
            ).all()
            await lock_users(uow, user_ids=user_ids)
            check_ins = await uow.session.scalars(
                select(TripCheckIn).where(is_on_run, TripCheckIn.user_id.in_(user_ids))
            )
            for check_in in check_ins.all():
                await apply_live_data(uow, check_in=check_in, trip=trip)


async def apply_live_data(uow: UnitOfWork, *, check_in: TripCheckIn, trip: TripProgress) -> None:
    """Follow the predicted arrival both ways, but move the deadline only later."""
    check_in.vehicle_label = trip.vehicle_label or check_in.vehicle_label
    destination = find_trip_stop(trip, check_in.destination_stop_sequence)
    if destination is None or not destination.is_realtime:
        return
    expected_arrival_at = datetime.fromtimestamp(destination.expected_epoch, UTC)
    if abs(expected_arrival_at - check_in.expected_arrival_at) < MIN_ARRIVAL_CHANGE:
        return
    check_in.expected_arrival_at = expected_arrival_at
    live_deadline_at = min(expected_arrival_at + GRACE_PERIOD, check_in.max_live_deadline_at)
    check_in.deadline_at = max(check_in.deadline_at, live_deadline_at)
    await announce_change(uow, check_in=check_in)
