import asyncio
from uuid import UUID

from fastapi import APIRouter

from gulrah.alerts import outcomes, queries, service
from gulrah.alerts.schemas import AlertCreate, AlertRead, IncomingAlert, OpenAlerts
from gulrah.auth.sessions import authenticate_session
from gulrah.context import AppContext
from gulrah.database import Workload
from gulrah.dependencies import ContextDep, CurrentUser, SessionId, UnitOfWorkDep

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.post("")
async def raise_alert(body: AlertCreate, context: ContextDep, session_id: SessionId) -> AlertRead:
    """A new id while her alert is open returns that alert and notifies its recipients again."""
    # A retry joins the request that it repeats. Otherwise, once the wait for a connection
    # exceeds the phones' timeout, retries lengthen the queue and no phone gets an answer.
    key = (session_id, body.id)
    if key not in context.raise_tasks:
        context.raise_tasks[key] = asyncio.create_task(store_alert(context, session_id, body))
        context.raise_tasks[key].add_done_callback(lambda _task: context.raise_tasks.pop(key))
    return await asyncio.shield(context.raise_tasks[key])


async def store_alert(context: AppContext, session_id: UUID, body: AlertCreate) -> AlertRead:
    async with context.begin(Workload.ALERT) as uow:
        user = await authenticate_session(uow, session_id=session_id)
        alert = await service.raise_alert(uow, user=user, body=body)
        return await queries.build_alert_read(uow, alert=alert)


@router.get("/open")
async def list_open_alerts(uow: UnitOfWorkDep, user: CurrentUser) -> OpenAlerts:
    alert = await queries.find_open_alert(uow, user_id=user.id)
    return OpenAlerts(
        own=await queries.build_alert_read(uow, alert=alert) if alert else None,
        incoming=await queries.list_incoming_alerts(uow, user_id=user.id),
    )


@router.post("/{request_id}/resolve")
async def resolve_alert(request_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> AlertRead:
    """An unknown id is recorded as resolved. An id that a later raise replaced changes nothing."""
    alert = await service.resolve_alert(uow, user=user, request_id=request_id)
    return await queries.build_alert_read(uow, alert=alert)


@router.get("/incoming/{alert_id}")
async def get_incoming_alert(
    alert_id: UUID, uow: UnitOfWorkDep, user: CurrentUser
) -> IncomingAlert:
    delivery = await queries.get_contact_delivery(uow, alert_id=alert_id, user_id=user.id)
    return await queries.build_incoming_alert(uow, delivery=delivery)


@router.post("/incoming/{alert_id}/acknowledge")
async def acknowledge_alert(alert_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> IncomingAlert:
    delivery = await queries.get_contact_delivery(uow, alert_id=alert_id, user_id=user.id)
    await outcomes.acknowledge_delivery(uow, delivery=delivery)
    return await queries.build_incoming_alert(uow, delivery=delivery)
