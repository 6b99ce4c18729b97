from gulrah.context import AppContext
from gulrah.jobs import Job
from gulrah.ratings.service import delete_expired_receipts


async def purge_rating_receipts(context: AppContext) -> None:
    async with context.begin() as uow:
        await delete_expired_receipts(uow)


JOBS = [Job(purge_rating_receipts, interval_s=600)]
