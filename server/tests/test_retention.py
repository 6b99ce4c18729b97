import pytest

from gulrah.alerts.models import Alert
from gulrah.auth.models import AuthSession, SignInCode
from gulrah.check_ins.models import TripCheckIn
from gulrah.contacts.models import ContactLink
from gulrah.notifications.models import Notification
from gulrah.rate_limits import RateLimitEvent
from gulrah.retention import delete_expired_data
from tests.support.auth import request_code
from tests.support.feeds import import_feed
from tests.support.trips import start_check_in

LATITUDE = 24.123456


async def run_retention_after(env, **duration):
    env.clock.advance(**duration)
    await delete_expired_data(env.context)


async def test_coordinates_are_erased_everywhere_after_a_day(env, rider, contact):
    await rider.start_share(contact, expires_in_s=None)
    await rider.raise_alert()
    await rider.send_point(lat=LATITUDE)

    await run_retention_after(env, hours=23)
    assert str(LATITUDE) in await env.dump_database()
    await run_retention_after(env, hours=1)
    assert str(LATITUDE) not in await env.dump_database()


async def test_day_old_coordinates_are_hidden_before_the_job_runs(env, rider, contact):
    await rider.start_share(contact, expires_in_s=None)
    await rider.raise_alert()
    await rider.send_point()

    env.clock.advance(hours=24)

    assert await contact.get_shared_point(rider) is None
    assert (await contact.list_incoming_alerts())[0]["location"] is None


async def test_point_is_deleted_with_its_expired_share(env, rider, contact):
    await rider.start_share(contact)
    await rider.send_point(lat=LATITUDE)

    await run_retention_after(env, hours=1)

    assert str(LATITUDE) not in await env.dump_database()


async def test_check_in_is_deleted_after_a_day(env, rider, contact):
    await import_feed(env)
    await start_check_in(rider, contact)

    await run_retention_after(env, hours=24)

    assert await env.count_rows(TripCheckIn) == 0


async def test_planned_bus_of_an_open_alert_is_erased_after_a_day(env, rider, contact):
    await import_feed(env)
    await start_check_in(rider, contact)
    await rider.raise_alert()

    await run_retention_after(env, hours=24)

    assert (await contact.list_incoming_alerts())[0]["plannedBus"] is None


async def test_open_alert_is_never_resolved_or_deleted(env, rider):
    await rider.raise_alert()

    await run_retention_after(env, days=60)

    assert (await rider.get_own_alert())["status"] == "sent"


async def test_resolved_alert_is_deleted_after_thirty_days(env, rider):
    await rider.resolve_alert((await rider.raise_alert())["id"])

    await run_retention_after(env, days=30)

    assert await env.count_rows(Alert) == 0


@pytest.mark.parametrize(
    ("model", "day_count"),
    [(SignInCode, 1), (RateLimitEvent, 1), (Notification, 1), (ContactLink, 7), (AuthSession, 90)],
)
async def test_expired_rows_are_deleted(env, rider, stranger, model, day_count):
    await request_code(env)
    await rider.request_contact(stranger.phone)
    assert await env.count_rows(model) > 0

    await run_retention_after(env, days=day_count)

    assert await env.count_rows(model) == 0
