import asyncio

import pytest

UNKNOWN_PHONE = "+923009990000"
IDENTITY_FIELDS = {"id", "phone", "formattedPhone"}


def remove_identity(contact):
    return {name: value for name, value in contact.items() if name not in IDENTITY_FIELDS}


async def request_unknown_numbers(rider, count):
    return [await rider.request_contact(f"+92301555{index:04}") for index in range(count)]


async def test_accepted_request_links_both_users(rider, stranger):
    await rider.link_contact(stranger)

    assert (await rider.find_contact(stranger))["status"] == "accepted"
    assert (await stranger.find_contact(rider))["status"] == "accepted"


async def test_adding_a_number_does_not_reveal_whether_it_is_registered(rider, stranger):
    registered = await rider.request_contact(stranger.phone)
    unknown = await rider.request_contact(UNKNOWN_PHONE)

    assert remove_identity(registered) == remove_identity(unknown)


async def test_pending_rows_are_the_same_for_registered_unknown_and_blocking_numbers(
    rider, contact, stranger
):
    await contact.block_contact(rider)
    for phone in (stranger.phone, UNKNOWN_PHONE, contact.phone):
        await rider.request_contact(phone)

    registered, unknown, blocking = map(remove_identity, await rider.get_json("/contacts"))

    assert registered == unknown == blocking


async def test_incoming_request_shows_the_name(rider, stranger):
    await rider.request_contact(stranger.phone)

    request = await stranger.find_contact(rider)

    assert (request["displayName"], request["isIncoming"]) == ("Sana", True)


async def test_request_is_pushed_to_the_addressee(env, rider, stranger):
    await rider.request_contact(stranger.phone)
    await env.dispatch()

    [push] = env.list_pushes(stranger, "contact_request")
    assert push.title == "Sana wants to connect"


async def test_request_sends_no_text(env, rider):
    addressee = await env.create_rider(has_push_token=False)

    await rider.request_contact(addressee.phone)
    await env.dispatch()

    assert env.sms.attempted == []


async def test_request_appears_when_its_number_signs_up(env, rider):
    await rider.request_contact(UNKNOWN_PHONE)

    newcomer = await env.create_rider(phone=UNKNOWN_PHONE)

    assert (await newcomer.find_contact(rider))["isIncoming"]


async def test_repeated_request_returns_the_same_row(rider, stranger):
    first = await rider.request_contact(stranger.phone)

    assert await rider.request_contact(f"0{stranger.phone[3:]}") == first


async def test_crossing_requests_become_one_accepted_link(rider, stranger):
    await asyncio.gather(
        rider.request_contact(stranger.phone), stranger.request_contact(rider.phone)
    )

    assert [contact["status"] for contact in await rider.get_json("/contacts")] == ["accepted"]


async def test_requester_cannot_accept_her_own_request(rider, stranger):
    request = await rider.request_contact(stranger.phone)

    assert (await rider.post(f"/contacts/{request['id']}/accept")).status_code == 404


async def test_own_number_is_refused(rider):
    response = await rider.post("/contacts", json={"phone": rider.phone})

    assert response.json()["code"] == "contact_is_self"


async def test_declined_request_disappears_for_both(rider, stranger):
    await rider.request_contact(stranger.phone)

    await stranger.remove_contact(rider)

    assert await rider.get_json("/contacts") == await stranger.get_json("/contacts") == []


async def test_request_cannot_be_accepted_after_seven_days(env, rider, stranger):
    request = await rider.request_contact(stranger.phone)
    env.clock.advance(days=7)

    assert (await stranger.post(f"/contacts/{request['id']}/accept")).status_code == 404


async def test_expired_request_can_be_sent_again(env, rider, stranger):
    first = await rider.request_contact(stranger.phone)
    env.clock.advance(days=7)

    assert (await rider.request_contact(stranger.phone))["expiresAt"] > first["expiresAt"]


async def test_accepted_link_does_not_expire(env, rider, contact):
    env.clock.advance(days=8)

    assert (await rider.find_contact(contact))["status"] == "accepted"


async def test_twenty_first_contact_is_refused(env, rider):
    await request_unknown_numbers(rider, 20)
    env.clock.advance(days=1)

    response = await rider.post("/contacts", json={"phone": UNKNOWN_PHONE})

    assert response.json()["code"] == "contact_limit"


async def test_accepting_a_twenty_first_contact_is_refused(rider, stranger):
    await request_unknown_numbers(rider, 20)
    request = await stranger.request_contact(rider.phone)

    response = await rider.post(f"/contacts/{request['id']}/accept")

    assert response.json()["code"] == "contact_limit"


async def test_cancelled_requests_count_toward_the_daily_limit(rider):
    for request in await request_unknown_numbers(rider, 20):
        await rider.delete(f"/contacts/{request['id']}")

    response = await rider.post("/contacts", json={"phone": UNKNOWN_PHONE})

    assert response.json()["code"] == "contact_request_limit"


@pytest.mark.parametrize("action", ["accept", "block", "unblock"])
async def test_stranger_cannot_act_on_a_link(rider, contact, stranger, action):
    link = await rider.find_contact(contact)

    assert (await stranger.post(f"/contacts/{link['id']}/{action}")).status_code == 404


@pytest.mark.parametrize("is_registered", [True, False])
async def test_cancelling_emits_the_same_event_for_any_number(
    rider, stranger, connect_socket, is_registered
):
    request = await rider.request_contact(stranger.phone if is_registered else UNKNOWN_PHONE)
    socket = await connect_socket(rider)

    await rider.delete(f"/contacts/{request['id']}")

    assert await socket.list_events("contacts:changed") == [{}]
