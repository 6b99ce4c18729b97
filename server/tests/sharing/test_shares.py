from datetime import datetime, timedelta

from gulrah.sharing.models import LocationPoint


async def test_viewer_sees_the_latest_point(env, rider, contact):
    await rider.start_share(contact)
    await rider.send_point(lat=24.1)
    env.clock.advance(seconds=30)

    await rider.send_point(lat=24.2)

    assert (await contact.get_shared_point(rider))["lat"] == 24.2


async def test_contact_who_was_not_chosen_sees_nothing(env, rider, contact):
    other_contact = await env.create_contact(rider)
    await rider.start_share(contact)

    await rider.send_point()

    assert await other_contact.get_json("/shares/incoming") == []


async def test_pending_contact_cannot_be_shared_with(rider, stranger):
    await rider.request_contact(stranger.phone)

    response = await rider.put(f"/shares/{stranger.id}", json={"expiresInS": 3600})

    assert response.status_code == 404


async def test_point_without_a_share_is_discarded(env, rider):
    result = await rider.send_point()

    assert result == {"isTracking": False}
    assert await env.count_rows(LocationPoint) == 0


async def test_older_point_never_replaces_a_newer_one(env, rider, contact):
    await rider.start_share(contact)
    env.clock.advance(minutes=1)
    await rider.send_point(lat=24.2)

    await rider.send_point(lat=24.1, ageMs=30_000)

    assert (await contact.get_shared_point(rider))["lat"] == 24.2


async def test_point_is_dated_by_its_age(env, rider, contact):
    await rider.start_share(contact)
    env.clock.advance(minutes=1)

    await rider.send_point(ageMs=20_000)

    recorded_at = datetime.fromisoformat((await contact.get_shared_point(rider))["recordedAt"])
    assert recorded_at == env.clock() - timedelta(seconds=20)


async def test_point_is_never_dated_in_the_future(env, rider, contact):
    await rider.start_share(contact)

    await rider.send_point(ageMs=-3_600_000)

    point = await contact.get_shared_point(rider)
    assert datetime.fromisoformat(point["recordedAt"]) == env.clock()


async def test_new_viewer_gets_no_point_from_before_her_access(env, rider, contact):
    late_viewer = await env.create_contact(rider)
    await rider.start_share(contact)
    await rider.send_point()
    env.clock.advance(seconds=1)

    await rider.start_share(late_viewer)

    assert await late_viewer.get_shared_point(rider) is None


async def test_renewing_an_active_share_keeps_its_point(env, rider, contact):
    await rider.start_share(contact)
    await rider.send_point()
    env.clock.advance(minutes=1)

    await rider.start_share(contact, expires_in_s=None)

    assert await contact.get_shared_point(rider) is not None


async def test_renewing_an_expired_share_shows_no_point_from_the_gap(env, rider, contact):
    await rider.start_share(contact)
    await rider.start_share(await env.create_contact(rider), expires_in_s=None)
    env.clock.advance(hours=2)
    await rider.send_point()
    env.clock.advance(seconds=1)

    await rider.start_share(contact)

    assert await contact.get_shared_point(rider) is None


async def test_expiry_is_enforced_on_read(env, rider, contact):
    await rider.start_share(contact)
    await rider.send_point()

    env.clock.advance(hours=1)

    assert await contact.get_json("/shares/incoming") == []


async def test_second_viewer_does_not_extend_the_first(env, rider, contact):
    second_viewer = await env.create_contact(rider)
    await rider.start_share(contact)
    env.clock.advance(minutes=50)

    await rider.start_share(second_viewer)
    env.clock.advance(minutes=10)

    shares = await rider.get_json("/shares/outgoing")
    assert [share["viewerId"] for share in shares] == [second_viewer.id]


async def test_stopping_one_viewer_keeps_the_other(env, rider, contact):
    other_viewer = await env.create_contact(rider)
    await rider.start_share(contact)
    await rider.start_share(other_viewer)
    await rider.send_point()

    await rider.delete(f"/shares/{contact.id}")

    assert await contact.get_shared_point(rider) is None
    assert await other_viewer.get_shared_point(rider) is not None


async def test_stopping_all_shares_deletes_her_point(env, rider, contact):
    await rider.start_share(contact)
    await rider.send_point()

    await rider.delete("/shares")

    assert await env.count_rows(LocationPoint) == 0


async def test_resolving_an_alert_leaves_shares_alone(rider, contact):
    await rider.start_share(contact)
    alert = await rider.raise_alert()
    await rider.send_point()

    await rider.resolve_alert(alert["id"])

    assert await contact.get_shared_point(rider) is not None


async def test_locations_are_not_cacheable(contact):
    assert (await contact.get("/shares/incoming")).headers["Cache-Control"] == "no-store"
