"""Runs the asynchronous body of a command against the database at DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import asyncpg
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, ProgrammingError

from gulrah.database import Database
from gulrah.errors import ApiError
from gulrah.settings import DatabaseSettings, load_settings
from gulrah.unit_of_work import UnitOfWork

ResultT = TypeVar("ResultT")


def run_with_database(command: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    """Return the result of `command`, or exit with one line for an expected failure."""

    async def run_command() -> ResultT:
        database = Database(str(load_settings(DatabaseSettings).database_url))
        try:
            await check_connection(database)
            return await command(database)
        finally:
            await database.close()

    try:
        return asyncio.run(run_command())
    except ValidationError as error:
        raise SystemExit(f"Error: {ApiError.from_validation_error(error)}") from None
    except ApiError as error:
        raise SystemExit(f"Error: {error}") from None
    except ProgrammingError as error:
        if getattr(error.orig, "sqlstate", None) != asyncpg.UndefinedTableError.sqlstate:
            raise
        raise SystemExit("Error: a table is missing; run `gulrah db upgrade`") from None


def run_in_transaction(command: Callable[[UnitOfWork], Awaitable[ResultT]]) -> ResultT:
    async def run_command(database: Database) -> ResultT:
        async with database.begin() as uow:
            return await command(uow)

    return run_with_database(run_command)


async def check_connection(database: Database) -> None:
    try:
        async with database.engine.connect():
            pass
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        reason = str(cause).partition("\n")[0] or type(cause).__name__
        raise SystemExit(f"Error: cannot connect to PostgreSQL at DATABASE_URL: {reason}") from None
