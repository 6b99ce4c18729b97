"""A Socket.IO client that records its events, and a loopback server for it."""

import asyncio
import socket
from contextlib import asynccontextmanager

import aiohttp
import socketio
import uvicorn

TIMEOUT_S = 10


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_S):
        while not condition():  # noqa: ASYNC110 - the condition has no event to wait on
            await asyncio.sleep(0.005)


class RecordingSocket:
    def __init__(self, http_session):
        self.client = socketio.AsyncClient(reconnection=False, http_session=http_session)
        self.events = []
        self.client.on("*", lambda name, data: self.events.append((name, data)))

    async def connect(self, url, rider):
        auth = {"token": rider.token}
        await self.client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_S)

    async def call(self, name, data=None):
        return await self.client.call(name, data, timeout=TIMEOUT_S)

    async def list_events(self, name):
        """Return the payloads of all `name` events that this process has emitted so far."""
        # A socket keeps its order, so any acknowledgement arrives after the earlier events.
        await self.call("point", "invalid")
        return [data for event_name, data in self.events if event_name == name]

    async def wait_for_event(self, name):
        await wait_until(lambda: any(event_name == name for event_name, _ in self.events))
        return next(data for event_name, data in self.events if event_name == name)


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve the ASGI `app` without its lifespan, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield url
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def run_socket_server(app):
    sockets = []
    async with serve_on_loopback(app) as url, aiohttp.ClientSession() as http_session:

        async def connect_socket(rider):
            rider_socket = RecordingSocket(http_session)
            sockets.append(rider_socket)
            await rider_socket.connect(url, rider)
            return rider_socket

        try:
            yield connect_socket
        finally:
            for rider_socket in sockets:
                await rider_socket.client.disconnect()
            await app.state.context.gateway.server.shutdown()
