"""Turns a trip update into a predicted time for every stop of its trip."""

from dataclasses import dataclass
from typing import NamedTuple

from google.transit.gtfs_realtime_pb2 import TripUpdate

from gulrah.feeds.realtime.instances import CANCELED_RELATIONSHIPS, TripMatcher, list_stop_indexes
from gulrah.feeds.realtime.messages import MAX_EPOCH, parse_id_field
from gulrah.transit.models import NOT_SERVED_EPOCH, Pattern, Prediction

StopUpdate = TripUpdate.StopTimeUpdate

# How far ahead of its schedule a bus may be, beyond its reported delay, and have passed a stop.
PASSED_STOP_MARGIN_S = 300


class StopTime(NamedTuple):
    arrival_epoch: int
    departure_epoch: int

    def add_delay(self, delay_s: int) -> "StopTime":
        return StopTime(self.arrival_epoch + delay_s, self.departure_epoch + delay_s)


NOT_SERVED = StopTime(NOT_SERVED_EPOCH, NOT_SERVED_EPOCH)


def predict_from_update(
    update: TripUpdate, matcher: TripMatcher, *, observed_epoch: int, vehicle_key: str
) -> Prediction | None:
    """Return None if no run of the trip matches."""
    alignments = _list_alignments(update, matcher.pattern)
    runs = []
    for stop_updates in alignments:
        estimate, is_observed = _estimate_start_epoch(update, stop_updates, matcher, observed_epoch)
        start_epoch = matcher.match_start_epoch(
            update.trip,
            estimated_start_epoch=estimate,
            is_observed=is_observed,
            vehicle_key=vehicle_key,
        )
        if start_epoch is None:
            return None
        runs.append((abs(start_epoch - estimate), start_epoch, stop_updates))

    _, start_epoch, stop_updates = min(runs, key=lambda run: run[0])
    run = UpdatedRun(
        matcher, matcher.get_stated_start_epoch(update.trip, start_epoch), stop_updates
    )
    times: list[StopTime | None]
    if update.trip.schedule_relationship in CANCELED_RELATIONSHIPS:
        times = [NOT_SERVED] * len(matcher.pattern.stop_ids)
    else:
        times = run.predict_times(update.delay if update.HasField("delay") else None)
        passed_count = run.count_passed_stops(times, observed_epoch)
        times[:passed_count] = [NOT_SERVED] * passed_count
    return Prediction(
        start_epoch=start_epoch,
        arrival_epochs=[time.arrival_epoch if time else None for time in times],
        departure_epochs=[time.departure_epoch if time else None for time in times],
    )


@dataclass(frozen=True)
class UpdatedRun:
    matcher: TripMatcher
    start_epoch: int
    stop_updates: dict[int, StopUpdate]

    def get_scheduled_time(self, index: int) -> StopTime:
        trip = self.matcher.trip
        offsets_s = StopTime(trip.arrival_offsets_s[index], trip.departure_offsets_s[index])
        return offsets_s.add_delay(self.start_epoch)

    def predict_times(self, delay_s: int | None) -> list[StopTime | None]:
        """Carry each delay on to later stops, until the next update or NO_DATA."""
        times: list[StopTime | None] = []
        for index in range(len(self.matcher.pattern.stop_ids)):
            scheduled = self.get_scheduled_time(index)
            stop_update = self.stop_updates.get(index)
            relationship = stop_update.schedule_relationship if stop_update else None
            if relationship == StopUpdate.SKIPPED:
                times.append(NOT_SERVED)
            elif relationship == StopUpdate.NO_DATA:
                delay_s = None
                times.append(None)
            elif stop_update and (stated := _get_stated_time(stop_update, scheduled)):
                delay_s = stated.departure_epoch - scheduled.departure_epoch
                times.append(stated)
            else:
                times.append(None if delay_s is None else scheduled.add_delay(delay_s))
        return times

    def count_passed_stops(self, times: list[StopTime | None], observed_epoch: int) -> int:
        """Return how many of the first stops lie behind the bus."""
        for index, time in reversed(list(enumerate(times))):
            if time and NOT_SERVED_EPOCH < time.departure_epoch < observed_epoch:
                return index + 1

        # Agencies drop passed stops from the update, so it begins at the bus's next stop. An
        # update that begins far ahead, or before the trip does, says nothing of earlier stops.
        first_index = min(self.stop_updates, default=0)
        first_time = times[first_index]
        if first_index == 0 or first_time is None or first_time == NOT_SERVED:
            return 0
        delay_s = first_time.arrival_epoch - self.get_scheduled_time(first_index).arrival_epoch
        progress_epoch = observed_epoch - delay_s
        previous_epoch = self.get_scheduled_time(first_index - 1).departure_epoch
        has_passed = progress_epoch >= max(self.start_epoch, previous_epoch - PASSED_STOP_MARGIN_S)
        return first_index if has_passed and times[0] is None else 0


def _get_stated_time(stop_update: StopUpdate, scheduled: StopTime) -> StopTime | None:
    arrival_epoch = _get_event_epoch(stop_update.arrival, scheduled.arrival_epoch)
    departure_epoch = _get_event_epoch(stop_update.departure, scheduled.departure_epoch)
    if arrival_epoch is None:
        return None if departure_epoch is None else StopTime(departure_epoch, departure_epoch)
    if departure_epoch is None:
        return scheduled.add_delay(arrival_epoch - scheduled.arrival_epoch)
    return StopTime(arrival_epoch, max(arrival_epoch, departure_epoch))


def _get_event_epoch(event: TripUpdate.StopTimeEvent, scheduled_epoch: int) -> int | None:
    if 0 < event.time < MAX_EPOCH:
        return event.time
    return scheduled_epoch + event.delay if event.HasField("delay") else None


def _estimate_start_epoch(
    update: TripUpdate,
    stop_updates: dict[int, StopUpdate],
    matcher: TripMatcher,
    observed_epoch: int,
) -> tuple[int, bool]:
    """Return when the described run was due to start, and whether a stated time shows it."""
    offsets_s = matcher.trip.departure_offsets_s
    events = [
        (index, event)
        for index, stop_update in stop_updates.items()
        for event in (stop_update.arrival, stop_update.departure)
    ]
    for index, event in events:
        if 0 < event.time < MAX_EPOCH:
            return event.time - event.delay - offsets_s[index], True
    for index, event in events:
        if event.HasField("delay"):
            return observed_epoch - event.delay - offsets_s[index], False
    return observed_epoch - update.delay, False


def _list_alignments(update: TripUpdate, pattern: Pattern) -> list[dict[int, StopUpdate]]:
    """Return the best assignments of stop updates to stop indexes.

    There are several only if the first update names, by id alone, a stop that a loop visits twice.
    """
    candidates = [
        (indexes, stop_update)
        for stop_update in update.stop_time_update
        if (indexes := _list_stop_indexes(stop_update, pattern))
    ]
    if not candidates:
        return [{}]
    (first_indexes, first_update), *later_candidates = candidates
    alignments = []
    for index in first_indexes:
        alignment = {index: first_update}
        previous_index = index
        for indexes, stop_update in later_candidates:
            later_indexes = [later for later in indexes if later > previous_index]
            if later_indexes or len(indexes) == 1:
                previous_index = (later_indexes or indexes)[0]
                alignment[previous_index] = stop_update
        alignments.append(alignment)

    def get_score(alignment: dict[int, StopUpdate]) -> tuple[int, bool]:
        return len(alignment), list(alignment) == sorted(alignment)

    best_score = max(map(get_score, alignments))
    return [alignment for alignment in alignments if get_score(alignment) == best_score]


def _list_stop_indexes(stop_update: StopUpdate, pattern: Pattern) -> list[int]:
    sequence = stop_update.stop_sequence if stop_update.HasField("stop_sequence") else None
    return list_stop_indexes(pattern, sequence, parse_id_field(stop_update.stop_id))
