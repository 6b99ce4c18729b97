from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from gulrah.cities.models import City
from gulrah.errors import ApiError, ErrorCode
from gulrah.i18n import Language
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.models import User
from gulrah.users.schemas import ProfileUpdate

LOCK_USERS = (
    select(User.id)
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


async def lock_users(uow: UnitOfWork, *, user_ids: Collection[UUID]) -> None:
    """Serialize changes to these users' contacts, shares, alerts and check-ins until commit.

    Lock all users of a transaction in one call: the common order prevents deadlocks.
    """
    await uow.session.execute(LOCK_USERS, {"user_ids": list(user_ids)})


async def find_user_by_phone(uow: UnitOfWork, *, phone: str) -> User | None:
    return await uow.session.scalar(select(User).where(User.phone == phone))


async def upsert_user(uow: UnitOfWork, *, phone: str, language: Language) -> User:
    """Return the user of `phone`, created if needed, with her language set to `language`."""
    users = await uow.session.scalars(
        insert(User)
        .values(id=uuid4(), phone=phone, language=language, created_at=uow.now)
        .on_conflict_do_update(index_elements=[User.phone], set_={"language": language})
        .returning(User)
    )
    return users.one()


async def update_profile(uow: UnitOfWork, *, user: User, profile: ProfileUpdate) -> None:
    if await uow.session.get(City, profile.city_id) is None:
        raise ApiError(ErrorCode.INVALID_INPUT, "cityId is not a supported city", field="cityId")
    user.display_name = profile.display_name
    user.city_id = profile.city_id
    user.emergency_note = profile.emergency_note or None
