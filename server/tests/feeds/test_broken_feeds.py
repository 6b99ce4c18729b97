"""A broken feed is refused with its file, line and cause, and the previous timetable stays."""

import contextlib

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.gtfs_zip import build_zip
from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule import archive, storage
from tests.support.feeds import (
    CALENDAR_HEADER,
    build_files,
    build_frequencies,
    build_shape,
    build_stop_times,
    build_trips,
    get_stop_arrivals,
    import_bytes,
    import_feed,
    list_etas,
)

FILES = build_files()
VALID_ZIP = build_zip(FILES)
STOP_TIMES = FILES["stop_times.txt"]
STOPS = FILES["stops.txt"]


def build_feed(**overrides):
    return build_zip(build_files(**overrides))


BROKEN_FEEDS = {
    "The zip is truncated or damaged": VALID_ZIP[:-40],
    "The feed is an HTML page, not a zip": b"\n<!DOCTYPE html><title>502 Bad Gateway</title>",
    "The feed is not a zip": b"",
    "agency.txt cannot be unpacked": VALID_ZIP[:45] + b"\xff" * 8 + VALID_ZIP[53:],
    "stops.txt is missing": build_feed(stops=None),
    "stop_times.txt is missing": build_feed(stop_times=None),
    "calendar.txt and calendar_dates.txt are both missing": build_feed(calendar=None),
    "agency.txt has no rows": build_feed(agency="agency_timezone"),
    "stop_times.txt has no trip with at least two stops": build_feed(stop_times=build_stop_times()),
    "no date on which a trip runs": build_feed(
        calendar=f"{CALENDAR_HEADER}\ndaily,0,0,0,0,0,0,0,20270101,20270131"
    ),
    "stops.txt line 1: values are separated by semicolons": build_feed(
        stops=STOPS.replace(",", ";")
    ),
    "stops.txt line 1: values are separated by tabs": build_feed(stops=STOPS.replace(",", "\t")),
    "stops.txt line 1: column stop_id is missing": build_feed(stops=STOPS.encode("utf-16")),
    "stops.txt line 6: stop_lat '124.8' is not a number": build_feed(
        stops=f"{STOPS}\nE,E,124.8,67"
    ),
    "stops.txt line 6: stop_lon 'nan' is not a number": build_feed(stops=f"{STOPS}\nE,E,24.8,nan"),
    "stops.txt line 2: stop_name .* quote that is not closed": build_feed(
        stops=STOPS.replace("Stop A", '"Stop A')
    ),
    "stops.txt line 2: field larger than": build_feed(
        stops=STOPS.replace("Stop A", '"Stop A') + "\nE,E,24.8,67" * 20_000
    ),
    "routes.txt line 1: column route_id is in the header twice": build_feed(
        routes="route_id,route_id\nR1,R2"
    ),
    "routes.txt line 3: route_id 'R1' is repeated with different values": build_feed(
        routes="route_id,route_short_name\nR1,P1\nR1,P2"
    ),
    "agency.txt line 2: agency_timezone 'PKT' is not an IANA": build_feed(
        agency="agency_timezone\nPKT"
    ),
    "calendar.txt line 2: end_date '01/02/2027' is not a date": build_feed(
        calendar=f"{CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20270101,01/02/2027"
    ),
    "calendar_dates.txt line 2: exception_type '3' is not one of 1, 2": build_feed(
        calendar_dates="service_id,date,exception_type\ndaily,20270111,3"
    ),
    "trips.txt line 2: route_id 'R9' is not in routes.txt": build_feed(
        trips="trip_id,route_id,service_id\nT1,R9,daily"
    ),
    "trips.txt line 2: service_id 'eid' is not in calendar.txt": build_feed(
        trips="trip_id,route_id,service_id\nT1,R1,eid"
    ),
    "stop_times.txt line 3: stop_id 'X' is not a stop": build_feed(**build_trips(T1="A 12:10, X")),
    "stop_times.txt line 8: trip_id 'T9' is not in trips.txt": build_feed(
        stop_times=f"{STOP_TIMES}\n\n\nT9,1,A,13:00:00,13:00:00"
    ),
    "stop_times.txt line 1206: stop_sequence '' is not an integer": build_feed(
        stop_times=STOP_TIMES + "\nT1,1,A,12:10:00,12:10:00" * 1200 + "\nT1"
    ),
    "stop_times.txt line 2: arrival_time '12:70:00' is not a time": build_feed(
        **build_trips(T1="A 12:70, B 13:20")
    ),
    "stop_times.txt line 6: stop_sequence 2 of this trip_id is repeated": build_feed(
        stop_times=f"{STOP_TIMES}\nT1,2,B,12:25:00,12:25:00"
    ),
    "stop_times.txt line 3: the last stop of trip_id 'T1' has no time": build_feed(
        **build_trips(T1="A 12:10, B")
    ),
    "frequencies.txt line 2: headway_secs is 0": build_feed(
        frequencies=build_frequencies("T1,13:00:00,14:00:00,0")
    ),
    "frequencies.txt line 2: end_time is before start_time": build_feed(
        frequencies=build_frequencies("T1,14:00:00,13:00:00,600")
    ),
    "frequencies.txt line 2: the rows expand to more than": build_feed(
        frequencies=build_frequencies("T1,00:00:00,999:00:00,1")
    ),
}


@pytest.mark.parametrize("expected_message", BROKEN_FEEDS)
async def test_broken_feed_is_refused_with_its_cause(env, expected_message):
    await import_feed(env, **build_trips(T0="A 15:00, B 15:10"))

    with pytest.raises(FeedError, match=expected_message):
        await import_bytes(env, BROKEN_FEEDS[expected_message])

    assert await list_etas(env, "A") == ["15:00"]


async def test_unpacked_size_limit_refuses_before_reading(env, monkeypatch):
    monkeypatch.setattr(archive, "MAX_UNPACKED_BYTES", 100)
    progress = []

    with pytest.raises(FeedError, match="the limit is 100"):
        await import_bytes(env, VALID_ZIP, report_progress=progress.append)

    assert progress == []


async def test_failure_while_writing_rolls_back(env, monkeypatch):
    await import_feed(env, **build_trips(T0="A 15:00, B 15:10"))
    monkeypatch.setattr(storage, "ANALYZE_STATEMENT", storage.text("SELECT 1 / 0"))

    with pytest.raises(Exception, match="division by zero"):
        await import_feed(env)

    assert await list_etas(env, "A") == ["15:00"]


MUTABLE_FILES = build_files(
    **build_shape((0, 0), (1500, 50), (3000, 0)),
    stop_times=build_stop_times(T1="A 12:10, B, C 12:30, D 12:40"),
    frequencies=build_frequencies("T1,13:00:00,14:00:00,1200"),
    calendar_dates="service_id,date,exception_type\ndaily,20270112,2",
    translations="field_name,record_id,language,translation\nstop_name,A,ur,نرسری",
)
FRAGMENTS = st.sampled_from(
    [b"", b",", b'"', b"\n", b"\r", b"\0", b"\xff", b"-", b"0", b"9", b"e99", b"9" * 12, b"A"]
)
EDITS = st.tuples(st.integers(0, 2000), st.integers(0, 8), FRAGMENTS | st.binary(max_size=3))
PROPERTY_SETTINGS = settings(
    max_examples=100,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def apply_edit(data, edit, *, min_start=0):
    position, length, replacement = edit
    start = min_start + position % max(1, len(data) - min_start)
    return data[:start] + replacement + data[start + length :]


async def assert_import_is_atomic(env, data):
    """The import either succeeds, or raises FeedError and changes nothing."""
    previous_arrivals = await get_stop_arrivals(env, "B")
    summary = None
    with contextlib.suppress(FeedError):
        summary = await import_bytes(env, data)

    arrivals = await get_stop_arrivals(env, "B")
    assert summary.trip_count > 0 if summary else arrivals == previous_arrivals


@PROPERTY_SETTINGS
@given(name=st.sampled_from(sorted(MUTABLE_FILES)), edits=st.lists(EDITS, min_size=1, max_size=2))
async def test_mutated_rows_are_imported_or_refused_whole(env, name, edits):
    content = MUTABLE_FILES[name].encode()
    header_length = content.index(b"\n")
    for edit in edits:
        content = apply_edit(content, edit, min_start=header_length)

    await assert_import_is_atomic(env, build_zip(MUTABLE_FILES | {name: content}))


@PROPERTY_SETTINGS
@given(position=st.integers(0, len(VALID_ZIP) - 1), value=st.integers(0, 255))
async def test_mutated_zip_is_imported_or_refused_whole(env, position, value):
    await assert_import_is_atomic(env, apply_edit(VALID_ZIP, (position, 1, bytes([value]))))
