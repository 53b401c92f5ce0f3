"""Applies one trip's pushed changes, under the trip's row lock."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.sync.conflicts import (
    PRIVATE_TYPES,
    Record,
    RejectionCode,
    build_conflict_copy,
    find_rejection,
    get_revision_id,
    should_store,
)
from slowboat.sync.record_schemas import SyncRecord
from slowboat.sync.repository import get_records, register_note_revision, store_records
from slowboat.sync.schemas import Rejection, TripSyncRequest
from slowboat.sync.state import SyncState
from slowboat.trips.models import Membership
from slowboat.trips.state import TripState


@dataclass
class PushResult:
    accepted: dict[str, Record] = field(default_factory=dict)
    # The stored record for each change that lost, which can precede the device's cursor.
    winners: dict[str, Record] = field(default_factory=dict)
    rejections: list[Rejection] = field(default_factory=list)

    @property
    def deleted_document_ids(self) -> list[str]:
        records = self.accepted.values()
        return [record.id for record in records if record.type == "document" and not record.data]


def build_record(change: SyncRecord, user_id: UUID) -> Record:
    return Record(
        type=change.type,
        id=change.id,
        updated_at=change.updated_at,
        data=change.data.model_dump() if change.data else None,
        private_user_id=user_id if change.type in PRIVATE_TYPES else None,
    )


async def find_new_conflict_copy(
    session: AsyncSession, trip_id: str, note: Record, stored: Record | None
) -> Record | None:
    if not await register_note_revision(session, trip_id, get_revision_id(note)):
        return None
    copy = build_conflict_copy(note, stored)
    if copy is None or await get_records(session, trip_id, [copy.id]):
        return None
    return copy


async def resolve_changes(
    session: AsyncSession, state: SyncState, request: TripSyncRequest, user_id: UUID
) -> PushResult:
    trip_id = request.trip_id
    current = dict(state.stored_records)
    result = PushResult()

    for index, change in enumerate(request.changes):
        if change is None:
            result.rejections.append(Rejection(index=index, code=RejectionCode.INVALID))
            continue
        record = build_record(change, user_id)
        stored = current.get(record.id)
        if code := find_rejection(record, stored, trip_id=trip_id, user_id=user_id):
            result.rejections.append(Rejection(index=index, code=code))
            continue

        if record.type == "note":
            copy = await find_new_conflict_copy(session, trip_id, record, stored)
            if copy is not None and copy.id not in current:
                current[copy.id] = result.accepted[copy.id] = copy
        if should_store(record, stored):
            current[record.id] = result.accepted[record.id] = record
            result.winners.pop(record.id, None)
        else:
            result.winners[record.id] = current[record.id]
    return result


def add_name_only_member(
    session: AsyncSession, state: TripState, member_id: str, *, is_removed: bool, now: datetime
) -> None:
    # A companion added offline beyond the limit is stored as removed, so their expenses balance.
    membership = Membership(
        trip_id=state.trip.id,
        member_id=member_id,
        joined_at=state.get_next_join_time(now),
        removed_at=now if is_removed or state.is_full else None,
    )
    session.add(membership)
    state.memberships.append(membership)


async def push_changes(
    session: AsyncSession, state: SyncState, request: TripSyncRequest, user_id: UUID, now: datetime
) -> PushResult:
    result = await resolve_changes(session, state, request, user_id)
    records = result.accepted.values()
    await store_records(session, state.trip, records, state.active_user_ids)

    for record in records:
        if record.type == "member" and state.find_by_member(record.id) is None:
            is_removed = record.id in request.removed_member_ids
            add_name_only_member(session, state, record.id, is_removed=is_removed, now=now)
    return result
