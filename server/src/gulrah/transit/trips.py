"""One run of a trip: its stops with their expected times, its vehicle and its path."""

from collections.abc import Sequence

from sqlalchemy import and_, func, select
from sqlalchemy.orm import undefer_group

from gulrah.transit.models import (
    MAX_PREDICTION_AGE_S,
    NOT_SERVED_EPOCH,
    Pattern,
    Prediction,
    Route,
    ScheduledTrip,
    Stop,
)
from gulrah.transit.schemas import PathPoint, TripDetail, TripProgress, TripStop, VehiclePosition
from gulrah.transit.service_days import list_service_days_around
from gulrah.transit.stops import get_stops_by_id
from gulrah.unit_of_work import UnitOfWork

COORDINATE_DECIMALS = 5  # About one meter.

TRIP_PATTERN_JOIN = and_(
    Pattern.city_id == ScheduledTrip.city_id, Pattern.pattern_index == ScheduledTrip.pattern_index
)


async def get_trip_progress(
    uow: UnitOfWork, *, city_id: str, trip_id: str, trip_start_epoch: int
) -> TripProgress | None:
    """Return None unless the timetable has a run of `trip_id` that starts at `trip_start_epoch`."""
    result = await uow.session.execute(
        select(ScheduledTrip, Pattern, Route.short_name)
        .join_from(ScheduledTrip, Pattern, TRIP_PATTERN_JOIN)
        .join(Route, and_(Route.city_id == city_id, Route.route_id == Pattern.route_id))
        .where(ScheduledTrip.city_id == city_id, ScheduledTrip.trip_id == trip_id)
    )
    if (row := result.one_or_none()) is None:
        return None
    trip, pattern, route_short_name = row
    days = await list_service_days_around(uow, city_id=city_id, epoch=trip_start_epoch)
    is_scheduled = any(
        trip.service_id in day.service_ids
        and trip_start_epoch - day.origin_epoch in trip.start_times_s
        for day in days
    )
    stops = await get_stops_by_id(uow, city_id=city_id, stop_ids=set(pattern.stop_ids))
    # A stop is missing if an import commits between the queries.
    if not is_scheduled or not stops.keys() >= set(pattern.stop_ids):
        return None

    predictions = await _list_fresh_predictions(uow, trip, trip_start_epoch)
    vehicle_names = (item.vehicle_label or item.vehicle_id for item in predictions)
    positions = (
        VehiclePosition.model_validate(item) for item in predictions if item.lat is not None
    )
    return TripProgress(
        route_id=pattern.route_id,
        route_short_name=route_short_name,
        destination=pattern.destination,
        destination_translations=pattern.destination_translations,
        vehicle_label=next(filter(None, vehicle_names), None),
        vehicle_position=next(positions, None),
        stops=[
            _build_trip_stop(
                stops[stop_id],
                stop_sequence=pattern.stop_sequences[index],
                scheduled_epoch=trip_start_epoch + trip.arrival_offsets_s[index],
                predicted_epochs=[item.arrival_epochs[index] for item in predictions],
            )
            for index, stop_id in enumerate(pattern.stop_ids)
        ],
    )


async def get_trip_detail(
    uow: UnitOfWork, *, city_id: str, trip_id: str, trip_start_epoch: int
) -> TripDetail | None:
    progress = await get_trip_progress(
        uow, city_id=city_id, trip_id=trip_id, trip_start_epoch=trip_start_epoch
    )
    pattern = await uow.session.scalar(
        select(Pattern)
        .options(undefer_group("path"))
        .join(ScheduledTrip, TRIP_PATTERN_JOIN)
        .where(ScheduledTrip.city_id == city_id, ScheduledTrip.trip_id == trip_id)
        .execution_options(populate_existing=True)
    )
    if progress is None or pattern is None:
        return None
    path = [
        PathPoint(lat=round(lat, COORDINATE_DECIMALS), lng=round(lng, COORDINATE_DECIMALS))
        for lat, lng in zip(pattern.path_lats, pattern.path_lngs, strict=True)
    ]
    return TripDetail(**dict(progress), path=path)


async def _list_fresh_predictions(
    uow: UnitOfWork, trip: ScheduledTrip, start_epoch: int
) -> Sequence[Prediction]:
    """Return the run's predictions in order of precedence."""
    predictions = await uow.session.scalars(
        select(Prediction)
        .where(
            Prediction.city_id == trip.city_id,
            Prediction.trip_id == trip.trip_id,
            Prediction.start_epoch == start_epoch,
            func.abs(Prediction.observed_epoch - int(uow.now.timestamp())) <= MAX_PREDICTION_AGE_S,
        )
        .order_by(Prediction.source)
    )
    return predictions.all()


def _build_trip_stop(
    stop: Stop, *, stop_sequence: int, scheduled_epoch: int, predicted_epochs: list[int | None]
) -> TripStop:
    predicted_epoch = next((epoch for epoch in predicted_epochs if epoch is not None), None)
    realtime_epoch = None if predicted_epoch == NOT_SERVED_EPOCH else predicted_epoch
    return TripStop(
        stop_sequence=stop_sequence,
        stop_id=stop.stop_id,
        name=stop.name,
        name_translations=stop.name_translations,
        lat=stop.lat,
        lng=stop.lng,
        scheduled_epoch=scheduled_epoch,
        expected_epoch=realtime_epoch or scheduled_epoch,
        is_realtime=realtime_epoch is not None,
        is_served=predicted_epoch != NOT_SERVED_EPOCH,
    )
