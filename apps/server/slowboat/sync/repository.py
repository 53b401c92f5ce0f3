"""Queries on a trip's records and commits. Writers hold the trip's row lock and commit."""

import secrets
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from itertools import starmap
from uuid import UUID

import orjson
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import ARRAY, Text, bindparam, cast, col, delete, func, or_, true, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from slowboat.clock import to_epoch_ms
from slowboat.database import bind_json_rows, execute_statement, precompile_statement
from slowboat.sync.conflicts import Record
from slowboat.sync.events import NOTIFY_USERS, build_notification_payload
from slowboat.sync.models import NoteRevision, RecordRow, TripCommit
from slowboat.sync.record_data import MAX_SAFE_INTEGER
from slowboat.trips.models import Trip
from slowboat.trips.state import TripState

PAGE_SIZE = 1000

RECORD_COLUMNS = (
    col(RecordRow.type),
    col(RecordRow.id),
    col(RecordRow.updated_at),
    col(RecordRow.data),
    col(RecordRow.private_user_id),
)
SELECT_RECORDS = select(*RECORD_COLUMNS).where(col(RecordRow.trip_id) == bindparam("trip_id"))
SELECT_RECORDS_BY_TYPE = SELECT_RECORDS.where(col(RecordRow.type) == bindparam("type"))

RECORD_IDS = (
    func.unnest(bindparam("record_ids", type_=ARRAY(Text))).table_valued("id").render_derived()
)
# LIMIT forces one key lookup per id. With `id = ANY(...)`, a cached plan can scan the whole trip.
RECORD_BY_ID = SELECT_RECORDS.where(col(RecordRow.id) == RECORD_IDS.c.id).limit(1).lateral()
SELECT_RECORDS_BY_ID = select(RECORD_BY_ID).join_from(RECORD_IDS, RECORD_BY_ID, true())

SELECT_PAGE = (
    select(
        col(RecordRow.type),
        col(RecordRow.id),
        col(RecordRow.updated_at),
        cast(RecordRow.data, Text),
        col(RecordRow.version),
    )
    .where(
        col(RecordRow.trip_id) == bindparam("trip_id"),
        col(RecordRow.version) > bindparam("after_version"),
        # A reader holds no lock, so a greater version belongs to a commit that it has not seen.
        col(RecordRow.version) <= bindparam("trip_version"),
        or_(
            col(RecordRow.private_user_id).is_(None),
            col(RecordRow.private_user_id) == bindparam("user_id"),
        ),
    )
    .order_by(col(RecordRow.version))
    .limit(bindparam("row_limit"))
)


def build_commit_statement() -> SelectOfScalar[None]:
    """Return one statement that stores records, advances their trip and notifies its users."""
    rows = bind_json_rows(RecordRow, "rows_json")
    insert_records = insert(RecordRow).from_select(rows.c.keys(), rows.select())
    stored_records = insert_records.on_conflict_do_update(
        index_elements=[RecordRow.trip_id, RecordRow.id],
        set_={name: insert_records.excluded[name] for name in ("data", "updated_at", "version")},
    ).cte("stored_records")
    updated_trip = (
        update(Trip)
        .where(col(Trip.id) == bindparam("trip_id"))
        .values(version=bindparam("new_version"), commit_id=bindparam("new_commit_id"))
        .returning(col(Trip.id), col(Trip.commit_id))
        .cte("updated_trip")
    )
    inserted_commit = (
        insert(TripCommit)
        .from_select(["trip_id", "id"], updated_trip.select())
        .cte("inserted_commit")
    )
    return NOTIFY_USERS.add_cte(stored_records, inserted_commit)


STORE_COMMIT = precompile_statement(build_commit_statement())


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
    parameters = {"trip_id": trip_id, "record_ids": list(record_ids)}
    rows = await execute_statement(session, SELECT_RECORDS_BY_ID, parameters)
    return {record.id: record for record in starmap(Record, rows)}


async def list_records(session: AsyncSession, trip_id: str, record_type: str) -> list[Record]:
    parameters = {"trip_id": trip_id, "type": record_type}
    rows = await execute_statement(session, SELECT_RECORDS_BY_TYPE, parameters)
    return [Record(*row) for row in rows]


async def get_page(session: AsyncSession, trip: Trip, user_id: UUID, after_version: int) -> Page:
    """Return the records after `after_version` that `user_id` may see, in version order."""
    if after_version >= trip.version:
        return Page([], trip.version, has_more=False)
    parameters = {
        "trip_id": trip.id,
        "after_version": after_version,
        "trip_version": trip.version,
        "user_id": user_id,
        "row_limit": PAGE_SIZE + 1,
    }
    rows = (await execute_statement(session, SELECT_PAGE, parameters)).all()
    has_more = len(rows) > PAGE_SIZE
    return Page(
        records=[EncodedRecord(*row[:-1]) for row in rows[:PAGE_SIZE]],
        end_version=rows[PAGE_SIZE - 1][-1] if has_more else trip.version,
        has_more=has_more,
    )


async def store_records(
    session: AsyncSession, trip: Trip, records: Collection[Record], active_user_ids: list[UUID]
) -> None:
    """Store `records` as one commit, and notify the users who may see any of them.

    Each record takes its own version, so a page can end anywhere.
    """
    if not records:
        return
    rows = [
        vars(record) | {"trip_id": trip.id, "version": version}
        for version, record in enumerate(records, start=trip.version + 1)
    ]
    user_ids = {record.private_user_id for record in records if record.private_user_id}
    if any(record.private_user_id is None for record in records):
        user_ids.update(active_user_ids)
    version, commit_id = trip.version + len(records), generate_commit_id()
    parameters = {
        "trip_id": trip.id,
        "rows_json": orjson.dumps(rows).decode(),
        "new_version": version,
        "new_commit_id": commit_id,
        "payload": build_notification_payload(user_ids),
    }
    await execute_statement(session, STORE_COMMIT, parameters)
    # An assignment would make the session repeat the statement's UPDATE of the trip.
    set_committed_value(trip, "version", version)
    set_committed_value(trip, "commit_id", commit_id)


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
    await store_records(session, state.trip, [record], state.active_user_ids)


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
