import pytest

from tests.support.feeds import import_feed
from tests.support.trips import start_check_in


@pytest.fixture
async def timetable(env):
    await import_feed(env)


@pytest.fixture
async def check_in(timetable, rider, contact):
    """Expected at 12:30, with its deadline at 12:45, watched by `contact`."""
    return await start_check_in(rider, contact)
