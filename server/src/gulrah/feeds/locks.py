"""The lock that keeps a city's imports, in any process, from interleaving."""

from sqlalchemy import ColumnElement, func, select

from gulrah.unit_of_work import UnitOfWork


async def lock_feed(uow: UnitOfWork, *, city_id: str) -> None:
    """Wait for the lock, and hold it until the transaction ends."""
    await uow.session.execute(select(func.pg_advisory_xact_lock(_get_lock_key(city_id))))


async def try_lock_feed(uow: UnitOfWork, *, city_id: str) -> bool:
    statement = select(func.pg_try_advisory_xact_lock(_get_lock_key(city_id)))
    return bool(await uow.session.scalar(statement))


def _get_lock_key(city_id: str) -> ColumnElement[int]:
    return func.hashtextextended(f"feed:{city_id}", 0)
