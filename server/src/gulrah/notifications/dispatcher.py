"""Claims due notifications and runs their attempts concurrently."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

import structlog

from gulrah.context import AppContext
from gulrah.database import Workload
from gulrah.notifications.attempts import Composers, attempt_notification
from gulrah.notifications.claims import Queue, claim_due_notifications, list_due_queues
from gulrah.notifications.models import Channel, Notification
from gulrah.notifications.senders import SEND_TIMEOUT_S

logger = structlog.get_logger()

POLL_INTERVAL_S = 1
LEASE = timedelta(seconds=SEND_TIMEOUT_S + 5)
# The limit is per queue, so that a hanging gateway or a backlog of retries delays no new alert.
MAX_ATTEMPTS_PER_QUEUE = 200
# One rider's attempts are composed one at a time. The authority has no socket event, so it leads.
QUEUES = [
    Queue(channel, is_retry)
    for is_retry in (False, True)
    for channel in (Channel.AUTHORITY, Channel.PUSH, Channel.SMS)
]


class Dispatcher:
    def __init__(self, context: AppContext, composers: Composers) -> None:
        self.context = context
        self.composers = composers
        self.tasks_by_queue: dict[Queue, set[asyncio.Task[None]]] = {
            queue: set() for queue in QUEUES
        }
        self.is_stopping = False

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Exit dispatches what the last requests queued, and waits for every attempt."""
        task = asyncio.create_task(self._dispatch_until_stopped())
        try:
            yield
        finally:
            self.is_stopping = True
            self.context.dispatch_signal.set()
            await task
            await self.wait_for_attempts()

    async def _dispatch_until_stopped(self) -> None:
        """Dispatch after each commit that queued a notification, and poll for retries."""
        signal = self.context.dispatch_signal
        while True:
            signal.clear()
            is_last_round = self.is_stopping
            try:
                await self.start_due_attempts()
            except Exception:
                logger.exception("dispatch_failed")
            if is_last_round:
                return
            with suppress(TimeoutError):
                await asyncio.wait_for(signal.wait(), POLL_INTERVAL_S)

    async def start_due_attempts(self) -> int:
        """Start an attempt for each due notification, and return their count."""
        claimed: list[tuple[Queue, Notification]] = []
        async with self.context.begin(Workload.DISPATCH) as uow:
            for queue in sorted(await list_due_queues(uow), key=QUEUES.index):
                limit = MAX_ATTEMPTS_PER_QUEUE - len(self.tasks_by_queue[queue])
                notifications = await claim_due_notifications(
                    uow, channel=queue.channel, is_retry=queue.is_retry, limit=limit, lease=LEASE
                )
                claimed += [(queue, notification) for notification in notifications]
        for queue, notification in claimed:
            task = asyncio.create_task(self.run_attempt(notification))
            self.tasks_by_queue[queue].add(task)
            task.add_done_callback(self.tasks_by_queue[queue].discard)
        return len(claimed)

    async def run_attempt(self, notification: Notification) -> None:
        try:
            await attempt_notification(self.context, self.composers, notification)
        except Exception:
            # The notification becomes due again when its lease ends.
            logger.exception("attempt_failed", notification_id=str(notification.id))

    async def wait_for_attempts(self) -> None:
        await asyncio.gather(*(task for tasks in self.tasks_by_queue.values() for task in tasks))
