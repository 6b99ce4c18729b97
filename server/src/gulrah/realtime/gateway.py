"""The Socket.IO server and its rooms, one per sign-in session."""

import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from uuid import UUID

import socketio
from pydantic import BaseModel

from gulrah.limits import MAX_SOCKET_MESSAGE_BYTES
from gulrah.realtime.relay import RedisRelay, SessionEvent
from gulrah.settings import Settings

SESSION_REVOKED = "session:revoked"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class RealtimeGateway:
    def __init__(self, settings: Settings) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
            # Clients authenticate with a token and never a cookie, so the origin proves nothing.
            cors_allowed_origins=[],
            # By default both add a handler of their own, which would print exception messages.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )
        self.relay = None
        if settings.redis_url is not None:
            self.relay = RedisRelay(str(settings.redis_url), self._emit_locally)
        self.session_id_by_socket_id: dict[str, UUID] = {}

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        if self.relay:
            self.relay.start()
        try:
            yield
        finally:
            if self.relay:
                await self.relay.stop()

    async def add_socket(self, socket_id: str, session_id: UUID) -> None:
        self.session_id_by_socket_id[socket_id] = session_id
        await self.server.enter_room(socket_id, get_session_room(session_id))

    def remove_socket(self, socket_id: str) -> None:
        self.session_id_by_socket_id.pop(socket_id, None)

    async def emit(
        self, name: str, payload: BaseModel | None, *, session_ids: Collection[UUID]
    ) -> None:
        """Send an event to the sockets of `session_ids`, in every process."""
        # Socket.IO treats an empty list of rooms as a broadcast to everyone.
        if not session_ids:
            return
        data = payload.model_dump(mode="json") if payload else {}
        event = SessionEvent(name=name, data=data, session_ids=list(session_ids))
        if self.relay:
            self.relay.enqueue_event(event)
        await self._emit_locally(event)

    async def disconnect_session(self, session_id: UUID) -> None:
        """Tell the session's sockets that it is revoked, and close them."""
        await self.emit(SESSION_REVOKED, None, session_ids=[session_id])

    async def _emit_locally(self, event: SessionEvent) -> None:
        rooms = [get_session_room(session_id) for session_id in event.session_ids]
        await self.server.emit(event.name, event.data, to=rooms)
        if event.name == SESSION_REVOKED:
            for socket_id, _engine_id in list(self.server.manager.get_participants("/", rooms)):
                await self.server.disconnect(socket_id)
