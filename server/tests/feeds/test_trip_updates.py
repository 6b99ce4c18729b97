import contextlib

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gulrah.feeds.errors import FeedError
from gulrah.transit.models import PredictionSource
from tests.support.feeds import (
    build_trips,
    get_epoch,
    get_stop_arrivals,
    import_feed,
    list_etas,
    set_time,
)
from tests.support.realtime_feeds import (
    build_delay,
    build_message,
    build_update,
    build_vehicle,
    import_message,
    import_updates,
)

LOOP = build_trips(T1="A 12:10, B 12:20, C 12:30, B 12:40, A 12:50")


@pytest.fixture(autouse=True)
async def timetable(env):
    await import_feed(env)


async def list_etas_by_stop(env):
    return [await list_etas(env, stop_id) for stop_id in "ABC"]


@pytest.mark.parametrize("stop", [{"stop_id": "B"}, {"stop_sequence": 2}])
@pytest.mark.parametrize("event_name", ["arrival", "departure"])
@pytest.mark.parametrize("event", [{"time": get_epoch("12:26")}, {"delay": 360}])
async def test_update_may_give_any_form_of_stop_and_time(env, stop, event_name, event):
    await import_updates(env, build_update({**stop, event_name: event}))

    assert await list_etas(env, "B") == ["12:26 live"]


async def test_time_takes_precedence_over_delay(env):
    event = {"time": get_epoch("12:26"), "delay": 0}

    await import_updates(env, build_update({"stop_id": "B", "arrival": event}))

    assert await list_etas(env, "B") == ["12:26 live"]


async def test_stop_id_takes_precedence_over_a_sequence_that_disagrees(env):
    await import_updates(env, build_update(build_delay(1, 60) | {"stop_id": "C"}))

    assert await list_etas_by_stop(env) == [["12:10"], ["12:20"], ["12:31 live"]]


@pytest.mark.parametrize(("age_s", "expected"), [(120, "12:25 live"), (121, "12:20")])
async def test_data_over_2_minutes_old_is_ignored(env, age_s, expected):
    await import_updates(env, build_update(build_delay(2, 300)))
    env.clock.advance(seconds=age_s)

    assert await list_etas(env, "B") == [expected]


async def test_age_is_the_updates_own_timestamp_when_it_has_one(env):
    await import_updates(env, build_update(build_delay(2, 300), timestamp=get_epoch("11:57")))

    assert await list_etas(env, "B") == ["12:20"]


async def test_timestamp_far_in_the_future_is_not_fresh(env):
    await import_updates(env, build_update(build_delay(2, 300)), timestamp=get_epoch("17:00"))

    assert await list_etas(env, "B") == ["12:20"]


async def test_delay_carries_on_until_the_next_update(env):
    await import_updates(env, build_update(build_delay(1, 300), build_delay(3, 60)))

    assert await list_etas_by_stop(env) == [["12:15 live"], ["12:25 live"], ["12:31 live"]]


async def test_delay_carries_on_until_no_data(env):
    no_data = {"stop_sequence": 2, "schedule_relationship": "NO_DATA"}

    await import_updates(env, build_update(build_delay(1, 300), no_data))

    assert await list_etas_by_stop(env) == [["12:15 live"], ["12:20"], ["12:30"]]


async def test_delay_of_the_whole_trip_applies_to_every_stop(env):
    await import_updates(env, build_update(delay=120))

    assert await list_etas_by_stop(env) == [["12:12 live"], ["12:22 live"], ["12:32 live"]]


async def test_late_bus_stays_listed_after_its_scheduled_time(env):
    set_time(env, "12:45")

    await import_updates(env, build_update(build_delay(2, 1800)))

    assert await list_etas(env, "B") == ["12:50 live"]


async def test_late_bus_is_listed_after_one_that_overtakes_it(env):
    await import_feed(env, **build_trips(T1="A 12:10, B 12:20", T2="A 12:15, B 12:25"))

    await import_updates(env, build_update(build_delay(1, 600)))

    assert await list_etas(env, "A") == ["12:15", "12:20 live"]


async def test_bus_waiting_at_the_stop_is_listed_until_it_departs(env):
    times = {"arrival": {"time": get_epoch("11:58")}, "departure": {"time": get_epoch("12:10")}}

    await import_updates(env, build_update({"stop_id": "A", **times}))

    assert await list_etas(env, "A") == ["12:10 live"]


async def test_bus_that_passed_early_does_not_fall_back_to_the_schedule(env):
    set_time(env, "12:18")

    await import_updates(env, build_update(build_delay(2, -180)))

    assert await list_etas(env, "B") == []


async def test_stop_dropped_from_the_update_has_been_passed(env):
    set_time(env, "12:18")

    await import_updates(env, build_update(build_delay(3, -120)))

    assert await list_etas(env, "B") == []


async def test_stops_before_an_update_of_a_trip_not_yet_started_stay_scheduled(env):
    await import_updates(env, build_update(build_delay(2, 120)))

    assert await list_etas(env, "A") == ["12:10"]


async def test_stops_that_a_late_bus_cannot_have_reached_stay_scheduled(env):
    set_time(env, "12:26")

    await import_updates(env, build_update(build_delay(4, 1200)))

    assert await list_etas(env, "C") == ["12:30"]


async def test_canceled_trip_does_not_fall_back_to_the_schedule(env):
    await import_updates(env, build_update(trip={"schedule_relationship": "CANCELED"}))

    assert await list_etas_by_stop(env) == [[], [], []]


async def test_skipped_stop_is_not_listed_and_the_delay_continues(env):
    skipped = {"stop_sequence": 2, "schedule_relationship": "SKIPPED"}

    await import_updates(env, build_update(build_delay(1, 60), skipped))

    assert await list_etas_by_stop(env) == [["12:11 live"], [], ["12:31 live"]]


async def test_stop_sequence_tells_which_visit_of_a_loop(env):
    await import_feed(env, **LOOP)

    await import_updates(env, build_update(build_delay(4, 60) | {"stop_id": "B"}))

    assert await list_etas(env, "B") == ["12:20", "12:41 live"]


async def test_stop_id_alone_means_the_loop_visit_nearest_in_time(env):
    await import_feed(env, **LOOP)
    set_time(env, "12:35")

    await import_updates(
        env, build_update({"stop_id": "B", "arrival": {"time": get_epoch("12:42")}})
    )

    [arrival] = (await get_stop_arrivals(env, "B")).arrivals
    assert (arrival.stop_sequence, arrival.eta_epoch) == (4, get_epoch("12:42"))


async def test_stop_ids_of_a_late_loop_are_matched_in_order(env):
    await import_feed(env, **LOOP)
    times = {"12:39": "B", "12:49": "C", "12:59": "B"}
    stop_updates = [{"stop_id": s, "arrival": {"time": get_epoch(t)}} for t, s in times.items()]
    set_time(env, "12:35")

    await import_updates(env, build_update(*stop_updates))

    assert await list_etas(env, "B") == ["12:39 live", "12:59 live"]


async def test_new_message_replaces_the_previous_one(env):
    await import_updates(env, build_update(build_delay(2, 300)))

    await import_updates(env)

    assert await list_etas(env, "B") == ["12:20"]


async def test_newer_of_two_updates_for_a_trip_wins(env):
    older = build_update(build_delay(2, 60), timestamp=get_epoch("11:59"))

    await import_updates(env, older, build_update(build_delay(2, 300)))

    assert await list_etas(env, "B") == ["12:25 live"]


async def test_unknown_and_extra_trips_are_skipped_and_counted(env):
    trips = [{"trip_id": "T9"}, {"schedule_relationship": "DUPLICATED"}, {}]

    summary = await import_updates(env, *(build_update(delay=60, trip=trip) for trip in trips))

    assert (summary.matched_count, summary.skipped_count) == (1, 2)


@pytest.mark.parametrize("data", [b"", b"<html>502 Bad Gateway</html>"])
async def test_other_content_is_refused_and_the_predictions_stay(env, data):
    await import_updates(env, build_update(build_delay(2, 300)))

    with pytest.raises(FeedError, match="not GTFS-Realtime"):
        await import_message(env, PredictionSource.TRIP_UPDATE, data)

    assert await list_etas(env, "B") == ["12:25 live"]


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [({"incrementality": "DIFFERENTIAL"}, "only FULL_DATASET"), ({"timestamp": 2**41}, "seconds")],
)
async def test_unsupported_header_is_refused(env, header, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        await import_updates(env, **header)


@settings(
    max_examples=100,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    source=st.sampled_from(PredictionSource),
    edits=st.dictionaries(st.integers(0, 150), st.integers(0, 255), min_size=1, max_size=2),
)
async def test_mutated_message_never_lists_a_trip_twice_or_in_the_past(env, source, edits):
    trip = {"start_date": "20270111", "start_time": "12:10:00"}
    stop_update = {"stop_id": "C", "departure": {"time": get_epoch("12:33")}}
    update = build_update(build_delay(2, 60), stop_update, trip=trip, vehicle={"id": "V1"})
    data = bytearray(build_message(env, update | build_vehicle(20, bearing=5, trip=trip)))
    for position, value in edits.items():
        data[position % len(data)] = value

    with contextlib.suppress(FeedError):
        await import_message(env, source, bytes(data))

    arrivals = (await get_stop_arrivals(env, "B")).arrivals
    assert len({arrival.trip_start_epoch for arrival in arrivals}) == len(arrivals)
    assert all(arrival.eta_epoch >= get_epoch("12:00") for arrival in arrivals)
