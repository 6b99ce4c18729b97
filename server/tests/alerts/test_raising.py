import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from gulrah.alerts.models import Alert
from tests.support.rider import build_point


async def test_twenty_concurrent_sends_make_one_alert(env, rider, contact):
    alert_id = str(uuid4())

    await asyncio.gather(*(rider.raise_alert(id=alert_id) for _ in range(20)))
    await env.dispatch()

    assert await env.count_rows(Alert) == 1
    assert len(env.authority.sent) == len(env.list_pushes(contact, "alert")) == 1


async def test_concurrent_different_ids_make_one_alert(rider):
    alerts = await asyncio.gather(*(rider.raise_alert() for _ in range(20)))

    assert len({alert["id"] for alert in alerts}) == 1


@pytest.mark.parametrize(
    "location",
    [None, build_point(lat=91), build_point(accuracyM=-1), build_point(ageMs=1e12), "nowhere", {}],
)
async def test_alert_without_valid_coordinates_is_delivered(env, rider, location):
    await rider.raise_alert(location=location)
    await env.dispatch()

    assert [record.location for record in env.authority.sent] == [None]


@pytest.mark.parametrize("age_ms", [-5, 1e300, "soon"])
async def test_alert_with_an_invalid_age_is_accepted(rider, age_ms):
    assert (await rider.raise_alert(ageMs=age_ms))["status"] == "sent"


async def test_queued_alert_is_dated_by_its_age(env, rider):
    alert = await rider.raise_alert(ageMs=90_000)

    assert datetime.fromisoformat(alert["raisedAt"]) == env.clock() - timedelta(seconds=90)


async def test_alert_before_profile_setup_is_refused(env):
    newcomer = await env.create_rider(None, city_id=None)

    response = await newcomer.post("/alerts", json={"id": str(uuid4())})

    assert response.json()["code"] == "profile_incomplete"


async def test_retry_brings_a_newer_location(rider):
    alert = await rider.raise_alert(location=None)

    retried_alert = await rider.raise_alert(id=alert["id"], location=build_point(lat=24.5))

    assert retried_alert["location"]["lat"] == 24.5


async def test_new_id_within_a_minute_notifies_nobody_again(env, rider):
    await rider.raise_alert()
    await env.advance_and_dispatch(seconds=59)

    await rider.raise_alert()
    await env.dispatch()

    assert len(env.authority.sent) == 1


async def test_new_id_after_a_minute_notifies_again(env, rider):
    alert = await rider.raise_alert()
    await env.advance_and_dispatch(minutes=1)

    await rider.raise_alert()
    await env.dispatch()

    assert [str(record.alert_id) for record in env.authority.sent] == [alert["id"]] * 2


async def test_new_id_within_a_minute_brings_a_newer_location(rider):
    await rider.raise_alert(location=None)

    alert = await rider.raise_alert(location=build_point(lat=24.5))

    assert alert["location"]["lat"] == 24.5


async def test_new_id_after_a_minute_withdraws_earlier_acknowledgements(env, rider, contact):
    alert = await rider.raise_alert()
    await contact.acknowledge_alert(alert["id"])
    env.clock.advance(minutes=1)

    assert (await rider.raise_alert())["status"] == "sent"
