"""Assembles the application from its routers, socket events, jobs and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import APIRouter, FastAPI

from gulrah.cities.router import router as cities_router
from gulrah.clock import Clock
from gulrah.context import AppContext
from gulrah.database import Database
from gulrah.error_handlers import add_error_handlers
from gulrah.errors import ErrorBody
from gulrah.feeds.jobs import JOBS as FEED_JOBS
from gulrah.jobs import Job, create_scheduler
from gulrah.middleware import ResponseHeadersMiddleware
from gulrah.notifications.senders import AuthorityChannel, PushSender, SmsSender
from gulrah.ratings.router import router as ratings_router
from gulrah.realtime.events import add_socket_handlers, disconnect_revoked_sockets
from gulrah.realtime.gateway import RealtimeGateway
from gulrah.settings import Settings
from gulrah.transit.jobs import JOBS as TRANSIT_JOBS
from gulrah.transit.router import router as transit_router
from gulrah.transit.socket_events import SOCKET_EVENTS as TRANSIT_SOCKET_EVENTS

MAX_BODY_BYTES = 16 * 1024

API_ROUTERS = (
    cities_router,
    transit_router,
    ratings_router,
)
SOCKET_EVENTS = (*TRANSIT_SOCKET_EVENTS,)
JOBS = (
    Job(disconnect_revoked_sockets, interval_s=15, is_exclusive=False),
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
        database=Database(str(settings.database_url), clock),
        gateway=RealtimeGateway(settings),
        sms_sender=sms_sender,
        push_sender=push_sender,
        authority_channel=authority_channel,
    )
    app = FastAPI(
        title="Gulrah",
        version=version("gulrah"),
        lifespan=run_background_tasks,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    add_error_handlers(app)
    app.include_router(create_api_router())
    add_socket_handlers(context, SOCKET_EVENTS)
    app.mount("/socket.io", socketio.ASGIApp(context.gateway.server, socketio_path=None))
    return app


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
    scheduler = create_scheduler(context, JOBS)
    scheduler.start()
    yield
    scheduler.shutdown()
    await context.database.close()
