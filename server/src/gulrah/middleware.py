"""ASGI middleware."""

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gulrah.auth.tokens import decode_token
from gulrah.clock import Clock
from gulrah.context import AppContext
from gulrah.dependencies import get_client_address
from gulrah.error_handlers import build_error_response
from gulrah.errors import ApiError
from gulrah.limits import MAX_BODY_BYTES, is_alert_request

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


class BodyLimitMiddleware:
    """Unlike FastAPI's `max_body_size`, this refuses with an `ErrorBody` and the usual headers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"the body is larger than {MAX_BODY_BYTES} bytes")
            return message

        await self.app(scope, receive_within_limit, send)


def is_exempt_from_rate_limit(scope: Scope) -> bool:
    return is_alert_request(scope) or scope["path"].startswith("/health/")


class RateLimitMiddleware:
    """Counts a request against its session, or without a valid token against its address."""

    def __init__(self, app: ASGIApp, context: AppContext) -> None:
        self.app = app
        self.context = context

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan" and not is_exempt_from_rate_limit(scope):
            try:
                await self.count_request(HTTPConnection(scope))
            except ApiError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)

    async def count_request(self, connection: HTTPConnection) -> None:
        _scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
        try:
            session_id = decode_token(self.context.settings, token)
        except ApiError:
            self.context.limiter.count_anonymous_request(await get_client_address(connection))
        else:
            self.context.limiter.count_session_request(session_id)
