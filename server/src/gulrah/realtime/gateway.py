"""The Socket.IO server and its rooms, one per sign-in session."""

from collections.abc import Collection
from uuid import UUID

import socketio
from pydantic import BaseModel

from gulrah.settings import Settings

MAX_MESSAGE_BYTES = 4096
REDIS_TIMEOUT_S = 1


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class RealtimeGateway:
    def __init__(self, settings: Settings) -> None:
        client_manager = None
        if settings.redis_url is not None:
            client_manager = socketio.AsyncRedisManager(
                str(settings.redis_url),
                redis_options={"socket_connect_timeout": REDIS_TIMEOUT_S},
            )
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=client_manager,
            transports=["websocket"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Clients authenticate with a token and never a cookie, so the origin proves nothing.
            cors_allowed_origins=[],
        )
        self.session_id_by_socket_id: dict[str, UUID] = {}

    async def add_socket(self, socket_id: str, session_id: UUID) -> None:
        self.session_id_by_socket_id[socket_id] = session_id
        await self.server.enter_room(socket_id, get_session_room(session_id))

    def remove_socket(self, socket_id: str) -> None:
        self.session_id_by_socket_id.pop(socket_id, None)

    async def emit(
        self, name: str, payload: BaseModel | None, *, session_ids: Collection[UUID]
    ) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to everyone.
        if session_ids:
            data = payload.model_dump(mode="json") if payload else {}
            await self.server.emit(name, data, to=[get_session_room(id_) for id_ in session_ids])

    async def disconnect_session(self, session_id: UUID) -> None:
        """Tell the session's sockets that it is revoked, and close those of this process."""
        await self.emit("session:revoked", None, session_ids=[session_id])
        participants = self.server.manager.get_participants("/", get_session_room(session_id))
        for socket_id, _engine_id in list(participants):
            await self.server.disconnect(socket_id, ignore_queue=True)
