"""Claims due notifications and runs their attempts concurrently."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

import structlog

from gulrah.context import AppContext
from gulrah.notifications.attempts import Composers, attempt_notification
from gulrah.notifications.models import Channel, Notification
from gulrah.notifications.senders import SEND_TIMEOUT_S
from gulrah.notifications.service import claim_due_notifications

logger = structlog.get_logger()

POLL_INTERVAL_S = 1
LEASE = timedelta(seconds=SEND_TIMEOUT_S + 5)
# The limit is per channel, so that a hanging gateway leaves the other channels free.
MAX_ATTEMPTS_PER_CHANNEL = 200


class Dispatcher:
    def __init__(self, context: AppContext, composers: Composers) -> None:
        self.context = context
        self.composers = composers
        self.tasks_by_channel: dict[Channel, set[asyncio.Task[None]]] = {
            channel: set() for channel in Channel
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
        notifications: list[Notification] = []
        async with self.context.begin() as uow:
            for channel, tasks in self.tasks_by_channel.items():
                notifications += await claim_due_notifications(
                    uow, channel=channel, limit=MAX_ATTEMPTS_PER_CHANNEL - len(tasks), lease=LEASE
                )
        for notification in notifications:
            tasks = self.tasks_by_channel[notification.channel]
            task = asyncio.create_task(self.run_attempt(notification))
            tasks.add(task)
            task.add_done_callback(tasks.discard)
        return len(notifications)

    async def run_attempt(self, notification: Notification) -> None:
        try:
            await attempt_notification(self.context, self.composers, notification)
        except Exception:
            # The notification becomes due again when its lease ends.
            logger.exception("attempt_failed", notification_id=str(notification.id))

    async def wait_for_attempts(self) -> None:
        await asyncio.gather(*(task for tasks in self.tasks_by_channel.values() for task in tasks))
