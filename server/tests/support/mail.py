"""An SMTP server on loopback that keeps what it receives."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.envelopes.append(envelope)
        return self.reply

    def get_last_message(self):
        return email.message_from_bytes(self.envelopes[-1].content, policy=email.policy.default)


@asynccontextmanager
async def run_smtp_server(implicit_tls_context=None, **smtp_options):
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options),
        "127.0.0.1",
        0,
        ssl=implicit_tls_context,
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox
