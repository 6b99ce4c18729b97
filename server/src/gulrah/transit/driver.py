import asyncpg

from gulrah.unit_of_work import UnitOfWork


async def get_driver_connection(uow: UnitOfWork) -> "asyncpg.Connection[asyncpg.Record]":
    """Return the asyncpg connection under the session, for COPY and for the busiest query."""
    pooled_connection = await (await uow.session.connection()).get_raw_connection()
    assert pooled_connection.driver_connection is not None
    connection: asyncpg.Connection[asyncpg.Record] = pooled_connection.driver_connection
    return connection
