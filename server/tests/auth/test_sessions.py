import pytest
import socketio

from tests.support.auth import sign_in
from tests.support.sockets import wait_until


async def test_token_from_sign_in_authenticates(env):
    session = await sign_in(env)

    headers = {"Authorization": f"Bearer {session['token']}"}
    assert (await env.client.get("/v1/me", headers=headers)).json() == session["user"]


async def test_altered_token_is_refused(env, rider):
    headers = {"Authorization": f"Bearer {rider.token[:-8]}AAAAAAAA"}

    assert (await env.client.get("/v1/me", headers=headers)).status_code == 401


async def test_sign_out_revokes_the_token(rider):
    await rider.delete("/auth/sessions/current")

    assert (await rider.get("/me")).status_code == 401


async def test_sign_out_closes_her_socket(rider, connect_socket):
    socket = await connect_socket(rider)

    await rider.delete("/auth/sessions/current")

    await wait_until(lambda: not socket.client.connected)
    assert socket.events == [("session:revoked", {})]


async def test_sign_out_stops_her_sharing(rider, contact):
    await rider.start_share(contact)

    await rider.delete("/auth/sessions/current")

    assert await contact.get_json("/shares/incoming") == []


async def test_sign_out_waits_for_an_open_alert(rider):
    await rider.raise_alert()

    response = await rider.delete("/auth/sessions/current")

    assert response.json()["code"] == "alert_open"


async def test_socket_with_a_revoked_token_is_refused(rider, connect_socket):
    await rider.delete("/auth/sessions/current")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(rider)


async def test_new_sign_in_revokes_the_previous_phone(env, rider):
    await sign_in(env, rider.phone)

    assert (await rider.get("/me")).status_code == 401


async def test_new_sign_in_revokes_the_previous_push_token(env, rider, contact):
    await sign_in(env, contact.phone)

    await rider.raise_alert()
    await env.dispatch()

    assert env.list_pushes(contact, "alert") == []


async def test_session_ends_after_ninety_days_without_use(env, rider):
    env.clock.advance(days=90)

    assert (await rider.get("/me")).status_code == 401


async def test_use_keeps_a_session_alive(env, rider):
    env.clock.advance(days=89)
    await rider.get_json("/me")
    env.clock.advance(days=89)

    assert (await rider.get("/me")).status_code == 200


async def test_push_token_of_a_shared_phone_leaves_its_previous_user(env, rider, contact, stranger):
    body = {"token": "family-phone", "platform": "android"}
    await contact.put("/me/push-token", json=body)
    await stranger.put("/me/push-token", json=body)

    await rider.raise_alert()
    await env.dispatch()

    assert env.list_pushes(contact, "alert") == []


async def test_new_sign_in_ends_the_previous_phones_sharing(env, rider, contact):
    await rider.start_share(contact, expires_in_s=None)

    await sign_in(env, rider.phone)

    assert await contact.get_json("/shares/incoming") == []
