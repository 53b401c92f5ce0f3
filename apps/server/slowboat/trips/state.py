"""A trip together with its memberships, optionally under the trip's row lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.trips.models import Membership, Trip

MAX_MEMBER_COUNT = 12

# populate_existing refreshes instances that the session loaded before it took the lock.
SELECT_TRIP = (
    select(Trip).where(Trip.id == bindparam("trip_id")).execution_options(populate_existing=True)
)
# FOR NO KEY UPDATE, which does not block foreign key checks.
LOCK_TRIP = SELECT_TRIP.with_for_update(key_share=True)
SELECT_MEMBERSHIPS = (
    select(Membership)
    .where(Membership.trip_id == bindparam("trip_id"))
    .order_by(col(Membership.joined_at))
    .execution_options(populate_existing=True)
)


@dataclass
class TripState:
    trip: Trip
    memberships: list[Membership]

    @property
    def active_memberships(self) -> list[Membership]:
        return [membership for membership in self.memberships if membership.is_active]

    @property
    def active_user_ids(self) -> list[UUID]:
        return [member.user_id for member in self.active_memberships if member.user_id]

    @property
    def is_full(self) -> bool:
        return len(self.active_memberships) >= MAX_MEMBER_COUNT

    def get_next_join_time(self, now: datetime) -> datetime:
        """Join times are distinct, so members added together keep their order on every device."""
        latest_time = max(membership.joined_at for membership in self.memberships)
        return max(now, latest_time + timedelta(milliseconds=1))

    def find_by_user(self, user_id: UUID) -> Membership | None:
        return next((member for member in self.memberships if member.user_id == user_id), None)

    def find_by_member(self, member_id: str) -> Membership | None:
        return next((member for member in self.memberships if member.member_id == member_id), None)


async def find_trip(session: AsyncSession, trip_id: str, *, lock: bool) -> Trip | None:
    trips = await session.exec(LOCK_TRIP if lock else SELECT_TRIP, params={"trip_id": trip_id})
    return trips.first()


async def list_memberships(session: AsyncSession, trip_id: str) -> list[Membership]:
    return list(await session.exec(SELECT_MEMBERSHIPS, params={"trip_id": trip_id}))


async def load_trip_state(session: AsyncSession, trip_id: str, *, lock: bool) -> TripState | None:
    """Load a trip and its memberships, oldest first.

    Every write to a trip passes `lock=True`, which makes version order equal commit order.
    Memberships are read after the lock is granted, so a concurrent removal is visible.
    """
    trip = await find_trip(session, trip_id, lock=lock)
    if trip is None:
        return None
    return TripState(trip, await list_memberships(session, trip_id))
