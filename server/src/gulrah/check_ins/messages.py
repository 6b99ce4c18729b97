"""The pushes and texts of a trip check-in. None is worded as an alert."""

from gulrah.alerts.queries import find_stop_proximity
from gulrah.check_ins.models import CheckInStatus, TripCheckIn
from gulrah.i18n import translate
from gulrah.notifications.composers import Composer, ComposeRequest, UserMessage
from gulrah.notifications.models import NotificationKind
from gulrah.phrases import build_maps_url, format_position
from gulrah.sharing.queries import get_visible_points, list_trip_shares
from gulrah.sharing.schemas import LocationPointRead


async def get_check_in(request: ComposeRequest) -> TripCheckIn:
    return await request.uow.session.get_one(TripCheckIn, request.notification.check_in_id)


def build_message(
    request: ComposeRequest,
    check_in: TripCheckIn,
    section: str,
    *,
    is_urgent: bool = False,
    link: str | None = None,
    **values: object,
) -> UserMessage:
    language = request.language
    values |= {
        "name": request.rider.name,
        "route": check_in.route_short_name,
        "stop": check_in.destination_name_translations.get(language, check_in.destination_name),
    }
    return UserMessage(
        title=translate(language, f"{section}.title", **values),
        body=translate(language, f"{section}.body", **values),
        data={"checkInId": str(check_in.id), "riderId": str(check_in.user_id)},
        is_urgent=is_urgent,
        link=link,
    )


async def is_recipient_watching(request: ComposeRequest, check_in: TripCheckIn) -> bool:
    shares = await list_trip_shares(request.uow, check_in_id=check_in.id)
    return any(share.viewer_id == request.notification.recipient_id for share in shares)


async def compose_started(request: ComposeRequest) -> UserMessage | None:
    check_in = await get_check_in(request)
    if not await is_recipient_watching(request, check_in):
        return None
    return build_message(request, check_in, "check_in_started")


async def compose_prompt(request: ComposeRequest) -> UserMessage | None:
    check_in = await get_check_in(request)
    if check_in.status is not CheckInStatus.PROMPTED:
        return None
    return build_message(request, check_in, "check_in_prompt", is_urgent=True)


async def compose_overdue(request: ComposeRequest) -> UserMessage | None:
    uow, language, watcher_id = request.uow, request.language, request.notification.recipient_id
    check_in = await get_check_in(request)
    if watcher_id is None or not await is_recipient_watching(request, check_in):
        return None
    point = (await get_visible_points(uow, viewer_id=watcher_id)).get(check_in.user_id)
    location = LocationPointRead.model_validate(point) if point else None
    nearest_stop = await find_stop_proximity(uow, location=location)
    sentences = [format_position(language, location, nearest_stop, now=uow.now)]
    if point and point.battery_level is not None:
        percent = round(point.battery_level * 100)
        sentences.append(translate(language, "check_in_overdue.battery", percent=percent))
    return build_message(
        request,
        check_in,
        "check_in_overdue",
        is_urgent=True,
        link=build_maps_url(location) if location else None,
        details=" ".join(sentences),
    )


async def compose_extended(request: ComposeRequest) -> UserMessage:
    return build_message(request, await get_check_in(request), "check_in_extended")


async def compose_ended(request: ComposeRequest) -> UserMessage:
    check_in = await get_check_in(request)
    return build_message(request, check_in, f"check_in_{check_in.status}")


COMPOSERS: dict[NotificationKind, Composer] = {
    NotificationKind.CHECK_IN_STARTED: compose_started,
    NotificationKind.CHECK_IN_PROMPT: compose_prompt,
    NotificationKind.CHECK_IN_OVERDUE: compose_overdue,
    NotificationKind.CHECK_IN_EXTENDED: compose_extended,
    NotificationKind.CHECK_IN_ENDED: compose_ended,
}
