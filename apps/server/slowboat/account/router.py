from fastapi import APIRouter, status

from slowboat.account import service
from slowboat.account.schemas import UpdateAccountRequest
from slowboat.auth.dependencies import CurrentUser
from slowboat.auth.schemas import UserResponse
from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.settings import AppSettings

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(
    body: UpdateAccountRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> UserResponse:
    """Set the display name, also in every trip of which the caller is an active member."""
    await service.update_display_name(session, user, body.display_name, now=now)
    return UserResponse.model_validate(user)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> None:
    """Delete the address, name, private records, and shared passport and insurance documents.

    An owned trip passes to its earliest other member with an account, or is deleted if it has none.
    """
    await service.delete_account(
        session, user, document_directory=settings.document_directory, now=now
    )
