"""Sign-in by emailed code."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.auth.mailer import Mailer
from slowboat.auth.models import EmailCode, User
from slowboat.auth.schemas import CODE_LENGTH
from slowboat.database import execute_statement, precompile_statement
from slowboat.errors import ApiError
from slowboat.rate_limits.service import RateLimit, count_request

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

# A hostel's guests share one IP address, so that limit is far above the limits per email.
CODES_PER_IP = RateLimit("codes_per_ip", 300, timedelta(hours=1))
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=10))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 20, timedelta(days=1))

INSERT_EMAIL_CODE = insert(EmailCode)
UPSERT_EMAIL_CODE = precompile_statement(
    INSERT_EMAIL_CODE.on_conflict_do_update(
        index_elements=[EmailCode.email], set_=dict(INSERT_EMAIL_CODE.excluded)
    )
)


class CodeInvalidError(ApiError):
    code = "codeInvalid"


class CodeExpiredError(ApiError):
    code = "codeExpired"


def hash_code(email: str, code: str, secret: SecretStr) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"email-code:{email}:{code}".encode(), "sha256").hexdigest()


async def send_email_code(
    session: AsyncSession,
    mailer: Mailer,
    *,
    email: str,
    client_ip: str,
    secret: SecretStr,
    now: datetime,
) -> None:
    """Send a new code to `email`. It replaces any earlier code."""
    await count_request(session, CODES_PER_IP, client_ip, now=now)
    await count_request(session, DAILY_CODES_PER_EMAIL, email, now=now)
    await count_request(session, CODES_PER_EMAIL, email, now=now)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    parameters = {
        "email": email,
        "code_hash": hash_code(email, code, secret),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await execute_statement(session, UPSERT_EMAIL_CODE, parameters)
    await session.commit()
    await mailer.send_code(email, code, CODE_LIFETIME)


async def verify_email_code(
    session: AsyncSession, *, email: str, code: str, secret: SecretStr, now: datetime
) -> User:
    """Consume `code` and return the account of `email`, creating it on first sign-in."""
    email_code = await session.get(EmailCode, email, with_for_update=True)
    if (
        email_code is None
        or email_code.expires_at <= now
        or email_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise CodeExpiredError(
            f"The code is missing, used, expired or past MAX_ATTEMPT_COUNT={MAX_ATTEMPT_COUNT}"
        )
    if not hmac.compare_digest(email_code.code_hash, hash_code(email, code, secret)):
        email_code.attempt_count += 1
        await session.commit()
        raise CodeInvalidError(f"The code is wrong: attempt_count={email_code.attempt_count}")

    await session.delete(email_code)
    user = (await session.exec(select(User).where(User.email == email))).first()
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
    await session.commit()
    return user


async def delete_expired_codes(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(EmailCode).where(col(EmailCode.expires_at) <= now))
    await session.commit()
