"""The next arrivals at stops, from predictions where they are fresh and else from the schedule."""

from collections.abc import Sequence
from math import ceil

import asyncpg

from gulrah.transit.driver import get_driver_connection
from gulrah.transit.models import MAX_PREDICTION_AGE_S, NOT_SERVED_EPOCH
from gulrah.transit.schemas import Arrival, ArrivalSource, StopArrivals, VehiclePosition
from gulrah.unit_of_work import UnitOfWork

CITY_ID, STOP_IDS, NOW, LIMIT = "$1", "$2", "$3", "$4"

# One statement reads one snapshot, so an import that commits meanwhile cannot mix two feeds.
# The parameters in sub-selects are opaque to the planner, which then reuses one generic plan
# instead of planning for longer than it executes. LIMIT 1 and OFFSET 0 keep each lookup an
# index probe; otherwise the planner hashes whole tables. PostgreSQL arrays count from 1.
ARRIVALS_QUERY = f"""
WITH days AS MATERIALIZED (
    SELECT origin_epoch, service_ids, end_epoch > {NOW} AS is_today
    FROM service_days
    WHERE city_id = {CITY_ID} AND start_epoch <= {NOW}
        AND next_day_end_epoch > {NOW} AND next_day_end_epoch < {NOW} + 3 * 86400
)
SELECT
    stops.stop_id, arrival.trip_id, arrival.start_epoch AS trip_start_epoch, arrival.eta_epoch,
    arrival.scheduled_epoch, arrival.observed_epoch,
    coalesce(arrival.vehicle_id, vehicle.vehicle_id) AS vehicle_id,
    visit.stop_sequence, visit.route_id, visit.destination, visit.destination_translations,
    visit.short_name AS route_short_name,
    vehicle.lat, vehicle.lng, vehicle.observed_epoch AS vehicle_epoch,
    arrival.trip_id IS NOT NULL OR EXISTS (
        SELECT FROM stop_visits visit
        JOIN days ON days.is_today
        CROSS JOIN LATERAL (
            SELECT FROM scheduled_trips
            WHERE city_id = {CITY_ID} AND pattern_index = visit.pattern_index
                AND service_id = ANY(days.service_ids)
            LIMIT 1
        ) trip
        WHERE visit.city_id = {CITY_ID} AND visit.stop_id = stops.stop_id
        OFFSET 0
    ) AS has_service_today
FROM stops
LEFT JOIN LATERAL (
    WITH predicted AS (
        SELECT DISTINCT ON (trip_id, start_epoch, stop_index)
            trip_id, start_epoch, pattern_index, stop_index, observed_epoch, vehicle_id,
            start_epoch + departure_offsets_s[stop_index + 1] AS scheduled_epoch,
            CASE
                WHEN arrival_epochs[stop_index + 1] >= {NOW} THEN arrival_epochs[stop_index + 1]
                -- A bus last seen before the stop is due, even if it is slower than estimated.
                WHEN source = 'vehicle_position'
                    AND arrival_epochs[stop_index + 1] <> {NOT_SERVED_EPOCH} THEN {NOW}
                -- The bus is waiting at the stop, or has left it.
                ELSE departure_epochs[stop_index + 1]
            END AS eta_epoch
        FROM stop_visits
        CROSS JOIN LATERAL (
            SELECT
                trip_id, start_epoch, source, observed_epoch, vehicle_id,
                arrival_epochs, departure_epochs
            FROM predictions
            WHERE city_id = {CITY_ID} AND pattern_index = stop_visits.pattern_index
            OFFSET 0
        ) predictions
        CROSS JOIN LATERAL (
            SELECT departure_offsets_s FROM scheduled_trips
            WHERE city_id = {CITY_ID} AND trip_id = predictions.trip_id LIMIT 1
        ) trip
        WHERE city_id = {CITY_ID} AND stop_id = stops.stop_id
            AND abs(observed_epoch - {NOW}) <= {MAX_PREDICTION_AGE_S}
            AND arrival_epochs[stop_index + 1] IS NOT NULL
        ORDER BY trip_id, start_epoch, stop_index, source
    ), scheduled AS (
        SELECT trip_id, start_epoch, pattern_index, stop_index, start_epoch + offset_s AS eta_epoch
        FROM stop_visits visit
        CROSS JOIN days
        CROSS JOIN LATERAL (
            SELECT
                trip_id, days.origin_epoch + unnest(start_times_s) AS start_epoch,
                departure_offsets_s[visit.stop_index + 1] AS offset_s
            FROM scheduled_trips
            WHERE city_id = {CITY_ID} AND pattern_index = visit.pattern_index
                AND service_id = ANY(days.service_ids) AND end_time_s >= {NOW} - days.origin_epoch
        ) instance
        WHERE city_id = {CITY_ID} AND stop_id = stops.stop_id
    )
    SELECT * FROM predicted WHERE eta_epoch >= {NOW}
    UNION ALL
    SELECT trip_id, start_epoch, pattern_index, stop_index, NULL, NULL, eta_epoch, eta_epoch
    FROM scheduled
    WHERE eta_epoch >= {NOW} AND (trip_id, start_epoch, stop_index) NOT IN (
        SELECT trip_id, start_epoch, stop_index FROM predicted
    )
    ORDER BY eta_epoch, trip_id, stop_index
    LIMIT (SELECT CAST({LIMIT} AS integer))
) arrival ON true
LEFT JOIN LATERAL (
    SELECT stop_sequence, route_id, short_name, destination, destination_translations
    FROM stop_visits JOIN routes USING (city_id, route_id)
    WHERE city_id = {CITY_ID} AND stop_id = stops.stop_id
        AND pattern_index = arrival.pattern_index AND stop_index = arrival.stop_index
    LIMIT 1
) visit ON true
LEFT JOIN LATERAL (
    SELECT vehicle_id, lat, lng, observed_epoch FROM predictions
    WHERE city_id = {CITY_ID} AND trip_id = arrival.trip_id AND start_epoch = arrival.start_epoch
        AND source = 'vehicle_position' AND abs(observed_epoch - {NOW}) <= {MAX_PREDICTION_AGE_S}
    LIMIT 1
) vehicle ON true
WHERE stops.city_id = {CITY_ID}
    AND stops.stop_id = ANY(CAST((SELECT CAST({STOP_IDS} AS text[])) AS text[]))
ORDER BY arrival.eta_epoch, arrival.trip_id, arrival.stop_index
"""


async def list_arrivals(
    uow: UnitOfWork, *, city_id: str, stop_ids: Sequence[str], limit: int
) -> list[StopArrivals]:
    """Return up to `limit` arrivals per stop, in the order of `stop_ids`, without unknown stops."""
    now_epoch = ceil(uow.now.timestamp())
    # Going through SQLAlchemy nearly doubles the time of this query.
    connection = await get_driver_connection(uow)
    rows = await connection.fetch(ARRIVALS_QUERY, city_id, stop_ids, now_epoch, limit)
    results: dict[str, StopArrivals] = {}
    for row in rows:
        stop_id = row["stop_id"]
        if stop_id not in results:
            results[stop_id] = StopArrivals(
                city_id=city_id,
                stop_id=stop_id,
                computed_epoch=now_epoch,
                has_service_today=row["has_service_today"],
                arrivals=[],
            )
        if row["trip_id"] is not None:
            results[stop_id].arrivals.append(_build_arrival(row))
    return [results[stop_id] for stop_id in dict.fromkeys(stop_ids) if stop_id in results]


def _build_arrival(row: asyncpg.Record) -> Arrival:
    source = ArrivalSource.SCHEDULED if row["observed_epoch"] is None else ArrivalSource.REALTIME
    vehicle_position = None
    if row["vehicle_epoch"] is not None:
        vehicle_position = VehiclePosition(
            lat=row["lat"], lng=row["lng"], observed_epoch=row["vehicle_epoch"]
        )
    return Arrival.model_validate(
        dict(row.items(), source=source, vehicle_position=vehicle_position)
    )
