"""Periodic jobs. Every worker schedules each job, so a job must be idempotent."""

from collections.abc import Awaitable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Protocol

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.clock import Clock
from slowboat.database import SessionFactory
from slowboat.settings import Settings


class Job(Protocol):
    def __call__(self, session: AsyncSession, /, *, now: datetime) -> Awaitable[object]: ...


def list_jobs(settings: Settings) -> list[tuple[str, Job, int]]:
    """Return each job's name, function and interval in minutes."""
    return []


@contextmanager
def run_scheduler(
    settings: Settings, session_factory: SessionFactory, clock: Clock
) -> Iterator[None]:
    async def run_job(job: Job) -> None:
        async with session_factory() as session:
            await job(session, now=clock())

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, job, interval_minutes in list_jobs(settings):
        scheduler.add_job(run_job, "interval", args=[job], name=name, minutes=interval_minutes)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
