"""Parses and validates a GTFS zip into the rows that the transit tables store."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.archive import open_archive
from gulrah.feeds.schedule.calendars import build_service_day, read_calendar
from gulrah.feeds.schedule.patterns import PatternBuilder, TimedTrip, TripPattern
from gulrah.feeds.schedule.records import (
    RouteRecord,
    StopRecord,
    read_frequency_starts,
    read_routes,
    read_stops,
    read_timezone,
    read_trips,
)
from gulrah.feeds.schedule.shapes import read_shapes
from gulrah.feeds.schedule.stop_times import read_stop_times
from gulrah.feeds.schedule.translations import Translations, read_translations
from gulrah.geo import compute_bearing_deg
from gulrah.transit.models import Pattern, Route, ServiceDay, Stop, StopVisit


@dataclass(frozen=True)
class Timetable:
    """One feed's rows, without their city_id."""

    timezone: str
    stops: list[Stop]
    routes: list[Route]
    service_days: list[ServiceDay]
    patterns: list[Pattern]
    stop_visits: list[StopVisit]
    trips_by_pattern: list[list[TimedTrip]]
    stop_time_count: int
    warnings: list[str]


def parse_timetable(path: Path, now: datetime, report_progress: Callable[[str], None]) -> Timetable:
    with open_archive(path, report_progress) as archive:
        timezone = read_timezone(archive)
        stops = read_stops(archive)
        routes = read_routes(archive)
        calendar = read_calendar(archive)
        trips = read_trips(archive, routes, calendar.list_service_ids())
        translations = read_translations(archive, stops, trips)
        patterns = PatternBuilder(
            archive,
            stops=list(stops.values()),
            trips=list(trips.values()),
            shapes=read_shapes(archive, {trip.shape_id for trip in trips.values()} - {""}),
            frequency_starts=read_frequency_starts(archive, trips),
            table=read_stop_times(archive, list(trips), list(stops)),
        ).build_patterns()

    timed_trips = [trip for pattern in patterns for trip in pattern.trips]
    if not timed_trips:
        raise FeedError("stop_times.txt has no trip with at least two stops")
    if skipped_trip_count := len(trips) - len(timed_trips):
        archive.add_warning(
            f"trips.txt: {skipped_trip_count} trips without two fixed stop times are skipped"
        )
    today = now.astimezone(timezone).date()
    services_by_date = calendar.expand({trip.service_id for trip in timed_trips}, today)
    if not services_by_date:
        raise FeedError("calendar.txt and calendar_dates.txt give no date on which a trip runs")
    if max(services_by_date) < today:
        archive.add_warning(
            f"The feed has expired: its last service date is {max(services_by_date)}"
        )

    return Timetable(
        timezone=timezone.key,
        stops=_build_stops(stops.values(), patterns, translations),
        routes=_build_routes(routes.values(), patterns),
        service_days=[build_service_day(*item, timezone) for item in services_by_date.items()],
        patterns=[_build_pattern(*item, translations) for item in enumerate(patterns)],
        stop_visits=_build_stop_visits(patterns, translations),
        trips_by_pattern=[pattern.trips for pattern in patterns],
        stop_time_count=sum(len(pattern.stops) * len(pattern.trips) for pattern in patterns),
        warnings=archive.warnings,
    )


def _build_stops(
    records: Iterable[StopRecord], patterns: list[TripPattern], translations: Translations
) -> list[Stop]:
    route_ids: defaultdict[StopRecord, set[str]] = defaultdict(set)
    direction_counts: defaultdict[StopRecord, Counter[tuple[str, StopRecord]]] = defaultdict(
        Counter
    )
    for pattern in patterns:
        run_count = sum(len(trip.start_times_s) for trip in pattern.trips)
        for index, destination in pattern.departure_destinations.items():
            record, next_record = pattern.stops[index : index + 2]
            route_ids[record].add(pattern.route_id)
            direction_counts[record][destination, next_record] += run_count

    stops = []
    for record in records:
        stop = Stop(
            **record._asdict(),
            name_translations=translations.translate_stop(record),
            route_ids=sorted(route_ids[record]),
        )
        for (destination, next_record), _ in direction_counts[record].most_common(1):
            stop.destination = destination
            stop.destination_translations = translations.translate_text(destination)
            stop.bearing_deg = int(
                compute_bearing_deg(record.lat, record.lng, next_record.lat, next_record.lng)
            )
        stops.append(stop)
    return stops


def _build_routes(records: Iterable[RouteRecord], patterns: list[TripPattern]) -> list[Route]:
    served_route_ids = {pattern.route_id for pattern in patterns}
    return [
        Route(
            route_id=record.route_id,
            short_name=record.short_name or record.long_name or record.route_id,
            long_name=record.long_name,
            color=record.color,
        )
        for record in records
        if record.route_id in served_route_ids
    ]


def _build_pattern(index: int, pattern: TripPattern, translations: Translations) -> Pattern:
    return Pattern(
        pattern_index=index,
        route_id=pattern.route_id,
        direction_id=pattern.direction_id,
        destination=pattern.destination,
        destination_translations=translations.translate_text(pattern.destination),
        stop_ids=[stop.stop_id for stop in pattern.stops],
        stop_sequences=pattern.stop_sequences,
        stop_distances_m=pattern.stop_distances_m.tolist(),
        departure_stop_indexes=list(pattern.departure_destinations),
        path_lats=pattern.path.lats.tolist(),
        path_lngs=pattern.path.lngs.tolist(),
    )


def _build_stop_visits(patterns: list[TripPattern], translations: Translations) -> list[StopVisit]:
    return [
        StopVisit(
            stop_id=pattern.stops[stop_index].stop_id,
            pattern_index=pattern_index,
            stop_index=stop_index,
            stop_sequence=pattern.stop_sequences[stop_index],
            route_id=pattern.route_id,
            destination=destination,
            destination_translations=translations.translate_text(destination),
        )
        for pattern_index, pattern in enumerate(patterns)
        for stop_index, destination in pattern.departure_destinations.items()
    ]
