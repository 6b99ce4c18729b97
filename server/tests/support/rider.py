"""An HTTP client that is signed in as one rider, with shortcuts for arranging state."""

from uuid import uuid4

import httpx

BASE_URL = "https://gulrah.test"


def build_point(**overrides):
    return {"lat": 24.8607, "lng": 67.0636, "accuracyM": 12, "ageMs": 0} | overrides


class Rider(httpx.AsyncClient):
    """Paths are relative to `/v1`."""

    def __init__(self, transport, *, user_id, phone, token):
        headers = {"Authorization": f"Bearer {token}"}
        super().__init__(transport=transport, base_url=f"{BASE_URL}/v1", headers=headers)
        self.id = user_id
        self.phone = phone
        self.token = token

    async def get_json(self, path):
        return (await self.get(path)).raise_for_status().json()

    async def post_json(self, path, body=None):
        response = (await self.post(path, json=body)).raise_for_status()
        return response.json() if response.content else None

    async def request_contact(self, phone):
        return await self.post_json("/contacts", {"phone": phone})

    async def find_contact(self, other):
        contacts = await self.get_json("/contacts")
        return next((contact for contact in contacts if contact["phone"] == other.phone), None)

    async def link_contact(self, other):
        request = await self.request_contact(other.phone)
        await other.post_json(f"/contacts/{request['id']}/accept")

    async def remove_contact(self, other):
        contact = await self.find_contact(other)
        (await self.delete(f"/contacts/{contact['id']}")).raise_for_status()

    async def block_contact(self, other):
        contact = await self.find_contact(other)
        await self.post_json(f"/contacts/{contact['id']}/block")

    async def start_share(self, viewer, expires_in_s=3600):
        response = await self.put(f"/shares/{viewer.id}", json={"expiresInS": expires_in_s})
        return response.raise_for_status().json()

    async def send_point(self, **overrides):
        return await self.post_json("/points", build_point(**overrides))

    async def get_shared_point(self, sharer):
        shares = await self.get_json("/shares/incoming")
        return next((share["point"] for share in shares if share["sharerId"] == sharer.id), None)

    async def raise_alert(self, **overrides):
        body = {"id": str(uuid4()), "ageMs": 0, "location": build_point()} | overrides
        return await self.post_json("/alerts", body)

    async def resolve_alert(self, request_id):
        return await self.post_json(f"/alerts/{request_id}/resolve")

    async def acknowledge_alert(self, alert_id):
        return await self.post_json(f"/alerts/incoming/{alert_id}/acknowledge")

    async def get_own_alert(self):
        return (await self.get_json("/alerts/open"))["own"]

    async def list_incoming_alerts(self):
        return (await self.get_json("/alerts/open"))["incoming"]
