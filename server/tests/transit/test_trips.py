import pytest

from tests.support.feeds import (
    build_shape,
    format_epoch,
    get_epoch,
    get_position,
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

TRIP_QUERY = {"cityId": "karachi", "tripId": "T1", "tripStartEpoch": get_epoch("12:10")}


@pytest.fixture(autouse=True)
async def timetable(env):
    await import_feed(env)


async def get_trip(rider):
    return await rider.post_json("/trips/query", TRIP_QUERY)


async def list_expected_times(rider):
    return [
        (format_epoch(stop["expectedEpoch"]), stop["isRealtime"])
        for stop in (await get_trip(rider))["stops"]
    ]


async def test_trip_lists_every_stop_including_the_last(rider):
    stops = (await get_trip(rider))["stops"]

    assert [(stop["stopSequence"], stop["name"]) for stop in stops] == [
        (1, "Stop A"),
        (2, "Stop B"),
        (3, "Stop C"),
        (4, "Stop D"),
    ]


async def test_delay_moves_the_later_stops(env, rider):
    await import_updates(env, build_update(build_delay(3, 300)))

    assert (await list_expected_times(rider))[1:] == [
        ("12:20", False),
        ("12:35", True),
        ("12:45", True),
    ]


async def test_stale_prediction_is_ignored(env, rider):
    await import_updates(env, build_update(build_delay(3, 300)))
    env.clock.advance(seconds=121)

    assert (await list_expected_times(rider))[-1] == ("12:40", False)


async def test_passed_stops_are_not_served(env, rider):
    set_time(env, "12:22")
    await import_vehicles(env, build_vehicle(1500))

    stops = (await get_trip(rider))["stops"]

    assert [stop["isServed"] for stop in stops] == [False, False, True, True]


async def test_stop_whose_predicted_departure_has_passed_is_not_served(env, rider):
    set_time(env, "12:22")
    await import_updates(env, build_update(build_delay(2, 0)))

    stops = (await get_trip(rider))["stops"]

    assert [stop["isServed"] for stop in stops] == [False, False, True, True]


@pytest.mark.parametrize(
    ("vehicle", "expected"), [({"id": "V1", "label": "PB-7"}, "PB-7"), ({"id": "V1"}, "V1")]
)
async def test_vehicle_is_named_by_its_label_else_its_id(env, rider, vehicle, expected):
    await import_vehicles(env, build_vehicle(0, vehicle=vehicle))

    assert (await get_trip(rider))["vehicleLabel"] == expected


async def test_path_follows_the_shape(env, rider):
    await import_feed(env, **build_shape((0, 0), (1500, 100), (3000, 0)))

    path = (await get_trip(rider))["path"]

    assert (path[1]["lat"], path[1]["lng"]) == pytest.approx(get_position(1500, 100))


@pytest.mark.parametrize(
    "overrides",
    [
        {"tripId": "T9"},
        {"cityId": "hyderabad"},
        {"tripStartEpoch": get_epoch("12:11")},
        {"tripStartEpoch": get_epoch("12:10", day_offset=30)},
    ],
)
async def test_run_that_is_not_in_the_timetable_is_not_found(rider, overrides):
    assert (await rider.post("/trips/query", json=TRIP_QUERY | overrides)).status_code == 404
