from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import inspect

from dev.databases import create_database, drop_database, get_database_url
from gulrah.database import Database
from gulrah.migrations.runner import create_alembic_config, upgrade_database


@pytest.fixture
async def migrated_connection():
    url = get_database_url(f"gulrah_test_{uuid4().hex[:12]}")
    await create_database(url)
    database = Database(url)
    try:
        await upgrade_database(database)
        async with database.engine.begin() as connection:
            yield connection
    finally:
        await database.close()
        await drop_database(url)


async def test_migrations_match_the_models(migrated_connection):
    # `alembic check` raises when it finds a difference.
    await migrated_connection.run_sync(lambda sync: command.check(create_alembic_config(sync)))


async def test_downgrade_removes_every_table(migrated_connection):
    await migrated_connection.run_sync(
        lambda sync: command.downgrade(create_alembic_config(sync), "base")
    )

    table_names = await migrated_connection.run_sync(lambda sync: inspect(sync).get_table_names())
    assert table_names == ["alembic_version"]
