import base64
import hmac
import json

import pytest
from fastapi import Request, Response

from gulrah.notifications.authority import CityAuthorityChannel
from gulrah.notifications.senders import AuthorityMessage
from gulrah.notifications.webhooks import WebhookPushSender, create_webhook_client
from tests.support.sockets import serve_on_loopback

RELAY_KEY = b"0123456789abcdef0123456789abcdef"


class WebhookReceiver:
    def __init__(self):
        self.requests = []
        self.status_code = 204

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        self.requests.append((request.headers, await request.body()))
        response = Response(status_code=self.status_code, headers={"Location": "/elsewhere"})
        await response(scope, receive, send)

    def is_signed_with(self, key):
        headers, body = self.requests[-1]
        content = f"{headers['webhook-id']}.{headers['webhook-timestamp']}.".encode() + body
        signature = base64.b64encode(hmac.digest(key, content, "sha256")).decode()
        return headers["webhook-signature"] == f"v1,{signature}"


@pytest.fixture
async def receiver():
    receiver = WebhookReceiver()
    async with serve_on_loopback(receiver) as receiver.url:
        yield receiver


@pytest.fixture
async def client():
    async with create_webhook_client() as client:
        yield client


@pytest.fixture
async def message(env, rider, contact, receiver):
    await rider.raise_alert()
    await env.dispatch()
    city = await env.create_city("sukkur", authority_url=receiver.url)
    return AuthorityMessage(city, env.authority.sent[0])


@pytest.fixture
def channel(client):
    return CityAuthorityChannel(client, mailer=None)


async def test_authority_receives_the_record_as_json(channel, receiver, message):
    assert await channel.forward(message)

    body = json.loads(receiver.requests[0][1])
    assert (body["type"], body["displayName"]) == ("alert.raised", "Sana")
    assert body["location"]["lat"] == 24.8607


async def test_record_is_signed_with_the_citys_secret(channel, receiver, message):
    await channel.forward(message)

    key = base64.b64decode(message.city.authority_secret.removeprefix("whsec_"))
    assert receiver.is_signed_with(key)


async def test_webhook_id_is_the_records_id(channel, receiver, message):
    await channel.forward(message)

    assert receiver.requests[0][0]["webhook-id"] == str(message.record.id)


@pytest.mark.parametrize("status_code", [307, 404, 500])
async def test_only_2xx_is_success(channel, receiver, message, status_code):
    receiver.status_code = status_code

    assert not await channel.forward(message)
    assert len(receiver.requests) == 1


async def test_stopped_server_is_a_failure(channel, message):
    async with serve_on_loopback(WebhookReceiver()) as stopped_url:
        message.city.authority_url = stopped_url

    assert not await channel.forward(message)


async def test_push_reaches_the_relay_signed(env, client, receiver, message):
    push = env.push.sent[-1]
    sender = WebhookPushSender(client, receiver.url, base64.b64encode(RELAY_KEY).decode())

    assert await sender.send(push.user_id, push.payload)

    assert json.loads(receiver.requests[0][1])["token"] == push.payload.token
    assert receiver.is_signed_with(RELAY_KEY)
