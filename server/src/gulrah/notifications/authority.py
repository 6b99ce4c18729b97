"""Forwards alerts to each city's authority, by webhook or by mail."""

from dataclasses import dataclass

import httpx

from gulrah.notifications.authority_mail import build_authority_subject, build_authority_text
from gulrah.notifications.senders import AuthorityMessage
from gulrah.notifications.smtp import SmtpMailer
from gulrah.notifications.webhooks import post_webhook


@dataclass(frozen=True)
class CityAuthorityChannel:
    client: httpx.AsyncClient
    mailer: SmtpMailer

    async def forward(self, alert: AuthorityMessage) -> bool:
        city, record = alert.city, alert.record
        if city.authority_url.startswith("mailto:"):
            return await self.mailer.send_mail(
                recipient=city.authority_url.removeprefix("mailto:"),
                subject=build_authority_subject(record),
                text=build_authority_text(record, city.timezone),
                mail_id=str(record.id),
            )
        return await post_authority_webhook(self.client, alert)


async def post_authority_webhook(client: httpx.AsyncClient, alert: AuthorityMessage) -> bool:
    city, record = alert.city, alert.record
    return await post_webhook(
        client,
        url=city.authority_url,
        secret=city.authority_secret,
        webhook_id=record.id,
        body=record,
    )
