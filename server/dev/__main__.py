"""`python -m dev`: prepares the dev database and serves the application with fakes."""

import asyncio
import logging
from typing import Annotated

import asyncpg
import structlog
import typer
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_database, drop_database, get_database_url, open_migrated_database
from dev.seed import TEST_LOGINS, seed_database
from dev.settings import create_dev_settings
from gulrah.auth.phones import format_phone

ALL_INTERFACES = "0.0.0.0"


async def prepare_database(database_url: str, *, server_url: str, should_reset: bool) -> None:
    try:
        if should_reset:
            await drop_database(database_url)
        await create_database(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL ({error}); start it or set DATABASE_URL."
        ) from None
    async with open_migrated_database(database_url) as database:
        await seed_database(database, server_url=server_url)


def run_dev_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    should_reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.INFO))
    database_url = get_database_url()
    server_url = f"http://{'127.0.0.1' if host == ALL_INTERFACES else host}:{port}"
    asyncio.run(prepare_database(database_url, server_url=server_url, should_reset=should_reset))
    logins = ", ".join(f"{name} {format_phone(phone)}" for phone, name in TEST_LOGINS.items())
    print(f"Test logins: {logins}\nSign-in codes appear here and at {server_url}/dev/inbox")
    app = create_dev_app(create_dev_settings(database_url, server_url))
    uvicorn.run(app, host=host, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_dev_server)
