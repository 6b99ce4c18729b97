"""Assembles the application from its routers, socket events, jobs and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import APIRouter, FastAPI
from starlette.middleware.errors import ServerErrorMiddleware

from gulrah.alerts.messages import COMPOSERS as ALERT_COMPOSERS
from gulrah.alerts.page import router as alert_page_router
from gulrah.alerts.router import router as alerts_router
from gulrah.auth.router import router as auth_router
from gulrah.check_ins.deadlines import enforce_deadlines, follow_live_buses
from gulrah.check_ins.messages import COMPOSERS as CHECK_IN_COMPOSERS
from gulrah.check_ins.router import router as check_ins_router
from gulrah.cities.router import router as cities_router
from gulrah.clock import Clock
from gulrah.contacts.messages import COMPOSERS as CONTACT_COMPOSERS
from gulrah.contacts.router import router as contacts_router
from gulrah.context import AppContext
from gulrah.database import Database
from gulrah.error_handlers import add_error_handlers, handle_unexpected_error
from gulrah.errors import ErrorBody
from gulrah.feeds.jobs import JOBS as FEED_JOBS
from gulrah.jobs import Job, run_scheduler
from gulrah.limits import RequestLimiter
from gulrah.middleware import BodyLimitMiddleware, RateLimitMiddleware, ResponseHeadersMiddleware
from gulrah.notifications.dispatcher import Dispatcher
from gulrah.notifications.senders import AuthorityChannel, PushSender, SmsSender
from gulrah.ratings.jobs import JOBS as RATING_JOBS
from gulrah.ratings.router import router as ratings_router
from gulrah.realtime.events import add_socket_handlers, disconnect_revoked_sockets
from gulrah.realtime.gateway import RealtimeGateway
from gulrah.retention import delete_expired_data
from gulrah.settings import Settings
from gulrah.sharing.router import POINT_EVENT
from gulrah.sharing.router import router as sharing_router
from gulrah.transit.jobs import JOBS as TRANSIT_JOBS
from gulrah.transit.router import router as transit_router
from gulrah.transit.socket_events import SOCKET_EVENTS as TRANSIT_SOCKET_EVENTS
from gulrah.users.deletion_page import router as deletion_page_router
from gulrah.users.router import router as users_router

# Frees the pool when PostgreSQL stops answering without closing its connections.
STATEMENT_TIMEOUT_S = 30

API_ROUTERS = (
    auth_router,
    users_router,
    cities_router,
    contacts_router,
    sharing_router,
    alerts_router,
    check_ins_router,
    transit_router,
    ratings_router,
)
SOCKET_EVENTS = (POINT_EVENT, *TRANSIT_SOCKET_EVENTS)
COMPOSERS = ALERT_COMPOSERS | CHECK_IN_COMPOSERS | CONTACT_COMPOSERS
JOBS = (
    Job(disconnect_revoked_sockets, interval_s=15, is_exclusive=False),
    Job(delete_expired_data, interval_s=15),
    Job(enforce_deadlines, interval_s=5),
    Job(follow_live_buses, interval_s=30),
    *RATING_JOBS,
    *FEED_JOBS,
    *TRANSIT_JOBS,
)


def create_app(
    settings: Settings,
    clock: Clock,
    sms_sender: SmsSender,
    push_sender: PushSender | None,
    authority_channel: AuthorityChannel,
) -> FastAPI:
    """Return the application. Without a `push_sender`, contacts are texted."""
    context = AppContext(
        settings=settings,
        database=Database(str(settings.database_url), clock, STATEMENT_TIMEOUT_S),
        gateway=RealtimeGateway(settings),
        limiter=RequestLimiter(clock, settings.requests_per_minute),
        sms_sender=sms_sender,
        push_sender=push_sender,
        authority_channel=authority_channel,
    )
    app = FastAPI(
        title="Gulrah",
        version=version("gulrah"),
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
        # Its spans and logs hold full paths and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.context = context
    app.state.dispatcher = Dispatcher(context, COMPOSERS)
    add_middleware(app, context)
    add_error_handlers(app)
    app.include_router(create_api_router())
    app.include_router(alert_page_router)
    app.include_router(deletion_page_router)
    add_socket_handlers(context, SOCKET_EVENTS)
    app.mount("/socket.io", socketio.ASGIApp(context.gateway.server, socketio_path=None))
    return app


def add_middleware(app: FastAPI, context: AppContext) -> None:
    """Each middleware wraps those that were added before it."""
    # FastAPI's own instance is the outermost, so its 500 would lack the server time.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(BodyLimitMiddleware)
    if context.settings.requests_per_minute:
        app.add_middleware(RateLimitMiddleware, context=context)
    app.add_middleware(ResponseHeadersMiddleware, clock=context.database.clock)


def create_api_router() -> APIRouter:
    api_router = APIRouter(
        prefix="/v1", responses={"default": {"model": ErrorBody, "description": "Error"}}
    )
    for router in API_ROUTERS:
        api_router.include_router(router)
    return api_router


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    dispatcher: Dispatcher = app.state.dispatcher
    async with context.gateway.run(), dispatcher.run(), run_scheduler(context, JOBS):
        yield
    await context.database.close()
