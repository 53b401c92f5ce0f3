"""Authenticates a sync request and lists the caller's trips, in one query."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import bindparam, col, func, select

from slowboat.auth.dependencies import TokenSubject, UnknownUserError
from slowboat.auth.models import User
from slowboat.database import DatabaseSession, execute_statement
from slowboat.trips.models import Membership, Trip

ACTIVE_TRIP_IDS = (
    select(Trip.id)
    .join(Membership)
    .where(
        Membership.user_id == User.id,
        col(Membership.removed_at).is_(None),
        col(Trip.deleted_at).is_(None),
    )
    .scalar_subquery()
)
SELECT_CALLER = select(User.id, func.array(ACTIVE_TRIP_IDS)).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    # The trips of which the user is an active member.
    trip_ids: list[str]


async def get_caller(user_id: TokenSubject, session: DatabaseSession) -> Caller:
    row = (await execute_statement(session, SELECT_CALLER, {"user_id": user_id})).first()
    if row is None:
        raise UnknownUserError(user_id)
    return Caller(*row)


SyncCaller = Annotated[Caller, Depends(get_caller)]
