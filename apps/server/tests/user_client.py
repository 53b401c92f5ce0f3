"""An HTTP client for one user, with shortcuts for the calls that tests repeat."""

import httpx

from slowboat.sync.schemas import SyncResponse
from tests.records import TRIP_ID

# These clients speak plain HTTP, and httpx loads the CA bundle for each one unless told not to.
LOOPBACK_CLIENT_OPTIONS = {"timeout": 30, "verify": False}
PDF_BYTES = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"


def get_error(response):
    return response.status_code, response.json()["code"]


class UserClient(httpx.AsyncClient):
    async def sign_in(self, name, mailer):
        email = f"{name}@example.com"
        await self.post("/auth/email-code", json={"email": email})
        body = {"email": email, "code": mailer.codes_by_email[email]}
        token = (await self.post("/auth/verify", json=body)).json()["accessToken"]
        self.headers["Authorization"] = f"Bearer {token}"

    async def sync(self, *changes, cursor=None, trip_id=TRIP_ID, **fields):
        trip = {"tripId": trip_id, "cursor": cursor, "changes": changes, **fields}
        response = await self.post("/trips/sync", json={"trips": [trip]})
        SyncResponse.model_validate_json(response.raise_for_status().content, by_name=False)
        return response.json()["trips"][0]

    async def get_cursor(self):
        return (await self.sync())["cursor"]

    async def pull_records(self):
        return {record["id"]: record for record in (await self.sync())["records"]}

    async def pull_memberships(self):
        return {member["memberId"]: member for member in (await self.sync())["memberships"]}

    async def list_trip_ids(self):
        return (await self.post("/trips/sync", json={"trips": []})).json()["tripIds"]

    async def create_invite(self):
        return (await self.post(f"/trips/{TRIP_ID}/invites")).raise_for_status().json()["code"]

    async def join(self, code, member_id=None):
        return await self.post("/invites/join", json={"code": code, "memberId": member_id})

    async def remove_member(self, member_id):
        return await self.delete(f"/trips/{TRIP_ID}/members/{member_id}")

    async def upload(self, content=PDF_BYTES, document_id="document-1"):
        return await self.post(
            "/documents",
            params={"tripId": TRIP_ID, "documentId": document_id},
            files={"file": ("ticket.pdf", content, "application/pdf")},
        )


def create_app_client(app, headers=None):
    return UserClient(
        transport=httpx.ASGITransport(app), base_url="http://127.0.0.1", headers=headers
    )
