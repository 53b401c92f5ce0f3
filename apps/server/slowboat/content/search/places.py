"""Place search. Exact matches precede typo matches; within each, curated places come first."""

from typing import Any

from sqlalchemy import ColumnElement, any_, null
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Place
from slowboat.content.repository import (
    IS_CURATED,
    bind_text_array,
    build_equality_filters,
    find_places,
)
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.area import build_area_filters, build_distance_meters
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match


class HitCollector:
    """Collects place ids and distances from the first page through the requested one.

    Groups of places are appended in result order, and a group is not queried once the page is
    full. A small leading group thereby saves sorting a large later one.
    """

    def __init__(self, session: AsyncSession, query: PlaceQuery) -> None:
        self.hits: list[tuple[str, int | None]] = []
        self._session = session
        self._max_hit_count = query.offset + query.fetch_count
        self._filters = build_area_filters(query) + build_equality_filters(
            (Place.country, query.country),
            (Place.category, query.category),
            (Place.destination_id, query.destination_id),
        )
        self._distance: ColumnElement[Any] | None = None
        if query.lat is not None and query.lon is not None:
            self._distance = build_distance_meters(query.lat, query.lon)

    @property
    def is_full(self) -> bool:
        return len(self.hits) == self._max_hit_count

    async def append_curated(self, match: TextMatch) -> None:
        await self._append_group(match, IS_CURATED, match.condition)

    async def append_imported(self, match: TextMatch) -> None:
        if self._distance is None and match.top_rank_condition is not None:
            await self._append_group(match, ~IS_CURATED, match.top_rank_condition)
            await self._append_group(match, ~IS_CURATED, match.condition, ~match.top_rank_condition)
        else:
            await self._append_group(match, ~IS_CURATED, match.condition)

    async def _append_group(self, match: TextMatch, *conditions: ColumnElement[bool]) -> None:
        if self.is_full:
            return
        statement = (
            select(Place.id, null()).order_by(*match.order)
            if self._distance is None
            else select(Place.id, self._distance).order_by(self._distance)
        )
        self.hits += await self._session.exec(
            statement.where(*conditions, *self._filters)
            .order_by(col(Place.position), col(Place.id))
            .limit(self._max_hit_count - len(self.hits))
        )


async def search_places(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool = True
) -> Page[PlaceResult]:
    hits = await _rank_hits(session, query, include_imported=include_imported)
    distances = dict(hits[query.offset :])
    places = await find_places(session, col(Place.id) == any_(bind_text_array(distances)))
    places_by_id = {place.id: place for place in places}
    return query.build_page(
        [
            PlaceResult(**vars(places_by_id[place_id]), distance_meters=distance_meters)
            for place_id, distance_meters in distances.items()
            # A concurrent publication can delete a place between the two queries.
            if place_id in places_by_id
        ]
    )


async def _rank_hits(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool
) -> list[tuple[str, int | None]]:
    collector = HitCollector(session, query)
    exact_match = build_exact_match(Place, query.query)
    await collector.append_curated(exact_match)
    has_curated_hit = bool(collector.hits)
    if include_imported:
        await collector.append_imported(exact_match)
    if has_curated_hit or collector.is_full:
        return collector.hits

    # Imported names contain typos of their own, so an imported hit does not rule out a typo.
    has_exact_hit = bool(collector.hits)
    if typo_match := await build_typo_match(session, Place, query.query, is_curated=True):
        await collector.append_curated(typo_match)
    if has_exact_hit or collector.is_full or not include_imported:
        return collector.hits

    if typo_match := await build_typo_match(session, Place, query.query, is_curated=False):
        await collector.append_imported(typo_match)
    return collector.hits
