"""The application with fakes handed in, and the routes that inspect and steer them."""

from typing import Annotated

from fastapi import Body, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.bus_simulator import create_simulator_router
from dev.fakes import FakeAuthorityChannel, FakeClock, FakePushSender, FakeSmsSender
from dev.inbox import Inbox, create_inbox_router
from gulrah.app import create_app
from gulrah.check_ins.deadlines import enforce_deadlines
from gulrah.dependencies import ContextDep
from gulrah.middleware import SERVER_TIME_HEADER
from gulrah.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    clock = FakeClock()
    inbox = Inbox(clock)
    app = create_app(
        settings,
        clock,
        FakeSmsSender(inbox.add_text),
        FakePushSender(inbox.add_push),
        FakeAuthorityChannel(inbox.add_authority_record),
    )
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "ETag"],
    )
    app.include_router(create_inbox_router(inbox))
    app.include_router(create_simulator_router(clock))

    @app.post("/dev/clock", status_code=204)
    async def advance_clock(
        advance_s: Annotated[float, Body(embed=True, alias="advanceS", ge=0)], context: ContextDep
    ) -> None:
        clock.advance(seconds=advance_s)
        await enforce_deadlines(context)

    return app
