"""Runs Alembic without an `alembic.ini`, which an installed wheel does not have."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from gulrah.database import Database


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "gulrah:migrations")
    return config


async def upgrade_database(database: Database) -> None:
    async with database.engine.begin() as connection:
        await connection.run_sync(
            lambda sync_connection: command.upgrade(create_alembic_config(sync_connection), "head")
        )
