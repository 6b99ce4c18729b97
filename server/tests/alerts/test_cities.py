import pytest

from tests.support.feeds import build_stops, get_position, import_feed
from tests.support.rider import build_point

HYDERABAD_NORTH_M = 150_000


def build_point_at(north_m):
    lat, lng = get_position(north_m)
    return build_point(lat=lat, lng=lng)


@pytest.fixture(autouse=True)
async def import_two_cities(env):
    await import_feed(env)
    await env.create_city("hyderabad", emergency_number="1122")
    positions = {name: get_position(HYDERABAD_NORTH_M + i * 1000) for i, name in enumerate("ABCD")}
    await import_feed(env, city_id="hyderabad", stops=build_stops(**positions))


async def test_record_names_the_nearest_stop(env, rider):
    await rider.raise_alert(location=build_point_at(1120))
    await env.dispatch()

    stop = env.authority.sent[0].nearest_stop
    assert (stop.name, stop.distance_m) == ("Stop B", 120)


async def test_authority_is_that_of_the_city_she_is_in(env, rider):
    alert = await rider.raise_alert(location=build_point_at(HYDERABAD_NORTH_M))
    await env.dispatch()

    assert [record.city_id for record in env.authority.sent] == ["hyderabad"]
    assert alert["emergencyNumber"] == "1122"


async def test_outside_every_city_the_authority_is_that_of_her_home(env, rider):
    await rider.raise_alert(location=build_point_at(75_000))
    await env.dispatch()

    assert [record.city_id for record in env.authority.sent] == ["karachi"]


async def test_later_fix_in_another_city_alerts_its_authority_too(env, rider):
    await rider.raise_alert(location=None)
    await env.dispatch()

    await rider.send_point(**build_point_at(HYDERABAD_NORTH_M))
    await env.dispatch()

    assert [record.city_id for record in env.authority.sent] == ["karachi", "hyderabad"]
