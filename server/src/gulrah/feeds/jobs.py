"""Polls every city's feeds. Each feed is fetched concurrently and fails on its own."""

import asyncio
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import asdict

import structlog

from gulrah.cities.models import City
from gulrah.cities.service import list_cities
from gulrah.context import AppContext
from gulrah.feeds.errors import FeedError
from gulrah.feeds.refresh import get_realtime_urls, refresh_realtime, refresh_schedule
from gulrah.jobs import Job
from gulrah.transit.models import PredictionSource

logger = structlog.get_logger()


async def refresh_schedules(context: AppContext) -> None:
    # Imports run one at a time, which bounds their memory.
    import_lock = asyncio.Lock()

    async def refresh_city(city: City) -> None:
        with _log_failure(city, "schedule"):
            if summary := await refresh_schedule(context.database, city, import_lock):
                logger.info("schedule_imported", city_id=city.id, summary=summary)

    await asyncio.gather(*map(refresh_city, await _load_cities(context)))


async def refresh_realtime_feeds(context: AppContext) -> None:
    # Imports run one at a time, which leaves the connection pool to alerts.
    import_lock = asyncio.Lock()

    async def refresh_feed(city: City, source: PredictionSource, url: str) -> None:
        with _log_failure(city, source):
            summary = await refresh_realtime(
                context.database, import_lock, city_id=city.id, source=source, url=url
            )
            logger.debug("realtime_imported", city_id=city.id, feed=source, **asdict(summary))

    await asyncio.gather(
        *(
            refresh_feed(city, source, url)
            for city in await _load_cities(context)
            for source, url in get_realtime_urls(city).items()
        )
    )


async def _load_cities(context: AppContext) -> Sequence[City]:
    async with context.begin() as uow:
        return await list_cities(uow)


@contextmanager
def _log_failure(city: City, feed_name: str) -> Iterator[None]:
    try:
        yield
    except FeedError as error:
        logger.warning("feed_refused", city_id=city.id, feed=feed_name, cause=str(error))
    except Exception:
        logger.exception("feed_failed", city_id=city.id, feed=feed_name)


JOBS = [Job(refresh_schedules, interval_s=3600), Job(refresh_realtime_feeds, interval_s=15)]
