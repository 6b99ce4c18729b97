"""Records what became of a delivery: its attempts' results, and its acknowledgement."""

from gulrah.alerts.deliveries import publish_to_rider
from gulrah.alerts.models import Alert, AlertDelivery
from gulrah.alerts.schemas import DeliveryState
from gulrah.errors import NotFoundError
from gulrah.notifications.models import Channel, Notification
from gulrah.notifications.service import cancel_notifications
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.service import lock_users


async def record_delivery_outcome(
    uow: UnitOfWork, *, notification: Notification, is_delivered: bool
) -> None:
    delivery = await uow.session.get(AlertDelivery, notification.alert_delivery_id)
    if delivery is None:
        return  # The contact was removed during the attempt.
    previous = (delivery.state, delivery.channel)
    # A text stays on record, because it decides how she is told that the rider is safe.
    if is_delivered and delivery.channel is not Channel.SMS:
        delivery.channel = notification.channel
    if delivery.state is DeliveryState.ACKNOWLEDGED:
        return
    if is_delivered:
        delivery.state = DeliveryState.DELIVERED
    elif delivery.state is DeliveryState.QUEUED:
        delivery.state = DeliveryState.FAILED
    if (delivery.state, delivery.channel) != previous:
        delivery.updated_at = uow.now
        alert = await uow.session.get_one(Alert, delivery.alert_id)
        await publish_to_rider(uow, "alert:update", alert=alert)


async def acknowledge_delivery(uow: UnitOfWork, *, delivery: AlertDelivery) -> None:
    """Record that the recipient has seen the alert, and stop sending it to her."""
    alert = await uow.session.get_one(Alert, delivery.alert_id)
    await lock_users(uow, user_ids=[alert.user_id])
    if not await uow.session.get(AlertDelivery, delivery.id, populate_existing=True):
        raise NotFoundError("alert")
    await uow.session.refresh(alert)
    if alert.resolved_at or delivery.state is DeliveryState.ACKNOWLEDGED:
        return
    delivery.state = DeliveryState.ACKNOWLEDGED
    delivery.updated_at = uow.now
    await cancel_notifications(uow, Notification.alert_delivery_id == delivery.id)
    await publish_to_rider(uow, "alert:ack", alert=alert)
