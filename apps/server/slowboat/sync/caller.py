"""Authenticates a sync request and lists the caller's trips, in one query."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from slowboat.auth.dependencies import TokenSubject, UnknownUserError
from slowboat.database import DatabaseSession, fetch_rows

SELECT_CALLER = """
    SELECT id, ARRAY(
        SELECT trip.id FROM trip JOIN membership ON membership.trip_id = trip.id
        WHERE user_id = user_account.id AND removed_at IS NULL AND deleted_at IS NULL
    )
    FROM user_account WHERE id = %(user_id)s
"""


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    # The trips of which the user is an active member.
    trip_ids: list[str]


async def get_caller(user_id: TokenSubject, session: DatabaseSession) -> Caller:
    rows = await fetch_rows(session, SELECT_CALLER, user_id=user_id)
    if not rows:
        raise UnknownUserError(user_id)
    return Caller(*rows[0])


SyncCaller = Annotated[Caller, Depends(get_caller)]
