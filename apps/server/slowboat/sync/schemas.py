from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from slowboat.schemas import EntityId, Schema
from slowboat.sync.conflicts import RejectionCode
from slowboat.sync.record_schemas import SyncRecord
from slowboat.trips.models import MemberRole

MAX_CHANGE_COUNT = 500
MAX_TRIP_COUNT = 50


def replace_invalid_change(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Turn an invalid change into None, so that it is rejected without failing its batch."""
    try:
        return handler(value)
    except ValidationError:
        return None


Change = Annotated[
    SyncRecord | None, WrapValidator(replace_invalid_change, json_schema_input_type=SyncRecord)
]


class TripSyncRequest(Schema):
    trip_id: EntityId
    cursor: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,15}:[0-9a-z-]{1,64}$")] | None
    changes: Annotated[list[Change], Field(max_length=MAX_CHANGE_COUNT)]
    owner_member_id: EntityId | None = Field(
        default=None,
        description="With a null cursor, creates an unknown trip with the caller as this member.",
    )
    removed_member_ids: list[EntityId] = Field(
        default_factory=list,
        max_length=MAX_CHANGE_COUNT,
        description="Members in `changes` who start as removed if the server does not know them.",
    )


class SyncRequest(Schema):
    trips: Annotated[list[TripSyncRequest], Field(max_length=MAX_TRIP_COUNT)]

    @model_validator(mode="after")
    def validate_change_count(self) -> Self:
        change_count = sum(len(trip.changes) for trip in self.trips)
        if change_count > MAX_CHANGE_COUNT:
            raise ValueError(f"{change_count=} exceeds {MAX_CHANGE_COUNT=}")
        return self


class SyncMembership(Schema):
    member_id: str
    user_id: UUID | None
    role: MemberRole
    joined_at: int
    removed_at: int | None


class Rejection(Schema):
    index: int
    code: RejectionCode


class TripSyncSuccess(Schema):
    trip_id: str
    status: Literal["ok"]
    cursor: str
    has_more: bool
    records: list[SyncRecord]
    memberships: list[SyncMembership]
    rejections: list[Rejection]


class TripSyncRefusal(Schema):
    trip_id: str
    status: Literal["reset", "removed", "deleted", "notFound"]


class SyncResponse(Schema):
    trip_ids: list[str] = Field(description="Every trip of which the caller is an active member.")
    trips: list[TripSyncSuccess | TripSyncRefusal]
