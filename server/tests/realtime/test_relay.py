"""Two applications on one database and one Redis. Riders use `env`, and sockets `other_env`."""

import signal

import pytest

from dev.processes import create_redis_process
from tests.support.environment import create_environment
from tests.support.sockets import run_socket_server, wait_until


@pytest.fixture
async def redis(tmp_path):
    async with create_redis_process(tmp_path) as process:
        yield process


@pytest.fixture
async def other_env(database_url, redis):
    async with (
        create_environment(database_url, redis.url) as environment,
        environment.context.gateway.run(),
    ):
        await wait_until(lambda: environment.context.gateway.relay.is_subscribed)
        yield environment


@pytest.fixture
async def env(database_url, redis, other_env):
    async with (
        create_environment(database_url, redis.url) as environment,
        environment.context.gateway.run(),
    ):
        yield environment


@pytest.fixture
async def connect_other_socket(other_env):
    async with run_socket_server(other_env.app) as connect:
        yield connect


async def test_event_reaches_only_its_recipient_in_the_other_process(
    rider, contact, stranger, connect_other_socket
):
    contact_socket = await connect_other_socket(contact)
    stranger_socket = await connect_other_socket(stranger)

    await rider.raise_alert()

    await contact_socket.wait_for_event("alert:new")
    assert await stranger_socket.list_events("alert:new") == []


async def test_event_reaches_a_socket_of_its_own_process_once(
    rider, contact, connect_socket, connect_other_socket
):
    socket = await connect_socket(contact)
    other_socket = await connect_other_socket(contact)

    await rider.raise_alert()

    await other_socket.wait_for_event("alert:new")
    assert len(await socket.list_events("alert:new")) == 1


async def test_sign_out_closes_the_socket_in_the_other_process(rider, connect_other_socket):
    socket = await connect_other_socket(rider)

    await rider.delete("/auth/sessions/current")

    await wait_until(lambda: not socket.client.connected)
    assert await socket.wait_for_event("session:revoked") == {}


@pytest.mark.parametrize("redis_signal", [signal.SIGKILL, signal.SIGSTOP])
async def test_alert_is_delivered_while_redis_is_down_or_hanging(
    env, redis, rider, contact, connect_socket, redis_signal
):
    socket = await connect_socket(contact)
    redis.process.send_signal(redis_signal)

    alert = await rider.raise_alert()
    await env.dispatch()

    assert [str(record.alert_id) for record in env.authority.sent] == [alert["id"]]
    assert len(env.list_pushes(contact, "alert")) == 1
    assert len(await socket.list_events("alert:new")) == 1


async def test_events_flow_again_after_redis_restarts(
    other_env, redis, rider, contact, connect_other_socket
):
    relay = other_env.context.gateway.relay
    socket = await connect_other_socket(contact)
    await redis.stop()
    await wait_until(lambda: not relay.is_subscribed)
    await redis.start()
    await wait_until(lambda: relay.is_subscribed)

    alert = await rider.raise_alert()

    assert (await socket.wait_for_event("alert:new"))["id"] == alert["id"]
