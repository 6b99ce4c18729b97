from datetime import datetime

from tests.support.feeds import (
    CALENDAR_HEADER,
    build_frequencies,
    build_stop_times,
    build_trips,
    format_epoch,
    import_feed,
    set_time,
)

SCHEDULE_PATH = "/cities/karachi/schedule?routeId=R1"


async def list_departures(rider):
    """Return the stop ids and times of the first direction, in order."""
    schedule = await rider.get_json(SCHEDULE_PATH)
    start_epoch = schedule["dayStartEpoch"]
    return [
        (stop["stopId"], [format_epoch(start_epoch + s) for s in stop["departureOffsetsS"]])
        for stop in schedule["directions"][0]["stops"]
    ]


async def test_schedule_has_the_whole_days_departures_by_stop(env, rider):
    await import_feed(
        env, **build_trips(T1="A 13:00, B 13:10, C 13:20", T2="A 07:00, B 07:10, C 07:20")
    )

    assert await list_departures(rider) == [("A", ["07:00", "13:00"]), ("B", ["07:10", "13:10"])]


async def test_frequency_trips_are_expanded(env, rider):
    await import_feed(env, frequencies=build_frequencies("T1,08:00:00,09:00:00,1800"))

    assert (await list_departures(rider))[0] == ("A", ["08:00", "08:30"])


async def test_yesterdays_trip_contributes_its_departures_after_midnight(env, rider):
    await import_feed(env, **build_trips(T1="A 23:50, B 24:10, C 24:20"))

    assert await list_departures(rider) == [("A", ["23:50"]), ("B", ["00:10", "24:10"])]


async def test_stops_of_route_variants_merge_in_travel_order(env, rider):
    await import_feed(env, **build_trips(T1="A 12:00, C 12:20, D 12:30", T2="B 13:10, C 13:20"))

    assert [stop_id for stop_id, _ in await list_departures(rider)] == ["A", "B", "C"]


async def test_short_turn_is_listed_apart_and_after_the_main_directions(env, rider):
    rows = "T1,R1,daily,0\nT2,R1,daily,0\nT3,R1,daily,0\nT4,R1,daily,1"
    await import_feed(
        env,
        trips=f"trip_id,route_id,service_id,direction_id\n{rows}",
        stop_times=build_stop_times(
            T1="A 9:00, B 9:10", T2="A 10:00, C 10:20", T3="A 11:00, C 11:20", T4="C 12:00, A 12:20"
        ),
    )

    directions = (await rider.get_json(SCHEDULE_PATH))["directions"]

    assert [direction["destination"] for direction in directions] == ["Stop C", "Stop A", "Stop B"]


async def test_date_and_offset_are_the_citys(env, rider):
    await import_feed(env)
    set_time(env, "01:00")

    schedule = await rider.get_json(SCHEDULE_PATH)

    assert (schedule["serviceDate"], schedule["utcOffsetS"]) == ("2027-01-11", 5 * 3600)


async def test_clock_change_is_reported(env, rider):
    await env.create_city("tampa", timezone="America/New_York")
    await import_feed(env, city_id="tampa", agency="agency_timezone\nAmerica/New_York")
    env.clock.frozen_at = datetime.fromisoformat("2027-03-14T12:00-04:00")

    schedule = await rider.get_json("/cities/tampa/schedule?routeId=R1")

    change_epoch = datetime.fromisoformat("2027-03-14T03:00-04:00").timestamp()
    assert schedule["utcOffsetChange"] == {
        "epoch": change_epoch,
        "previousUtcOffsetS": -5 * 3600,
        "utcOffsetS": -4 * 3600,
    }


async def test_day_without_service_has_no_directions(env, rider):
    await import_feed(env, calendar=f"{CALENDAR_HEADER}\ndaily,0,1,1,1,1,1,1,20270101,20270131")

    assert (await rider.get_json(SCHEDULE_PATH))["directions"] == []


async def test_etag_holds_until_midnight(env, rider):
    await import_feed(env)
    headers = {"If-None-Match": (await rider.get(SCHEDULE_PATH)).headers["ETag"]}
    status_codes = []

    for clock_time in ("23:59", "24:00"):
        set_time(env, clock_time)
        status_codes.append((await rider.get(SCHEDULE_PATH, headers=headers)).status_code)

    assert status_codes == [304, 200]


async def test_unknown_route_is_not_found(rider):
    assert (await rider.get(SCHEDULE_PATH)).status_code == 404
