from gulrah.limits import MAX_BODY_BYTES, MAX_SOCKET_MESSAGE_BYTES
from gulrah.middleware import SERVER_TIME_HEADER
from tests.support.sockets import wait_until


async def test_oversized_socket_message_closes_the_socket(rider, connect_socket):
    socket = await connect_socket(rider)

    await socket.client.emit("point", "x" * MAX_SOCKET_MESSAGE_BYTES)

    await wait_until(lambda: not socket.client.connected)


async def test_oversized_body_gets_a_typed_error(rider):
    response = await rider.put("/me/profile", json={"displayName": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert SERVER_TIME_HEADER in response.headers


async def test_endless_body_is_refused(rider):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert (await rider.put("/me/profile", content=generate_chunks())).status_code == 413
