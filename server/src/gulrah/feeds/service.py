"""Imports a city's GTFS Schedule zip."""

import asyncio
import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from sqlalchemy import delete, exists, select

from gulrah.cities.service import get_city
from gulrah.database import Database
from gulrah.feeds.errors import FeedError
from gulrah.feeds.locks import lock_feed
from gulrah.feeds.schedule.storage import replace_timetable
from gulrah.feeds.schedule.timetable import Timetable, parse_timetable
from gulrah.transit.models import Feed, ServiceDay
from gulrah.unit_of_work import UnitOfWork

MAX_PRINTED_WARNING_COUNT = 20


@dataclass(frozen=True)
class ScheduleSummary:
    stop_count: int
    route_count: int
    trip_count: int
    stop_time_count: int
    first_date: date
    last_date: date
    warnings: list[str]

    def format(self) -> str:
        lines = [f"Warning: {warning}." for warning in self.warnings[:MAX_PRINTED_WARNING_COUNT]]
        if len(self.warnings) > len(lines):
            lines.append(f"{len(self.warnings) - len(lines)} more warnings are not shown.")
        lines.append(
            f"Imported {self.stop_count} stops, {self.route_count} routes, {self.trip_count} trips "
            f"and {self.stop_time_count} stop times, "
            f"with service from {self.first_date} to {self.last_date}."
        )
        return "\n".join(lines)


async def import_schedule(
    database: Database,
    *,
    city_id: str,
    path: Path,
    allows_service_gap: bool = True,
    report_progress: Callable[[str], None] = lambda _message: None,
) -> ScheduleSummary:
    """Replace the city's timetable in one transaction, or raise FeedError and change nothing.

    This takes seconds of CPU time for a large feed: a server calls it in a subprocess.
    """
    async with database.begin() as uow:
        city = await get_city(uow, city_id=city_id)
    timetable = await asyncio.to_thread(parse_timetable, path, uow.now, report_progress)
    checksum = await asyncio.to_thread(compute_checksum, path)
    warnings = list(timetable.warnings)
    if timetable.timezone != city.timezone:
        warnings.append(
            f"agency.txt: agency_timezone {timetable.timezone} is not the city's {city.timezone}"
        )

    report_progress("Writing the timetable")
    async with database.begin() as uow:
        await lock_feed(uow, city_id=city_id)
        if not allows_service_gap:
            await _check_no_service_gap(uow, city_id, timetable)
        await replace_timetable(uow, city=await get_city(uow, city_id=city_id), timetable=timetable)
        # The validators of an earlier download do not describe this file.
        await uow.session.execute(delete(Feed).where(Feed.city_id == city_id))
        uow.session.add(Feed(city_id=city_id, checksum=checksum, imported_at=uow.now))
    return ScheduleSummary(
        stop_count=len(timetable.stops),
        route_count=len(timetable.routes),
        trip_count=sum(map(len, timetable.trips_by_pattern)),
        stop_time_count=timetable.stop_time_count,
        first_date=timetable.service_days[0].service_date,
        last_date=timetable.service_days[-1].service_date,
        warnings=warnings,
    )


def compute_checksum(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


async def _check_no_service_gap(uow: UnitOfWork, city_id: str, timetable: Timetable) -> None:
    """Refuse a feed that is published early, while the stored one still has days before it."""
    first_day = timetable.service_days[0]
    has_earlier_service = await uow.session.scalar(
        select(
            exists().where(
                ServiceDay.city_id == city_id,
                ServiceDay.end_epoch > int(uow.now.timestamp()),
                ServiceDay.service_date < first_day.service_date,
            )
        )
    )
    if has_earlier_service:
        raise FeedError(f"The feed begins on {first_day.service_date}; it is imported on that day")
