import pytest

from gulrah.retention import delete_expired_data
from tests.support.rider import build_point


@pytest.fixture
async def viewer_socket(rider, contact, connect_socket):
    await rider.start_share(contact)
    return await connect_socket(contact)


async def test_point_over_the_socket_reaches_the_viewer(rider, viewer_socket, connect_socket):
    rider_socket = await connect_socket(rider)

    result = await rider_socket.call("point", build_point(lat=24.5))

    [event] = await viewer_socket.list_events("point:update")
    assert result == {"isTracking": True}
    assert (event["userId"], event["point"]["lat"]) == (rider.id, 24.5)


async def test_invalid_point_is_acknowledged_with_its_field(rider, connect_socket):
    rider_socket = await connect_socket(rider)

    error = await rider_socket.call("point", build_point(lat=91))

    assert (error["code"], error["field"]) == ("invalid_input", "lat")


async def test_stop_tells_the_viewer(rider, contact, viewer_socket):
    await rider.delete(f"/shares/{contact.id}")

    assert await viewer_socket.list_events("share:stopped") == [{"sharerId": rider.id}]


async def test_expiry_tells_the_viewer(env, rider, viewer_socket):
    env.clock.advance(hours=1)

    await delete_expired_data(env.context)

    assert await viewer_socket.list_events("share:stopped") == [{"sharerId": rider.id}]


async def test_block_tells_the_viewer_that_sharing_stopped(rider, contact, viewer_socket):
    await rider.block_contact(contact)

    assert await viewer_socket.list_events("share:stopped") == [{"sharerId": rider.id}]


async def test_blocked_viewer_receives_no_points(rider, contact, viewer_socket):
    await rider.raise_alert()
    await rider.block_contact(contact)

    await rider.send_point()

    assert await viewer_socket.list_events("point:update") == []


async def test_viewer_receives_no_points_after_expiry(env, rider, viewer_socket):
    await rider.start_share(await env.create_contact(rider), expires_in_s=None)
    env.clock.advance(hours=1)

    await rider.send_point()

    assert await viewer_socket.list_events("point:update") == []


async def test_viewer_receives_no_point_from_before_her_access(rider, viewer_socket):
    await rider.send_point(ageMs=1000)

    assert await viewer_socket.list_events("point:update") == []


async def test_point_for_a_signed_out_viewer_reaches_no_other_socket(
    rider, contact, stranger, connect_socket
):
    await rider.start_share(contact)
    await contact.delete("/auth/sessions/current")
    stranger_socket = await connect_socket(stranger)

    await rider.send_point()

    assert await stranger_socket.list_events("point:update") == []
