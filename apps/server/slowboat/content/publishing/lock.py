from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

# Arbitrary, but unique among the database's advisory locks.
CONTENT_LOCK_KEY = 7_001


async def lock_content(session: AsyncSession) -> None:
    """Waits for other content writers and excludes them until the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(CONTENT_LOCK_KEY)))
