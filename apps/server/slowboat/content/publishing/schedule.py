"""Publishes scheduled feed items. Workers import this module, so it imports no catalog code."""

from datetime import UTC, datetime

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import FeedItem
from slowboat.content.publishing.lock import lock_content
from slowboat.content.publishing.packs import rebuild_pack


async def publish_due_content(session: AsyncSession, *, now: datetime) -> None:
    """Adds the feed items whose date has come to the feed and to their countries' packs."""
    await lock_content(session)
    for country_code in await mark_due_feed_items(session, now):
        await rebuild_pack(session, country_code, now=now)
    await session.commit()


async def mark_due_feed_items(session: AsyncSession, now: datetime) -> set[str]:
    """Returns the countries of the items that became published."""
    result = await session.exec(
        update(FeedItem)
        .where(
            ~col(FeedItem.is_published), col(FeedItem.published_at) <= now.astimezone(UTC).date()
        )
        .values(is_published=True)
        .returning(col(FeedItem.country))
    )
    return set(result.scalars())
