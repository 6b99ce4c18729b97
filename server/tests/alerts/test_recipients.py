import pytest

from tests.support.rider import build_point


async def test_alert_lists_accepted_contacts_and_the_authority(rider, contact, stranger):
    await rider.request_contact(stranger.phone)

    alert = await rider.raise_alert()

    assert alert["status"] == "sent"
    assert [delivery["recipientId"] for delivery in alert["deliveries"]] == [contact.id, "karachi"]


async def test_connected_contact_receives_the_alert(rider, contact, connect_socket):
    contact_socket = await connect_socket(contact)

    await rider.raise_alert()

    assert await contact_socket.list_events("alert:new") == await contact.list_incoming_alerts()


async def test_contact_who_accepts_during_an_alert_is_alerted(env, rider):
    await rider.raise_alert()

    new_contact = await env.create_contact(rider)
    await env.dispatch()

    assert len(env.list_pushes(new_contact, "alert")) == 1


async def test_contact_whom_she_accepts_after_raising_is_alerted(rider, stranger):
    await rider.raise_alert()

    await stranger.link_contact(rider)

    assert len(await stranger.list_incoming_alerts()) == 1


async def test_contact_whose_block_is_still_queued_is_not_alerted(rider, contact):
    link = await rider.find_contact(contact)

    await rider.raise_alert(excludedContactIds=[link["id"]])

    assert await contact.list_incoming_alerts() == []


async def test_retry_withdraws_the_alert_from_a_contact_blocked_since(rider, contact):
    link = await rider.find_contact(contact)
    alert = await rider.raise_alert()

    await rider.raise_alert(id=alert["id"], excludedContactIds=[link["id"]])

    assert await contact.list_incoming_alerts() == []


@pytest.mark.parametrize("elapsed_s", [59, 60])
async def test_new_id_withdraws_the_alert_from_a_contact_blocked_since(
    env, rider, contact, elapsed_s
):
    link = await rider.find_contact(contact)
    await rider.raise_alert()
    env.clock.advance(seconds=elapsed_s)

    await rider.raise_alert(excludedContactIds=[link["id"]])

    assert await contact.list_incoming_alerts() == []


async def test_recipient_follows_her_without_a_share(env, rider, contact):
    await rider.raise_alert()
    env.clock.advance(seconds=10)

    result = await rider.send_point(lat=24.9)

    [alert] = await contact.list_incoming_alerts()
    assert result == {"isTracking": True}
    assert alert["location"]["lat"] == 24.9


async def test_older_point_does_not_move_the_alert(rider, contact):
    await rider.raise_alert(location=build_point(lat=24.9))

    await rider.send_point(lat=24.1, ageMs=5000)

    [alert] = await contact.list_incoming_alerts()
    assert alert["location"]["lat"] == 24.9


async def test_acknowledgement_reaches_the_rider(rider, contact, connect_socket):
    rider_socket = await connect_socket(rider)
    alert = await rider.raise_alert()

    await contact.acknowledge_alert(alert["id"])

    [event] = await rider_socket.list_events("alert:ack")
    assert (event["status"], event["deliveries"][0]["state"]) == ("acknowledged", "acknowledged")


async def test_stranger_cannot_read_an_alert(rider, stranger):
    alert = await rider.raise_alert()

    assert (await stranger.get(f"/alerts/incoming/{alert['id']}")).status_code == 404


async def test_stranger_cannot_acknowledge_an_alert(rider, stranger):
    alert = await rider.raise_alert()

    response = await stranger.post(f"/alerts/incoming/{alert['id']}/acknowledge")

    assert response.status_code == 404
    assert (await rider.get_own_alert())["status"] == "sent"


async def test_stranger_cannot_read_an_alert_by_sending_its_id(rider, stranger):
    alert = await rider.raise_alert()

    assert (await stranger.post("/alerts", json={"id": alert["id"]})).status_code == 404
