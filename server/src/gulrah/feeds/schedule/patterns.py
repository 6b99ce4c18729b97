"""Groups trips that serve the same stops along the same path into patterns."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from gulrah.feeds.polyline import Floats, Polyline
from gulrah.feeds.schedule.archive import FeedArchive
from gulrah.feeds.schedule.records import StopRecord, TripRecord
from gulrah.feeds.schedule.shapes import build_path
from gulrah.feeds.schedule.stop_times import (
    FILE_NAME,
    NO_STOP_INDEX,
    Offsets,
    StopTimes,
    StopTimeTable,
    compute_offsets,
)
from gulrah.feeds.schedule.values import BLANK_TIME


class TimedTrip(NamedTuple):
    trip_id: str
    service_id: str
    start_times_s: list[int]
    arrival_offsets_s: Offsets
    departure_offsets_s: Offsets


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


class TripTemplate(NamedTuple):
    """What trips that differ only in their start time and service have in common."""

    pattern: TripPattern
    arrival_offsets_s: Offsets
    departure_offsets_s: Offsets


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
    _patterns: dict[object, TripPattern] = field(default_factory=dict)
    _templates: dict[object, TripTemplate | None] = field(default_factory=dict)

    def build_patterns(self) -> list[TripPattern]:
        for trip_index, start_s, rows in self.table.trips:
            trip = self.trips[trip_index]
            columns = [column[rows].tobytes() for column in self.table.stop_times]
            key = (trip.route_id, trip.direction_id, trip.headsign, trip.shape_id, *columns)
            if key not in self._templates:
                self._templates[key] = self._build_template(trip, rows)
            if template := self._templates[key]:
                pattern, arrivals_s, departures_s = template
                start_times_s = self.frequency_starts.get(trip.trip_id, [start_s])
                pattern.trips.append(
                    TimedTrip(
                        trip.trip_id, trip.service_id, start_times_s, arrivals_s, departures_s
                    )
                )
        return list(self._patterns.values())

    def _build_template(self, trip: TripRecord, rows: slice) -> TripTemplate | None:
        """Return None for a trip that has no fixed departures."""
        stop_times = self.table.stop_times.select_rows(rows)
        if len(stop_times.stop_indexes) < 2 or self._is_flexible(stop_times):
            return None
        for index, position in ((0, "first"), (-1, "last")):
            if stop_times.departures_s[index] == BLANK_TIME:
                cause = f"the {position} stop of trip_id {trip.trip_id!r} has no time"
                row_index = int(self.table.row_indexes[rows][index])
                raise self.archive.create_error(FILE_NAME, row_index, cause)

        key = (
            *(trip.route_id, trip.direction_id, trip.headsign, self.shapes.get(trip.shape_id)),
            *(stop_times.stop_indexes.tobytes(), stop_times.stop_sequences.tobytes()),
            *(stop_times.headsign_indexes.tobytes(), stop_times.has_pickup.tobytes()),
        )
        if key not in self._patterns:
            self._patterns[key] = self._build_pattern(trip, stop_times)
        pattern = self._patterns[key]
        arrivals_s, departures_s = compute_offsets(stop_times, pattern.stop_distances_m)
        if list(departures_s) != sorted(departures_s):
            self.archive.add_warning(
                f"{FILE_NAME}: the times of trip_id {trip.trip_id!r} decrease along the trip"
            )
        return TripTemplate(pattern, arrivals_s, departures_s)

    def _is_flexible(self, stop_times: StopTimes) -> bool:
        return self.table.has_flexible_trips and (
            NO_STOP_INDEX in stop_times.stop_indexes
            or BLANK_TIME in stop_times.departures_s[[0, -1]]
        )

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
