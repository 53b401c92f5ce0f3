from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Upload(SQLModel, table=True):
    """The file of a `document` record. `file_id` is its name in the document directory."""

    trip_id: str = Field(foreign_key="trip.id", primary_key=True)
    document_id: str = Field(primary_key=True, index=True)
    file_id: UUID = Field(unique=True)
    mime_type: str
    size_bytes: int
    created_at: datetime
