from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import pytest
from sqlalchemy import func, select

from dev.processes import create_postgres_process, wait_for_postgres
from gulrah.database import Database
from gulrah.migrations.runner import upgrade_database
from tests.support.environment import create_environment
from tests.support.sockets import wait_until


@pytest.fixture(scope="module")
async def postgres():
    """A cluster of its own, which the tests may stop."""
    with TemporaryDirectory() as directory:
        async with await create_postgres_process(Path(directory)) as process:
            await wait_for_postgres(process)
            database = Database(process.url)
            await upgrade_database(database)
            await database.close()
            yield process


@pytest.fixture
async def env(postgres):
    async with create_environment(postgres.url) as environment:
        yield environment


async def start_postgres(postgres):
    await postgres.start()
    await wait_for_postgres(postgres)


async def test_request_during_an_outage_gets_a_typed_error(postgres, rider):
    await postgres.stop()
    response = await rider.get("/me")
    await start_postgres(postgres)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_request_while_postgres_shuts_down_gets_a_typed_error(postgres, env, rider):
    # After SIGTERM, PostgreSQL refuses new connections until this one closes.
    connection = await asyncpg.connect(postgres.url)
    postgres.process.terminate()
    await wait_until(lambda: "smart shutdown" in postgres.log_path.read_text())
    await env.database.close()

    response = await rider.get("/me")

    await connection.close()
    await postgres.stop()
    await start_postgres(postgres)
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_alert_after_a_restart_is_accepted(postgres, rider):
    await postgres.stop()
    await start_postgres(postgres)

    assert (await rider.raise_alert())["status"] == "sent"


async def test_dispatcher_resumes_after_an_outage(postgres, env, rider):
    await rider.raise_alert()
    await postgres.stop()

    async with env.dispatcher.run():
        await start_postgres(postgres)

        await wait_until(lambda: env.authority.sent)


async def test_statement_that_hangs_times_out(postgres):
    database = Database(postgres.url, statement_timeout_s=0.5)

    with pytest.raises(TimeoutError):
        async with database.begin() as uow:
            await uow.session.execute(select(func.pg_sleep(60)))

    await database.close()
