"""Resolves calendar.txt and calendar_dates.txt into the services that run on each date."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from gulrah.feeds.errors import FeedError
from gulrah.feeds.schedule.archive import Column, FeedArchive
from gulrah.feeds.schedule.records import index_records
from gulrah.feeds.schedule.values import create_enum_parser, parse_date, parse_id
from gulrah.transit.models import ServiceDay

WEEKDAY_COLUMNS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
# Agencies write open-ended calendars as 1970 to 9999, so the expansion has bounds.
MAX_FUTURE_SPAN = timedelta(days=3 * 365)
MAX_PAST_SPAN = timedelta(days=25 * 365)
ONE_DAY = timedelta(days=1)


class WeeklyService(NamedTuple):
    start_date: date
    end_date: date
    runs_on_weekday: list[bool]


@dataclass(frozen=True)
class Calendar:
    weekly_services: dict[str, WeeklyService]
    # True adds the service on the date, and False removes it.
    exceptions: dict[tuple[str, date], bool]

    def list_service_ids(self) -> set[str]:
        return {*self.weekly_services, *(service_id for service_id, _ in self.exceptions)}

    def expand(self, service_ids: set[str], today: date) -> dict[date, list[str]]:
        """Return which of `service_ids` run on each date that has any."""
        min_date, max_date = today - MAX_PAST_SPAN, today + MAX_FUTURE_SPAN
        services_by_date: defaultdict[date, list[str]] = defaultdict(list)
        for service_id in service_ids & self.weekly_services.keys():
            service = self.weekly_services[service_id]
            first_date, last_date = (
                max(service.start_date, min_date),
                min(service.end_date, max_date),
            )
            for day in map(
                date.fromordinal, range(first_date.toordinal(), last_date.toordinal() + 1)
            ):
                if (
                    service.runs_on_weekday[day.weekday()]
                    and (service_id, day) not in self.exceptions
                ):
                    services_by_date[day].append(service_id)
        for (service_id, day), is_added in self.exceptions.items():
            if is_added and service_id in service_ids and min_date <= day <= max_date:
                services_by_date[day].append(service_id)
        return {day: sorted(services_by_date[day]) for day in sorted(services_by_date)}


def read_calendar(archive: FeedArchive) -> Calendar:
    if not archive.has_file("calendar.txt") and not archive.has_file("calendar_dates.txt"):
        raise FeedError("calendar.txt and calendar_dates.txt are both missing from the zip")
    weekly_services, exceptions = _read_weekly_services(archive), _read_exceptions(archive)
    added_service_ids = {service_id for (service_id, _), is_added in exceptions.items() if is_added}
    for service_id, _ in exceptions:
        if service_id not in weekly_services and service_id not in added_service_ids:
            archive.add_warning(
                f"calendar_dates.txt: service_id {service_id!r} is only removed, and never runs"
            )
    return Calendar(weekly_services, exceptions)


def build_service_day(service_date: date, service_ids: list[str], timezone: ZoneInfo) -> ServiceDay:
    def compute_epoch(day: date, hour: int) -> int:
        return int(datetime.combine(day, time(hour), timezone).timestamp())

    return ServiceDay(
        service_date=service_date,
        service_ids=service_ids,
        origin_epoch=compute_epoch(service_date, 12) - 12 * 3600,
        start_epoch=compute_epoch(service_date, 0),
        end_epoch=compute_epoch(service_date + ONE_DAY, 0),
        next_day_end_epoch=compute_epoch(service_date + 2 * ONE_DAY, 0),
    )


def _read_weekly_services(archive: FeedArchive) -> dict[str, WeeklyService]:
    if not archive.has_file("calendar.txt"):
        return {}
    columns = [
        Column("service_id", parse_id),
        Column("start_date", parse_date),
        Column("end_date", parse_date),
        *(Column(name, create_enum_parser({0: False, 1: True})) for name in WEEKDAY_COLUMNS),
    ]
    services = (
        (service_id, WeeklyService(start_date, end_date, weekdays))
        for service_id, start_date, end_date, *weekdays in archive.read_rows(
            "calendar.txt", columns
        )
    )
    return index_records(archive, "calendar.txt", "service_id", services)


def _read_exceptions(archive: FeedArchive) -> dict[tuple[str, date], bool]:
    if not archive.has_file("calendar_dates.txt"):
        return {}
    columns = [
        Column("service_id", parse_id),
        Column("date", parse_date),
        Column("exception_type", create_enum_parser({1: True, 2: False})),
    ]
    exceptions = (
        ((service_id, day), is_added)
        for service_id, day, is_added in archive.read_rows("calendar_dates.txt", columns)
    )
    return index_records(archive, "calendar_dates.txt", "service_id and date", exceptions)
