import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from gulrah.cities.service import get_city
from gulrah.commands import run_with_database
from gulrah.database import Database
from gulrah.feeds.errors import FeedError
from gulrah.feeds.realtime.importer import RealtimeSummary, import_realtime
from gulrah.feeds.realtime.messages import MAX_MESSAGE_BYTES
from gulrah.feeds.refresh import download_schedule, get_realtime_urls, refresh_realtime
from gulrah.feeds.service import import_schedule
from gulrah.transit.models import PredictionSource

app = typer.Typer(help="Import bus feeds.", no_args_is_help=True)

ZIP_OPTION = typer.Option(exists=True, dir_okay=False, help="Default: the city's feed URL.")
PROTOBUF_OPTION = typer.Option(exists=True, dir_okay=False, help="A GTFS-Realtime message.")


@app.command("import")
def import_schedule_feed(city_id: str, file: Annotated[Path | None, ZIP_OPTION] = None) -> None:
    """Replace a city's timetable with a GTFS Schedule zip."""

    def print_progress(message: str) -> None:
        typer.echo(message, err=True)

    async def run_import(database: Database) -> None:
        with TemporaryDirectory(prefix="gulrah-feed-") as directory:
            path = file or Path(directory, "feed.zip")
            if file is None:
                async with database.begin() as uow:
                    city = await get_city(uow, city_id=city_id)
                print_progress("Downloading the feed")
                await download_schedule(city.feed_url, path)
            summary = await import_schedule(
                database, city_id=city_id, path=path, report_progress=print_progress
            )
        typer.echo(summary.format())

    _run_import(run_import, failure_note="The stored timetable is unchanged.")


@app.command("import-realtime")
def import_realtime_feeds(
    city_id: str,
    trip_updates: Annotated[Path | None, PROTOBUF_OPTION] = None,
    vehicle_positions: Annotated[Path | None, PROTOBUF_OPTION] = None,
) -> None:
    """Replace a city's trip updates or vehicle positions. Without files, fetch the city's URLs."""

    async def import_files(database: Database) -> None:
        summaries = {}
        async with database.begin() as uow:
            for source, path in (
                (PredictionSource.TRIP_UPDATE, trip_updates),
                (PredictionSource.VEHICLE_POSITION, vehicle_positions),
            ):
                if path:
                    summaries[source] = await import_realtime(
                        uow, city_id=city_id, source=source, data=_read_message(path)
                    )
        for source, summary in summaries.items():
            _print_realtime_summary(source, summary)

    async def import_urls(database: Database) -> None:
        async with database.begin() as uow:
            urls = get_realtime_urls(await get_city(uow, city_id=city_id))
        if not urls:
            raise FeedError("The city has no realtime URL; pass a file")
        for source, url in urls.items():
            summary = await refresh_realtime(
                database, asyncio.Lock(), city_id=city_id, source=source, url=url
            )
            _print_realtime_summary(source, summary)

    _run_import(
        import_files if trip_updates or vehicle_positions else import_urls,
        failure_note="That feed's stored predictions are unchanged.",
    )


def _run_import(command: Callable[[Database], Awaitable[None]], *, failure_note: str) -> None:
    try:
        run_with_database(command)
    except FeedError as error:
        raise SystemExit(f"Error: {error}. {failure_note}") from None


def _read_message(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(MAX_MESSAGE_BYTES + 1)


def _print_realtime_summary(source: PredictionSource, summary: RealtimeSummary) -> None:
    typer.echo(
        f"{source.replace('_', ' ').capitalize()}s: {summary.matched_count} matched, "
        f"{summary.skipped_count} skipped (unknown trip, repeat, or position off the route)."
    )
