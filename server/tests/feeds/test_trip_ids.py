"""Realtime reports that name their trip by route, direction and start instead of by id."""

import pytest

from tests.support.feeds import (
    CALENDAR_HEADER,
    build_stop_times,
    get_stop_arrivals,
    import_feed,
    list_etas,
    set_time,
)
from tests.support.realtime_feeds import (
    build_delay,
    build_update,
    build_vehicle,
    import_updates,
    import_vehicles,
)

TRIP = {
    "trip_id": None,
    "route_id": "R1",
    "direction_id": 0,
    "start_date": "20270111",
    "start_time": "12:10:00",
}


async def import_trips(env, *rows, visits="A 12:10, B 12:20, C 12:30"):
    """Each row is "service_id,direction_id" of a trip of route R1 with the same `visits`."""
    trips = {f"T{index}": row for index, row in enumerate(rows)}
    await import_feed(
        env,
        calendar=f"{CALENDAR_HEADER}\n"
        "daily,1,1,1,1,1,1,1,20270101,20270131\n"
        "sunday,0,0,0,0,0,0,1,20270101,20270131",
        trips="trip_id,route_id,service_id,direction_id\n"
        + "\n".join(f"{trip_id},R1,{row}" for trip_id, row in trips.items()),
        stop_times=build_stop_times(**dict.fromkeys(trips, visits)),
    )


def import_delay(env, **trip):
    return import_updates(env, build_update(build_delay(2, 60), trip=TRIP | trip))


async def test_update_is_matched(env):
    await import_trips(env, "daily,0")

    await import_delay(env)

    assert await list_etas(env, "B") == ["12:21 live"]


async def test_position_is_matched(env):
    await import_trips(env, "daily,0")

    await import_vehicles(env, build_vehicle(0, trip=TRIP))

    assert await list_etas(env, "A") == ["12:10 live"]


@pytest.mark.parametrize("other_trip", ["daily,1", "sunday,0"])
async def test_direction_and_date_tell_simultaneous_trips_apart(env, other_trip):
    await import_trips(env, other_trip, "daily,0")

    await import_delay(env)

    arrivals = (await get_stop_arrivals(env, "B")).arrivals
    assert [arrival.trip_id for arrival in arrivals if arrival.source == "realtime"] == ["T1"]


async def test_timetable_without_directions_needs_none(env):
    await import_trips(env, "daily,")

    await import_delay(env, direction_id=None)

    assert await list_etas(env, "B") == ["12:21 live"]


@pytest.mark.parametrize(
    ("start_date", "start_time"), [("20270110", "24:20:00"), ("20270111", "00:20:00")]
)
async def test_trip_after_midnight_matches_by_service_or_calendar_date(env, start_date, start_time):
    await import_trips(env, "sunday,0", visits="A 24:20, B 24:30, C 24:40")
    set_time(env, "00:15")

    await import_delay(env, start_date=start_date, start_time=start_time)

    assert await list_etas(env, "B") == ["00:31 live"]


@pytest.mark.parametrize(
    "changes",
    [
        {"route_id": "R9"},
        {"direction_id": 1},
        {"direction_id": None},
        {"start_date": None},
        {"start_time": "12:11:00"},
        {"start_time": "soon"},
    ],
)
async def test_report_that_fits_no_trip_is_skipped(env, changes):
    await import_trips(env, "daily,0")

    assert (await import_delay(env, **changes)).skipped_count == 1


async def test_report_that_fits_two_trips_is_skipped(env):
    await import_trips(env, "daily,0", "daily,0")

    assert (await import_delay(env)).skipped_count == 1
