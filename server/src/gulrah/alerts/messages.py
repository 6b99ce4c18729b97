"""The pushes, texts and authority records of an alert."""

from gulrah.alerts.links import create_link
from gulrah.alerts.models import AlertDelivery
from gulrah.alerts.queries import build_incoming_alert
from gulrah.alerts.schemas import IncomingAlert
from gulrah.cities.models import City
from gulrah.i18n import translate
from gulrah.notifications.composers import Composer, ComposeRequest, UserMessage
from gulrah.notifications.models import NotificationKind
from gulrah.notifications.senders import AuthorityLocation, AuthorityMessage, AuthorityRecord
from gulrah.phrases import format_planned_bus, format_position


async def compose_alert_message(request: ComposeRequest) -> UserMessage | AuthorityMessage:
    uow, language = request.uow, request.language
    delivery = await uow.session.get_one(AlertDelivery, request.notification.alert_delivery_id)
    alert = await build_incoming_alert(uow, delivery=delivery)
    link = create_link(request.settings, delivery.id)
    if delivery.city_id:
        city = await uow.session.get_one(City, delivery.city_id)
        return AuthorityMessage(city, build_authority_record(request, alert, city, link))

    data = {"alertId": str(alert.id)}
    if alert.resolved_at:
        return UserMessage(
            title=translate(language, "alert.resolved_title", name=alert.display_name),
            body=translate(language, "alert.resolved_body"),
            data=data,
        )
    sentences = [format_position(language, alert.location, alert.nearest_stop, now=uow.now)]
    if alert.planned_bus:
        bus = format_planned_bus(language, alert.planned_bus)
        sentences.append(translate(language, "alert.planned_bus", bus=bus))
    return UserMessage(
        title=translate(language, "alert.title", name=alert.display_name),
        body=" ".join(sentences),
        data=data,
        is_urgent=True,
        link=link,
    )


def build_authority_record(
    request: ComposeRequest, alert: IncomingAlert, city: City, link: str
) -> AuthorityRecord:
    location = None
    if alert.location:
        age = request.uow.now - alert.location.recorded_at
        location = AuthorityLocation(**dict(alert.location), age_s=round(age.total_seconds()))
    return AuthorityRecord(
        id=request.notification.id,
        type="alert.resolved" if alert.resolved_at else "alert.raised",
        alert_id=alert.id,
        city_id=city.id,
        display_name=alert.display_name,
        phone=alert.phone,
        emergency_note=alert.emergency_note,
        location=location,
        nearest_stop=alert.nearest_stop,
        planned_bus=alert.planned_bus,
        raised_at=alert.raised_at,
        received_at=alert.received_at,
        resolved_at=alert.resolved_at,
        link=link,
    )


COMPOSERS: dict[NotificationKind, Composer] = {
    NotificationKind.ALERT: compose_alert_message,
    NotificationKind.ALERT_RESOLVED: compose_alert_message,
}
