"""Invite codes and joining."""

import secrets
from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.auth.models import User
from slowboat.errors import ConflictError, NotFoundError
from slowboat.invites.models import Invite
from slowboat.invites.schemas import InvitePreview, UnclaimedMember
from slowboat.rate_limits.service import RateLimit, count_request
from slowboat.sync.events import notify_users
from slowboat.sync.record_data import MAX_DISPLAY_NAME_LENGTH, MemberData, TripData
from slowboat.sync.repository import get_records, store_member_name
from slowboat.trips.models import Membership
from slowboat.trips.state import MAX_MEMBER_COUNT, TripState, load_trip_state

# No 0, O, 1, I or L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)

GUESSES_PER_IP = RateLimit("invite_guesses_per_ip", 300, timedelta(hours=1))
GUESSES_PER_USER = RateLimit("invite_guesses_per_user", 10, timedelta(minutes=10))


class InviteNotFoundError(NotFoundError):
    code = "inviteNotFound"

    def __init__(self) -> None:
        super().__init__("The invite code is unknown, expired or revoked")


class TripNotSyncedError(ConflictError):
    code = "tripNotSynced"


class TripFullError(ConflictError):
    code = "tripFull"


class MemberUnavailableError(ConflictError):
    code = "memberUnavailable"


async def get_current_invite(
    session: AsyncSession, trip_id: str, *, now: datetime
) -> Invite | None:
    query = select(Invite).where(Invite.trip_id == trip_id, Invite.expires_at > now)
    return (await session.exec(query)).first()


async def delete_invite(session: AsyncSession, trip_id: str) -> None:
    await session.exec(delete(Invite).where(col(Invite.trip_id) == trip_id))


async def revoke_invite(session: AsyncSession, trip_id: str) -> None:
    await delete_invite(session, trip_id)
    await session.commit()


async def create_invite(session: AsyncSession, trip_id: str, *, now: datetime) -> Invite:
    if not await get_records(session, trip_id, [trip_id]):
        raise TripNotSyncedError(f"trip_id={trip_id} has no trip record")
    await delete_invite(session, trip_id)
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    invite = Invite(code=code, trip_id=trip_id, expires_at=now + INVITE_LIFETIME)
    session.add(invite)
    await session.commit()
    return invite


async def lock_invited_trip(
    session: AsyncSession, user: User, *, code: str, client_ip: str, now: datetime
) -> TripState:
    """Lock the trip of `code`. Only a wrong code counts toward the rate limits."""
    savepoint = await session.begin_nested()
    await count_request(session, GUESSES_PER_IP, client_ip, now=now)
    await count_request(session, GUESSES_PER_USER, str(user.id), now=now)
    trip_id_query = select(Invite.trip_id).where(Invite.code == code, Invite.expires_at > now)
    trip_id = (await session.exec(trip_id_query)).first()
    if trip_id is None:
        await session.commit()
        raise InviteNotFoundError
    await savepoint.rollback()

    state = await load_trip_state(session, trip_id, lock=True)
    # The invite can be revoked while this transaction waits for the lock.
    if state is None or (await session.exec(trip_id_query)).first() is None:
        raise InviteNotFoundError
    return state


async def preview_invite(
    session: AsyncSession, user: User, *, code: str, client_ip: str, now: datetime
) -> InvitePreview:
    state = await lock_invited_trip(session, user, code=code, client_ip=client_ip, now=now)
    trip_id = state.trip.id
    unclaimed_ids = [member.member_id for member in state.active_memberships if not member.user_id]
    records = await get_records(session, trip_id, [trip_id, *unclaimed_ids])
    trip = TripData.model_validate(records[trip_id].data)
    return InvitePreview(
        trip_id=trip_id,
        trip_name=trip.name,
        start_date=trip.start_date,
        end_date=trip.end_date,
        countries=trip.countries,
        cover=trip.cover,
        member_count=len(state.active_memberships),
        is_member=user.id in state.active_user_ids,
        is_full=state.is_full,
        unclaimed_members=[
            UnclaimedMember(
                member_id=member_id,
                display_name=MemberData.model_validate(records[member_id].data).display_name,
            )
            for member_id in unclaimed_ids
        ],
    )


async def claim_member(
    session: AsyncSession, state: TripState, user: User, member_id: str
) -> Membership:
    membership = state.find_by_member(member_id)
    if membership is None or not membership.is_active or membership.user_id is not None:
        raise MemberUnavailableError(f"member_id={member_id} is not an unclaimed member")
    if former_membership := state.find_by_user(user.id):
        former_membership.user_id = None
        # A user has one membership per trip, so this update must precede the next.
        await session.flush()
    membership.user_id = user.id
    return membership


async def add_member(
    session: AsyncSession, state: TripState, user: User, *, now: datetime
) -> Membership:
    if state.is_full:
        raise TripFullError(f"The trip has MAX_MEMBER_COUNT={MAX_MEMBER_COUNT} active members")
    # A returning member keeps their member id, and with it their expenses.
    if former_membership := state.find_by_user(user.id):
        former_membership.removed_at = None
        return former_membership

    membership = Membership(
        trip_id=state.trip.id,
        member_id=str(uuid4()),
        user_id=user.id,
        joined_at=state.get_next_join_time(now),
    )
    session.add(membership)
    display_name = user.display_name or user.email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
    await store_member_name(session, state, membership.member_id, display_name, now=now)
    return membership


async def join_trip(
    session: AsyncSession,
    user: User,
    *,
    code: str,
    member_id: str | None,
    client_ip: str,
    now: datetime,
) -> Membership:
    state = await lock_invited_trip(session, user, code=code, client_ip=client_ip, now=now)
    membership = state.find_by_user(user.id)
    if membership is not None and membership.is_active:
        return membership

    if member_id is None:
        membership = await add_member(session, state, user, now=now)
    else:
        membership = await claim_member(session, state, user, member_id)
    await notify_users(session, {user.id, *state.active_user_ids})
    await session.commit()
    return membership


async def delete_expired_invites(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(Invite).where(col(Invite.expires_at) <= now))
    await session.commit()
