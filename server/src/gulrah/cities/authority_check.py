"""Sends a city's authority a record that is marked as a test, by the route that alerts take."""

from datetime import datetime
from uuid import uuid4

from gulrah.cities.models import City
from gulrah.notifications.authority import CityAuthorityChannel, post_authority_webhook
from gulrah.notifications.senders import AuthorityMessage, AuthorityRecord
from gulrah.notifications.webhooks import create_webhook_client
from gulrah.production.settings import MailSettings
from gulrah.settings import load_settings


def build_test_record(city: City, now: datetime) -> AuthorityRecord:
    """An authority that ignores `type` still shows the name and the note."""
    return AuthorityRecord(
        id=uuid4(),
        type="alert.test",
        alert_id=uuid4(),
        city_id=city.id,
        display_name="TEST: nobody needs help",
        phone="+920000000000",
        emergency_note="This is a test. Please tell the Gulrah operator that you saw it.",
        location=None,
        nearest_stop=None,
        planned_bus=None,
        raised_at=now,
        received_at=now,
        resolved_at=None,
        link=None,
    )


async def send_test_record(city: City, record: AuthorityRecord) -> bool:
    """Only an authority that takes mail needs the SMTP settings."""
    message = AuthorityMessage(city, record)
    async with create_webhook_client() as client:
        if city.authority_url.startswith("mailto:"):
            channel = CityAuthorityChannel(client, load_settings(MailSettings).create_mailer())
            return await channel.forward(message)
        return await post_authority_webhook(client, message)
