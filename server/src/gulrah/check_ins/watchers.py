"""Tells the rider and her watchers what has happened to a check-in."""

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


async def announce_change(uow: UnitOfWork, *, check_in: TripCheckIn) -> None:
    shares = await list_trip_shares(uow, check_in_id=check_in.id)
    event = CheckInEvent(check_in_id=check_in.id, rider_id=check_in.user_id, status=check_in.status)
    uow.publish(
        "check-in:update", event, to=[check_in.user_id, *(share.viewer_id for share in shares)]
    )


async def notify_watchers(
    uow: UnitOfWork, kind: NotificationKind, *, check_in: TripCheckIn
) -> None:
    """Queue `kind` for each watcher, in place of the check-in's outdated unsent notifications."""
    await cancel_notifications(uow, Notification.check_in_id == check_in.id)
    enqueue = enqueue_push if kind is NotificationKind.CHECK_IN_STARTED else enqueue_push_and_text
    for share in await list_trip_shares(uow, check_in_id=check_in.id):
        subject = Subject(
            rider_id=check_in.user_id,
            contact_link_id=share.contact_link_id,
            check_in_id=check_in.id,
        )
        enqueue(uow, kind, subject, user_id=share.viewer_id)


def prompt_rider(uow: UnitOfWork, *, check_in: TripCheckIn) -> None:
    subject = Subject(rider_id=check_in.user_id, check_in_id=check_in.id)
    enqueue_push_and_text(uow, NotificationKind.CHECK_IN_PROMPT, subject, user_id=check_in.user_id)
