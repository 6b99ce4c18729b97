"""Alembic's entry point, for `gulrah db upgrade` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from gulrah.commands import run_with_database
from gulrah.database import Database
from gulrah.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations(database: Database) -> None:
    async with database.engine.begin() as connection:
        await connection.run_sync(run_migrations)


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    run_with_database(connect_and_run_migrations)
