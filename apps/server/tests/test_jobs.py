import os

import pytest
from sqlmodel import select

from slowboat.auth.models import EmailCode
from slowboat.invites.models import Invite
from slowboat.jobs import list_jobs
from slowboat.rate_limits.models import RateLimitCounter
from tests.records import build_document


@pytest.fixture
def run_jobs(settings, session, clock):
    async def run_jobs():
        for _, job, _ in list_jobs(settings):
            await job(session, now=clock())

    return run_jobs


def set_modified_time(path, time):
    os.utime(path, (time.timestamp(), time.timestamp()))


async def test_only_expired_codes_are_deleted(client, session, clock, run_jobs):
    for email in ("old@example.com", "new@example.com"):
        await client.post("/auth/email-code", json={"email": email})
        clock.advance(minutes=5)

    await run_jobs()

    assert (await session.exec(select(EmailCode.email))).all() == ["new@example.com"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (7, 0)])
async def test_only_expired_invites_are_deleted(
    owner, session, clock, run_jobs, day_count, expected_count
):
    await owner.create_invite()
    clock.advance(days=day_count)

    await run_jobs()

    assert len((await session.exec(select(Invite))).all()) == expected_count


async def test_expired_rate_limit_counters_are_deleted(owner, session, clock, run_jobs):
    clock.advance(days=1)

    await run_jobs()

    assert (await session.exec(select(RateLimitCounter))).all() == []


@pytest.mark.parametrize(("minute_count", "is_kept"), [(59, True), (60, False)])
async def test_orphaned_file_is_deleted_after_an_hour(
    settings, clock, run_jobs, minute_count, is_kept
):
    path = settings.document_directory / "orphan.upload"
    path.touch()
    set_modified_time(path, clock())
    clock.advance(minutes=minute_count)

    await run_jobs()

    assert path.exists() == is_kept


async def test_uploaded_file_is_not_an_orphan(owner, settings, clock, run_jobs):
    await owner.sync(build_document())
    await owner.upload()
    set_modified_time(next(settings.document_directory.iterdir()), clock())
    clock.advance(days=30)

    await run_jobs()

    assert (await owner.get("/documents/document-1")).status_code == 200
