from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class RecordRow(SQLModel, table=True):
    """The latest state of one record. Null `data` is a tombstone."""

    __tablename__ = "trip_record"
    __table_args__ = (UniqueConstraint("trip_id", "version"),)

    trip_id: str = Field(foreign_key="trip.id", primary_key=True)
    id: str = Field(primary_key=True)
    type: str
    data: dict[str, Any] | None = Field(sa_type=JSONB(none_as_null=True))
    updated_at: int = Field(sa_type=BigInteger)
    version: int = Field(sa_type=BigInteger)
    private_user_id: UUID | None = Field(
        foreign_key="user_account.id", ondelete="CASCADE", index=True
    )


class TripCommit(SQLModel, table=True):
    """One row per write. A cursor that names an unknown commit is newer than a restored backup."""

    __tablename__ = "trip_commit"

    trip_id: str = Field(foreign_key="trip.id", primary_key=True)
    id: str = Field(primary_key=True)


class NoteRevision(SQLModel, table=True):
    """One row per note edit received, which tells a retried push from a concurrent edit."""

    __tablename__ = "note_revision"

    trip_id: str = Field(foreign_key="trip.id", primary_key=True)
    id: str = Field(primary_key=True)
