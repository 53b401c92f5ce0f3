"""Every endpoint, called as each kind of caller."""

import shutil

import pytest

from dev.mailer import ConsoleMailer
from slowboat.main import open_resources
from tests.clock import FixedClock
from tests.records import build_document, build_member, build_trip
from tests.settings import build_settings
from tests.table_dumps import clear_tables, dump_tables, restore_tables
from tests.user_client import PDF_BYTES, create_app_client

ROLES = ("anonymous", "non_member", "removed_member", "member", "owner")

# Expected status codes, in the order of ROLES.
ACCESS_MATRIX = {
    "GET /health": (200, 200, 200, 200, 200),
    "POST /auth/email-code": (204, 204, 204, 204, 204),
    "POST /auth/verify": (400, 400, 400, 400, 400),
    "POST /auth/refresh": (401, 200, 200, 200, 200),
    "GET /account": (401, 200, 200, 200, 200),
    "PATCH /account": (401, 200, 200, 200, 200),
    "DELETE /account": (401, 204, 204, 204, 204),
    "GET /events": (401, 200, 200, 200, 200),
    "POST /trips/sync": (401, 200, 200, 200, 200),
    "DELETE /trips/{tripId}": (401, 404, 404, 403, 204),
    "POST /trips/{tripId}/leave": (401, 404, 404, 204, 409),
    "DELETE /trips/{tripId}/members/{memberId}": (401, 404, 404, 403, 204),
    "PUT /trips/{tripId}/owner": (401, 404, 404, 403, 204),
    "POST /trips/{tripId}/invites": (401, 404, 404, 403, 201),
    "GET /trips/{tripId}/invites/current": (401, 404, 404, 403, 200),
    "DELETE /trips/{tripId}/invites/current": (401, 404, 404, 403, 204),
    "POST /invites/preview": (401, 200, 200, 200, 200),
    "POST /invites/join": (401, 200, 200, 200, 200),
    "POST /documents": (401, 404, 404, 201, 201),
    "GET /documents/{key}": (401, 404, 404, 200, 200),
}
PUBLIC_CONTENT_PREFIXES = ("GET /content/", "GET /search/")
TRIP_ENDPOINTS = [endpoint for endpoint, statuses in ACCESS_MATRIX.items() if statuses[1] == 404]


async def share_trip(clients):
    """Share a trip with one uploaded document, and give each of `clients` its role in it."""
    owner = clients["owner"]
    members = map(build_member, ("owner", "member", "removed"))
    await owner.sync(build_trip(), *members, build_document(), ownerMemberId="owner")
    (await owner.upload()).raise_for_status()
    invite_code = await owner.create_invite()
    (await clients["member"].join(invite_code, "member")).raise_for_status()
    (await clients["removed_member"].join(invite_code, "removed")).raise_for_status()
    (await owner.remove_member("removed")).raise_for_status()


@pytest.fixture(scope="module")
async def shared_trip_snapshot(api, migrated_database_url, admin_connection, tmp_path_factory):
    """The table dumps, the document directory and each role's headers after `share_trip`."""
    clear_tables(admin_connection)
    settings = build_settings(migrated_database_url, tmp_path_factory.mktemp("documents"))
    mailer = ConsoleMailer()
    clients = {role: create_app_client(api) for role in ROLES}
    async with open_resources(api, settings, mailer, FixedClock()):
        for role in ROLES[1:]:
            await clients[role].sign_in(role, mailer)
        await share_trip(clients)
    headers_by_role = {role: client.headers for role, client in clients.items()}
    return dump_tables(admin_connection), settings.document_directory, headers_by_role


@pytest.fixture
def clients(app, settings, admin_connection, shared_trip_snapshot):
    table_dumps, document_directory, headers_by_role = shared_trip_snapshot
    restore_tables(admin_connection, table_dumps)
    shutil.copytree(document_directory, settings.document_directory, dirs_exist_ok=True)
    return {role: create_app_client(app, headers) for role, headers in headers_by_role.items()}


def build_request(client, endpoint, invite_code=""):
    options = {
        "POST /auth/email-code": {"json": {"email": "new@example.com"}},
        "POST /auth/verify": {"json": {"email": "owner@example.com", "code": "000000"}},
        "PATCH /account": {"json": {"displayName": "Linh"}},
        "POST /trips/sync": {"json": {"trips": []}},
        "PUT /trips/{tripId}/owner": {"json": {"memberId": "member"}},
        "POST /invites/preview": {"json": {"code": invite_code}},
        "POST /invites/join": {"json": {"code": invite_code}},
        "POST /documents": {
            "params": {"tripId": "trip-1", "documentId": "document-1"},
            "files": {"file": PDF_BYTES},
        },
    }
    method, path = endpoint.format(tripId="trip-1", memberId="member", key="document-1").split()
    return client.build_request(method, path, **options.get(endpoint, {}))


@pytest.mark.parametrize(
    ("endpoint", "role", "expected_status"),
    [
        (endpoint, role, status)
        for endpoint, statuses in ACCESS_MATRIX.items()
        for role, status in zip(ROLES, statuses, strict=True)
        if endpoint != "GET /events"
    ],
)
async def test_status_by_role(clients, endpoint, role, expected_status):
    request = build_request(clients[role], endpoint, await clients["owner"].create_invite())

    response = await clients[role].send(request)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("role", "expected_status"), list(zip(ROLES, ACCESS_MATRIX["GET /events"], strict=True))
)
async def test_event_stream_status_by_role(clients, connect, role, expected_status):
    client = await connect(clients[role])

    async with client.stream("GET", "/events") as response:
        assert response.status_code == expected_status


async def test_sync_status_by_role(clients):
    statuses = [(await clients[role].sync())["status"] for role in ROLES[1:]]

    assert statuses == ["notFound", "removed", "ok", "ok"]


@pytest.mark.parametrize("endpoint", TRIP_ENDPOINTS)
async def test_non_member_cannot_tell_that_a_trip_exists(non_member, sign_in, endpoint):
    before_creation = await non_member.send(build_request(non_member, endpoint))
    owner = await sign_in("owner")
    await owner.sync(build_document(), ownerMemberId="owner")
    await owner.upload()

    after_creation = await non_member.send(build_request(non_member, endpoint))

    assert after_creation.json() == before_creation.json()


def test_every_endpoint_is_in_the_matrix_or_is_public_content(api):
    endpoints = {
        f"{method.upper()} {path}": operation
        for path, operations in api.openapi()["paths"].items()
        for method, operation in operations.items()
    }
    public_content = {
        endpoint
        for endpoint, operation in endpoints.items()
        if endpoint.startswith(PUBLIC_CONTENT_PREFIXES) and "security" not in operation
    }

    assert endpoints.keys() - public_content == ACCESS_MATRIX.keys()
