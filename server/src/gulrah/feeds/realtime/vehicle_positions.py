"""Turns a vehicle position into an estimated time for every stop ahead of it."""

from collections.abc import Callable

import numpy as np
from google.transit.gtfs_realtime_pb2 import VehiclePosition

from gulrah.feeds.polyline import Polyline, Projection
from gulrah.feeds.realtime.instances import TripMatcher, list_stop_indexes
from gulrah.feeds.realtime.messages import parse_id_field
from gulrah.geo import compute_bearing_deg, compute_distance_m
from gulrah.transit.models import NOT_SERVED_EPOCH, Pattern, Prediction

ASSUMED_SPEED_M_PER_S = 18 / 3.6
# GPS error plus the width of a divided road: passes within this margin are indistinguishable.
POSITION_MARGIN_M = 50
AT_STOP_MARGIN_M = 10
TERMINAL_RADIUS_M = 150
MIN_MOVEMENT_M = 25
# A bus that is on the path earlier than this before its start is still on its previous trip.
MAX_EARLY_START_S = 300


def predict_from_position(
    vehicle: VehiclePosition,
    matcher: TripMatcher,
    *,
    observed_epoch: int,
    vehicle_key: str,
    previous_position: Prediction | None,
    trip_update: Prediction | None,
) -> Prediction | None:
    """Return None if the position is invalid or off the path, or no run of the trip matches.

    `previous_position` and `trip_update` are recent predictions for this vehicle and trip.
    """
    lat, lng = vehicle.position.latitude, vehicle.position.longitude
    if not (abs(lat) <= 90 and abs(lng) <= 180):
        return None
    pattern = matcher.pattern

    def estimate_start_epoch(distance_m: float) -> float:
        offset_s = np.interp(distance_m, pattern.stop_distances_m, matcher.trip.departure_offsets_s)
        return observed_epoch - float(offset_s)

    start_epochs: dict[float, int] = {}
    for projection in _list_plausible_projections(vehicle, pattern, previous_position):
        matched_epoch = matcher.match_start_epoch(
            vehicle.trip,
            estimated_start_epoch=estimate_start_epoch(projection.distance_m),
            is_observed=True,
            vehicle_key=vehicle_key,
        )
        if matched_epoch is not None:
            start_epochs[projection.distance_m] = matched_epoch
    if not start_epochs:
        return None

    # Of the remaining passes, take the one nearest to the last position, else to the schedule.
    known_run = trip_update
    if previous_position and (previous_m := previous_position.distance_m) is not None:
        distance_m = min(start_epochs, key=lambda candidate_m: abs(candidate_m - previous_m))
        if distance_m > previous_m - POSITION_MARGIN_M:
            known_run = trip_update or previous_position
    else:
        distance_m = min(
            start_epochs,
            key=lambda candidate_m: abs(
                start_epochs[candidate_m] - estimate_start_epoch(candidate_m)
            ),
        )
    start_epoch = start_epochs[distance_m]
    # A bus keeps its run of a frequency trip, or it would be listed twice.
    if known_run and matcher.is_frequency_trip and not vehicle.trip.start_time:
        start_epoch = known_run.start_epoch

    epochs = _estimate_epochs(pattern, distance_m, start_epoch, observed_epoch)
    return Prediction(
        start_epoch=start_epoch,
        arrival_epochs=epochs,
        departure_epochs=epochs,
        lat=lat,
        lng=lng,
        distance_m=distance_m,
    )


def _estimate_epochs(
    pattern: Pattern, distance_m: float, start_epoch: int, observed_epoch: int
) -> list[int | None]:
    first_stop_m = pattern.stop_distances_m[0]
    moving_epoch = observed_epoch
    if observed_epoch < start_epoch and distance_m < first_stop_m + TERMINAL_RADIUS_M:
        distance_m, moving_epoch = first_stop_m, start_epoch
    elif observed_epoch < start_epoch - MAX_EARLY_START_S:
        return [None] * len(pattern.stop_ids)
    return [
        moving_epoch + round(max(0, stop_m - distance_m) / ASSUMED_SPEED_M_PER_S)
        if stop_m >= distance_m - AT_STOP_MARGIN_M
        else NOT_SERVED_EPOCH
        for stop_m in pattern.stop_distances_m
    ]


def _list_plausible_projections(
    vehicle: VehiclePosition, pattern: Pattern, previous_position: Prediction | None
) -> list[Projection]:
    """Narrow the passes of a loop or a two-way road by the reported stop and the heading."""
    path = Polyline(pattern.path_lats, pattern.path_lngs)
    projections = path.list_projections(vehicle.position.latitude, vehicle.position.longitude)

    sequence = vehicle.current_stop_sequence if vehicle.HasField("current_stop_sequence") else None
    stop_indexes = list_stop_indexes(pattern, sequence, parse_id_field(vehicle.stop_id))
    stop_distances_m = pattern.stop_distances_m
    projections = _prefer_projections(
        projections,
        lambda item: any(
            stop_distances_m[max(0, index - 1)] - POSITION_MARGIN_M
            <= item.distance_m
            <= stop_distances_m[index] + POSITION_MARGIN_M
            for index in stop_indexes
        ),
    )

    min_offset_m = min((item.offset_m for item in projections), default=0)
    projections = [
        item for item in projections if item.offset_m <= min_offset_m + POSITION_MARGIN_M
    ]

    heading_deg = _find_heading_deg(vehicle, previous_position)
    if heading_deg is None:
        return projections
    return _prefer_projections(
        projections, lambda item: abs((item.bearing_deg - heading_deg + 180) % 360 - 180) < 90
    )


def _prefer_projections(
    projections: list[Projection], is_preferred: Callable[[Projection], bool]
) -> list[Projection]:
    return list(filter(is_preferred, projections)) or projections


def _find_heading_deg(vehicle: VehiclePosition, previous: Prediction | None) -> float | None:
    position = vehicle.position
    # Agencies send a bearing of 0 when they have none.
    if position.bearing:
        return position.bearing
    if previous is None or previous.lat is None or previous.lng is None:
        return None
    movement = (previous.lat, previous.lng, position.latitude, position.longitude)
    return (
        compute_bearing_deg(*movement) if compute_distance_m(*movement) > MIN_MOVEMENT_M else None
    )
