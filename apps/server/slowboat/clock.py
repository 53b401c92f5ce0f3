"""The current time, as a dependency that tests replace."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_ms(time: datetime) -> int:
    return round(time.timestamp() * 1000)


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


RequestTime = Annotated[datetime, Depends(get_request_time)]
