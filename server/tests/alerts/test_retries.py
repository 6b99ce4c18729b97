import pytest

from gulrah.notifications.claims import claim_due_notifications
from gulrah.notifications.dispatcher import LEASE
from gulrah.notifications.models import Channel
from tests.support.environment import Environment


@pytest.fixture
async def failed_alert(env, rider):
    """An alert whose first attempt to reach the authority has failed."""
    env.authority.is_failing = True
    alert = await rider.raise_alert()
    await env.dispatch()
    return alert


async def test_failing_recipient_is_retried_every_ten_seconds(env, failed_alert):
    await env.advance_and_dispatch(seconds=9)
    assert len(env.authority.attempted) == 1
    await env.advance_and_dispatch(seconds=1)
    assert len(env.authority.attempted) == 2


async def test_retries_carry_the_same_id_and_link(env, failed_alert):
    env.authority.is_failing = False

    await env.advance_and_dispatch(seconds=10)

    first, second = env.authority.attempted
    assert (first.id, first.link) == (second.id, second.link)


async def test_retries_end_after_a_day(env, failed_alert):
    await env.advance_and_dispatch(hours=24)

    assert len(env.authority.attempted) == 1


async def test_failed_push_is_not_retried_after_its_text(env, rider, contact):
    await env.dispatch()
    env.push.is_failing = True
    await rider.raise_alert()
    await env.dispatch()
    attempt_count = len(env.push.attempted)

    await env.advance_and_dispatch(seconds=10)

    assert len(env.push.attempted) == attempt_count


async def test_delivery_claimed_by_a_crashed_process_is_sent_by_another(env, rider, database_url):
    await rider.raise_alert()
    async with env.database.begin() as uow:
        await claim_due_notifications(uow, channel=Channel.AUTHORITY, limit=1, lease=LEASE)
    other_process = Environment(database_url)

    await other_process.advance_and_dispatch(seconds=LEASE.total_seconds())
    await other_process.close()

    assert len(other_process.authority.sent) == 1
