"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from gulrah.database import Database
from gulrah.migrations.runner import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/gulrah_dev"


def get_database_url(name: str | None = None) -> str:
    """Return DATABASE_URL or the local default, with the database replaced by `name` if given."""
    url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return urlsplit(url)._replace(path=f"/{name}").geturl() if name else url


def generate_database_url(name_prefix: str) -> str:
    return get_database_url(f"{name_prefix}_{uuid4().hex[:12]}")


async def execute_for_database(url: str, statement: str) -> None:
    """Run `statement` from the maintenance database, with `{name}` as the database of `url`."""
    parts = urlsplit(url)
    quoted_name = '"' + parts.path.lstrip("/").replace('"', '""') + '"'
    connection = await asyncpg.connect(parts._replace(path="/postgres").geturl(), timeout=10)
    try:
        await connection.execute(statement.format(name=quoted_name))
    finally:
        await connection.close()


async def create_database(url: str) -> None:
    """Create the database of `url` unless it exists."""
    try:
        connection = await asyncpg.connect(url, timeout=10)
    except asyncpg.InvalidCatalogNameError:
        await execute_for_database(url, "CREATE DATABASE {name}")
    else:
        await connection.close()


async def drop_database(url: str) -> None:
    await execute_for_database(url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database(url: str) -> AsyncIterator[str]:
    """Create the empty database of `url`, and drop it on exit."""
    await create_database(url)
    try:
        yield url
    finally:
        await drop_database(url)


@asynccontextmanager
async def open_migrated_database(url: str) -> AsyncIterator[Database]:
    database = Database(url)
    try:
        await upgrade_database(database)
        yield database
    finally:
        await database.close()
