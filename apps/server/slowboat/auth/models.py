from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str | None = None
    created_at: datetime


class EmailCode(SQLModel, table=True):
    """The latest sign-in code of an address."""

    __tablename__ = "email_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime
