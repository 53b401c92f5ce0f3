"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.database import execute_statement, precompile_statement
from slowboat.errors import ApiError
from slowboat.rate_limits.models import RateLimitCounter

IS_EXPIRED = col(RateLimitCounter.expires_at) <= bindparam("now")
INSERT_COUNTER = insert(RateLimitCounter).values(
    key=bindparam("key"), request_count=1, expires_at=bindparam("expires_at")
)
INCREMENT_COUNTER = precompile_statement(
    INSERT_COUNTER.on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case(
                (IS_EXPIRED, INSERT_COUNTER.excluded.expires_at), else_=RateLimitCounter.expires_at
            ),
        },
    ).returning(col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at))
)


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
    parameters = {"key": key, "now": now, "expires_at": now + limit.window}
    counters = await execute_statement(session, INCREMENT_COUNTER, parameters)
    request_count, expires_at = counters.one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(limit, retry_after=expires_at - now)


async def delete_expired_counters(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
    await session.commit()
