"""Mail over SMTP, and texts through an email-to-SMS gateway."""

import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from enum import StrEnum

import aiosmtplib
import phonenumbers
import structlog

from gulrah.notifications.senders import SEND_TIMEOUT_S

logger = structlog.get_logger()

# The default of 78 would fold a long line in the middle of its link.
MAIL_POLICY = SMTP.clone(max_line_length=998)


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    tls_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    async def send_mail(
        self, *, recipient: str, text: str, subject: str | None = None, mail_id: str | None = None
    ) -> bool:
        """Send plain text. Mails with the same `mail_id` have the same Message-ID."""
        domain = self.sender.rpartition("@")[2]
        message = EmailMessage(MAIL_POLICY)
        message["From"] = self.sender
        message["To"] = recipient
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = f"<{mail_id}@{domain}>" if mail_id else make_msgid(domain=domain)
        if subject:
            message["Subject"] = subject
        message.set_content(text, cte="7bit" if text.isascii() else "base64")
        try:
            await aiosmtplib.send(
                message.as_bytes(),
                sender=self.sender,
                recipients=[recipient],
                hostname=self.host,
                port=self.port,
                username=self.username,
                password=self.password,
                local_hostname=domain,
                use_tls=self.security is SmtpSecurity.TLS,
                start_tls=self.security is SmtpSecurity.STARTTLS,
                tls_context=self.tls_context,
                timeout=SEND_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient's number, so only its code is logged.
            reply_code = getattr(error, "code", None)
            logger.warning("smtp_failed", error_type=type(error).__name__, reply_code=reply_code)
            return False
        return True


def format_gateway_address(pattern: str, phone: str) -> str:
    """Fill `{e164}` (+923001234567), `{digits}` (923001234567) or `{national}` (03001234567)."""
    national = phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.NATIONAL
    )
    return pattern.format(
        e164=phone,
        digits=phone.removeprefix("+"),
        national=phonenumbers.normalize_digits_only(national),
    )


@dataclass(frozen=True)
class SmtpSmsSender:
    mailer: SmtpMailer
    address_pattern: str

    async def send(self, phone: str, text: str) -> bool:
        # Gateways put a subject in front of the text, so there is none.
        recipient = format_gateway_address(self.address_pattern, phone)
        return await self.mailer.send_mail(recipient=recipient, text=text)
