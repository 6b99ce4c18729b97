from typing import Any

from gulrah.realtime.events import SocketEvent

SOCKET_EVENTS: list[SocketEvent[Any]] = []
