"""The interfaces through which messages leave the server. Each returns whether it delivered."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from gulrah.alerts.schemas import PlannedBus, StopProximity
from gulrah.cities.models import City
from gulrah.schemas import ApiModel
from gulrah.sharing.schemas import LocationPointRead
from gulrah.users.models import PushPlatform

SEND_TIMEOUT_S = 15


class PushPayload(ApiModel):
    id: UUID
    token: str
    platform: PushPlatform
    title: str
    body: str
    # The Android notification channel. On iOS, `alerts` means time-sensitive.
    channel_id: Literal["alerts", "updates"]
    data: dict[str, str]


class AuthorityLocation(LocationPointRead):
    age_s: int


class AuthorityRecord(ApiModel):
    """What an authority receives. `id` is the same across the retries of one record."""

    id: UUID
    type: Literal["alert.raised", "alert.resolved", "alert.test"]
    alert_id: UUID
    city_id: str
    display_name: str
    phone: str
    emergency_note: str | None
    location: AuthorityLocation | None
    nearest_stop: StopProximity | None
    planned_bus: PlannedBus | None
    raised_at: datetime
    received_at: datetime
    resolved_at: datetime | None
    link: str | None


@dataclass(frozen=True)
class AuthorityMessage:
    city: City
    record: AuthorityRecord


class SmsSender(Protocol):
    async def send(self, phone: str, text: str) -> bool: ...


class PushSender(Protocol):
    async def send(self, user_id: UUID, payload: PushPayload) -> bool: ...


class AuthorityChannel(Protocol):
    async def forward(self, alert: AuthorityMessage) -> bool: ...
