"""An SMTP server, a push relay and an authority on loopback, for the production adapters.

Each records what it receives, and can be made to fail or hang.
"""

import asyncio
import email
import email.policy
import json
import time
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Any

from aiohttp import web
from aiosmtpd.smtp import SMTP, Envelope

from dev.processes import HOST, find_free_port
from dev.settings import DEV_SECRET_KEY

PUSH_RELAY_SECRET = "whsec_cHVibGljLWRldmVsb3BtZW50LXJlbGF5LXNlY3JldA=="
METRICS_TOKEN = "public-development-metrics-token-0123456789"


class EndpointMode(StrEnum):
    ACCEPT = auto()
    FAIL = auto()
    HANG = auto()


@dataclass(frozen=True)
class ReceivedMessage:
    # A webhook's JSON, or a mail's `recipient`, `subject` and `text`.
    body: dict[str, Any]
    headers: dict[str, str]
    is_accepted: bool
    # In seconds of `time.perf_counter`.
    received_at: float = field(default_factory=time.perf_counter)


class FakeEndpoint:
    def __init__(self) -> None:
        self.mode = EndpointMode.ACCEPT
        self.messages: list[ReceivedMessage] = []
        self.on_message: Callable[[ReceivedMessage], None] | None = None
        self._responding = asyncio.Event()

    def set_mode(self, mode: EndpointMode) -> None:
        """Leaving HANG refuses the messages that were hanging."""
        self.mode = mode
        if mode is EndpointMode.HANG:
            self._responding.clear()
        else:
            self._responding.set()

    async def receive_message(self, body: dict[str, Any], headers: dict[str, str]) -> bool:
        message = ReceivedMessage(body, headers, is_accepted=self.mode is EndpointMode.ACCEPT)
        self.messages.append(message)
        if self.on_message:
            self.on_message(message)
        if self.mode is EndpointMode.HANG:
            await self._responding.wait()
        return message.is_accepted

    async def handle_webhook(self, request: web.Request) -> web.Response:
        headers = {name.lower(): value for name, value in request.headers.items()}
        is_accepted = await self.receive_message(json.loads(await request.read()), headers)
        return web.Response(status=204 if is_accepted else 500)

    async def handle_DATA(  # noqa: N802 - aiosmtpd's hook name
        self, _server: object, _session: object, envelope: Envelope
    ) -> str:
        mail = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        recipient = envelope.rcpt_tos[0]
        body = {"recipient": recipient, "subject": mail["Subject"], "text": mail.get_content()}
        is_accepted = await self.receive_message(body, dict(mail.items()))
        return "250 OK" if is_accepted else f"451 Cannot deliver to {recipient}"


@dataclass(frozen=True)
class FakeEndpoints:
    http_port: int = field(default_factory=find_free_port)
    smtp_port: int = field(default_factory=find_free_port)
    mail: FakeEndpoint = field(default_factory=FakeEndpoint)
    push: FakeEndpoint = field(default_factory=FakeEndpoint)
    authority: FakeEndpoint = field(default_factory=FakeEndpoint)

    def get_url(self, path: str) -> str:
        return f"http://{HOST}:{self.http_port}/{path}"

    def build_city_urls(self) -> dict[str, str]:
        """The feed's URL answers 404, so the server keeps the schedule that it has."""
        return {"authority_url": self.get_url("authority"), "feed_url": self.get_url("feed.zip")}

    def build_environment(self, database_url: str) -> dict[str, str]:
        """Return the settings with which `gulrah serve` sends to these endpoints."""
        return {
            "DATABASE_URL": database_url,
            "SECRET_KEY": DEV_SECRET_KEY,
            "PUBLIC_URL": "https://gulrah.test",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "server@gulrah.test",
            "SMS_ADDRESS_PATTERN": "{e164}@sms.test",
            "PUSH_RELAY_URL": self.get_url("push"),
            "PUSH_RELAY_SECRET": PUSH_RELAY_SECRET,
            "METRICS_TOKEN": METRICS_TOKEN,
        }

    def set_mode(self, mode: EndpointMode) -> None:
        for endpoint in (self.mail, self.push, self.authority):
            endpoint.set_mode(mode)


@asynccontextmanager
async def run_endpoints() -> AsyncIterator[FakeEndpoints]:
    endpoints = FakeEndpoints()
    app = web.Application()
    app.router.add_post("/push", endpoints.push.handle_webhook)
    app.router.add_post("/authority", endpoints.authority.handle_webhook)
    runner = web.AppRunner(app, access_log=None)
    await runner.setup()
    await web.TCPSite(runner, HOST, endpoints.http_port, backlog=1024).start()
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(endpoints.mail, hostname="localhost"), HOST, endpoints.smtp_port, backlog=1024
    )
    try:
        yield endpoints
    finally:
        endpoints.set_mode(EndpointMode.FAIL)
        smtp_server.close()
        await runner.cleanup()
