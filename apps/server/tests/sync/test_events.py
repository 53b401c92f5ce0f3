import asyncio

import psycopg
import pytest
from sqlmodel import text

from tests.records import PRIVATE_RECORDS, build_document, build_item

CHANGED_EVENT = b"event: changed\ndata: {}\n\n"
LISTENER_FILTER = (
    "datname = current_database() AND query = 'LISTEN trip_changed' AND state = 'idle'"
)


@pytest.fixture
async def stream(member, connect, session):
    """The member's event stream, opened once the worker's listener is connected."""
    listener_query = text(f"SELECT pid FROM pg_stat_activity WHERE {LISTENER_FILTER}")
    while not (await session.exec(listener_query)).first():
        await session.rollback()
        await asyncio.sleep(0.05)
    await session.rollback()
    async with (await connect(member)).stream("GET", "/events") as response:
        yield response.aiter_raw()


async def test_stream_starts_with_an_event(stream):
    assert await anext(stream) == CHANGED_EVENT


async def test_write_reaches_another_members_stream(owner, stream):
    await anext(stream)

    await owner.sync(build_item())

    assert await anext(stream) == CHANGED_EVENT


async def test_removal_reaches_the_removed_members_stream(owner, stream):
    await anext(stream)

    await owner.remove_member("member")

    assert await anext(stream) == CHANGED_EVENT


async def test_open_stream_holds_no_pooled_connection(stream, session):
    await anext(stream)

    assert session.bind.pool.checkedout() == 0


async def test_streams_are_woken_after_the_listener_reconnects(stream, session):
    await anext(stream)

    await session.exec(
        text(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}")
    )

    assert await anext(stream) == CHANGED_EVENT


async def test_private_write_notifies_only_its_creator(owner, member, database_url):
    owner_id = (await owner.get("/account")).json()["id"]
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute("LISTEN trip_changed")

        await owner.sync(*PRIVATE_RECORDS)

        notifications = connection.notifies(timeout=30, stop_after=1)
        assert [notification.payload async for notification in notifications] == [owner_id]


async def test_upload_reaches_another_members_stream(owner, stream):
    await anext(stream)
    await owner.sync(build_document())
    await anext(stream)

    await owner.upload()

    assert await anext(stream) == CHANGED_EVENT
