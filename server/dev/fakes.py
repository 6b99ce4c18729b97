"""Stand-ins for the clock and the outbound adapters. They record what they are given."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from gulrah.clock import get_utc_now
from gulrah.notifications.senders import AuthorityMessage, AuthorityRecord, PushPayload

MessageT = TypeVar("MessageT")


@dataclass
class FakeClock:
    """Follows the system clock, or stands still at `frozen_at`, plus an adjustable offset."""

    frozen_at: datetime | None = None
    offset: timedelta = field(default_factory=timedelta)

    def __call__(self) -> datetime:
        return (self.frozen_at or get_utc_now()) + self.offset

    def advance(self, **duration: float) -> None:
        """Move forward by `duration`, given as the keyword arguments of `timedelta`."""
        self.offset += timedelta(**duration)


@dataclass(frozen=True)
class SentText:
    phone: str
    text: str


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    payload: PushPayload


class FakeSender(Generic[MessageT]):
    def __init__(self, on_sent: Callable[[MessageT], None] | None = None) -> None:
        self.on_sent = on_sent
        self.attempted: list[MessageT] = []
        self.sent: list[MessageT] = []
        self.is_failing = False
        # While this is cleared, every send hangs.
        self.responding = asyncio.Event()
        self.responding.set()

    async def record_message(self, message: MessageT) -> bool:
        self.attempted.append(message)
        await self.responding.wait()
        if self.is_failing:
            return False
        self.sent.append(message)
        if self.on_sent:
            self.on_sent(message)
        return True


class FakeSmsSender(FakeSender[SentText]):
    async def send(self, phone: str, text: str) -> bool:
        return await self.record_message(SentText(phone, text))


class FakePushSender(FakeSender[SentPush]):
    async def send(self, user_id: UUID, payload: PushPayload) -> bool:
        return await self.record_message(SentPush(user_id, payload))


class FakeAuthorityChannel(FakeSender[AuthorityRecord]):
    async def forward(self, alert: AuthorityMessage) -> bool:
        return await self.record_message(alert.record)
