"""Place search. Exact matches precede typo matches; within each, curated places come first."""

from psycopg.sql import NULL, SQL, Composable
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.repository import PLACE_COLUMN_NAMES, attach_destinations
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.area import build_area_filters, build_distance_meters
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match
from slowboat.content.search.spelling import find_corrections
from slowboat.content.search.statements import build_equality_filters, build_page_statement
from slowboat.database import fetch_rows

IS_CURATED = SQL("is_curated")
IS_IMPORTED = SQL("NOT is_curated")
SELECT_PLACES_BY_ID = f"""
    SELECT {", ".join(PLACE_COLUMN_NAMES)}
    FROM string_to_table(%(ids)s, ' ') WITH ORDINALITY AS hit (id) JOIN place USING (id)
    ORDER BY ordinality
"""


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
            country=query.country, category=query.category, destination_id=query.destination_id
        )
        self._distance: Composable | None = None
        if query.lat is not None and query.lon is not None:
            self._distance = build_distance_meters(query.lat, query.lon)

    @property
    def is_full(self) -> bool:
        return len(self.hits) == self._max_hit_count

    async def append_curated(self, match: TextMatch) -> None:
        await self._append_group(match, IS_CURATED, match.condition)

    async def append_imported(self, match: TextMatch) -> None:
        if self._distance is None and match.top_rank_condition is not None:
            await self._append_group(match, IS_IMPORTED, match.top_rank_condition)
            has_lower_rank = SQL("NOT {}").format(match.top_rank_condition)
            await self._append_group(match, IS_IMPORTED, match.condition, has_lower_rank)
        else:
            await self._append_group(match, IS_IMPORTED, match.condition)

    async def _append_group(self, match: TextMatch, *conditions: Composable) -> None:
        if self.is_full:
            return
        order = match.order if self._distance is None else [self._distance]
        statement = build_page_statement(
            SQL("SELECT id, {} FROM place").format(self._distance or NULL),
            [*conditions, *self._filters],
            [*order, SQL("position, id")],
            limit=self._max_hit_count - len(self.hits),
        )
        self.hits += await fetch_rows(self._session, statement)


async def search_places(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool = True
) -> Page[PlaceResult]:
    hits = await _rank_hits(session, query, include_imported=include_imported)
    distances = dict(hits[query.offset :])
    rows = (
        await fetch_rows(session, SELECT_PLACES_BY_ID, ids=" ".join(distances)) if distances else []
    )
    return query.build_page(
        [
            PlaceResult.model_validate(fields | {"distance_meters": distances[fields["id"]]})
            for fields in await attach_destinations(session, rows)
        ]
    )


async def _rank_hits(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool
) -> list[tuple[str, int | None]]:
    collector = HitCollector(session, query)
    exact_match = build_exact_match(query.query)
    await collector.append_curated(exact_match)
    has_curated_hit = bool(collector.hits)
    if include_imported:
        await collector.append_imported(exact_match)
    if has_curated_hit or collector.is_full:
        return collector.hits

    # Imported names contain typos of their own, so an imported hit does not rule out a typo.
    corrections = await find_corrections(
        session, query.query, include_imported=include_imported and not collector.hits
    )
    if typo_match := build_typo_match(query.query, corrections.curated):
        await collector.append_curated(typo_match)
    if typo_match := build_typo_match(query.query, corrections.imported):
        await collector.append_imported(typo_match)
    return collector.hits
