from fastapi import APIRouter

from gulrah.alerts.queries import require_no_open_alert
from gulrah.auth import codes, sessions, tokens
from gulrah.auth.phones import format_phone, parse_phone
from gulrah.auth.schemas import CodeCreate, CodeRead, SessionCreate, SessionRead
from gulrah.dependencies import ClientAddress, ContextDep, CurrentUser, UnitOfWorkDep
from gulrah.sharing.tracking import stop_all_sharing
from gulrah.users.schemas import UserRead
from gulrah.users.service import lock_users, upsert_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes")
async def request_code(
    body: CodeCreate, context: ContextDep, client_address: ClientAddress
) -> CodeRead:
    phone = parse_phone(context.settings, body.phone)
    await codes.send_code(
        context, phone=phone, language=body.language, client_address=client_address
    )
    return CodeRead(
        phone=phone,
        formatted_phone=format_phone(phone),
        resend_after_s=int(codes.RESEND_DELAY.total_seconds()),
    )


@router.post("/sessions")
async def sign_in(body: SessionCreate, context: ContextDep) -> SessionRead:
    phone = parse_phone(context.settings, body.phone)
    async with codes.begin_with_code(context, phone=phone, code=body.code) as uow:
        user = await upsert_user(uow, phone=phone, language=body.language)
        # Shares belong to the previous phone, and must not resume by themselves on this one.
        await stop_all_sharing(uow, user_id=user.id)
        auth_session = await sessions.create_session(uow, user_id=user.id)
    return SessionRead(
        token=tokens.encode_token(context.settings, auth_session.id),
        user=UserRead.model_validate(user),
    )


@router.delete("/sessions/current", status_code=204)
async def sign_out(uow: UnitOfWorkDep, user: CurrentUser) -> None:
    """Revoke the session and stop all sharing. Refused while her alert is open."""
    await lock_users(uow, user_ids=[user.id])
    await require_no_open_alert(uow, user_id=user.id)
    await stop_all_sharing(uow, user_id=user.id)
    await sessions.revoke_session(uow, user_id=user.id)
