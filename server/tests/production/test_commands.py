import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from dev.databases import create_database, drop_database, get_database_url
from dev.endpoints import EndpointMode
from dev.processes import find_free_port
from gulrah.cities.service import update_city
from gulrah.cli import app
from gulrah.database import Database
from tests.support.production import set_environment


@pytest.fixture
def run_command(deployment, monkeypatch):
    async def run(*arguments, **variables):
        set_environment(monkeypatch, deployment.variables | variables)
        return await asyncio.to_thread(CliRunner().invoke, app, arguments)

    return run


@pytest.fixture
async def empty_database_url():
    url = get_database_url(f"gulrah_test_{uuid4().hex[:12]}")
    await create_database(url)
    yield url
    await drop_database(url)


async def test_serve_refuses_several_workers_without_redis(run_command):
    result = await run_command("serve", "--workers", "2")

    assert result.exit_code == 1
    assert result.output.startswith("Missing setting REDIS_URL")


async def test_serve_refuses_a_database_that_is_not_migrated(run_command, empty_database_url):
    result = await run_command("serve", DATABASE_URL=empty_database_url)

    assert result.output == "Error: the database is not migrated; run `gulrah db upgrade`\n"


async def test_serve_refuses_the_database_of_a_newer_release(run_command, empty_database_url):
    await run_command("db", "upgrade", DATABASE_URL=empty_database_url)
    database = Database(empty_database_url)
    async with database.begin() as uow:
        await uow.session.execute(text("UPDATE alembic_version SET version_num = '9999'"))
    await database.close()

    result = await run_command("serve", DATABASE_URL=empty_database_url)

    assert result.output.startswith("Error: database revision 9999 is newer")


async def test_serve_names_an_unreachable_database(run_command):
    url = f"postgresql://gulrah@127.0.0.1:{find_free_port()}/gulrah"

    result = await run_command("serve", DATABASE_URL=url)

    assert result.output.startswith("Error: cannot connect to PostgreSQL at DATABASE_URL")


async def test_serve_names_a_missing_database_in_one_line(run_command):
    result = await run_command("serve", DATABASE_URL=get_database_url("gulrah_missing"))

    [line] = result.output.splitlines()
    assert line.startswith("Error: cannot connect to PostgreSQL at DATABASE_URL")


async def test_authority_webhook_receives_a_marked_test_without_smtp_settings(
    run_command, endpoints
):
    result = await run_command("city", "test-authority", "karachi", SMTP_HOST=None)

    [message] = endpoints.authority.messages
    assert message.body["type"] == "alert.test"
    assert message.body["displayName"].startswith("TEST")
    assert message.body["alertId"] in result.output


async def test_authority_mailbox_receives_a_marked_test(run_command, env, endpoints):
    async with env.database.begin() as uow:
        await update_city(
            uow, city_id="karachi", changes={"authority_url": "mailto:desk@city.test"}
        )

    await run_command("city", "test-authority", "karachi")

    [message] = endpoints.mail.messages
    assert message.body["recipient"] == "desk@city.test"
    assert "TEST" in message.body["subject"]


async def test_refused_test_record_fails_the_command(run_command, endpoints):
    endpoints.authority.set_mode(EndpointMode.FAIL)

    result = await run_command("city", "test-authority", "karachi")

    assert result.exit_code == 1
    assert "did not accept the test record" in result.output
