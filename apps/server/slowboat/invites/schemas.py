import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from slowboat.schemas import EntityId, Schema, constrain_text


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


class InviteResponse(Schema):
    code: str
    expires_at: datetime


class CurrentInviteResponse(Schema):
    invite: InviteResponse | None


class InviteCodeRequest(Schema):
    code: Annotated[str, constrain_text(64), AfterValidator(normalize_code)] = Field(
        description="Letter case, spaces and hyphens are ignored."
    )


class JoinRequest(InviteCodeRequest):
    member_id: EntityId | None = Field(default=None, description="A name-only member to claim.")


class JoinResponse(Schema):
    trip_id: str
    member_id: str


class UnclaimedMember(Schema):
    member_id: str
    display_name: str


class InvitePreview(Schema):
    trip_id: str
    trip_name: str
    start_date: str
    end_date: str
    countries: list[str]
    cover: str
    member_count: int
    is_member: bool = Field(description="The caller is already an active member.")
    is_full: bool = Field(description="Joining is possible only by claiming a name.")
    unclaimed_members: list[UnclaimedMember]
