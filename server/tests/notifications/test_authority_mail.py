import pytest

from gulrah.notifications.authority import CityAuthorityChannel
from gulrah.notifications.smtp import SmtpMailer, SmtpSecurity
from tests.support.feeds import import_feed
from tests.support.mail import run_smtp_server
from tests.support.trips import start_check_in


@pytest.fixture
async def mailbox(env):
    """Receives the authority's mail from the real adapter."""
    async with run_smtp_server() as mailbox:
        mailer = SmtpMailer("127.0.0.1", mailbox.port, SmtpSecurity.NONE, "app@gulrah.test")
        env.authority.forward = CityAuthorityChannel(client=None, mailer=mailer).forward
        yield mailbox


async def test_mail_holds_the_whole_record(env, mailbox, rider, contact):
    await import_feed(env)
    await start_check_in(rider, contact)

    await rider.raise_alert()
    await env.dispatch()

    lines = mailbox.get_last_message().get_content().splitlines()
    assert mailbox.envelopes[0].rcpt_tos == ["desk@example.invalid"]
    assert {
        f"Number: {rider.phone}",
        "Location: 24.86070,67.06360 (within 12 m, just now)",
        "Nearest stop: at Stop A stop",
        "The bus she planned to take: P1 to Terminal",
        "Raised: 12:00 pm, 11 Jan",
    } <= set(lines)


async def test_mail_says_when_the_location_is_unavailable(env, mailbox, rider):
    await rider.raise_alert(location=None)
    await env.dispatch()

    assert "location unavailable" in mailbox.get_last_message().get_content()


async def test_markup_in_a_note_stays_plain_text(env, mailbox):
    rider = await env.create_rider(emergency_note="<a href='x'>help</a>")

    await rider.raise_alert()
    await env.dispatch()

    message = mailbox.get_last_message()
    assert message.get_content_type() == "text/plain"
    assert "Her note: <a href='x'>help</a>" in message.get_content()


@pytest.mark.parametrize(
    "name", ["<b>Sana</b>", "ثناء", "S\r\nBcc: x@example.invalid", "=?utf-8?q?A=0D=0ABcc:_x?="]
)
async def test_name_stays_text_in_the_mail(env, mailbox, rider, name):
    profile = {"displayName": name, "cityId": "karachi"}
    saved_name = (await rider.put("/me/profile", json=profile)).json()["displayName"]

    await rider.raise_alert()
    await env.dispatch()

    message = mailbox.get_last_message()
    assert message["Bcc"] is None
    assert f"Name: {saved_name}" in message.get_content()


async def test_retry_has_the_same_message_id(env, mailbox, rider):
    mailbox.reply = "451 Try again later"
    await rider.raise_alert()
    await env.dispatch()
    first_id = mailbox.get_last_message()["Message-ID"]

    await env.advance_and_dispatch(seconds=10)

    assert len(mailbox.envelopes) == 2
    assert mailbox.get_last_message()["Message-ID"] == first_id


async def test_resolution_is_mailed(env, mailbox, rider):
    alert = await rider.raise_alert()
    await env.dispatch()

    await rider.resolve_alert(alert["id"])
    await env.dispatch()

    assert mailbox.get_last_message()["Subject"] == f"Gulrah: {rider.phone} is safe"
