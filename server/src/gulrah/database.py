"""The connection pool and the declarative base of all models."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum, auto
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, Text, event, func, select
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

from gulrah.clock import Clock, get_utc_now
from gulrah.unit_of_work import UnitOfWork

LOCK_POOL_SIZE = 3
CONNECT_TIMEOUT_S = 10


class Workload(StrEnum):
    ALERT = auto()
    DISPATCH = auto()
    FIRST_ATTEMPT = auto()
    RETRY = auto()
    OTHER = auto()


# Each workload has its own share of the pool, so that a backlog in one delays no other.
CONNECTION_COUNT_BY_WORKLOAD = {
    Workload.ALERT: 3,
    Workload.DISPATCH: 1,
    Workload.FIRST_ATTEMPT: 3,
    Workload.RETRY: 2,
    Workload.OTHER: 6,
}
POOL_SIZE = sum(CONNECTION_COUNT_BY_WORKLOAD.values())


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(url: str, statement_timeout_s: float | None, **options: Any) -> AsyncEngine:
    """Return an engine for a plain `postgresql://` URL, with libpq parameters such as sslmode."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: asyncpg.connect(
            url, timeout=CONNECT_TIMEOUT_S, command_timeout=statement_timeout_s
        ),
        hide_parameters=True,  # Parameters hold phone numbers and coordinates.
        **options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Have the pool replace a connection that PostgreSQL closed, without a ping's round trips."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")


class Database:
    def __init__(
        self, url: str, clock: Clock = get_utc_now, statement_timeout_s: float | None = None
    ) -> None:
        self.url = url
        self.clock = clock
        self.engine = create_engine(url, statement_timeout_s, pool_size=POOL_SIZE, max_overflow=0)
        # A lock holds its connection for as long as its job runs.
        self._lock_engine = create_engine(
            url, statement_timeout_s, pool_size=LOCK_POOL_SIZE, max_overflow=-1
        )
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # The pool does not serve its waiters in order, which starves some under load.
        self._semaphore_by_workload = {
            workload: asyncio.Semaphore(count)
            for workload, count in CONNECTION_COUNT_BY_WORKLOAD.items()
        }

    @asynccontextmanager
    async def begin(self, workload: Workload = Workload.OTHER) -> AsyncIterator[UnitOfWork]:
        """Commit on success and roll back on error. Nesting can exhaust the pool and deadlock."""
        async with self._semaphore_by_workload[workload], self._create_session.begin() as session:
            yield UnitOfWork(session=session, now=self.clock())

    @asynccontextmanager
    async def try_advisory_lock(self, name: str) -> AsyncIterator[bool]:
        """Yield whether this caller holds the lock `name`, which all processes share."""
        async with self._lock_engine.begin() as connection:
            statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
            yield bool(await connection.scalar(statement))

    async def close(self) -> None:
        await self.engine.dispose()
        await self._lock_engine.dispose()
