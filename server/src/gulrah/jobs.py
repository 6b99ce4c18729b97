"""Periodic background jobs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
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

    @property
    def name(self) -> str:
        return self.run.__name__


async def run_job(context: AppContext, job: Job) -> None:
    try:
        if job.is_exclusive:
            await run_unless_locked(context, job)
        else:
            await job.run(context)
    except Exception:
        logger.exception("job_failed", job=job.name)


async def run_unless_locked(context: AppContext, job: Job) -> None:
    async with context.database.try_advisory_lock(f"job:{job.name}") as is_acquired:
        if is_acquired:
            await job.run(context)


@asynccontextmanager
async def run_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Run each job at entry and then every `interval_s`. Exit cancels the running jobs."""
    # APScheduler cannot wait for the jobs that it cancels, so the tasks are kept here.
    task_by_job: dict[Job, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        if scheduler.running and (job not in task_by_job or task_by_job[job].done()):
            task_by_job[job] = asyncio.create_task(run_job(context, job))

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            start_job,
            "interval",
            args=(job,),
            name=job.name,
            seconds=job.interval_s,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,  # A late run still happens; the default drops it after 1 s.
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await asyncio.sleep(0)  # The shutdown takes effect in the event loop's next iteration.
        for task in task_by_job.values():
            task.cancel()
        await asyncio.gather(*task_by_job.values(), return_exceptions=True)
