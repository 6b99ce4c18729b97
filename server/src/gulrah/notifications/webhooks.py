"""Signed webhooks in the Standard Webhooks format."""

from dataclasses import dataclass, field
from uuid import UUID

import httpx
import structlog
from standardwebhooks import Webhook

from gulrah.clock import get_utc_now
from gulrah.notifications.senders import SEND_TIMEOUT_S, PushPayload
from gulrah.schemas import ApiModel

logger = structlog.get_logger()


def create_webhook_client() -> httpx.AsyncClient:
    # The dispatcher limits concurrency. A shared limit here would let one hanging host take all.
    return httpx.AsyncClient(timeout=SEND_TIMEOUT_S, limits=httpx.Limits(max_connections=None))


async def post_webhook(
    client: httpx.AsyncClient, *, url: str, secret: str, webhook_id: UUID, body: ApiModel
) -> bool:
    """Return whether `url` answered with 2xx. Redirects are not followed."""
    content = body.model_dump_json()
    now = get_utc_now()
    headers = {
        "content-type": "application/json",
        "webhook-id": str(webhook_id),
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(str(webhook_id), now, content),
    }
    host = httpx.URL(url).host
    try:
        response = await client.post(url, content=content, headers=headers)
    except httpx.HTTPError as error:
        logger.warning("webhook_failed", host=host, error_type=type(error).__name__)
        return False
    if not response.is_success:
        logger.warning("webhook_failed", host=host, status_code=response.status_code)
    return response.is_success


@dataclass(frozen=True)
class WebhookPushSender:
    """Hands pushes to the operator's relay, which holds the FCM and APNs credentials."""

    client: httpx.AsyncClient
    url: str
    secret: str = field(repr=False)

    async def send(self, user_id: UUID, payload: PushPayload) -> bool:
        return await post_webhook(
            self.client, url=self.url, secret=self.secret, webhook_id=payload.id, body=payload
        )
