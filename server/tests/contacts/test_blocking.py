async def test_blocker_sees_the_contact_as_blocked(rider, contact):
    await rider.block_contact(contact)

    assert (await rider.find_contact(contact))["status"] == "blocked"


async def test_block_looks_like_removal_to_the_blocked_user(rider, contact):
    await rider.block_contact(contact)

    assert await contact.get_json("/contacts") == []


async def test_incoming_request_can_be_blocked(rider, stranger):
    await stranger.request_contact(rider.phone)

    await rider.block_contact(stranger)

    assert (await rider.find_contact(stranger))["status"] == "blocked"


async def test_own_pending_request_cannot_be_blocked(rider, stranger):
    request = await rider.request_contact(stranger.phone)

    response = await rider.post(f"/contacts/{request['id']}/block")

    assert response.status_code == 404
    assert await rider.get_json("/contacts") == [request]


async def test_request_from_a_blocked_user_stays_hidden(rider, contact):
    await rider.block_contact(contact)

    await contact.request_contact(rider.phone)

    assert [row["status"] for row in await rider.get_json("/contacts")] == ["blocked"]


async def test_request_from_a_blocked_user_sends_no_push(env, rider, contact):
    await rider.block_contact(contact)

    await contact.request_contact(rider.phone)
    await env.dispatch()

    assert env.list_pushes(rider, "contact_request") == []


async def test_blocker_must_unblock_before_adding_again(rider, contact):
    await rider.block_contact(contact)

    response = await rider.post("/contacts", json={"phone": contact.phone})

    assert response.json()["code"] == "contact_blocked"


async def test_blocked_user_cannot_unblock_herself(rider, contact):
    link = await rider.find_contact(contact)
    await rider.block_contact(contact)

    assert (await contact.post(f"/contacts/{link['id']}/unblock")).status_code == 404


async def test_unblocking_does_not_restore_the_link(rider, contact):
    link = await rider.find_contact(contact)
    await rider.block_contact(contact)

    await rider.post_json(f"/contacts/{link['id']}/unblock")

    assert await rider.get_json("/contacts") == await contact.get_json("/contacts") == []


async def test_block_ends_sharing_in_both_directions(rider, contact):
    await rider.start_share(contact)
    await contact.start_share(rider)

    await rider.block_contact(contact)

    assert await rider.get_json("/shares/incoming") == []
    assert await contact.get_json("/shares/incoming") == []


async def test_block_ends_access_to_an_open_alert(rider, contact):
    alert = await rider.raise_alert()

    await rider.block_contact(contact)

    assert (await contact.get(f"/alerts/incoming/{alert['id']}")).status_code == 404


async def test_block_cancels_unsent_alert_messages(env, rider, contact):
    await rider.raise_alert()

    await rider.block_contact(contact)
    await env.advance_and_dispatch(minutes=1)

    assert env.push.attempted == env.sms.attempted == []
