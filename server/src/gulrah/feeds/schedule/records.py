"""Reads the files of a feed that have one record per id."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable, Mapping
from typing import NamedTuple, TypeVar
from zoneinfo import ZoneInfo

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.archive import Column, FeedArchive
from gulrah.feeds.schedule.values import (
    allow_blank,
    create_reference_parser,
    parse_color,
    parse_id,
    parse_integer,
    parse_latitude,
    parse_longitude,
    parse_text,
    parse_time,
    parse_timezone,
)
from gulrah.transit.service_days import SECONDS_PER_DAY

K = TypeVar("K")
T = TypeVar("T")

MAX_FREQUENCY_START_COUNT = 2_000_000


class StopRecord(NamedTuple):
    stop_id: str
    name: str
    lat: float
    lng: float


class RouteRecord(NamedTuple):
    route_id: str
    short_name: str
    long_name: str
    color: str | None


class TripRecord(NamedTuple):
    trip_id: str
    route_id: str
    service_id: str
    headsign: str
    direction_id: str
    shape_id: str


def index_records(
    archive: FeedArchive, file_name: str, key_name: str, records: Iterable[tuple[K, T]]
) -> dict[K, T]:
    """Index one record per row. An identical repeat is accepted; a conflicting one is not."""
    index: dict[K, T] = {}
    for row_index, (key, record) in enumerate(records):
        if index.setdefault(key, record) != record:
            cause = f"{key_name} {key!r} is repeated with different values"
            raise archive.create_error(file_name, row_index, cause)
    return index


def read_timezone(archive: FeedArchive) -> ZoneInfo:
    for (timezone,) in archive.read_rows("agency.txt", [Column("agency_timezone", parse_timezone)]):
        assert isinstance(timezone, ZoneInfo)
        return timezone
    raise FeedError("agency.txt has no rows")


def read_stops(archive: FeedArchive) -> dict[str, StopRecord]:
    """Return the rows with location_type 0. Stations, entrances and nodes are not stops."""
    columns = [
        Column("stop_id", parse_id),
        Column("stop_name", parse_text),
        # Only stops need valid coordinates, so they are parsed once location_type is known.
        Column("stop_lat", None),
        Column("stop_lon", None),
        Column("location_type", allow_blank(parse_integer, 0), is_required=False),
    ]
    records: list[tuple[tuple[str, int], StopRecord | None]] = []
    for row_index, row in enumerate(archive.read_rows("stops.txt", columns)):
        stop_id, name, lat_text, lng_text, location_type = row
        stop = None
        if location_type == 0 and not (lat_text + lng_text).strip():
            archive.add_warning(f"stops.txt: stop_id {stop_id!r} has no coordinates and is skipped")
        elif location_type == 0:
            lat = archive.parse_cell("stops.txt", row_index, "stop_lat", parse_latitude, lat_text)
            lng = archive.parse_cell("stops.txt", row_index, "stop_lon", parse_longitude, lng_text)
            stop = StopRecord(stop_id, name or stop_id, lat, lng)
        records.append(((stop_id, location_type), stop))
    locations = index_records(archive, "stops.txt", "stop_id and location_type", records)
    return {stop.stop_id: stop for stop in locations.values() if stop}


def read_routes(archive: FeedArchive) -> dict[str, RouteRecord]:
    columns = [
        Column("route_id", parse_id),
        Column("route_short_name", parse_text, is_required=False),
        Column("route_long_name", parse_text, is_required=False),
        Column("route_color", parse_color, is_required=False),
    ]
    routes = map(RouteRecord._make, archive.read_rows("routes.txt", columns))
    return index_records(
        archive, "routes.txt", "route_id", ((route.route_id, route) for route in routes)
    )


def read_trips(
    archive: FeedArchive, route_ids: Collection[str], service_ids: Collection[str]
) -> dict[str, TripRecord]:
    columns = [
        Column("trip_id", parse_id),
        Column("route_id", _create_id_parser(route_ids, "in routes.txt")),
        Column(
            "service_id", _create_id_parser(service_ids, "in calendar.txt or calendar_dates.txt")
        ),
        Column("trip_headsign", parse_text, is_required=False),
        Column("direction_id", parse_text, is_required=False),
        Column("shape_id", allow_blank(parse_id, ""), is_required=False),
    ]
    trips = map(TripRecord._make, archive.read_rows("trips.txt", columns))
    return index_records(archive, "trips.txt", "trip_id", ((trip.trip_id, trip) for trip in trips))


def read_frequency_starts(
    archive: FeedArchive, trips: Mapping[str, TripRecord]
) -> dict[str, list[int]]:
    """Return the sorted start times of each trip in frequencies.txt."""
    if not archive.has_file("frequencies.txt"):
        return {}
    columns = [
        Column("trip_id", create_reference_parser(trips, "in trips.txt")),
        Column("start_time", parse_time),
        Column("end_time", parse_time),
        Column("headway_secs", parse_integer),
    ]
    start_times_s: defaultdict[str, set[int]] = defaultdict(set)
    start_count = 0
    for row_index, row in enumerate(archive.read_rows("frequencies.txt", columns)):
        trip, start_s, end_s, headway_s = row
        if headway_s == 0:
            raise archive.create_error("frequencies.txt", row_index, "headway_secs is 0")
        # Some feeds, and spreadsheets, write 25:00 as 01:00.
        if end_s < start_s - SECONDS_PER_DAY // 2:
            end_s += SECONDS_PER_DAY
        if end_s < start_s:
            raise archive.create_error(
                "frequencies.txt", row_index, "end_time is before start_time"
            )
        starts = range(start_s, end_s, headway_s)
        start_count += len(starts)
        if start_count > MAX_FREQUENCY_START_COUNT:
            cause = f"the rows expand to more than {MAX_FREQUENCY_START_COUNT} trips"
            raise archive.create_error("frequencies.txt", row_index, cause)
        start_times_s[trip.trip_id].update(starts)
    return {trip_id: sorted(starts) for trip_id, starts in start_times_s.items()}


def _create_id_parser(ids: Collection[str], target_name: str) -> Callable[[str], str]:
    return create_reference_parser({target_id: target_id for target_id in ids}, target_name)
