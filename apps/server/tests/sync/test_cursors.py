import asyncio

from sqlmodel import text

from tests.records import build_document, build_item, build_member, build_trip

TRIP_TABLES = ("trip", "trip_commit", "trip_record", "membership", "invite", "upload")


async def back_up_trips(session):
    for table in TRIP_TABLES:
        await session.exec(text(f"CREATE TABLE backup_{table} AS TABLE {table}"))
    await session.commit()


async def restore_trips(session):
    for table in reversed(TRIP_TABLES):
        await session.exec(text(f"DELETE FROM {table}"))
    for table in TRIP_TABLES:
        await session.exec(text(f"INSERT INTO {table} TABLE backup_{table}"))
        await session.exec(text(f"DROP TABLE backup_{table}"))
    await session.commit()


async def test_pull_returns_only_records_after_the_cursor(owner, member):
    cursor = await member.get_cursor()
    await owner.sync(build_item())

    assert (await member.sync(cursor=cursor))["records"] == [build_item()]


async def test_push_with_a_current_cursor_returns_the_same_page_as_a_pull(owner):
    cursor = await owner.get_cursor()

    pushed = await owner.sync(build_item(), build_member("friend"), cursor=cursor)

    assert pushed["records"] == [build_item(), build_member("friend")]
    assert pushed == await owner.sync(cursor=cursor)


async def test_pages_cover_every_record_once(owner):
    for start in (0, 500, 1000):
        await owner.sync(*(build_item(f"item-{start + index}") for index in range(500)))

    first = await owner.sync()
    second = await owner.sync(cursor=first["cursor"])

    assert [(len(page["records"]), page["hasMore"]) for page in (first, second)] == [
        (1000, True),
        (502, False),
    ]
    assert len({record["id"] for record in first["records"] + second["records"]}) == 1502


async def test_12_concurrent_writers_each_receive_every_record(owner):
    start_cursor = await owner.get_cursor()
    barrier = asyncio.Barrier(12)

    async def write_and_count_records(writer_index):
        cursor, record_ids = start_cursor, set()
        for index in range(10):
            result = await owner.sync(build_item(f"item-{writer_index}-{index}"), cursor=cursor)
            cursor = result["cursor"]
            record_ids.update(record["id"] for record in result["records"])
        await barrier.wait()
        record_ids.update(record["id"] for record in (await owner.sync(cursor=cursor))["records"])
        return len(record_ids)

    assert await asyncio.gather(*map(write_and_count_records, range(12))) == [120] * 12


async def test_120_simultaneous_requests_share_the_connection_pool(owner):
    results = await asyncio.gather(*(owner.sync() for _ in range(120)))

    assert [result["status"] for result in results] == ["ok"] * 120


async def test_duplicate_creation_requests_create_one_trip(non_member):
    changes = [build_trip(), build_member("owner")]

    results = await asyncio.gather(
        *(non_member.sync(*changes, ownerMemberId="owner") for _ in range(3))
    )

    assert [len(result["memberships"]) for result in results] == [1, 1, 1]


async def test_refused_trip_does_not_affect_another_in_the_request(owner):
    trips = [
        {"tripId": trip_id, "cursor": None, "changes": [build_item()]}
        for trip_id in ("unknown", "trip-1")
    ]

    response = await owner.post("/trips/sync", json={"trips": trips})

    assert [trip["status"] for trip in response.json()["trips"]] == ["notFound", "ok"]


async def test_restore_is_detected_after_others_have_passed_the_version(owner, member, session):
    await back_up_trips(session)
    cursor = (await owner.sync(build_item()))["cursor"]
    await restore_trips(session)
    await member.sync(build_item("item-2"), build_item("item-3"))

    assert await owner.sync(cursor=cursor) == {"tripId": "trip-1", "status": "reset"}


async def test_cursor_from_before_the_backup_survives_a_restore(owner, session):
    cursor = await owner.get_cursor()
    await owner.sync(build_item())
    await back_up_trips(session)
    await restore_trips(session)

    assert (await owner.sync(cursor=cursor))["records"] == [build_item()]


async def test_restore_is_detected_when_only_an_upload_follows_the_backup(owner, session):
    await owner.sync(build_document())
    await back_up_trips(session)
    await owner.upload()
    cursor = await owner.get_cursor()
    await restore_trips(session)

    assert (await owner.sync(cursor=cursor))["status"] == "reset"
