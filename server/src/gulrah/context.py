"""The long-lived objects that requests, socket events and jobs share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

from gulrah.alerts.schemas import AlertRead
from gulrah.auth.sessions import get_session_ids
from gulrah.database import Database, Workload
from gulrah.limits import RequestLimiter
from gulrah.notifications.senders import AuthorityChannel, PushSender, SmsSender
from gulrah.realtime.gateway import RealtimeGateway
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    gateway: RealtimeGateway
    limiter: RequestLimiter
    sms_sender: SmsSender
    push_sender: PushSender | None
    authority_channel: AuthorityChannel
    dispatch_signal: asyncio.Event = field(default_factory=asyncio.Event)
    # The alert requests in progress, by session id and request id.
    raise_tasks: dict[tuple[UUID, UUID], asyncio.Task[AlertRead]] = field(default_factory=dict)

    @asynccontextmanager
    async def begin(self, workload: Workload = Workload.OTHER) -> AsyncIterator[UnitOfWork]:
        """Run a transaction; after its commit, wake the dispatcher and emit its events."""
        async with self.database.begin(workload) as uow:
            yield uow
            # Events are addressed to sessions, so a revoked phone that is still connected
            # receives none.
            user_ids = {user_id for event in uow.events for user_id in event.user_ids}
            session_id_by_user_id = await get_session_ids(uow, user_ids=user_ids)
        if uow.has_due_notifications:
            self.dispatch_signal.set()
        for session_id in uow.revoked_session_ids:
            await self.gateway.disconnect_session(session_id)
        for event in uow.events:
            recipient_ids = event.user_ids & session_id_by_user_id.keys()
            session_ids = [session_id_by_user_id[user_id] for user_id in recipient_ids]
            await self.gateway.emit(event.name, event.payload, session_ids=session_ids)
