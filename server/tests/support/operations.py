"""The API's operations from its OpenAPI document, and a valid request for each that has input."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode
from uuid import uuid4

from dev.databases import DEFAULT_DATABASE_URL
from tests.support.auth import PHONE, request_code
from tests.support.environment import Environment
from tests.support.feeds import get_epoch, import_feed
from tests.support.ratings import build_rating, get_point
from tests.support.rider import Rider, build_point
from tests.support.trips import build_check_in, start_check_in


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    has_input: bool

    def __str__(self):
        return self.id


OPERATIONS = [
    Operation(spec["operationId"], method, path, "parameters" in spec or "requestBody" in spec)
    for path, methods in Environment(DEFAULT_DATABASE_URL).app.openapi()["paths"].items()
    for method, spec in methods.items()
]


@dataclass(frozen=True)
class ExampleRequest:
    """`inputs` has the keys `path`, `query` and `body`, as far as the operation takes them."""

    sender: Rider
    inputs: dict = field(default_factory=dict)


def encode_for_url(value):
    return str(value).encode(errors="surrogatepass")


async def send_request(client, operation, inputs):
    """Send `inputs` as they are, including values that are not valid JSON or UTF-8."""
    path_values = {
        name: quote(encode_for_url(value), safe="")
        for name, value in inputs.get("path", {}).items()
    }
    query = urlencode(
        {name: encode_for_url(value) for name, value in inputs.get("query", {}).items()}
    )
    return await client.request(
        operation.method,
        f"https://gulrah.test{operation.path.format(**path_values)}?{query}",
        content=json.dumps(inputs["body"]) if "body" in inputs else None,
        headers={"Content-Type": "application/json"},
    )


async def arrange_requests(env):
    """Return an `ExampleRequest` by operation id. Each succeeds if it is sent first."""
    await import_feed(env)
    rider = await env.create_rider("Sana")
    contact = await env.create_contact(rider, "Amna")
    blocked = await env.create_contact(rider, "Blocked")
    block = await rider.find_contact(blocked)
    await rider.block_contact(blocked)
    link = await rider.find_contact(contact)
    request = await (await env.create_rider("Hira")).request_contact(rider.phone)
    await rider.start_share(contact)
    await rider.send_point()
    check_in = await start_check_in(rider, contact)
    alert = await rider.raise_alert()
    code = await request_code(env)

    def build_rider_request(**inputs):
        return ExampleRequest(rider, inputs)

    def build_contact_request(**inputs):
        return ExampleRequest(contact, inputs)

    city = {"cityId": "karachi"}
    check_in_path = {"check_in_id": check_in["id"]}
    new_alert = {"id": str(uuid4()), "ageMs": 0, "location": build_point(batteryLevel=0.5)}
    return {
        "request_code": build_rider_request(body={"phone": "0300 7654321", "language": "en"}),
        "sign_in": build_rider_request(
            body={"phone": PHONE, "code": code, "language": "en", "isWomanRider": True}
        ),
        "update_profile": build_rider_request(
            body=city | {"displayName": "Sana", "emergencyNote": "Asthma"}
        ),
        "update_language": build_rider_request(body={"language": "ur"}),
        "update_push_token": build_rider_request(body={"token": "device-token", "platform": "ios"}),
        "request_contact": build_rider_request(body={"phone": "0300 7654321"}),
        "accept_contact": build_rider_request(path={"contact_id": request["id"]}),
        "block_contact": build_rider_request(path={"contact_id": link["id"]}),
        "unblock_contact": build_rider_request(path={"contact_id": block["id"]}),
        "remove_contact": build_rider_request(path={"contact_id": link["id"]}),
        "start_share": build_rider_request(path={"viewer_id": contact.id}, body={"expiresInS": 60}),
        "stop_share": build_rider_request(path={"viewer_id": contact.id}),
        "send_point": build_rider_request(body=build_point(batteryLevel=0.5)),
        "raise_alert": build_contact_request(
            body=new_alert | {"excludedContactIds": [str(uuid4())]}
        ),
        "resolve_alert": build_rider_request(path={"request_id": alert["id"]}),
        "get_incoming_alert": build_contact_request(path={"alert_id": alert["id"]}),
        "acknowledge_alert": build_contact_request(path={"alert_id": alert["id"]}),
        "start_check_in": build_contact_request(body=build_check_in(rider)),
        "extend_check_in": build_rider_request(
            path=check_in_path, body={"deadlineAt": check_in["deadlineAt"]}
        ),
        "confirm_arrival": build_rider_request(path=check_in_path),
        "cancel_check_in": build_rider_request(path=check_in_path),
        "get_stop_list": build_rider_request(path=city),
        "get_route_schedule": build_rider_request(path=city, query={"routeId": "R1"}),
        "list_arrivals": build_rider_request(body=city | {"stopIds": ["A"], "limit": 3}),
        "get_trip_detail": build_rider_request(
            body=city | {"tripId": "T1", "tripStartEpoch": get_epoch("12:10")}
        ),
        "submit_rating": build_rider_request(body=build_rating(tags=["crowded"])),
        "get_area": build_rider_request(body=get_point()),
        "search_areas": build_rider_request(body=get_point() | {"level": 0}),
    }
