"""Periodic jobs. Every worker schedules each job, so a job must be idempotent."""

from collections.abc import Awaitable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from functools import partial
from typing import Protocol

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.auth.service import delete_expired_codes
from slowboat.clock import Clock
from slowboat.content.publishing.schedule import publish_due_content
from slowboat.database import SessionFactory
from slowboat.documents.storage import delete_orphaned_files
from slowboat.invites.service import delete_expired_invites
from slowboat.rate_limits.service import delete_expired_counters
from slowboat.settings import Settings


class Job(Protocol):
    def __call__(self, session: AsyncSession, /, *, now: datetime) -> Awaitable[object]: ...


def list_jobs(settings: Settings) -> list[tuple[str, Job, int]]:
    """Return each job's name, function and interval in minutes."""
    delete_files = partial(delete_orphaned_files, directory=settings.document_directory)
    return [
        ("publish content", publish_due_content, 5),
        ("delete expired codes", delete_expired_codes, 10),
        ("delete expired rate limit counters", delete_expired_counters, 10),
        ("delete expired invites", delete_expired_invites, 60),
        ("delete orphaned files", delete_files, 60),
    ]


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
