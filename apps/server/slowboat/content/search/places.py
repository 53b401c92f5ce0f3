"""Place search. Exact matches precede typo matches; within each, curated places come first."""

from sqlalchemy import select
from sqlmodel import bindparam, col, func, null
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Place
from slowboat.content.repository import IS_CURATED, PLACE_COLUMNS, attach_destinations
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.area import DISTANCE_METERS, add_area_filters
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match
from slowboat.content.search.spelling import find_corrections
from slowboat.content.search.statements import (
    Condition,
    build_equality_filters,
    build_page_statement,
)
from slowboat.database import execute_statement

IS_IMPORTED = ~col(Place.is_curated)
SELECT_HITS = select(col(Place.id), null())
SELECT_HITS_WITH_DISTANCE = select(col(Place.id), DISTANCE_METERS)
HIT_IDS = (
    func.string_to_table(bindparam("ids"), " ")
    .table_valued("id", with_ordinality="ordinality")
    .render_derived()
)
SELECT_PLACES_BY_ID = (
    select(*PLACE_COLUMNS)
    .join_from(HIT_IDS, Place, HIT_IDS.c.id == Place.id)
    .order_by(HIT_IDS.c.ordinality)
)


class HitCollector:
    """Collects place ids and distances from the first page through the requested one.

    Groups of places are appended in result order, and a group is not queried once the page is
    full. A small leading group thereby saves sorting a large later one.
    """

    def __init__(self, session: AsyncSession, query: PlaceQuery) -> None:
        self.hits: list[tuple[str, int | None]] = []
        self._session = session
        self._max_hit_count = query.offset + query.fetch_count
        self._filters = build_equality_filters(
            Place,
            country=query.country,
            category=query.category,
            destination_id=query.destination_id,
        )
        add_area_filters(self._filters, query)
        self._has_centre = query.lat is not None

    @property
    def is_full(self) -> bool:
        return len(self.hits) == self._max_hit_count

    async def append_curated(self, match: TextMatch) -> None:
        await self._append_group(match, IS_CURATED, match.clauses.condition)

    async def append_imported(self, match: TextMatch) -> None:
        groups = (match.clauses.condition,) if self._has_centre else match.clauses.rank_groups
        for group in groups:
            await self._append_group(match, IS_IMPORTED, group)

    async def _append_group(self, match: TextMatch, *conditions: Condition) -> None:
        if self.is_full:
            return
        order = (DISTANCE_METERS,) if self._has_centre else match.clauses.order
        statement = build_page_statement(
            SELECT_HITS_WITH_DISTANCE if self._has_centre else SELECT_HITS,
            (*conditions, *self._filters.conditions),
            (*order, col(Place.position), col(Place.id)),
        )
        bounds = {"limit": self._max_hit_count - len(self.hits), "offset": 0}
        parameters = match.parameters | self._filters.parameters | bounds
        self.hits += (await execute_statement(self._session, statement, parameters)).tuples().all()


async def search_places(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool = True
) -> Page[PlaceResult]:
    hits = await _rank_hits(session, query, include_imported=include_imported)
    distances = dict(hits[query.offset :])
    if not distances:
        return query.build_page([])
    rows = await execute_statement(session, SELECT_PLACES_BY_ID, {"ids": " ".join(distances)})
    return query.build_page(
        [
            PlaceResult.model_validate(fields | {"distance_meters": distances[fields["id"]]})
            for fields in await attach_destinations(session, rows.all())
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
    corrections = await find_corrections(
        session, query.query, include_imported=include_imported and not collector.hits
    )
    if typo_match := build_typo_match(Place, query.query, corrections.curated):
        await collector.append_curated(typo_match)
    if typo_match := build_typo_match(Place, query.query, corrections.imported):
        await collector.append_imported(typo_match)
    return collector.hits
