"""Queries on a trip's records and commits. Writers hold the trip's row lock and commit."""

import secrets
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from itertools import starmap
from uuid import UUID

import orjson
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.clock import to_epoch_ms
from slowboat.database import execute_sql, fetch_rows
from slowboat.sync.conflicts import Record
from slowboat.sync.events import NOTIFY_USERS, build_notification_payload
from slowboat.sync.models import NoteRevision, RecordRow, TripCommit
from slowboat.sync.record_data import MAX_SAFE_INTEGER
from slowboat.trips.state import Trip, TripState

PAGE_SIZE = 1000

SELECT_RECORDS = """
    SELECT type, id, updated_at, data, private_user_id FROM trip_record WHERE trip_id = %(trip_id)s
"""
SELECT_RECORDS_BY_ID = f"{SELECT_RECORDS} AND id = ANY(%(ids)s)"
SELECT_RECORDS_BY_TYPE = f"{SELECT_RECORDS} AND type = %(type)s"

# A reader holds no lock, so versions above `trip_version` belong to a commit that it has not seen.
SELECT_PAGE = """
    SELECT type, id, updated_at, data::text, version
    FROM trip_record
    WHERE trip_id = %(trip_id)s
      AND version > %(after_version)s
      AND version <= %(trip_version)s
      AND (private_user_id IS NULL OR private_user_id = %(user_id)s)
    ORDER BY version
    LIMIT %(row_limit)s
"""

STORE_COMMIT = f"""
    WITH stored_records AS (
        INSERT INTO trip_record
        SELECT * FROM jsonb_populate_recordset(NULL::trip_record, %(rows_json)s::jsonb)
        ON CONFLICT (trip_id, id) DO UPDATE
        SET data = excluded.data, updated_at = excluded.updated_at, version = excluded.version
    ), stored_trip AS (
        UPDATE trip SET version = %(version)s, commit_id = %(commit_id)s WHERE id = %(trip_id)s
        RETURNING id, commit_id
    ), stored_commit AS (
        INSERT INTO trip_commit (trip_id, id) SELECT id, commit_id FROM stored_trip
    )
    {NOTIFY_USERS}
"""


@dataclass(frozen=True)
class EncodedRecord:
    """A record whose `data` stays JSON text from the database to the response."""

    type: str
    id: str
    updated_at: int
    data_json: str | None


@dataclass(frozen=True)
class Page:
    records: list[EncodedRecord]
    end_version: int
    has_more: bool


def generate_commit_id() -> str:
    return secrets.token_hex(8)


async def has_commit(session: AsyncSession, trip: Trip, commit_id: str) -> bool:
    if commit_id == trip.commit_id:
        return True
    return await session.get(TripCommit, (trip.id, commit_id)) is not None


async def get_records(
    session: AsyncSession, trip_id: str, record_ids: Collection[str]
) -> dict[str, Record]:
    """Return the stored records among `record_ids` by id, private ones included."""
    if not record_ids:
        return {}
    rows = await fetch_rows(session, SELECT_RECORDS_BY_ID, trip_id=trip_id, ids=list(record_ids))
    return {record.id: record for record in starmap(Record, rows)}


async def list_records(session: AsyncSession, trip_id: str, record_type: str) -> list[Record]:
    rows = await fetch_rows(session, SELECT_RECORDS_BY_TYPE, trip_id=trip_id, type=record_type)
    return [Record(*row) for row in rows]


async def get_page(session: AsyncSession, trip: Trip, user_id: UUID, after_version: int) -> Page:
    """Return the records after `after_version` that `user_id` may see, in version order."""
    if after_version >= trip.version:
        return Page([], trip.version, has_more=False)
    rows = await fetch_rows(
        session,
        SELECT_PAGE,
        trip_id=trip.id,
        after_version=after_version,
        trip_version=trip.version,
        user_id=user_id,
        row_limit=PAGE_SIZE + 1,
    )
    has_more = len(rows) > PAGE_SIZE
    return Page(
        records=[EncodedRecord(*row[:-1]) for row in rows[:PAGE_SIZE]],
        end_version=rows[PAGE_SIZE - 1][-1] if has_more else trip.version,
        has_more=has_more,
    )


async def store_records(
    session: AsyncSession, state: TripState, records: Collection[Record]
) -> None:
    """Store `records` as one commit, and notify the users who may see any of them.

    Each record takes its own version, so a page can end anywhere.
    """
    if not records:
        return
    trip = state.trip
    rows = [
        vars(record) | {"trip_id": trip.id, "version": version}
        for version, record in enumerate(records, start=trip.version + 1)
    ]
    user_ids = {record.private_user_id for record in records if record.private_user_id}
    if any(record.private_user_id is None for record in records):
        user_ids.update(state.active_user_ids)
    trip.version += len(records)
    trip.commit_id = generate_commit_id()
    await execute_sql(
        session,
        STORE_COMMIT,
        rows_json=orjson.dumps(rows).decode(),
        trip_id=trip.id,
        version=trip.version,
        commit_id=trip.commit_id,
        payload=build_notification_payload(user_ids),
    )


async def store_member_name(
    session: AsyncSession, state: TripState, member_id: str, display_name: str, *, now: datetime
) -> None:
    stored = (await get_records(session, state.trip.id, [member_id])).get(member_id)
    if stored is not None and stored.type != "member":
        return
    # Like a device's edit, this one must be later than the version it replaces.
    updated_at = min(
        max(to_epoch_ms(now), stored.updated_at + 1 if stored else 0), MAX_SAFE_INTEGER
    )
    record = Record("member", member_id, updated_at, {"displayName": display_name})
    await store_records(session, state, [record])


async def register_note_revision(session: AsyncSession, trip_id: str, revision_id: str) -> bool:
    """Record `revision_id` and return whether it is new."""
    result = await session.exec(
        insert(NoteRevision)
        .values(trip_id=trip_id, id=revision_id)
        .on_conflict_do_nothing()
        .returning(col(NoteRevision.id))
    )
    return result.first() is not None


async def delete_trip_history(session: AsyncSession, trip_id: str) -> None:
    await session.exec(delete(RecordRow).where(col(RecordRow.trip_id) == trip_id))
    await session.exec(delete(TripCommit).where(col(TripCommit.trip_id) == trip_id))
    await session.exec(delete(NoteRevision).where(col(NoteRevision.trip_id) == trip_id))
