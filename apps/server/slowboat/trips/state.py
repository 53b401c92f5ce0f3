"""A trip together with its memberships, optionally under the trip's row lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.database import execute_sql, fetch_rows
from slowboat.trips.models import MemberRole

MAX_MEMBER_COUNT = 12

SELECT_TRIP = "SELECT id, version, commit_id, deleted_at FROM trip WHERE id = %(trip_id)s"
# Unlike FOR UPDATE, this lock does not block foreign key checks.
LOCK_TRIP = f"{SELECT_TRIP} FOR NO KEY UPDATE"
SELECT_MEMBERSHIPS = """
    SELECT member_id, joined_at, user_id, role, removed_at
    FROM membership WHERE trip_id = %(trip_id)s ORDER BY joined_at
"""
UPSERT_MEMBERSHIP = """
    INSERT INTO membership (trip_id, member_id, joined_at, user_id, role, removed_at)
    VALUES (%(trip_id)s, %(member_id)s, %(joined_at)s, %(user_id)s, %(role)s, %(removed_at)s)
    ON CONFLICT (trip_id, member_id) DO UPDATE
    SET user_id = excluded.user_id, role = excluded.role, removed_at = excluded.removed_at
"""


@dataclass
class Trip:
    id: str
    version: int
    commit_id: str
    deleted_at: datetime | None


@dataclass
class Membership:
    """A change reaches the database through `store_membership`."""

    trip_id: str
    member_id: str
    joined_at: datetime
    user_id: UUID | None = None
    role: MemberRole = MemberRole.MEMBER
    removed_at: datetime | None = None

    @property
    def is_active(self) -> bool:
        return self.removed_at is None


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


async def load_trip_state(session: AsyncSession, trip_id: str, *, lock: bool) -> TripState | None:
    """Load a trip and its memberships, oldest first.

    Every write to a trip passes `lock=True`, which makes version order equal commit order.
    Memberships are read after the lock is granted, so a concurrent removal is visible.
    """
    trip_rows = await fetch_rows(session, LOCK_TRIP if lock else SELECT_TRIP, trip_id=trip_id)
    if not trip_rows:
        return None
    membership_rows = await fetch_rows(session, SELECT_MEMBERSHIPS, trip_id=trip_id)
    memberships = [
        Membership(trip_id, member_id, joined_at, user_id, MemberRole[role], removed_at)
        for member_id, joined_at, user_id, role, removed_at in membership_rows
    ]
    return TripState(Trip(*trip_rows[0]), memberships)


async def store_membership(session: AsyncSession, membership: Membership) -> None:
    """Insert or update `membership`. The caller holds the trip's row lock and commits."""
    columns = vars(membership) | {"role": membership.role.name}
    await execute_sql(session, UPSERT_MEMBERSHIP, **columns)
