from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from gulrah.dependencies import CurrentUser, UnitOfWorkDep
from gulrah.realtime.events import SocketEvent, SocketRequest
from gulrah.sharing import queries, service, tracking
from gulrah.sharing.schemas import (
    IncomingShare,
    OutgoingShare,
    PointCreate,
    PointResult,
    ShareCreate,
)
from gulrah.users.service import lock_users

router = APIRouter(tags=["sharing"])


@router.get("/shares/outgoing")
async def list_outgoing_shares(uow: UnitOfWorkDep, user: CurrentUser) -> list[OutgoingShare]:
    return await queries.list_outgoing_shares(uow, sharer_id=user.id)


@router.get("/shares/incoming")
async def list_incoming_shares(uow: UnitOfWorkDep, user: CurrentUser) -> list[IncomingShare]:
    return await queries.list_incoming_shares(uow, viewer_id=user.id)


@router.put("/shares/{viewer_id}")
async def start_share(
    viewer_id: UUID, body: ShareCreate, uow: UnitOfWorkDep, user: CurrentUser
) -> OutgoingShare:
    await lock_users(uow, user_ids=[user.id])
    expires_at = uow.now + timedelta(seconds=body.expires_in_s) if body.expires_in_s else None
    await service.start_shares(
        uow, sharer_id=user.id, viewer_ids=[viewer_id], expires_at=expires_at
    )
    shares = await queries.list_outgoing_shares(uow, sharer_id=user.id)
    return next(share for share in shares if share.viewer_id == viewer_id)


@router.delete("/shares/{viewer_id}", status_code=204)
async def stop_share(viewer_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    """Succeeds whether or not she was sharing with the viewer."""
    await lock_users(uow, user_ids=[user.id])
    await service.stop_share(uow, sharer_id=user.id, viewer_id=viewer_id)


@router.delete("/shares", status_code=204)
async def stop_all_shares(uow: UnitOfWorkDep, user: CurrentUser) -> None:
    """Also cancels her trip check-in."""
    await tracking.stop_all_sharing(uow, user_id=user.id)


@router.post("/points")
async def send_point(body: PointCreate, uow: UnitOfWorkDep, user: CurrentUser) -> PointResult:
    return await tracking.record_point(uow, user_id=user.id, body=body)


async def handle_point_event(request: SocketRequest, body: PointCreate) -> PointResult:
    return await tracking.record_point(request.uow, user_id=request.user.id, body=body)


POINT_EVENT = SocketEvent("point", PointCreate, handle_point_event)
