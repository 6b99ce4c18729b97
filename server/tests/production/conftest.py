import pytest

from dev.endpoints import run_endpoints
from tests.support.production import create_deployment


@pytest.fixture
async def endpoints():
    async with run_endpoints() as running_endpoints:
        yield running_endpoints


@pytest.fixture
async def deployment(env, endpoints, tmp_path):
    """Request it before `rider` and `contact`, so that they are created on the system clock."""
    async with create_deployment(env, endpoints, tmp_path) as running_deployment:
        yield running_deployment
