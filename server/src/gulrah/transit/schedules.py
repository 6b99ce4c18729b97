"""A route's departures on one date, by direction, destination and stop."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from gulrah.cities.utc_offsets import find_utc_offset_change, get_utc_offset_s
from gulrah.errors import NotFoundError
from gulrah.transit.models import Pattern, ScheduledTrip, Stop
from gulrah.transit.schemas import RouteSchedule, ScheduleDirection, ScheduleStop
from gulrah.transit.service_days import SECONDS_PER_DAY, list_service_days_around
from gulrah.transit.stops import get_stops_by_id
from gulrah.unit_of_work import UnitOfWork

# The span of a date's departures, whose last trips run into the next morning.
SCHEDULE_SPAN_S = SECONDS_PER_DAY + 12 * 3600


@dataclass(eq=False)
class PatternRuns:
    pattern: Pattern
    # Per run: its start in seconds from the date's midnight, and its departure offsets.
    runs: list[tuple[int, list[int]]] = field(default_factory=list)


async def get_route_schedule(
    uow: UnitOfWork, *, city_id: str, route_id: str, service_date: date, timezone: ZoneInfo
) -> RouteSchedule:
    """Return the trips of `service_date`, and those of the day before that run past midnight."""
    patterns = await uow.session.scalars(
        select(Pattern)
        .where(Pattern.city_id == city_id, Pattern.route_id == route_id)
        .order_by(Pattern.pattern_index)
    )
    runs_by_pattern = {pattern.pattern_index: PatternRuns(pattern) for pattern in patterns}
    if not runs_by_pattern:
        raise NotFoundError("route")

    start_epoch = _compute_midnight_epoch(service_date, timezone)
    for day in await list_service_days_around(uow, city_id=city_id, epoch=start_epoch):
        if day.service_date not in (service_date - timedelta(days=1), service_date):
            continue
        origin_s = day.origin_epoch - start_epoch
        trips = await uow.session.execute(
            select(
                ScheduledTrip.pattern_index,
                ScheduledTrip.start_times_s,
                ScheduledTrip.departure_offsets_s,
            ).where(
                ScheduledTrip.city_id == city_id,
                ScheduledTrip.pattern_index.in_(runs_by_pattern),
                ScheduledTrip.service_id.in_(day.service_ids),
                ScheduledTrip.end_time_s >= -origin_s,
            )
        )
        for pattern_index, start_times_s, offsets_s in trips:
            runs_by_pattern[pattern_index].runs.extend(
                (origin_s + start_s, offsets_s)
                for start_s in start_times_s
                if origin_s + start_s + offsets_s[-1] >= 0
            )

    directions: defaultdict[tuple[str, str], list[PatternRuns]] = defaultdict(list)
    for item in runs_by_pattern.values():
        if item.runs:
            directions[item.pattern.direction_id, item.pattern.destination].append(item)
    stop_ids = {stop_id for item in runs_by_pattern.values() for stop_id in item.pattern.stop_ids}
    stops = await get_stops_by_id(uow, city_id=city_id, stop_ids=stop_ids)
    busiest_first = sorted(
        directions.values(), key=lambda items: -sum(len(item.runs) for item in items)
    )
    # Each direction's main destination comes before the short turns and branches.
    main_items = {items[0].pattern.direction_id: items for items in reversed(busiest_first)}
    ordered_items = [main_items[direction_id] for direction_id in sorted(main_items)]
    ordered_items += [items for items in busiest_first if items not in ordered_items]
    built_directions = (_build_direction(items, stops) for items in ordered_items)
    return RouteSchedule(
        route_id=route_id,
        service_date=service_date,
        day_start_epoch=start_epoch,
        day_end_epoch=_compute_midnight_epoch(service_date + timedelta(days=1), timezone),
        utc_offset_s=get_utc_offset_s(start_epoch, timezone),
        utc_offset_change=find_utc_offset_change(
            start_epoch, start_epoch + SCHEDULE_SPAN_S, timezone
        ),
        directions=[direction for direction in built_directions if direction.stops],
    )


def _build_direction(items: list[PatternRuns], stops: dict[str, Stop]) -> ScheduleDirection:
    departures_s: defaultdict[str, set[int]] = defaultdict(set)
    for item in items:
        for index in item.pattern.departure_stop_indexes:
            times_s = (start_s + offsets_s[index] for start_s, offsets_s in item.runs)
            departures_s[item.pattern.stop_ids[index]].update(s for s in times_s if s >= 0)
    pattern = items[0].pattern
    return ScheduleDirection(
        id=f"{pattern.direction_id}:{pattern.destination}",
        destination=pattern.destination,
        destination_translations=pattern.destination_translations,
        stops=[
            ScheduleStop(
                stop_id=stop_id,
                name=stops[stop_id].name,
                name_translations=stops[stop_id].name_translations,
                departure_offsets_s=sorted(departures_s[stop_id]),
            )
            for stop_id in _merge_stop_orders([item.pattern.stop_ids for item in items])
            if departures_s[stop_id] and stop_id in stops
        ],
    )


def _merge_stop_orders(stop_orders: list[list[str]]) -> list[str]:
    """Start from the longest order, and insert other stops before their next shared stop."""
    merged_ids: list[str] = []
    for stop_ids in sorted(stop_orders, key=len, reverse=True):
        insertion_index = len(merged_ids)
        for stop_id in reversed(dict.fromkeys(stop_ids)):
            if stop_id in merged_ids:
                insertion_index = merged_ids.index(stop_id)
            else:
                merged_ids.insert(insertion_index, stop_id)
    return merged_ids


def _compute_midnight_epoch(day: date, timezone: ZoneInfo) -> int:
    return int(datetime.combine(day, time(), timezone).timestamp())
