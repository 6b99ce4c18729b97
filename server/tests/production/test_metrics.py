import pytest
from prometheus_client.parser import text_string_to_metric_families
from pydantic import SecretStr

from dev.endpoints import METRICS_TOKEN
from gulrah.cities.service import update_city
from gulrah.production.metrics import create_metrics_router
from tests.support.feeds import import_feed


@pytest.fixture
def get_metric(env):
    env.app.include_router(create_metrics_router(SecretStr(METRICS_TOKEN)))

    async def get_value(name, label="karachi"):
        headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
        response = await env.client.get("/metrics", headers=headers)
        [value] = (
            sample.value
            for family in text_string_to_metric_families(response.text)
            for sample in family.samples
            if sample.name == f"gulrah_{name}" and label in sample.labels.values()
        )
        return value

    return get_value


@pytest.mark.parametrize("headers", [{}, {"Authorization": b"Bearer wr\xf6ng"}])
async def test_metrics_need_the_token(deployment, monkeypatch, headers):
    client = deployment.create_app_client(monkeypatch)

    assert (await client.get("/metrics", headers=headers)).status_code == 401


async def test_metrics_do_not_exist_without_a_configured_token(deployment, monkeypatch):
    client = deployment.create_app_client(monkeypatch, METRICS_TOKEN=None)

    assert (await client.get("/metrics")).status_code == 404


async def test_undelivered_age_grows_while_the_authority_fails(env, rider, get_metric):
    env.authority.is_failing = True
    await rider.raise_alert()

    await env.advance_and_dispatch(seconds=40)

    assert await get_metric("oldest_undelivered_alert_age_seconds") == 40


async def test_undelivered_age_is_zero_after_delivery(env, rider, get_metric):
    await rider.raise_alert()

    await env.advance_and_dispatch(seconds=40)

    assert await get_metric("oldest_undelivered_alert_age_seconds") == 0


async def test_acknowledged_alert_is_open_but_not_unacknowledged(
    rider, contact, stranger, get_metric
):
    alert = await rider.raise_alert()
    await stranger.raise_alert()

    await contact.acknowledge_alert(alert["id"])

    assert await get_metric("open_alerts") == 2
    assert await get_metric("unacknowledged_alerts") == 1


async def test_failing_deliveries_are_counted_by_channel(env, rider, contact, get_metric):
    env.authority.is_failing = True
    await rider.raise_alert()
    await env.dispatch()

    await env.advance_and_dispatch(seconds=10)

    assert await get_metric("failing_deliveries", "authority") == 1
    assert await get_metric("failing_deliveries", "push") == 0


async def test_schedule_age_counts_from_the_import(env, get_metric):
    await import_feed(env)

    env.clock.advance(hours=1)

    assert await get_metric("schedule_feed_age_seconds") == 3600


async def test_feed_without_data_is_infinitely_old(env, get_metric):
    changes = {"trip_updates_url": "https://example.invalid/trip-updates.pb"}
    async with env.database.begin() as uow:
        await update_city(uow, city_id="karachi", changes=changes)

    assert await get_metric("schedule_feed_age_seconds") == float("inf")
    assert await get_metric("realtime_feed_age_seconds") == float("inf")
