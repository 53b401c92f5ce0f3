"""Writes a validated catalog to the database."""

from datetime import datetime

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.catalog import Catalog
from slowboat.content.models import (
    ClassicRoute,
    Country,
    CountryPack,
    Dataset,
    Destination,
    FeedItem,
    Photo,
    Place,
)
from slowboat.content.publishing.lock import lock_content
from slowboat.content.publishing.packs import rebuild_pack
from slowboat.content.publishing.resolver import CatalogResolver
from slowboat.content.publishing.rows import build_rows
from slowboat.content.publishing.schedule import mark_due_feed_items
from slowboat.content.search.spelling import rebuild_tokens


async def publish_catalog(session: AsyncSession, catalog: Catalog, *, now: datetime) -> list[str]:
    """Replaces the curated content in one transaction. Returns the countries that changed."""
    rows = build_rows(CatalogResolver(catalog, now))
    await lock_content(session)
    await _delete_replaced_rows(session, catalog)
    session.add_all(rows)
    await mark_due_feed_items(session, now)
    await rebuild_tokens(session, is_curated=True)
    changed_codes = [
        code for code in catalog.countries if await rebuild_pack(session, code, now=now)
    ]
    await session.commit()
    return changed_codes


async def _delete_replaced_rows(session: AsyncSession, catalog: Catalog) -> None:
    for model in (Country, Destination, FeedItem, ClassicRoute, Dataset, Photo):
        await session.exec(delete(model))
    await session.exec(
        delete(CountryPack).where(col(CountryPack.id).not_in(list(catalog.countries)))
    )
    # An imported place stays unless the catalog now has a curated entry for the same source.
    source_ids = [place.source_id for place in catalog.places.values()]
    await session.exec(delete(Place).where(col(Place.is_curated) | col(Place.id).in_(source_ids)))
