import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from gulrah.notifications.smtp import (
    SmtpMailer,
    SmtpSecurity,
    SmtpSmsSender,
    format_gateway_address,
)
from tests.support.mail import run_smtp_server

PHONE = "+923001234567"
CERTIFICATE_AUTHORITY = trustme.CA()


def create_server_context(certificate_authority=CERTIFICATE_AUTHORITY):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def create_sender(mailbox, security=SmtpSecurity.NONE, **credentials):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    CERTIFICATE_AUTHORITY.configure_trust(context)
    mailer = SmtpMailer(
        "127.0.0.1", mailbox.port, security, "app@gulrah.test", tls_context=context, **credentials
    )
    return SmtpSmsSender(mailer, "{digits}@sms.test")


@pytest.fixture
async def mailbox():
    async with run_smtp_server() as mailbox:
        yield mailbox


async def test_text_goes_to_the_gateway_address_without_a_subject(mailbox):
    assert await create_sender(mailbox).send(PHONE, "123456 is your code")

    assert mailbox.envelopes[0].rcpt_tos == ["923001234567@sms.test"]
    assert mailbox.get_last_message()["Subject"] is None


async def test_long_link_is_not_folded(mailbox):
    text = f"https://gulrah.test/a/{'x' * 120} Sana needs help"

    await create_sender(mailbox).send(PHONE, text)

    assert text.encode() in mailbox.envelopes[0].content


async def test_urdu_text_arrives_intact(mailbox):
    await create_sender(mailbox).send(PHONE, "ثناء کو مدد چاہیے")

    assert mailbox.get_last_message().get_content().strip() == "ثناء کو مدد چاہیے"


async def test_refused_mail_is_a_failure(mailbox):
    mailbox.reply = "451 Try again later"

    assert not await create_sender(mailbox).send(PHONE, "text")


async def test_stopped_server_is_a_failure():
    async with run_smtp_server() as mailbox:
        sender = create_sender(mailbox)

    assert not await sender.send(PHONE, "text")


async def test_starttls_with_a_password_delivers():
    def check_password(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials.password == b"secret")

    async with run_smtp_server(
        tls_context=create_server_context(),
        require_starttls=True,
        auth_required=True,
        authenticator=check_password,
    ) as mailbox:
        sender = create_sender(mailbox, SmtpSecurity.STARTTLS, username="app", password="secret")

        assert await sender.send(PHONE, "text")


async def test_implicit_tls_delivers():
    async with run_smtp_server(create_server_context()) as mailbox:
        assert await create_sender(mailbox, SmtpSecurity.TLS).send(PHONE, "text")


async def test_server_without_starttls_receives_nothing(mailbox):
    assert not await create_sender(mailbox, SmtpSecurity.STARTTLS).send(PHONE, "text")

    assert mailbox.envelopes == []


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [
        ("{e164}@sms.test", "+923001234567@sms.test"),
        ("{national}@sms.test", "03001234567@sms.test"),
    ],
)
def test_gateway_address_follows_the_pattern(pattern, expected):
    assert format_gateway_address(pattern, PHONE) == expected
