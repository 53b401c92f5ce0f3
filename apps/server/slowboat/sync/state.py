"""What the sync of one trip reads before it applies the pushed changes."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlmodel import and_, bindparam, col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.clock import to_epoch_ms
from slowboat.database import execute_statement
from slowboat.sync.conflicts import Record
from slowboat.sync.models import RecordRow
from slowboat.sync.repository import HAS_RECORD_ID, RECORD_COLUMNS
from slowboat.sync.schemas import SyncMembership, TripSyncRequest
from slowboat.trips.models import Membership, Trip
from slowboat.trips.state import find_trip

# One statement for both saves a push a round trip. Records join only the caller's membership, so
# each is returned once.
SELECT_RECORDS_AND_MEMBERSHIPS = (
    select(*RECORD_COLUMNS, Membership)
    .outerjoin_from(
        Membership,
        RecordRow,
        and_(
            Membership.user_id == bindparam("user_id"),
            RecordRow.trip_id == Membership.trip_id,
            HAS_RECORD_ID,
        ),
    )
    .where(col(Membership.trip_id) == bindparam("trip_id"))
    .order_by(col(Membership.joined_at))
)


@dataclass
class SyncState:
    trip: Trip
    memberships: list[SyncMembership]
    # The records that the request's changes name, by id, private ones included.
    stored_records: dict[str, Record]

    @property
    def active_user_ids(self) -> list[UUID]:
        active_memberships = (member for member in self.memberships if member.removed_at is None)
        return [member.user_id for member in active_memberships if member.user_id]

    def find_by_user(self, user_id: UUID) -> SyncMembership | None:
        return next((member for member in self.memberships if member.user_id == user_id), None)


def serialize_membership(membership: Membership | Row[Any]) -> SyncMembership:
    return SyncMembership(
        member_id=membership.member_id,
        user_id=membership.user_id,
        role=membership.role,
        joined_at=to_epoch_ms(membership.joined_at),
        removed_at=to_epoch_ms(membership.removed_at) if membership.removed_at else None,
    )


async def load_sync_state(
    session: AsyncSession, request: TripSyncRequest, user_id: UUID
) -> SyncState | None:
    """Take the trip's row lock if `request` has changes, and read the rest once it is granted."""
    trip = await find_trip(session, request.trip_id, lock=bool(request.changes))
    if trip is None:
        return None
    record_ids = [change.id for change in request.changes if change]
    parameters = {"trip_id": trip.id, "user_id": user_id, "record_ids": record_ids}
    rows = (await execute_statement(session, SELECT_RECORDS_AND_MEMBERSHIPS, parameters)).all()
    membership_rows = {row.member_id: row for row in rows}
    records = {row.id: Record(*row[: len(RECORD_COLUMNS)]) for row in rows if row.id is not None}
    return SyncState(trip, [serialize_membership(row) for row in membership_rows.values()], records)
