"""Changes to an account that reach into its trips."""

from dataclasses import replace
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.auth.models import EmailCode, User
from slowboat.documents.storage import delete_files, delete_uploads
from slowboat.sync.events import notify_users
from slowboat.sync.repository import list_records, store_member_name, store_records
from slowboat.trips.access import TripAccess
from slowboat.trips.models import MemberRole, Membership
from slowboat.trips.service import erase_trip, replace_owner
from slowboat.trips.state import load_trip_state

DELETED_MEMBER_NAME = "Former traveller"
PERSONAL_DOCUMENT_TYPES = frozenset({"passport", "insurance"})


async def lock_user_trips(session: AsyncSession, user_id: UUID) -> list[TripAccess]:
    """Lock each live trip that the user is or was in. Locking in id order prevents deadlock."""
    trip_ids = await session.exec(
        select(Membership.trip_id).where(Membership.user_id == user_id).order_by(Membership.trip_id)
    )
    trips = []
    for trip_id in trip_ids.all():
        state = await load_trip_state(session, trip_id, lock=True)
        if state and not state.trip.deleted_at and (caller := state.find_by_user(user_id)):
            trips.append(TripAccess(state.trip, state.memberships, caller))
    return trips


async def update_display_name(
    session: AsyncSession, user: User, display_name: str, *, now: datetime
) -> None:
    for access in await lock_user_trips(session, user.id):
        if access.caller.is_active:
            await store_member_name(session, access, access.caller.member_id, display_name, now=now)
    user.display_name = display_name
    await session.commit()


async def delete_personal_documents(session: AsyncSession, access: TripAccess) -> list[UUID]:
    tombstones = [
        replace(record, data=None)
        for record in await list_records(session, access.trip.id, "document")
        if record.data
        and record.data["addedBy"] == access.caller.member_id
        and record.data["type"] in PERSONAL_DOCUMENT_TYPES
    ]
    await store_records(session, access.trip, tombstones, access.active_user_ids)
    return await delete_uploads(session, access.trip.id, [record.id for record in tombstones])


async def anonymize_member(
    session: AsyncSession, access: TripAccess, *, now: datetime
) -> list[UUID]:
    """Detach the caller from a trip and return the ids of the files to delete after the commit.

    The member id stays in expenses and settlements, so the group's balances do not change.
    """
    caller = access.caller
    if caller.role == MemberRole.OWNER:
        candidates = [member for member in access.active_memberships if member.user_id]
        successor = next((member for member in candidates if member is not caller), None)
        if successor is None:
            return await erase_trip(session, access, now=now)
        replace_owner(caller, successor)

    await notify_users(session, access.active_user_ids)
    caller.removed_at = caller.removed_at or now
    await store_member_name(session, access, caller.member_id, DELETED_MEMBER_NAME, now=now)
    return await delete_personal_documents(session, access)


async def delete_account(
    session: AsyncSession, user: User, *, document_directory: Path, now: datetime
) -> None:
    file_ids = []
    for access in await lock_user_trips(session, user.id):
        file_ids += await anonymize_member(session, access, now=now)
    await session.exec(delete(EmailCode).where(col(EmailCode.email) == user.email))
    # Foreign keys delete the user's private records and clear `membership.user_id`.
    await session.delete(user)
    await session.commit()
    await delete_files(document_directory, file_ids)
