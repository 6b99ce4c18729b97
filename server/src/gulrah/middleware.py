"""ASGI middleware."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gulrah.clock import Clock

SERVER_TIME_HEADER = "X-Server-Time"


class ResponseHeadersMiddleware:
    """Adds the server time, because phone clocks are wrong, and forbids caching by default."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                epoch_ms = round(self.clock().timestamp() * 1000)
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = str(epoch_ms)
                # Without this, the phone's HTTP cache writes contacts' locations to disk.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)
