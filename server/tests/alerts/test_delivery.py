from tests.support.sockets import wait_until


async def list_delivery_states(rider):
    return [delivery["state"] for delivery in (await rider.get_own_alert())["deliveries"]]


async def test_contact_gets_an_urgent_push(env, rider, contact):
    alert = await rider.raise_alert()
    await env.dispatch()

    [push] = env.list_pushes(contact, "alert")
    assert (push.title, push.channel_id) == ("Sana needs help", "alerts")
    assert push.data == {"kind": "alert", "alertId": alert["id"]}


async def test_push_is_in_the_recipients_language(env, rider):
    contact = await env.create_contact(rider, language="ur")

    await rider.raise_alert()
    await env.dispatch()

    assert env.list_pushes(contact, "alert")[0].title == "Sana کو مدد چاہیے"


async def test_authority_record_identifies_and_locates_her(env):
    rider = await env.create_rider("Sana", emergency_note="Asthma")
    await rider.raise_alert()

    await env.advance_and_dispatch(seconds=3)

    [record] = env.authority.sent
    assert (record.display_name, record.phone) == ("Sana", rider.phone)
    assert record.emergency_note == "Asthma"
    assert (record.location.lat, record.location.accuracy_m) == (24.8607, 12)
    assert record.location.age_s == 3


async def test_contact_without_a_push_token_is_texted_at_once(env, rider):
    contact = await env.create_contact(rider, has_push_token=False)

    await rider.raise_alert()
    await env.dispatch()

    [text] = env.list_texts(contact)
    assert text.startswith("https://gulrah.test/a/")


async def test_contact_is_texted_at_once_when_the_push_fails(env, rider, contact):
    env.push.is_failing = True

    await rider.raise_alert()
    await env.dispatch()

    assert len(env.list_texts(contact)) == 1


async def test_contact_is_texted_after_thirty_seconds_without_acknowledgement(env, rider, contact):
    await rider.raise_alert()

    await env.advance_and_dispatch(seconds=29)
    assert env.list_texts(contact) == []
    await env.advance_and_dispatch(seconds=1)
    assert len(env.list_texts(contact)) == 1


async def test_contact_who_acknowledged_is_not_texted(env, rider, contact):
    alert = await rider.raise_alert()
    await env.dispatch()
    await contact.acknowledge_alert(alert["id"])

    await env.advance_and_dispatch(minutes=1)

    assert env.list_texts(contact) == []


async def test_failure_is_shown_for_that_recipient_alone(env, rider, contact):
    env.authority.is_failing = True

    await rider.raise_alert()
    await env.dispatch()

    assert await list_delivery_states(rider) == ["delivered", "failed"]


async def test_adapter_that_raises_counts_as_a_failure(env, rider):
    async def raise_error(_alert):
        raise RuntimeError("adapter bug")

    env.authority.forward = raise_error

    await rider.raise_alert()
    await env.dispatch()

    assert await list_delivery_states(rider) == ["failed"]


async def test_hanging_recipient_delays_no_other(env, rider, contact):
    env.authority.responding.clear()
    await rider.raise_alert()

    await env.dispatcher.start_due_attempts()

    await wait_until(lambda: env.authority.attempted and env.list_pushes(contact, "alert"))
    assert env.authority.sent == []


async def test_delivery_reaches_the_rider_as_an_event(env, rider, connect_socket):
    rider_socket = await connect_socket(rider)

    await rider.raise_alert()
    await env.dispatch()

    [event] = await rider_socket.list_events("alert:update")
    assert event["deliveries"][0]["state"] == "delivered"
