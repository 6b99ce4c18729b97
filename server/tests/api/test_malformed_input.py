"""No input causes a server error, and a refused request writes nothing.

Each property puts one value in place of every field of a valid request in turn.
"""

from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, Phase, example, given, settings
from hypothesis import strategies as st
from socketio.exceptions import ConnectionError as SocketConnectionError

from gulrah.app import SOCKET_EVENTS
from gulrah.errors import ErrorBody, ErrorCode
from gulrah.limits import MAX_BODY_BYTES
from tests.support.operations import OPERATIONS, arrange_requests, encode_for_url, send_request
from tests.support.rider import build_point
from tests.support.snapshots import restore_snapshot, take_snapshot

OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.has_input]
[RAISE_ALERT] = (operation for operation in OPERATIONS if operation.id == "raise_alert")
EDGE_VALUES = [
    *(None, "", "a\x00b", "\ud800", "9" * 300, "۱۲۳", "0001-01-01T00:00:00+14:00"),
    *(float("nan"), float("-inf"), 1e308, -1e308, 5e-324, -90, 2**31, 10**40),
]
SCALARS = st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=20)
VALUES = st.recursive(
    SCALARS,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(max_size=5), values),
    max_leaves=5,
)
RAW_BODIES = [
    *(b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b'{"a":"\xed\xa0\x80"}', b'{"\\ud800":1}'),
    *(b"[" * 5000 + b"]" * 5000, b"1" * 5000, b" " * (MAX_BODY_BYTES + 1)),
]
SOCKET_BODY_BY_EVENT_NAME = {
    "point": build_point(batteryLevel=0.5),
    "arrivals:watch": {"cityId": "karachi", "stopId": "A"},
    "arrivals:unwatch": {},
}


def given_malformed_values(test):
    for value in EDGE_VALUES:
        test = example(value=value)(test)
    return settings(
        max_examples=8,
        derandomize=True,
        deadline=None,
        phases=[Phase.explicit, Phase.generate],
        # `check_outcome` restores the database between the examples.
        suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    )(given(value=VALUES)(test))


def list_variants(valid, value):
    """Return a copy of `valid` for each of its fields, at any depth, with `value` in that field."""
    if isinstance(valid, list):
        return [[variant] for variant in (value, *list_variants(valid[0], value))]
    if isinstance(valid, dict):
        return [
            valid | {name: variant}
            for name, field in valid.items()
            for variant in (value, *list_variants(field, value))
        ]
    return []


def list_input_variants(inputs, value):
    return [
        inputs | {location: variant}
        for location, valid in inputs.items()
        for variant in list_variants(valid, value)
    ]


@pytest.fixture
async def requests(env):
    return await arrange_requests(env)


@pytest.fixture
async def check_outcome(env, requests):
    """Assert that a refusal wrote nothing, and undo whatever an accepted request wrote."""
    snapshot = await take_snapshot(env)

    async def check(*, is_refused):
        current = await take_snapshot(env)
        changed_tables = {name for name in snapshot if current[name] != snapshot[name]}
        if is_refused:
            # A wrong sign-in code is refused and still counted.
            assert changed_tables <= {"rate_limit_events"}
        if changed_tables:
            await restore_snapshot(env, snapshot)

    return check


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS_WITH_INPUT if item is not RAISE_ALERT], ids=str
)
@given_malformed_values
async def test_route_survives_a_malformed_field(requests, check_outcome, operation, value):
    request = requests[operation.id]

    for inputs in list_input_variants(request.inputs, value):
        response = await send_request(request.sender, operation, inputs)

        assert response.status_code < 500, inputs
        if response.is_error:
            ErrorBody.model_validate_json(response.content)
        await check_outcome(is_refused=response.is_error)


@given_malformed_values
async def test_alert_with_a_valid_id_is_accepted_whatever_else_it_holds(
    requests, check_outcome, value
):
    request = requests["raise_alert"]
    other_fields = dict(request.inputs["body"])
    alert_id = other_fields.pop("id")

    for variant in list_variants(other_fields, value):
        inputs = {"body": variant | {"id": alert_id}}
        response = await send_request(request.sender, RAISE_ALERT, inputs)

        assert response.status_code == 200, inputs
        await check_outcome(is_refused=False)


@given_malformed_values
async def test_alert_with_a_malformed_id_is_refused(requests, check_outcome, value):
    sender = requests["raise_alert"].sender

    response = await send_request(sender, RAISE_ALERT, {"body": {"id": value}})

    assert response.status_code == 422
    await check_outcome(is_refused=True)


@pytest.mark.parametrize("content_type", ["application/json", "text/plain"])
async def test_routes_refuse_a_malformed_body(requests, check_outcome, content_type):
    for operation in OPERATIONS_WITH_INPUT:
        request = requests[operation.id]
        path = operation.path.format(**request.inputs.get("path", {})).removeprefix("/v1")
        for body in RAW_BODIES if "body" in request.inputs else ():
            response = await request.sender.request(
                operation.method, path, content=body, headers={"Content-Type": content_type}
            )

            assert response.is_client_error, (operation.id, body[:20])
            ErrorBody.model_validate_json(response.content)
    await check_outcome(is_refused=True)


@given_malformed_values
async def test_malformed_token_is_unauthorized(env, value):
    token = encode_for_url(value).translate(None, b"\x00\r\n")

    response = await env.client.get("/v1/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize("method", ["GET", "POST"])
@given_malformed_values
async def test_alert_page_refuses_a_malformed_address(env, check_outcome, method, value):
    text = quote(encode_for_url(value), safe="")

    for path in (f"/a/x{text}", f"/a/{'A' * 40}?lang={text}"):
        assert (await env.client.request(method, path)).is_client_error
    await check_outcome(is_refused=True)


@given_malformed_values
async def test_deletion_page_survives_a_malformed_field(env, requests, check_outcome, value):
    valid = {"phone": requests["send_point"].sender.phone, "code": "", "is_code_sent": "true"}
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    for form in list_variants(valid, encode_for_url(value)):
        response = await env.client.post(
            "/delete-account", content=urlencode(form), headers=headers
        )

        assert response.status_code < 500, form
        await check_outcome(is_refused=response.is_error)


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=a"])
async def test_deletion_page_refuses_a_malformed_body(env, check_outcome, content_type):
    for body in RAW_BODIES:
        response = await env.client.post(
            "/delete-account", content=body, headers={"Content-Type": content_type}
        )

        assert response.is_client_error, body[:20]
    await check_outcome(is_refused=True)


@pytest.fixture
async def socket(requests, connect_socket):
    return await connect_socket(requests["send_point"].sender)


@pytest.mark.parametrize("event_name", [event.name for event in SOCKET_EVENTS])
@given_malformed_values
async def test_socket_event_survives_a_malformed_field(socket, check_outcome, event_name, value):
    for body in (value, *list_variants(SOCKET_BODY_BY_EVENT_NAME[event_name], value)):
        result = await socket.call(event_name, body)

        assert result.get("code") != ErrorCode.SERVICE_UNAVAILABLE, body
        await check_outcome(is_refused="code" in result)


@given_malformed_values
async def test_socket_with_a_malformed_token_is_refused(rider, connect_socket, value):
    rider.token = value

    with pytest.raises(SocketConnectionError):
        await connect_socket(rider)
