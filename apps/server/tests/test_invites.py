import asyncio
import re

import pytest

from tests.records import build_member
from tests.user_client import get_error

CURRENT_INVITE_PATH = "/trips/trip-1/invites/current"


@pytest.fixture
async def code(owner):
    return await owner.create_invite()


async def add_companions(owner, count):
    await owner.sync(*(build_member(f"companion-{index}") for index in range(count)))


async def test_code_has_8_unambiguous_characters(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", code)


async def test_current_invite_is_readable(owner, code):
    response = await owner.get(CURRENT_INVITE_PATH)

    assert response.json() == {"invite": {"code": code, "expiresAt": "2027-03-08T12:00:00Z"}}


async def test_expired_invite_is_not_current(owner, code, clock):
    clock.advance(days=7)

    assert (await owner.get(CURRENT_INVITE_PATH)).json() == {"invite": None}


async def test_invite_needs_the_trip_record(non_member):
    await non_member.sync(ownerMemberId="owner")

    assert get_error(await non_member.post("/trips/trip-1/invites")) == (409, "tripNotSynced")


async def test_preview_names_the_trip_and_its_unclaimed_members(owner, non_member, code):
    await owner.sync(build_member("linh"), build_member("gone"), removedMemberIds=["gone"])

    preview = (await non_member.post("/invites/preview", json={"code": code})).json()

    assert preview["tripName"] == "Hanoi loop"
    assert preview["unclaimedMembers"] == [{"memberId": "linh", "displayName": "Linh"}]


async def test_preview_does_not_join(non_member, code):
    await non_member.post("/invites/preview", json={"code": code})

    assert await non_member.list_trip_ids() == []


async def test_join_ignores_case_spaces_and_hyphens(non_member, code):
    await non_member.join(f" {code[:4]} - {code[4:]}\n".lower())

    assert await non_member.list_trip_ids() == ["trip-1"]


async def test_join_adds_a_member_with_the_display_name(owner, non_member, code):
    await non_member.patch("/account", json={"displayName": "Linh"})

    member_id = (await non_member.join(code)).json()["memberId"]

    assert (await owner.pull_records())[member_id]["data"] == {"displayName": "Linh"}


async def test_repeated_join_adds_one_member(owner, non_member, code):
    await asyncio.gather(non_member.join(code), non_member.join(code))

    assert len(await owner.pull_memberships()) == 2


@pytest.mark.parametrize("member_id", ["owner", "gone", "unknown"])
async def test_only_an_active_name_only_member_can_be_claimed(owner, non_member, code, member_id):
    await owner.sync(build_member("gone"), removedMemberIds=["gone"])

    assert get_error(await non_member.join(code, member_id)) == (409, "memberUnavailable")


async def test_name_can_be_claimed_in_a_full_trip(owner, non_member, code):
    await add_companions(owner, 11)

    response = await non_member.join(code, "companion-3")

    assert response.json() == {"tripId": "trip-1", "memberId": "companion-3"}


async def test_removed_members_do_not_count_toward_12(owner, non_member, code):
    await add_companions(owner, 11)
    await owner.remove_member("companion-0")

    assert (await non_member.join(code)).status_code == 200


async def test_simultaneous_joins_never_exceed_12(sign_in, code):
    clients = [await sign_in(f"guest{index}") for index in range(16)]

    responses = await asyncio.gather(*(client.join(code) for client in clients))

    assert sorted(response.status_code for response in responses) == [200] * 11 + [409] * 5


async def test_code_expires_after_7_days(non_member, code, clock):
    clock.advance(days=7)

    assert get_error(await non_member.join(code)) == (404, "inviteNotFound")


async def test_revoked_code_is_refused(owner, non_member, code):
    await owner.delete(CURRENT_INVITE_PATH)

    assert get_error(await non_member.join(code)) == (404, "inviteNotFound")


async def test_new_code_replaces_the_old_one(owner, non_member, code):
    await owner.create_invite()

    assert get_error(await non_member.join(code)) == (404, "inviteNotFound")


async def test_removed_member_cannot_return_with_the_old_code(owner, member, code):
    await owner.remove_member("member")

    assert get_error(await member.join(code)) == (404, "inviteNotFound")


async def test_removed_member_returns_as_themselves_with_a_new_code(owner, member):
    await owner.remove_member("member")

    response = await member.join(await owner.create_invite())

    assert response.json()["memberId"] == "member"


async def test_departed_member_can_return_and_claim_another_name(owner, member, code):
    await owner.sync(build_member("linh"))
    await member.post("/trips/trip-1/leave")

    assert (await member.join(code, "linh")).json()["memberId"] == "linh"


async def test_10_wrong_guesses_block_even_the_correct_code(non_member, code):
    for _ in range(10):
        await non_member.post("/invites/preview", json={"code": "00000000"})

    response = await non_member.join(code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_correct_codes_do_not_count_as_guesses(non_member, code):
    for _ in range(10):
        await non_member.post("/invites/preview", json={"code": code})

    assert (await non_member.join(code)).status_code == 200
