from datetime import datetime

from sqlmodel import Field, SQLModel


class Invite(SQLModel, table=True):
    """A trip has at most one invite, which any number of people can use."""

    code: str = Field(primary_key=True)
    trip_id: str = Field(foreign_key="trip.id", unique=True)
    expires_at: datetime
