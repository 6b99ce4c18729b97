"""Runs the production application, in this process or as `gulrah serve`."""

import json
from contextlib import AsyncExitStack, asynccontextmanager

import aiohttp
import httpx

from dev.processes import create_server_process
from gulrah.cities.service import update_city
from gulrah.production.app import create_production_app
from gulrah.production.settings import ProductionSettings
from tests.support.rider import BASE_URL, Rider
from tests.support.sockets import RecordingSocket


def set_environment(monkeypatch, variables):
    """Replace every setting in the environment by `variables`, of which None means unset."""
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in variables.items():
        if value is not None:
            monkeypatch.setenv(name, value)


def read_log(server):
    return [json.loads(line) for line in server.log_path.read_text().splitlines()]


class Deployment(AsyncExitStack):
    """Servers on the database of `env`, which send to `endpoints`."""

    def __init__(self, env, endpoints, directory):
        super().__init__()
        self.endpoints = endpoints
        self.directory = directory
        self.variables = endpoints.build_environment(env.database.url)

    async def start_server(self, *options, **variables):
        server = create_server_process(self.directory, self.variables | variables, *options)
        return await self.enter_async_context(server)

    def create_app_client(self, monkeypatch, **variables):
        """Return a client of the production application, which runs in this process."""
        set_environment(monkeypatch, self.variables | variables)
        app = create_production_app(ProductionSettings())
        self.push_async_callback(app.state.context.database.close)
        return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)

    async def create_client(self, server):
        client = httpx.AsyncClient(base_url=server.url, trust_env=False, timeout=60)
        return await self.enter_async_context(client)

    async def connect_rider(self, rider, server):
        """Return the same rider as a client of `server`."""
        client = Rider(
            httpx.AsyncHTTPTransport(), user_id=rider.id, phone=rider.phone, token=rider.token
        )
        client.base_url = f"{server.url}/v1"
        client.timeout = 60
        return await self.enter_async_context(client)

    async def connect_socket(self, rider, server):
        socket = RecordingSocket(await self.enter_async_context(aiohttp.ClientSession()))
        await socket.connect(server.url, rider)
        self.push_async_callback(socket.client.disconnect)
        return socket


@asynccontextmanager
async def create_deployment(env, endpoints, directory):
    # The production application runs on the system clock, so riders must be created on it too.
    env.clock.frozen_at = None
    async with env.database.begin() as uow:
        await update_city(uow, city_id="karachi", changes=endpoints.build_city_urls())
    async with Deployment(env, endpoints, directory) as deployment:
        yield deployment
