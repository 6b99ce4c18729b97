import asyncio

from gulrah.jobs import Job, run_job, run_scheduler
from tests.support.sockets import wait_until


class BlockingJob:
    def __init__(self):
        self.start_count = 0
        self.is_finished = False
        self.release = asyncio.Event()

    async def run(self, _context):
        self.start_count += 1
        try:
            await self.release.wait()
        finally:
            self.is_finished = True


async def test_exclusive_job_is_skipped_while_it_runs_elsewhere(env):
    blocking_job = BlockingJob()
    job = Job(blocking_job.run, interval_s=60)
    first_run = asyncio.create_task(run_job(env.context, job))
    await wait_until(lambda: blocking_job.start_count)

    await run_job(env.context, job)

    blocking_job.release.set()
    await first_run
    assert blocking_job.start_count == 1


async def test_failed_job_releases_its_lock(env):
    runs = []

    async def raise_error(_context):
        runs.append(True)
        raise RuntimeError

    await run_job(env.context, Job(raise_error, interval_s=60))
    await run_job(env.context, Job(raise_error, interval_s=60))

    assert len(runs) == 2


async def test_scheduler_ends_its_running_jobs_on_exit(env):
    blocking_job = BlockingJob()

    async with run_scheduler(env.context, [Job(blocking_job.run, 60, is_exclusive=False)]):
        await wait_until(lambda: blocking_job.start_count)

    assert blocking_job.is_finished
