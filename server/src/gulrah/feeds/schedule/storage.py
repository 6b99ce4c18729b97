"""Replaces a city's stored timetable."""

import csv
import io
from collections.abc import AsyncIterator, Iterable
from functools import cache

from sqlalchemy import delete, text

from gulrah.cities.models import City
from gulrah.feeds.schedule.timetable import Timetable
from gulrah.transit.driver import get_driver_connection
from gulrah.transit.models import (
    Pattern,
    Prediction,
    Route,
    ScheduledTrip,
    ServiceDay,
    Stop,
    StopVisit,
)
from gulrah.unit_of_work import UnitOfWork

# Predictions refer to pattern indexes, so they go with the timetable.
REPLACED_MODELS = (Prediction, ScheduledTrip, StopVisit, Pattern, ServiceDay, Route, Stop)
TRIP_COLUMN_NAMES = (
    *("city_id", "trip_id", "pattern_index", "service_id", "start_times_s", "end_time_s"),
    *("arrival_offsets_s", "departure_offsets_s"),
)
# Without statistics, the first queries after an import get slow plans. Arrays need none.
ANALYZE_STATEMENT = text("""
ANALYZE scheduled_trips (city_id, trip_id, pattern_index, service_id, end_time_s),
    stop_visits (city_id, stop_id, pattern_index), stops (city_id, stop_id, lat, lng),
    service_days (city_id, start_epoch, next_day_end_epoch), routes (city_id, route_id)
""")


async def replace_timetable(uow: UnitOfWork, *, city: City, timetable: Timetable) -> None:
    for model in REPLACED_MODELS:
        await uow.session.execute(delete(model).where(model.city_id == city.id))
    rows: list[Stop | Route | ServiceDay | Pattern | StopVisit] = [
        *timetable.stops,
        *timetable.routes,
        *timetable.service_days,
        *timetable.patterns,
        *timetable.stop_visits,
    ]
    for row in rows:
        row.city_id = city.id
    uow.session.add_all(rows)
    await uow.session.flush()

    # COPY loads trips several times faster than INSERT, in the same transaction.
    connection = await get_driver_connection(uow)
    await connection.copy_to_table(
        ScheduledTrip.__tablename__,
        columns=list(TRIP_COLUMN_NAMES),
        source=_iterate_trip_csv(city.id, timetable),
        format="csv",
    )
    await uow.session.execute(ANALYZE_STATEMENT)
    _set_bounds(city, timetable)


async def _iterate_trip_csv(city_id: str, timetable: Timetable) -> AsyncIterator[bytes]:
    for pattern_index, trips in enumerate(timetable.trips_by_pattern):
        # A pattern's trips share a few running times.
        format_offsets, get_duration_s = cache(_format_array), cache(max)
        output = io.StringIO()
        csv.writer(output).writerows(
            (
                *(city_id, trip.trip_id, pattern_index, trip.service_id),
                _format_array(trip.start_times_s),
                max(trip.start_times_s, default=0) + get_duration_s(trip.departure_offsets_s),
                format_offsets(trip.arrival_offsets_s),
                format_offsets(trip.departure_offsets_s),
            )
            for trip in trips
        )
        yield output.getvalue().encode()


def _format_array(values: Iterable[int]) -> str:
    return "{" + ",".join(map(str, values)) + "}"


def _set_bounds(city: City, timetable: Timetable) -> None:
    served_stop_ids = {stop_id for pattern in timetable.patterns for stop_id in pattern.stop_ids}
    # Agencies write 0, 0 for a stop that is not surveyed yet.
    stops = [
        stop
        for stop in timetable.stops
        if stop.stop_id in served_stop_ids and (stop.lat, stop.lng) != (0, 0)
    ]
    lats, lngs = [stop.lat for stop in stops], [stop.lng for stop in stops]
    city.min_lat, city.max_lat = min(lats, default=None), max(lats, default=None)
    city.min_lng, city.max_lng = min(lngs, default=None), max(lngs, default=None)
