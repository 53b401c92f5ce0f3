import pytest

from tests.records import PRIVATE_RECORDS, build_tombstone

pytestmark = pytest.mark.parametrize("record", PRIVATE_RECORDS, ids=lambda record: record["type"])


async def test_private_record_reaches_its_creators_other_device(owner, sign_in, record):
    await owner.sync(record)

    second_device = await sign_in("owner")

    assert (await second_device.pull_records())[record["id"]] == record


async def test_private_record_is_hidden_from_the_trip_owner(owner, member, record):
    await member.sync(record)
    await member.sync(record | {"updatedAt": 2})

    assert record["id"] not in await owner.pull_records()


async def test_private_tombstone_is_hidden(owner, member, record):
    await member.sync(record)
    await member.sync(build_tombstone(record["type"], record["id"]))

    assert record["id"] not in await owner.pull_records()


async def test_losing_change_does_not_reveal_a_private_record(owner, member, record):
    await member.sync(record)

    result = await owner.sync(record | {"updatedAt": 0}, cursor=await owner.get_cursor())

    assert (result["records"], result["rejections"]) == ([], [{"index": 0, "code": "forbidden"}])


async def test_another_member_cannot_delete_a_private_record(owner, member, record):
    await member.sync(record)

    await owner.sync(build_tombstone(record["type"], record["id"]))

    assert (await member.pull_records())[record["id"]] == record
