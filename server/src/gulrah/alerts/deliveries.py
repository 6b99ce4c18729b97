"""Creates an alert's deliveries and notifies their recipients."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from gulrah.alerts.models import Alert, AlertDelivery
from gulrah.alerts.queries import (
    build_alert_read,
    build_incoming_alert,
    find_open_alert,
    get_contact_ids,
    list_deliveries,
)
from gulrah.alerts.schemas import AlertResolvedEvent, DeliveryState
from gulrah.contacts.queries import get_accepted_link_ids
from gulrah.notifications.models import Channel, Notification, NotificationKind
from gulrah.notifications.service import (
    Subject,
    cancel_notifications,
    enqueue_authority_record,
    enqueue_push_and_text,
)
from gulrah.unit_of_work import UnitOfWork

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)


async def notify_recipients(
    uow: UnitOfWork, *, alert: Alert, excluded_link_ids: Collection[UUID]
) -> None:
    """Alert her accepted contacts and the authority, anew if they were alerted before."""
    # This includes an unsent "she is safe" or "she has arrived", which is no longer true.
    await cancel_notifications(
        uow,
        Notification.rider_id == alert.user_id,
        Notification.kind != NotificationKind.CONTACT_REQUEST,
    )
    deliveries = await build_deliveries(uow, alert=alert, excluded_link_ids=excluded_link_ids)
    await queue_deliveries(uow, alert=alert, deliveries=deliveries)
    # Nobody has acknowledged yet, so every recipient sees the same.
    incoming_alert = await build_incoming_alert(uow, delivery=deliveries[0])
    uow.publish("alert:new", incoming_alert, to=get_contact_ids(deliveries))


async def build_deliveries(
    uow: UnitOfWork, *, alert: Alert, excluded_link_ids: Collection[UUID]
) -> list[AlertDelivery]:
    """Return the alert's deliveries, and a new one for each recipient who has none."""
    deliveries = list(await list_deliveries(uow, alert_id=alert.id))
    skipped_link_ids = {*excluded_link_ids, *(delivery.contact_link_id for delivery in deliveries)}
    link_ids = await get_accepted_link_ids(uow, user_id=alert.user_id)
    deliveries += [
        AlertDelivery(alert_id=alert.id, contact_user_id=user_id, contact_link_id=link_id)
        for user_id, link_id in link_ids.items()
        if link_id not in skipped_link_ids
    ]
    if all(delivery.city_id != alert.city_id for delivery in deliveries):
        deliveries.append(AlertDelivery(alert_id=alert.id, city_id=alert.city_id))
    return deliveries


async def remove_contact_deliveries(
    uow: UnitOfWork, *, alert: Alert, link_ids: Collection[UUID]
) -> None:
    await uow.session.execute(
        delete(AlertDelivery).where(
            AlertDelivery.alert_id == alert.id, AlertDelivery.contact_link_id.in_(link_ids)
        )
    )


async def notify_new_contact(
    uow: UnitOfWork, *, rider_id: UUID, contact_id: UUID, link_id: UUID
) -> None:
    """Alert a newly accepted contact, if the rider has an open alert."""
    alert = await find_open_alert(uow, user_id=rider_id)
    if alert is None:
        return
    delivery = AlertDelivery(alert_id=alert.id, contact_user_id=contact_id, contact_link_id=link_id)
    await queue_deliveries(uow, alert=alert, deliveries=[delivery])
    uow.publish("alert:new", await build_incoming_alert(uow, delivery=delivery), to=[contact_id])
    await publish_to_rider(uow, "alert:update", alert=alert)


async def notify_new_authority(uow: UnitOfWork, *, alert: Alert) -> None:
    """Alert the authority of the alert's city, unless it is already a recipient."""
    deliveries = await list_deliveries(uow, alert_id=alert.id)
    if all(delivery.city_id != alert.city_id for delivery in deliveries):
        delivery = AlertDelivery(alert_id=alert.id, city_id=alert.city_id)
        await queue_deliveries(uow, alert=alert, deliveries=[delivery])


async def queue_deliveries(
    uow: UnitOfWork, *, alert: Alert, deliveries: Sequence[AlertDelivery]
) -> None:
    for delivery in deliveries:
        delivery.state = DeliveryState.QUEUED
        delivery.queued_at = delivery.updated_at = uow.now
    uow.session.add_all(deliveries)
    await uow.session.flush()
    for delivery in deliveries:
        enqueue_notification(uow, NotificationKind.ALERT, alert, delivery, ACKNOWLEDGEMENT_TIMEOUT)


async def notify_resolution(uow: UnitOfWork, *, alert: Alert) -> None:
    """Cancel what is unsent, and tell each recipient whom the alert may have reached."""
    unsent = await cancel_notifications(
        uow, Notification.rider_id == alert.user_id, Notification.kind == NotificationKind.ALERT
    )
    # An attempt that failed or is still running may have arrived all the same.
    attempts = {(row.alert_delivery_id, row.channel) for row in unsent if row.attempt_count > 0}
    deliveries = await list_deliveries(uow, alert_id=alert.id)
    for delivery in deliveries:
        is_attempted = (delivery.id, Channel.AUTHORITY) in attempts
        if delivery.city_id and not is_attempted and is_in_initial_state(alert, delivery):
            continue
        is_texted = delivery.channel is Channel.SMS or (delivery.id, Channel.SMS) in attempts
        text_delay = timedelta() if is_texted else None
        enqueue_notification(uow, NotificationKind.ALERT_RESOLVED, alert, delivery, text_delay)
    event = AlertResolvedEvent(alert_id=alert.id)
    uow.publish("alert:resolved", event, to=[alert.user_id, *get_contact_ids(deliveries)])


def is_in_initial_state(alert: Alert, delivery: AlertDelivery) -> bool:
    # Raising again queues every delivery anew, which hides the attempts before it.
    return delivery.state is DeliveryState.QUEUED and alert.request_id == alert.id


def enqueue_notification(
    uow: UnitOfWork,
    kind: NotificationKind,
    alert: Alert,
    delivery: AlertDelivery,
    text_delay: timedelta | None,
) -> None:
    subject = Subject(rider_id=alert.user_id, alert_delivery_id=delivery.id)
    if delivery.contact_user_id:
        enqueue_push_and_text(
            uow, kind, subject, user_id=delivery.contact_user_id, text_delay=text_delay
        )
    else:
        enqueue_authority_record(uow, kind, subject)


async def publish_to_rider(uow: UnitOfWork, event_name: str, *, alert: Alert) -> None:
    if alert.resolved_at is None:
        uow.publish(event_name, await build_alert_read(uow, alert=alert), to=[alert.user_id])
