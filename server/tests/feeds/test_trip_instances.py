"""Which run of a trip a realtime report describes."""

import pytest

from tests.support.feeds import (
    CALENDAR_HEADER,
    build_frequencies,
    build_trips,
    get_epoch,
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

# Runs pass stop B at 12:10, 12:30 and 12:50.
FREQUENCIES = build_frequencies("T1,12:00:00,13:00:00,1200")


def build_arrival_at_b(clock_time, **fields):
    return build_update({"stop_id": "B", "arrival": {"time": get_epoch(clock_time)}}, **fields)


@pytest.mark.parametrize("start_date", [None, "20270110", "20270111", "not a date"])
async def test_trip_after_midnight_matches_with_service_date_calendar_date_or_none(env, start_date):
    await import_feed(env, **build_trips(T1="A 24:20, B 24:30, C 24:40"))
    set_time(env, "00:15")

    await import_updates(env, build_update(build_delay(2, 60), trip={"start_date": start_date}))

    assert await list_etas(env, "B") == ["00:31 live", "24:30"]


@pytest.mark.parametrize("start_date", ["20270104", "20270110", "20270112", "20270118"])
async def test_cancellation_for_another_date_leaves_todays_run(env, start_date):
    await import_feed(env)
    trip = {"start_date": start_date, "schedule_relationship": "CANCELED"}

    await import_updates(env, build_update(trip=trip))

    assert await list_etas(env, "B") == ["12:20"]


async def test_cancellation_for_tomorrow_leaves_tonights_run_across_midnight(env):
    await import_feed(env, **build_trips(T1="A 23:40, B 24:20"))
    set_time(env, "23:30")
    trip = {"start_date": "20270112", "schedule_relationship": "CANCELED"}

    await import_updates(env, build_update(trip=trip))

    assert await list_etas(env, "A") == ["23:40"]


async def test_run_that_began_before_midnight_matches_with_the_calendar_date(env):
    await import_feed(env, **build_trips(T1="A 23:40, B 24:20, C 24:30"))
    set_time(env, "00:10")

    await import_updates(env, build_update(build_delay(2, 60), trip={"start_date": "20270111"}))

    assert await list_etas(env, "B") == ["00:21 live", "24:20"]


async def test_bus_on_a_headway_leaves_the_terminal_at_its_stated_start_time(env):
    await import_feed(env, frequencies=FREQUENCIES)
    set_time(env, "12:10")

    await import_vehicles(env, build_vehicle(0, trip={"start_time": "12:14:00"}))

    assert await list_etas(env, "A") == ["12:14 live", "12:40"]


async def test_delay_of_a_bus_on_a_headway_counts_from_its_stated_start_time(env):
    await import_feed(env, frequencies=FREQUENCIES)

    await import_updates(env, build_update(build_delay(1, 60), trip={"start_time": "12:14:00"}))

    assert await list_etas(env, "A") == ["12:00", "12:15 live", "12:40"]


async def test_stated_time_overrules_a_start_date_that_does_not_fit(env):
    await import_feed(env)

    await import_updates(env, build_arrival_at_b("12:23", trip={"start_date": "20270110"}))

    assert await list_etas(env, "B") == ["12:23 live"]


async def test_trip_that_does_not_run_around_now_is_skipped(env):
    await import_feed(env, calendar=f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270120,20270131")

    summary = await import_updates(env, build_update(build_delay(2, 60)))

    assert summary.skipped_count == 1


@pytest.mark.parametrize("start_time", ["12:20:00", "12:22:10"])
async def test_start_time_selects_the_run_of_a_frequency_trip(env, start_time):
    await import_feed(env, frequencies=FREQUENCIES)

    await import_updates(env, build_arrival_at_b("12:45", trip={"start_time": start_time}))

    assert await list_etas(env, "B") == ["12:10", "12:45 live", "12:50"]


async def test_without_start_time_the_run_nearest_in_time_is_updated(env):
    await import_feed(env, frequencies=FREQUENCIES)

    await import_updates(env, build_arrival_at_b("12:33"))

    assert await list_etas(env, "B") == ["12:10", "12:33 live", "12:50"]


async def test_bunched_buses_of_a_frequency_trip_are_separate_runs(env):
    await import_feed(env, frequencies=FREQUENCIES)

    await import_updates(env, build_arrival_at_b("12:31"), build_arrival_at_b("12:33"))

    assert await list_etas(env, "B") == ["12:10", "12:31 live", "12:33 live"]


async def test_position_and_update_of_one_bus_describe_the_same_run(env):
    await import_feed(env, frequencies=FREQUENCIES)
    set_time(env, "12:12")
    await import_updates(env, build_arrival_at_b("12:19", vehicle={"id": "V1"}))

    await import_vehicles(env, build_vehicle(10, vehicle={"id": "V1"}))

    assert await list_etas(env, "B") == ["12:19 live", "12:30", "12:50"]
