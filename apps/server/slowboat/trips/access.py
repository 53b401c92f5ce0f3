"""Authorization for routes that address one trip."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.auth.dependencies import CurrentUser
from slowboat.database import DatabaseSession
from slowboat.errors import ApiError, NotFoundError
from slowboat.schemas import EntityId
from slowboat.trips.models import MemberRole, Membership
from slowboat.trips.state import TripState, load_trip_state


class OwnerRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "ownerRequired"


@dataclass
class TripAccess(TripState):
    caller: Membership


async def authorize_member(
    session: AsyncSession, trip_id: str, user_id: UUID, *, lock: bool
) -> TripAccess:
    """Raise the same NotFoundError for an unknown trip as for a caller who is not a member."""
    state = await load_trip_state(session, trip_id, lock=lock)
    caller = state.find_by_user(user_id) if state else None
    if state is None or state.trip.deleted_at or caller is None or not caller.is_active:
        raise NotFoundError("The trip does not exist or the caller is not a member")
    return TripAccess(state.trip, state.memberships, caller)


async def lock_joined_trip(
    trip_id: Annotated[EntityId, Path(alias="tripId")], user: CurrentUser, session: DatabaseSession
) -> TripAccess:
    return await authorize_member(session, trip_id, user.id, lock=True)


JoinedTrip = Annotated[TripAccess, Depends(lock_joined_trip)]


async def lock_owned_trip(access: JoinedTrip) -> TripAccess:
    if access.caller.role != MemberRole.OWNER:
        raise OwnerRequiredError(f"member_id={access.caller.member_id} is not the trip's owner")
    return access


OwnedTrip = Annotated[TripAccess, Depends(lock_owned_trip)]
