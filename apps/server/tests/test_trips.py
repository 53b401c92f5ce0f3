from sqlmodel import select

from slowboat.sync.models import RecordRow
from tests.records import build_item, build_member, build_trip
from tests.user_client import get_error


async def transfer_ownership(client, member_id):
    return await client.put("/trips/trip-1/owner", json={"memberId": member_id})


async def test_departed_member_is_told_removed(member):
    await member.post("/trips/trip-1/leave")

    assert await member.sync() == {"tripId": "trip-1", "status": "removed"}


async def test_removed_member_no_longer_discovers_the_trip(owner, member):
    await owner.remove_member("member")

    assert await member.list_trip_ids() == []


async def test_removed_member_cannot_write(owner, member):
    await owner.remove_member("member")

    await member.sync(build_item())

    assert "item-1" not in await owner.pull_records()


async def test_owner_cannot_leave(owner):
    assert get_error(await owner.post("/trips/trip-1/leave")) == (409, "ownerCannotLeave")


async def test_owner_cannot_remove_themselves(owner):
    assert get_error(await owner.remove_member("owner")) == (409, "ownerCannotLeave")


async def test_removing_an_unknown_member_is_refused(owner):
    assert get_error(await owner.remove_member("unknown")) == (404, "memberNotFound")


async def test_transfer_swaps_the_roles(owner, member):
    await transfer_ownership(owner, "member")

    memberships = await owner.pull_memberships()
    assert (memberships["owner"]["role"], memberships["member"]["role"]) == ("member", "owner")


async def test_transfer_to_oneself_keeps_the_owner(owner):
    await transfer_ownership(owner, "owner")

    assert (await owner.pull_memberships())["owner"]["role"] == "owner"


async def test_transfer_to_a_name_only_member_is_refused(owner):
    await owner.sync(build_member("linh"))

    assert get_error(await transfer_ownership(owner, "linh")) == (409, "memberHasNoAccount")


async def test_members_of_a_deleted_trip_are_told_deleted(owner, member):
    await owner.delete("/trips/trip-1")

    assert await member.sync() == {"tripId": "trip-1", "status": "deleted"}


async def test_deleting_a_trip_erases_its_records(owner, session):
    await owner.delete("/trips/trip-1")

    assert (await session.exec(select(RecordRow))).all() == []


async def test_second_phone_cannot_recreate_a_deleted_trip(owner):
    await owner.delete("/trips/trip-1")

    result = await owner.sync(build_trip(), ownerMemberId="owner")

    assert result == {"tripId": "trip-1", "status": "deleted"}


async def test_owner_member_id_does_not_take_over_an_existing_trip(owner, non_member):
    result = await non_member.sync(build_trip(), ownerMemberId="owner")

    assert result == {"tripId": "trip-1", "status": "notFound"}


async def test_thirteenth_member_added_offline_is_stored_as_removed(owner):
    result = await owner.sync(*(build_member(f"companion-{index}") for index in range(12)))

    removed_ids = [member["memberId"] for member in result["memberships"] if member["removedAt"]]
    assert removed_ids == ["companion-11"]


async def test_removed_member_ids_cannot_remove_a_known_member(member):
    await member.sync(build_member("owner", 2), removedMemberIds=["owner"])

    assert (await member.pull_memberships())["owner"]["removedAt"] is None


async def test_offline_rename_keeps_the_access_of_a_member_who_has_joined(owner, member):
    await owner.sync(build_member("member", 2, displayName="Linh"))

    assert await member.list_trip_ids() == ["trip-1"]


async def test_members_pushed_together_keep_their_order(owner):
    await owner.sync(build_member("tom"), build_member("linh"))

    memberships = sorted((await owner.sync())["memberships"], key=lambda member: member["joinedAt"])
    assert [member["memberId"] for member in memberships] == ["owner", "tom", "linh"]
