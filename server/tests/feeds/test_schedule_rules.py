"""How a timetable's rows become departures."""

from datetime import datetime

import pytest

from tests.support.feeds import (
    CALENDAR_HEADER,
    build_files,
    build_frequencies,
    build_shape,
    build_stop_times,
    build_stops,
    build_trips,
    get_position,
    get_stop_arrivals,
    import_feed,
    list_etas,
    set_time,
)

STOP_TIMES_HEADER = "trip_id,stop_sequence,stop_id,arrival_time,departure_time"
DATES_HEADER = "service_id,date,exception_type"


@pytest.mark.parametrize("day", ["2027-03-14T{}-04:00", "2027-11-07T{}-05:00"])
async def test_times_count_from_noon_minus_12_hours_when_the_clocks_change(env, day):
    await import_feed(
        env,
        agency="agency_timezone\nAmerica/New_York",
        calendar=f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270101,20271231",
    )
    env.clock.frozen_at = datetime.fromisoformat(day.format("12:00"))

    [arrival] = (await get_stop_arrivals(env, "B")).arrivals

    assert arrival.eta_epoch == datetime.fromisoformat(day.format("12:20")).timestamp()


async def test_yesterdays_trips_past_24_00_are_merged_with_todays_by_time(env):
    trips = build_trips(late="A 24:30, B 24:40", early="A 00:20, B 00:30", later="A 00:50, B 01:00")
    await import_feed(env, **trips)
    set_time(env, "00:10")

    assert await list_etas(env, "A") == ["00:20", "00:30", "00:50", "24:30"]


async def test_times_that_restart_at_00_00_continue_into_the_next_day(env):
    await import_feed(env, **build_trips(T1="A 23:50, B 00:05, C 00:20"))

    assert await list_etas(env, "B") == ["24:05"]


async def test_departure_at_exactly_now_is_listed(env):
    await import_feed(env)
    set_time(env, "12:20")

    assert await list_etas(env, "B") == ["12:20"]


async def test_departure_time_counts_rather_than_arrival_time(env):
    await import_feed(env, **build_trips(T1="A 12:10, B 12:20 12:25, C 12:30"))

    assert await list_etas(env, "B") == ["12:25"]


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-1, 0), (0, 1), (2, 1), (3, 0)])
async def test_calendar_range_is_inclusive(env, day_offset, expected_count):
    await import_feed(env, calendar=f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270111,20270113")
    set_time(env, "12:00", day_offset)

    assert len(await list_etas(env, "B")) == expected_count


async def test_service_runs_only_on_its_weekdays(env):
    await import_feed(env, calendar=f"{CALENDAR_HEADER}\ndaily,0,1,1,1,1,1,1,20270101,20270131")

    assert await list_etas(env, "B") == []


async def test_open_ended_calendar_runs_today(env):
    await import_feed(env, calendar=f"{CALENDAR_HEADER}\ndaily,1,0,0,0,0,0,0,00010101,99991231")

    assert await list_etas(env, "B") == ["12:20"]


async def test_calendar_dates_removes_a_date(env):
    await import_feed(env, calendar_dates=f"{DATES_HEADER}\ndaily,20270111,2")

    assert await list_etas(env, "B") == []


async def test_calendar_dates_adds_a_date(env):
    await import_feed(
        env,
        calendar=f"{CALENDAR_HEADER}\ndaily,0,0,0,0,0,1,1,20270101,20270131",
        calendar_dates=f"{DATES_HEADER}\ndaily,20270111,1",
    )

    assert await list_etas(env, "B") == ["12:20"]


async def test_calendar_dates_may_be_the_only_calendar(env):
    await import_feed(env, calendar=None, calendar_dates=f"{DATES_HEADER}\ndaily,20270111,1")

    assert await list_etas(env, "B") == ["12:20"]


async def test_frequency_trip_repeats_while_before_end_time(env):
    await import_feed(env, frequencies=build_frequencies("T1,13:00:00,14:00:00,1200"))

    assert await list_etas(env, "B") == ["13:10", "13:30", "13:50"]


async def test_frequency_that_ends_at_01_00_continues_into_the_next_day(env):
    await import_feed(env, frequencies=build_frequencies("T1,23:00:00,01:00:00,3600"))

    assert await list_etas(env, "A") == ["23:00", "24:00"]


async def test_unused_shape_may_be_invalid(env):
    feed = build_shape((0, 0), (3000, 0))
    feed["shapes"] += "\nS2,first,north,east"

    assert (await import_feed(env, **feed)).warnings == []


async def test_runs_of_a_frequency_trip_differ_by_start_epoch(env):
    await import_feed(env, frequencies=build_frequencies("T1,13:00:00,13:30:00,1200"))

    first, second = (await get_stop_arrivals(env, "B")).arrivals

    assert (first.trip_id, second.trip_id) == ("T1", "T1")
    assert second.trip_start_epoch - first.trip_start_epoch == 1200


async def test_blank_times_are_interpolated_by_distance(env):
    await import_feed(env, **build_trips(T1="A 12:00 12:10, B, D 12:40 12:50"))

    assert await list_etas(env, "B") == ["12:20"]


async def test_blank_times_are_interpolated_along_the_shape(env):
    detour = build_shape((0, 0), (0, 1000), (1000, 1000), (1000, 0), (2000, 0))
    await import_feed(env, **detour, stop_times=build_stop_times(T1="A 12:10, B, C 12:50"))

    assert await list_etas(env, "B") == ["12:40"]


async def test_shape_that_misses_the_stops_is_replaced_by_straight_lines(env):
    reversed_shape = build_shape((2000, 0), (0, 0))
    stop_times = build_stop_times(T1="A 12:10, B, C 12:50")

    summary = await import_feed(env, **reversed_shape, stop_times=stop_times)

    assert await list_etas(env, "B") == ["12:30"]
    assert "shape_id 'S1' does not pass" in summary.warnings[0]


async def test_last_stop_is_not_a_departure(env):
    await import_feed(env)

    assert await list_etas(env, "D") == []


@pytest.mark.parametrize(("pickup_type", "expected"), [(1, []), (2, ["12:10"]), ("", ["12:10"])])
async def test_only_pickup_type_1_is_not_a_departure(env, pickup_type, expected):
    rows = f"T1,1,A,12:10:00,12:10:00,{pickup_type}\nT1,2,B,12:20:00,12:20:00,0"
    await import_feed(env, stop_times=f"{STOP_TIMES_HEADER},pickup_type\n{rows}")

    assert await list_etas(env, "A") == expected


async def test_loop_departs_twice_from_a_stop_that_it_visits_twice(env):
    await import_feed(env, **build_trips(T1="A 12:10, B 12:20, C 12:30, B 12:40, A 12:50"))

    arrivals = (await get_stop_arrivals(env, "B")).arrivals

    assert [arrival.stop_sequence for arrival in arrivals] == [2, 4]


async def test_stop_sequence_orders_rows_and_need_not_be_consecutive(env):
    rows = "T1,100,C,12:30:00,12:30:00\nT1,0,A,12:10:00,12:10:00\nT1,20,B,12:20:00,12:20:00"
    await import_feed(env, stop_times=f"{STOP_TIMES_HEADER}\n{rows}")

    assert [await list_etas(env, stop_id) for stop_id in "ABC"] == [["12:10"], ["12:20"], []]


async def test_stop_headsign_overrides_the_trips(env):
    rows = "T1,1,A,12:10:00,12:10:00,Airport\nT1,2,B,12:20:00,12:20:00,"
    await import_feed(env, stop_times=f"{STOP_TIMES_HEADER},stop_headsign\n{rows}")

    assert (await get_stop_arrivals(env, "A")).arrivals[0].destination == "Airport"


async def test_destination_defaults_to_the_last_stop(env):
    await import_feed(env, trips="trip_id,route_id,service_id\nT1,R1,daily")

    assert (await get_stop_arrivals(env, "A")).arrivals[0].destination == "Stop D"


async def test_only_location_type_0_is_a_stop(env):
    stops = build_stops(**dict.fromkeys("ABCD", get_position(0)))
    stops = stops.replace("stop_lon", "stop_lon,location_type")

    summary = await import_feed(env, stops=f"{stops}\nS,Station,24.8,67.0,1\nN,,,,3")

    assert summary.stop_count == 4


async def test_demand_responsive_trip_is_skipped(env):
    feed = build_trips(T1="A 12:10, B 12:20", flexible="A, B")
    header, *rows = feed["stop_times"].splitlines()
    zone_row = "flexible,3,,,,08:00:00"
    feed["stop_times"] = "\n".join([f"{header},start_pickup_drop_off_window", *rows, zone_row])

    assert (await import_feed(env, **feed)).trip_count == 1


async def test_route_type_is_not_filtered(env):
    await import_feed(env, routes="route_id,route_short_name,route_type\nR1,Orange,1")

    assert await list_etas(env, "B") == ["12:20"]


async def test_ids_are_unique_only_within_a_city(env):
    await env.create_city("hyderabad")
    await import_feed(env)

    await import_feed(env, city_id="hyderabad", **build_trips(T1="A 15:00, B 15:10"))

    assert await list_etas(env, "A") == ["12:10"]
    assert await list_etas(env, "A", city_id="hyderabad") == ["15:00"]


async def test_import_replaces_the_previous_timetable(env):
    await import_feed(env)

    await import_feed(env, **build_trips(T2="A 15:00, B 15:10"))

    assert await list_etas(env, "A") == ["15:00"]


@pytest.mark.parametrize(
    ("overrides", "expected_warning"),
    [
        ({"agency": "agency_timezone\nAsia/Dubai"}, "Asia/Dubai is not the city's Asia/Karachi"),
        ({"calendar": f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20260101,20260131"}, "expired"),
        (build_trips(T1="A 12:10, B 12:20", T2="A 13:00"), "1 trips without two fixed"),
        (build_trips(T1="A 12:10, B 12:05, C 12:30"), "times of trip_id 'T1' decrease"),
        ({"trips": "trip_id,route_id,service_id,shape_id\nT1,R1,daily,S9"}, "'S9' has no path"),
        ({"routes": "route_id,route_short_name\nR1,P1,extra"}, "more values than the header"),
        ({"stops": build_files()["stops.txt"] + "\nE,Planned,,"}, "'E' has no coordinates"),
        ({"translations": "Table Name,Text"}, "column translation is missing"),
        ({"calendar_dates": f"{DATES_HEADER}\nDaily,20270111,2"}, "'Daily' is only removed"),
        ({"translations": "table_name;translation"}, "translations are ignored"),
    ],
)
async def test_harmless_defect_is_imported_with_a_warning(env, overrides, expected_warning):
    [warning] = (await import_feed(env, **overrides)).warnings

    assert expected_warning in warning
