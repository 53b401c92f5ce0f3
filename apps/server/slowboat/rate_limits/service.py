"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.database import fetch_rows
from slowboat.errors import ApiError
from slowboat.rate_limits.models import RateLimitCounter

# SQLAlchemy does not cache an ON CONFLICT statement, and would compile it for each request.
INCREMENT_COUNTER = """
    INSERT INTO rate_limit_counter AS counter (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at <= %(now)s
            THEN 1 ELSE counter.request_count + 1 END,
        expires_at = CASE WHEN counter.expires_at <= %(now)s
            THEN excluded.expires_at ELSE counter.expires_at END
    RETURNING request_count, expires_at
"""


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rateLimited"

    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(f"{limit.name} exceeds max_request_count={limit.max_request_count}")
        self.headers = {"Retry-After": str(math.ceil(retry_after.total_seconds()))}


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]


async def count_request(
    session: AsyncSession, limit: RateLimit, subject: str, *, now: datetime
) -> None:
    """Count one request by `subject`, or raise RateLimitedError.

    The count takes effect when the caller commits. Until then the counter's row is locked, so
    concurrent requests cannot pass the limit together.
    """
    key = hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    [(request_count, expires_at)] = await fetch_rows(
        session, INCREMENT_COUNTER, key=key, now=now, expires_at=now + limit.window
    )
    if request_count > limit.max_request_count:
        raise RateLimitedError(limit, retry_after=expires_at - now)


async def delete_expired_counters(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
    await session.commit()
