"""Tells the rider and her watchers what has happened to a check-in."""

from datetime import timedelta

from gulrah.alerts.queries import find_open_alert
from gulrah.check_ins.models import TripCheckIn
from gulrah.check_ins.schemas import CheckInEvent
from gulrah.notifications.models import Notification, NotificationKind
from gulrah.notifications.service import (
    Subject,
    cancel_notifications,
    enqueue_push,
    enqueue_push_and_text,
)
from gulrah.sharing.queries import list_trip_shares
from gulrah.unit_of_work import UnitOfWork

# A relay accepts a push even for a phone that has no data or has notifications off.
TEXT_DELAY = timedelta(seconds=30)


async def announce_change(uow: UnitOfWork, *, check_in: TripCheckIn) -> None:
    shares = await list_trip_shares(uow, check_in_id=check_in.id)
    event = CheckInEvent(check_in_id=check_in.id, rider_id=check_in.user_id, status=check_in.status)
    uow.publish(
        "check-in:update", event, to=[check_in.user_id, *(share.viewer_id for share in shares)]
    )


async def notify_watchers(
    uow: UnitOfWork, kind: NotificationKind, *, check_in: TripCheckIn, should_text: bool = False
) -> None:
    """Queue `kind` for each watcher, in place of the check-in's outdated unsent notifications.

    With `should_text`, a text follows even a push that the relay has accepted.
    """
    await cancel_notifications(uow, Notification.check_in_id == check_in.id)
    # During her alert, a "she is fine" from a write that was queued before it would mislead.
    if await find_open_alert(uow, user_id=check_in.user_id):
        return
    for share in await list_trip_shares(uow, check_in_id=check_in.id):
        subject = Subject(
            rider_id=check_in.user_id,
            contact_link_id=share.contact_link_id,
            check_in_id=check_in.id,
        )
        if kind is NotificationKind.CHECK_IN_STARTED:
            enqueue_push(uow, kind, subject, user_id=share.viewer_id)
        else:
            text_delay = TEXT_DELAY if should_text else None
            enqueue_push_and_text(
                uow, kind, subject, user_id=share.viewer_id, text_delay=text_delay
            )


def prompt_rider(uow: UnitOfWork, *, check_in: TripCheckIn) -> None:
    enqueue_push_and_text(
        uow,
        NotificationKind.CHECK_IN_PROMPT,
        Subject(rider_id=check_in.user_id, check_in_id=check_in.id),
        user_id=check_in.user_id,
        text_delay=TEXT_DELAY,
    )
