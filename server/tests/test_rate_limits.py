import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from gulrah.limits import ADDRESS_LIMIT_FACTOR
from tests.support.environment import create_environment
from tests.support.rider import build_point

LIMIT = 3


@pytest.fixture
async def env(database_url, monkeypatch):
    monkeypatch.setenv("REQUESTS_PER_MINUTE", str(LIMIT))
    async with create_environment(database_url) as environment:
        yield environment


async def exceed_limit(client, path="/me", limit=LIMIT):
    """Return the first response past the limit."""
    for _ in range(limit):
        (await client.get(path)).raise_for_status()
    return await client.get(path)


async def test_session_past_its_limit_is_told_when_to_retry(env, rider):
    env.clock.advance(seconds=20)

    response = await exceed_limit(rider)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"


async def test_limit_ends_with_the_minute(env, rider):
    await exceed_limit(rider)

    env.clock.advance(minutes=1)

    assert (await rider.get("/me")).status_code == 200


async def test_anonymous_requests_are_limited_per_address(env):
    response = await exceed_limit(env.client, "/v1/cities", LIMIT * ADDRESS_LIMIT_FACTOR)

    assert response.status_code == 429


async def test_rider_is_not_limited_by_others_at_her_address(env, rider, stranger):
    await exceed_limit(stranger)
    await exceed_limit(env.client, "/v1/cities", LIMIT * ADDRESS_LIMIT_FACTOR)

    assert (await rider.get("/me")).status_code == 200


async def test_alert_and_its_link_work_past_every_limit(env, rider):
    await exceed_limit(rider)
    await exceed_limit(env.client, "/v1/cities", LIMIT * ADDRESS_LIMIT_FACTOR)

    await rider.raise_alert()
    await env.dispatch()

    assert (await env.client.get(env.authority.sent[0].link)).status_code == 200


async def test_socket_events_count_against_the_session(rider, connect_socket):
    socket = await connect_socket(rider)

    results = [await socket.call("point", build_point()) for _ in range(LIMIT)]

    assert [result.get("code") for result in results] == [None, None, "rate_limited"]


async def test_socket_connection_past_the_limit_is_refused(rider, connect_socket):
    await exceed_limit(rider)

    with pytest.raises(SocketConnectionError):
        await connect_socket(rider)
