import pytest

from gulrah.check_ins.deadlines import follow_live_buses
from gulrah.check_ins.models import TripCheckIn
from tests.support.feeds import build_trips, get_epoch, import_feed, set_time
from tests.support.realtime_feeds import build_delay, build_update, import_updates
from tests.support.trips import (
    build_check_in,
    get_own_check_in,
    list_watched_check_ins,
    send_point_at,
    start_check_in,
)


async def test_deadline_is_fifteen_minutes_after_the_expected_arrival(check_in):
    assert check_in["expectedArrivalAt"] == "2027-01-11T07:30:00Z"
    assert check_in["deadlineAt"] == "2027-01-11T07:45:00Z"


async def test_watcher_sees_the_route_and_destination(contact, check_in):
    [watched] = await list_watched_check_ins(contact)

    assert (watched["routeShortName"], watched["destinationName"]) == ("P1", "Stop C")


async def test_watcher_sees_her_location(rider, contact, check_in):
    await rider.send_point()

    assert await contact.get_shared_point(rider) is not None


async def test_watcher_is_told_of_the_start(env, contact, check_in):
    await env.dispatch()

    [push] = env.list_pushes(contact, "check_in_started")
    assert push.title == "Sana asked you to watch her trip"


async def test_contact_who_is_no_watcher_sees_nothing(env, rider, check_in):
    assert await list_watched_check_ins(await env.create_contact(rider)) == []


async def test_retry_returns_the_same_check_in(rider, contact, check_in):
    assert await start_check_in(rider, contact, id=check_in["id"]) == check_in


async def test_second_check_in_is_refused(rider, contact, check_in):
    response = await rider.post("/check-ins", json=build_check_in(contact))

    assert response.json()["code"] == "check_in_open"


async def test_stranger_cannot_be_a_watcher(env, timetable, rider, contact, stranger):
    response = await rider.post("/check-ins", json=build_check_in(contact, stranger))

    assert response.status_code == 404
    assert await env.count_rows(TripCheckIn) == 0


@pytest.mark.parametrize(
    "overrides",
    [
        {"tripId": "unknown"},
        {"destinationStopSequence": 1},
        {"destinationStopSequence": 9},
        {"tripStartEpoch": get_epoch("12:10", day_offset=-1)},
    ],
)
async def test_trip_that_cannot_be_taken_is_refused(timetable, rider, contact, overrides):
    response = await rider.post("/check-ins", json=build_check_in(contact, **overrides))

    assert response.json()["code"] == "trip_unavailable"


@pytest.mark.parametrize("action", ["arrive", "cancel"])
async def test_watcher_cannot_end_the_check_in(contact, check_in, action):
    assert (await contact.post(f"/check-ins/{check_in['id']}/{action}")).status_code == 404


async def test_fix_near_the_destination_ends_the_sharing(rider, contact, check_in):
    result = await send_point_at(rider, north_m=1900)

    assert result == {"isTracking": False}
    assert await contact.get_json("/shares/incoming") == []


async def test_arrival_tells_the_watcher_once(env, rider, contact, check_in):
    await send_point_at(rider, north_m=2000)
    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")
    await env.dispatch()

    titles = [push.title for push in env.list_pushes(contact, "check_in_ended")]
    assert titles == ["Sana has arrived"]


async def test_coarse_fix_is_no_arrival(rider, check_in):
    await send_point_at(rider, north_m=2000, accuracyM=1500)

    assert await get_own_check_in(rider) is not None


async def test_fix_during_an_alert_is_no_arrival(rider, check_in):
    await rider.raise_alert()

    await send_point_at(rider, north_m=2000)

    assert await get_own_check_in(rider) is not None


async def test_on_a_loop_only_a_fix_after_the_ride_is_an_arrival(env, rider, contact):
    await import_feed(env, **build_trips(T1="A 12:10, B 12:20, A 12:30"))
    await start_check_in(rider, contact)

    await send_point_at(rider, north_m=0)
    assert await get_own_check_in(rider) is not None
    set_time(env, "12:30")
    await send_point_at(rider, north_m=0)
    assert await get_own_check_in(rider) is None


async def test_arrival_leaves_her_own_share_alone(rider, contact, check_in):
    await rider.start_share(contact)

    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")

    assert len(await contact.get_json("/shares/incoming")) == 1


async def test_stopping_all_sharing_cancels_the_check_in(rider, check_in):
    await rider.delete("/shares")

    assert await get_own_check_in(rider) is None


async def test_alert_names_the_bus_she_planned_to_take(env, rider, contact, check_in):
    await import_updates(env, build_update(build_delay(1, 0), vehicle={"label": "PB-17"}))
    await follow_live_buses(env.context)

    await rider.raise_alert()
    await env.dispatch()

    [push] = env.list_pushes(contact, "alert")
    assert push.body.endswith("She planned to take bus P1 to Terminal, vehicle PB-17.")
    assert env.authority.sent[0].planned_bus.vehicle_label == "PB-17"


async def test_watcher_sees_the_outcome_for_thirty_minutes(env, rider, contact, check_in):
    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")

    assert [trip["status"] for trip in await list_watched_check_ins(contact)] == ["arrived"]
    env.clock.advance(minutes=30)
    assert await list_watched_check_ins(contact) == []


async def test_contact_who_was_not_watching_sees_no_outcome(env, rider, check_in):
    other_contact = await env.create_contact(rider)

    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")

    assert await list_watched_check_ins(other_contact) == []


async def test_blocked_watcher_sees_no_outcome(rider, contact, check_in):
    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")

    await rider.block_contact(contact)

    assert await list_watched_check_ins(contact) == []


async def test_watcher_is_not_told_of_an_arrival_during_an_alert(env, rider, contact, check_in):
    await rider.raise_alert()

    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")
    await env.dispatch()

    assert env.list_pushes(contact, "check_in_ended") == []
    assert await list_watched_check_ins(contact) == []


async def test_alert_cancels_an_unsent_arrival_message(env, rider, contact, check_in):
    await rider.post_json(f"/check-ins/{check_in['id']}/arrive")

    await rider.raise_alert()
    await env.dispatch()

    assert env.list_pushes(contact, "check_in_ended") == []
