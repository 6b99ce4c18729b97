import asyncio

import pytest
from typer.testing import CliRunner

from dev.endpoints import run_endpoints
from gulrah.cli import app
from tests.support.production import create_deployment, set_environment


@pytest.fixture
async def endpoints():
    async with run_endpoints() as running_endpoints:
        yield running_endpoints


@pytest.fixture
async def deployment(env, endpoints, tmp_path):
    """Request it before `rider` and `contact`, so that they are created on the system clock."""
    async with create_deployment(env, endpoints, tmp_path) as running_deployment:
        yield running_deployment


@pytest.fixture
def run_command(deployment, monkeypatch):
    async def run(*arguments, **variables):
        set_environment(monkeypatch, deployment.variables | variables)
        return await asyncio.to_thread(CliRunner().invoke, app, arguments)

    return run
