from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import bindparam, select

from slowboat.auth.mailer import Mailer
from slowboat.auth.models import User
from slowboat.auth.tokens import UnauthorizedError, verify_access_token
from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.settings import AppSettings

# Runs on every request, and `session.get` would build the statement each time.
SELECT_USER = select(User).where(User.id == bindparam("user_id"))

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(
    token: BearerToken, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> User:
    if token is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    user_id = verify_access_token(token.credentials, settings.jwt_secret, now=now)
    user = (await session.exec(SELECT_USER, params={"user_id": user_id})).first()
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} does not exist")
    return user


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


CurrentUser = Annotated[User, Depends(get_current_user)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
