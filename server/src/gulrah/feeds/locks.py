from sqlalchemy import func, select

from gulrah.unit_of_work import UnitOfWork


async def lock_feed(uow: UnitOfWork, *, city_id: str) -> None:
    """Wait for the city's other imports, and exclude them until the transaction ends."""
    lock_key = func.hashtextextended(f"feed:{city_id}", 0)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
