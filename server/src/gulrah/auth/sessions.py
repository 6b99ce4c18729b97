"""Sign-in sessions."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, literal, select, update

from gulrah.auth.models import AuthSession
from gulrah.errors import ApiError, ErrorCode
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import PushPlatform, User

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(hours=1)

# Statements that every point runs are built once: building costs about as much as executing.
SELECT_SESSION_USER = (
    select(User, AuthSession.last_used_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
)
SELECT_SESSION_IDS = select(AuthSession.user_id, AuthSession.id).where(
    AuthSession.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)


async def create_session(uow: UnitOfWork, *, user_id: UUID) -> AuthSession:
    """Sign the user in, revoking her previous phone's session."""
    await revoke_session(uow, user_id=user_id)
    auth_session = AuthSession(user_id=user_id, last_used_at=uow.now)
    uow.session.add(auth_session)
    await uow.session.flush()
    return auth_session


async def revoke_session(uow: UnitOfWork, *, user_id: UUID) -> None:
    uow.revoked_session_ids.extend(
        await uow.session.scalars(
            delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
        )
    )


async def authenticate_session(uow: UnitOfWork, *, session_id: UUID) -> User:
    result = await uow.session.execute(SELECT_SESSION_USER, {"session_id": session_id})
    row = result.one_or_none()
    if row is None or row.last_used_at <= uow.now - SESSION_IDLE_TIMEOUT:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the session is revoked or expired")
    user, last_used_at = row
    if last_used_at <= uow.now - LAST_USED_RESOLUTION:
        # Skipping a locked row keeps this bookkeeping from ever waiting on another request.
        unlocked_id = (
            select(AuthSession.id)
            .where(AuthSession.id == session_id)
            .with_for_update(skip_locked=True)
        )
        await uow.session.execute(
            update(AuthSession).where(AuthSession.id.in_(unlocked_id)).values(last_used_at=uow.now)
        )
    return user


async def find_session(uow: UnitOfWork, *, user_id: UUID) -> AuthSession | None:
    return await uow.session.scalar(select(AuthSession).where(AuthSession.user_id == user_id))


async def get_session_ids(uow: UnitOfWork, *, user_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Return the session id of each signed-in user in `user_ids`."""
    if not user_ids:
        return {}
    rows = await uow.session.execute(SELECT_SESSION_IDS, {"user_ids": list(user_ids)})
    return dict(rows.all())


async def filter_live_session_ids(uow: UnitOfWork, *, session_ids: Collection[UUID]) -> set[UUID]:
    id_array = literal(list(session_ids), ARRAY(Uuid))
    return set(
        await uow.session.scalars(select(AuthSession.id).where(AuthSession.id == any_(id_array)))
    )


async def set_push_token(
    uow: UnitOfWork, *, user_id: UUID, token: str, platform: PushPlatform
) -> None:
    # Families share phones: the token must stop receiving the previous user's pushes.
    await uow.session.execute(
        update(AuthSession)
        .where(AuthSession.push_token == token, AuthSession.user_id != user_id)
        .values(push_token=None, push_platform=None)
    )
    await uow.session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user_id)
        .values(push_token=token, push_platform=platform)
    )


async def delete_expired_sessions(uow: UnitOfWork) -> None:
    await uow.session.execute(
        delete(AuthSession).where(AuthSession.last_used_at <= uow.now - SESSION_IDLE_TIMEOUT)
    )
