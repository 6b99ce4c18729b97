"""Reads of share sessions and points. Expiry and access start are enforced here."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, func, or_, select

from gulrah.sharing.models import LocationPoint, ShareSession
from gulrah.sharing.schemas import COORDINATE_RETENTION, IncomingShare, OutgoingShare
from gulrah.unit_of_work import UnitOfWork

IS_MANUAL_SHARE = ShareSession.check_in_id.is_(None)
# A viewer can have a manual session and a trip session; these columns merge the two.
MERGED_SHARE_COLUMNS = (
    func.min(ShareSession.started_at).label("started_at"),
    func.max(ShareSession.expires_at).filter(IS_MANUAL_SHARE).label("expires_at"),
    func.bool_and(~IS_MANUAL_SHARE).label("is_trip_only"),
)


def is_active_share_at(time: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return or_(ShareSession.expires_at.is_(None), ShareSession.expires_at > time)


def is_active_share(uow: UnitOfWork) -> ColumnElement[bool]:
    return is_active_share_at(uow.now)


SELECT_OUTGOING_SHARES = (
    select(ShareSession.viewer_id, *MERGED_SHARE_COLUMNS)
    .where(ShareSession.sharer_id == bindparam("sharer_id"), is_active_share_at(bindparam("now")))
    .group_by(ShareSession.viewer_id)
    .order_by("started_at", ShareSession.viewer_id)
)


async def list_outgoing_shares(uow: UnitOfWork, *, sharer_id: UUID) -> list[OutgoingShare]:
    rows = await uow.session.execute(
        SELECT_OUTGOING_SHARES, {"sharer_id": sharer_id, "now": uow.now}
    )
    return [OutgoingShare.model_validate(row) for row in rows]


async def list_incoming_shares(uow: UnitOfWork, *, viewer_id: UUID) -> list[IncomingShare]:
    rows = await uow.session.execute(
        select(ShareSession.sharer_id, *MERGED_SHARE_COLUMNS)
        .where(ShareSession.viewer_id == viewer_id, is_active_share(uow))
        .group_by(ShareSession.sharer_id)
        .order_by("started_at", ShareSession.sharer_id)
    )
    points = await get_visible_points(uow, viewer_id=viewer_id)
    return [
        IncomingShare.model_validate({**row, "point": points.get(row["sharer_id"])})
        for row in rows.mappings()
    ]


async def get_visible_points(uow: UnitOfWork, *, viewer_id: UUID) -> dict[UUID, LocationPoint]:
    """Return, by sharer id, each latest point that was recorded during the viewer's access."""
    points = await uow.session.scalars(
        select(LocationPoint)
        .join(ShareSession, ShareSession.sharer_id == LocationPoint.user_id)
        .where(
            ShareSession.viewer_id == viewer_id,
            is_active_share(uow),
            LocationPoint.recorded_at >= ShareSession.started_at,
            LocationPoint.recorded_at > uow.now - COORDINATE_RETENTION,
        )
    )
    return {point.user_id: point for point in points}


async def list_trip_shares(uow: UnitOfWork, *, check_in_id: UUID) -> Sequence[ShareSession]:
    shares = await uow.session.scalars(
        select(ShareSession)
        .where(ShareSession.check_in_id == check_in_id, is_active_share(uow))
        .order_by(ShareSession.viewer_id)
    )
    return shares.all()
