"""Place search. Exact matches precede typo matches; within each, curated places come first."""

from math import cos, radians
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, func, null
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from slowboat.content.geo import EARTH_RADIUS_KM, KM_PER_DEGREE
from slowboat.content.models import Place
from slowboat.content.repository import IS_CURATED, find_places
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match


class Hit(NamedTuple):
    place_id: str
    distance_meters: int | None


async def search_places(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool = True
) -> Page[PlaceResult]:
    hits = await _rank_hits(session, query, include_imported=include_imported)
    distances = dict(hits[query.offset : query.offset + query.fetch_count])
    places = await find_places(session, col(Place.id).in_(distances))
    places_by_id = {place.id: place for place in places}
    return query.build_page(
        [
            PlaceResult(**vars(places_by_id[place_id]), distance_meters=distance_meters)
            for place_id, distance_meters in distances.items()
        ]
    )


async def _rank_hits(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool
) -> list[Hit]:
    """Returns the hits from the first page through the requested one.

    The few curated places often fill the page, which avoids sorting the many imported ones.
    """
    hit_count = query.offset + query.fetch_count
    hits: list[Hit] = []

    async def append_hits(match: TextMatch, source: ColumnElement[bool]) -> None:
        if len(hits) < hit_count:
            statement = _build_statement(query, match).where(source).limit(hit_count - len(hits))
            hits.extend(Hit(*row) for row in await session.exec(statement))

    exact_match = build_exact_match(Place, query.query)
    await append_hits(exact_match, IS_CURATED)
    has_curated_hit = bool(hits)
    if include_imported:
        await append_hits(exact_match, ~IS_CURATED)
    if has_curated_hit:
        return hits

    # Imported names contain typos of their own, so an imported hit does not rule out a typo.
    has_exact_hit = bool(hits)
    typo_match = await build_typo_match(session, Place, query.query)
    await append_hits(typo_match, IS_CURATED & ~exact_match.condition)
    if include_imported and not has_exact_hit:
        await append_hits(typo_match, ~IS_CURATED)
    return hits


def _build_statement(query: PlaceQuery, match: TextMatch) -> Select[str, Any]:
    distance: ColumnElement[Any] = null()
    order = match.order
    if query.lat is not None and query.lon is not None:
        distance = _build_distance_meters(query.lat, query.lon)
        order = [distance]
    return (
        select(Place.id, distance)
        .where(match.condition, *_build_attribute_filters(query), *_build_area_filters(query))
        .order_by(*order, col(Place.position), col(Place.id))
    )


def _build_attribute_filters(query: PlaceQuery) -> list[ColumnElement[bool]]:
    pairs = [
        (Place.country, query.country),
        (Place.category, query.category),
        (Place.destination_id, query.destination_id),
    ]
    return [col(column) == value for column, value in pairs if value is not None]


def _build_area_filters(query: PlaceQuery) -> list[ColumnElement[bool]]:
    lat, lon = col(Place.lat), col(Place.lon)
    filters: list[ColumnElement[bool]] = []
    if query.west is not None and query.east is not None:
        crosses_antimeridian = query.west > query.east
        filters += [
            lat.between(query.south, query.north),
            ~lon.between(query.east, query.west)
            if crosses_antimeridian
            else lon.between(query.west, query.east),
        ]
    if query.lat is not None and query.lon is not None and query.radius_meters is not None:
        # The enclosing box lets the coordinate index serve the radius.
        lat_span = query.radius_meters / 1000 / KM_PER_DEGREE
        lon_span = lat_span / cos(radians(query.lat))
        filters += [
            lat.between(query.lat - lat_span, query.lat + lat_span),
            lon.between(query.lon - lon_span, query.lon + lon_span),
            _build_distance_meters(query.lat, query.lon) <= query.radius_meters,
        ]
    return filters


def _build_distance_meters(lat: float, lon: float) -> ColumnElement[Any]:
    # The spherical law of cosines. The haversine form squares tiny differences, and PostgreSQL
    # reports the resulting underflow as an error.
    place_lat = col(Place.lat)
    cosine = func.cosd(place_lat - lat) - cos(radians(lat)) * func.cosd(place_lat) * (
        1 - func.cosd(col(Place.lon) - lon)
    )
    return func.round(EARTH_RADIUS_KM * 1000 * func.acos(func.greatest(-1, cosine)))
