"""ETAs from positions alone. At 18 km/h a kilometer takes 200 s."""

import pytest

from tests.support.feeds import (
    build_shape,
    build_stop_times,
    build_stops,
    build_trips,
    get_position,
    get_stop_arrivals,
    import_feed,
    set_time,
)
from tests.support.realtime_feeds import (
    build_delay,
    build_update,
    build_vehicle,
    import_updates,
    import_vehicles,
)

# North to C and back along the same road.
OUT_AND_BACK = {
    **build_shape((0, 0), (2000, 0), (0, 0)),
    "stop_times": build_stop_times(T1="A 12:10, B 12:20, C 12:30, B 12:40, A 12:50"),
}
OUTBOUND_WAITS_S, RETURN_WAITS_S = [300], [100]


@pytest.fixture(autouse=True)
async def timetable(env):
    await import_feed(env)
    set_time(env, "12:15")


async def list_waits_s(env, stop_id):
    """Return the seconds until each realtime arrival, and "scheduled" for the others."""
    return [
        arrival.eta_epoch - env.clock().timestamp() if arrival.source == "realtime" else "scheduled"
        for arrival in (await get_stop_arrivals(env, stop_id)).arrivals
    ]


async def test_without_a_shape_the_distance_runs_from_stop_to_stop(env):
    await import_vehicles(env, build_vehicle(500))

    assert [await list_waits_s(env, stop_id) for stop_id in "BC"] == [[100], [300]]


async def test_with_a_shape_the_distance_runs_along_it(env):
    await import_feed(env, **build_shape((0, 0), (0, 1000), (1000, 1000), (1000, 0), (3000, 0)))

    await import_vehicles(env, build_vehicle(0, 500))

    assert await list_waits_s(env, "B") == [500]


async def test_stop_behind_the_bus_does_not_fall_back_to_the_schedule(env):
    await import_vehicles(env, build_vehicle(1100))

    assert await list_waits_s(env, "B") == []


async def test_bus_last_seen_before_the_stop_stays_due(env):
    await import_vehicles(env, build_vehicle(900))
    env.clock.advance(seconds=60)

    assert await list_waits_s(env, "B") == [0]


@pytest.mark.parametrize(
    ("stop_id", "vehicle"),
    [
        ("B", build_vehicle(1020)),
        ("B", build_vehicle(1080, current_status="STOPPED_AT", stop_id="B")),
        ("A", build_vehicle(40)),
    ],
)
async def test_bus_at_the_stop_is_due_although_its_fix_is_past_it(env, stop_id, vehicle):
    await import_vehicles(env, vehicle)

    assert await list_waits_s(env, stop_id) == [0]


async def test_bus_heading_the_opposite_way_gives_no_estimate(env):
    await import_vehicles(env, build_vehicle(500, bearing=180))

    assert await list_waits_s(env, "B") == ["scheduled"]


async def test_bus_on_the_path_hours_after_its_run_gives_no_estimate(env):
    set_time(env, "15:30")

    await import_vehicles(env, build_vehicle(500))

    assert await list_waits_s(env, "B") == []


async def test_position_over_2_minutes_old_is_ignored(env):
    await import_vehicles(env, build_vehicle(500))
    env.clock.advance(seconds=121)

    [arrival] = (await get_stop_arrivals(env, "B")).arrivals

    assert (arrival.source, arrival.vehicle_position) == ("scheduled", None)


async def test_bus_waiting_at_the_terminal_leaves_at_its_start_time(env):
    set_time(env, "12:00")

    await import_vehicles(env, build_vehicle(40))

    assert [await list_waits_s(env, stop_id) for stop_id in "AB"] == [[600], [800]]


async def test_bus_still_on_its_previous_trip_gives_no_estimate(env):
    set_time(env, "12:00")

    await import_vehicles(env, build_vehicle(1500))

    assert await list_waits_s(env, "B") == ["scheduled"]


@pytest.mark.parametrize("east_m", [2000, float("nan")])
async def test_position_off_the_route_is_skipped(env, east_m):
    summary = await import_vehicles(env, build_vehicle(500, east_m))

    assert (summary.skipped_count, await list_waits_s(env, "B")) == (1, ["scheduled"])


async def test_trip_update_takes_precedence_and_keeps_the_position(env):
    await import_updates(env, build_update(build_delay(2, 0)))

    await import_vehicles(env, build_vehicle(500, vehicle={"id": "V1"}))

    [arrival] = (await get_stop_arrivals(env, "B")).arrivals
    assert (arrival.eta_epoch, arrival.vehicle_id) == (arrival.scheduled_epoch, "V1")
    assert arrival.vehicle_position.lat == pytest.approx(get_position(500)[0])


async def test_position_takes_over_when_the_trip_update_is_stale(env):
    await import_updates(env, build_update(build_delay(2, 0)))
    env.clock.advance(seconds=121)

    await import_vehicles(env, build_vehicle(500))

    assert await list_waits_s(env, "B") == [100]


@pytest.mark.parametrize(
    ("clock_time", "hint", "expected"),
    [
        ("12:25", {}, OUTBOUND_WAITS_S),
        ("12:35", {}, RETURN_WAITS_S),
        ("12:35", {"bearing": 2}, OUTBOUND_WAITS_S),
        ("12:25", {"bearing": 175}, RETURN_WAITS_S),
        ("12:35", {"bearing": 0}, RETURN_WAITS_S),
        ("12:35", {"current_stop_sequence": 3}, OUTBOUND_WAITS_S),
        ("12:25", {"stop_id": "B"}, RETURN_WAITS_S),
    ],
)
async def test_two_way_road_is_resolved_by_stop_bearing_or_schedule(
    env, clock_time, hint, expected
):
    await import_feed(env, **OUT_AND_BACK)
    set_time(env, clock_time)

    await import_vehicles(env, build_vehicle(1500, **hint))

    assert await list_waits_s(env, "B") == expected


async def test_movement_reveals_that_a_late_bus_is_still_outbound(env):
    await import_feed(env, **OUT_AND_BACK)
    set_time(env, "12:38")
    await import_vehicles(env, build_vehicle(1400))
    env.clock.advance(seconds=15)

    await import_vehicles(env, build_vehicle(1500))

    assert await list_waits_s(env, "B") == OUTBOUND_WAITS_S


async def test_standing_bus_keeps_its_direction(env):
    await import_feed(env, **OUT_AND_BACK)
    set_time(env, "12:38")
    await import_vehicles(env, build_vehicle(1500, bearing=2))
    env.clock.advance(seconds=15)

    await import_vehicles(env, build_vehicle(1500))

    assert await list_waits_s(env, "B") == OUTBOUND_WAITS_S


@pytest.mark.parametrize(("clock_time", "expected"), [("12:11", [200]), ("12:49", [])])
async def test_bus_at_a_loops_terminal_is_starting_or_finishing_by_time(env, clock_time, expected):
    corners = {"A": (0, 0), "B": (1000, 0), "C": (1000, 1000), "D": (0, 1000)}
    await import_feed(
        env,
        stops=build_stops(**{name: get_position(*offset) for name, offset in corners.items()}),
        **build_trips(T1="A 12:10, B 12:20, C 12:30, D 12:40, A 12:50"),
    )
    set_time(env, clock_time)

    await import_vehicles(env, build_vehicle(0))

    assert await list_waits_s(env, "B") == expected
