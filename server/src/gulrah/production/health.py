"""Liveness and readiness, for a supervisor and a load balancer."""

import asyncio

from fastapi import APIRouter
from sqlalchemy import select

from gulrah.database import Workload
from gulrah.dependencies import ContextDep

READINESS_TIMEOUT_S = 3

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live")
async def get_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(context: ContextDep) -> dict[str, str]:
    """503 while the database does not answer. Alerts do not need Redis, so it is not checked."""
    # A backlog of requests must not take a process that accepts alerts out of service.
    async with asyncio.timeout(READINESS_TIMEOUT_S), context.begin(Workload.DISPATCH) as uow:
        await uow.session.execute(select(1))
    return {"status": "ok"}
