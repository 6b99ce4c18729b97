"""Reads of alerts, as the rider and as her recipients see them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from gulrah.alerts.models import Alert, AlertDelivery, AlertRequest
from gulrah.alerts.schemas import (
    AlertDeliveryRead,
    AlertRead,
    AlertStatus,
    DeliveryState,
    IncomingAlert,
    PlannedBus,
    RecipientType,
    StopProximity,
)
from gulrah.cities.models import City
from gulrah.errors import ApiError, ErrorCode, NotFoundError
from gulrah.sharing.schemas import COORDINATE_RETENTION, LocationPointRead
from gulrah.transit.stops import find_nearest_stop
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User

SELECT_OPEN_ALERT = select(Alert).where(
    Alert.user_id == bindparam("user_id"), Alert.resolved_at.is_(None)
)
SELECT_NAMED_DELIVERIES = (
    select(AlertDelivery, func.coalesce(User.display_name, User.phone, City.name).label("name"))
    .outerjoin(User, User.id == AlertDelivery.contact_user_id)
    .outerjoin(City, City.id == AlertDelivery.city_id)
    .where(AlertDelivery.alert_id == bindparam("alert_id"))
    .order_by(AlertDelivery.city_id.is_not(None), "name")
)
HAS_ACKNOWLEDGEMENT = exists().where(
    AlertDelivery.alert_id == Alert.id, AlertDelivery.state == DeliveryState.ACKNOWLEDGED
)
SELECT_INCOMING_ALERT = (
    select(Alert, User, City.emergency_number, HAS_ACKNOWLEDGEMENT)
    .join(User, User.id == Alert.user_id)
    .join(City, City.id == Alert.city_id)
    .where(Alert.id == bindparam("alert_id"))
)


async def find_open_alert(uow: UnitOfWork, *, user_id: UUID) -> Alert | None:
    return await uow.session.scalar(SELECT_OPEN_ALERT, {"user_id": user_id})


async def require_no_open_alert(uow: UnitOfWork, *, user_id: UUID) -> None:
    if await find_open_alert(uow, user_id=user_id):
        raise ApiError(ErrorCode.ALERT_OPEN, "the user's alert must be resolved first")


async def find_alert_by_request(
    uow: UnitOfWork, *, user_id: UUID, request_id: UUID
) -> Alert | None:
    """Return None for a new `request_id`, and raise for one that another user sent."""
    alert = await uow.session.scalar(
        select(Alert).join(AlertRequest).where(AlertRequest.id == request_id)
    )
    if alert and alert.user_id != user_id:
        raise NotFoundError("alert")
    return alert


async def list_deliveries(uow: UnitOfWork, *, alert_id: UUID) -> Sequence[AlertDelivery]:
    statement = select(AlertDelivery).where(AlertDelivery.alert_id == alert_id)
    return (await uow.session.scalars(statement)).all()


def get_contact_ids(deliveries: Sequence[AlertDelivery]) -> list[UUID]:
    return [delivery.contact_user_id for delivery in deliveries if delivery.contact_user_id]


async def get_contact_delivery(uow: UnitOfWork, *, alert_id: UUID, user_id: UUID) -> AlertDelivery:
    delivery = await uow.session.scalar(
        select(AlertDelivery).where(
            AlertDelivery.alert_id == alert_id, AlertDelivery.contact_user_id == user_id
        )
    )
    if delivery is None:
        raise NotFoundError("alert")
    return delivery


async def list_incoming_alerts(uow: UnitOfWork, *, user_id: UUID) -> list[IncomingAlert]:
    deliveries = await uow.session.scalars(
        select(AlertDelivery)
        .join(Alert)
        .where(AlertDelivery.contact_user_id == user_id, Alert.resolved_at.is_(None))
        .order_by(Alert.received_at.desc())
    )
    return [await build_incoming_alert(uow, delivery=delivery) for delivery in deliveries.all()]


def get_location(uow: UnitOfWork, alert: Alert) -> LocationPointRead | None:
    if alert.recorded_at is None or alert.recorded_at <= uow.now - COORDINATE_RETENTION:
        return None
    return LocationPointRead.model_validate(alert)


def get_status(alert: Alert, *, is_acknowledged: bool) -> AlertStatus:
    if alert.resolved_at:
        return AlertStatus.RESOLVED
    return AlertStatus.ACKNOWLEDGED if is_acknowledged else AlertStatus.SENT


async def find_stop_proximity(
    uow: UnitOfWork, *, location: LocationPointRead | None
) -> StopProximity | None:
    stop = location and await find_nearest_stop(uow, lat=location.lat, lng=location.lng)
    return StopProximity.model_validate(stop) if stop else None


async def build_alert_read(uow: UnitOfWork, *, alert: Alert) -> AlertRead:
    rows = await uow.session.execute(SELECT_NAMED_DELIVERIES, {"alert_id": alert.id})
    deliveries = [
        AlertDeliveryRead(
            recipient_type=RecipientType.AUTHORITY if delivery.city_id else RecipientType.CONTACT,
            recipient_id=delivery.city_id or str(delivery.contact_user_id),
            display_name=name,
            state=delivery.state,
            channel=delivery.channel,
            updated_at=delivery.updated_at,
        )
        for delivery, name in rows
    ]
    is_acknowledged = any(delivery.state is DeliveryState.ACKNOWLEDGED for delivery in deliveries)
    city = await uow.session.get_one(City, alert.city_id)
    return AlertRead(
        id=alert.id,
        request_id=alert.request_id,
        status=get_status(alert, is_acknowledged=is_acknowledged),
        city_name=city.name,
        emergency_number=city.emergency_number,
        raised_at=alert.raised_at,
        received_at=alert.received_at,
        resolved_at=alert.resolved_at,
        location=get_location(uow, alert),
        deliveries=deliveries,
    )


async def build_incoming_alert(uow: UnitOfWork, *, delivery: AlertDelivery) -> IncomingAlert:
    result = await uow.session.execute(SELECT_INCOMING_ALERT, {"alert_id": delivery.alert_id})
    alert, rider, emergency_number, is_acknowledged = result.one()
    location = get_location(uow, alert)
    is_acknowledged_by_recipient = delivery.state is DeliveryState.ACKNOWLEDGED
    return IncomingAlert(
        id=alert.id,
        status=get_status(alert, is_acknowledged=is_acknowledged),
        rider_id=rider.id,
        display_name=rider.name,
        phone=rider.phone,
        emergency_note=None if alert.resolved_at else rider.emergency_note,
        emergency_number=emergency_number,
        raised_at=alert.raised_at,
        received_at=alert.received_at,
        resolved_at=alert.resolved_at,
        acknowledged_at=delivery.updated_at if is_acknowledged_by_recipient else None,
        location=location,
        nearest_stop=await find_stop_proximity(uow, location=location),
        planned_bus=PlannedBus.model_validate(alert.planned_bus) if alert.planned_bus else None,
    )
