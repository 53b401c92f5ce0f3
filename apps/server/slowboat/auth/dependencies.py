from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import bindparam, select

from slowboat.auth.mailer import Mailer
from slowboat.auth.models import User
from slowboat.auth.tokens import UnauthorizedError, verify_access_token
from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.settings import AppSettings

# Runs on most requests, and `session.get` would build the statement each time.
SELECT_USER = select(User).where(User.id == bindparam("user_id"))

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class UnknownUserError(UnauthorizedError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} does not exist")


async def get_token_subject(token: BearerToken, settings: AppSettings, now: RequestTime) -> UUID:
    if token is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return verify_access_token(token.credentials, settings.jwt_secret, now=now)


# A token outlives a deleted account, so a dependent must check that this user id exists.
TokenSubject = Annotated[UUID, Depends(get_token_subject)]


async def get_current_user(user_id: TokenSubject, session: DatabaseSession) -> User:
    user = (await session.exec(SELECT_USER, params={"user_id": user_id})).first()
    if user is None:
        raise UnknownUserError(user_id)
    return user


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


CurrentUser = Annotated[User, Depends(get_current_user)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
