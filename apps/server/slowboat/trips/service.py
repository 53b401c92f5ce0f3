"""Membership changes and trip deletion. Every function expects the trip's row lock."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.documents.storage import delete_files, delete_uploads
from slowboat.errors import ConflictError, NotFoundError
from slowboat.invites.service import delete_invite
from slowboat.sync.events import notify_users
from slowboat.sync.repository import delete_trip_history
from slowboat.trips.access import TripAccess
from slowboat.trips.models import MemberRole, Membership
from slowboat.trips.state import TripState


class MemberNotFoundError(NotFoundError):
    code = "memberNotFound"


class OwnerCannotLeaveError(ConflictError):
    code = "ownerCannotLeave"


class MemberHasNoAccountError(ConflictError):
    code = "memberHasNoAccount"


async def end_membership(
    session: AsyncSession, state: TripState, membership: Membership, *, now: datetime
) -> None:
    if membership.role == MemberRole.OWNER:
        raise OwnerCannotLeaveError(
            f"member_id={membership.member_id} must transfer ownership or delete the trip"
        )
    await notify_users(session, state.active_user_ids)
    membership.removed_at = now
    await session.commit()


async def remove_member(
    session: AsyncSession, state: TripState, member_id: str, *, now: datetime
) -> None:
    membership = state.find_by_member(member_id)
    if membership is None:
        raise MemberNotFoundError(f"member_id={member_id} is not in the trip")
    if not membership.is_active:
        return
    if membership.user_id is not None:
        # The removed member knows the code, and could use it from another account.
        await delete_invite(session, state.trip.id)
    await end_membership(session, state, membership, now=now)


def replace_owner(owner: Membership, successor: Membership) -> None:
    owner.role = MemberRole.MEMBER
    successor.role = MemberRole.OWNER


async def transfer_ownership(session: AsyncSession, access: TripAccess, member_id: str) -> None:
    successor = access.find_by_member(member_id)
    if successor is None or not successor.is_active:
        raise MemberNotFoundError(f"member_id={member_id} is not an active member")
    if successor.user_id is None:
        raise MemberHasNoAccountError(f"member_id={member_id} has no account")
    replace_owner(access.caller, successor)
    await notify_users(session, access.active_user_ids)
    await session.commit()


async def erase_trip(session: AsyncSession, state: TripState, *, now: datetime) -> list[UUID]:
    """Erase a trip's content and return the ids of the files to delete after the commit.

    The trip and its memberships remain, so another device cannot create the trip again.
    """
    state.trip.deleted_at = now
    await delete_trip_history(session, state.trip.id)
    await delete_invite(session, state.trip.id)
    await notify_users(session, state.active_user_ids)
    return await delete_uploads(session, state.trip.id)


async def delete_trip(
    session: AsyncSession, state: TripState, *, document_directory: Path, now: datetime
) -> None:
    file_ids = await erase_trip(session, state, now=now)
    await session.commit()
    await delete_files(document_directory, file_ids)
