"""Fixtures: the application with fakes, on a migrated PostgreSQL database of its own."""

from uuid import uuid4

import pytest

from dev.databases import create_database, drop_database, get_database_url
from gulrah.database import Database
from gulrah.migrations.runner import upgrade_database
from tests.support.environment import create_environment
from tests.support.sockets import run_socket_server


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"gulrah_test_{uuid4().hex[:12]}")
    await create_database(url)
    try:
        database = Database(url)
        await upgrade_database(database)
        await database.close()
        yield url
    finally:
        await drop_database(url)


@pytest.fixture
async def env(database_url):
    async with create_environment(database_url) as environment:
        yield environment


@pytest.fixture
async def rider(env):
    return await env.create_rider("Sana")


@pytest.fixture
async def contact(env, rider):
    """An accepted contact of `rider`."""
    return await env.create_contact(rider, "Amna")


@pytest.fixture
async def stranger(env):
    return await env.create_rider("Zara")


@pytest.fixture
async def connect_socket(env):
    """Serves the application on loopback; `await connect_socket(rider)` returns her socket."""
    async with run_socket_server(env.app) as connect:
        yield connect
