"""Periodic background jobs."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gulrah.context import AppContext

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Awaitable[None]]
    interval_s: float
    # An exclusive job runs in one process at a time. The others serve their own process.
    is_exclusive: bool = True


async def run_job(context: AppContext, job: Job) -> None:
    name = job.run.__name__
    try:
        if not job.is_exclusive:
            await job.run(context)
            return
        async with context.database.try_advisory_lock(f"job:{name}") as is_acquired:
            if is_acquired:
                await job.run(context)
    except Exception:
        logger.exception("job_failed", job=name)


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    """Return a scheduler that runs each job at start and then every `interval_s`."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(context, job),
            name=job.run.__name__,
            seconds=job.interval_s,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,  # A late run still happens; the default drops it after 1 s.
        )
    return scheduler
