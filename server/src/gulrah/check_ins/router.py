from uuid import UUID

from fastapi import APIRouter

from gulrah.check_ins import queries, service
from gulrah.check_ins.models import CheckInStatus
from gulrah.check_ins.schemas import CheckInCreate, CheckInExtension, CheckInRead, OpenCheckIns
from gulrah.dependencies import CurrentUser, UnitOfWorkDep

router = APIRouter(prefix="/check-ins", tags=["check-ins"])


@router.post("")
async def start_check_in(body: CheckInCreate, uow: UnitOfWorkDep, user: CurrentUser) -> CheckInRead:
    check_in = await service.start_check_in(uow, user_id=user.id, body=body)
    return await queries.build_check_in_read(uow, check_in=check_in)


@router.get("/open")
async def list_open_check_ins(uow: UnitOfWorkDep, user: CurrentUser) -> OpenCheckIns:
    check_in = await queries.find_open_check_in(uow, user_id=user.id)
    return OpenCheckIns(
        own=await queries.build_check_in_read(uow, check_in=check_in) if check_in else None,
        watched=await queries.list_watched_check_ins(uow, watcher_id=user.id),
    )


@router.post("/{check_in_id}/extend")
async def extend_check_in(
    check_in_id: UUID, body: CheckInExtension, uow: UnitOfWorkDep, user: CurrentUser
) -> CheckInRead:
    """Add 15 minutes. If her watchers were told that she has not arrived, tell them she is fine."""
    check_in = await service.lock_own_check_in(uow, user_id=user.id, check_in_id=check_in_id)
    await service.extend_check_in(uow, check_in=check_in, seen_deadline_at=body.deadline_at)
    return await queries.build_check_in_read(uow, check_in=check_in)


@router.post("/{check_in_id}/arrive", status_code=204)
async def confirm_arrival(check_in_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    check_in = await service.lock_own_check_in(uow, user_id=user.id, check_in_id=check_in_id)
    await service.end_check_in(uow, check_in=check_in, status=CheckInStatus.ARRIVED)


@router.post("/{check_in_id}/cancel", status_code=204)
async def cancel_check_in(check_in_id: UUID, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    check_in = await service.lock_own_check_in(uow, user_id=user.id, check_in_id=check_in_id)
    await service.end_check_in(uow, check_in=check_in, status=CheckInStatus.CANCELLED)
