from fastapi import APIRouter

from gulrah.auth import sessions
from gulrah.dependencies import CurrentUser, UnitOfWorkDep
from gulrah.users import deletion, service
from gulrah.users.schemas import LanguageUpdate, ProfileUpdate, PushTokenUpdate, UserRead

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_user(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.put("/profile")
async def update_profile(body: ProfileUpdate, uow: UnitOfWorkDep, user: CurrentUser) -> UserRead:
    await service.update_profile(uow, user=user, profile=body)
    return UserRead.model_validate(user)


@router.put("/language")
async def update_language(body: LanguageUpdate, user: CurrentUser) -> UserRead:
    user.language = body.language
    return UserRead.model_validate(user)


@router.put("/push-token", status_code=204)
async def update_push_token(body: PushTokenUpdate, uow: UnitOfWorkDep, user: CurrentUser) -> None:
    await sessions.set_push_token(uow, user_id=user.id, token=body.token, platform=body.platform)


@router.delete("", status_code=204)
async def delete_account(uow: UnitOfWorkDep, user: CurrentUser) -> None:
    """Refused while her alert is open."""
    await deletion.delete_account(uow, phone=user.phone)
