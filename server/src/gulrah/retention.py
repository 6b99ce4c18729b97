"""Deletes what has expired. Reads enforce expiry too, so a late run reveals no position."""

from gulrah.alerts.service import erase_expired_alert_data
from gulrah.auth.codes import delete_expired_codes
from gulrah.auth.sessions import delete_expired_sessions
from gulrah.check_ins.service import delete_expired_check_ins
from gulrah.contacts.service import delete_expired_requests
from gulrah.context import AppContext
from gulrah.notifications.service import delete_expired_notifications
from gulrah.rate_limits import delete_expired_rate_limit_events
from gulrah.sharing.points import delete_expired_points
from gulrah.sharing.service import end_expired_shares

RETENTION_STEPS = (
    end_expired_shares,
    delete_expired_check_ins,
    delete_expired_points,
    erase_expired_alert_data,
    delete_expired_notifications,
    delete_expired_requests,
    delete_expired_codes,
    delete_expired_sessions,
    delete_expired_rate_limit_events,
)


async def delete_expired_data(context: AppContext) -> None:
    for run_step in RETENTION_STEPS:
        async with context.begin() as uow:
            await run_step(uow)
