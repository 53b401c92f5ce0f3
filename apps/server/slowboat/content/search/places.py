"""Place search. Curated places always precede imported ones."""

from math import cos, radians
from typing import Any

from sqlalchemy import ColumnElement, func, not_, null
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.geo import EARTH_RADIUS_KM, KM_PER_DEGREE
from slowboat.content.models import Place
from slowboat.content.repository import build_place_responses
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.matching import TextMatch, iterate_text_matches


async def search_places(
    session: AsyncSession, query: PlaceQuery, *, include_imported: bool = True
) -> Page[PlaceResult]:
    for match in iterate_text_matches(Place, query.query):
        rows = await _find_rows(session, query, match, include_imported=include_imported)
        if rows:
            break
    places = await build_place_responses(session, [place for place, _ in rows])
    return query.build_page(
        [
            PlaceResult(**dict(place), distance_meters=distance_meters)
            for place, (_, distance_meters) in zip(places, rows, strict=True)
        ]
    )


async def _find_rows(
    session: AsyncSession, query: PlaceQuery, match: TextMatch, *, include_imported: bool
) -> list[tuple[Place, int | None]]:
    conditions = [match.condition, *_build_attribute_filters(query), *_build_area_filters(query)]
    distance: ColumnElement[Any] = null()
    order = match.order
    if query.lat is not None and query.lon is not None:
        distance = _build_distance_meters(query.lat, query.lon)
        order = [distance]
    statement = (
        select(Place, distance)
        .where(*conditions)
        .order_by(*order, col(Place.position), col(Place.id))
    )

    # The few curated places usually fill the page, which avoids sorting the many imported ones.
    is_curated = col(Place.is_curated)
    rows = list(
        await session.exec(
            statement.where(is_curated).offset(query.offset).limit(query.fetch_count)
        )
    )
    if len(rows) == query.fetch_count or not include_imported:
        return rows

    imported_offset = 0
    if query.offset and not rows:
        curated_count = await session.exec(select(func.count()).where(is_curated, *conditions))
        imported_offset = max(0, query.offset - curated_count.one())
    imported = statement.where(not_(is_curated)).offset(imported_offset)
    return rows + list(await session.exec(imported.limit(query.fetch_count - len(rows))))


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
