"""Account deletion."""

from sqlalchemy import delete

from gulrah.alerts.queries import require_no_open_alert
from gulrah.auth.models import SignInCode
from gulrah.auth.sessions import revoke_session
from gulrah.contacts.models import ContactLink
from gulrah.contacts.queries import list_related_user_ids
from gulrah.sharing.service import end_link_sharing
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User
from gulrah.users.service import find_user_by_phone, lock_users


async def delete_account(uow: UnitOfWork, *, phone: str) -> None:
    """Delete everything stored about `phone`, whether or not it has an account."""
    if user := await find_user_by_phone(uow, phone=phone):
        await delete_user(uow, user=user)
    await uow.session.execute(delete(ContactLink).where(ContactLink.contact_phone == phone))
    await uow.session.execute(delete(SignInCode).where(SignInCode.phone == phone))


async def delete_user(uow: UnitOfWork, *, user: User) -> None:
    related_user_ids = await list_related_user_ids(uow, user=user)
    await lock_users(uow, user_ids=[user.id, *related_user_ids])
    await require_no_open_alert(uow, user_id=user.id)
    await end_link_sharing(uow, user_id=user.id, other_user_ids=related_user_ids)
    await revoke_session(uow, user_id=user.id)
    # Foreign keys delete her other rows, and detach her ratings.
    await uow.session.execute(delete(User).where(User.id == user.id))
    uow.publish("contacts:changed", to=related_user_ids)
