"""Turns a vehicle position into an estimated time for every stop ahead of it."""

from collections.abc import Callable

import numpy as np
from google.transit.gtfs_realtime_pb2 import VehiclePosition

from gulrah.feeds.polyline import Polyline, Projection
from gulrah.feeds.realtime.instances import MAX_OVERRUN_S, TripMatcher, list_stop_indexes
from gulrah.feeds.realtime.messages import parse_id_field
from gulrah.geo import compute_bearing_deg, compute_distance_m
from gulrah.transit.models import NOT_SERVED_EPOCH, Pattern, Prediction

ASSUMED_SPEED_M_PER_S = 18 / 3.6
# GPS error plus the width of a divided road: passes within this margin are indistinguishable.
POSITION_MARGIN_M = 50
AT_STOP_MARGIN_M = 25
# The extent of a terminal, or of a stop at which the bus says it is standing.
STOP_AREA_RADIUS_M = 150
MIN_MOVEMENT_M = 25
# A path without a shape only approximates the road's direction.
MIN_OPPOSITE_ANGLE_DEG = 135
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
    heading_deg = _find_heading_deg(vehicle, previous_position)

    def estimate_start_epoch(projection: Projection) -> float:
        offsets_s = matcher.trip.departure_offsets_s
        offset_s = np.interp(projection.distance_m, pattern.stop_distances_m, offsets_s)
        return observed_epoch - float(offset_s)

    start_epochs: dict[Projection, int] = {}
    for projection in _list_plausible_projections(vehicle, pattern, heading_deg):
        matched_epoch = matcher.match_start_epoch(
            vehicle.trip,
            estimated_start_epoch=estimate_start_epoch(projection),
            is_observed=True,
            vehicle_key=vehicle_key,
        )
        if matched_epoch is not None:
            start_epochs[projection] = matched_epoch
    if not start_epochs:
        return None

    # Of the remaining passes, take the one nearest to the last position, else to the schedule.
    known_run = trip_update
    if previous_position and (previous_m := previous_position.distance_m) is not None:
        projection = min(start_epochs, key=lambda item: abs(item.distance_m - previous_m))
        if projection.distance_m > previous_m - POSITION_MARGIN_M:
            known_run = trip_update or previous_position
    else:
        projection = min(
            start_epochs, key=lambda item: abs(start_epochs[item] - estimate_start_epoch(item))
        )
    start_epoch = start_epochs[projection]
    # A bus keeps its run of a frequency trip, or it would be listed twice.
    if known_run and matcher.is_frequency_trip and not vehicle.trip.start_time:
        start_epoch = known_run.start_epoch

    epochs = _estimate_epochs(
        matcher,
        distance_m=_snap_to_stop(vehicle, pattern, projection.distance_m),
        is_opposed=_get_angle_deg(projection, heading_deg) > MIN_OPPOSITE_ANGLE_DEG,
        start_epoch=matcher.get_stated_start_epoch(vehicle.trip, start_epoch),
        observed_epoch=observed_epoch,
    )
    return Prediction(
        start_epoch=start_epoch,
        arrival_epochs=epochs,
        departure_epochs=epochs,
        lat=lat,
        lng=lng,
        distance_m=projection.distance_m,
    )


def _estimate_epochs(
    matcher: TripMatcher,
    *,
    distance_m: float,
    is_opposed: bool,
    start_epoch: int,
    observed_epoch: int,
) -> list[int | None]:
    """Return no data for a bus that carries the trip's id but is not running the trip."""
    stop_distances_m = matcher.pattern.stop_distances_m
    end_epoch = start_epoch + matcher.trip.arrival_offsets_s[-1]
    is_in_service = start_epoch - MAX_EARLY_START_S <= observed_epoch <= end_epoch + MAX_OVERRUN_S
    is_at_terminal = distance_m < stop_distances_m[0] + STOP_AREA_RADIUS_M
    moving_epoch = observed_epoch
    if is_at_terminal and observed_epoch < start_epoch:
        distance_m, moving_epoch = stop_distances_m[0], start_epoch
    elif not is_in_service or (is_opposed and not is_at_terminal):
        return [None] * len(stop_distances_m)
    elif distance_m < stop_distances_m[0] + POSITION_MARGIN_M:
        distance_m = min(distance_m, stop_distances_m[0])
    return [
        moving_epoch + round(max(0, stop_m - distance_m) / ASSUMED_SPEED_M_PER_S)
        if stop_m >= distance_m - AT_STOP_MARGIN_M
        else NOT_SERVED_EPOCH
        for stop_m in stop_distances_m
    ]


def _snap_to_stop(vehicle: VehiclePosition, pattern: Pattern, distance_m: float) -> float:
    if vehicle.current_status == VehiclePosition.STOPPED_AT:
        for index in _list_reported_stop_indexes(vehicle, pattern):
            if abs(pattern.stop_distances_m[index] - distance_m) <= STOP_AREA_RADIUS_M:
                return pattern.stop_distances_m[index]
    return distance_m


def _list_reported_stop_indexes(vehicle: VehiclePosition, pattern: Pattern) -> list[int]:
    sequence = vehicle.current_stop_sequence if vehicle.HasField("current_stop_sequence") else None
    return list_stop_indexes(pattern, sequence, parse_id_field(vehicle.stop_id))


def _list_plausible_projections(
    vehicle: VehiclePosition, pattern: Pattern, heading_deg: float | None
) -> list[Projection]:
    """Narrow the passes of a loop or a two-way road by the reported stop and the heading."""
    path = Polyline(pattern.path_lats, pattern.path_lngs)
    projections = path.list_projections(vehicle.position.latitude, vehicle.position.longitude)

    stop_indexes = _list_reported_stop_indexes(vehicle, pattern)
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
    max_offset_m = min((item.offset_m for item in projections), default=0) + POSITION_MARGIN_M
    projections = [item for item in projections if item.offset_m <= max_offset_m]
    return _prefer_projections(projections, lambda item: _get_angle_deg(item, heading_deg) < 90)


def _prefer_projections(
    projections: list[Projection], is_preferred: Callable[[Projection], bool]
) -> list[Projection]:
    return list(filter(is_preferred, projections)) or projections


def _get_angle_deg(projection: Projection, heading_deg: float | None) -> float:
    """Return the angle between the path and the heading, or 0 if the heading is unknown."""
    if heading_deg is None:
        return 0
    return abs((projection.bearing_deg - heading_deg + 180) % 360 - 180)


def _find_heading_deg(vehicle: VehiclePosition, previous: Prediction | None) -> float | None:
    position = vehicle.position
    # Agencies send a bearing of 0 when they have none.
    if position.bearing:
        return position.bearing
    if previous is None or previous.lat is None or previous.lng is None:
        return None
    movement = (previous.lat, previous.lng, position.latitude, position.longitude)
    has_moved = compute_distance_m(*movement) > MIN_MOVEMENT_M
    return compute_bearing_deg(*movement) if has_moved else None
