"""Starts and ends share sessions."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, case, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from gulrah.contacts.queries import get_accepted_link_ids
from gulrah.errors import NotFoundError
from gulrah.sharing.models import LocationPoint, ShareSession
from gulrah.sharing.queries import is_active_share
from gulrah.sharing.schemas import ShareEvent
from gulrah.unit_of_work import UnitOfWork


async def start_shares(
    uow: UnitOfWork,
    *,
    sharer_id: UUID,
    viewer_ids: Collection[UUID],
    expires_at: datetime | None,
    check_in_id: UUID | None = None,
) -> None:
    """Start a session for each viewer, or replace the expiry of her active one."""
    link_ids = await get_accepted_link_ids(uow, user_id=sharer_id)
    if not link_ids.keys() >= set(viewer_ids):
        raise NotFoundError("accepted contact")
    rows = [
        {
            "id": uuid4(),
            "sharer_id": sharer_id,
            "viewer_id": viewer_id,
            "contact_link_id": link_ids[viewer_id],
            "check_in_id": check_in_id,
            "started_at": uow.now,
            "expires_at": expires_at,
        }
        for viewer_id in set(viewer_ids)
    ]
    # Access that had expired starts anew, so it shows no point from the gap.
    started_at = case((is_active_share(uow), ShareSession.started_at), else_=uow.now)
    await uow.session.execute(
        insert(ShareSession)
        .values(rows)
        .on_conflict_do_update(
            index_elements=["sharer_id", "viewer_id", "check_in_id"],
            set_={"started_at": started_at, "expires_at": expires_at},
        )
    )
    uow.publish("share:started", ShareEvent(sharer_id=sharer_id), to=viewer_ids)


async def end_shares(uow: UnitOfWork, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions and the points left without a viewer, and tell the viewers."""
    ended_pairs = set(
        await uow.session.execute(
            delete(ShareSession)
            .where(condition)
            .returning(ShareSession.sharer_id, ShareSession.viewer_id)
        )
    )
    if not ended_pairs:
        return
    sharer_ids = {sharer_id for sharer_id, _viewer_id in ended_pairs}
    remaining_pairs = set(
        await uow.session.execute(
            select(ShareSession.sharer_id, ShareSession.viewer_id).where(
                ShareSession.sharer_id.in_(sharer_ids), is_active_share(uow)
            )
        )
    )
    for sharer_id, viewer_id in ended_pairs - remaining_pairs:
        uow.publish("share:stopped", ShareEvent(sharer_id=sharer_id), to=[viewer_id])
    idle_sharer_ids = sharer_ids - {sharer_id for sharer_id, _viewer_id in remaining_pairs}
    await uow.session.execute(
        delete(LocationPoint).where(LocationPoint.user_id.in_(idle_sharer_ids))
    )


async def stop_share(uow: UnitOfWork, *, sharer_id: UUID, viewer_id: UUID) -> None:
    """End all of the viewer's access, including her part in a trip check-in."""
    await end_shares(
        uow, and_(ShareSession.sharer_id == sharer_id, ShareSession.viewer_id == viewer_id)
    )


async def end_link_sharing(
    uow: UnitOfWork, *, user_id: UUID, other_user_ids: Collection[UUID]
) -> None:
    """End sharing in both directions between the user and each of `other_user_ids`."""
    await end_shares(
        uow,
        or_(
            and_(ShareSession.sharer_id == user_id, ShareSession.viewer_id.in_(other_user_ids)),
            and_(ShareSession.viewer_id == user_id, ShareSession.sharer_id.in_(other_user_ids)),
        ),
    )


async def end_expired_shares(uow: UnitOfWork) -> None:
    await end_shares(uow, ShareSession.expires_at <= uow.now)
