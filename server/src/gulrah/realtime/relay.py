"""Passes socket events between processes through Redis.

Socket.IO's Redis manager publishes inside the caller's request and waits up to a minute to
resubscribe. Here a request only queues its event, so an outage of Redis delays no alert.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any
from uuid import UUID, uuid4

import structlog
from pydantic import BaseModel
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

logger = structlog.get_logger()

CHANNEL = "gulrah:events"
TIMEOUT_S = 2
RESUBSCRIBE_DELAY_S = 1


class SessionEvent(BaseModel):
    name: str
    data: dict[str, Any]
    session_ids: list[UUID]


class RelayMessage(BaseModel):
    sender_id: UUID
    events: list[SessionEvent]


class RedisRelay:
    def __init__(self, url: str, handle_event: Callable[[SessionEvent], Awaitable[None]]) -> None:
        self.redis = Redis.from_url(
            url,
            socket_timeout=TIMEOUT_S,
            socket_connect_timeout=TIMEOUT_S,
            socket_keepalive=True,
            retry=Retry(NoBackoff(), retries=0),
        )
        self.handle_event = handle_event
        self.sender_id = uuid4()
        self.is_subscribed = False
        self.queue: asyncio.Queue[SessionEvent] = asyncio.Queue()
        self.tasks: list[asyncio.Task[None]] = []

    def start(self) -> None:
        self.tasks = [
            asyncio.create_task(self._publish_events()),
            asyncio.create_task(self._receive_events()),
        ]

    async def stop(self) -> None:
        with suppress(TimeoutError):
            await asyncio.wait_for(self.queue.join(), TIMEOUT_S)
        for task in self.tasks:
            task.cancel()
        await asyncio.wait(self.tasks)
        await self.redis.aclose()

    def enqueue_event(self, event: SessionEvent) -> None:
        self.queue.put_nowait(event)

    async def _publish_events(self) -> None:
        """Events that fail are dropped: a late one could reach a viewer who has lost access."""
        while True:
            events = [await self.queue.get()]
            events += [self.queue.get_nowait() for _ in range(self.queue.qsize())]
            message = RelayMessage(sender_id=self.sender_id, events=events)
            try:
                await self.redis.publish(CHANNEL, message.model_dump_json())
            except Exception as error:
                logger.warning(
                    "redis_publish_failed", error_type=type(error).__name__, event_count=len(events)
                )
            for _ in events:
                self.queue.task_done()

    async def _receive_events(self) -> None:
        while True:
            try:
                await self._subscribe()
            except Exception as error:
                logger.warning("redis_subscribe_failed", error_type=type(error).__name__)
            self.is_subscribed = False
            await asyncio.sleep(RESUBSCRIBE_DELAY_S)

    async def _subscribe(self) -> None:
        async with self.redis.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            async for reply in subscription.listen():
                if reply["type"] == "subscribe":
                    self.is_subscribed = True
                else:
                    await self._handle_message(RelayMessage.model_validate_json(reply["data"]))

    async def _handle_message(self, message: RelayMessage) -> None:
        if message.sender_id == self.sender_id:
            return  # The gateway has already emitted this process's own events.
        for event in message.events:
            await self.handle_event(event)
