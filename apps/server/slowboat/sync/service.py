"""Push and pull for `POST /trips/sync`."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.documents.storage import delete_files, delete_uploads
from slowboat.sync.caller import Caller
from slowboat.sync.encoding import SyncResult, TripResult, encode_record, serialize_membership
from slowboat.sync.models import TripCommit
from slowboat.sync.push import push_changes
from slowboat.sync.repository import Page, generate_commit_id, get_page, has_commit
from slowboat.sync.schemas import (
    SyncRequest,
    TripSyncRefusal,
    TripSyncRequest,
    TripSyncSuccess,
)
from slowboat.sync.state import load_sync_state
from slowboat.trips.models import MemberRole, Membership, Trip


async def create_trip_if_unknown(
    session: AsyncSession, trip_id: str, owner_member_id: str, user_id: UUID, now: datetime
) -> None:
    commit_id = generate_commit_id()
    inserted = await session.exec(
        insert(Trip)
        .values(id=trip_id, version=0, commit_id=commit_id)
        .on_conflict_do_nothing()
        .returning(col(Trip.id))
    )
    if inserted.first() is None:
        return
    session.add(TripCommit(trip_id=trip_id, id=commit_id))
    session.add(
        Membership(
            trip_id=trip_id,
            member_id=owner_member_id,
            user_id=user_id,
            role=MemberRole.OWNER,
            joined_at=now,
        )
    )
    await session.flush()


async def sync_trip(
    session: AsyncSession,
    request: TripSyncRequest,
    user_id: UUID,
    document_directory: Path,
    now: datetime,
) -> TripResult | TripSyncRefusal:
    trip_id = request.trip_id
    if request.owner_member_id is not None and request.cursor is None:
        await create_trip_if_unknown(session, trip_id, request.owner_member_id, user_id, now)

    state = await load_sync_state(session, request, user_id)
    caller = state.find_by_user(user_id) if state else None
    if state is None or caller is None:
        return TripSyncRefusal(trip_id=trip_id, status="notFound")
    if not caller.is_active:
        return TripSyncRefusal(trip_id=trip_id, status="removed")
    if state.trip.deleted_at is not None:
        return TripSyncRefusal(trip_id=trip_id, status="deleted")

    after_version = 0
    if request.cursor is not None:
        version_text, commit_id = request.cursor.split(":")
        if not await has_commit(session, state.trip, commit_id):
            return TripSyncRefusal(trip_id=trip_id, status="reset")
        after_version = int(version_text)

    is_cursor_current = after_version == state.trip.version
    push = await push_changes(session, state, request, user_id, now)
    file_ids = await delete_uploads(session, trip_id, push.deleted_document_ids)
    if is_cursor_current:
        # Only this push follows the cursor, so the page needs no query.
        page = Page(
            list(map(encode_record, push.accepted.values())), state.trip.version, has_more=False
        )
    else:
        page = await get_page(session, state.trip, user_id, after_version)
    await session.commit()
    await delete_files(document_directory, file_ids)

    records = {record.id: record for record in page.records}
    records.update({record.id: encode_record(record) for record in push.winners.values()})
    success = TripSyncSuccess(
        trip_id=trip_id,
        status="ok",
        cursor=f"{page.end_version}:{state.trip.commit_id}",
        has_more=page.has_more,
        records=[],
        memberships=[serialize_membership(membership) for membership in state.memberships],
        rejections=push.rejections,
    )
    return TripResult(success, list(records.values()))


async def sync_trips(
    session: AsyncSession,
    request: SyncRequest,
    caller: Caller,
    *,
    document_directory: Path,
    now: datetime,
) -> SyncResult:
    trip_ids = set(caller.trip_ids)
    results = []
    for trip_request in request.trips:
        result = await sync_trip(session, trip_request, caller.user_id, document_directory, now)
        results.append(result)
        # A trip's result is more recent than `trip_ids`.
        if isinstance(result, TripSyncRefusal) and result.status != "reset":
            trip_ids.discard(trip_request.trip_id)
        else:
            trip_ids.add(trip_request.trip_id)
        if isinstance(result, TripSyncRefusal):
            # Ends the transaction, so that a request never holds two trip locks.
            await session.rollback()
    return SyncResult(sorted(trip_ids), results)
