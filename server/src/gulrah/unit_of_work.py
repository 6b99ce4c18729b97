"""One database transaction, with the effects that follow its commit."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession


@dataclass(frozen=True)
class Event:
    name: str
    payload: BaseModel | None
    user_ids: frozenset[UUID]


@dataclass
class UnitOfWork:
    session: AsyncSession
    now: datetime
    events: list[Event] = field(default_factory=list)
    revoked_session_ids: list[UUID] = field(default_factory=list)
    has_due_notifications: bool = False

    def publish(self, name: str, payload: BaseModel | None = None, *, to: Iterable[UUID]) -> None:
        """Emit a socket event to the users `to` once the transaction has committed."""
        if user_ids := frozenset(to):
            self.events.append(Event(name, payload, user_ids))
