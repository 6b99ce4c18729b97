"""Fixtures: the application with fakes, on a migrated PostgreSQL database of its own."""

import pytest

from dev.databases import create_temporary_database, generate_database_url, open_migrated_database
from tests.support.environment import create_environment
from tests.support.sockets import run_socket_server


@pytest.fixture(scope="session")
async def database_url():
    url = generate_database_url("gulrah_test")
    async with create_temporary_database(url), open_migrated_database(url):
        yield url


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
