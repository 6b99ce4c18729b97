"""Operations that span a rider's shares, her alert and her trip check-in."""

from uuid import UUID

from gulrah.alerts.queries import find_open_alert, get_contact_ids, list_deliveries
from gulrah.alerts.service import update_alert_location
from gulrah.check_ins.models import CheckInStatus
from gulrah.check_ins.queries import find_open_check_in
from gulrah.check_ins.service import end_check_in, is_at_destination
from gulrah.sharing.models import ShareSession
from gulrah.sharing.points import store_point
from gulrah.sharing.queries import list_outgoing_shares
from gulrah.sharing.schemas import PointCreate, PointEvent, PointResult
from gulrah.sharing.service import end_shares
from gulrah.unit_of_work import UnitOfWork
from gulrah.users.service import lock_users


async def record_point(uow: UnitOfWork, *, user_id: UUID, body: PointCreate) -> PointResult:
    """Pass a point to her viewers and her alert's recipients. Without either it is discarded."""
    await lock_users(uow, user_ids=[user_id])
    point = body.to_location_point(uow.now)
    shares = await list_outgoing_shares(uow, sharer_id=user_id)
    alert = await find_open_alert(uow, user_id=user_id)
    check_in = await find_open_check_in(uow, user_id=user_id)

    # While she is in danger, her watchers must not be told that she has arrived.
    if check_in and not alert and is_at_destination(check_in, point):
        await end_check_in(uow, check_in=check_in, status=CheckInStatus.ARRIVED)
        shares = await list_outgoing_shares(uow, sharer_id=user_id)

    recipient_ids: set[UUID] = set()
    if shares and await store_point(
        uow, user_id=user_id, point=point, battery_level=body.battery_level
    ):
        recipient_ids.update(
            share.viewer_id for share in shares if share.started_at <= point.recorded_at
        )
    if alert and await update_alert_location(uow, alert=alert, point=point):
        recipient_ids.update(get_contact_ids(await list_deliveries(uow, alert_id=alert.id)))
    uow.publish("point:update", PointEvent(user_id=user_id, point=point), to=recipient_ids)
    return PointResult(is_tracking=bool(shares or alert))


async def stop_all_sharing(uow: UnitOfWork, *, user_id: UUID) -> None:
    """End every share session and her trip check-in. An open alert continues."""
    await lock_users(uow, user_ids=[user_id])
    if check_in := await find_open_check_in(uow, user_id=user_id):
        await end_check_in(uow, check_in=check_in, status=CheckInStatus.CANCELLED)
    await end_shares(uow, ShareSession.sharer_id == user_id)
