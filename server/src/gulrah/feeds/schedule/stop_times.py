"""Reads stop_times.txt, which has millions of rows in any order, into sorted integer arrays."""

import struct
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from gulrah.feeds.polyline import Floats
from gulrah.feeds.schedule.archive import Column, FeedArchive
from gulrah.feeds.schedule.values import (
    BLANK_TIME,
    allow_blank,
    create_enum_parser,
    create_reference_parser,
    parse_integer,
    parse_text,
    parse_time,
)
from gulrah.transit.service_days import SECONDS_PER_DAY

Integers = NDArray[np.int32]
Offsets = tuple[int, ...]

FILE_NAME = "stop_times.txt"
NO_STOP_INDEX = -1
HAS_PICKUP_BY_TYPE = {0: True, 1: False, 2: True, 3: True}


class StopTimes(NamedTuple):
    """Parallel arrays with one element per row."""

    stop_sequences: Integers
    stop_indexes: Integers
    headsign_indexes: Integers
    has_pickup: Integers
    # Seconds from the first departure of the trip, or BLANK_TIME.
    arrivals_s: Integers
    departures_s: Integers

    def select_rows(self, rows: slice) -> "StopTimes":
        return StopTimes._make(column[rows] for column in self)


class TripRows(NamedTuple):
    trip_index: int
    start_s: int
    rows: slice


@dataclass(frozen=True)
class StopTimeTable:
    """Rows sorted by trip and stop_sequence."""

    headsigns: list[str]
    # GTFS-Flex rows have a zone instead of a stop, and a window instead of times.
    has_flexible_trips: bool
    # The index of each row in the file, for error messages.
    row_indexes: Integers
    stop_times: StopTimes
    trips: list[TripRows]


def read_stop_times(
    archive: FeedArchive, trip_ids: Sequence[str], stop_ids: Sequence[str]
) -> StopTimeTable:
    headsign_indexes: dict[str, int] = {}

    def parse_headsign(text: str) -> int:
        return headsign_indexes.setdefault(parse_text(text), len(headsign_indexes))

    parse_trip = create_reference_parser(_index_values(trip_ids), "in trips.txt")
    parse_stop = create_reference_parser(
        _index_values(stop_ids), "a stop (location_type 0, with coordinates) in stops.txt"
    )
    has_flexible_trips = archive.has_column(FILE_NAME, "start_pickup_drop_off_window")
    if has_flexible_trips:
        parse_stop = allow_blank(parse_stop, NO_STOP_INDEX)
    parse_optional_time = allow_blank(parse_time, BLANK_TIME)
    parse_pickup = allow_blank(create_enum_parser(HAS_PICKUP_BY_TYPE), True)
    columns = [
        Column("trip_id", parse_trip),
        Column("stop_sequence", parse_integer),
        Column("stop_id", parse_stop),
        Column("stop_headsign", parse_headsign, is_required=False),
        Column("pickup_type", parse_pickup, is_required=False),
        Column("arrival_time", parse_optional_time),
        Column("departure_time", parse_optional_time),
    ]
    buffers = [bytearray() for _ in columns]
    for batch in archive.read_batches(FILE_NAME, columns):
        for buffer, values in zip(buffers, batch, strict=True):
            buffer.extend(struct.pack(f"{len(values)}i", *values))

    arrays = [np.frombuffer(buffer, dtype=np.int32) for buffer in buffers]
    row_indexes = _sort_rows(archive, arrays)
    # Reordering in place keeps one extra column in memory at a time.
    for index, column in enumerate(arrays):
        column[: len(row_indexes)] = column[row_indexes]
        arrays[index] = column[: len(row_indexes)]
    stop_times = StopTimes._make(arrays[1:])
    arrivals_s, departures_s = stop_times.arrivals_s, stop_times.departures_s
    np.copyto(arrivals_s, departures_s, where=arrivals_s == BLANK_TIME)
    np.copyto(departures_s, arrivals_s, where=departures_s == BLANK_TIME)
    trips = _split_trips(arrays[0], stop_times)
    return StopTimeTable(list(headsign_indexes), has_flexible_trips, row_indexes, stop_times, trips)


def compute_offsets(stop_times: StopTimes, distances_m: Floats) -> tuple[Offsets, Offsets]:
    """Return one trip's arrival and departure offsets with the blanks interpolated.

    The first and last stop must have times.
    """
    is_timed = stop_times.departures_s != BLANK_TIME
    # The order in which the bus meets them: arrival, departure, next arrival, and so on.
    times_s = np.column_stack((stop_times.arrivals_s, stop_times.departures_s))[is_timed].ravel()
    # Some feeds, and spreadsheets, continue from 23:59 with 00:00 instead of 24:00.
    midnight_counts = np.cumsum(np.diff(times_s, prepend=times_s[0]) < -SECONDS_PER_DAY // 2)
    times_s = times_s + midnight_counts * SECONDS_PER_DAY
    # The small ramp spaces stops evenly where their distances are equal.
    positions = distances_m + np.arange(len(distances_m)) * 0.01
    event_positions = (positions[is_timed, np.newaxis] + [-0.001, 0.001]).ravel()
    arrivals_s = np.rint(np.interp(positions, event_positions, times_s)).astype(np.int32)
    departures_s = arrivals_s.copy()
    arrivals_s[is_timed], departures_s[is_timed] = times_s[0::2], times_s[1::2]
    start_s = departures_s[0]
    return tuple((arrivals_s - start_s).tolist()), tuple((departures_s - start_s).tolist())


def _sort_rows(archive: FeedArchive, arrays: list[Integers]) -> Integers:
    """Return the row indexes in order of trip and stop_sequence, without identical repeats."""
    trip_indexes, stop_sequences = arrays[:2]
    row_indexes = np.lexsort((stop_sequences, trip_indexes)).astype(np.int32)
    repeats = np.flatnonzero(
        (np.diff(trip_indexes[row_indexes]) == 0) & (np.diff(stop_sequences[row_indexes]) == 0)
    )
    first_rows, repeated_rows = row_indexes[repeats], row_indexes[repeats + 1]
    for column in arrays:
        conflicting_rows = repeated_rows[column[first_rows] != column[repeated_rows]]
        if conflicting_rows.size:
            row_index = int(conflicting_rows.min())
            cause = (
                f"stop_sequence {stop_sequences[row_index]} of this trip_id "
                "is repeated with different values"
            )
            raise archive.create_error(FILE_NAME, row_index, cause)
    return np.delete(row_indexes, repeats + 1)


def _split_trips(trip_indexes: Integers, stop_times: StopTimes) -> list[TripRows]:
    """Return each trip's rows, and make their times relative to its first departure."""
    is_bound = np.diff(trip_indexes, prepend=np.int32(-1), append=np.int32(-1)) != 0
    bounds = np.flatnonzero(is_bound)
    start_times_s = stop_times.departures_s[bounds[:-1]]
    row_starts_s = np.repeat(start_times_s, np.diff(bounds))
    for times_s in (stop_times.arrivals_s, stop_times.departures_s):
        np.subtract(times_s, row_starts_s, out=times_s, where=times_s != BLANK_TIME)
    rows = map(slice, bounds[:-1].tolist(), bounds[1:].tolist())
    return list(map(TripRows, trip_indexes[bounds[:-1]].tolist(), start_times_s.tolist(), rows))


def _index_values(values: Sequence[str]) -> dict[str, int]:
    return {value: index for index, value in enumerate(values)}
