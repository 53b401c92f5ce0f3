"""Generated requests, valid and invalid, sent as the owner of an existing trip."""

from uuid import uuid4

import httpx
import hypothesis
import pytest
import requests
import schemathesis
from schemathesis.checks import not_a_server_error

from slowboat.openapi import OPENAPI_PATH
from tests.dev_server import run_dev_server
from tests.records import build_document, build_member, build_trip
from tests.user_client import LOOPBACK_CLIENT_OPTIONS

# /events has no input and never ends.
schema = schemathesis.openapi.from_path(OPENAPI_PATH).exclude(path="/events")


@pytest.fixture(scope="module")
def server_url():
    with run_dev_server() as url:
        yield url


@pytest.fixture(scope="module")
def http_session():
    """Saves each of thousands of requests a new connection and a scan of the proxy variables."""
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.fixture
def trip_id():
    return str(uuid4())


@pytest.fixture
def owner_headers(server_url, trip_id):
    email = f"{trip_id}@example.com"
    changes = [build_trip(trip_id), build_member("owner"), build_document()]
    trip = {"tripId": trip_id, "cursor": None, "changes": changes, "ownerMemberId": "owner"}
    with httpx.Client(base_url=server_url, **LOOPBACK_CLIENT_OPTIONS) as client:
        client.post("/auth/email-code", json={"email": email})
        code = client.get(f"/dev/email-codes/{email}").json()
        token = client.post("/auth/verify", json={"email": email} | code).json()["accessToken"]
        headers = {"Authorization": f"Bearer {token}"}
        client.post("/trips/sync", json={"trips": [trip]}, headers=headers).raise_for_status()
    return headers


def use_existing_ids(case, trip_id):
    """Replace generated ids, which would end nearly every valid request at a 404."""
    if "tripId" in case.path_parameters:
        case.path_parameters["tripId"] = trip_id
    if "tripId" in case.query:
        case.query.update(tripId=trip_id, documentId="document-1")
    if case.path == "/trips/sync" and case.body["trips"]:
        case.body["trips"][0].update(tripId=trip_id, cursor=None)


@schema.parametrize()
@hypothesis.settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_no_request_gets_a_server_error(case, server_url, http_session, trip_id, owner_headers):
    if case.meta.generation.mode.is_positive:
        use_existing_ids(case, trip_id)

    case.call_and_validate(
        base_url=server_url,
        session=http_session,
        headers=owner_headers,
        checks=[not_a_server_error],
    )
