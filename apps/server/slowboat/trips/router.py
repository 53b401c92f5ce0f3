from typing import Annotated

from fastapi import APIRouter, Path, status

from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.schemas import EntityId
from slowboat.settings import AppSettings
from slowboat.trips import service
from slowboat.trips.access import JoinedTrip, OwnedTrip
from slowboat.trips.schemas import TransferOwnershipRequest

router = APIRouter(prefix="/trips/{tripId}", tags=["trips"])


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_trip(
    access: OwnedTrip, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> None:
    """Erase the trip's records and files. Other members keep a read-only copy."""
    await service.delete_trip(
        session, access, document_directory=settings.document_directory, now=now
    )


@router.post("/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_trip(access: JoinedTrip, session: DatabaseSession, now: RequestTime) -> None:
    """Error code: `ownerCannotLeave`."""
    await service.end_membership(session, access, access.caller, now=now)


@router.delete("/members/{memberId}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(
    member_id: Annotated[EntityId, Path(alias="memberId")],
    access: OwnedTrip,
    session: DatabaseSession,
    now: RequestTime,
) -> None:
    """Removing a member who has an account also revokes the invite.

    Error codes: `memberNotFound`, `ownerCannotLeave`.
    """
    await service.remove_member(session, access, member_id, now=now)


@router.put("/owner", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_ownership(
    body: TransferOwnershipRequest, access: OwnedTrip, session: DatabaseSession
) -> None:
    """Error codes: `memberNotFound`, `memberHasNoAccount`."""
    await service.transfer_ownership(session, access, body.member_id)
