"""The durable queue of outbound messages. Rows are written in their cause's transaction."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update

from gulrah.notifications.models import Channel, Notification, NotificationKind
from gulrah.unit_of_work import UnitOfWork

RETRY_INTERVAL = timedelta(seconds=10)
NOTIFICATION_LIFETIME = timedelta(hours=24)
# These are not worth a day of retries to a push token that may be dead.
LIFETIME_BY_KIND = {
    NotificationKind.CONTACT_REQUEST: timedelta(minutes=10),
    NotificationKind.CHECK_IN_STARTED: timedelta(minutes=10),
}
IS_RETRY = Notification.attempt_count > 0


@dataclass(frozen=True)
class Queue:
    """The first attempts, or the retries, of one channel."""

    channel: Channel
    is_retry: bool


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


def is_due(uow: UnitOfWork) -> ColumnElement[bool]:
    return (Notification.next_attempt_at <= uow.now) & (Notification.expires_at > uow.now)


async def list_due_queues(uow: UnitOfWork) -> set[Queue]:
    rows = await uow.session.execute(
        select(Notification.channel, IS_RETRY).where(is_due(uow)).distinct()
    )
    return {Queue(channel, is_retry) for channel, is_retry in rows}


async def claim_due_notifications(
    uow: UnitOfWork, *, channel: Channel, limit: int, lease: timedelta, is_retry: bool = False
) -> Sequence[Notification]:
    """Hide due notifications from all dispatchers for `lease`, so a crash only delays them."""
    due_ids = (
        select(Notification.id)
        .where(Notification.channel == channel, IS_RETRY.is_(is_retry), is_due(uow))
        .order_by(Notification.attempt_count, Notification.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    notifications = await uow.session.scalars(
        update(Notification)
        .where(Notification.id == due_ids.c.id)
        .values(next_attempt_at=uow.now + lease, attempt_count=Notification.attempt_count + 1)
        .returning(Notification)
        .execution_options(synchronize_session=False)
    )
    return notifications.all()


async def record_success(uow: UnitOfWork, *, notification: Notification) -> None:
    in_group = Notification.group_id == notification.group_id
    await cancel_notifications(
        uow, in_group, (Notification.id == notification.id) | Notification.next_attempt_at.is_(None)
    )
    if notification.channel is Channel.SMS:
        # The text has replaced the push, which therefore gets no further attempt.
        await uow.session.execute(update(Notification).where(in_group).values(expires_at=uow.now))


async def record_failure(
    uow: UnitOfWork, *, notification: Notification, retry_delay: timedelta | None
) -> None:
    """Retry after `retry_delay`, or never if it is None, and release the backup text."""
    is_same_row = Notification.id == notification.id
    if retry_delay is None:
        await cancel_notifications(uow, is_same_row)
    else:
        await uow.session.execute(
            update(Notification).where(is_same_row).values(next_attempt_at=uow.now + retry_delay)
        )
    if notification.channel is Channel.PUSH:
        await uow.session.execute(
            update(Notification)
            .where(Notification.group_id == notification.group_id, Notification.attempt_count == 0)
            .values(next_attempt_at=uow.now)
        )
        uow.has_due_notifications = True


async def delete_expired_notifications(uow: UnitOfWork) -> None:
    await cancel_notifications(uow, Notification.expires_at <= uow.now)
