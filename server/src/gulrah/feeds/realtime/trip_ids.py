"""Finds the trips that a realtime feed names by route, direction, start date and start time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import product
from typing import NamedTuple

from google.transit.gtfs_realtime_pb2 import TripDescriptor
from sqlalchemy import select

from gulrah.feeds.realtime.messages import parse_field, parse_id_field
from gulrah.feeds.schedule.values import parse_date, parse_time
from gulrah.transit.models import Pattern, ScheduledTrip, ServiceDay
from gulrah.transit.service_days import SECONDS_PER_DAY
from gulrah.transit.trips import TRIP_PATTERN_JOIN
from gulrah.unit_of_work import UnitOfWork


class RunKey(NamedTuple):
    route_id: str
    direction_id: str
    # The calendar date's ordinal and the time of day: 24:30 and the next date's 00:30 are equal.
    day_ordinal: int
    time_s: int


async def fill_missing_trip_ids(
    uow: UnitOfWork,
    *,
    city_id: str,
    descriptors: Sequence[TripDescriptor],
    days: Sequence[ServiceDay],
) -> None:
    """Set `trip_id` on each descriptor without one that exactly one scheduled trip fits."""
    keyed_descriptors = [
        (key, descriptor)
        for descriptor in descriptors
        if not descriptor.trip_id and (key := _parse_run_key(descriptor))
    ]
    if not keyed_descriptors:
        return
    keys = [key for key, _ in keyed_descriptors]
    trip_ids_by_key = await _load_trip_ids(uow, city_id, keys, days)
    for key, descriptor in keyed_descriptors:
        if len(trip_ids_by_key[key]) == 1:
            [descriptor.trip_id] = trip_ids_by_key[key]


def _build_run_key(route_id: str, direction_id: str, start_date: date, start_s: int) -> RunKey:
    day_count, time_s = divmod(start_s, SECONDS_PER_DAY)
    return RunKey(route_id, direction_id, start_date.toordinal() + day_count, time_s)


def _parse_run_key(descriptor: TripDescriptor) -> RunKey | None:
    route_id = parse_id_field(descriptor.route_id)
    start_date = parse_field(descriptor.start_date, parse_date)
    start_s = parse_field(descriptor.start_time, parse_time)
    if route_id is None or start_date is None or start_s is None:
        return None
    # Blank, as in a timetable without directions.
    direction_id = str(descriptor.direction_id) if descriptor.HasField("direction_id") else ""
    return _build_run_key(route_id, direction_id, start_date, start_s)


async def _load_trip_ids(
    uow: UnitOfWork, city_id: str, keys: list[RunKey], days: Sequence[ServiceDay]
) -> defaultdict[RunKey, set[str]]:
    stated_times_s = {key.time_s + offset_s for key in keys for offset_s in (0, SECONDS_PER_DAY)}
    rows = await uow.session.execute(
        select(
            ScheduledTrip.trip_id,
            ScheduledTrip.service_id,
            ScheduledTrip.start_times_s,
            Pattern.route_id,
            Pattern.direction_id,
        )
        .join_from(ScheduledTrip, Pattern, TRIP_PATTERN_JOIN)
        .where(
            Pattern.city_id == city_id,
            Pattern.route_id.in_({key.route_id for key in keys}),
            ScheduledTrip.start_times_s.overlap(list(stated_times_s)),
        )
    )
    trip_ids_by_key: defaultdict[RunKey, set[str]] = defaultdict(set)
    for trip_id, service_id, start_times_s, route_id, direction_id in rows:
        service_dates = [day.service_date for day in days if service_id in day.service_ids]
        for service_date, start_s in product(service_dates, start_times_s):
            key = _build_run_key(route_id, direction_id, service_date, start_s)
            trip_ids_by_key[key].add(trip_id)
    return trip_ids_by_key
