"""One log line per HTTP request, with an id that the response and its other log lines carry."""

import time
from uuid import uuid4

import structlog
from fastapi import FastAPI
from fastapi.routing import iter_route_contexts
from starlette.datastructures import MutableHeaders
from starlette.types import Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-Id"


class RequestLogMiddleware:
    """Wraps the whole application, so that it also sees the response to an unhandled error."""

    def __init__(self, app: FastAPI) -> None:
        self.app = app
        # A path can hold a link token, so the log names the route's template instead.
        self.template_by_route_id = {
            id(route.original_route): route.path for route in iter_route_contexts(app.routes)
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # The id stays bound afterwards, when uvicorn logs an unhandled error in this task.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=self.template_by_route_id.get(id(scope.get("route"))),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
