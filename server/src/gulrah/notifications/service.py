"""Queues and cancels outbound messages, in the transaction of what causes them."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete

from gulrah.notifications.models import Channel, Notification, NotificationKind
from gulrah.unit_of_work import UnitOfWork

NOTIFICATION_LIFETIME = timedelta(hours=24)
# These are not worth a day of retries to a push token that may be dead.
LIFETIME_BY_KIND = {
    NotificationKind.CONTACT_REQUEST: timedelta(minutes=10),
    NotificationKind.CHECK_IN_STARTED: timedelta(minutes=10),
}


@dataclass(frozen=True)
class Subject:
    """What a notification is about."""

    rider_id: UUID
    contact_link_id: UUID | None = None
    alert_delivery_id: UUID | None = None
    check_in_id: UUID | None = None


def add_notification(
    uow: UnitOfWork,
    kind: NotificationKind,
    subject: Subject,
    *,
    channel: Channel,
    recipient_id: UUID | None,
    group_id: UUID,
    delay: timedelta | None,
) -> None:
    uow.session.add(
        Notification(
            **asdict(subject),
            id=uuid4(),
            group_id=group_id,
            kind=kind,
            channel=channel,
            recipient_id=recipient_id,
            next_attempt_at=None if delay is None else uow.now + delay,
            created_at=uow.now,
            expires_at=uow.now + LIFETIME_BY_KIND.get(kind, NOTIFICATION_LIFETIME),
        )
    )
    uow.has_due_notifications = True


def enqueue_push(
    uow: UnitOfWork, kind: NotificationKind, subject: Subject, *, user_id: UUID
) -> UUID:
    """Queue a push, and return its group id."""
    group_id = uuid4()
    add_notification(
        uow,
        kind,
        subject,
        channel=Channel.PUSH,
        recipient_id=user_id,
        group_id=group_id,
        delay=timedelta(),
    )
    return group_id


def enqueue_push_and_text(
    uow: UnitOfWork,
    kind: NotificationKind,
    subject: Subject,
    *,
    user_id: UUID,
    text_delay: timedelta | None = None,
) -> None:
    """Queue a push, and a text for when the push fails or `text_delay` has passed."""
    group_id = enqueue_push(uow, kind, subject, user_id=user_id)
    add_notification(
        uow,
        kind,
        subject,
        channel=Channel.SMS,
        recipient_id=user_id,
        group_id=group_id,
        delay=text_delay,
    )


def enqueue_authority_record(uow: UnitOfWork, kind: NotificationKind, subject: Subject) -> None:
    add_notification(
        uow,
        kind,
        subject,
        channel=Channel.AUTHORITY,
        recipient_id=None,
        group_id=uuid4(),
        delay=timedelta(),
    )


async def cancel_notifications(
    uow: UnitOfWork, *conditions: ColumnElement[bool]
) -> Sequence[Notification]:
    """Delete and return the unsent notifications that match all `conditions`."""
    notifications = await uow.session.scalars(
        delete(Notification).where(*conditions).returning(Notification)
    )
    return notifications.all()


async def delete_expired_notifications(uow: UnitOfWork) -> None:
    await cancel_notifications(uow, Notification.expires_at <= uow.now)
