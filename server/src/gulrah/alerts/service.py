"""Raises, locates and resolves alerts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update

from gulrah.alerts import deliveries
from gulrah.alerts.models import Alert, AlertRequest
from gulrah.alerts.queries import find_alert_by_request, find_open_alert
from gulrah.alerts.schemas import AlertCreate, PlannedBus
from gulrah.check_ins.queries import find_open_check_in
from gulrah.errors import ApiError, ErrorCode
from gulrah.sharing.schemas import COORDINATE_RETENTION, LocationPointRead
from gulrah.transit.stops import find_city_id
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User
from gulrah.users.service import lock_users

MIN_RENOTIFY_INTERVAL = timedelta(minutes=1)
RESOLVED_ALERT_RETENTION = timedelta(days=30)
NO_LOCATION = {"lat": None, "lng": None, "accuracy_m": None, "recorded_at": None}


async def raise_alert(uow: UnitOfWork, *, user: User, body: AlertCreate) -> Alert:
    """Create an alert, or join her open one. Repeating `body.id` notifies nobody again."""
    await lock_users(uow, user_ids=[user.id])
    if alert := await find_alert_by_request(uow, user_id=user.id, request_id=body.id):
        await apply_retry(uow, alert=alert, body=body)
    elif alert := await find_open_alert(uow, user_id=user.id):
        await join_open_alert(uow, alert=alert, body=body)
    else:
        alert = await insert_alert(uow, user=user, alert_id=body.id, is_resolved=False)
        await announce_alert(uow, alert=alert, body=body)
    return alert


async def apply_retry(uow: UnitOfWork, *, alert: Alert, body: AlertCreate) -> None:
    """A retry can carry a newer fix, and a block that she has queued since."""
    if alert.resolved_at:
        return
    await deliveries.remove_contact_deliveries(uow, alert=alert, link_ids=body.excluded_link_ids)
    await apply_request_location(uow, alert=alert, body=body)


async def join_open_alert(uow: UnitOfWork, *, alert: Alert, body: AlertCreate) -> None:
    """Make `body` the latest raise of `alert`, and notify again after MIN_RENOTIFY_INTERVAL."""
    alert.request_id = body.id
    uow.session.add(AlertRequest(id=body.id, alert_id=alert.id))
    await deliveries.remove_contact_deliveries(uow, alert=alert, link_ids=body.excluded_link_ids)
    if uow.now - alert.received_at < MIN_RENOTIFY_INTERVAL:
        await apply_request_location(uow, alert=alert, body=body)
    else:
        await announce_alert(uow, alert=alert, body=body)


async def announce_alert(uow: UnitOfWork, *, alert: Alert, body: AlertCreate) -> None:
    """Record the position, times and bus of this raise, and notify the recipients."""
    if body.location:
        await set_location(uow, alert=alert, point=body.location.to_location_point(uow.now))
    alert.raised_at = uow.now - timedelta(milliseconds=body.age_ms or 0)
    alert.received_at = uow.now
    check_in = await find_open_check_in(uow, user_id=alert.user_id)
    alert.planned_bus = PlannedBus.model_validate(check_in).model_dump() if check_in else None
    await deliveries.notify_recipients(uow, alert=alert, excluded_link_ids=body.excluded_link_ids)


async def apply_request_location(uow: UnitOfWork, *, alert: Alert, body: AlertCreate) -> None:
    if body.location:
        point = body.location.to_location_point(uow.now)
        await update_alert_location(uow, alert=alert, point=point)


async def resolve_alert(uow: UnitOfWork, *, user: User, request_id: UUID) -> Alert:
    """Resolve the alert of `request_id`, unless she has raised it again since."""
    await lock_users(uow, user_ids=[user.id])
    alert = await find_alert_by_request(uow, user_id=user.id, request_id=request_id)
    if alert is None:
        # The raise may still be on its way; it will find its alert resolved and summon nobody.
        return await insert_alert(uow, user=user, alert_id=request_id, is_resolved=True)
    if alert.resolved_at is None and alert.request_id == request_id:
        await uow.session.execute(
            update(Alert)
            .where(Alert.id == alert.id)
            .values(resolved_at=uow.now, planned_bus=None, **NO_LOCATION)
        )
        await deliveries.notify_resolution(uow, alert=alert)
    return alert


async def update_alert_location(uow: UnitOfWork, *, alert: Alert, point: LocationPointRead) -> bool:
    """Follow her during an open alert, and return whether `point` is the newest."""
    previous_city_id = alert.city_id
    is_newest = await set_location(uow, alert=alert, point=point)
    # An alert never waits for a fix, so a later one can show that she is in another city.
    if alert.city_id != previous_city_id:
        await deliveries.notify_new_authority(uow, alert=alert)
        await deliveries.publish_to_rider(uow, "alert:update", alert=alert)
    return is_newest


async def set_location(uow: UnitOfWork, *, alert: Alert, point: LocationPointRead) -> bool:
    if alert.recorded_at and alert.recorded_at > point.recorded_at:
        return False
    alert.city_id = await find_city_id(uow, lat=point.lat, lng=point.lng) or alert.city_id
    alert.lat = point.lat
    alert.lng = point.lng
    alert.accuracy_m = point.accuracy_m
    alert.recorded_at = point.recorded_at
    return True


async def insert_alert(uow: UnitOfWork, *, user: User, alert_id: UUID, is_resolved: bool) -> Alert:
    if user.city_id is None:
        raise ApiError(ErrorCode.PROFILE_INCOMPLETE, "the user has no home city")
    alert = Alert(
        id=alert_id,
        request_id=alert_id,
        user_id=user.id,
        city_id=user.city_id,
        raised_at=uow.now,
        received_at=uow.now,
        resolved_at=uow.now if is_resolved else None,
    )
    uow.session.add(alert)
    await uow.session.flush()
    uow.session.add(AlertRequest(id=alert_id, alert_id=alert_id))
    return alert


async def erase_expired_alert_data(uow: UnitOfWork) -> None:
    await uow.session.execute(
        update(Alert).where(Alert.recorded_at <= uow.now - COORDINATE_RETENTION).values(NO_LOCATION)
    )
    await uow.session.execute(
        update(Alert)
        .where(
            Alert.resolved_at.is_(None),
            Alert.planned_bus.is_not(None),
            Alert.received_at <= uow.now - COORDINATE_RETENTION,
        )
        .values(planned_bus=None)
    )
    await uow.session.execute(
        delete(Alert).where(Alert.resolved_at <= uow.now - RESOLVED_ALERT_RETENTION)
    )
