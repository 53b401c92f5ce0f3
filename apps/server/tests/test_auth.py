import asyncio

import httpx
import jwt
import pytest
from pydantic import SecretStr
from sqlmodel import select

from slowboat.auth.models import EmailCode
from slowboat.main import create_app
from tests.user_client import get_error

EMAIL = "traveller@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/email-code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(client, mailer):
    await request_code(client)
    return mailer.codes_by_email[EMAIL]


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


async def test_code_yields_a_token_for_the_address(client, code):
    token = (await verify_code(client, code)).json()["accessToken"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "traveller@example.com"


async def test_address_is_trimmed_and_case_insensitive(client, code):
    response = await verify_code(client, code, " Traveller@EXAMPLE.com ")

    assert response.json()["user"]["email"] == "traveller@example.com"


async def test_second_sign_in_returns_the_same_account(sign_in):
    first, second = await sign_in("traveller"), await sign_in("traveller")

    assert (await first.get("/account")).json() == (await second.get("/account")).json()


@pytest.mark.parametrize(
    "email", ["", "traveller", "a@b", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"]
)
async def test_malformed_address_is_refused(client, email):
    assert get_error(await request_code(client, email)) == (422, "invalidRequest")


async def test_code_is_stored_hashed(session, code):
    stored = (await session.exec(select(EmailCode))).one()

    assert code not in stored.model_dump().values()


async def test_code_works_once_even_when_sent_concurrently(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_10_minutes(client, clock, code):
    clock.advance(minutes=10)

    assert get_error(await verify_code(client, code)) == (400, "codeExpired")


async def test_fifth_attempt_can_succeed(client, code, wrong_code):
    for _ in range(4):
        await verify_code(client, wrong_code)

    assert (await verify_code(client, code)).status_code == 200


async def test_sixth_attempt_fails_with_the_correct_code(client, code, wrong_code):
    for _ in range(5):
        await verify_code(client, wrong_code)

    assert get_error(await verify_code(client, code)) == (400, "codeExpired")


async def test_concurrent_guesses_share_the_five_attempts(client, wrong_code):
    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    assert [response.json()["code"] for response in responses].count("codeInvalid") == 5


async def test_sixth_code_request_gets_429_with_retry_after(client, clock):
    for _ in range(5):
        await request_code(client)
    clock.advance(minutes=4)

    response = await request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "360")


async def test_code_requests_resume_after_the_window(client, clock):
    for _ in range(6):
        await request_code(client)
    clock.advance(minutes=10)

    assert (await request_code(client)).status_code == 204


async def test_address_gets_20_codes_a_day(client, clock):
    status_codes = []
    for _ in range(21):
        status_codes.append((await request_code(client)).status_code)
        clock.advance(minutes=10)

    assert status_codes == [204] * 20 + [429]


async def test_one_ip_address_gets_300_codes_an_hour(client):
    responses = [await request_code(client, f"guest{index}@example.com") for index in range(301)]

    assert [response.status_code for response in responses] == [204] * 300 + [429]


async def test_workers_share_the_rate_limit(client, settings, mailer, clock):
    for _ in range(5):
        await request_code(client)
    second_worker = create_app(settings, mailer, clock=clock)
    transport = httpx.ASGITransport(second_worker)

    async with (
        second_worker.router.lifespan_context(second_worker),
        httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as second_client,
    ):
        assert get_error(await request_code(second_client)) == (429, "rateLimited")


@pytest.mark.parametrize(("day_count", "expected_status"), [(179, 200), (180, 401)])
async def test_token_lasts_180_days(non_member, clock, day_count, expected_status):
    clock.advance(days=day_count)

    assert (await non_member.get("/account")).status_code == expected_status


async def test_used_token_is_refused_after_the_secret_changes(owner, settings):
    settings.jwt_secret = SecretStr("another-secret-with-at-least-32-characters")

    assert get_error(await owner.get("/account")) == (401, "unauthorized")


async def test_deleted_account_cannot_sync(owner):
    await owner.delete("/account")

    response = await owner.post("/trips/sync", json={"trips": []})

    assert get_error(response) == (401, "unauthorized")


async def test_refreshed_token_has_a_full_lifetime(non_member, clock):
    clock.advance(days=170)
    token = (await non_member.post("/auth/refresh")).json()["accessToken"]
    clock.advance(days=170)

    response = await non_member.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_our_signature_is_refused(non_member, key, algorithm):
    user_id = (await non_member.get("/account")).json()["id"]
    token = jwt.encode({"sub": user_id, "exp": 2**32}, key, algorithm)

    response = await non_member.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")
