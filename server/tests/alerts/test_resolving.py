from uuid import uuid4

import pytest


@pytest.fixture
async def sent_alert(env, rider, contact):
    alert = await rider.raise_alert()
    await env.dispatch()
    return alert


async def test_resolution_reaches_every_recipient(env, rider, contact, sent_alert):
    await rider.resolve_alert(sent_alert["id"])
    await env.dispatch()

    assert [push.title for push in env.list_pushes(contact, "alert_resolved")] == ["Sana is safe"]
    assert [record.type for record in env.authority.sent] == ["alert.raised", "alert.resolved"]


async def test_resolution_reaches_a_connected_contact(rider, contact, sent_alert, connect_socket):
    contact_socket = await connect_socket(contact)

    await rider.resolve_alert(sent_alert["id"])

    assert await contact_socket.list_events("alert:resolved") == [{"alertId": sent_alert["id"]}]


async def test_texted_contact_is_told_by_text(env, rider, contact, sent_alert):
    await env.advance_and_dispatch(seconds=30)

    await rider.resolve_alert(sent_alert["id"])
    await env.dispatch()

    assert env.list_texts(contact)[-1] == "Gulrah: Sana is safe. She has ended her alert."


async def test_resolution_cancels_the_pending_text(env, rider, contact, sent_alert):
    await rider.resolve_alert(sent_alert["id"])

    await env.advance_and_dispatch(minutes=1)

    assert env.list_texts(contact) == []


async def test_repeated_resolution_tells_recipients_once(env, rider, sent_alert):
    await rider.resolve_alert(sent_alert["id"])
    await rider.resolve_alert(sent_alert["id"])
    await env.dispatch()

    assert len(env.authority.sent) == 2


async def test_resolution_erases_her_position(env, rider, sent_alert):
    await rider.resolve_alert(sent_alert["id"])

    assert "24.8607" not in await env.dump_database()


async def test_points_after_resolution_reach_nobody(rider, contact, sent_alert):
    await rider.resolve_alert(sent_alert["id"])

    await rider.send_point()

    assert (await contact.get_json(f"/alerts/incoming/{sent_alert['id']}"))["location"] is None


async def test_contact_cannot_resolve_an_alert(contact, sent_alert):
    assert (await contact.post(f"/alerts/{sent_alert['id']}/resolve")).status_code == 404


async def test_authority_that_was_never_tried_hears_nothing(env, rider):
    alert = await rider.raise_alert()

    await rider.resolve_alert(alert["id"])
    await env.dispatch()

    assert env.authority.attempted == []


async def test_authority_that_was_tried_before_a_later_raise_is_told(env, rider):
    env.authority.is_failing = True
    await rider.raise_alert()
    await env.advance_and_dispatch(minutes=1)
    env.authority.is_failing = False
    alert = await rider.raise_alert()

    await rider.resolve_alert(alert["requestId"])
    await env.dispatch()

    assert [record.type for record in env.authority.sent] == ["alert.resolved"]


async def test_alert_resolved_before_it_arrives_summons_nobody(env, rider, contact):
    alert_id = str(uuid4())
    await rider.resolve_alert(alert_id)

    alert = await rider.raise_alert(id=alert_id)
    await env.advance_and_dispatch(minutes=1)

    assert alert["status"] == "resolved"
    assert env.authority.attempted == env.list_pushes(contact, "alert") == []


async def test_resolving_an_unknown_id_leaves_her_open_alert_open(rider, sent_alert):
    await rider.resolve_alert(str(uuid4()))

    assert (await rider.get_own_alert())["id"] == sent_alert["id"]


async def test_late_resolution_does_not_end_a_later_raise(rider, sent_alert):
    await rider.raise_alert()

    assert (await rider.resolve_alert(sent_alert["id"]))["status"] == "sent"


async def test_id_of_the_latest_raise_resolves_the_alert(rider, sent_alert):
    request_id = (await rider.raise_alert())["requestId"]

    alert = await rider.resolve_alert(request_id)

    assert (alert["id"], alert["status"]) == (sent_alert["id"], "resolved")


async def test_retry_of_a_joined_raise_does_not_reopen_the_alert(rider, sent_alert):
    request_id = (await rider.raise_alert())["requestId"]
    await rider.resolve_alert(request_id)

    await rider.raise_alert(id=request_id)

    assert await rider.get_own_alert() is None


async def test_new_alert_cancels_an_unsent_safe_message(env, rider, sent_alert):
    await rider.resolve_alert(sent_alert["id"])

    await rider.raise_alert()
    await env.dispatch()

    assert [record.type for record in env.authority.sent] == ["alert.raised", "alert.raised"]
