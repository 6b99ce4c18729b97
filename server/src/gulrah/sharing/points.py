"""Stores the one point that a rider's share sessions show."""

from uuid import UUID

from sqlalchemy import delete, exists, or_
from sqlalchemy.dialects.postgresql import insert

from gulrah.sharing.models import LocationPoint, ShareSession
from gulrah.sharing.schemas import COORDINATE_RETENTION, LocationPointRead
from gulrah.unit_of_work import UnitOfWork

INSERT_POINT = insert(LocationPoint)
UPSERT_POINT = (
    INSERT_POINT.on_conflict_do_update(
        index_elements=[LocationPoint.user_id],
        set_={name: value for name, value in INSERT_POINT.excluded.items() if name != "user_id"},
        where=LocationPoint.recorded_at <= INSERT_POINT.excluded.recorded_at,
    )
    .returning(LocationPoint.user_id)
    # By default, parameters would make this a bulk insert, which is rebuilt on every call.
    .execution_options(dml_strategy="raw")
)


async def store_point(
    uow: UnitOfWork, *, user_id: UUID, point: LocationPointRead, battery_level: float | None
) -> bool:
    """Store `point` unless the stored one is newer, and return whether it was stored."""
    values = point.model_dump(by_alias=False) | {"user_id": user_id, "battery_level": battery_level}
    stored_user_id = await uow.session.scalar(UPSERT_POINT, values)
    return stored_user_id is not None


async def delete_expired_points(uow: UnitOfWork) -> None:
    is_shared = exists().where(ShareSession.sharer_id == LocationPoint.user_id)
    await uow.session.execute(
        delete(LocationPoint).where(
            or_(LocationPoint.recorded_at <= uow.now - COORDINATE_RETENTION, ~is_shared)
        )
    )
