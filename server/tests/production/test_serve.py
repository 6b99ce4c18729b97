"""`gulrah serve` as an operator runs it: in processes of its own, with the production adapters."""

import asyncio
import signal

import aiohttp
import pytest

from dev.endpoints import METRICS_TOKEN, EndpointMode
from dev.processes import create_redis_process
from gulrah.limits import ADDRESS_LIMIT_FACTOR
from tests.support.production import read_log
from tests.support.rider import build_point
from tests.support.sockets import TIMEOUT_S, wait_until


async def wait_until_subscribed(client):
    headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
    async with asyncio.timeout(TIMEOUT_S):
        while "gulrah_redis_up 1.0" not in (await client.get("/metrics", headers=headers)).text:
            pass


async def test_rider_and_contact_on_different_processes_exchange_a_point_and_an_alert(
    deployment, tmp_path, rider, contact
):
    redis = await deployment.enter_async_context(create_redis_process(tmp_path))
    rider_server, contact_server = await asyncio.gather(
        deployment.start_server(REDIS_URL=redis.url), deployment.start_server(REDIS_URL=redis.url)
    )
    await wait_until_subscribed(await deployment.create_client(contact_server))
    rider = await deployment.connect_rider(rider, rider_server)
    rider_socket = await deployment.connect_socket(rider, rider_server)
    contact_socket = await deployment.connect_socket(contact, contact_server)
    await rider.start_share(contact)

    await rider_socket.call("point", build_point(lat=24.87))
    alert = await rider.raise_alert()

    assert (await contact_socket.wait_for_event("point:update"))["point"]["lat"] == 24.87
    assert (await contact_socket.wait_for_event("alert:new"))["id"] == alert["id"]


async def test_log_of_a_sign_in_and_an_alert_holds_no_personal_data(
    deployment, endpoints, rider, contact
):
    server = await deployment.start_server()
    client = await deployment.create_client(server)
    rider = await deployment.connect_rider(rider, server)
    endpoints.set_mode(EndpointMode.FAIL)
    await client.post("/v1/auth/codes", json={"phone": contact.phone, "language": "en"})
    code = endpoints.mail.messages[0].body["text"][:6]
    await (await deployment.connect_socket(rider, server)).call("point", build_point())
    await rider.raise_alert()
    await wait_until(lambda: endpoints.authority.messages)
    link_token = endpoints.authority.messages[0].body["link"].rpartition("/")[2]
    (await client.get(f"/a/{link_token}")).raise_for_status()

    await server.stop()

    entries = [entry | {"timestamp": "", "request_id": ""} for entry in read_log(server)]
    assert {"request", "smtp_failed", "webhook_failed"} <= {entry["event"] for entry in entries}
    for value in (code, link_token, rider.token, "300555", "24.86", "67.06", "Sana"):
        assert value not in str(entries)


async def test_shutdown_waits_for_a_running_delivery(deployment, endpoints, rider):
    server = await deployment.start_server()
    socket = await deployment.connect_socket(rider, server)
    endpoints.authority.set_mode(EndpointMode.HANG)
    await (await deployment.connect_rider(rider, server)).raise_alert()
    await wait_until(lambda: endpoints.authority.messages)

    server.process.send_signal(signal.SIGTERM)
    await wait_until(lambda: not socket.client.connected)
    endpoints.authority.set_mode(EndpointMode.FAIL)
    await server.process.wait()

    assert (await rider.get_own_alert())["deliveries"][0]["state"] == "failed"
    assert [entry for entry in read_log(server) if entry["level"] == "error"] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "is_limited"), [("127.0.0.1", False), ("127.0.0.2", True)]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    deployment, trusted_proxies, is_limited
):
    server = await deployment.start_server(TRUSTED_PROXIES=trusted_proxies, REQUESTS_PER_MINUTE="1")
    client = await deployment.create_client(server)

    # Three times the limit exceeds it even if a new minute starts in between.
    responses = [
        await client.get("/v1/cities", headers={"X-Forwarded-For": f"127.0.1.{index}"})
        for index in range(3 * ADDRESS_LIMIT_FACTOR)
    ]

    assert any(response.status_code == 429 for response in responses) == is_limited


async def test_sockets_are_not_compressed(deployment):
    server = await deployment.start_server()
    url = f"{server.url}/socket.io/?EIO=4&transport=websocket"

    async with aiohttp.ClientSession() as session, session.ws_connect(url, compress=15) as socket:
        assert socket.compress == 0
