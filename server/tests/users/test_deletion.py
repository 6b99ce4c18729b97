import pytest

from tests.support.auth import request_code
from tests.support.feeds import import_feed
from tests.support.ratings import submit_rating
from tests.support.sockets import wait_until
from tests.support.trips import start_check_in

NAME = "Mehwish Qureshi"
NOTE = "Allergic to penicillin"


@pytest.fixture
async def active_rider(env, rider, stranger):
    """A rider with rows in every table, about herself and about others."""
    await import_feed(env)
    user = await env.create_contact(rider, NAME, emergency_note=NOTE)
    await (await env.create_contact(user)).block_contact(user)
    await user.block_contact(await env.create_contact(user))
    await stranger.request_contact(user.phone)
    await user.request_contact("+923009990000")
    await request_code(env, user.phone)
    for sharer, viewer in ((user, rider), (rider, user)):
        await sharer.start_share(viewer)
        await start_check_in(sharer, viewer)
        await sharer.send_point()
    await rider.raise_alert()
    await user.resolve_alert((await user.raise_alert())["id"])
    await submit_rating(user)
    return user


async def test_no_column_holds_her_id_number_name_or_note(env, active_rider):
    identifiers = [active_rider.id, active_rider.phone, NAME, NOTE]
    dump = await env.dump_database()
    assert all(identifier in dump for identifier in identifiers)

    (await active_rider.delete("/me")).raise_for_status()

    dump = await env.dump_database()
    assert [identifier for identifier in identifiers if identifier in dump] == []


async def test_her_contacts_alert_continues(rider, active_rider):
    await active_rider.delete("/me")

    deliveries = (await rider.get_own_alert())["deliveries"]
    assert [delivery["recipientType"] for delivery in deliveries] == ["authority"]


async def test_deletion_closes_her_socket(rider, connect_socket):
    socket = await connect_socket(rider)

    await rider.delete("/me")

    await wait_until(lambda: not socket.client.connected)
    assert ("session:revoked", {}) in socket.events


async def test_deletion_ends_her_alert_links(env, rider):
    alert = await rider.raise_alert()
    await env.dispatch()
    await rider.resolve_alert(alert["id"])

    await rider.delete("/me")

    assert (await env.client.get(env.authority.sent[0].link)).status_code == 404


async def test_deletion_waits_for_an_open_alert(rider):
    await rider.raise_alert()

    assert (await rider.delete("/me")).json()["code"] == "alert_open"
