"""One attempt to send one notification: compose it, send it, record the outcome."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta
from functools import partial

import structlog

from gulrah.alerts.outcomes import record_delivery_outcome
from gulrah.auth.sessions import find_session
from gulrah.context import AppContext
from gulrah.database import Workload
from gulrah.i18n import Language
from gulrah.notifications import claims
from gulrah.notifications.composers import Composer, ComposeRequest, UserMessage
from gulrah.notifications.models import Channel, Notification, NotificationKind
from gulrah.notifications.senders import SEND_TIMEOUT_S, AuthorityMessage, PushPayload
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User
from gulrah.users.service import lock_users

logger = structlog.get_logger()

RETRY_INTERVAL = timedelta(seconds=10)

Composers = Mapping[NotificationKind, Composer]
Send = Callable[[], Awaitable[bool]]


async def attempt_notification(
    context: AppContext, composers: Composers, notification: Notification
) -> None:
    """No database connection is held while sending, so a slow recipient delays no other."""
    workload = Workload.RETRY if notification.attempt_count > 1 else Workload.FIRST_ATTEMPT
    async with context.begin(workload) as uow:
        started_at = uow.now
        await lock_users(uow, user_ids=[notification.rider_id])
        if await uow.session.get(Notification, notification.id) is None:
            return  # Cancelled since it was claimed.
        send = await prepare_send(context, uow, composers[notification.kind], notification)
        if send is None:
            await claims.record_failure(uow, notification=notification, retry_delay=None)
            return

    is_delivered = await run_send(send, notification)

    async with context.begin(workload) as uow:
        await lock_users(uow, user_ids=[notification.rider_id])
        if is_delivered:
            await claims.record_success(uow, notification=notification)
        else:
            retry_delay = max(started_at + RETRY_INTERVAL - uow.now, timedelta())
            await claims.record_failure(uow, notification=notification, retry_delay=retry_delay)
        if notification.kind is NotificationKind.ALERT:
            await record_delivery_outcome(uow, notification=notification, is_delivered=is_delivered)


async def prepare_send(
    context: AppContext, uow: UnitOfWork, compose: Composer, notification: Notification
) -> Send | None:
    """Return the call that sends `notification`, or None if its channel cannot carry it."""
    rider = await uow.session.get_one(User, notification.rider_id)
    recipient_id = notification.recipient_id
    recipient = await uow.session.get_one(User, recipient_id) if recipient_id else None
    language = recipient.language if recipient else Language.EN
    message = await compose(ComposeRequest(uow, context.settings, notification, rider, language))

    if isinstance(message, AuthorityMessage):
        return partial(context.authority_channel.forward, message)
    if message is None or recipient is None:
        return None
    if notification.channel is Channel.SMS:
        return partial(context.sms_sender.send, recipient.phone, message.format_text(language))
    payload = await build_push_payload(uow, notification, recipient, message)
    if payload is None or context.push_sender is None:
        return None
    return partial(context.push_sender.send, recipient.id, payload)


async def build_push_payload(
    uow: UnitOfWork, notification: Notification, recipient: User, message: UserMessage
) -> PushPayload | None:
    auth_session = await find_session(uow, user_id=recipient.id)
    if not (auth_session and auth_session.push_token and auth_session.push_platform):
        return None
    return PushPayload(
        id=notification.id,
        token=auth_session.push_token,
        platform=auth_session.push_platform,
        title=message.title,
        body=message.body,
        channel_id="alerts" if message.is_urgent else "updates",
        data={"kind": notification.kind.value, **message.data},
    )


async def run_send(send: Send, notification: Notification) -> bool:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_S):
            return await send()
    except Exception as error:
        # Only the type is logged, since a message can name the recipient.
        logger.warning("send_failed", channel=notification.channel, error_type=type(error).__name__)
        return False
