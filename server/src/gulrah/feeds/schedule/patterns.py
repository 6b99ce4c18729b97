"""Groups trips that serve the same stops along the same path into patterns."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

import numpy as np

from gulrah.feeds.polyline import Floats, Polyline
from gulrah.feeds.schedule.archive import FeedArchive
from gulrah.feeds.schedule.records import StopRecord, TripRecord
from gulrah.feeds.schedule.shapes import build_path
from gulrah.feeds.schedule.stop_times import (
    FILE_NAME,
    NO_STOP_INDEX,
    Integers,
    StopTimes,
    StopTimeTable,
    compute_offsets,
)
from gulrah.feeds.schedule.values import BLANK_TIME


class TimedTrip(NamedTuple):
    trip_id: str
    service_id: str
    start_times_s: list[int]
    arrival_offsets_s: Integers
    departure_offsets_s: Integers


@dataclass
class TripPattern:
    route_id: str
    direction_id: str
    destination: str
    stops: list[StopRecord]
    stop_sequences: list[int]
    # The destination shown at each stop where riders can board, by the stop's index.
    departure_destinations: dict[int, str]
    path: Polyline
    stop_distances_m: Floats
    trips: list[TimedTrip] = field(default_factory=list)


@dataclass
class PatternBuilder:
    archive: FeedArchive
    stops: Sequence[StopRecord]
    trips: Sequence[TripRecord]
    shapes: Mapping[str, Polyline]
    frequency_starts: Mapping[str, list[int]]
    table: StopTimeTable
    # Thousands of trips share a few paths and running times, so each is computed once.
    _paths: dict[object, tuple[Polyline, Floats]] = field(default_factory=dict)
    _offsets: dict[object, tuple[Integers, Integers]] = field(default_factory=dict)

    def build_patterns(self) -> list[TripPattern]:
        patterns: dict[object, TripPattern] = {}
        for trip_index, row_indexes, stop_times in self.table.iterate_trips():
            if len(row_indexes) < 2 or self._is_flexible(stop_times):
                continue
            trip = self.trips[trip_index]
            self._check_terminal_times(trip, row_indexes, stop_times)
            key = (
                *(trip.route_id, trip.direction_id, trip.headsign, self.shapes.get(trip.shape_id)),
                *(stop_times.stop_indexes.tobytes(), stop_times.stop_sequences.tobytes()),
                *(stop_times.headsign_indexes.tobytes(), stop_times.has_pickup.tobytes()),
            )
            if key not in patterns:
                patterns[key] = self._build_pattern(trip, stop_times)
            patterns[key].trips.append(self._build_trip(trip, stop_times, patterns[key]))
        return list(patterns.values())

    def _is_flexible(self, stop_times: StopTimes) -> bool:
        return self.table.has_flexible_trips and (
            NO_STOP_INDEX in stop_times.stop_indexes
            or BLANK_TIME in stop_times.departures_s[[0, -1]]
        )

    def _check_terminal_times(
        self, trip: TripRecord, row_indexes: Integers, stop_times: StopTimes
    ) -> None:
        for index, position in ((0, "first"), (-1, "last")):
            if stop_times.departures_s[index] == BLANK_TIME:
                cause = f"the {position} stop of trip_id {trip.trip_id!r} has no time"
                raise self.archive.create_error(FILE_NAME, int(row_indexes[index]), cause)

    def _build_pattern(self, trip: TripRecord, stop_times: StopTimes) -> TripPattern:
        stops = [self.stops[index] for index in stop_times.stop_indexes]
        shape = self.shapes.get(trip.shape_id)
        path_key = (shape, stop_times.stop_indexes.tobytes())
        if path_key not in self._paths:
            self._paths[path_key] = build_path(stops, shape)
        path, stop_distances_m = self._paths[path_key]
        if shape and path is not shape:
            self.archive.add_warning(
                f"shapes.txt: shape_id {trip.shape_id!r} does not pass its trips' stops in order; "
                "they use straight lines between stops"
            )
        destination = trip.headsign or stops[-1].name
        return TripPattern(
            route_id=trip.route_id,
            direction_id=trip.direction_id,
            destination=destination,
            stops=stops,
            stop_sequences=stop_times.stop_sequences.tolist(),
            departure_destinations={
                index: self.table.headsigns[stop_times.headsign_indexes[index]] or destination
                for index in range(len(stops) - 1)
                if stop_times.has_pickup[index]
            },
            path=path,
            stop_distances_m=stop_distances_m,
        )

    def _build_trip(
        self, trip: TripRecord, stop_times: StopTimes, pattern: TripPattern
    ) -> TimedTrip:
        start_s = int(stop_times.departures_s[0])
        times_s = np.concatenate((stop_times.arrivals_s, stop_times.departures_s))
        key = (id(pattern), (times_s - start_s).tobytes(), (times_s == BLANK_TIME).tobytes())
        if key not in self._offsets:
            self._offsets[key] = compute_offsets(stop_times, pattern.stop_distances_m)
            if (np.diff(self._offsets[key][1]) < 0).any():
                self.archive.add_warning(
                    f"{FILE_NAME}: the times of trip_id {trip.trip_id!r} decrease along the trip"
                )
        start_times_s = self.frequency_starts.get(trip.trip_id, [start_s])
        return TimedTrip(trip.trip_id, trip.service_id, start_times_s, *self._offsets[key])
