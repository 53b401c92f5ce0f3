"""What the sync of one trip reads before it applies the pushed changes."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Bundle
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.sync.conflicts import Record
from slowboat.sync.repository import SELECT_RECORDS_BY_ID
from slowboat.sync.schemas import TripSyncRequest
from slowboat.trips.models import Membership
from slowboat.trips.state import TripState, find_trip

STORED_RECORDS = SELECT_RECORDS_BY_ID.subquery()
STORED_RECORD: Bundle[Any] = Bundle("record", *STORED_RECORDS.c)
# One statement for both saves a push a round trip. Records join only the caller's membership, so
# each is returned once.
SELECT_MEMBERSHIPS_AND_RECORDS = (
    select(Membership, STORED_RECORD)
    .outerjoin(STORED_RECORDS, col(Membership.user_id) == bindparam("user_id"))
    .where(Membership.trip_id == bindparam("trip_id"))
    .order_by(col(Membership.joined_at))
    .execution_options(populate_existing=True)
)


@dataclass
class SyncState(TripState):
    # The records that the request's changes name, by id, private ones included.
    stored_records: dict[str, Record]


async def load_sync_state(
    session: AsyncSession, request: TripSyncRequest, user_id: UUID
) -> SyncState | None:
    """Take the trip's row lock if `request` has changes, and read the rest once it is granted."""
    trip = await find_trip(session, request.trip_id, lock=bool(request.changes))
    if trip is None:
        return None
    record_ids = [change.id for change in request.changes if change]
    parameters = {"trip_id": trip.id, "user_id": user_id, "record_ids": record_ids}
    rows = (await session.exec(SELECT_MEMBERSHIPS_AND_RECORDS, params=parameters)).all()
    memberships = {membership.member_id: membership for membership, _ in rows}
    records = {record.id: Record(*record) for _, record in rows if record.id is not None}
    return SyncState(trip, list(memberships.values()), records)
