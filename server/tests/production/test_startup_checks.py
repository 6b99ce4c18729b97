import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database, generate_database_url, get_database_url
from dev.processes import find_free_port
from gulrah.database import Database


@pytest.fixture
async def empty_database_url():
    async with create_temporary_database(generate_database_url("gulrah_test")) as url:
        yield url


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
