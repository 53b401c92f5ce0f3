from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class Trip(SQLModel, table=True):
    """The lock and version counter of a trip. Its name and dates are in its `trip` record."""

    id: str = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)
    commit_id: str
    deleted_at: datetime | None = None


class Membership(SQLModel, table=True):
    """Access to a trip. `user_id` is null for a companion who was added by name."""

    __table_args__ = (UniqueConstraint("user_id", "trip_id"),)

    trip_id: str = Field(foreign_key="trip.id", primary_key=True)
    member_id: str = Field(primary_key=True)
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="SET NULL")
    role: MemberRole = MemberRole.MEMBER
    joined_at: datetime
    removed_at: datetime | None = None

    @property
    def is_active(self) -> bool:
        return self.removed_at is None
