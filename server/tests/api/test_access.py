"""Walks every operation of the OpenAPI document, so that a new route cannot go unchecked."""

from collections import defaultdict
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.support.operations import OPERATIONS, arrange_requests, send_request
from tests.support.snapshots import restore_snapshot, take_snapshot
from tests.support.trips import build_check_in

PUBLIC_OPERATION_IDS = {"request_code", "sign_in", "list_cities"}
PATHS_OUTSIDE_THE_API = {"/openapi.json", "/a/{token}", "/delete-account", "/socket.io"}
PRIVATE_OPERATIONS = [
    operation for operation in OPERATIONS if operation.id not in PUBLIC_OPERATION_IDS
]
# A city's id is the only path parameter that belongs to no rider.
OPERATIONS_ON_A_RIDERS_ID = [
    operation for operation in OPERATIONS if "{" in operation.path.replace("{cityId}", "")
]


async def list_admitting_operation_ids(client):
    operation_ids = []
    for operation in PRIVATE_OPERATIONS:
        path = operation.path.format_map(defaultdict(uuid4))
        response = await client.request(
            operation.method, f"https://gulrah.test{path}", json={"id": str(uuid4())}
        )
        if response.status_code != 401:
            operation_ids.append(operation.id)
    return operation_ids


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged"}])
async def test_only_the_public_operations_answer_without_a_valid_token(env, headers):
    env.client.headers.update(headers)

    assert await list_admitting_operation_ids(env.client) == []


async def test_no_private_operation_answers_a_revoked_token(rider):
    await rider.delete("/auth/sessions/current")

    assert await list_admitting_operation_ids(rider) == []


async def test_only_known_routes_are_missing_from_the_openapi_document(env):
    paths = {route.path for route in iter_route_contexts(env.app.routes)}

    assert paths - {operation.path for operation in OPERATIONS} == PATHS_OUTSIDE_THE_API


async def test_every_operation_with_input_has_a_valid_example(env):
    requests = await arrange_requests(env)
    snapshot = await take_snapshot(env)

    for operation in (operation for operation in OPERATIONS if operation.has_input):
        request = requests[operation.id]
        response = await send_request(request.sender, operation, request.inputs)
        assert response.is_success, (operation.id, response.text)
        await restore_snapshot(env, snapshot)


async def test_another_riders_id_in_a_path_gives_404_and_changes_nothing(env, stranger):
    requests = await arrange_requests(env)
    snapshot = await take_snapshot(env)

    status_codes = {}
    for operation in OPERATIONS_ON_A_RIDERS_ID:
        response = await send_request(stranger, operation, requests[operation.id].inputs)
        status_codes[operation.id] = response.status_code

    # Stopping a share is idempotent, and concerns only the caller's own shares.
    assert status_codes == dict.fromkeys(status_codes, 404) | {"stop_share": 204}
    assert await take_snapshot(env) == snapshot


async def test_another_riders_id_in_a_body_gives_404_and_changes_nothing(env, stranger):
    requests = await arrange_requests(env)
    watcher = await env.create_contact(stranger)
    alert_id = requests["resolve_alert"].inputs["path"]["request_id"]
    check_in_id = requests["cancel_check_in"].inputs["path"]["check_in_id"]
    snapshot = await take_snapshot(env)

    responses = [
        await stranger.post("/alerts", json={"id": alert_id}),
        await stranger.post("/check-ins", json=build_check_in(watcher, id=check_in_id)),
        await stranger.post("/check-ins", json=build_check_in(requests["send_point"].sender)),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert await take_snapshot(env) == snapshot
