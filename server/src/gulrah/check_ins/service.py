"""Starts, extends and ends trip check-ins."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from gulrah.check_ins.models import CheckInStatus, TripCheckIn
from gulrah.check_ins.queries import find_open_check_in
from gulrah.check_ins.schemas import CheckInCreate
from gulrah.check_ins.watchers import announce_change, notify_watchers
from gulrah.errors import ApiError, ErrorCode, NotFoundError
from gulrah.geo import compute_distance_m
from gulrah.notifications.models import NotificationKind
from gulrah.sharing.models import ShareSession
from gulrah.sharing.queries import list_trip_shares
from gulrah.sharing.schemas import LocationPointRead
from gulrah.sharing.service import end_shares, start_shares
from gulrah.transit.schemas import TripProgress, TripStop
from gulrah.transit.trips import get_trip_progress
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.service import lock_users

GRACE_PERIOD = timedelta(minutes=15)
EXTENSION = timedelta(minutes=15)
# A bus that never arrives must not postpone the deadline forever.
MAX_LIVE_DELAY = timedelta(hours=2)
MAX_TRIP_DURATION = timedelta(hours=12)
CHECK_IN_LIFETIME = timedelta(hours=24)
ARRIVAL_RADIUS_M = 150
MAX_ARRIVAL_ACCURACY_M = 100
NEARBY_DESTINATION_RADIUS_M = 500


async def start_check_in(uow: UnitOfWork, *, user_id: UUID, body: CheckInCreate) -> TripCheckIn:
    await lock_users(uow, user_ids=[user_id])
    if await uow.session.get(TripCheckIn, body.id):
        return await lock_own_check_in(uow, user_id=user_id, check_in_id=body.id)
    if await find_open_check_in(uow, user_id=user_id):
        raise ApiError(ErrorCode.CHECK_IN_OPEN, "the user already has an open check-in")

    trip = await get_trip_progress(
        uow, city_id=body.city_id, trip_id=body.trip_id, trip_start_epoch=body.trip_start_epoch
    )
    if trip is None:
        raise ApiError(ErrorCode.TRIP_UNAVAILABLE, "tripId has no run at tripStartEpoch")
    check_in = build_check_in(uow, user_id=user_id, body=body, trip=trip)
    uow.session.add(check_in)
    await start_shares(
        uow,
        sharer_id=user_id,
        viewer_ids=body.watcher_ids,
        expires_at=uow.now + CHECK_IN_LIFETIME,
        check_in_id=check_in.id,
    )
    await notify_watchers(uow, NotificationKind.CHECK_IN_STARTED, check_in=check_in)
    await announce_change(uow, check_in=check_in)
    return check_in


def build_check_in(
    uow: UnitOfWork, *, user_id: UUID, body: CheckInCreate, trip: TripProgress
) -> TripCheckIn:
    boarding_stop = find_trip_stop(trip, body.boarding_stop_sequence)
    destination = find_trip_stop(trip, body.destination_stop_sequence)
    if not (boarding_stop and destination) or (
        destination.stop_sequence <= boarding_stop.stop_sequence
    ):
        raise ApiError(
            ErrorCode.TRIP_UNAVAILABLE,
            "destinationStopSequence is not a stop of the trip after boardingStopSequence",
        )
    expected_arrival_at = datetime.fromtimestamp(destination.expected_epoch, UTC)
    deadline_at = expected_arrival_at + GRACE_PERIOD
    if not destination.is_served or not uow.now < deadline_at < uow.now + MAX_TRIP_DURATION:
        raise ApiError(ErrorCode.TRIP_UNAVAILABLE, "the bus is not on its way to the destination")

    stop_distance_m = compute_distance_m(
        boarding_stop.lat, boarding_stop.lng, destination.lat, destination.lng
    )
    return TripCheckIn(
        id=body.id,
        user_id=user_id,
        status=CheckInStatus.ACTIVE,
        city_id=body.city_id,
        trip_id=body.trip_id,
        trip_start_at=datetime.fromtimestamp(body.trip_start_epoch, UTC),
        route_short_name=trip.route_short_name,
        headsign=trip.destination,
        headsign_translations=trip.destination_translations,
        vehicle_label=trip.vehicle_label,
        destination_stop_sequence=destination.stop_sequence,
        destination_name=destination.name,
        destination_name_translations=destination.name_translations,
        destination_lat=destination.lat,
        destination_lng=destination.lng,
        is_destination_near_boarding_stop=stop_distance_m < NEARBY_DESTINATION_RADIUS_M,
        started_at=uow.now,
        expected_arrival_at=expected_arrival_at,
        deadline_at=deadline_at,
        max_live_deadline_at=deadline_at + MAX_LIVE_DELAY,
    )


def find_trip_stop(trip: TripProgress, stop_sequence: int) -> TripStop | None:
    return next((stop for stop in trip.stops if stop.stop_sequence == stop_sequence), None)


def is_at_destination(check_in: TripCheckIn, point: LocationPointRead) -> bool:
    # On a loop or a short ride she is near the destination while she still waits to board.
    earliest_arrival_at = (
        check_in.expected_arrival_at
        if check_in.is_destination_near_boarding_stop
        else check_in.started_at
    )
    distance_m = compute_distance_m(
        point.lat, point.lng, check_in.destination_lat, check_in.destination_lng
    )
    return (
        distance_m <= ARRIVAL_RADIUS_M
        and point.accuracy_m <= MAX_ARRIVAL_ACCURACY_M
        and point.recorded_at >= earliest_arrival_at
    )


async def lock_own_check_in(uow: UnitOfWork, *, user_id: UUID, check_in_id: UUID) -> TripCheckIn:
    await lock_users(uow, user_ids=[user_id])
    check_in = await uow.session.scalar(
        select(TripCheckIn).where(TripCheckIn.id == check_in_id, TripCheckIn.user_id == user_id)
    )
    if check_in is None:
        raise NotFoundError("check-in")
    return check_in


async def extend_check_in(
    uow: UnitOfWork, *, check_in: TripCheckIn, seen_deadline_at: datetime
) -> None:
    """Add time, which also answers the prompt. A retry of the last extension changes nothing."""
    if check_in.ended_at or check_in.extended_deadline_at == seen_deadline_at:
        return
    if not check_in.started_at <= seen_deadline_at <= check_in.deadline_at:
        raise ApiError.from_invalid_field(("deadlineAt",), "was never a deadline of the check-in")
    was_overdue = check_in.status is CheckInStatus.OVERDUE
    check_in.status = CheckInStatus.ACTIVE
    check_in.extended_deadline_at = seen_deadline_at
    # Whole seconds survive the round trip through the phone, which sends the deadline back.
    check_in.deadline_at = max(check_in.deadline_at, uow.now.replace(microsecond=0)) + EXTENSION
    check_in.overdue_at = None
    await announce_change(uow, check_in=check_in)
    if was_overdue:
        await notify_watchers(
            uow, NotificationKind.CHECK_IN_EXTENDED, check_in=check_in, should_text=True
        )


async def end_check_in(uow: UnitOfWork, *, check_in: TripCheckIn, status: CheckInStatus) -> None:
    """Tell the watchers, and end the sharing that the check-in started."""
    if check_in.ended_at:
        return
    was_overdue = check_in.status is CheckInStatus.OVERDUE
    shares = await list_trip_shares(uow, check_in_id=check_in.id)
    check_in.status = status
    check_in.ended_at = uow.now
    check_in.final_watcher_link_ids = [share.contact_link_id for share in shares]
    await announce_change(uow, check_in=check_in)
    await notify_watchers(
        uow, NotificationKind.CHECK_IN_ENDED, check_in=check_in, should_text=was_overdue
    )
    await end_shares(uow, ShareSession.check_in_id == check_in.id)


async def delete_expired_check_ins(uow: UnitOfWork) -> None:
    await uow.session.execute(
        delete(TripCheckIn).where(TripCheckIn.started_at <= uow.now - CHECK_IN_LIFETIME)
    )
