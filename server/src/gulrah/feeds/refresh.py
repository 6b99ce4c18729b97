"""Fetches a city's feeds from their URLs and imports what has changed."""

import asyncio
import io
import os
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import update

from gulrah.cities.models import City
from gulrah.database import Database
from gulrah.feeds.download import Validators, download_feed
from gulrah.feeds.errors import FeedError
from gulrah.feeds.locks import try_lock_feed
from gulrah.feeds.realtime.importer import RealtimeSummary, import_realtime
from gulrah.feeds.realtime.messages import MAX_MESSAGE_BYTES
from gulrah.feeds.service import compute_checksum
from gulrah.transit.models import Feed, PredictionSource

MAX_SCHEDULE_BYTES = 200 * 1024**2
SCHEDULE_DOWNLOAD_TIMEOUT_S = 300
SCHEDULE_IMPORT_TIMEOUT_S = 900
# Shorter than the polling interval, so that a stalled feed cannot delay the next round.
REALTIME_DOWNLOAD_TIMEOUT_S = 10


async def download_schedule(
    url: str, path: Path, validators: Validators | None = None
) -> Validators | None:
    with await asyncio.to_thread(path.open, "wb") as file:
        return await download_feed(
            url,
            file,
            timeout_s=SCHEDULE_DOWNLOAD_TIMEOUT_S,
            max_bytes=MAX_SCHEDULE_BYTES,
            validators=validators,
        )


async def refresh_schedule(database: Database, city: City, import_lock: asyncio.Lock) -> str | None:
    """Return the import's summary, or None if the feed is unchanged. Raises FeedError."""
    async with database.begin() as uow:
        feed = await uow.session.get(Feed, city.id)
    previous_validators = None
    if feed and feed.source_url == city.feed_url:
        previous_validators = Validators(feed.etag, feed.last_modified)

    with TemporaryDirectory(prefix="gulrah-feed-") as directory:
        path = Path(directory, "feed.zip")
        validators = await download_schedule(city.feed_url, path, previous_validators)
        if validators is None:
            return None
        checksum = await asyncio.to_thread(compute_checksum, path)
        summary = None
        if feed is None or feed.checksum != checksum:
            async with import_lock:
                summary = await _import_in_subprocess(database, city.id, path)

    async with database.begin() as uow:
        await uow.session.execute(
            update(Feed)
            .where(Feed.city_id == city.id, Feed.checksum == checksum)
            .values(
                source_url=city.feed_url,
                etag=validators.etag,
                last_modified=validators.last_modified,
            )
        )
    return summary


async def refresh_realtime(
    database: Database,
    import_lock: asyncio.Lock,
    *,
    city_id: str,
    source: PredictionSource,
    url: str,
) -> RealtimeSummary:
    """On FeedError the stored predictions remain, and readers drop them as they age."""
    body = io.BytesIO()
    await download_feed(
        url, body, timeout_s=REALTIME_DOWNLOAD_TIMEOUT_S, max_bytes=MAX_MESSAGE_BYTES
    )
    async with import_lock, database.begin() as uow:
        # Waiting for this city's new timetable would hold up the other cities.
        if not await try_lock_feed(uow, city_id=city_id):
            raise FeedError("Another import of this city is running")
        return await import_realtime(uow, city_id=city_id, source=source, data=body.getvalue())


def get_realtime_urls(city: City) -> dict[PredictionSource, str]:
    urls = {
        PredictionSource.TRIP_UPDATE: city.trip_updates_url,
        PredictionSource.VEHICLE_POSITION: city.vehicle_positions_url,
    }
    return {source: url for source, url in urls.items() if url}


async def _import_in_subprocess(database: Database, city_id: str, path: Path) -> str:
    """Parsing holds the interpreter for seconds, which in this process would delay alerts."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "gulrah.feeds.import_worker", city_id, path),
        database.clock().isoformat(),
        env=os.environ | {"DATABASE_URL": database.url},
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        stdout, stderr = await asyncio.wait_for(process.communicate(), SCHEDULE_IMPORT_TIMEOUT_S)
    except TimeoutError:
        raise FeedError(f"The import took longer than {SCHEDULE_IMPORT_TIMEOUT_S} s") from None
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode:
        cause = stderr.decode(errors="replace").strip()[-2000:]
        raise FeedError(cause or f"The import exited with status {process.returncode}")
    return stdout.decode(errors="replace").strip()
