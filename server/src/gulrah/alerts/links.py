"""The private link through which one recipient reads an alert without the app.

The token is the delivery's random id and a keyed hash of it. It is never stored, is the same on
every retry, and cannot be built from the database without SECRET_KEY.
"""

import base64
import hmac
import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from gulrah.alerts.models import AlertDelivery
from gulrah.hashing import compute_keyed_hash
from gulrah.settings import Settings
from gulrah.unit_of_work import UnitOfWork

LINK_LIFETIME = timedelta(hours=24)
ID_BYTE_COUNT = 16
SIGNATURE_BYTE_COUNT = 14
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{40}")


def create_link_token(settings: Settings, delivery_id: UUID) -> str:
    signature = compute_keyed_hash(settings, "alert_link", str(delivery_id))
    return base64.urlsafe_b64encode(delivery_id.bytes + signature[:SIGNATURE_BYTE_COUNT]).decode()


def create_link(settings: Settings, delivery_id: UUID) -> str:
    return f"{str(settings.public_url).rstrip('/')}/a/{create_link_token(settings, delivery_id)}"


async def find_delivery_by_token(
    uow: UnitOfWork, settings: Settings, *, token: str
) -> AlertDelivery | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    delivery_id = UUID(bytes=base64.urlsafe_b64decode(token)[:ID_BYTE_COUNT])
    if not hmac.compare_digest(token, create_link_token(settings, delivery_id)):
        return None
    return await uow.session.scalar(
        select(AlertDelivery).where(
            AlertDelivery.id == delivery_id, AlertDelivery.queued_at > uow.now - LINK_LIFETIME
        )
    )
