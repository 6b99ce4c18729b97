"""The dispatcher's side of the queue: claims due messages and records their results."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, select, update

from gulrah.notifications.models import Channel, Notification
from gulrah.notifications.service import cancel_notifications
from gulrah.unit_of_work import UnitOfWork

IS_RETRY = Notification.attempt_count > 0


@dataclass(frozen=True)
class Queue:
    """The first attempts, or the retries, of one channel."""

    channel: Channel
    is_retry: bool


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
