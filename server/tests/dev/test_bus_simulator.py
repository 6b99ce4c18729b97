import pytest

from dev.bus_simulator import create_simulator_router
from gulrah.feeds.realtime.messages import parse_message
from tests.support.feeds import get_stop_arrivals, import_sample_feed, set_time


@pytest.fixture
async def simulator(env):
    await env.create_city("hyderabad")
    await import_sample_feed(env)
    env.app.include_router(create_simulator_router(env.clock))

    async def update_simulator(**settings):
        return (await env.client.put("/dev/simulator", json=settings)).raise_for_status().json()

    return update_simulator


@pytest.mark.parametrize("city_id", ["karachi", "hyderabad"])
async def test_sample_feed_imports_without_warnings(env, city_id):
    await env.create_city("hyderabad")

    summary = await import_sample_feed(env, city_id)

    assert (summary.route_count, summary.warnings) == (3, [])


async def test_sample_feed_has_departures_at_every_hour(env):
    await import_sample_feed(env)

    for hour in range(24):
        set_time(env, f"{hour}:59")
        arrivals = (await get_stop_arrivals(env, "tower", limit=3)).arrivals
        assert len(arrivals) == 3
        assert arrivals[0].eta_epoch - env.clock().timestamp() < 30 * 60


@pytest.mark.parametrize("mode", ["live", "positions_only"])
async def test_arranged_bus_is_the_next_arrival_at_any_time(env, simulator, mode):
    for clock_time in ("00:03", "04:01", "12:07", "18:44", "23:57"):
        set_time(env, clock_time)

        state = await simulator(mode=mode, arrival={"stopId": "nursery", "inS": 360})

        arrival = (await get_stop_arrivals(env, "nursery")).arrivals[0]
        assert (arrival.trip_id, arrival.source) == (state["bus"]["tripId"], "realtime")
        assert arrival.eta_epoch - env.clock().timestamp() == pytest.approx(360, abs=1)


async def test_feed_down_makes_arrivals_scheduled_at_once(env, simulator):
    await simulator(mode="live")

    await simulator(mode="feed_down")

    arrivals = (await get_stop_arrivals(env, "nursery")).arrivals
    assert {arrival.source for arrival in arrivals} == {"scheduled"}


async def test_feed_down_answers_503(env, simulator):
    await simulator(mode="feed_down")

    response = await env.client.get("/dev/feeds/karachi/trip-updates.pb")

    assert response.status_code == 503


async def test_buses_move_with_the_clock(env, simulator):
    async def get_positions():
        response = await env.client.get("/dev/feeds/karachi/vehicle-positions.pb")
        return [entity.vehicle.position for entity in parse_message(response.content).entity]

    earlier_positions = await get_positions()
    env.clock.advance(seconds=15)

    assert await get_positions() != earlier_positions
