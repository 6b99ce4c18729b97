"""Buses that follow the sample timetable a little late, as GTFS-Realtime messages."""

import zlib
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from google.transit.gtfs_realtime_pb2 import FeedMessage, TripUpdate, VehiclePosition

from dev.sample_feed import TIMEZONE, SampleLine, list_sample_lines
from gulrah.feeds.realtime.vehicle_positions import ASSUMED_SPEED_M_PER_S

MAX_DELAY_S = 150
# A bus reports from this long before its start.
LAYOVER_S = 300
ARRANGED_BUS_SPACING_S = 240


@dataclass(frozen=True)
class Run:
    line: SampleLine
    trip_id: str
    service_date: date
    scheduled_start_epoch: int
    start_epoch: int

    @property
    def key(self) -> tuple[str, date]:
        return self.trip_id, self.service_date

    def get_arrival_epoch(self, stop_id: str) -> int:
        return self.start_epoch + self.line.stop_offsets_s[list(self.line.stops).index(stop_id)]

    def fill_descriptors(self, report: TripUpdate | VehiclePosition) -> None:
        report.trip.trip_id = self.trip_id
        report.trip.start_date = f"{self.service_date:%Y%m%d}"
        report.vehicle.id = f"bus-{self.trip_id}"
        report.vehicle.label = f"PB-{100 + zlib.crc32(self.trip_id.encode()) % 900}"


@dataclass
class CitySimulator:
    city_id: str
    arranged_start_epochs: dict[tuple[str, date], int] = field(default_factory=dict)

    def arrange_arrival(self, now: datetime, stop_id: str, in_s: int) -> Run | None:
        """Make the stop's next bus arrive in `in_s`, and hold back those that would precede it."""
        now_epoch = int(now.timestamp())
        runs = [
            run
            for run in self._list_runs(now)
            if stop_id in list(run.line.stops)[:-1] and run.get_arrival_epoch(stop_id) >= now_epoch
        ]
        runs.sort(key=lambda run: run.get_arrival_epoch(stop_id))
        for index, run in enumerate(runs):
            arrival_epoch = now_epoch + in_s + index * ARRANGED_BUS_SPACING_S
            shift_s = arrival_epoch - run.get_arrival_epoch(stop_id)
            # A bus that does not report yet is listed at its scheduled time, without its delay.
            if index > 0 and shift_s < -MAX_DELAY_S:
                break
            self.arranged_start_epochs[run.key] = run.start_epoch + shift_s
        return runs[0] if runs else None

    def build_trip_updates(self, now: datetime) -> FeedMessage:
        message = create_message(now)
        for run in self._list_reporting_runs(now):
            update = message.entity.add(id=run.trip_id).trip_update
            run.fill_descriptors(update)
            for index, stop_id in enumerate(run.line.stops):
                stop_update = update.stop_time_update.add(stop_sequence=index + 1, stop_id=stop_id)
                stop_update.arrival.time = run.get_arrival_epoch(stop_id)
        return message

    def build_vehicle_positions(self, now: datetime) -> FeedMessage:
        message = create_message(now)
        for run in self._list_reporting_runs(now):
            vehicle = message.entity.add(id=run.trip_id).vehicle
            run.fill_descriptors(vehicle)
            path = run.line.path
            distance_m = (message.header.timestamp - run.start_epoch) * ASSUMED_SPEED_M_PER_S
            vehicle.position.latitude = np.interp(distance_m, path.point_distances_m, path.lats)
            vehicle.position.longitude = np.interp(distance_m, path.point_distances_m, path.lngs)
        return message

    def _list_reporting_runs(self, now: datetime) -> list[Run]:
        return [run for run in self._list_runs(now) if self._is_reporting(run, now.timestamp())]

    def _is_reporting(self, run: Run, now_epoch: float) -> bool:
        is_arranged = run.key in self.arranged_start_epochs
        has_started = is_arranged or run.scheduled_start_epoch - LAYOVER_S <= now_epoch
        end_epoch = max(run.start_epoch, run.scheduled_start_epoch) + run.line.stop_offsets_s[-1]
        return has_started and now_epoch <= end_epoch

    def _list_runs(self, now: datetime) -> list[Run]:
        today = now.astimezone(ZoneInfo(TIMEZONE)).date()
        return [
            self._build_run(line, service_date, start_s)
            for service_date in (today - timedelta(days=1), today)
            for line in list_sample_lines(self.city_id)
            for start_s in line.start_times_s
        ]

    def _build_run(self, line: SampleLine, service_date: date, start_s: int) -> Run:
        trip_id = line.get_trip_id(start_s)
        midnight = datetime.combine(service_date, time(), ZoneInfo(TIMEZONE))
        scheduled_epoch = int(midnight.timestamp()) + start_s
        late_epoch = scheduled_epoch + zlib.crc32(trip_id.encode()) % MAX_DELAY_S
        start_epoch = self.arranged_start_epochs.get((trip_id, service_date), late_epoch)
        return Run(line, trip_id, service_date, scheduled_epoch, start_epoch)


def create_message(now: datetime) -> FeedMessage:
    message = FeedMessage()
    message.header.gtfs_realtime_version = "2.0"
    message.header.timestamp = int(now.timestamp())
    return message
