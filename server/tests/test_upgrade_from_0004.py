"""Rows written at revision 0004 still serve after the upgrade."""

import pytest
from alembic import command
from sqlalchemy import text

from gulrah.migrations.runner import create_alembic_config
from tests.support.feeds import import_feed
from tests.support.trips import get_own_check_in, start_check_in


def downgrade_and_upgrade(connection):
    config = create_alembic_config(connection)
    command.downgrade(config, "0004")
    connection.execute(
        text("UPDATE alerts SET planned_bus = planned_bus - 'headsign_translations'")
    )
    command.upgrade(config, "head")


async def upgrade_from_0004(env):
    async with env.database.engine.begin() as connection:
        await connection.run_sync(downgrade_and_upgrade)
    # The pooled connections hold statements that were prepared for the dropped columns.
    await env.database.engine.dispose()


@pytest.fixture
async def check_in(env, rider, contact):
    await import_feed(env)
    return await start_check_in(rider, contact)


async def test_city_is_unchanged(env, rider):
    cities = await rider.get_json("/cities")

    await upgrade_from_0004(env)

    assert await rider.get_json("/cities") == cities


async def test_open_check_in_is_unchanged(env, rider, check_in):
    await upgrade_from_0004(env)

    assert await get_own_check_in(rider) == check_in


async def test_queued_alert_is_delivered_with_its_planned_bus(env, rider, contact, check_in):
    await rider.raise_alert()

    await upgrade_from_0004(env)
    await env.dispatch()

    [push] = env.list_pushes(contact, "alert")
    assert push.body.endswith("She planned to take bus P1 to Terminal.")


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (24, 404)])
async def test_alert_link_keeps_its_expiry(env, rider, age_hours, expected_status):
    await rider.raise_alert()
    await env.dispatch()

    await upgrade_from_0004(env)
    env.clock.advance(hours=age_hours)

    assert (await env.client.get(env.authority.sent[-1].link)).status_code == expected_status
