import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

from gulrah.database import CONNECTION_COUNT_BY_WORKLOAD, Workload
from tests.support.sockets import TIMEOUT_S, wait_until


@asynccontextmanager
async def hold_all_connections(env, workloads):
    async with AsyncExitStack() as stack:
        for workload in workloads:
            for _ in range(CONNECTION_COUNT_BY_WORKLOAD[workload]):
                uow = await stack.enter_async_context(env.database.begin(workload))
                await uow.session.connection()
        async with asyncio.timeout(TIMEOUT_S):
            yield


async def test_alert_is_accepted_during_a_backlog_of_all_other_work(env, rider):
    async with hold_all_connections(env, set(Workload) - {Workload.ALERT}):
        alert = await rider.raise_alert()

    assert alert["status"] == "sent"


async def test_alert_is_delivered_during_a_backlog_of_requests_and_retries(env, rider):
    await rider.raise_alert()

    async with hold_all_connections(env, {Workload.ALERT, Workload.OTHER, Workload.RETRY}):
        await env.dispatch()

    assert len(env.authority.sent) == 1


async def test_retry_joins_the_waiting_request_that_the_phone_cancelled(env, rider):
    alert_id = str(uuid4())
    async with hold_all_connections(env, {Workload.ALERT}):
        first_request = asyncio.create_task(rider.raise_alert(id=alert_id, location=None))
        await wait_until(lambda: env.context.raise_tasks)
        first_request.cancel()
        retry = asyncio.create_task(rider.raise_alert(id=alert_id))

    alert = await retry

    # A request of its own would have added the retry's location.
    assert (alert["id"], alert["location"]) == (alert_id, None)
    assert env.context.raise_tasks == {}
