"""Matches a realtime trip descriptor to one run of a scheduled trip."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta

from google.transit.gtfs_realtime_pb2 import TripDescriptor

from gulrah.feeds.realtime.messages import parse_field
from gulrah.feeds.schedule.values import parse_date, parse_time
from gulrah.transit.models import Pattern, ScheduledTrip, ServiceDay
from gulrah.transit.service_days import SECONDS_PER_DAY

# How long a late bus may run after its scheduled end.
MAX_OVERRUN_S = 2 * 3600
CANCELED_RELATIONSHIPS = (TripDescriptor.CANCELED, TripDescriptor.DELETED)


@dataclass
class TripMatcher:
    trip: ScheduledTrip
    pattern: Pattern
    days: Sequence[ServiceDay]
    message_epoch: int
    # The vehicle on each run that the current message has described so far.
    vehicle_key_by_start_epoch: dict[int, str] = field(default_factory=dict)

    @property
    def is_frequency_trip(self) -> bool:
        return len(self.trip.start_times_s) > 1

    def match_start_epoch(
        self,
        descriptor: TripDescriptor,
        *,
        estimated_start_epoch: float,
        is_observed: bool,
        vehicle_key: str,
    ) -> int | None:
        """Return the start of the run that `descriptor` names, else of the nearest in time.

        `is_observed` says that the estimate comes from a time or a position of the bus. It then
        overrules a start_date that would put the run half a day away.
        """
        runs = [
            (day, start_s)
            for day in self.days
            if self.trip.service_id in day.service_ids
            for start_s in self.trip.start_times_s
        ]
        start_date = parse_field(descriptor.start_date, parse_date)
        stated_start_s = parse_field(descriptor.start_time, parse_time)

        def compute_error_s(day: ServiceDay, start_s: int) -> float:
            return abs(day.origin_epoch + start_s - estimated_start_epoch)

        def get_rank(run: tuple[ServiceDay, int]) -> tuple[bool, int, float]:
            day, start_s = run
            difference_s = (
                0 if stated_start_s is None else abs(_subtract_clock_times(start_s, stated_start_s))
            )
            is_exact = stated_start_s is not None and difference_s == 0
            # Two buses on one frequency trip are two runs, even if they are bunched.
            run_vehicle_key = self.vehicle_key_by_start_epoch.get(day.origin_epoch + start_s)
            is_taken = self.is_frequency_trip and run_vehicle_key not in (None, vehicle_key)
            return is_taken and not is_exact, difference_s, compute_error_s(*run)

        dated_runs = [
            run
            for run in runs
            if start_date is not None
            and start_date in self._list_dates(*run)
            and not (is_observed and compute_error_s(*run) > SECONDS_PER_DAY / 2)
        ]
        if not runs:
            return None
        day, start_s = min(dated_runs or runs, key=get_rank)
        return day.origin_epoch + start_s

    def get_stated_start_epoch(self, descriptor: TripDescriptor, start_epoch: int) -> int:
        """Return when a matched run starts: a bus on a headway may start between two runs."""
        stated_start_s = parse_field(descriptor.start_time, parse_time)
        if stated_start_s is None or not self.is_frequency_trip:
            return start_epoch
        day = min(self.days, key=lambda day: abs(day.origin_epoch + stated_start_s - start_epoch))
        return start_epoch + _subtract_clock_times(stated_start_s, start_epoch - day.origin_epoch)

    def _list_dates(self, day: ServiceDay, start_s: int) -> list[date]:
        """Return a run's service date, and the calendar dates that agencies give instead."""
        dates = [day.service_date, day.service_date + timedelta(days=start_s // SECONDS_PER_DAY)]
        end_epoch = day.origin_epoch + start_s + self.trip.arrival_offsets_s[-1] + MAX_OVERRUN_S
        if day.end_epoch <= self.message_epoch <= end_epoch:
            dates.append(day.service_date + timedelta(days=1))
        return dates


def list_stop_indexes(
    pattern: Pattern, stop_sequence: int | None, stop_id: str | None
) -> list[int]:
    """Return the visits that a message may mean. If the two fields disagree, a known id wins."""
    sequence_indexes = []
    if stop_sequence in pattern.stop_sequences:
        sequence_indexes = [pattern.stop_sequences.index(stop_sequence)]
        if stop_id in (None, pattern.stop_ids[sequence_indexes[0]]):
            return sequence_indexes
    id_indexes = [index for index, other_id in enumerate(pattern.stop_ids) if other_id == stop_id]
    return id_indexes or sequence_indexes


def _subtract_clock_times(first_s: int, second_s: int) -> int:
    """Return the shortest difference between two times of day: 24:30 and 00:30 are the same."""
    return (first_s - second_s + SECONDS_PER_DAY // 2) % SECONDS_PER_DAY - SECONDS_PER_DAY // 2
