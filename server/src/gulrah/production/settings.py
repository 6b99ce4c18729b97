"""The settings of the production adapters and of the HTTP server."""

import re
from ipaddress import ip_network
from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import NoDecode

from gulrah.cities.schemas import LOOPBACK_HOSTS, check_tls_url
from gulrah.notifications.smtp import SmtpMailer, SmtpSecurity
from gulrah.settings import CommaSeparated, EnvironmentSettings, Settings, StrongSecret

MAIL_ADDRESS_PATTERN = re.compile(r"[\w.+=-]+@[\w.-]+", re.ASCII)
NUMBER_PLACEHOLDER_PATTERN = re.compile(r"\{(e164|digits|national)\}")
WEBHOOK_SECRET_PATTERN = re.compile(r"whsec_([A-Za-z0-9+/]{32,}={0,2})")


class MailSettings(EnvironmentSettings):
    smtp_host: Annotated[str, Field(pattern=r"^[\w.-]+$")]
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("smtp_security")
    @classmethod
    def require_tls(cls, security: SmtpSecurity, info: ValidationInfo) -> SmtpSecurity:
        host = info.data.get("smtp_host")
        if security is SmtpSecurity.NONE and host and host not in LOOPBACK_HOSTS:
            raise ValueError("must be starttls or tls unless SMTP_HOST is localhost or 127.0.0.1")
        return security

    @field_validator("smtp_sender")
    @classmethod
    def check_sender(cls, sender: str) -> str:
        if not MAIL_ADDRESS_PATTERN.fullmatch(sender):
            raise ValueError("must be a bare mail address such as gulrah@example.org")
        return sender

    @field_validator("smtp_password")
    @classmethod
    def check_password(cls, password: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if (password is None) != (info.data.get("smtp_username") is None):
            raise ValueError("must be set together with SMTP_USERNAME")
        return password

    def create_mailer(self) -> SmtpMailer:
        return SmtpMailer(
            host=self.smtp_host,
            port=self.smtp_port,
            security=self.smtp_security,
            sender=self.smtp_sender,
            username=self.smtp_username,
            password=self.smtp_password.get_secret_value() if self.smtp_password else None,
        )


class ProductionSettings(MailSettings, Settings):
    sms_address_pattern: str
    push_relay_url: Annotated[str, AfterValidator(check_tls_url)] | None = None
    push_relay_secret: SecretStr | None = None
    trusted_proxies: Annotated[tuple[IPvAnyNetwork, ...], NoDecode, CommaSeparated] = (
        ip_network("127.0.0.1"),
        ip_network("::1"),
    )
    metrics_token: StrongSecret | None = None
    requests_per_minute: PositiveInt = 600

    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, url: HttpUrl) -> HttpUrl:
        check_tls_url(str(url))
        if url.query or url.fragment:
            raise ValueError("must have no query or fragment")
        return url

    @field_validator("sms_address_pattern")
    @classmethod
    def check_address_pattern(cls, pattern: str) -> str:
        address, placeholder_count = NUMBER_PLACEHOLDER_PATTERN.subn("0", pattern)
        if placeholder_count == 0 or not MAIL_ADDRESS_PATTERN.fullmatch(address):
            raise ValueError(
                "must be a mail address with {e164}, {digits} or {national}, "
                "such as {digits}@sms.example.org"
            )
        return pattern

    @field_validator("push_relay_secret")
    @classmethod
    def check_relay_secret(cls, secret: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if "push_relay_url" not in info.data:
            return secret  # The invalid URL is the error to report.
        if (secret is None) != (info.data["push_relay_url"] is None):
            raise ValueError("must be set together with PUSH_RELAY_URL")
        if secret is not None:
            match = WEBHOOK_SECRET_PATTERN.fullmatch(secret.get_secret_value())
            if match is None or len(match[1]) % 4:
                raise ValueError("must be whsec_ followed by `openssl rand -base64 32`")
        return secret
