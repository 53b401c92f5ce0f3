"""Queries on a trip's records and commits. Writers hold the trip's row lock and commit."""

import secrets
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.clock import to_epoch_ms
from slowboat.sync.conflicts import Record
from slowboat.sync.models import NoteRevision, RecordRow, TripCommit
from slowboat.sync.record_data import MAX_SAFE_INTEGER
from slowboat.trips.models import Trip

PAGE_SIZE = 1000

# In the order of Record's fields. Plain rows load several times faster than ORM instances.
RECORD_COLUMNS = (
    col(RecordRow.type),
    col(RecordRow.id),
    col(RecordRow.updated_at),
    col(RecordRow.data),
    col(RecordRow.private_user_id),
)

INSERT_RECORD = insert(RecordRow)
UPSERT_RECORD = INSERT_RECORD.on_conflict_do_update(
    index_elements=["trip_id", "id"],
    set_={name: INSERT_RECORD.excluded[name] for name in ("data", "updated_at", "version")},
)


@dataclass(frozen=True)
class Page:
    records: list[Record]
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
    connection = await session.connection()
    rows = await connection.execute(
        select(*RECORD_COLUMNS).where(
            col(RecordRow.trip_id) == trip_id, col(RecordRow.id).in_(record_ids)
        )
    )
    return {row.id: Record(*row) for row in rows}


async def list_records(session: AsyncSession, trip_id: str, record_type: str) -> list[Record]:
    connection = await session.connection()
    rows = await connection.execute(
        select(*RECORD_COLUMNS).where(
            col(RecordRow.trip_id) == trip_id, col(RecordRow.type) == record_type
        )
    )
    return [Record(*row) for row in rows]


async def get_page(session: AsyncSession, trip: Trip, user_id: UUID, after_version: int) -> Page:
    """Return the records after `after_version` that `user_id` may see, in version order."""
    if after_version >= trip.version:
        return Page([], trip.version, has_more=False)
    version = col(RecordRow.version)
    private_user_id = col(RecordRow.private_user_id)
    connection = await session.connection()
    result = await connection.execute(
        select(*RECORD_COLUMNS, version)
        .where(
            col(RecordRow.trip_id) == trip.id,
            version > after_version,
            # A reader holds no lock, so later versions can belong to a commit after trip.commit_id.
            version <= trip.version,
            or_(private_user_id.is_(None), private_user_id == user_id),
        )
        .order_by(version)
        .limit(PAGE_SIZE + 1)
    )
    rows = result.all()
    has_more = len(rows) > PAGE_SIZE
    return Page(
        records=[Record(*row[:-1]) for row in rows[:PAGE_SIZE]],
        end_version=rows[PAGE_SIZE - 1].version if has_more else trip.version,
        has_more=has_more,
    )


async def store_records(session: AsyncSession, trip: Trip, records: Collection[Record]) -> None:
    """Store `records` as one commit. Each takes its own version, so a page can end anywhere."""
    if not records:
        return
    rows = [
        vars(record) | {"trip_id": trip.id, "version": version}
        for version, record in enumerate(records, start=trip.version + 1)
    ]
    connection = await session.connection()
    await connection.execute(UPSERT_RECORD, rows)
    trip.version += len(records)
    trip.commit_id = generate_commit_id()
    session.add(TripCommit(trip_id=trip.id, id=trip.commit_id))


async def store_member_name(
    session: AsyncSession, trip: Trip, member_id: str, display_name: str, *, now: datetime
) -> None:
    stored = (await get_records(session, trip.id, [member_id])).get(member_id)
    if stored is not None and stored.type != "member":
        return
    # Like a device's edit, this one must be later than the version it replaces.
    updated_at = min(
        max(to_epoch_ms(now), stored.updated_at + 1 if stored else 0), MAX_SAFE_INTEGER
    )
    record = Record("member", member_id, updated_at, {"displayName": display_name})
    await store_records(session, trip, [record])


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
