from datetime import datetime

from fastapi import APIRouter, status

from slowboat.auth import service
from slowboat.auth.dependencies import AppMailer, CurrentUser
from slowboat.auth.models import User
from slowboat.auth.schemas import EmailCodeRequest, TokenResponse, UserResponse, VerifyRequest
from slowboat.auth.tokens import create_access_token
from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.rate_limits.service import ClientIp
from slowboat.settings import AppSettings, Settings

router = APIRouter(prefix="/auth", tags=["auth"])


def build_token_response(user: User, settings: Settings, now: datetime) -> TokenResponse:
    return TokenResponse(
        access_token=create_access_token(user.id, settings.jwt_secret, now=now),
        user=UserResponse.model_validate(user),
    )


@router.post("/email-code", status_code=status.HTTP_204_NO_CONTENT)
async def send_email_code(
    body: EmailCodeRequest,
    session: DatabaseSession,
    mailer: AppMailer,
    settings: AppSettings,
    client_ip: ClientIp,
    now: RequestTime,
) -> None:
    """Error codes: `invalidRequest`, `emailRejected`, `rateLimited`, `mailUnavailable`."""
    await service.send_email_code(
        session, mailer, email=body.email, client_ip=client_ip, secret=settings.jwt_secret, now=now
    )


@router.post("/verify")
async def verify_email_code(
    body: VerifyRequest, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> TokenResponse:
    """Error codes: `codeInvalid` (try again), `codeExpired` (request a new code)."""
    user = await service.verify_email_code(
        session, email=body.email, code=body.code, secret=settings.jwt_secret, now=now
    )
    return build_token_response(user, settings, now)


@router.post("/refresh")
async def refresh_token(
    user: CurrentUser, settings: AppSettings, now: RequestTime
) -> TokenResponse:
    """Exchange a valid token for one with a full lifetime."""
    return build_token_response(user, settings, now)
