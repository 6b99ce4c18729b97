"""Replaces a city's predictions from one GTFS-Realtime message."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass

from google.transit.gtfs_realtime_pb2 import TripDescriptor, TripUpdate, VehiclePosition
from sqlalchemy import ARRAY, Text, any_, delete, literal, select
from sqlalchemy.orm import undefer_group

from gulrah.cities.service import get_city
from gulrah.feeds.locks import lock_feed
from gulrah.feeds.realtime.instances import CANCELED_RELATIONSHIPS, TripMatcher
from gulrah.feeds.realtime.messages import MAX_EPOCH, parse_field, parse_id_field, parse_message
from gulrah.feeds.realtime.trip_ids import fill_missing_trip_ids
from gulrah.feeds.realtime.trip_updates import predict_from_update
from gulrah.feeds.realtime.vehicle_positions import predict_from_position
from gulrah.feeds.schedule.values import parse_date
from gulrah.transit.models import (
    MAX_PREDICTION_AGE_S,
    Pattern,
    Prediction,
    PredictionSource,
    ScheduledTrip,
)
from gulrah.transit.service_days import list_service_days_around
from gulrah.unit_of_work import UnitOfWork

Report = TripUpdate | VehiclePosition

# These describe an extra trip, even when they carry the id of a scheduled one.
EXTRA_TRIP_RELATIONSHIPS = (TripDescriptor.ADDED, TripDescriptor.DUPLICATED, TripDescriptor.NEW)


@dataclass(frozen=True)
class RealtimeSummary:
    matched_count: int
    skipped_count: int


async def import_realtime(
    uow: UnitOfWork, *, city_id: str, source: PredictionSource, data: bytes
) -> RealtimeSummary:
    """Store the message whatever its age, which readers judge. Raises FeedError."""
    await get_city(uow, city_id=city_id)
    message = parse_message(data)
    header_epoch = message.header.timestamp or int(uow.now.timestamp())
    field_name = "trip_update" if source == PredictionSource.TRIP_UPDATE else "vehicle"
    reports: list[tuple[str, Report]] = [
        (entity.id, getattr(entity, field_name))
        for entity in message.entity
        if not entity.is_deleted and getattr(entity, field_name).ByteSize()
    ]

    await lock_feed(uow, city_id=city_id)
    descriptors = [report.trip for _, report in reports]
    matchers = await _load_matchers(uow, city_id, source, descriptors, header_epoch)
    recent_predictions: Sequence[Prediction] = ()
    if source == PredictionSource.VEHICLE_POSITION:
        recent_predictions = await _load_recent_predictions(uow, city_id, header_epoch)
    builder = PredictionBuilder(source, matchers, recent_predictions, header_epoch)
    predictions = await asyncio.to_thread(builder.build_predictions, reports)

    await uow.session.execute(
        delete(Prediction).where(Prediction.city_id == city_id, Prediction.source == source)
    )
    uow.session.add_all(predictions)
    await uow.session.flush()
    return RealtimeSummary(len(predictions), len(reports) - len(predictions))


class PredictionBuilder:
    def __init__(
        self,
        source: PredictionSource,
        matchers: dict[str | None, TripMatcher],
        recent_predictions: Sequence[Prediction],
        header_epoch: int,
    ) -> None:
        self._source = source
        self._matchers = matchers
        self._header_epoch = header_epoch
        self._recent_predictions = {
            (item.source, item.trip_id, item.vehicle_id or item.vehicle_label): item
            for item in recent_predictions
        }

    def build_predictions(self, reports: list[tuple[str, Report]]) -> list[Prediction]:
        """Return one prediction per run. Of two reports on a run, the newer one wins."""
        predictions: dict[tuple[str, int], Prediction] = {}
        for entity_id, report in sorted(reports, key=lambda item: -self._get_epoch(item[1])):
            if prediction := self._build_prediction(entity_id, report):
                predictions.setdefault((prediction.trip_id, prediction.start_epoch), prediction)
        return list(predictions.values())

    def _get_epoch(self, report: Report) -> int:
        return report.timestamp if 0 < report.timestamp < MAX_EPOCH else self._header_epoch

    def _build_prediction(self, entity_id: str, report: Report) -> Prediction | None:
        matcher = self._matchers.get(parse_id_field(report.trip.trip_id))
        if matcher is None or report.trip.schedule_relationship in EXTRA_TRIP_RELATIONSHIPS:
            return None
        trip = matcher.trip
        vehicle_id = parse_id_field(report.vehicle.id)
        vehicle_label = parse_id_field(report.vehicle.label)
        vehicle_name = vehicle_id or vehicle_label
        vehicle_key = vehicle_name or entity_id
        observed_epoch = self._get_epoch(report)

        def find_recent(source: PredictionSource) -> Prediction | None:
            # Without a name, the buses of a frequency trip cannot be told apart.
            if vehicle_name is None and matcher.is_frequency_trip:
                return None
            return self._recent_predictions.get((source, trip.trip_id, vehicle_name))

        if isinstance(report, TripUpdate):
            prediction = predict_from_update(
                report, matcher, observed_epoch=observed_epoch, vehicle_key=vehicle_key
            )
        elif report.trip.schedule_relationship in CANCELED_RELATIONSHIPS:
            return None
        else:
            prediction = predict_from_position(
                report,
                matcher,
                observed_epoch=observed_epoch,
                vehicle_key=vehicle_key,
                previous_position=find_recent(PredictionSource.VEHICLE_POSITION),
                trip_update=find_recent(PredictionSource.TRIP_UPDATE),
            )
        if prediction is None:
            return None
        matcher.vehicle_key_by_start_epoch.setdefault(prediction.start_epoch, vehicle_key)
        prediction.city_id, prediction.trip_id = trip.city_id, trip.trip_id
        prediction.pattern_index, prediction.source = trip.pattern_index, self._source
        prediction.vehicle_id, prediction.vehicle_label = vehicle_id, vehicle_label
        prediction.observed_epoch = observed_epoch
        return prediction


async def _load_matchers(
    uow: UnitOfWork,
    city_id: str,
    source: PredictionSource,
    descriptors: list[TripDescriptor],
    header_epoch: int,
) -> dict[str | None, TripMatcher]:
    # A cancellation for next week must find next week's run, not today's.
    start_dates = {parse_field(descriptor.start_date, parse_date) for descriptor in descriptors}
    days = await list_service_days_around(
        uow, city_id=city_id, epoch=header_epoch, other_dates=list(filter(None, start_dates))
    )
    await fill_missing_trip_ids(uow, city_id=city_id, descriptors=descriptors, days=days)
    trip_ids = list({parse_id_field(descriptor.trip_id) for descriptor in descriptors})
    trip_id_array = literal(trip_ids, ARRAY(Text))
    is_described = (ScheduledTrip.city_id == city_id) & (
        ScheduledTrip.trip_id == any_(trip_id_array)
    )
    trips = await uow.session.scalars(select(ScheduledTrip).where(is_described))
    pattern_query = select(Pattern).where(
        Pattern.city_id == city_id,
        Pattern.pattern_index.in_(select(ScheduledTrip.pattern_index).where(is_described)),
    )
    if source == PredictionSource.VEHICLE_POSITION:
        pattern_query = pattern_query.options(undefer_group("path"))
    patterns = {item.pattern_index: item for item in await uow.session.scalars(pattern_query)}
    return {
        trip.trip_id: TripMatcher(trip, patterns[trip.pattern_index], days, header_epoch)
        for trip in trips
    }


async def _load_recent_predictions(
    uow: UnitOfWork, city_id: str, header_epoch: int
) -> Sequence[Prediction]:
    predictions = await uow.session.scalars(
        select(Prediction).where(
            Prediction.city_id == city_id,
            Prediction.observed_epoch.between(
                header_epoch - MAX_PREDICTION_AGE_S, header_epoch + MAX_PREDICTION_AGE_S
            ),
        )
    )
    return predictions.all()
